import type { Span } from '../../span';
import { whistleBandDb, whistlePitchHz, whistleScore } from './rows';
import { STEP_MS } from '../types';

/** One blast. Its figures are those of its likeliest step. */
export interface Whistle extends Span {
  /** From 0.3 to 1. */
  readonly score: number;
  readonly pitchHz: number;
  /** Against a full-scale sine. A neighbouring court's whistles are quieter. */
  readonly levelDb: number;
}

const LIKELY = 0.3;
/** A shoe's squeak can look like a whistle for one step, but seldom for two. */
const FEWEST_STEPS = 2;
/** The score ignores level, but a whistle in the same hall is never as faint as a distant bird. */
const FAINTEST_DB = -45;

/** The whistles in the sound rows `[firstStep, endStep)`, in order, on the rows' own clock. */
export function findWhistles(sound: Uint8Array, firstStep: number, endStep: number): Whistle[] {
  const whistles: Whistle[] = [];
  for (let step = firstStep; step < endStep; step++) {
    const start = step;
    let best = step;
    for (; step < endStep && whistleScore(sound, step) >= LIKELY; step++) {
      if (whistleScore(sound, step) > whistleScore(sound, best)) best = step;
    }
    const levelDb = whistleBandDb(sound, best);
    if (step - start < FEWEST_STEPS || levelDb < FAINTEST_DB) continue;
    whistles.push({
      startMs: start * STEP_MS,
      endMs: step * STEP_MS,
      score: whistleScore(sound, best),
      pitchHz: whistlePitchHz(sound, best),
      levelDb,
    });
  }
  return whistles;
}
