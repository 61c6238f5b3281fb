import { findRallies } from '../core/detection/find-rallies';
import type { AnalysisTools } from '../jobs/analysis';
import { createNodeEngine } from '../media/webcodecs/node/engine';
import { diskCache } from './disk-cache';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** What every step of a command works with. */
export interface Workspace extends AnalysisTools {
  readonly signal: AbortSignal;
}

/** Runs a command that the first Ctrl-C stops cleanly, and the second ends at once. */
export async function inWorkspace(
  options: { readonly cache?: boolean },
  work: (workspace: Workspace) => Promise<void>,
): Promise<void> {
  const controller = new AbortController();
  const stop = (): void => controller.abort();
  for (const name of STOP_SIGNALS) process.once(name, stop);
  const engine = createNodeEngine();
  try {
    const cache = options.cache === false ? null : diskCache();
    // Scoring a long match takes memory, which the threads that decoded it no longer need.
    const find: AnalysisTools['find'] = (...input) =>
      engine.rest().then(() => findRallies(...input));
    await work({ engine, cache, find, signal: controller.signal });
  } finally {
    await engine.close();
    for (const name of STOP_SIGNALS) process.off(name, stop);
  }
}
