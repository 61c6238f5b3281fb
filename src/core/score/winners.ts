import type { Project } from '../project';
import { canFit, fitResult, missingFrom, type FittedPoint } from './fit';
import { placesOfExtra, placesOfMissing, type Place } from './places';
import { chanceOfA } from './hypothesis';
import { isFinal, isSetPoint, leaderOf } from './rules';
import { plusOne } from './standing';
import { TEAMS, type Pair, type Side, type Team } from './state';
import { setPointChances, expectedScoreOf, withPoint } from './expected-score';
import { counts, type MatchRally } from './sequence';

/** `undecided` counts for nobody until the user, or a typed result, says who won. */
export type Certainty = 'sure' | 'doubtful' | 'undecided';

export interface Decision {
  readonly side: Side;
  readonly certainty: Certainty;
}

/** Why a set's points and its typed result are at odds. */
export type ResultMismatch =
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

export interface PlayedRally {
  readonly rally: MatchRally;
  /** The team at the near end during it. */
  readonly near: Team;
}

export interface PlayedSet {
  readonly rallies: readonly PlayedRally[];
  readonly from: Pair;
  readonly target: number | null;
  readonly finished: boolean;
  readonly result: Pair | null;
}

/** Each rally's chance of being A's; null for one that counts for nobody. */
type Chances = readonly (number | null)[];

export interface DecidedSet {
  /** One for each rally. */
  readonly decisions: readonly Decision[];
  readonly points: Pair;
  readonly mismatch: ResultMismatch | null;
  /** The typed result, unless it may be a typing error. Missing or extra rallies alone do not make it one. */
  readonly trustedResult: Pair | null;
}

const LEAST_CHANCE = { sure: 0.8, doubtful: 0.6 };
/** Smoothing: set-point chances far below this say nothing of who won the set's last rally. */
const ANY_SCORE = 0.01;
/** The least chance that a team shown at set point wins the set's last rally. */
const AT_SET_POINT = 0.7;
/** The last rally that was found may not be the last that was played. */
const WINNER_TAKES_LAST = 0.97;
/** A result that needs this many points flipped, where its reverse needs few, is questioned. */
const MANY_FLIPS = 3;
/** So is one that overrules this share of the sure points, though a set can end on it. */
const MOST_OVERRULED = 0.3;
/** A result that would end a set to any of these is plausible, whatever the rules say. */
const USUAL_TARGETS = [15, 21, 25];

function decisionOf(chanceA: number | null): Decision {
  if (chanceA === null) return { side: 'none', certainty: 'sure' };
  const chance = Math.max(chanceA, 1 - chanceA);
  if (chance < LEAST_CHANCE.doubtful) return { side: 'none', certainty: 'undecided' };
  return {
    side: chanceA > 0.5 ? 'A' : 'B',
    certainty: chance < LEAST_CHANCE.sure ? 'doubtful' : 'sure',
  };
}

const pointsAfter = (from: Pair, decisions: readonly Decision[]): Pair =>
  decisions.reduce((points, { side }) => plusOne(points, side), from);

/** Each point goes to the team that serves next. The last rally has no next serve. */
function chancesFromServes({ rallies }: PlayedSet): (number | null)[] {
  let nextNear: Team | null = null;
  const backwards = [...rallies].reverse().map(({ rally, near }) => {
    const chance = nextNear || rally.userWinner ? chanceOfA(rally, nextNear ?? near) : 0.5;
    if (counts(rally)) nextNear = near;
    return chance;
  });
  return backwards.reverse();
}

