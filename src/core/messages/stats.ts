import { formatDecimal, formatPair } from '../format';
import { i18n } from '../i18n';
import type { Figures, LengthBand, Run, Share } from '../score/figures';

// The words of the statistics, for the app and the command.

export const nameSet = (number: number): string => i18n.t('Set {number}', { number });

export const formatShare = ({ share }: Share): string =>
  share === null ? '–' : i18n.number(Math.round(100 * share) / 100, { style: 'percent' });

export const formatWonOf = ({ won, lost }: Share): string =>
  i18n.t('{won} of {played}', { won: won.count, played: won.count + lost.count });

/** "7.5 s". */
export const formatLength = (ms: number): string =>
  i18n.t('{seconds} s', { seconds: formatDecimal(Number((ms / 1000).toFixed(1)), 1) });

export function nameBand({ fromS, toS }: LengthBand): string {
  if (toS === null) return i18n.t('{seconds} s or more', { seconds: fromS });
  return fromS
    ? i18n.t('{least} to {most} s', { least: fromS, most: toS })
    : i18n.t('Under {seconds} s', { seconds: toS });
}

export const placeRun = ({ setNumber, from, to }: Run): string =>
  i18n.t('Set {setNumber}, from {fromScore} to {toScore}', {
    setNumber,
    fromScore: formatPair(from),
    toScore: formatPair(to),
  });

/** What the figures hold, or lack, that the user has yet to check. Null if nothing. */
export function describeUnchecked({ doubtful, undecided }: Figures): string | null {
  const sentences = [
    doubtful &&
      i18n.t(
        'These figures include {count, plural, one {# unchecked point} other {# unchecked points}}.',
        { count: doubtful },
      ),
    undecided &&
      i18n.t(
        '{count, plural, one {# rally has no winner yet, and counts for neither team.} other {# rallies have no winner yet, and count for neither team.}}',
        { count: undecided },
      ),
  ];
  return sentences.filter(Boolean).join(' ') || null;
}
