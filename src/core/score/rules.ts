import type { Pair, Rules, Side } from './state';

const WINNING_LEAD = 2;

const isDecider = (rules: Rules, setNumber: number): boolean => setNumber === rules.bestOf;

export const targetOf = (rules: Rules, setNumber: number): number =>
  isDecider(rules, setNumber) ? rules.deciderPoints : rules.setPoints;

export const leaderOf = ([a, b]: Pair): Side => (a === b ? 'none' : a > b ? 'A' : 'B');

export const isWon = (a: number, b: number, target: number): boolean =>
  Math.max(a, b) >= target && Math.abs(a - b) >= WINNING_LEAD;

/** A set can end on this score: it is won, and was not won a point earlier. */
export const isFinal = ([a, b]: Pair, target: number): boolean =>
  isWon(a, b, target) && !isWon(Math.max(a, b) - 1, Math.min(a, b), target);

export const isSetPoint = ([a, b]: Pair, target: number): boolean =>
  isFinal([a + 1, b], target) || isFinal([a, b + 1], target);

/** When the teams switch sides during a set. */
export type SideSwitchRule =
  | { readonly when: 'never' }
  /** Once, when the leader reaches `points`. */
  | { readonly when: 'leaderReaches'; readonly points: number }
  /** Each time that `points` more have been played. */
  | { readonly when: 'every'; readonly points: number };

export function sideSwitchRuleOf(rules: Rules, setNumber: number): SideSwitchRule {
  const target = targetOf(rules, setNumber);
  if (rules.sides === 'beach') return { when: 'every', points: Math.round(target / 3) };
  return rules.sides === 'indoor' && isDecider(rules, setNumber)
    ? { when: 'leaderReaches', points: Math.ceil(target / 2) }
    : { when: 'never' };
}

export const isSameRules = (one: Rules, other: Rules): boolean =>
  one.setPoints === other.setPoints &&
  one.deciderPoints === other.deciderPoints &&
  one.bestOf === other.bestOf &&
  one.sides === other.sides;
