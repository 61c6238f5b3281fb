import type { AnalysisTools } from '../jobs/analysis';
import type { ExportTools } from '../jobs/export';
import { loadNodePainter } from '../media/graphics/node';
import { createNodeEngine } from '../media/node/engine';
import { cacheFolder, diskCache } from '../store/disk-cache';
import type { BlobStore } from '../store/feature-cache';
import { fileError } from './errors';
import { listenForStop } from './process/supervised';
import { findRemembered } from './remembered-findings';

/** What every step of a command works with. */
export interface Workspace extends AnalysisTools, ExportTools {
  readonly signal: AbortSignal;
}

function openCache(): BlobStore {
  const { read, write } = diskCache();
  const refuse = (error: unknown): Promise<never> =>
    Promise.reject(fileError(error, 'write', cacheFolder()));
  return { read, write: (key, bytes) => write(key, bytes).catch(refuse) };
}

/** Runs a command that Ctrl-C stops cleanly. */
export async function inWorkspace(
  options: { readonly cache?: boolean },
  work: (workspace: Workspace) => Promise<void>,
): Promise<void> {
  const signal = listenForStop();
  const engine = createNodeEngine();
  try {
    const cache = options.cache === false ? null : openCache();
    // Scoring a long match takes memory, which the threads that decoded it no longer need.
    const find: AnalysisTools['find'] = (...input) =>
      engine.rest().then(() => findRemembered(cache, ...input));
    await work({ engine, cache, find, loadPainter: loadNodePainter, signal });
  } finally {
    await engine.close();
  }
}
