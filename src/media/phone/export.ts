import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { ReelError } from '../../core/errors';
import { SOUND_BITRATE } from '../../core/reel/size';
import { inSlices, mapPausing } from '../../core/slices';
import { lengthOf } from '../../core/span';
import type { Control, ExportRequest, ExportResult } from '../engine';
import { toBase64 } from './base64';
import { hasReason } from './failures';
import type { PartsFolder, PhoneHost } from './host';
import { joinParts } from './join/join';
import { groupIntoParts, piecesOfItems } from './pieces';
import { videoPart, type VideoPart } from './shots';
import { audioParts, type AudioPart } from './stretches';

/** What a millisecond of the reel costs at each stage, for the progress bar. */
const WORK = { video: 1, audio: 0.1, join: 0.05 };
/** A PNG ends with checksums of its pixels, so these last bytes tell two images apart. */
const PNG_END_BYTES = 20;
const UNFINISHED = 'unfinished.mp4';

/** One file that the native module encodes. */
interface Encoding {
  /** Of what goes into it, so that a part left by an export that was killed is found again. */
  readonly name: string;
  readonly work: number;
  write(targetUri: string, control: Control): Promise<unknown>;
}

function nameOf(...inputs: unknown[]): string {
  const text = JSON.stringify(inputs);
  return `${bytesToHex(sha256(utf8ToBytes(text))).slice(0, 32)}.mp4`;
}

function videoEncoding({ call }: PhoneHost, part: VideoPart, files: string): Encoding {
  const { reel, boards, ...settings } = part;
  const images = boards.map(({ png, ...board }) => [board, png.subarray(-PNG_END_BYTES).join()]);
  return {
    name: nameOf(files, reel, settings, images),
    work: WORK.video * lengthOf(reel),
    async write(targetUri, control) {
      const encoding = mapPausing(boards, (board) => ({ ...board, png: toBase64(board.png) }));
      const request = { ...settings, targetUri, boards: await inSlices(encoding, control.signal) };
      return call('writeVideo', request, control);
    },
  };
}

function audioEncoding(
  { call }: PhoneHost,
  part: AudioPart,
  files: string,
  bitrate: number,
): Encoding {
  return {
    name: nameOf(files, part, bitrate),
    work: WORK.audio * lengthOf(part.reel),
    write: (targetUri, control) =>
      call('writeAudio', { targetUri, bitrate, stretches: part.stretches }, control),
  };
}

/** A part gets its name only when it is whole. */
async function encode(folder: PartsFolder, encoding: Encoding, control: Control): Promise<void> {
  const write = (): Promise<unknown> => encoding.write(folder.uriOf(UNFINISHED), control);
  // A codec that was taken away does not always say so. A real fault comes again.
  await write().catch((error: unknown) =>
    hasReason(error, 'codec') || hasReason(error, 'damaged') ? write() : Promise.reject(error),
  );
  folder.rename(UNFINISHED, encoding.name);
}

function sizeOf(host: PhoneHost, uri: string): number | null {
  try {
    const file = host.openFile(uri, 'read');
    file.close();
    return file.size;
  } catch {
    return null;
  }
}

/**
 * Encodes the picture and the sound in short parts, and joins those without encoding them again.
 * Run again after a stop or a kill, it takes up the parts, or the whole reel, that it had finished.
 */
export async function exportOnPhone(
  host: PhoneHost,
  request: ExportRequest,
  { signal, onProgress }: Control,
): Promise<ExportResult> {
  const items = request.items.filter(({ reel }) => lengthOf(reel) >= 1);
  const sources = new Map(items.map(({ file }) => [file.uri, file]));
  const uris = new Map<string, string>();
  for (const uri of sources.keys()) uris.set(uri, await host.locate(uri));
  const pieces = await piecesOfItems(host, items, uris, signal);
  if (!pieces.some(({ frameMs }) => frameMs.length)) {
    throw new ReelError('badFile', { id: 'noFramesInReel' });
  }

  const files = [...sources.values()].map(({ headHash, size }) => `${headHash} ${size}`).join();
  const soundBitrate = request.budget?.soundBitrate ?? SOUND_BITRATE;
  const video = await inSlices(
    mapPausing(groupIntoParts(pieces), (group) => {
      const part = videoPart(request, group);
      return { reel: part.reel, ...videoEncoding(host, part, files) };
    }),
    signal,
  );
  const audio = await inSlices(
    mapPausing(request.mute ? [] : audioParts(items, uris), (part) => ({
      ...part,
      ...audioEncoding(host, part, files, soundBitrate),
    })),
    signal,
  );

  const durationMs = items.at(-1)!.reel.endMs;
  const encodings = [...video, ...audio];
  const allWork = encodings.reduce((all, { work }) => all + work, WORK.join * durationMs);
  let [doneWork, shownShare] = [0, 0];
  const controlFor = (work: number): Control => ({
    signal,
    // A part that is begun again does not move the bar back.
    onProgress: (share) =>
      onProgress?.((shownShare = Math.max(shownShare, (doneWork + share * work) / allWork))),
  });

  const resultOf = (bytes: number): ExportResult => ({
    durationMs,
    bytes,
    notFastBecause: request.fast ? { id: 'notFastOnPhone' } : null,
  });
  const needed = new Set(encodings.map(({ name }) => name));
  /** An empty file of this name says that the target is this very reel, whole. */
  const receiptFor = (bytes: number): string =>
    `${nameOf([...needed], request.chapters, bytes)}.joined`;

  const folder = host.partsFolder(request.targetUri);
  try {
    const found = folder.names();
    const foundBytes = sizeOf(host, request.targetUri);
    if (foundBytes && found.includes(receiptFor(foundBytes))) {
      onProgress?.(1);
      return resultOf(foundBytes);
    }
    for (const name of found) if (!needed.has(name)) folder.delete(name);
    for (const encoding of encodings) {
      if (!found.includes(encoding.name)) await encode(folder, encoding, controlFor(encoding.work));
      doneWork += encoding.work;
    }
    const located = <Part extends Encoding>(part: Part) => ({
      ...part,
      uri: folder.uriOf(part.name),
    });
    const parts = { video: video.map(located), audio: audio.map(located), durationMs };
    const bytes = await joinParts(host, parts, request, controlFor(WORK.join * durationMs));
    for (const name of folder.names()) folder.delete(name);
    host.openFile(folder.uriOf(receiptFor(bytes)), 'write').close();
    return resultOf(bytes);
  } catch (error) {
    // A stopped export may be run again. If it is not, its parts are deleted with its target.
    if (!signal?.aborted) folder.deleteAll();
    throw error;
  }
}
