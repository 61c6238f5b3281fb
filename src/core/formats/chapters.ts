import { ReelError } from '../errors';
import type { Project } from '../project';
import { namesOf } from '../score/state';
import { formatTime } from '../time';
import { makeCut } from '../timeline/cut';
import { rallyRows, type RallyRow } from './rally-rows';

export interface Chapter {
  /** On the reel's own clock. */
  readonly startMs: number;
  readonly title: string;
}

// YouTube shows chapters only if the first is at 0:00, there are three, and each lasts ten seconds.
const YOUTUBE_MIN_CHAPTERS = 3;
const YOUTUBE_MIN_MS = 10_000;
/** A description holds 5,000 bytes; this leaves the user room for some words of their own. */
const YOUTUBE_MAX_BYTES = 4500;
const YOUTUBE_FORBIDDEN = /[<>]/g;

type Shown = RallyRow & { readonly reelStartMs: number };

const shownRows = (project: Project): Shown[] =>
  rallyRows(project)
    .filter((row): row is Shown => row.reelStartMs !== null)
    .sort((a, b) => a.reelStartMs - b.reelStartMs);

/** The score is the one before the chapter, so that its title gives nothing away. */
function titleOf({ score }: Project, first: RallyRow, last: RallyRow): string {
  const rallies =
    first === last ? `Rally ${first.number}` : `Rallies ${first.number}-${last.number}`;
  if (!first.point) return rallies;
  const { setNumber, points } = first.point.before;
  const [a, b] = namesOf(score);
  return `${rallies}, set ${setNumber}: ${a} ${points.join('-')} ${b}`;
}

/** Groups rallies into chapters that each last at least `minMs`, counted in whole `unitMs`. */
function group(project: Project, minMs: number, unitMs: number): Chapter[] {
  const endMs = makeCut(project).durationMs;
  const groups: { startMs: number; first: Shown; last: Shown }[] = [];
  for (const row of shownRows(project)) {
    const open = groups.at(-1);
    const startMs = open ? Math.ceil(row.reelStartMs / unitMs) * unitMs : 0;
    if (open && (startMs - open.startMs < minMs || endMs - startMs < minMs)) open.last = row;
    else groups.push({ startMs, first: row, last: row });
  }
  return groups.map(({ startMs, first, last }) => ({
    startMs,
    title: titleOf(project, first, last),
  }));
}

/** A chapter for each rally in the reel. */
export const chaptersOf = (project: Project): Chapter[] => group(project, 1, 1);

/** Text for a YouTube description. Rallies share a chapter where its rules call for that. */
export function writeYouTubeChapters(project: Project): string {
  for (let minMs = YOUTUBE_MIN_MS; ; minMs *= 1.5) {
    const chapters = group(project, minMs, 1000);
    if (chapters.length < YOUTUBE_MIN_CHAPTERS) {
      throw new ReelError(
        'invalid',
        'This reel is too short for YouTube chapters, which must be three of 10 seconds or more.',
      );
    }
    const text = chapters
      .map(
        ({ startMs, title }) => `${formatTime(startMs)} ${title.replace(YOUTUBE_FORBIDDEN, '')}\n`,
      )
      .join('');
    if (new TextEncoder().encode(text).length <= YOUTUBE_MAX_BYTES) return text;
  }
}
