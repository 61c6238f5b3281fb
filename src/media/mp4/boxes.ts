import type { OpenFile } from '../recording/host';

/** An MP4 is a tree of boxes, each a size, a type of four letters, and content (ISO 14496-12, 4.2). */
export interface Box {
  readonly type: string;
  readonly headerStart: number;
  /** The bounds of its content. */
  readonly start: number;
  readonly end: number;
  /** Whether it claims to go on past the end of the file or box that holds it. */
  readonly isCut: boolean;
}

export const HEADER_BYTES = 8;
/** A size of 1 means that the true size follows the type, in 64 bits. */
export const LONG_HEADER_BYTES = 16;
/** Enough to reach the index of any real file, and to give up soon on one full of empty boxes. */
const MAX_BOXES = 50_000;

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const uint64At = (view: DataView, at: number): number =>
  view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);

/**
 * The box that begins with `bytes`, at `headerStart` in a file or box that ends at `limit`. Null if
 * they are no header. A size of 0 means that the box runs to the limit.
 */
export function parseBox(bytes: Uint8Array, headerStart: number, limit: number): Box | null {
  if (bytes.length < HEADER_BYTES) return null;
  const view = viewOf(bytes);
  const isLong = view.getUint32(0) === 1;
  const headerBytes = isLong ? LONG_HEADER_BYTES : HEADER_BYTES;
  if (bytes.length < headerBytes) return null;
  const size = isLong ? uint64At(view, HEADER_BYTES) : view.getUint32(0) || limit - headerStart;
  if (size < headerBytes) return null;
  const type = String.fromCharCode(...bytes.subarray(4, HEADER_BYTES));
  const end = Math.min(headerStart + size, limit);
  return {
    type,
    headerStart,
    start: headerStart + headerBytes,
    end,
    isCut: end < headerStart + size,
  };
}

/** A whole box, header and all, with `parts` as its content. */
export function writeBox(type: string, parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, HEADER_BYTES));
  viewOf(bytes).setUint32(0, bytes.length);
  for (let n = 0; n < 4; n++) bytes[4 + n] = type.charCodeAt(n);
  let at = HEADER_BYTES;
  for (const part of parts) {
    bytes.set(part, at);
    at += part.length;
  }
  return bytes;
}

/** The boxes in a part of the file, up to and including the index (`moov`) if that is among them. */
export async function boxesIn(file: OpenFile, parent: Pick<Box, 'start' | 'end'>): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let at = parent.start; at + LONG_HEADER_BYTES <= parent.end && boxes.length < MAX_BOXES;) {
    const box = parseBox(await file.read(at, at + LONG_HEADER_BYTES), at, parent.end);
    if (!box) break;
    boxes.push(box);
    if (box.type === 'moov') break;
    at = box.end;
  }
  return boxes;
}

/** The box at a path of types such as `mdia/mdhd`. */
export async function findBox(
  file: OpenFile,
  parent: Pick<Box, 'start' | 'end'>,
  path: string,
): Promise<Box | undefined> {
  const [type, ...rest] = path.split('/');
  const box = (await boxesIn(file, parent)).find((child) => child.type === type);
  return box && rest.length > 0 ? findBox(file, box, rest.join('/')) : box;
}

export interface Fields {
  uint32(): number;
  /** Four bytes or eight, as the box's version says. Only all ones, for "none", is negative. */
  time(): number;
}

/** Reads the fields in the first `bytes` of a box, in order. */
export async function fieldsOf(file: OpenFile, box: Box, bytes: number): Promise<Fields> {
  const view = viewOf(await file.read(box.start, Math.min(box.end, box.start + bytes)));
  let at = 4;
  const uint32 = (): number => view.getUint32((at += 4) - 4);
  const time = (): number => {
    const words = view.getUint8(0) === 1 ? [uint32(), uint32()] : [uint32()];
    if (words.every((each) => each === 0xffffffff)) return -1;
    return words.reduce((sum, each) => sum * 2 ** 32 + each);
  };
  return { uint32, time };
}
