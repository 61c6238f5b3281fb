import type { OpenFile } from '../recording/host';
import { boxesIn, fieldsOf, findBox, type Box } from './boxes';
import { BrokenIndex } from './tables';

/** The facts of an MP4 or MOV file that Mediabunny does not tell. */
export interface MovieHeader {
  /** Milliseconds since 1970. */
  readonly createdAt: number | null;
  /** Empty where frames are indexed piecemeal after the header, which then knows nothing of them. */
  readonly tracks: readonly TrackHeader[];
}

export interface TrackHeader {
  readonly id: number;
  readonly box: Box;
  /** Such as `vide`, `soun` or `tmcd`. */
  readonly kind: string;
  /** One box for each format that its samples have. */
  readonly descriptions: readonly Box[];
  /** The type of the first of those, such as `avc1`. */
  readonly format: string;
  readonly ticksPerSecond: number;
  /**
   * The track's own time where Mediabunny's timestamps are zero. It applies only the first edit, and
   * none at another speed: https://github.com/Vanilagy/mediabunny/issues/494
   */
  readonly zeroS: number;
  /** What players show of the track, in order. There is at least one. */
  readonly edits: readonly MovieEdit[];
  /** Where in the movie players first show it at another speed. `edits` are all at normal speed. */
  readonly speedChangeS: number | undefined;
}

/** From `startS` to `endS` of the movie, players show the track from its own time `fromS`. */
export interface MovieEdit {
  readonly startS: number;
  readonly endS: number;
  readonly fromS: number;
}

const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;
const MAX_EDITS = 10_000;
const NORMAL_RATE = 0x10000;
/** An edit that takes up where the one before stopped, to within this, is no cut. */
const SEAMLESS_S = 0.002;
const UNEDITED: MovieEdit = { startS: 0, endS: Infinity, fromS: 0 };

/** Movie, track and media headers all begin with two dates and a number. */
async function readDated(file: OpenFile, parent: Box, path: string) {
  const box = await findBox(file, parent, path);
  if (!box) return { created: 0, value: 0 };
  const fields = await fieldsOf(file, box, 32);
  const created = fields.time();
  fields.time();
  return { created, value: fields.uint32() };
}

async function readEdits(
  file: OpenFile,
  track: Box,
  ticks: { movie: number; track: number },
): Promise<Pick<TrackHeader, 'zeroS' | 'edits' | 'speedChangeS'>> {
  const list = await findBox(file, track, 'edts/elst');
  const entries = list && (await fieldsOf(file, list, 8 + 20 * MAX_EDITS));
  const count = entries?.uint32() ?? 0;
  if (count > MAX_EDITS) throw new BrokenIndex('tooManyEdits');
  const edits: MovieEdit[] = [];
  let zeroS: number | undefined;
  let speedChangeS: number | undefined;
  for (let entry = 0, startS = 0; entries && entry < count; entry++) {
    const [lengthS, from, rate] = [entries.time() / ticks.movie, entries.time(), entries.uint32()];
    const edit = { startS, endS: startS + lengthS, fromS: from / ticks.track };
    startS = edit.endS;
    if (from < 0) continue;
    zeroS ??= rate === NORMAL_RATE ? edit.fromS - edit.startS : 0;
    if (rate !== NORMAL_RATE) speedChangeS ??= edit.startS;
    const last = edits.at(-1);
    const isSeamless =
      last?.endS === edit.startS &&
      Math.abs(last.fromS + (last.endS - last.startS) - edit.fromS) < SEAMLESS_S;
    if (isSeamless) edits[edits.length - 1] = { ...last, endS: edit.endS };
    else if (lengthS > 0) edits.push(edit);
    // A recorder that does not yet know the length writes none.
    else if (!last && entry === count - 1) edits.push({ ...edit, endS: Infinity });
  }
  return { zeroS: zeroS ?? 0, edits: edits.length > 0 ? edits : [UNEDITED], speedChangeS };
}

async function readTrack(file: OpenFile, box: Box, movieTicks: number): Promise<TrackHeader> {
  const ticksPerSecond = (await readDated(file, box, 'mdia/mdhd')).value;
  const handler = await findBox(file, box, 'mdia/hdlr');
  const kind = handler
    ? await file.read(handler.start, Math.min(handler.end, handler.start + 12))
    : [];
  const list = await findBox(file, box, 'mdia/minf/stbl/stsd');
  const descriptions = list ? await boxesIn(file, { start: list.start + 8, end: list.end }) : [];
  return {
    id: (await readDated(file, box, 'tkhd')).value,
    box,
    kind: String.fromCharCode(...kind.slice(8)),
    descriptions,
    format: descriptions[0]?.type ?? '',
    ticksPerSecond,
    ...(await readEdits(file, box, { movie: movieTicks, track: ticksPerSecond })),
  };
}

/** Null when the file has no whole index, as when the recorder stopped before writing it. */
export async function readMovieHeader(file: OpenFile): Promise<MovieHeader | null> {
  const movie = await findBox(file, { start: 0, end: file.size }, 'moov');
  if (!movie || movie.isCut) return null;
  const { created, value: movieTicks } = await readDated(file, movie, 'mvhd');
  const createdAt =
    created > SECONDS_FROM_1904_TO_1970 ? (created - SECONDS_FROM_1904_TO_1970) * 1000 : null;

  const boxes = await boxesIn(file, movie);
  if (boxes.some(({ type }) => type === 'mvex')) return { createdAt, tracks: [] };
  const tracks: TrackHeader[] = [];
  for (const box of boxes)
    if (box.type === 'trak') tracks.push(await readTrack(file, box, movieTicks));
  return { createdAt, tracks };
}
