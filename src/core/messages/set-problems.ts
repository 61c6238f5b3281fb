import { countOf, formatPair } from '../format';
import type { Place } from '../score/places';
import type { SetScore } from '../score/score';

/** What is wrong with a set's score, for the app and the command. Null if nothing is. */
export function describeProblem({ problem, points, result }: SetScore): string | null {
  const typed = formatPair(result ?? points);
  switch (problem?.kind) {
    case 'missing':
      return `${countOf(problem.count, 'rally is', 'rallies are')} missing for ${typed}.`;
    case 'extra':
      return `${countOf(problem.count, 'rally', 'rallies')} too many for ${typed}.`;
    case 'contradiction':
      return `The points that you have set rule out ${typed}.`;
    case 'reversed':
      return `The serves say that the other team won, and not ${typed}.`;
    case 'unlikely':
      return `The rallies are nothing like ${typed}, so no point was changed.`;
    case 'oddEnd':
      return `No set ends ${formatPair(points)}.`;
    default:
      return null;
  }
}

/** With a miscount of this many rallies, the set's own ends are the likelier fault. */
const MANY_MISCOUNTED = 9;

function adviceFor({ problem, result, outcome }: SetScore, isFirst: boolean): string {
  const sides = isFirst
    ? 'change who starts where, under Teams and rules'
    : 'add or delete the side switch before this set';
  switch (problem?.kind) {
    case 'missing':
    case 'extra':
      if (outcome !== result)
        return 'A set does not usually end on that, so check the result first.';
      if (problem.isReversed) {
        return `The serves also say that the other team won. Check the result, or ${sides}.`;
      }
      if (problem.count >= MANY_MISCOUNTED) {
        return 'If the set ended elsewhere, tap its last rally, then Add and New set. If the recording began late, give a starting score under Teams and rules.';
      }
      return problem.kind === 'missing'
        ? 'Look in these places, and count or add what you find.'
        : 'The likeliest come first. Give no point for a replay or a stray ball.';
    case 'contradiction':
      return 'Change one of them, or the result.';
    case 'reversed':
      return `Check the result. If it is right, ${sides}.`;
    case 'unlikely':
      return `Check the result. If it is right, flip the wrong points, or ${sides}.`;
    default:
      return 'Type the result, and the points are fitted to it.';
  }
}

/** What is wrong with a set, and what to do about it. */
export function explainProblem(set: SetScore, isFirst: boolean): string | null {
  const problem = describeProblem(set);
  return problem && `${problem} ${adviceFor(set, isFirst)}`;
}

export const PLACE_REASONS: Record<Place['reason'], string> = {
  possibleRally: 'A possible rally',
  removedClip: 'A clip that you removed',
  noPoint: 'A rally that you gave no point',
  longPause: 'A long pause',
  ignored: 'An ignored section',
  beforeSet: 'Before the first rally',
  afterSet: 'After the last rally',
  unsureRally: 'May not be a rally',
  closeRallies: 'Too close to the rallies around it',
  inBreak: 'May be warming up',
  sameServer: 'May have been replayed',
};
