import type { Pair } from './state';
import type { MatchRally } from './sequence';

/**
 * A set's points as far as they can be known. Each point is shared between the teams by its chance,
 * so a doubtful serve adds variance instead of a wrong point.
 */
export interface ExpectedScore {
  readonly a: number;
  readonly b: number;
  /** The variance of `a`, which is also that of `b`. */
  readonly variance: number;
  /** How many rallies its pauses are expected to hide. */
  readonly missed: number;
  /** How many of its clips are expected to be false detections. */
  readonly spurious: number;
}

/** A set's first rally may have been lost in the break before it. */
const MISSED_AT_FIRST = 0.03;
/** With this variance a normal density peaks at 1, so a count that is certain has a chance of 1. */
const LEAST_VARIANCE = 1 / (2 * Math.PI);
/** The miscounts that are summed over: false clips beyond the expected number, and missed rallies. */
const [SPARE_SPURIOUS, MOST_MISSED] = [2, 5];
/** The chance that the rally which is about to be counted is a false detection. */
const SPURIOUS_AT_FIRST = 0.005;
/** Further than this below a score, a team cannot have reached it by any miscount. */
const OUT_OF_REACH = 8;
const NO_CHANCES: Pair = [0, 0];

export const expectedScoreOf = ([a, b]: Pair): ExpectedScore => ({
  a,
  b,
  variance: 0,
  missed: MISSED_AT_FIRST,
  spurious: SPURIOUS_AT_FIRST,
});

/** `chanceA` is null for a rally that counts for nobody. */
export function withPoint(
  expected: ExpectedScore,
  chanceA: number | null,
  { missedAfter, spurious }: MatchRally,
): ExpectedScore {
  if (chanceA === null) return { ...expected, missed: expected.missed + missedAfter };
  return {
    a: expected.a + chanceA,
    b: expected.b + 1 - chanceA,
    variance: expected.variance + chanceA * (1 - chanceA),
    missed: expected.missed + missedAfter,
    spurious: expected.spurious + spurious,
  };
}

export const pointsPlayed = ({ a, b }: ExpectedScore): number => Math.round(a + b);

/** The chance that `miscount` more points were played than were counted. It may be negative. */
export function miscountChance(miscount: number, { missed, spurious }: ExpectedScore): number {
  const rate = miscount < 0 ? spurious : missed;
  let chance = Math.exp(-missed - spurious);
  for (let n = 1, most = Math.abs(miscount); n <= most; n++) chance *= rate / n;
  return chance;
}

/**
 * Each team's chance of having the points that `wantedOf` gives for the true total, or null if none
 * will do. It sums over miscounts, each with a normal density about the team's count. This is the
 * search's inner loop, so the teams share what they can.
 */
function chancesOf(
  expected: ExpectedScore,
  goal: number,
  wantedOf: (total: number) => number | null,
): Pair {
  const { a, b, spurious } = expected;
  const aIsNear = a >= goal - OUT_OF_REACH;
  const bIsNear = b >= goal - OUT_OF_REACH;
  if (!aIsNear && !bIsNear) return NO_CHANCES;
  const seen = pointsPlayed(expected);
  let ofA = 0;
  let ofB = 0;
  for (
    let miscount = -SPARE_SPURIOUS - Math.round(2 * spurious);
    miscount <= MOST_MISSED;
    miscount++
  ) {
    const wanted = wantedOf(seen + miscount);
    if (wanted === null || wanted > seen + miscount) continue;
    const variance = Math.max(LEAST_VARIANCE, expected.variance + Math.abs(miscount) / 4);
    const weight = miscountChance(miscount, expected) * Math.sqrt(LEAST_VARIANCE / variance);
    const awayA = wanted - a - miscount / 2;
    const awayB = wanted - b - miscount / 2;
    if (aIsNear) ofA += weight * Math.exp((-0.5 * awayA * awayA) / variance);
    if (bIsNear) ofB += weight * Math.exp((-0.5 * awayB * awayB) / variance);
  }
  return [ofA, ofB];
}

/** Each team's chance of being one point from the set. Past the target, that takes a lead of one. */
export const setPointChances = (expected: ExpectedScore, target: number): Pair =>
  chancesOf(expected, target, (total) =>
    total <= 2 * target - 3 ? target - 1 : total % 2 ? (total + 1) / 2 : null,
  );

/** Each team's chance of being one point from reaching `goal` first. */
export const reachingChances = (expected: ExpectedScore, goal: number): Pair =>
  chancesOf(expected, goal, (total) => (total <= 2 * (goal - 1) ? goal - 1 : null));

/** The log odds against play going on, when it should have stopped `points` ago. Never negative. */
export function overrunCost(expected: ExpectedScore, points: number): number {
  const variance = Math.max(LEAST_VARIANCE, expected.variance + expected.spurious / 2);
  const surprise = (1.7 * (points + 0.5 - expected.spurious / 2)) / Math.sqrt(variance);
  return surprise > 20 ? surprise : Math.log(1 + Math.exp(surprise));
}
