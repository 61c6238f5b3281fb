import { throwIfCancelled } from '../../core/errors';
import type { Chapter } from '../../core/reel/chapters';
import type { Control } from '../engine';
import {
  HEADER_BYTES,
  LONG_HEADER_BYTES,
  parseBox,
  uint64At,
  viewOf,
  writeBox,
  type Box,
} from '../mp4/boxes';
import { chapterBox } from '../mp4/chapters';
import type { OpenFile } from './host';

const BLOCK_BYTES = 4 * 2 ** 20;
/** The boxes on the way to the tables of where the media lies in the file. */
const CONTAINERS = ['moov', 'trak', 'mdia', 'minf', 'stbl'];
/** Where a location or a device's name would be. */
const METADATA = ['udta', 'meta'];

function boxAt(bytes: Uint8Array, at: number, limit: number): Box {
  const box = parseBox(bytes, at, limit);
  if (!box || box.isCut) throw new Error(`The reel is broken at byte ${at}.`);
  return box;
}

const filler = (length: number): Uint8Array =>
  writeBox('free', [new Uint8Array(Math.max(0, length - HEADER_BYTES))]);

/** Always of 64 bits, so that the index has one size however far the media moves. */
function movedOffsets(type: string, content: Uint8Array, shift: number): Uint8Array {
  const from = viewOf(content);
  const count = content.length < 8 ? Infinity : from.getUint32(4);
  if (8 + count * (type === 'stco' ? 4 : 8) > content.length) {
    throw new Error(`The reel has a broken ${type} box.`);
  }
  const table = new Uint8Array(8 + 8 * count);
  const to = viewOf(table);
  to.setUint32(4, count);
  for (let n = 0; n < count; n++) {
    const offset =
      shift + (type === 'stco' ? from.getUint32(8 + 4 * n) : uint64At(from, 8 + 8 * n));
    to.setUint32(8 + 8 * n, Math.floor(offset / 2 ** 32));
    to.setUint32(12 + 8 * n, offset % 2 ** 32);
  }
  return writeBox('co64', [table]);
}

/** The boxes in `bytes`, without metadata, for media that has moved on by `shift`. */
function rebuilt(bytes: Uint8Array, shift: number): Uint8Array[] {
  const boxes: Uint8Array[] = [];
  for (let at = 0; at + HEADER_BYTES <= bytes.length;) {
    const { type, headerStart, start, end } = boxAt(bytes.subarray(at), at, bytes.length);
    const content = bytes.subarray(start, end);
    if (CONTAINERS.includes(type)) boxes.push(writeBox(type, rebuilt(content, shift)));
    else if (type === 'stco' || type === 'co64') boxes.push(movedOffsets(type, content, shift));
    else if (!METADATA.includes(type)) boxes.push(bytes.subarray(headerStart, end));
    at = end;
  }
  return boxes;
}

async function topBoxes(file: OpenFile): Promise<(type: string) => Box> {
  const boxes: Box[] = [];
  for (let at = 0; at + HEADER_BYTES <= file.size; at = boxes[boxes.length - 1]!.end) {
    boxes.push(boxAt(await file.read(at, LONG_HEADER_BYTES), at, file.size));
  }
  return (type) => {
    const [only, other] = boxes.filter((found) => found.type === type);
    if (!only || other) throw new Error(`The reel does not have exactly one ${type} box.`);
    return only;
  };
}

/** Works back from the end, so that nothing is overwritten before it has been read. */
async function move(file: OpenFile, media: Box, shift: number, control: Control): Promise<void> {
  for (let end = media.end; end > media.headerStart; end -= BLOCK_BYTES) {
    throwIfCancelled(control.signal);
    const start = Math.max(media.headerStart, end - BLOCK_BYTES);
    await file.write(start + shift, await file.read(start, end - start));
    control.onProgress?.((media.end - start) / (media.end - media.headerStart));
  }
}

/**
 * Rewrites an MP4 in place with its index first, its chapters, and no other metadata. Neither
 * platform's muxer writes chapters, and Android's puts a long reel's index last.
 */
export async function putIndexFirst(
  file: OpenFile,
  chapters: readonly Chapter[],
  control: Control,
): Promise<void> {
  const oldSize = file.size;
  const named = await topBoxes(file);
  const [kind, oldIndex, media] = [named('ftyp'), named('moov'), named('mdat')];
  const content = await file.read(oldIndex.start, oldIndex.end - oldIndex.start);
  const starts = chapters.map(({ startMs, title }) => ({ startS: startMs / 1000, title }));
  const added = starts.length ? [writeBox('udta', [writeBox('chpl', [chapterBox(starts)])])] : [];
  const indexFor = (shift: number): Uint8Array =>
    writeBox('moov', [...rebuilt(content, shift), ...added]);

  const indexEnd = kind.end + indexFor(0).length;
  const shift = Math.max(0, indexEnd + HEADER_BYTES - media.headerStart);
  if (shift > 0) await move(file, media, shift, control);
  await file.write(kind.end, indexFor(shift));
  await file.write(indexEnd, filler(media.headerStart + shift - indexEnd));
  const mediaEnd = media.end + shift;
  if (mediaEnd < oldSize) await file.write(mediaEnd, filler(oldSize - mediaEnd));
}
