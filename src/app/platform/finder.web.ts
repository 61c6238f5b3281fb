import { wrap, type Remote } from 'comlink';
import type { Finder } from './browser/finder-worker';

/** Runs the rally finder in a worker, so that the page stays responsive. */
async function inWorker<T>(work: (finder: Remote<Finder>) => Promise<T>): Promise<T> {
  const worker = new Worker(new URL('./browser/finder-worker', window.location.href));
  const failure = new Promise<never>((_resolve, reject) =>
    worker.addEventListener('error', () => reject(new Error('The rally finder could not start.'))),
  );
  try {
    return await Promise.race([work(wrap<Finder>(worker)), failure]);
  } finally {
    worker.terminate();
  }
}

type Call<Name extends keyof Finder> = (
  ...given: Parameters<Finder[Name]>
) => Promise<ReturnType<Finder[Name]>>;

export const find: Call<'findRallies'> = (...given) =>
  inWorker((finder) => finder.findRallies(...given));

export const findServes: Call<'findServes'> = (...given) =>
  inWorker((finder) => finder.findServes(...given));
