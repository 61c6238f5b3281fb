import type { OpenFile } from '../host';
import { boxesIn, fieldsOf, findBox, type Box } from './boxes';

/** The facts of an MP4 or MOV file that Mediabunny does not tell. */
export interface MovieHeader {
  /** False when the frames end before the index says they do, as in an unfinished copy. */
  readonly isWhole: boolean;
  /** Milliseconds since 1970. */
  readonly createdAt: number | null;
  /** Empty where frames are indexed piecemeal after the header, which then knows nothing of them. */
  readonly tracks: readonly TrackHeader[];
}

export interface TrackHeader {
  readonly id: number;
  readonly box: Box;
  readonly ticksPerSecond: number;
  /** The track's own time at the file's time zero. */
  readonly zeroS: number;
  /** Where the edit list ends the track on the file's clock, as trimming on a phone does. */
  readonly endS: number;
}

const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;

/** Movie, track and media headers all begin with two dates and a number. */
async function readDated(file: OpenFile, parent: Box, path: string) {
  const box = await findBox(file, parent, path);
  if (!box) return { created: 0, value: 0 };
  const fields = await fieldsOf(file, box);
  const created = fields.time();
  fields.time();
  return { created, value: fields.word() };
}

/** Follows an edit list as far as its first stretch, which may come after a pause. */
async function readTrack(file: OpenFile, box: Box, movieTicks: number): Promise<TrackHeader> {
  const id = (await readDated(file, box, 'tkhd')).value;
  const ticksPerSecond = (await readDated(file, box, 'mdia/mdhd')).value;
  const track = { id, box, ticksPerSecond, zeroS: 0, endS: Infinity };
  const list = await findBox(file, box, 'edts/elst');
  const entries = list && (await fieldsOf(file, list));
  const count = entries?.word() ?? 0;
  for (let entry = 1, pauseS = 0; entries && entry <= Math.min(2, count); entry++) {
    const [lengthS, from] = [entries.time() / movieTicks, entries.time(), entries.word()];
    if (from >= 0) {
      const endS = entry === count && lengthS > 0 ? pauseS + lengthS : Infinity;
      return { ...track, zeroS: from / ticksPerSecond - pauseS, endS };
    }
    pauseS += lengthS;
  }
  return track;
}

/** Null when the file has no whole index, as when the recorder stopped before writing it. */
export async function readMovieHeader(file: OpenFile): Promise<MovieHeader | null> {
  const movie = await findBox(file, { start: 0, end: file.size }, 'moov');
  if (!movie || movie.isCut) return null;
  const { created, value: movieTicks } = await readDated(file, movie, 'mvhd');
  const createdAt =
    created > SECONDS_FROM_1904_TO_1970 ? (created - SECONDS_FROM_1904_TO_1970) * 1000 : null;

  const boxes = await boxesIn(file, movie);
  if (boxes.some(({ type }) => type === 'mvex')) return { isWhole: true, createdAt, tracks: [] };
  const rest = await boxesIn(file, { start: movie.end, end: file.size });
  const tracks: TrackHeader[] = [];
  for (const box of boxes)
    if (box.type === 'trak') tracks.push(await readTrack(file, box, movieTicks));
  return { isWhole: !rest.some(({ type, isCut }) => type === 'mdat' && isCut), createdAt, tracks };
}
