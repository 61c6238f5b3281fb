import { clamp } from '../../maths';
import { mapPausing, type Sliced } from '../../slices';
import { pixelSize } from '../tracking/ball-candidates';
import { FRAME_STEPS } from '../footage';
import { emptySeries, type Series } from '../network';
import type { Flight } from '../tracking/tracker';
import { fitOf, type MainCourt } from '../tracking/main-court';
import {
  airtimeOf,
  EARTH_GRAVITY,
  endsRising,
  secondsOf,
  startsFalling,
  type Track,
} from '../tracking/tracks';
import { STEP_MS } from '../types';

/**
 * What is known of the ball in each frame, each about 1 in size and 0 when it is unseen. Lengths are
 * metres at the court's middle, so no feature depends on what anything looks like.
 */
export const BALL_FEATURES = [
  'seen',
  /** It falls as a free ball does, and is neither rolled nor carried. */
  'falls',
  /** It falls over the main court, as fast and as far as a ball that was played. */
  'inAir',
  'hangTime',
  /** How far this flight rises or drops, and how far it goes sideways. */
  'rise',
  'reach',
  /** Against the usual peak of a pass. */
  'height',
  'speedAcross',
  'speedUp',
  /** Positive when it is nearer to the camera than the court's middle. */
  'nearness',
  'distanceAside',
  /** Its size against the usual one. */
  'size',
  /** Three measures that need no court, since a recording with no play has none. */
  'riseInRadii',
  'fallInRadii',
  'pixelRadius',
  /** How sure the detector is that it is a ball. */
  'score',
  /** How well its track fits the main court. */
  'fitsAside',
  'fitsDepth',
  'trackAirtime',
  'atTopEdge',
  'atSideEdge',
  /** A flight begins. */
  'touch',
  /** It begins where another ended. Then: the upward speed gained, and the change of course. */
  'rebound',
  'lift',
  'turn',
  /** Unseen, but it was lost while rising, or is about to be found falling. */
  'aloft',
  /** Other balls in the air on this court, as in a warm-up. */
  'otherBalls',
  /** The camera is moving fast, which hides the ball. It holds whether the ball is seen or not. */
  'panning',
  /** The next four describe the recording, and hold in every frame. */
  'courtBreadth',
  'courtTrust',
  'courtScale',
  /** How much of the recording's best seconds the ball is seen in the air. */
  'visibility',
  /** The rest change sign in a mirror, and only tell which side serves. */
  'placeRight',
  'speedRight',
  'courtSlant',
] as const;

export type BallFeature = (typeof BALL_FEATURES)[number];

/** The play network reads this many of them, so that a mirrored picture gives the same rallies. */
export const PLAY_FEATURES = BALL_FEATURES.indexOf('placeRight');

/** The unit of the sideways features, for places and for speeds a second. */
const METRES_A_UNIT = 6;

/** The share of the picture, from an edge, where a lost ball has probably flown out of it. */
const EDGE = 0.1;
const LONGEST_REBOUND_STEPS = 4;
const LONGEST_ALOFT_STEPS = 20;

const COLUMN = Object.fromEntries(BALL_FEATURES.map((name, index) => [name, index])) as Record<
  BallFeature,
  number
>;

export const columnOf = (name: BallFeature): number => COLUMN[name];

interface CourtFlight {
  readonly flight: Flight;
  /** The flight before it in its track. */
  readonly previous: Flight | undefined;
  readonly track: Track;
  readonly fit: ReturnType<typeof fitOf>;
  /** From 0 to 1: how surely it is a flight on the main court. */
  readonly weight: number;
  /** Where several balls are in view, the highest priority is followed. */
  readonly priority: number;
}

function* courtFlights(
  tracks: readonly Track[],
  court: MainCourt,
  aspect: number,
): Sliced<CourtFlight[]> {
  const byTrack = yield* mapPausing(tracks, (track) => {
    const fit = fitOf(track, court, court.breadth, aspect);
    const belongs = fit.aside * fit.depth;
    return track.flights.map((flight, index) => {
      const weight = belongs * Math.min(1, airtimeOf(flight));
      const priority =
        weight +
        (belongs + 0.01) * (0.3 + 0.2 * secondsOf(flight) + 0.1 * Math.min(track.airtime, 4));
      return { flight, previous: track.flights[index - 1], track, fit, weight, priority };
    });
  });
  return byTrack.flat();
}

const spread = (values: readonly number[]): number => Math.max(...values) - Math.min(...values);

