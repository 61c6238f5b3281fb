import type { Project } from '../project';
import { canFit, fitResult, missingFrom, type FittedPoint } from './fit';
import { placesOfExtra, placesOfMissing, type Place } from './places';
import { chanceOfA } from './reading';
import { isFinal, isSetPoint, leaderOf } from './rules';
import { plusOne } from './standing';
import { TEAMS, type Pair, type Side, type Team } from './state';
import { setPointChances, tallyOf, withPoint } from './tally';
import { counts, type Turn } from './turns';

/** `undecided` counts for nobody until the user, or a typed result, says who won. */
export type Certainty = 'sure' | 'doubtful' | 'undecided';

export interface Verdict {
  readonly side: Side;
  readonly certainty: Certainty;
}

/** Why a set's points and its typed result are at odds. */
export type Misfit =
  | {
      readonly kind: 'missing' | 'extra';
      readonly count: number;
      readonly places: readonly Place[];
      /** It is also `reversed`. */
      readonly isReversed: boolean;
    }
  /** The user's own points rule the result out. */
  | { readonly kind: 'contradiction' }
  /** The serves give much the same result the other way round. */
  | { readonly kind: 'reversed' }
  /** The serves are nothing like it, so no point is fitted to it. */
  | { readonly kind: 'unlikely' };

export interface PlayedTurn {
  readonly turn: Turn;
  /** The team at the near end during it. */
  readonly near: Team;
}

export interface PlayedSet {
  readonly turns: readonly PlayedTurn[];
  readonly from: Pair;
  readonly target: number | null;
  readonly finished: boolean;
  readonly result: Pair | null;
}

/** Each turn's chance of being A's; null for one that counts for nobody. */
type Chances = readonly (number | null)[];

export interface JudgedSet {
  /** One for each turn. */
  readonly verdicts: readonly Verdict[];
  readonly points: Pair;
  readonly misfit: Misfit | null;
  /** The typed result, unless it may be a slip. Missing or extra rallies alone do not make it one. */
  readonly trustedResult: Pair | null;
}

const LEAST_CHANCE = { sure: 0.8, doubtful: 0.6 };
/** What a set point's chance must outweigh before it says who won the set's last rally. */
const ANY_SCORE = 0.01;
const AT_SET_POINT = 0.7;
/** The last rally that was found may not be the last that was played. */
const WINNER_TAKES_LAST = 0.97;
/** A result that needs this many points flipped, where its reverse needs few, is questioned. */
const MANY_FLIPS = 3;
/** So is one that overrules this share of the sure points, though a set can end on it. */
const MOST_OVERRULED = 0.3;
/** A result that would end a set to any of these is no slip, whatever the rules say. */
const USUAL_TARGETS = [15, 21, 25];

function verdictOf(chanceA: number | null): Verdict {
  if (chanceA === null) return { side: 'none', certainty: 'sure' };
  const chance = Math.max(chanceA, 1 - chanceA);
  if (chance < LEAST_CHANCE.doubtful) return { side: 'none', certainty: 'undecided' };
  return {
    side: chanceA > 0.5 ? 'A' : 'B',
    certainty: chance < LEAST_CHANCE.sure ? 'doubtful' : 'sure',
  };
}

const pointsAfter = (from: Pair, verdicts: readonly Verdict[]): Pair =>
  verdicts.reduce((points, { side }) => plusOne(points, side), from);

/** Each point goes to the team that serves next. The last rally has no next serve. */
function chancesFromServes({ turns }: PlayedSet): (number | null)[] {
  let nextNear: Team | null = null;
  const backwards = [...turns].reverse().map(({ turn, near }) => {
    const chance = nextNear || turn.given ? chanceOfA(turn, nextNear ?? near) : 0.5;
    if (counts(turn)) nextNear = near;
    return chance;
  });
  return backwards.reverse();
}

function lastPointChance(set: PlayedSet, earlier: Chances): number {
  const { from, target, finished } = set;
  if (!finished || target === null) return 0.5;
  const tally = set.turns
    .slice(0, earlier.length)
    .reduce((sum, { turn }, n) => withPoint(sum, earlier[n] ?? null, turn), tallyOf(from));
  const [a, b] = setPointChances(tally, target);
  const chance = (a + ANY_SCORE / 2) / (a + b + ANY_SCORE);
  // A team that the list shows at set point takes it, however unsure the count may be.
  const shown = pointsAfter(from, earlier.map(verdictOf));
  if (!isSetPoint(shown, target)) return chance;
  return shown[0] > shown[1] ? Math.max(chance, AT_SET_POINT) : Math.min(chance, 1 - AT_SET_POINT);
}

function isReversed([a, b]: Pair, result: Pair): boolean {
  const flipsTo = (lead: number): number => Math.abs(a - b - lead) / 2;
  const lead = result[0] - result[1];
  return flipsTo(lead) - flipsTo(-lead) >= MANY_FLIPS;
}

