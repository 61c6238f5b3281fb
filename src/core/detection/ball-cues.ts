import { clamp } from '../span';
import { BEAT_STEPS } from './footage';
import { fitOf, type MainCourt } from './main-court';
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
  /** Its size against the usual one. */
  'size',
  /** How well its thread fits the main court. */
  'fitsAside',
  'fitsDepth',
  'courtBreadth',
  'courtTrust',
  'atTopEdge',
  /** A flight begins. */
  'touch',
  /** Other balls in the air on this court, as in a warm-up. */
  'otherBalls',
  /** The rest change sign in a mirror, and only tell which side serves. */
  'placeRight',
  'speedRight',
  'courtSlant',
] as const;

/** The unit of the sideways cues, for places and for speeds a second. */
export const METRES_A_UNIT = 6;

export const UNSIGNED_BALL_CUES = BALL_CUES.indexOf('placeRight');

interface Candidate {
  readonly flight: Flight;
  readonly fit: ReturnType<typeof fitOf>;
  /** From 0 to 1: how surely it is a flight on the main court. */
  readonly weight: number;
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
  for (const thread of threads) {
    const fit = fitOf(thread, court, court.breadth, aspect);
    const belongs = fit.aside * fit.depth;
    for (const flight of thread.flights) {
      const weight = belongs * Math.min(1, airtimeOf(flight));
      const candidate = { flight, fit, weight };
      const claim =
        weight +
        (belongs + 0.01) * (0.3 + 0.2 * secondsOf(flight) + 0.1 * Math.min(thread.airtime, 4));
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
    const { flight, fit, weight } = candidate;
    const at = step - flight.firstStep;
    const seconds = secondsOf(flight);
    const fall = flight.gravity / court.gravity;
    const falls = clamp((fall - 0.15) / 0.25, 0, 1) * clamp((seconds - 0.2) / 0.3, 0, 1);
    const placeRight = clamp(((flight.x[at]! - court.x) * aspect * metres) / METRES_A_UNIT, -2, 2);
    const speedRight = clamp((flight.vx[at]! * aspect * metres) / METRES_A_UNIT, -2.5, 2.5);
    const values: Record<(typeof BALL_CUES)[number], number> = {
      seen: 1,
      falls,
      hangTime: falls * Math.min(seconds, 2),
      height: clamp(((court.peakY - flight.y[at]!) * metres) / 2.5 + 1, -1.5, 1.5),
      speedAcross: Math.abs(speedRight),
      speedUp: clamp((-flight.vy[at]! * metres) / 5, -2, 2),
      nearness: falls && falls * clamp(1.5 * Math.log(fall), -1.5, 1.5),
      distanceAside: Math.abs(placeRight),
      size: clamp(2 * Math.log(flight.radius / court.radius), -1.5, 1.5),
      fitsAside: fit.aside,
      fitsDepth: fit.depth,
      courtBreadth: 2 * court.breadth - 1,
      courtTrust: court.trust,
      atTopEdge: Math.max(0, 1 - flight.y[at]! / TOP_EDGE),
      touch: at === 0 ? BEAT_STEPS : 0,
      otherBalls: Math.min(2, inAir[step]! - weight),
      placeRight,
      speedRight,
      courtSlant: 2 * court.slant,
    };
    const first = Math.floor(step / BEAT_STEPS) * cues.width;
    Object.values(values).forEach(
      (value, index) => (cues.values[first + index]! += value / BEAT_STEPS),
    );
  });
  return cues;
}
