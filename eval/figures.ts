import type { Comparison } from '../src/core/detection/compare';
import type { Rally } from '../src/core/detection/types';
import type { CourtSide } from '../src/core/project';
import { DEFAULT_SETTINGS } from '../src/core/settings';
import type { Span } from '../src/core/span';
import { confidenceOf, flagsOf } from '../src/core/timeline/clip';

/** To three decimals; null when there was nothing to count. */
export const shareOf = (count: number, total: number): number | null =>
  total ? Math.round((1000 * count) / total) / 1000 : null;

const isFlagged = (rally: Rally): boolean =>
  flagsOf({ ...rally, reviewed: false }, DEFAULT_SETTINGS.confidenceThreshold).length > 0;

export function figuresOf(comparison: Comparison<Rally>): Record<string, number | null> {
  const { trueCount, keptCount, removedCount, matches, wrong } = comparison;
  const wrongFlagged = wrong.filter(isFlagged).length;
  const flagged =
    wrongFlagged + matches.filter(({ found }) => isFlagged(found)).length + removedCount;
  return {
    rallies: trueCount,
    kept: keptCount,
    possible: removedCount,
    wrong: wrong.length,
    eventF1: shareOf(comparison.eventF1, 1),
    precision: shareOf(comparison.precision, 1),
    recall: shareOf(comparison.recall, 1),
    lostShare: shareOf(comparison.lostShare, 1),
    boundaryErrorMs: comparison.boundaryErrorMs,
    flaggedShare: shareOf(flagged, keptCount + removedCount),
    wrongFlaggedShare: shareOf(wrongFlagged, wrong.length),
  };
}

const CONFIDENCE_BANDS = [0, 0.3, 0.6, 0.8, 0.9];

/** For kept clips of each confidence and up to the next: how many, and the share that match a rally. */
export function calibrationOf({ matches, wrong }: Comparison<Rally>): object {
  const bandOf = (rally: Rally): number =>
    Math.max(...CONFIDENCE_BANDS.filter((least) => confidenceOf(rally) >= least));
  return Object.fromEntries(
    CONFIDENCE_BANDS.map((band) => {
      const right = matches.filter(({ found }) => bandOf(found) === band).length;
      const kept = right + wrong.filter((rally) => bandOf(rally) === band).length;
      return [`from${100 * band}Percent`, { kept, matchedShare: shareOf(right, kept) }];
    }),
  );
}

/** Over the matched rallies whose serve is known. */
export function serveSideShare<T extends Span>(
  { matches }: Comparison<Rally, T>,
  namesOf: (truth: T) => readonly (CourtSide | null | undefined)[],
): number | null {
  const known = matches.filter(({ truth }) => namesOf(truth)[0]);
  const right = known.filter(
    ({ found, truth }) => found.serve && namesOf(truth).includes(found.serve.side),
  );
  return shareOf(right.length, known.length);
}
