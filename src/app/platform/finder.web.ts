import { wrap } from 'comlink';
import type { findRallies } from '../../core/detection/find-rallies';
import type { FinderOptions, Findings, MatchFeatures } from '../../core/detection/types';

/** Runs the rally finder in a worker, so that the page stays responsive. */
export async function find(features: MatchFeatures, options: FinderOptions): Promise<Findings> {
  const worker = new Worker(new URL('./browser/finder-worker', window.location.href));
  const failure = new Promise<never>((_resolve, reject) =>
    worker.addEventListener('error', () => reject(new Error('The rally finder could not start.'))),
  );
  try {
    return await Promise.race([wrap<typeof findRallies>(worker)(features, options), failure]);
  } finally {
    worker.terminate();
  }
}
