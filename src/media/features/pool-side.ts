import type { Remote } from 'comlink';
import type { Control, FeatureBatch, StepRange } from '../engine';
import type { WorkerPool } from '../workers/pool';
import { batchSharer, type Assign } from './sharing';
import type { FeatureCalls } from './worker-side';

/** An engine's `extractFrames`, on a pool of workers that answer `FeatureCalls`. */
export function pooledExtractor<Source>(
  pool: WorkerPool<FeatureCalls<Source>>,
): (source: Source, steps: StepRange, control?: Control) => Promise<FeatureBatch> {
  const share = batchSharer(pool.size);
  return (source, steps, control) => {
    const assign: Assign = (part, partControl) => {
      let worker: Remote<FeatureCalls<Source>> | undefined;
      const result = pool.run<FeatureBatch>((api, onProgress) => {
        worker = api;
        return api.extractFrames(source as never, part, onProgress);
      }, partControl);
      return { result, shorten: (stepCount) => void worker?.shorten(stepCount) };
    };
    return share(assign, steps, control);
  };
}
