import { sideSwitchRuleOf } from '../../../core/score/rules';
import type { ScoreEvent } from '../../../core/score/score';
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

export function describeRules(rules: Rules | null): string {
  if (!rules) return 'Nothing is proposed. You add each new set and side switch.';
  const [ordinary, decider] = [sideSwitchRuleOf(rules, 0), sideSwitchRuleOf(rules, rules.bestOf)];
  const sides =
    decider.when === 'never'
      ? 'The teams never change sides.'
      : ordinary.when === 'every'
        ? `Sides change every ${ordinary.points} points, and every ${decider.points} in the decider.`
        : `Sides change between sets, and at ${decider.points} in the decider.`;
  return `Best of ${rules.bestOf}: sets to ${rules.setPoints}, the decider to ${rules.deciderPoints}, won by two. ${sides}`;
}
