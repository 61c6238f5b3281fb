import { i18n } from '../i18n';
import { isPlayer, shownLabelOf } from '../tags';
import type { ReelEntry } from './entries';

export interface Chapter {
  /** On the reel's clock. */
  readonly startMs: number;
  readonly title: string;
}

/** The rallies that share a chapter. */
type Group = [ReelEntry, ...ReelEntry[]];

/** Names the rallies from one number to another. */
export const ralliesTitle = (first: number, last: number): string =>
  first === last
    ? i18n.t('Rally {number}', { number: first })
    : i18n.t('Rallies {first}-{last}', { first, last });

/**
 * The score is the one before the chapter, so that its title gives nothing away. Plays are named, but
 * no player and no note: a title travels inside the file, where its sender never sees it.
 */
function titleOf(group: Group): string {
  const [{ projectId, number, score, tags }, last] = [group[0], group.at(-1) ?? group[0]];
  const isRange = group.every(
    (entry, n) => entry.projectId === projectId && entry.number > (group[n - 1]?.number ?? 0),
  );
  const plays = group.length === 1 ? tags.filter((tag) => !isPlayer(tag)).map(shownLabelOf) : [];
  const rallies = isRange
    ? `${ralliesTitle(number, last.number)}${plays.length ? ` (${plays.join(', ')})` : ''}`
    : i18n.t('Rally {number} and {count} more', { number, count: group.length - 1 });
  if (!score) return rallies;
  const [a, b] = score.names;
  return i18n.t('{rallies}, set {setNumber}: {score}', {
    rallies,
    setNumber: score.setNumber,
    score: `${a} ${score.points.join('-')} ${b}`,
  });
}

/** A chapter for each rally or, where each must last `minMs` and start on a whole `unitMs`, for several. */
export function chaptersOf(
  { entries, durationMs }: { entries: readonly ReelEntry[]; durationMs: number },
  { minMs, unitMs } = { minMs: 1, unitMs: 1 },
): Chapter[] {
  const groups: { startMs: number; entries: Group }[] = [];
  for (const entry of entries) {
    const open = groups.at(-1);
    const startMs = open ? Math.ceil(entry.reel.startMs / unitMs) * unitMs : 0;
    if (open && (startMs - open.startMs < minMs || durationMs - startMs < minMs))
      open.entries.push(entry);
    else groups.push({ startMs, entries: [entry] });
  }
  return groups.map((group) => ({ startMs: group.startMs, title: titleOf(group.entries) }));
}
