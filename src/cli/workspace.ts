import { findRallies } from '../core/detection/find-rallies';
import type { AnalysisTools } from '../jobs/analysis';
import { createNodeEngine } from '../media/node/engine';
import { diskCache } from './disk-cache';
import { listenForStop } from './process/supervised';

/** What every step of a command works with. */
export interface Workspace extends AnalysisTools {
  readonly signal: AbortSignal;
}

/** Runs a command that Ctrl-C stops cleanly. */
export async function inWorkspace(
  options: { readonly cache?: boolean },
  work: (workspace: Workspace) => Promise<void>,
): Promise<void> {
  const signal = listenForStop();
  const engine = createNodeEngine();
  try {
    const cache = options.cache === false ? null : diskCache();
    // Scoring a long match takes memory, which the threads that decoded it no longer need.
    const find: AnalysisTools['find'] = (...input) =>
      engine.rest().then(() => findRallies(...input));
    await work({ engine, cache, find, signal });
  } finally {
    await engine.close();
  }
}
