import { GRAPHS } from '../../core/detection/features/graphs';
import { STEP_MS } from '../../core/detection/types';
import { intersect, union } from '../../core/span';
import type { Control, FeatureBatch, StepRange } from '../engine';

/** Steps that a worker has been given. */
export interface Assignment {
  /** May hold more rows than it was shortened to, if the worker had got further already. */
  readonly result: Promise<FeatureBatch>;
  shorten(stepCount: number): void;
}

export type Assign = (steps: StepRange, control: Control) => Assignment;

interface Part {
  readonly firstStep: number;
  stepCount: number;
  doneSteps: number;
}

/** A worker needs a moment to start and to decode from a key frame, so less is not worth sharing. */
const LEAST_SHARED_STEPS = 20;

const stepsLeft = (part: Part): number => part.stepCount - part.doneSteps;

function join(steps: StepRange, parts: ReadonlyMap<Part, FeatureBatch>): FeatureBatch {
  const gather = (kind: 'picture' | 'sound'): Uint8Array => {
    const { rowBytes } = GRAPHS[kind];
    const rows = new Uint8Array(steps.stepCount * rowBytes);
    for (const [{ firstStep, stepCount }, batch] of parts) {
      const own = batch[kind]!.subarray(0, stepCount * rowBytes);
      rows.set(own, (firstStep - steps.firstStep) * rowBytes);
    }
    return rows;
  };
  const damaged = [...parts].flatMap(([{ firstStep, stepCount }, batch]) => {
    const own = { startMs: firstStep * STEP_MS, endMs: (firstStep + stepCount) * STEP_MS };
    return batch.damaged.flatMap((span) => intersect(span, own) ?? []);
  });
  const hasSound = [...parts.values()].every(({ sound }) => sound);
  return {
    picture: gather('picture'),
    sound: hasSound ? gather('sound') : null,
    damaged: union(damaged),
  };
}

/**
 * Work stealing, to keep every worker busy to the end of a job. While one has nothing to do, the batch with the most
 * steps left hands it half of them. Otherwise the last batches would run on one core each.
 */
export function batchSharer(
  workers: number,
): (assign: Assign, steps: StepRange, control?: Control) => Promise<FeatureBatch> {
  const running = new Set<Part>();
  const shouldShare = (part: Part): boolean =>
    running.size < workers &&
    stepsLeft(part) >= 2 * LEAST_SHARED_STEPS &&
    [...running].every((other) => stepsLeft(other) <= stepsLeft(part) + LEAST_SHARED_STEPS);

  return async (assign, steps, { signal, onProgress } = {}) => {
    const stopper = new AbortController();
    const stop = (): void => stopper.abort();
    const parts: Part[] = [];
    const finished = new Map<Part, FeatureBatch>();
    const pending: Promise<void>[] = [];
    const failures: unknown[] = [];

    async function run({ firstStep, stepCount }: StepRange): Promise<void> {
      const part: Part = { firstStep, stepCount, doneSteps: 0 };
      const advance = (share: number): void => {
        part.doneSteps = Math.min(part.stepCount, Math.round(share * stepCount));
        onProgress?.(parts.reduce((sum, each) => sum + each.doneSteps, 0) / steps.stepCount);
        if (!shouldShare(part)) return;
        const shared = Math.floor(stepsLeft(part) / 2);
        part.stepCount -= shared;
        assignment.shorten(part.stepCount);
        pending.push(run({ firstStep: firstStep + part.stepCount, stepCount: shared }));
      };
      const assignment = assign(
        { firstStep, stepCount },
        { signal: stopper.signal, onProgress: advance },
      );
      parts.push(part);
      running.add(part);
      try {
        finished.set(part, await assignment.result);
        advance(1);
      } catch (error) {
        failures.push(error);
        stop();
      } finally {
        running.delete(part);
      }
    }

    if (signal?.aborted) stop();
    signal?.addEventListener('abort', stop);
    pending.push(run(steps));
    // The list grows while it is being awaited.
    for (const part of pending) await part;
    signal?.removeEventListener('abort', stop);
    if (failures.length > 0) throw failures[0];
    return join(steps, finished);
  };
}
