import { clamp } from '../span';
import { decode, type Evidence, type Priors, type Run } from './decoder';
import { BEAT_MS, beatsIn } from './footage';
import type { Lengths, RallyModel } from './model';
import { column, type Series } from './network';

/** The play network's log odds for each beat. */
export interface Odds {
  readonly play: Float32Array;
  readonly toss: Float32Array;
  readonly dead: Float32Array;
}

export const oddsOf = (output: Series): Odds => ({
  play: column(output, 0),
  toss: column(output, 1),
  dead: column(output, 2),
});

export const D = {
  play: 0.25,
  bound: 0.6,
  prior: 0.6,
  bonus: 3,
  doubt: 3,
  cap: 4,
  gapCap: 6,
  floor: -7,
  longCap: 2.5,
  shortCap: 1,
  lenient: -0.1,
};

/** A recording may begin or end during a rally, which then has no toss or no dead ball. */
const ODDS_AT_EDGE = -2;
const SHORTEST_RALLY_S = 1;
const SHORTEST_GAP_S = 1;

/** The log-normal's logarithm against its peak, but never below `-most`: real tails are heavy. */
function lengthCost(seconds: number, { mean, spread }: Lengths, most: number): number {
  return -D.prior * Math.min(most, 0.5 * ((Math.log(seconds) - mean) / spread) ** 2);
}

/** Real lengths as priors. A long gap costs nothing, since a break may last any time. */
export function priorsOf({
  rallyLengths,
  gapLengths,
}: Pick<RallyModel, 'rallyLengths' | 'gapLengths'>): Priors {
  const table = (untilS: number, valueOf: (seconds: number) => number): Float64Array =>
    Float64Array.from({ length: beatsIn(untilS) }, (_, beats) => valueOf((beats * BEAT_MS) / 1000));
  return {
    rally: table(35, (seconds) => {
      if (seconds < SHORTEST_RALLY_S) return -Infinity;
      // Aces and faults are too many for one log-normal, so being short costs little.
      return lengthCost(
        seconds,
        rallyLengths,
        Math.log(seconds) < rallyLengths.mean ? D.shortCap : 3,
      );
    }),
    gap: table(35, (seconds) => {
      if (seconds < SHORTEST_GAP_S) return -Infinity;
      return lengthCost(
        seconds,
        gapLengths,
        Math.log(seconds) < gapLengths.mean ? D.gapCap : D.longCap,
      );
    }),
  };
}

/** Neighbouring beats share their context, so each counts for only a part of its odds. */
export function evidenceOf(odds: Odds): Evidence {
  const bounds = (series: Float32Array, edge: number): Float32Array => {
    const scores = new Float32Array(series.length + 1);
    for (let bound = 0; bound < scores.length; bound++) {
      const own = series[Math.min(bound, series.length - 1)]!;
      scores[bound] =
        D.bound * Math.max(own, bound === edge ? ODDS_AT_EDGE : D.floor) + D.bonus / 2;
    }
    return scores;
  };
  return {
    play: odds.play.map((value) => D.play * clamp(value, -D.cap, D.cap)),
    start: bounds(odds.toss, 0),
    end: bounds(odds.dead, odds.dead.length),
  };
}

/** Short runs that only a more lenient decoding finds, clear of `found`. */
export function doubtfulRuns(evidence: Evidence, priors: Priors, found: readonly Run[]): Run[] {
  const lenient = {
    play: evidence.play.map((value) => Math.max(value, D.lenient)),
    start: evidence.start.map((value) => value + D.doubt),
    end: evidence.end,
  };
  return decode(lenient, priors).filter(
    (run) => !found.some(({ from, to }) => from < run.to && run.from < to),
  );
}

/** A span drawn by hand starts only roughly at the toss. Null when it lies outside the odds. */
export function likeliestToss({ toss }: Odds, from: number, to: number): number | null {
  const costPerBeat = 0.5 / beatsIn(1);
  let [best, most]: [number | null, number] = [null, -Infinity];
  for (let beat = Math.max(0, from - beatsIn(1)); beat < Math.min(to, toss.length); beat++) {
    const score = toss[beat]! - costPerBeat * Math.abs(beat - from);
    if (score > most) [best, most] = [beat, score];
  }
  return best;
}
