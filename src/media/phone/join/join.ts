import { throwIfCancelled } from '../../../core/errors';
import { inSlices, type Sliced } from '../../../core/slices';
import type { Control, ExportRequest } from '../../engine';
import { LONG_HEADER_BYTES, writeBox } from '../../mp4/boxes';
import type { PhoneFile, PhoneHost } from '../host';
import { readPart, type PartTrack } from './read-part';
import {
  addAudio,
  addVideo,
  AUDIO_TICKS_A_MS,
  Track,
  VIDEO_TICKS_A_MS,
  type Chunk,
  type EncodedPart,
} from './tracks';
import { indexOf, letters, words } from './write-index';

export interface Parts {
  readonly video: readonly EncodedPart[];
  readonly audio: readonly (EncodedPart & { readonly fromMs: number })[];
  readonly durationMs: number;
}

type Files = Pick<PhoneHost, 'openFile'>;

const FILE_TYPE = writeBox('ftyp', [letters('isom'), words(512), letters('isomiso4avc1mp41')]);

async function readTracks(host: Files, parts: Parts, signal?: AbortSignal): Promise<Track[]> {
  async function read({ uri }: EncodedPart): Promise<PartTrack> {
    throwIfCancelled(signal);
    const file = host.openFile(uri, 'read');
    return readPart(file).finally(() => file.close());
  }
  const [video, audio] = [
    new Track('video', VIDEO_TICKS_A_MS),
    new Track('audio', AUDIO_TICKS_A_MS),
  ];
  for (const part of parts.video) addVideo(video, part, await read(part));
  for (const part of parts.audio)
    addAudio(audio, part, await read(part), part === parts.audio.at(-1));
  return parts.audio.length ? [video, audio] : [video];
}

/** Every track's chunks in the order of time, each with its place in the media. */
function* interleave(
  tracks: readonly Track[],
): Sliced<{ places: Map<Chunk, number>; bytes: number }> {
  const [video, audio = []] = tracks.map(({ chunks }) => chunks);
  const places = new Map<Chunk, number>();
  let bytes = 0;
  for (let v = 0, a = 0; v < video!.length || a < audio.length;) {
    const isVideoNext = (video![v]?.timeMs ?? Infinity) <= (audio[a]?.timeMs ?? Infinity);
    const chunk = isVideoNext ? video![v++]! : audio[a++]!;
    places.set(chunk, bytes);
    bytes += chunk.prefix.length + chunk.end - chunk.start;
    if (places.size % 512 === 0) yield;
  }
  return { places, bytes };
}

async function copyChunks(
  host: Files,
  chunks: readonly Chunk[],
  target: PhoneFile,
  { signal, onProgress }: Control,
): Promise<void> {
  const open = new Map<string, PhoneFile>();
  const lastChunks = new Map<string, Chunk>();
  for (const chunk of chunks) lastChunks.set(chunk.uri, chunk);
  try {
    for (const [n, chunk] of chunks.entries()) {
      throwIfCancelled(signal);
      const { uri, start, end, prefix } = chunk;
      const part = open.get(uri) ?? host.openFile(uri, 'read');
      open.set(uri, part);
      const bytes = await part.read(start, end);
      if (bytes.length !== end - start) throw new Error('A part of the reel is cut short.');
      if (prefix.length) await target.append(prefix);
      await target.append(bytes);
      // A long reel has more parts than an app may have open files.
      if (lastChunks.get(uri) === chunk && open.delete(uri)) part.close();
      if (n % 32 === 0) onProgress?.(n / chunks.length);
    }
  } finally {
    for (const part of open.values()) part.close();
  }
}

/** Copies encoded parts into one MP4, with its index first and its chapters. Tells its size. */
export async function joinParts(
  host: Files,
  parts: Parts,
  { targetUri, chapters }: Pick<ExportRequest, 'targetUri' | 'chapters'>,
  control: Control,
): Promise<number> {
  const { signal } = control;
  const tracks = await readTracks(host, parts, signal);
  const { places, bytes } = await inSlices(interleave(tracks), signal);
  const indexFor = (mediaStart: number): Promise<Uint8Array> =>
    inSlices(
      indexOf(tracks, parts.durationMs, chapters, (chunk) => mediaStart + places.get(chunk)!),
      signal,
    );
  const mediaStart = FILE_TYPE.length + (await indexFor(0)).length + LONG_HEADER_BYTES;
  const mediaBytes = LONG_HEADER_BYTES + bytes;
  const mediaSize = words(Math.floor(mediaBytes / 2 ** 32), mediaBytes % 2 ** 32);
  const head = [FILE_TYPE, await indexFor(mediaStart), words(1), letters('mdat'), mediaSize];

  const target = host.openFile(targetUri, 'write');
  try {
    for (const bytes of head) await target.append(bytes);
    await copyChunks(host, [...places.keys()], target, control);
  } finally {
    target.close();
  }
  control.onProgress?.(1);
  return mediaStart + bytes;
}
