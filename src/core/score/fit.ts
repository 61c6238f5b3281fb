import { isFinal, isWon } from './rules';
import type { Pair, Team } from './state';

/** The receiving team wins more rallies than it loses, at every level but a beginner's. */
const SIDE_OUT = 0.58;
/** Beyond this miscount a result says next to nothing about single points. */
const MOST_MISCOUNTED = 8;

export interface FittedPoint {
  readonly winner: Team;
  /** The chance that it is right, given the result. */
  readonly chance: number;
}

export interface SetToFit {
  /** Each point's chance of being A's, before the result is known. The user's own are 0 or 1. */
  readonly chances: readonly number[];
  readonly from: Pair;
  readonly result: Pair;
  readonly target: number | null;
}

/** How many more points the result holds than were found; negative if fewer. */
export const missingFrom = ({ chances, from, result }: SetToFit): number =>
  result[0] + result[1] - from[0] - from[1] - chances.length;

export const canFit = (set: SetToFit): boolean => Math.abs(missingFrom(set)) <= MOST_MISCOUNTED;

function waysToChoose(count: number, chosen: number): number {
  let ways = Number(chosen >= 0 && chosen <= count);
  for (let n = 0; ways && n < chosen; n++) ways *= (count - n) / (n + 1);
  return ways;
}

/**
 * The likeliest winners that end on the result, and not on a won set before that. Points that are
 * missing or extra may be either team's. Null if the user's own points rule the result out.
 */
export function fitResult(set: SetToFit): FittedPoint[] | null {
  const { chances, from, result, target } = set;
  const count = chances.length;
  const missing = missingFrom(set);
  const strict = target !== null && missing === 0 && isFinal(result, target);

  // A state is how many points have been played, how many of them A won, and whether A serves.
  const at = (played: number, wonByA: number, aServes: number): number =>
    2 * (played * (count + 1) + wonByA) + aServes;
  const size = at(count + 1, 0, 0);
  const [total, best, reach] = [
    new Float64Array(size),
    new Float64Array(size),
    new Float64Array(size),
  ];
  const wantedByA = result[0] - from[0];
  const lowest = (played: number): number =>
    Math.max(0, wantedByA - Math.max(0, missing) - (count - played));
  const highest = (played: number): number => Math.min(played, wantedByA - Math.min(0, missing));
  const weightOf = (played: number, aServes: number, aWins: number): number => {
    const chanceA = chances[played] ?? 0.5;
    const prior = played === 0 ? 0.5 : aServes === aWins ? 1 - SIDE_OUT : SIDE_OUT;
    return 4 * prior * (aWins ? chanceA : 1 - chanceA);
  };

  for (let won = lowest(count); won <= highest(count); won++) {
    const ways = waysToChoose(Math.abs(missing), Math.abs(wantedByA - won));
    for (const values of [total, best]) values.fill(ways, at(count, won, 0), at(count, won + 1, 0));
  }
  for (let played = count - 1; played >= 0; played--) {
    for (let aServes = 0; aServes <= 1; aServes++) {
      const [toA, toB] = [weightOf(played, aServes, 1), weightOf(played, aServes, 0)];
      for (let won = lowest(played), most = highest(played); won <= most; won++) {
        if (strict && isWon(from[0] + won, from[1] + played - won, target)) continue;
        const here = at(played, won, aServes);
        const afterA = at(played + 1, won + 1, 1);
        const afterB = at(played + 1, won, 0);
        total[here] = toA * (total[afterA] ?? 0) + toB * (total[afterB] ?? 0);
        best[here] = Math.max(toA * (best[afterA] ?? 0), toB * (best[afterB] ?? 0));
      }
    }
  }
  const whole = total[0] ?? 0;
  if (!whole) return null;

  reach[0] = 1 / whole;
  const path = { won: 0, aServes: 0 };
  return chances.map((_, played) => {
    let chanceA = 0;
    for (let aServes = 0; aServes <= 1; aServes++) {
      const [toA, toB] = [weightOf(played, aServes, 1), weightOf(played, aServes, 0)];
      for (let won = lowest(played), most = highest(played); won <= most; won++) {
        const here = at(played, won, aServes);
        const flow = total[here] ? (reach[here] ?? 0) : 0;
        const afterA = at(played + 1, won + 1, 1);
        const afterB = at(played + 1, won, 0);
        reach[afterA] = (reach[afterA] ?? 0) + flow * toA;
        reach[afterB] = (reach[afterB] ?? 0) + flow * toB;
        chanceA += flow * toA * (total[afterA] ?? 0);
      }
    }
    const onward = (aWins: number): number =>
      weightOf(played, path.aServes, aWins) * (best[at(played + 1, path.won + aWins, aWins)] ?? 0);
    const aWins = Number(onward(1) > onward(0));
    path.won += aWins;
    path.aServes = aWins;
    return aWins ? { winner: 'A', chance: chanceA } : { winner: 'B', chance: 1 - chanceA };
  });
}
