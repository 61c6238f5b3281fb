import type { OpenFile } from './host';

/** The facts of an MP4 or MOV file that Mediabunny does not tell. */
export interface MovieHeader {
  /** False when the recorder stopped before writing the index, or the copy ends early. */
  readonly isWhole: boolean;
  /** Milliseconds since 1970. */
  readonly createdAt: number | null;
  /** By track id, where the edit list ends the track, in seconds. Trimming on a phone sets this. */
  readonly editedEnds: ReadonlyMap<number, number>;
}

interface Box {
  readonly type: string;
  /** The bounds of its content in the file. */
  readonly start: number;
  readonly end: number;
  /** Whether it claims to go on past the end of the file or box that holds it. */
  readonly isCut: boolean;
}

const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;
/** Enough to reach the index of any real file, and to give up soon on one full of empty boxes. */
const MAX_BOXES = 50_000;

const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

async function boxesIn(file: OpenFile, parent: Pick<Box, 'start' | 'end'>): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let at = parent.start; at + 16 <= parent.end && boxes.length < MAX_BOXES;) {
    const bytes = await file.read(at, at + 16);
    const short = viewOf(bytes).getUint32(0);
    const size = short === 1 ? Number(viewOf(bytes).getBigUint64(8)) : short || parent.end - at;
    if (size < (short === 1 ? 16 : 8)) break;
    const type = String.fromCharCode(...bytes.subarray(4, 8));
    const [start, end] = [at + (short === 1 ? 16 : 8), Math.min(at + size, parent.end)];
    boxes.push({ type, start, end, isCut: end < at + size });
    if (type === 'moov') break;
    at += size;
  }
  return boxes;
}

const named = (boxes: readonly Box[], type: string): Box | undefined =>
  boxes.find((box) => box.type === type);

/** Reads a box's fields in order. Its version sets whether times take four bytes or eight. */
async function fieldsOf(file: OpenFile, box: Box): Promise<{ word(): number; time(): number }> {
  const view = viewOf(await file.read(box.start, Math.min(box.end, box.start + 64)));
  let at = 4;
  const word = (): number => view.getUint32((at += 4) - 4);
  return { word, time: () => (view.getUint8(0) === 1 ? word() * 2 ** 32 + word() : word()) };
}

/** The track's id and length, if it has an edit list of one stretch, perhaps after a pause. */
async function editedEnd(file: OpenFile, track: Box): Promise<[number, number] | null> {
  const boxes = await boxesIn(file, track);
  const [header, edits] = [named(boxes, 'tkhd'), named(boxes, 'edts')];
  const list = edits && named(await boxesIn(file, edits), 'elst');
  if (!header || !list) return null;
  const identity = await fieldsOf(file, header);
  identity.time();
  identity.time();
  const entries = await fieldsOf(file, list);
  const count = entries.word();
  if (count > 2) return null;
  let length = 0;
  for (let entry = 0; entry < count; entry++) {
    length += entries.time();
    entries.time();
    entries.word();
  }
  return length > 0 ? [identity.word(), length] : null;
}

export async function readMovieHeader(file: OpenFile): Promise<MovieHeader> {
  const movie = named(await boxesIn(file, { start: 0, end: file.size }), 'moov');
  const boxes = movie && !movie.isCut ? await boxesIn(file, movie) : [];
  const header = named(boxes, 'mvhd');
  const editedEnds = new Map<number, number>();
  if (!movie || !header) return { isWhole: false, createdAt: null, editedEnds };

  const fields = await fieldsOf(file, header);
  const created = fields.time() - SECONDS_FROM_1904_TO_1970;
  fields.time();
  const ticksPerSecond = fields.word();
  // Where frames are indexed piecemeal after the header, it knows no true length.
  const isFragmented = named(boxes, 'mvex') !== undefined;
  const rest = isFragmented ? [] : await boxesIn(file, { start: movie.end, end: file.size });
  const isWhole = !rest.some(({ type, isCut }) => type === 'mdat' && isCut);
  for (const track of isFragmented ? [] : boxes.filter((box) => box.type === 'trak')) {
    const end = await editedEnd(file, track);
    if (end) editedEnds.set(end[0], end[1] / ticksPerSecond);
  }
  return {
    isWhole,
    createdAt: created > 0 ? created * 1000 : null,
    editedEnds,
  };
}
