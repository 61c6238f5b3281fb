import { countOf } from '../../../core/format';
import type { Place } from '../../../core/score/places';
import { changeoverOf } from '../../../core/score/rules';
import type { ScoreEvent, SetScore } from '../../../core/score/score';
import { formatPair } from '../../../core/score/standing';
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

export function explainProblem({ problem, points, result }: SetScore): string | null {
  switch (problem?.kind) {
    case 'missing':
      return `${countOf(problem.count, 'rally is', 'rallies are')} missing for ${formatPair(result ?? points)}. Add a point where you find one.`;
    case 'extra':
      return `${countOf(problem.count, 'rally', 'rallies')} too many for ${formatPair(result ?? points)}. Give no point for a replay or a stray ball.`;
    case 'contradiction':
      return `The points that you have set rule out ${formatPair(result ?? points)}. Change one of them, or the result.`;
    case 'reversed':
      return 'The serves say that the other team won. Check the result, and which side the teams are on.';
    case 'oddEnd':
      return `No set ends ${formatPair(points)}. Type the result, and the points are fitted to it.`;
    default:
      return null;
  }
}

export const PLACE_REASONS: Record<Place['reason'], string> = {
  removedClip: 'A removed clip',
  longPause: 'A long pause',
  ignored: 'An ignored section',
  beforeSet: 'Before the first rally',
  afterSet: 'After the last rally',
  unsureRally: 'May not be a rally',
  closeRallies: 'May be one rally with the next',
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
