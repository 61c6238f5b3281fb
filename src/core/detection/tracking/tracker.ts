import { atOnce, forEachIndex, type Sliced } from '../../slices';
import { pixelSize, type Sightings } from './ball-candidates';
import { GRAVITY, likeliestArcs, type Arc } from './arcs';
import { movingPoints, type Point } from './points';
import { STEP_MS } from '../types';

/**
 * One arc between two touches. Positions are shares of the picture's width and height, one a step
 * with gaps filled. Velocities are such shares a second, without the camera's own movement.
 */
export interface Flight {
  readonly firstStep: number;
  /** Inclusive. */
  readonly lastStep: number;
  readonly x: readonly number[];
  readonly y: readonly number[];
  readonly vx: readonly number[];
  readonly vy: readonly number[];
  /** The mean score of its steps, from 0 to 1. */
  readonly score: number;
  /** A share of the picture's width. */
  readonly radius: number;
  /** Downward, in picture heights a second squared. Near 0 when rolled, carried or seen only twice. */
  readonly gravity: number;
}

/** The arrays follow the most evident ball, in a flight's units. Without one, `x` and `y` are NaN. */
export interface BallTrack {
  /** By first step. They overlap in time when several balls are in view. */
  readonly flights: readonly Flight[];
  readonly x: Float32Array;
  readonly y: Float32Array;
  readonly vx: Float32Array;
  readonly vy: Float32Array;
  readonly score: Float32Array;
}

const STEPS_A_SECOND = 1000 / STEP_MS;
const MOST_BALLS = 3;
const WEAKEST_OTHER_BALL = 0.15;

/** In pixels. Whatever moves less than this in a whole arc is not in flight. */
const SHORTEST_ARC = 3;

/** Links candidates into flights that obey gravity. */
export function* trackingBall(sightings: Sightings): Sliced<BallTrack> {
  const perStep = (): Float32Array => new Float32Array(sightings.stepCount);
  const flights: Flight[] = [];
  const [x, y] = [perStep().fill(NaN), perStep().fill(NaN)];
  const track = { flights, x, y, vx: perStep(), vy: perStep(), score: perStep() };

  let points = yield* movingPoints(sightings);
  for (let ball = 0; ball < MOST_BALLS; ball++) {
    const arcs = yield* likeliestArcs(points);
    let before: Flight | null = null;
    yield* forEachIndex(arcs.length, (index) => {
      const arc = arcs[index]!;
      const flight = moves(arc) ? toFlight(arc.points, sightings) : null;
      if (flight) flights.push(flight);
      if (flight && ball === 0) {
        follow(track, flight);
        if (before && arc.followsTouch) bridge(track, before, flight, sightings.aspect);
      }
      before = flight;
    });
    if (ball + 1 < MOST_BALLS) points = yield* unused(points, arcs);
  }
  flights.sort((a, b) => a.firstStep - b.firstStep);
  return track;
}

export const trackBall = (sightings: Sightings): BallTrack => atOnce(trackingBall(sightings));

function* unused(points: readonly Point[], arcs: readonly Arc[]): Sliced<Point[]> {
  const used = arcs.flatMap((arc) => arc.points);
  const rest: Point[] = [];
  let next = 0;
  yield* forEachIndex(points.length, (index) => {
    const point = points[index]!;
    if (point === used[next]) next++;
    else if (point.score >= WEAKEST_OTHER_BALL) rest.push(point);
  });
  return rest;
}

function moves({ points }: Arc): boolean {
  const { x, y } = points[0]!;
  return points.some((point) => Math.hypot(point.x - x, point.y - y) >= SHORTEST_ARC);
}

function toFlight(points: readonly Point[], { aspect, camera }: Sightings): Flight {
  const { width, height } = pixelSize(aspect);
  const firstStep = points[0]!.step;
  const radius = points.reduce((sum, point) => sum + point.radius, 0) / points.length;
  const [xs, ys] = [[points[0]!.x], [points[0]!.y]];
  for (let index = 1; index < points.length; index++) {
    const [from, to] = [points[index - 1]!, points[index]!];
    const steps = to.step - from.step;
    for (let step = 1; step <= steps; step++) {
      const rise = (GRAVITY * radius * step * (steps - step)) / 2;
      xs.push(from.x + ((to.x - from.x) * step) / steps);
      ys.push(from.y + ((to.y - from.y) * step) / steps - rise);
    }
  }
  return {
    firstStep,
    lastStep: firstStep + xs.length - 1,
    x: xs.map((at, index) => (at + (camera?.x[firstStep + index] ?? 0)) / width),
    y: ys.map((at, index) => (at + (camera?.y[firstStep + index] ?? 0)) / height),
    vx: slopes(xs, STEPS_A_SECOND / width),
    vy: slopes(ys, STEPS_A_SECOND / height),
    score: points.reduce((sum, point) => sum + point.score, 0) / xs.length,
    radius: radius / width,
    gravity: (curvature(ys) * STEPS_A_SECOND ** 2) / height,
  };
}

function slopes(values: readonly number[], scale: number): number[] {
  return values.map((_, index) => {
    const from = Math.max(0, index - 1);
    const to = Math.min(values.length - 1, index + 1);
    return ((values[to]! - values[from]!) / (to - from)) * scale;
  });
}

/** The second derivative of the parabola that fits evenly spaced values best. */
function curvature(values: readonly number[]): number {
  const count = values.length;
  let [sum, norm] = [0, 0];
  values.forEach((value, index) => {
    const bend = (index - (count - 1) / 2) ** 2 - (count * count - 1) / 12;
    sum += bend * value;
    norm += bend * bend;
  });
  return count < 3 ? 0 : (2 * sum) / norm;
}

function follow(track: BallTrack, flight: Flight): void {
  track.x.set(flight.x, flight.firstStep);
  track.y.set(flight.y, flight.firstStep);
  track.vx.set(flight.vx, flight.firstStep);
  track.vy.set(flight.vy, flight.firstStep);
  track.score.fill(flight.score, flight.firstStep, flight.lastStep + 1);
}

/** Hands hide the ball around a touch: both flights are carried on to where they come closest. */
function bridge(track: BallTrack, before: Flight, after: Flight, aspect: number): void {
  const [from, to] = [before.lastStep, after.firstStep];
  const fall = GRAVITY * before.radius * aspect;
  const xAt = (known: number, step: number): number =>
    track.x[known]! + (track.vx[known]! * (step - known)) / STEPS_A_SECOND;
  const yAt = (known: number, step: number): number => {
    // The velocity at a flight's end is that of half a step inside it.
    const drop = (fall * Math.abs(step - known) * (Math.abs(step - known) + 1)) / 2;
    return track.y[known]! + (track.vy[known]! * (step - known)) / STEPS_A_SECOND + drop;
  };
  const apart = (step: number): number =>
    Math.hypot((xAt(from, step) - xAt(to, step)) * aspect, yAt(from, step) - yAt(to, step));
  for (let step = from + 1; step < to; step++) {
    const known = apart(step + 0.1) < apart(step) ? from : to;
    track.x[step] = xAt(known, step);
    track.y[step] = yAt(known, step);
    track.vx[step] = track.vx[known]!;
    track.vy[step] = track.vy[known]!;
    track.score[step] = Math.min(before.score, after.score) / 2;
  }
}
