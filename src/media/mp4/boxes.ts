import type { OpenFile } from '../recording/host';

export interface Box {
  readonly type: string;
  /** The bounds of its content in the file. */
  readonly start: number;
  readonly end: number;
  /** Whether it claims to go on past the end of the file or box that holds it. */
  readonly isCut: boolean;
}

/** Enough to reach the index of any real file, and to give up soon on one full of empty boxes. */
const MAX_BOXES = 50_000;

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** The boxes in a stretch of the file, up to and including the index if that is among them. */
export async function boxesIn(file: OpenFile, parent: Pick<Box, 'start' | 'end'>): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let at = parent.start; at + 16 <= parent.end && boxes.length < MAX_BOXES;) {
    const bytes = await file.read(at, at + 16);
    const short = viewOf(bytes).getUint32(0);
    const size = short === 1 ? Number(viewOf(bytes).getBigUint64(8)) : short || parent.end - at;
    const headerBytes = short === 1 ? 16 : 8;
    if (size < headerBytes) break;
    const type = String.fromCharCode(...bytes.subarray(4, 8));
    const end = Math.min(at + size, parent.end);
    boxes.push({ type, start: at + headerBytes, end, isCut: end < at + size });
    if (type === 'moov') break;
    at += size;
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
  word(): number;
  /** Four bytes or eight, as the box's version says. Only all ones, for "none", is negative. */
  time(): number;
}

/** Reads the fields in the first `bytes` of a box, in order. */
export async function fieldsOf(file: OpenFile, box: Box, bytes: number): Promise<Fields> {
  const view = viewOf(await file.read(box.start, Math.min(box.end, box.start + bytes)));
  let at = 4;
  const word = (): number => view.getUint32((at += 4) - 4);
  const time = (): number => {
    const words = view.getUint8(0) === 1 ? [word(), word()] : [word()];
    if (words.every((each) => each === 0xffffffff)) return -1;
    return words.reduce((sum, each) => sum * 2 ** 32 + each);
  };
  return { word, time };
}
