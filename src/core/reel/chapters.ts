import type { ReelEntry } from './entries';

export interface Chapter {
  /** On the reel's clock. */
  readonly startMs: number;
  readonly title: string;
}

/** Names the rallies from one number to another. */
export const ralliesTitle = (first: number, last: number): string =>
  first === last ? `Rally ${first}` : `Rallies ${first}-${last}`;

/** The score is the one before the chapter, so that its title gives nothing away. */
function titleOf({ number, score }: ReelEntry, last: ReelEntry): string {
  const rallies = ralliesTitle(number, last.number);
  if (!score) return rallies;
  const [a, b] = score.names;
  return `${rallies}, set ${score.setNumber}: ${a} ${score.points.join('-')} ${b}`;
}

/** A chapter for each rally or, where each must last `minMs` and start on a whole `unitMs`, for several. */
export function chaptersOf(
  { entries, durationMs }: { entries: readonly ReelEntry[]; durationMs: number },
  { minMs, unitMs } = { minMs: 1, unitMs: 1 },
): Chapter[] {
  const groups: { startMs: number; first: ReelEntry; last: ReelEntry }[] = [];
  for (const entry of entries) {
    const open = groups.at(-1);
    const startMs = open ? Math.ceil(entry.reel.startMs / unitMs) * unitMs : 0;
    if (open && (startMs - open.startMs < minMs || durationMs - startMs < minMs)) open.last = entry;
    else groups.push({ startMs, first: entry, last: entry });
  }
  return groups.map(({ startMs, first, last }) => ({ startMs, title: titleOf(first, last) }));
}
