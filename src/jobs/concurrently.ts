import { throwIfCancelled } from '../core/errors';

/**
 * Works through `items` in order, at most `concurrency()` at a time, which is asked whenever one
 * ends. The first failure cancels the rest, and is thrown once they have all stopped, so that
 * nothing is still running when the caller cleans up.
 */
export async function concurrently<T>(
  items: Iterable<T>,
  concurrency: () => number,
  signal: AbortSignal | undefined,
  work: (item: T, signal: AbortSignal) => Promise<void>,
): Promise<void> {
  throwIfCancelled(signal);
  const all = new AbortController();
  const stop = (): void => all.abort();
  signal?.addEventListener('abort', stop);
  const running = new Set<Promise<unknown>>();
  const failures: unknown[] = [];
  const fail = (error: unknown): void => {
    failures.push(error);
    stop();
  };

  try {
    for (const item of items) {
      while (running.size >= Math.max(1, concurrency())) await Promise.race(running);
      throwIfCancelled(all.signal);
      const task: Promise<unknown> = work(item, all.signal)
        .catch(fail)
        .then(() => running.delete(task));
      running.add(task);
    }
  } catch (error) {
    fail(error);
  }
  await Promise.all(running);
  signal?.removeEventListener('abort', stop);
  if (failures.length) throw failures[0];
}