function lastPointChance(set: PlayedSet, earlier: Chances): number {
  const { from, target, finished } = set;
  if (!finished || target === null) return 0.5;
  const expected = set.rallies
    .slice(0, earlier.length)
    .reduce(
      (sum, { rally }, n) => withPoint(sum, earlier[n] ?? null, rally),
      expectedScoreOf(from),
    );
  const [a, b] = setPointChances(expected, target);
  const chance = (a + ANY_SCORE / 2) / (a + b + ANY_SCORE);
  // A team that the list shows at set point takes it, however unsure the count may be.
  const shown = pointsAfter(from, earlier.map(decisionOf));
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
  decisions: readonly Decision[],
  last: number,
): readonly Decision[] {
  const { rallies, from, target, finished } = set;
  const isOpen = (index: number): boolean => decisions[index]?.certainty === 'undecided';
  const isBeforeAdded = (index: number): boolean =>
    isOpen(index) && rallies[index + 1]?.rally.clip === null;
  if (!finished || target === null || !rallies.some((_, index) => isBeforeAdded(index)))
    return decisions;
  const tried = (side: Team, lastSide: Side): Decision[] =>
    decisions.map((decision, index) => {
      if (isBeforeAdded(index)) return { side, certainty: 'doubtful' };
      return index === last && isOpen(last) ? { side: lastSide, certainty: 'doubtful' } : decision;
    });
  const lastSides = isOpen(last) ? TEAMS : [decisions[last]?.side ?? 'none'];
  const [only, other] = TEAMS.flatMap((side) =>
    lastSides.map((lastSide) => tried(side, lastSide)),
  ).filter((played) => {
    const points = pointsAfter(from, played);
    return isFinal(points, target) && leaderOf(points) === played[last]?.side;
  });
  return only && !other ? only : decisions;
}

const overrules = (fitted: Side, { side }: Decision): boolean => side !== 'none' && side !== fitted;

function fittedDecisions(
  seen: readonly Decision[],
  chances: Chances,
  fitted: FittedPoint[],
): Decision[] {
  let next = 0;
  return seen.map((decision, index) => {
    const point = chances[index] === null ? undefined : fitted[next++];
    if (!point) return decision;
    const sure = point.chance >= LEAST_CHANCE.sure && !overrules(point.winner, decision);
    return { side: point.winner, certainty: sure ? 'sure' : 'doubtful' };
  });
}

function isUnlikely(
  seen: readonly Decision[],
  fitted: readonly Decision[],
  isOdd: boolean,
): boolean {
  const overruled = seen.filter(
    (decision, index) =>
      decision.certainty === 'sure' && overrules(fitted[index]?.side ?? 'none', decision),
  );
  return overruled.length >= Math.max(MANY_FLIPS, isOdd ? 0 : MOST_OVERRULED * seen.length);
}

/** Who won each rally of a set. */
export function decideWinners(project: Project, set: PlayedSet, usualPauseS: number): DecidedSet {
  const { from, result, target } = set;
  const decided = (
    decisions: readonly Decision[],
    mismatch: ResultMismatch | null,
    isTrusted = false,
  ): DecidedSet => ({
    decisions,
    points: pointsAfter(from, decisions),
    mismatch,
    trustedResult: isTrusted ? result : null,
  });
  const rallies = set.rallies.map(({ rally }) => rally);
  const chances = chancesFromServes(set);
  const last = rallies.map(counts).lastIndexOf(true);
  if (rallies[last]?.userWinner === null)
    chances[last] = lastPointChance(set, chances.slice(0, last));
  const seen = chances.map(decisionOf);
  if (!result) return decided(settledByRules(set, seen, last), null);

  if (rallies[last]?.userWinner === null && result[0] !== result[1]) {
    chances[last] = result[0] > result[1] ? WINNER_TAKES_LAST : 1 - WINNER_TAKES_LAST;
  }
  const informed = chances.map(decisionOf);
  const toFit = { chances: chances.filter((chance) => chance !== null), from, result, target };
  const fitted = canFit(toFit) ? fitResult(toFit) : undefined;
  if (fitted === null) return decided(seen, { kind: 'contradiction' });
  const isOdd =
    target !== null && ![target, ...USUAL_TARGETS].some((goal) => isFinal(result, goal));
  const decisions = fitted ? fittedDecisions(informed, chances, fitted) : isOdd ? seen : informed;
  const reversed = !!fitted && isReversed(pointsAfter(from, seen.slice(0, last)), result);
  if ((isOdd || !reversed) && isUnlikely(informed, decisions, isOdd))
    return decided(seen, { kind: 'unlikely' });

  const missing = missingFrom(toFit);
  if (!missing) return decided(decisions, reversed ? { kind: 'reversed' } : null, true);
  const count = Math.abs(missing);
  const places =
    missing > 0
      ? placesOfMissing(project, rallies, count)
      : placesOfExtra(rallies, count, usualPauseS);
  const kind = missing > 0 ? 'missing' : 'extra';
  return decided(decisions, { kind, count, places, isReversed: reversed }, !isOdd);
}

/** A set that is over, on a score that no set can end on. */
export const endsOddly = ({ finished, target, result }: PlayedSet, points: Pair): boolean =>
  finished && !result && target !== null && !isFinal(points, target);
