import { GRAPHS } from '../core/detection/features/graphs';
import { clamp, sumOver } from '../core/maths';
import { union } from '../core/span';
import type { FeatureBatch, StepRange } from '../media/engine';

/** Each batch decodes from the key frame before it, so a shorter one would mostly do that. */
const LEAST_STEPS = 30;
/** The first batches are this short, so that the workers share the first minute between them. */
const OPENING_STEPS = 100;
const FIRST_MINUTE_STEPS = 600;

/**
 * Divides each chunk into batches for `workers` that take them in order. Most chunks are one batch.
 * The first minute is divided so that it is ready early. Towards the end each batch is a share of
 * what is left ("guided self-scheduling"), so that all workers finish together.
 */
export function batchesOf(chunks: readonly StepRange[], workers: number): StepRange[][] {
  const allSteps = sumOver(chunks.map(({ stepCount }) => stepCount));
  let givenSteps = 0;
  return chunks.map(({ firstStep, stepCount }) => {
    if (workers === 1) return [{ firstStep, stepCount }];
    const batches: StepRange[] = [];
    for (let left = stepCount; left > 0;) {
      const most = givenSteps < FIRST_MINUTE_STEPS ? OPENING_STEPS : Infinity;
      const wished = clamp((allSteps - givenSteps) / workers, LEAST_STEPS, most);
      const size = Math.round(left / Math.max(1, Math.round(left / wished)));
      batches.push({ firstStep: firstStep + stepCount - left, stepCount: size });
      left -= size;
      givenSteps += size;
    }
    return batches;
  });
}

/** The rows of a chunk from those of its batches, which may come in any order. */
export function joinBatches(
  chunk: StepRange,
  batches: ReadonlyMap<StepRange, FeatureBatch>,
): FeatureBatch {
  const join = (kind: 'picture' | 'sound'): Uint8Array => {
    const { rowBytes } = GRAPHS[kind];
    const rows = new Uint8Array(chunk.stepCount * rowBytes);
    for (const [{ firstStep }, batch] of batches) {
      rows.set(batch[kind] ?? [], (firstStep - chunk.firstStep) * rowBytes);
    }
    return rows;
  };
  const all = [...batches.values()];
  return {
    picture: join('picture'),
    sound: all.every(({ sound }) => sound) ? join('sound') : null,
    damaged: union(all.flatMap(({ damaged }) => damaged)),
  };
}