/** Follows, at each step, the flight most likely to be this court's ball in play. */
export function* ballFeatures(
  tracks: readonly Track[],
  frameCount: number,
  court: MainCourt,
  aspect: number,
): Sliced<Series> {
  const stepCount = frameCount * FRAME_STEPS;
  const flights = yield* courtFlights(tracks, court, aspect);
  const followed = new Array<CourtFlight | undefined>(stepCount);
  const ballsInAir = new Float32Array(stepCount);
  for (const candidate of flights) {
    for (let step = candidate.flight.firstStep; step <= candidate.flight.lastStep; step++) {
      ballsInAir[step]! += candidate.weight;
      if (candidate.priority > (followed[step]?.priority ?? 0)) followed[step] = candidate;
    }
    yield;
  }

  const features = emptySeries(frameCount, BALL_FEATURES.length);
  const add = (step: number, column: number, value: number): void => {
    features.values[Math.floor(step / FRAME_STEPS) * features.width + column]! +=
      value / FRAME_STEPS;
  };
  const metres = EARTH_GRAVITY / court.gravity;
  const across = (share: number): number => (share * aspect * metres) / METRES_A_UNIT;
  const upward = (vy: number): number => clamp((-vy * metres) / 5, -2, 2);
  const pixels = pixelSize(aspect);
  const constants = new Float64Array(features.width);

  const addFlight = (candidate: CourtFlight): void => {
    const { flight, previous, track, fit, weight } = candidate;
    const { firstStep, lastStep, x, y, vx, vy } = flight;
    const seconds = secondsOf(flight);
    const fall = flight.gravity / court.gravity;
    const falls = clamp((fall - 0.15) / 0.25, 0, 1) * clamp((seconds - 0.2) / 0.3, 0, 1);
    const rise = spread(y) * metres;
    const [riseInRadii, fallInRadii] = [spread(y), flight.gravity].map(
      (heights) => heights / (flight.radius * aspect),
    ) as [number, number];
    const isBallLike = clamp((riseInRadii - 2) / 6, 0, 1) * clamp((fallInRadii - 10) / 20, 0, 1);
    const ofFlight: Partial<Record<BallFeature, number>> = {
      seen: 1,
      falls,
      inAir: falls * isBallLike * Math.min(1, rise) * Math.sqrt(fit.aside * fit.depth),
      hangTime: falls * Math.min(seconds, 2),
      rise: Math.min(2, rise / 2.5),
      reach: Math.min(2.5, across(spread(x))),
      nearness: falls && falls * clamp(1.5 * Math.log(fall), -1.5, 1.5),
      size: clamp(2 * Math.log(flight.radius / court.radius), -1.5, 1.5),
      riseInRadii: Math.min(2, riseInRadii / 20),
      fallInRadii: clamp(fallInRadii / 60, -0.5, 2),
      pixelRadius: Math.log((flight.radius * pixels.width) / 3),
      score: 2 * flight.score - 1,
      fitsAside: fit.aside,
      fitsDepth: fit.depth,
      trackAirtime: Math.min(2, track.airtime / 4),
    };
    for (const name in ofFlight)
      constants[COLUMN[name as BallFeature]] = ofFlight[name as BallFeature]!;
    for (let step = firstStep; step <= lastStep; step++) {
      if (followed[step] !== candidate) continue;
      const at = step - firstStep;
      const placeRight = clamp(across(x[at]! - court.x), -2, 2);
      const speedRight = clamp(across(vx[at]!), -2.5, 2.5);
      for (let column = 0; column < constants.length; column++)
        if (constants[column]) add(step, column, constants[column]!);
      add(step, COLUMN.height, clamp(((court.peakY - y[at]!) * metres) / 2.5 + 1, -1.5, 1.5));
      add(step, COLUMN.speedAcross, Math.abs(speedRight));
      add(step, COLUMN.speedUp, upward(vy[at]!));
      add(step, COLUMN.distanceAside, Math.abs(placeRight));
      add(step, COLUMN.atTopEdge, clamp(1 - y[at]! / EDGE, 0, 1));
      add(step, COLUMN.atSideEdge, clamp(1 - Math.min(x[at]!, 1 - x[at]!) / EDGE, 0, 1));
      add(step, COLUMN.otherBalls, Math.min(2, ballsInAir[step]! - weight));
      add(step, COLUMN.placeRight, placeRight);
      add(step, COLUMN.speedRight, speedRight);
    }

    if (followed[firstStep] === candidate) {
      add(firstStep, COLUMN.touch, FRAME_STEPS);
      if (previous && firstStep - previous.lastStep <= LONGEST_REBOUND_STEPS) {
        const last = previous.x.length - 1;
        const lift = upward(vy[0]!) - Math.abs(upward(previous.vy[last]!));
        const turn = Math.min(2, Math.abs(across(vx[0]! - previous.vx[last]!)));
        add(firstStep, COLUMN.rebound, FRAME_STEPS);
        add(firstStep, COLUMN.lift, FRAME_STEPS * lift);
        add(firstStep, COLUMN.turn, FRAME_STEPS * turn);
      }
    }

    // Gravity says for how long a ball stays above the height at which it was lost or found.
    const markAloft = (from: number, direction: 1 | -1, speed: number): void => {
      const steps = Math.min(LONGEST_ALOFT_STEPS, (2000 * speed) / court.gravity / STEP_MS);
      for (let away = 1; away <= steps; away++) {
        const step = from + direction * away;
        if (step >= 0 && step < stepCount && !followed[step]) add(step, COLUMN.aloft, 1);
      }
    };
    if (endsRising(flight)) markAloft(lastStep, 1, -vy[vy.length - 1]!);
    if (startsFalling(flight)) markAloft(firstStep, -1, vy[0]!);
  };
  yield* mapPausing(flights, addFlight);
  return features;
}
