import type { Pair } from './state';

/**
 * A set's points as far as they can be known. Each point is shared between the teams by its chance,
 * so a doubtful serve widens the tally instead of putting it wrong.
 */
export interface Tally {
  readonly a: number;
  readonly b: number;
  /** Of either team's points. */
  readonly variance: number;
  /** How many rallies its pauses are expected to hide. */
  readonly unseen: number;
}

/** The share of rallies that the detector is taken to make up. */
const MADE_UP = 0.005;
/** A set's first rally may have been lost in the break before it. */
const UNSEEN_AT_FIRST = 0.03;
/** With this variance a bell curve's peak is 1, as a count that is certain needs. */
const LEAST_VARIANCE = 1 / (2 * Math.PI);
const [MOST_MADE_UP, MOST_MISSED] = [2, 5];
/** Further than this below a score, a team cannot have reached it by any miscount. */
const OUT_OF_REACH = 8;

export const tallyOf = ([a, b]: Pair): Tally => ({ a, b, variance: 0, unseen: UNSEEN_AT_FIRST });

/** `chanceA` is null for a rally that counts for nobody. */
export function withPoint(tally: Tally, chanceA: number | null, unseen = 0): Tally {
  if (chanceA === null) return { ...tally, unseen: tally.unseen + unseen };
  return {
    a: tally.a + chanceA,
    b: tally.b + 1 - chanceA,
    variance: tally.variance + chanceA * (1 - chanceA),
    unseen: tally.unseen + unseen,
  };
}

export const countOfTally = ({ a, b }: Tally): number => Math.round(a + b);

/** The chance that `missed` more points were played than are tallied. It may be negative. */
export function missedChance(missed: number, { a, b, unseen }: Tally): number {
  const madeUp = MADE_UP * (a + b + 1);
  const rate = missed < 0 ? madeUp : unseen;
  let chance = Math.exp(-unseen - madeUp);
  for (let n = 1; n <= Math.abs(missed); n++) chance *= rate / n;
  return chance;
}

/** The chance that a team which seems to have `points` has `wanted`, if `missed` went unseen. */
export function countChance(tally: Tally, points: number, wanted: number, missed: number): number {
  const variance = Math.max(LEAST_VARIANCE, tally.variance + Math.abs(missed) / 4);
  const away = wanted - points - missed / 2;
  return Math.exp((-0.5 * away * away) / variance) * Math.sqrt(LEAST_VARIANCE / variance);
}

/** Sums over miscounts. `wantedOf` gives a team's points from the total, or null if none will do. */
function chanceOfPoints(
  tally: Tally,
  points: number,
  wantedOf: (total: number) => number | null,
): number {
  const seen = countOfTally(tally);
  let chance = 0;
  for (let missed = -MOST_MADE_UP; missed <= MOST_MISSED; missed++) {
    const wanted = wantedOf(seen + missed);
    if (wanted === null || wanted > seen + missed) continue;
    chance += missedChance(missed, tally) * countChance(tally, points, wanted, missed);
  }
  return chance;
}

function chancesOf(tally: Tally, goal: number, wantedOf: (total: number) => number | null): Pair {
  const chance = (points: number): number =>
    points < goal - OUT_OF_REACH ? 0 : chanceOfPoints(tally, points, wantedOf);
  return [chance(tally.a), chance(tally.b)];
}

/** Each team's chance of being one point from the set. Past the target, that takes a lead of one. */
export const setPointChances = (tally: Tally, target: number): Pair =>
  chancesOf(tally, target, (total) =>
    total <= 2 * target - 3 ? target - 1 : total % 2 ? (total + 1) / 2 : null,
  );

/** Each team's chance of being one point from reaching `goal` first. */
export const reachingChances = (tally: Tally, goal: number): Pair =>
  chancesOf(tally, goal, (total) => (total <= 2 * (goal - 1) ? goal - 1 : null));

/** The log odds against play going on, when it should have stopped `points` ago. Never negative. */
export function overdueBy(tally: Tally, points: number): number {
  const surprise = (1.7 * (points + 0.5)) / Math.sqrt(Math.max(LEAST_VARIANCE, tally.variance));
  return surprise > 20 ? surprise : Math.log(1 + Math.exp(surprise));
}
