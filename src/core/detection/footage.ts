import type { Span } from '../span';
import { forEachIndex, type Sliced } from '../slices';
import { readingSightings, type Sightings } from './tracking/ball-candidates';
import { emptySeries, type Series } from './network';
import { GRID_CELLS, GRID_COLUMNS, motion } from './features/rows';
import { trackingBall, type Flight } from './tracking/tracker';
import { STEP_MS, type MatchFeatures } from './types';

/** The rally finder's frame lasts two steps, which is as finely as a rally's ends can be told. */
export const FRAME_STEPS = 2;
export const FRAME_MS = FRAME_STEPS * STEP_MS;

export const framesIn = (seconds: number): number => Math.round((seconds * 1000) / FRAME_MS);

/** The finder reads the motion grid's cells in pairs, side by side. */
export const MOTION_COLUMNS = GRID_COLUMNS / 2;
export const MOTION_CELLS = GRID_CELLS / 2;
/** In pixels a step: about the fastest camera movement that the picture graph measures. */
const FASTEST_PAN = 20;

/** What was seen in one unbroken part of a recording. Its own steps count from `firstStep`. */
export interface Stretch {
  readonly firstStep: number;
  readonly frameCount: number;
  readonly flights: readonly Flight[];
  /** How fast the camera moves in each frame, from 0 to 1. */
  readonly panning: Float32Array;
  /** For each frame, how much each of `MOTION_CELLS` moves, from 0 to 1; null when only the ball was recorded. */
  readonly motion: Series | null;
}

/** All that the rally finder knows of the picture, whichever detector saw it. */
export interface Footage {
  readonly aspect: number;
  readonly stretches: readonly Stretch[];
}

function* motionOf(picture: Uint8Array, firstStep: number, frameCount: number): Sliced<Series> {
  const series = emptySeries(frameCount, MOTION_CELLS);
  yield* forEachIndex(frameCount, (frame) => {
    const step = firstStep + frame * FRAME_STEPS;
    for (let cell = 0, at = frame * MOTION_CELLS; cell < GRID_CELLS; cell += 2) {
      series.values[at++] = (motion(picture, step, cell) + motion(picture, step, cell + 1)) / 2;
    }
  });
  return series;
}

/** Any detector's sightings as a stretch. They must last a whole number of frames. */
export function* stretchOf(
  sightings: Sightings,
  firstStep: number,
  motion: Series | null,
): Sliced<Stretch> {
  const { camera, stepCount } = sightings;
  const frameCount = stepCount / FRAME_STEPS;
  const panning = new Float32Array(frameCount).map((_, frame) => {
    const step = frame * FRAME_STEPS;
    const moved = (along?: Float64Array): number => (along ? along[step + 1]! - along[step]! : 0);
    return Math.min(1, Math.hypot(moved(camera?.x), moved(camera?.y)) / FASTEST_PAN);
  });
  const { flights } = yield* trackingBall(sightings);
  return { firstStep, frameCount, flights, panning, motion };
}

/** Tracks the ball in each span apart, so that nothing outside the spans is read. */
export function* footageOf(features: MatchFeatures, spans: readonly Span[]): Sliced<Footage> {
  const stretches: Stretch[] = [];
  for (const span of spans) {
    const firstStep = Math.ceil(span.startMs / STEP_MS);
    const endStep = Math.min(features.stepCount, Math.floor(span.endMs / STEP_MS));
    const frameCount = Math.floor((endStep - firstStep) / FRAME_STEPS);
    if (frameCount <= 0) continue;
    const sightings = yield* readingSightings(
      features,
      firstStep,
      firstStep + frameCount * FRAME_STEPS,
    );
    const moved = yield* motionOf(features.picture, firstStep, frameCount);
    stretches.push(yield* stretchOf(sightings, firstStep, moved));
  }
  return { aspect: features.aspect, stretches };
}

/** When a stretch's frame begins, on the match's clock. */
export const timeOfFrame = (stretch: Stretch, frame: number): number =>
  stretch.firstStep * STEP_MS + frame * FRAME_MS;

/** The nearest bound between frames. It may lie outside the stretch. */
export const frameAt = (stretch: Stretch, timeMs: number): number =>
  Math.round((timeMs - stretch.firstStep * STEP_MS) / FRAME_MS);