/**
 * No serve tells who won the rally before an added point. In a set that is over, the rules often
 * do: only one team's winning it gives a score that a set can end on.
 */
function settledByRules(
  set: PlayedSet,
  verdicts: readonly Verdict[],
  last: number,
): readonly Verdict[] {
  const { turns, from, target, finished } = set;
  const isOpen = (index: number): boolean => verdicts[index]?.certainty === 'undecided';
  const isBeforeAdded = (index: number): boolean =>
    isOpen(index) && turns[index + 1]?.turn.clip === null;
  if (!finished || target === null || !turns.some((_, index) => isBeforeAdded(index)))
    return verdicts;
  const tried = (side: Team, lastSide: Side): Verdict[] =>
    verdicts.map((verdict, index) => {
      if (isBeforeAdded(index)) return { side, certainty: 'doubtful' };
      return index === last && isOpen(last) ? { side: lastSide, certainty: 'doubtful' } : verdict;
    });
  const lastSides = isOpen(last) ? TEAMS : [verdicts[last]?.side ?? 'none'];
  const [only, other] = TEAMS.flatMap((side) =>
    lastSides.map((lastSide) => tried(side, lastSide)),
  ).filter((played) => {
    const points = pointsAfter(from, played);
    return isFinal(points, target) && leaderOf(points) === played[last]?.side;
  });
  return only && !other ? only : verdicts;
}

const overrules = (fitted: Side, { side }: Verdict): boolean => side !== 'none' && side !== fitted;

function fittedVerdicts(
  seen: readonly Verdict[],
  chances: Chances,
  fitted: FittedPoint[],
): Verdict[] {
  let next = 0;
  return seen.map((verdict, index) => {
    const point = chances[index] === null ? undefined : fitted[next++];
    if (!point) return verdict;
    const sure = point.chance >= LEAST_CHANCE.sure && !overrules(point.winner, verdict);
    return { side: point.winner, certainty: sure ? 'sure' : 'doubtful' };
  });
}

function isUnlikely(seen: readonly Verdict[], fitted: readonly Verdict[], isOdd: boolean): boolean {
  const overruled = seen.filter(
    (verdict, index) =>
      verdict.certainty === 'sure' && overrules(fitted[index]?.side ?? 'none', verdict),
  );
  return overruled.length >= Math.max(MANY_FLIPS, isOdd ? 0 : MOST_OVERRULED * seen.length);
}

/** Who won each turn of a set. */
export function judgeSet(project: Project, set: PlayedSet, usualPauseS: number): JudgedSet {
  const { from, result, target } = set;
  const judged = (
    verdicts: readonly Verdict[],
    misfit: Misfit | null,
    isTrusted = false,
  ): JudgedSet => ({
    verdicts,
    points: pointsAfter(from, verdicts),
    misfit,
    trustedResult: isTrusted ? result : null,
  });
  const turns = set.turns.map(({ turn }) => turn);
  const chances = chancesFromServes(set);
  const last = turns.map(counts).lastIndexOf(true);
  if (turns[last]?.given === null) chances[last] = lastPointChance(set, chances.slice(0, last));
  const seen = chances.map(verdictOf);
  if (!result) return judged(settledByRules(set, seen, last), null);

  if (turns[last]?.given === null && result[0] !== result[1]) {
    chances[last] = result[0] > result[1] ? WINNER_TAKES_LAST : 1 - WINNER_TAKES_LAST;
  }
  const informed = chances.map(verdictOf);
  const toFit = { chances: chances.filter((chance) => chance !== null), from, result, target };
  const fitted = canFit(toFit) ? fitResult(toFit) : undefined;
  if (fitted === null) return judged(seen, { kind: 'contradiction' });
  const isOdd =
    target !== null && ![target, ...USUAL_TARGETS].some((goal) => isFinal(result, goal));
  const verdicts = fitted ? fittedVerdicts(informed, chances, fitted) : isOdd ? seen : informed;
  const reversed = !!fitted && isReversed(pointsAfter(from, seen.slice(0, last)), result);
  if ((isOdd || !reversed) && isUnlikely(informed, verdicts, isOdd))
    return judged(seen, { kind: 'unlikely' });

  const missing = missingFrom(toFit);
  if (!missing) return judged(verdicts, reversed ? { kind: 'reversed' } : null, true);
  const count = Math.abs(missing);
  const places =
    missing > 0 ? placesOfMissing(project, turns, count) : placesOfExtra(turns, count, usualPauseS);
  const kind = missing > 0 ? 'missing' : 'extra';
  return judged(verdicts, { kind, count, places, isReversed: reversed }, !isOdd);
}

/** A set that is over, on a score that no set can end on. */
export const endsOddly = ({ finished, target, result }: PlayedSet, points: Pair): boolean =>
  finished && !result && target !== null && !isFinal(points, target);
