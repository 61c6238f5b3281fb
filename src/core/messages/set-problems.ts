import { formatPair } from '../format';
import { i18n } from '../i18n';
import type { Place } from '../score/places';
import type { SetScore } from '../score/score';

/** What is wrong with a set's score, for the app and the command. Null if nothing is. */
export function describeProblem({ problem, points, result }: SetScore): string | null {
  const typed = formatPair(result ?? points);
  switch (problem?.kind) {
    case 'missing':
      return i18n.t(
        '{count, plural, one {# rally is} other {# rallies are}} missing for {result}.',
        { count: problem.count, result: typed },
      );
    case 'extra':
      return i18n.t('{count, plural, one {# rally} other {# rallies}} too many for {result}.', {
        count: problem.count,
        result: typed,
      });
    case 'contradiction':
      return i18n.t('The points that you have set rule out {result}.', { result: typed });
    case 'reversed':
      return i18n.t('The serves say that the other team won, and not {result}.', { result: typed });
    case 'unlikely':
      return i18n.t('The rallies are nothing like {result}, so no point was changed.', {
        result: typed,
      });
    case 'oddEnd':
      return i18n.t('No set ends {score}.', { score: formatPair(points) });
    default:
      return null;
  }
}

/** With a miscount of this many rallies, the set's own ends are the likelier fault. */
const MANY_MISCOUNTED = 9;

function adviceFor({ problem, result, outcome }: SetScore, isFirst: boolean): string {
  switch (problem?.kind) {
    case 'missing':
    case 'extra':
      if (outcome !== result)
        return i18n.t('A set does not usually end on that, so check the result first.');
      if (problem.isReversed) {
        return isFirst
          ? i18n.t(
              'The serves also say that the other team won. Check the result, or change who starts where, under Teams and rules.',
            )
          : i18n.t(
              'The serves also say that the other team won. Check the result, or add or delete the side switch before this set.',
            );
      }
      if (problem.count >= MANY_MISCOUNTED) {
        return i18n.t(
          'If the set ended elsewhere, tap its last rally, then Add and New set. If the recording began late, give a starting score under Teams and rules.',
        );
      }
      return problem.kind === 'missing'
        ? i18n.t('Look in these places, and count or add what you find.')
        : i18n.t('The likeliest come first. Give no point for a replay or a stray ball.');
    case 'contradiction':
      return i18n.t('Change one of them, or the result.');
    case 'reversed':
      return isFirst
        ? i18n.t(
            'Check the result. If it is right, change who starts where, under Teams and rules.',
          )
        : i18n.t(
            'Check the result. If it is right, add or delete the side switch before this set.',
          );
    case 'unlikely':
      return isFirst
        ? i18n.t(
            'Check the result. If it is right, flip the wrong points, or change who starts where, under Teams and rules.',
          )
        : i18n.t(
            'Check the result. If it is right, flip the wrong points, or add or delete the side switch before this set.',
          );
    default:
      return i18n.t('Type the result, and the points are fitted to it.');
  }
}

/** What is wrong with a set, and what to do about it. */
export function explainProblem(set: SetScore, isFirst: boolean): string | null {
  const problem = describeProblem(set);
  return problem && `${problem} ${adviceFor(set, isFirst)}`;
}

const PLACE_REASONS: Record<Place['reason'], () => string> = {
  possibleRally: () => i18n.t('A possible rally'),
  removedClip: () => i18n.t('A clip that you removed'),
  noPoint: () => i18n.t('A rally that you gave no point'),
  longPause: () => i18n.t('A long pause'),
  ignored: () => i18n.t('An ignored section'),
  beforeSet: () => i18n.t('Before the first rally'),
  afterSet: () => i18n.t('After the last rally'),
  unsureRally: () => i18n.t('May not be a rally'),
  closeRallies: () => i18n.t('Too close to the rallies around it'),
  inBreak: () => i18n.t('May be warming up'),
  sameServer: () => i18n.t('May have been replayed'),
};

/** Why a rally may be missing, or counted wrongly, at a place. */
export const explainPlace = (reason: Place['reason']): string => PLACE_REASONS[reason]();
