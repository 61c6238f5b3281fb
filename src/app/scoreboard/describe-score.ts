import { i18n } from '../../core/i18n';
import type { Pair } from '../../core/score/state';

/** A score as a screen reader says it. */
export const describeScore = (
  set: number,
  [teamA, teamB]: Pair<string>,
  [pointsA, pointsB]: Pair<number>,
): string =>
  i18n.t('Set {set}: {teamA} {pointsA}, {teamB} {pointsB}.', {
    set,
    teamA,
    pointsA,
    teamB,
    pointsB,
  });
