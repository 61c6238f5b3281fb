import { LIMITS } from '../../core/limits';
import { viewOf } from '../mp4/boxes';
import type { ByteRange, OpenFile } from './host';

/** The ids of Matroska's two top-level elements (RFC 9559): a header, and the segment after it. */
const EBML_HEADER = 0x1a45dfa3;
const SEGMENT = 0x18538067;
/** An id of four bytes, and a size of at most eight. */
const ELEMENT_HEAD_BYTES = 12;

/** Where the element with this id that begins at `start` ends. Null if none begins there. */
async function elementEnd(file: OpenFile, start: number, id: number): Promise<number | null> {
  if (start + ELEMENT_HEAD_BYTES > file.size) return null;
  const bytes = await file.read(start, start + ELEMENT_HEAD_BYTES);
  if (viewOf(bytes).getUint32(0) !== id || bytes[4] === 0) return null;
  // A size has one more byte for each leading zero bit, and its first set bit is not part of it.
  const length = Math.clz32(bytes[4]!) - 23;
  const rest = bytes.subarray(5, 4 + length);
  const size = rest.reduce((sum, byte) => sum * 256 + byte, bytes[4]! & (0xff >> length));
  return start + 4 + length + size;
}

/** The Matroska files in a file: one, unless several that state their sizes were joined. */
export async function findMatroskaFiles(file: OpenFile): Promise<ByteRange[]> {
  const starts: number[] = [];
  for (let start: number | null = 0; start !== null && starts.length <= LIMITS.files;) {
    const headerEnd: number | null = await elementEnd(file, start, EBML_HEADER);
    if (headerEnd === null) break;
    starts.push(start);
    start = await elementEnd(file, headerEnd, SEGMENT);
  }
  return starts.map((start, n) => ({ start, end: starts[n + 1] ?? file.size }));
}
