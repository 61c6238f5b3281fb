import { clamp } from '../span';
import { BEAT_STEPS } from './footage';
import { belonging, type MainCourt } from './main-court';
import { emptySeries, type Series } from './network';
import { airtimeOf, EARTH_GRAVITY, secondsOf, TOP_EDGE, type Thread } from './threads';
import type { Flight } from './tracker';

/**
 * What is known of the ball in each beat, each about 1 in size and 0 when it is unseen. Lengths are
 * metres at the court's middle, so no cue depends on the lens, and none on what anything looks like.
 */
export const BALL_CUES = [
  'seen',
  /** It falls as a free ball does, and is neither rolled nor carried. */
  'falls',
  'hangTime',
  /** Against the usual peak of a pass. */
  'height',
  'speedAcross',
  'speedUp',
  /** Positive when it is nearer to the camera than the court's middle. */
  'nearness',
  'distanceAside',
  'belongs',
  'atTopEdge',
  /** A flight begins. */
  'touch',
  /** Other balls in the air on this court, as in a warm-up. */
  'otherBalls',
  /** The last two are signed, and only tell which side serves. */
  'placeRight',
  'speedRight',
] as const;

export const UNSIGNED_BALL_CUES = BALL_CUES.indexOf('placeRight');

interface Candidate {
  readonly flight: Flight;
  readonly thread: Thread;
  readonly belongs: number;
}

/** Follows, at each step, the flight most likely to be this court's ball in play. */
export function ballCues(
  threads: readonly Thread[],
  beatCount: number,
  court: MainCourt,
  aspect: number,
): Series {
  const stepCount = beatCount * BEAT_STEPS;
  const followed = new Array<Candidate | undefined>(stepCount);
  const claims = new Float32Array(stepCount);
  const inAir = new Float32Array(stepCount);
  const weightOf = ({ flight, belongs }: Candidate): number =>
    belongs * Math.min(1, airtimeOf(flight));
  for (const thread of threads) {
    const belongs = belonging(thread, court, aspect);
    for (const flight of thread.flights) {
      const candidate = { flight, thread, belongs };
      const weight = weightOf(candidate);
      const claim =
        weight + (belongs + 0.01) * (0.2 * secondsOf(flight) + 0.1 * Math.min(thread.airtime, 4));
      for (let step = flight.firstStep; step <= flight.lastStep; step++) {
        inAir[step]! += weight;
        if (claim <= claims[step]!) continue;
        claims[step] = claim;
        followed[step] = candidate;
      }
    }
  }

  const cues = emptySeries(beatCount, BALL_CUES.length);
  const metres = EARTH_GRAVITY / court.gravity;
  followed.forEach((candidate, step) => {
    if (!candidate) return;
    const { flight, belongs } = candidate;
    const at = step - flight.firstStep;
    const seconds = secondsOf(flight);
    const fall = flight.gravity / court.gravity;
    const falls = clamp((fall - 0.15) / 0.25, 0, 1) * clamp((seconds - 0.2) / 0.3, 0, 1);
    const placeRight = clamp(((flight.x[at]! - court.x) * aspect * metres) / 6, -2, 2);
    const speedRight = clamp((flight.vx[at]! * aspect * metres) / 6, -2.5, 2.5);
    const values: Record<(typeof BALL_CUES)[number], number> = {
      seen: 1,
      falls,
      hangTime: falls * Math.min(seconds, 2),
      height: clamp(((court.peakY - flight.y[at]!) * metres) / 2.5 + 1, -1.5, 1.5),
      speedAcross: Math.abs(speedRight),
      speedUp: clamp((-flight.vy[at]! * metres) / 5, -2, 2),
      nearness: falls && falls * clamp(1.5 * Math.log(fall), -1.5, 1.5),
      distanceAside: Math.abs(placeRight),
      belongs,
      atTopEdge: Math.max(0, 1 - flight.y[at]! / TOP_EDGE),
      touch: at === 0 ? BEAT_STEPS : 0,
      otherBalls: Math.min(2, inAir[step]! - weightOf(candidate)),
      placeRight,
      speedRight,
    };
    const first = Math.floor(step / BEAT_STEPS) * cues.width;
    Object.values(values).forEach(
      (value, index) => (cues.values[first + index]! += value / BEAT_STEPS),
    );
  });
  return cues;
}
