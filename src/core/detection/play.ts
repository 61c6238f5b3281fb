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

/** Neighbouring beats share their context, so each counts for only a part of its odds. */
const PLAY_WEIGHT = 0.2;
const MOST_PLAY_ODDS = 4;
/** The weight of the odds at a bound, and of the priors. */
const TEMPER = 0.6;
const LEAST_BOUND_ODDS = -7;
/** Added at each bound, because even a plain one has odds of only about 0. */
const BOUND_BONUS = 1.7;
/** What a doubtful rally is given on top, and the most that a beat may count against it. */
const BENEFIT_OF_DOUBT = 3;
const MOST_DOUBT_A_BEAT = 0.1;
/** A recording may begin or end during a rally, which then has no toss or no dead ball. */
const ODDS_AT_EDGE = -2;
const SHORTEST_RALLY_S = 1;
const SHORTEST_GAP_S = 1;

/** Beyond this, a rally or a gap is simply long. */
const LONG_S = 35;

/**
 * A log-normal's logarithm against its peak, with floors on either side, since real lengths have
 * heavier tails: aces and marathons, a paused camera and time-outs.
 */
function priorOf(
  { mean, spread }: Lengths,
  shortestS: number,
  mostIfShort: number,
  mostIfLong: number,
): Float64Array {
  return Float64Array.from({ length: beatsIn(LONG_S) }, (_, beats) => {
    const seconds = (beats * BEAT_MS) / 1000;
    if (seconds < shortestS) return -Infinity;
    const deviation = (Math.log(seconds) - mean) / spread;
    return -TEMPER * Math.min(deviation < 0 ? mostIfShort : mostIfLong, deviation ** 2 / 2);
  });
}

export const priorsOf = (model: Pick<RallyModel, 'rallyLengths' | 'gapLengths'>): Priors => ({
  rally: priorOf(model.rallyLengths, SHORTEST_RALLY_S, 1, 3),
  gap: priorOf(model.gapLengths, SHORTEST_GAP_S, 7, 2.5),
});

export function evidenceOf({ play, toss, dead }: Odds): Evidence {
  const bounds = (odds: Float32Array, edge: number): Float32Array =>
    new Float32Array(odds.length + 1).map((_, bound) => {
      const own = odds[Math.min(bound, odds.length - 1)]!;
      return TEMPER * Math.max(own, bound === edge ? ODDS_AT_EDGE : LEAST_BOUND_ODDS) + BOUND_BONUS;
    });
  return {
    play: play.map((odds) => PLAY_WEIGHT * clamp(odds, -MOST_PLAY_ODDS, MOST_PLAY_ODDS)),
    start: bounds(toss, 0),
    end: bounds(dead, dead.length),
  };
}

/** Runs that only a more lenient decoding finds, clear of `found`. */
export function doubtfulRuns(evidence: Evidence, priors: Priors, found: readonly Run[]): Run[] {
  const lenient = {
    play: evidence.play.map((value) => Math.max(value, -MOST_DOUBT_A_BEAT)),
    start: evidence.start.map((value) => value + BENEFIT_OF_DOUBT),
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
