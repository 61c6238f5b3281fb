import { throwIfCancelled } from '../core/errors';

/**
 * Works through `items` in order, `concurrency` at a time. The first failure cancels the rest, and is
 * thrown once they have all stopped, so that nothing is still running when the caller cleans up.
 */
export async function concurrently<T>(
  items: readonly T[],
  concurrency: number,
  signal: AbortSignal | undefined,
  work: (item: T, signal: AbortSignal) => Promise<void>,
): Promise<void> {
  throwIfCancelled(signal);
  const all = new AbortController();
  const stop = (): void => all.abort();
  signal?.addEventListener('abort', stop);
  const queue = items.values();
  const failures: unknown[] = [];

  const workThrough = async (): Promise<void> => {
    try {
      for (const item of queue) {
        throwIfCancelled(all.signal);
        await work(item, all.signal);
      }
    } catch (error) {
      failures.push(error);
      stop();
    }
  };
  await Promise.all(Array.from({ length: concurrency }, workThrough));
  signal?.removeEventListener('abort', stop);
  if (failures.length) throw failures[0];
}
