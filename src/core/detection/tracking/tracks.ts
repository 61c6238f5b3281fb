import { clamp, weightedQuantile } from '../../maths';
import { mapPausing, type Sliced } from '../../slices';
import type { Flight } from './tracker';
import { STEP_MS } from '../types';

/** Metres a second squared. A flight's fall in the picture therefore measures a metre there. */
export const EARTH_GRAVITY = 9.81;

/** In picture heights a second squared: a court that fills most of the picture. */
export const USUAL_GRAVITY = 0.9;

const LONGEST_PAUSE_STEPS = 10;
const LONGEST_ABSENCE_STEPS = 25;
/** In picture heights a second. A ball that is lost while rising this fast will come down again. */
const STEEP = 0.25;

/** Flights that follow on from each other: one ball, for as long as it stays in sight. */
export interface Track {
  readonly flights: readonly Flight[];
  /** Seconds of `airtimeOf`. */
  readonly airtime: number;
  /** The middle of its flights, as a share of the picture's width. */
  readonly x: number;
  /** Its usual fall, which shrinks with distance from the camera. */
  readonly gravity: number;
}

export const secondsOf = (flight: Flight): number => (flight.x.length * STEP_MS) / 1000;

/** A flight's length, as far as it is long and curved enough to measure anything by. */
export function airtimeOf(flight: Flight): number {
  const seconds = secondsOf(flight);
  return seconds * clamp((seconds - 0.4) / 0.6, 0, 1) * clamp((flight.gravity - 0.1) / 0.1, 0, 1);
}

/** The ball went out of the top of the picture, or was lost among the lamps. */
export const endsRising = ({ vy }: Flight): boolean => vy[vy.length - 1]! < -STEEP;
export const startsFalling = ({ vy }: Flight): boolean => vy[0]! > STEEP;

/** How far `next` starts from where `flight` ended, as a share of what the ball could cover. */
function linkCost(flight: Flight, next: Flight, aspect: number): number {
  const pause = next.firstStep - flight.lastStep;
  const wasAloft = endsRising(flight) && startsFalling(next);
  if (pause < 0 || pause > (wasAloft ? LONGEST_ABSENCE_STEPS : LONGEST_PAUSE_STEPS))
    return Infinity;
  const last = flight.x.length - 1;
  const apart = Math.hypot((next.x[0]! - flight.x[last]!) * aspect, next.y[0]! - flight.y[last]!);
  return apart / (0.1 + 0.05 * Math.min(pause, wasAloft ? 12 : 6));
}

/** `flights` are by first step. */
export function* tracksOf(flights: readonly Flight[], aspect: number): Sliced<Track[]> {
  const chains: Flight[][] = [];
  let open: Flight[][] = [];
  for (const flight of flights) {
    open = open.filter(
      (chain) => flight.firstStep - chain[chain.length - 1]!.lastStep <= LONGEST_ABSENCE_STEPS,
    );
    let [best, least]: [Flight[] | null, number] = [null, 1];
    for (const chain of open) {
      const cost = linkCost(chain[chain.length - 1]!, flight, aspect);
      if (cost < least) [best, least] = [chain, cost];
    }
    if (!best) {
      best = [];
      chains.push(best);
      open.push(best);
    }
    best.push(flight);
    yield;
  }
  return yield* mapPausing(chains, measure);
}

function measure(flights: readonly Flight[]): Track {
  let [airtime, weights, x] = [0, 0, 0];
  const falls = flights.map((flight) => ({ value: flight.gravity, weight: airtimeOf(flight) }));
  flights.forEach((flight, index) => {
    const weight = falls[index]!.weight + 0.01;
    airtime += falls[index]!.weight;
    weights += weight;
    x += weight * flight.x[flight.x.length >> 1]!;
  });
  const gravity = airtime > 0 ? weightedQuantile(falls, 0.5) : USUAL_GRAVITY;
  return { flights, airtime, x: x / weights, gravity };
}
