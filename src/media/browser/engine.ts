import { ReelError } from '../../core/errors';
import type { Control, MediaEngine, SizeRequest } from '../engine';
import { cannotOpen } from '../recording/failures';
import { createWorkerPool, type StartThread } from '../workers/pool';
import { MAX_WORKERS } from './limits';
import type { OutputFile, PrivateFile } from './output-file';
import type { BrowserWorkerApi } from './worker';

export interface BrowserFiles {
  resolveFile(uri: string): Promise<File>;
  resolveTarget(uri: string): Promise<OutputFile>;
}

export interface BrowserEngine extends MediaEngine {
  /** For each moment, a JPEG of the key frame at or before it: upright, `height` pixels high. */
  thumbnails(
    uri: string,
    timesMs: readonly number[],
    height: number,
    control?: Control,
  ): Promise<Blob[]>;
  /** For browsers in which only a worker can write. */
  writeFile(file: PrivateFile, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
}

/** Where `scripts/build-worker.mts` puts the worker, from the page. */
const WORKER_PATH = 'engine/worker.js';

const startThread: StartThread = (onCrash) => {
  const worker = new Worker(new URL(WORKER_PATH, document.baseURI), { type: 'module' });
  worker.addEventListener('error', ({ message }) =>
    onCrash(new Error(message || 'A part of the app did not load. Reload the page.')),
  );
  return { endpoint: worker, stop: () => worker.terminate() };
};

/** The engine of the web app. The page's own thread only hands out files and gathers results. */
export function createBrowserEngine({ resolveFile, resolveTarget }: BrowserFiles): BrowserEngine {
  const concurrency = Math.min(MAX_WORKERS, navigator.hardwareConcurrency || 2);
  const jobs = createWorkerPool<BrowserWorkerApi>(concurrency, startThread);
  // These have their own workers, so that a frame step never waits behind a job or a film strip.
  const lookups = createWorkerPool<BrowserWorkerApi>(1, startThread);
  const stills = createWorkerPool<BrowserWorkerApi>(1, startThread);

  async function open(uri: string): Promise<File> {
    try {
      return await resolveFile(uri);
    } catch (error) {
      throw error instanceof ReelError ? error : cannotOpen(undefined, error);
    }
  }

  async function openAll({ items }: SizeRequest): Promise<Map<string, File>> {
    const files = new Map<string, File>();
    for (const uri of new Set(items.map(({ file }) => file.uri))) files.set(uri, await open(uri));
    return files;
  }

  return {
    concurrency,
    async probe(uri) {
      const file = await open(uri);
      return lookups.run((api) => api.probe(file));
    },
    async frameTimes(uri, span) {
      const file = await open(uri);
      return lookups.run((api) => api.frameTimes(file, span));
    },
    async thumbnails(uri, timesMs, height, control) {
      const file = await open(uri);
      return stills.run((api) => api.thumbnails(file, timesMs, height), control);
    },
    writeFile: (file, bytes) => lookups.run((api) => api.writeFile(file, bytes)),
    async extractFrames(uri, steps, control) {
      const file = await open(uri);
      return jobs.run((api, onProgress) => api.extractFrames(file, steps, onProgress), control);
    },
    async export(request, control) {
      const files = await openAll(request);
      const target = await resolveTarget(request.targetUri);
      await jobs.stopIdle();
      return jobs.run((api, onProgress) => api.export(files, target, request, onProgress), control);
    },
    async estimate(request, control) {
      const files = await openAll(request);
      return jobs.run((api) => api.estimate(files, request), control);
    },
  };
}
