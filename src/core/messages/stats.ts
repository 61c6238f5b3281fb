import { countOf, formatPair } from '../format';
import type { Figures, LengthBand, Run, Share } from '../score/figures';

// The words of the statistics, for the app and the command.

export const formatShare = ({ share }: Share): string =>
  share === null ? '–' : `${Math.round(100 * share)}%`;

export const formatWonOf = ({ won, lost }: Share): string =>
  `${won.count} of ${won.count + lost.count}`;

export const formatLength = (ms: number): string => `${(ms / 1000).toFixed(1)} s`;

export function nameBand({ fromS, toS }: LengthBand): string {
  if (toS === null) return `${fromS} s or more`;
  return fromS ? `${fromS} to ${toS} s` : `Under ${toS} s`;
}

export const placeRun = ({ setNumber, from, to }: Run): string =>
  `Set ${setNumber}, from ${formatPair(from)} to ${formatPair(to)}`;

/** What the figures hold, or lack, that the user has yet to check. Null if nothing. */
export function describeUnchecked({ doubtful, undecided }: Figures): string | null {
  const sentences = [
    doubtful && `These figures include ${countOf(doubtful, 'unchecked point')}.`,
    undecided &&
      `${countOf(undecided, 'rally has', 'rallies have')} no winner yet, and ${undecided === 1 ? 'counts' : 'count'} for neither team.`,
  ];
  return sentences.filter(Boolean).join(' ') || null;
}
