import type { Pair } from './state';
import type { Turn } from './turns';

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
  /** How many of its clips are expected to be no rally. */
  readonly madeUp: number;
}

/** A set's first rally may have been lost in the break before it. */
const UNSEEN_AT_FIRST = 0.03;
/** With this variance a bell curve's peak is 1, as a count that is certain needs. */
const LEAST_VARIANCE = 1 / (2 * Math.PI);
/** How far the sums over miscounts reach: past the false clips expected, and in missed rallies. */
const [SPARE_MADE_UP, MOST_MISSED] = [2, 5];
/** The chance that the turn which is about to be counted is no rally. */
const MADE_UP_AT_FIRST = 0.005;
/** Further than this below a score, a team cannot have reached it by any miscount. */
const OUT_OF_REACH = 8;

export const tallyOf = ([a, b]: Pair): Tally => ({
  a,
  b,
  variance: 0,
  unseen: UNSEEN_AT_FIRST,
  madeUp: MADE_UP_AT_FIRST,
});

/** `chanceA` is null for a rally that counts for nobody. */
export function withPoint(
  tally: Tally,
  chanceA: number | null,
  { hidesRally, madeUp }: Turn,
): Tally {
  if (chanceA === null) return { ...tally, unseen: tally.unseen + hidesRally };
  return {
    a: tally.a + chanceA,
    b: tally.b + 1 - chanceA,
    variance: tally.variance + chanceA * (1 - chanceA),
    unseen: tally.unseen + hidesRally,
    madeUp: tally.madeUp + madeUp,
  };
}

export const countOfTally = ({ a, b }: Tally): number => Math.round(a + b);

/** The chance that `missed` more points were played than are tallied. It may be negative. */
export function missedChance(missed: number, { unseen, madeUp }: Tally): number {
  const rate = missed < 0 ? madeUp : unseen;
  let chance = Math.exp(-unseen - madeUp);
  for (let n = 1; n <= Math.abs(missed); n++) chance *= rate / n;
  return chance;
}

/** The chance that a team which seems to have `points` has `wanted`, if `missed` went unseen. */
function countChance(tally: Tally, points: number, wanted: number, missed: number): number {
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
  for (
    let missed = -SPARE_MADE_UP - Math.round(2 * tally.madeUp);
    missed <= MOST_MISSED;
    missed++
  ) {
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
  const variance = Math.max(LEAST_VARIANCE, tally.variance + tally.madeUp / 2);
  const surprise = (1.7 * (points + 0.5 - tally.madeUp / 2)) / Math.sqrt(variance);
  return surprise > 20 ? surprise : Math.log(1 + Math.exp(surprise));
}
