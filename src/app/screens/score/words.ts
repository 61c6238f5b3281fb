import type { Place } from '../../../core/score/places';
import { describeProblem } from '../../../core/score/problem-words';
import { changeoverOf } from '../../../core/score/rules';
import type { ScoreEvent, SetScore } from '../../../core/score/score';
import { ofTeam, type Pair, type Rules } from '../../../core/score/state';

export function titleOf(event: ScoreEvent, names: Pair<string>): string {
  if (event.kind === 'sideSwitch') return 'Side switch';
  if (event.kind === 'newSet') return `Set ${event.after.setNumber} begins`;
  if (event.side !== 'none') return ofTeam(names, event.side);
  return event.certainty === 'undecided' ? 'Undecided' : 'No point';
}

/** How an event came to be as it is, where that is worth saying. */
export function originOf({ kind, clipId, side, inferred, certainty }: ScoreEvent): string | null {
  if (certainty === 'undecided') return 'who won?';
  if (certainty === 'doubtful') return 'doubtful';
  if (kind !== 'point') return inferred ? 'proposed' : 'set by you';
  if (inferred) return null;
  return !clipId ? 'added' : side === 'none' ? 'counts for nobody' : 'set by you';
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

export function describeRules(rules: Rules | null): string {
  if (!rules) return 'Nothing is proposed. You add each new set and side switch.';
  const [ordinary, decider] = [changeoverOf(rules, 0), changeoverOf(rules, rules.bestOf)];
  const sides =
    decider.when === 'never'
      ? 'The teams never change sides.'
      : ordinary.when === 'every'
        ? `Sides change every ${ordinary.points} points, and every ${decider.points} in the decider.`
        : `Sides change between sets, and at ${decider.points} in the decider.`;
  return `Best of ${rules.bestOf}: sets to ${rules.setPoints}, the decider to ${rules.deciderPoints}, won by two. ${sides}`;
}
