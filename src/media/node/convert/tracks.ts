import type { Rotation } from 'mediabunny';
import {
  AV_DISPOSITION_ATTACHED_PIC,
  AV_DISPOSITION_DEFAULT,
  AV_PKT_DATA_DISPLAYMATRIX,
  AVMEDIA_TYPE_AUDIO,
  AVMEDIA_TYPE_VIDEO,
} from 'node-av/constants';
import { avGetCodecName, Codec, Packet, type FormatContext, type Stream } from 'node-av/lib';
import { ReelError } from '../../../core/errors';
import type { Message } from '../../../core/messages';
import { badFile } from '../../recording/failures';
import type { ByteRange } from '../../recording/host';
import { openDemuxer } from '../demuxer';
import { loadFfmpeg } from '../sound-tracks';
import { defaultFirst, firstAudible } from '../../recording/open/sound';

/** The bytes of a file that a demuxer reads. */
export interface Input {
  readonly path: string;
  readonly name: string;
  readonly range: ByteRange;
}

/** Among this many packets from a file's start, a moving picture has more than one. */
const COUNTED_PACKETS = 300;

const streamsOf = ({ streams }: FormatContext, type: number): Stream[] =>
  streams.filter(({ codecpar }) => codecpar.codecType === type);

const codecOf = ({ codecpar }: Stream): string | undefined =>
  (codecpar.codecId > 0 && avGetCodecName(codecpar.codecId)) || undefined;

async function movingStreams({ path, range }: Input): Promise<Set<number>> {
  const [seen, moving] = [new Set<number>(), new Set<number>()];
  const [demuxer, packet] = [await openDemuxer(path, range), new Packet()];
  packet.alloc();
  for (let n = 0; n < COUNTED_PACKETS && demuxer && demuxer.readFrameSync(packet) >= 0; n++) {
    (seen.has(packet.streamIndex) ? moving : seen).add(packet.streamIndex);
    packet.unref();
  }
  packet.free();
  demuxer?.closeInputSync();
  return moving;
}

/** The moving picture that players would show. */
export async function pictureStream(demuxer: FormatContext, input: Input): Promise<Stream> {
  const { name } = input;
  const isDefault = (stream: Stream): number =>
    Number(stream.hasDisposition(AV_DISPOSITION_DEFAULT));
  const streams = streamsOf(demuxer, AVMEDIA_TYPE_VIDEO)
    .filter((stream) => !stream.hasDisposition(AV_DISPOSITION_ATTACHED_PIC))
    .sort((a, b) => isDefault(b) - isDefault(a));
  const moving = streams.length > 1 ? await movingStreams(input) : undefined;
  const stream = streams.find(({ index }) => moving?.has(index)) ?? streams[0];
  if (!stream) throw badFile({ id: 'fileHasNoPicture', name });
  if (Codec.findDecoder(stream.codecpar.codecId)) return stream;
  throw new ReelError('codec', { id: 'ffmpegLacksPicture', name, format: codecOf(stream) });
}

/** The sound that a reel of the file would have, and what to say about that. */
export async function soundStream(
  demuxer: FormatContext,
  { path, name, range }: Input,
  durationS: number,
): Promise<{ stream?: Stream; note?: Message }> {
  const streams = streamsOf(demuxer, AVMEDIA_TYPE_AUDIO);
  const decodable = streams.filter(({ codecpar }) => Codec.findDecoder(codecpar.codecId));
  if (streams[0] && !decodable[0]) {
    return { note: { id: 'ffmpegLacksSound', name, format: codecOf(streams[0]) } };
  }
  if (decodable.length < 2) return { stream: decodable[0] };

  const tracks = defaultFirst(await loadFfmpeg().openSoundTracks(path, range));
  try {
    const chosen = (await firstAudible(tracks, durationS)) ?? tracks[0];
    if (!chosen) return { stream: decodable[0] };
    const stream = streams[chosen.number - 1];
    if (chosen === tracks[0]) return { stream };
    const note = { code: 'otherSoundTrack', track: chosen.number } as const;
    return { stream, note: { id: 'recordingNote', name, note } };
  } finally {
    for (const track of tracks) track.close();
  }
}

/** What a stream's display matrix tells players to do: turn clockwise, and then mirror. */
export function orientationOf({ codecpar }: Stream): { rotation: Rotation; flip: boolean } {
  const matrix = codecpar.getCodedSideData(AV_PKT_DATA_DISPLAYMATRIX);
  if (!matrix || matrix.length < 20) return { rotation: 0, flip: false };
  const at = (cell: number): number => matrix.readInt32LE(4 * cell);
  const flip = at(0) * at(4) < at(1) * at(3);
  const quarters = Math.round(Math.atan2(at(1), flip ? -at(0) : at(0)) / (Math.PI / 2));
  return { rotation: (((quarters + 4) % 4) * 90) as Rotation, flip };
}

/** The tags that put a match's files in order and place them in an editor. Never a location. */
export function keptTags(demuxer: FormatContext): Record<string, string> {
  const holders = [demuxer, ...demuxer.streams];
  return Object.fromEntries(
    ['creation_time', 'timecode'].flatMap((key) => {
      const value = holders.map(({ metadata }) => metadata?.get(key)).find(Boolean);
      return value ? [[key, value]] : [];
    }),
  );
}
