import { atOnce, forEachIndex, type Sliced } from '../../slices';
import { GRAPHS } from '../features/graphs';
import * as rows from '../features/rows';
import type { MatchFeatures } from '../types';

/** Something that may be the ball, by any detector. */
export interface Candidate {
  readonly step: number;
  /** Shares of the picture's width and height. */
  readonly x: number;
  readonly y: number;
  /** From 0 to 1. */
  readonly score: number;
  /** A share of the picture's width. */
  readonly radius: number;
  /** The detector's guess at the ways to the ball a step earlier and later. */
  readonly travel?: Travel;
}

/** In whole half pixels, which JavaScript stores without allocating: a match has a million. */
export interface Travel {
  readonly backX: number;
  readonly backY: number;
  readonly aheadX: number;
  readonly aheadY: number;
}

export interface Sightings {
  readonly stepCount: number;
  /** The picture's width over its height. */
  readonly aspect: number;
  /** By ascending step. */
  readonly candidates: readonly Candidate[];
  /** For each step, how far the scene has moved in the picture since the first, in pixels. */
  readonly camera?: { readonly x: Float64Array; readonly y: Float64Array };
}

const WEAKEST_SCORE = 0.08;

/** Smaller shifts are the noise of the estimate, or players pulling at it. */
const SMALLEST_SHIFT = 0.3;

const halfPixels = (pixels: number): number => (2 * pixels) | 0;

/** The picture's size in the pixels that distances are judged in, which are square. */
export function pixelSize(aspect: number): { width: number; height: number } {
  const height = GRAPHS.picture.longSide * Math.sqrt(9 / 16 / aspect);
  return { width: height * aspect, height };
}

/** The picture graph's candidates in `[firstStep, endStep)`, with steps counted from `firstStep`. */
export function* readingSightings(
  { picture, aspect, stepCount: allSteps }: MatchFeatures,
  firstStep = 0,
  endStep = allSteps,
): Sliced<Sightings> {
  const stepCount = endStep - firstStep;
  const { width } = pixelSize(aspect);
  const candidates: Candidate[] = [];
  const camera = { x: new Float64Array(stepCount), y: new Float64Array(stepCount) };
  const real = (shift: number): number => (Math.abs(shift) < SMALLEST_SHIFT ? 0 : shift);

  const read = (step: number): void => {
    const row = firstStep + step;
    if (step > 0) {
      camera.x[step] = camera.x[step - 1]! - real(rows.sceneBackX(picture, row));
      camera.y[step] = camera.y[step - 1]! - real(rows.sceneBackY(picture, row));
    }
    for (let rank = 0; rank < rows.CANDIDATES; rank++) {
      const score = rows.candidateScore(picture, row, rank);
      if (score < WEAKEST_SCORE) break;
      candidates.push({
        step,
        x: rows.candidateX(picture, row, rank),
        y: rows.candidateY(picture, row, rank),
        score,
        radius: rows.candidateRadius(picture, row, rank) / width,
        travel: {
          backX: halfPixels(rows.candidateBackX(picture, row, rank)),
          backY: halfPixels(rows.candidateBackY(picture, row, rank)),
          aheadX: halfPixels(rows.candidateAheadX(picture, row, rank)),
          aheadY: halfPixels(rows.candidateAheadY(picture, row, rank)),
        },
      });
    }
  };
  yield* forEachIndex(stepCount, read);
  return { stepCount, aspect, candidates, camera };
}

export const ballSightings = (...given: Parameters<typeof readingSightings>): Sightings =>
  atOnce(readingSightings(...given));
