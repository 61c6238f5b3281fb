import { clamp } from '../../maths';
import { FRAME_MS, framesIn } from '../footage';
import type { Lengths, RallyModel } from '../model';
import type { Evidence, Priors } from './decoder';
import type { Logits } from './logits';

/** Neighbouring frames share their context, so each counts for only a part of its logit. */
const PLAY_WEIGHT = 0.2;
const MOST_PLAY_LOGIT = 4;
/** The weight of the logit at a bound, and of the priors. */
const BOUND_WEIGHT = 0.6;
const LEAST_BOUND_LOGIT = -7;
/** Added at each bound, because even a plain one has a logit of only about 0. */
const BOUND_BONUS = 1.7;
/** What a lenient decoding adds to every frame's logit, and to every rally. */
const LENIENCE = { frame: 1.5, rally: 2.5 };
/** A recording may begin or end during a rally, which then has no toss or no dead ball. */
const LOGIT_AT_EDGE = -2;
const SHORTEST_RALLY_S = 1;
/** Even an ace takes about this long from the toss to the whistle, so less is unlikely. */
const ACE_S = 3.2;
const SHORTEST_GAP_S = 1;

/** Beyond this, a rally or a gap is simply long. */
const LONG_S = 28;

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
  return Float64Array.from({ length: framesIn(LONG_S) }, (_, frames) => {
    const seconds = (frames * FRAME_MS) / 1000;
    if (seconds < shortestS) return -Infinity;
    const deviation = (Math.log(seconds) - mean) / spread;
    return -BOUND_WEIGHT * Math.min(deviation < 0 ? mostIfShort : mostIfLong, deviation ** 2 / 2);
  });
}

export const priorsOf = (model: Pick<RallyModel, 'rallyLengths' | 'gapLengths'>): Priors => ({
  rally: priorOf(model.rallyLengths, SHORTEST_RALLY_S, 1, 3).map(
    (prior, frames) => prior - Math.max(0, ACE_S - (frames * FRAME_MS) / 1000),
  ),
  gap: priorOf(model.gapLengths, SHORTEST_GAP_S, 7, 2.5),
});

export function evidenceOf({ play, toss, dead }: Logits): Evidence {
  const bounds = (logits: Float32Array, edge: number): Float32Array =>
    new Float32Array(logits.length + 1).map((_, bound) => {
      const own = logits[Math.min(bound, logits.length - 1)]!;
      return (
        BOUND_WEIGHT * Math.max(own, bound === edge ? LOGIT_AT_EDGE : LEAST_BOUND_LOGIT) +
        BOUND_BONUS
      );
    });
  return {
    play: play.map((logit) => PLAY_WEIGHT * clamp(logit, -MOST_PLAY_LOGIT, MOST_PLAY_LOGIT)),
    start: bounds(toss, 0),
    end: bounds(dead, dead.length),
  };
}

/** The same with the benefit of the doubt, to find whatever may be a rally. */
export const lenient = ({ play, start, end }: Evidence): Evidence => ({
  play: play.map((value) => value + PLAY_WEIGHT * LENIENCE.frame),
  start: start.map((value) => value + LENIENCE.rally),
  end,
});
