import {
  ADTS,
  CustomSource,
  FLAC,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MP3,
  MP4,
  MPEG_TS,
  OGG,
  QTFF,
  UnsupportedInputFormatError,
  WAVE,
  WEBM,
  type InputAudioTrack,
  type InputFormat,
  type InputVideoTrack,
  type Rotation,
  type VideoCodec,
} from 'mediabunny';
import { ReelError } from '../../core/errors';
import type { Span } from '../../core/span';
import { asReadError, CONVERT_ADVICE } from './failures';
import type { Host, OpenFile } from './host';
import { applyPatches, focusTrack, type Patch } from './mp4/focus';
import { readMovieHeader, type MovieHeader } from './mp4/movie-header';

/** An open file with its main tracks chosen. */
export interface Recording {
  readonly name: string;
  readonly file: OpenFile;
  readonly input: Input;
  readonly video: InputVideoTrack;
  /** Null when there is no sound, or none that can be decoded. */
  readonly audio: InputAudioTrack | null;
  readonly codec: VideoCodec;
  readonly config: VideoDecoderConfig;
  /** The tracks' timestamp, in seconds, at the file's time zero. */
  readonly zeroS: number;
  readonly durationMs: number;
  /** The size as shown: upright, in square pixels. */
  readonly width: number;
  readonly height: number;
  /** Clockwise, from the stored picture to the shown one. */
  readonly rotation: Rotation;
  /** Whether the picture is then mirrored left to right. */
  readonly flip: boolean;
  /** A stored pixel's width over its height. */
  readonly pixelAspect: number;
  readonly recordedAt: number | null;
  close(): void;
}

/** The sound formats are here so that such a file is named for what it is. Playlists are not. */
const FORMATS = [MP4, QTFF, MATROSKA, WEBM, WAVE, OGG, FLAC, MPEG_TS, MP3, ADTS];

const CODEC_NAMES: Record<VideoCodec, string> = {
  avc: 'H.264',
  hevc: 'HEVC (H.265)',
  vp8: 'VP8',
  vp9: 'VP9',
  av1: 'AV1',
  prores: 'ProRes',
};

// Its warnings are about tracks and boxes that we ignore, and would break into the progress bar.
Logging.level = LogLevel.Silent;

/** A frame's timestamp on the file's clock, rounded down: what cuts are compared with. */
export const fileTimeMs = ({ zeroS }: Pick<Recording, 'zeroS'>, timestampS: number): number =>
  // The nudge keeps 0.29 s, which floating point makes 289.99999 ms, at 290.
  Math.floor((timestampS - zeroS) * 1000 + 1e-4);

export const trackTime = ({ zeroS }: Pick<Recording, 'zeroS'>, timeMs: number): number =>
  zeroS + timeMs / 1000;

const badFile = (message: string): ReelError => new ReelError('badFile', message);

async function formatOf(input: Input, name: string): Promise<InputFormat> {
  try {
    return await input.getFormat();
  } catch (error) {
    if (!(error instanceof UnsupportedInputFormatError)) throw error;
    throw badFile(
      `${name} is not a video that VolleyReel reads. Use an MP4, MOV, MKV or WebM file.`,
    );
  }
}

/** The first track that players would show. Later ones are stills, depth maps or previews. */
async function mainVideo(input: Input, name: string): Promise<InputVideoTrack> {
  const tracks = await input.getVideoTracks();
  for (const track of tracks) if ((await track.getDisposition()).default) return track;
  if (tracks[0]) return tracks[0];
  throw badFile(
    (await input.getAudioTracks()).length > 0
      ? `${name} has sound but no picture. Choose the video of the match.`
      : `${name} holds no picture. Choose the video of the match.`,
  );
}

/** Phones put spatial sound, which nothing else decodes, beside an ordinary track. */
async function mainAudio(host: Host, input: Input): Promise<InputAudioTrack | null> {
  let fallback: InputAudioTrack | null = null;
  for (const track of await input.getAudioTracks()) {
    if (!(await host.canDecode(track))) continue;
    if ((await track.getDisposition()).default) return track;
    fallback ??= track;
  }
  return fallback;
}

async function decodable(
  host: Host,
  video: InputVideoTrack,
  name: string,
): Promise<Pick<Recording, 'codec' | 'config'>> {
  const [codec, config] = [await video.getCodec(), await video.getDecoderConfig()];
  if (!codec || !config) {
    const id = String(await video.getInternalCodecId());
    const message = `The picture of ${name} is in a format (${id}) that VolleyReel cannot decode.`;
    throw new ReelError('codec', `${message} ${CONVERT_ADVICE}`);
  }
  if (await host.canDecode(video)) return { codec, config };
  throw new ReelError('codec', host.lacksCodec(name, CODEC_NAMES[codec]));
}

async function describe(
  host: Host,
  file: OpenFile,
  input: Input,
  header: MovieHeader | null,
): Promise<Omit<Recording, 'close'>> {
  const { name } = file;
  if (file.size === 0) throw badFile(`${name} is empty. Copy it from the camera again.`);
  const format = await formatOf(input, name);
  const cutShort = badFile(
    `${name} was cut short, as by a flat battery or an unfinished copy. Copy it again, or let the camera repair it.`,
  );
  if ((format === MP4 || format === QTFF) && !header?.isWhole) throw cutShort;

  const video = await mainVideo(input, name);
  const picture = await decodable(host, video, name);
  // A transport stream's clock starts anywhere. Players keep the clock of every other container.
  const zeroS = format === MPEG_TS ? await input.getFirstTimestamp() : 0;
  const editedEndS = header?.tracks.find(({ id }) => id === video.id)?.endS ?? Infinity;
  const endS = Math.min(await video.computeDuration(), editedEndS);
  const durationMs = Math.round((endS - zeroS) * 1000);
  if (!(durationMs > 0)) throw cutShort;

  const rotation = await video.getRotation();
  const stored = [await video.getSquarePixelWidth(), await video.getSquarePixelHeight()] as const;
  const [width, height] = rotation % 180 === 0 ? stored : [stored[1], stored[0]];
  const pixel = await video.getPixelAspectRatio();
  return {
    ...picture,
    name,
    file,
    input,
    video,
    audio: await mainAudio(host, input),
    zeroS,
    durationMs,
    width,
    height,
    rotation,
    flip: await video.getFlip(),
    pixelAspect: pixel.num / pixel.den,
    recordedAt: header?.createdAt ?? null,
  };
}

/** With a `focus`, only that span may be read, and a long MP4's index takes far less memory. */
export async function readRecording(host: Host, file: OpenFile, focus?: Span): Promise<Recording> {
  const patches: Patch[] = [];
  const source = new CustomSource({
    getSize: () => file.size,
    read: async (start, end) => applyPatches(await file.read(start, end), start, patches),
    // Each host reads ahead as suits it; this only spares the parsers' small repeated reads.
    maxCacheSize: 2 ** 20,
    // A read that nobody awaits any more has nobody to tell, and the next one fails the same way.
    handleUnhandledError: () => undefined,
  });
  const input = new Input({ source, formats: FORMATS });
  const close = (): void => {
    input.dispose();
    file.release();
  };
  try {
    const header = await readMovieHeader(file);
    for (const track of header?.tracks ?? []) {
      if (focus) patches.push(...(await focusTrack(file, track, focus)));
    }
    return { ...(await describe(host, file, input, header)), close };
  } catch (error) {
    close();
    throw asReadError(error, file.name);
  }
}

export const openRecording = async (host: Host, uri: string, focus?: Span): Promise<Recording> =>
  readRecording(host, await host.openFile(uri), focus);

export async function withRecording<T>(
  host: Host,
  uri: string,
  work: (recording: Recording) => Promise<T>,
  focus?: Span,
): Promise<T> {
  const recording = await openRecording(host, uri, focus);
  try {
    return await work(recording);
  } finally {
    recording.close();
  }
}
