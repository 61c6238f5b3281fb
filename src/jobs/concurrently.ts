import { throwIfCancelled } from '../core/errors';

export type Task = (signal: AbortSignal) => Promise<void>;

/** How soon a change of the limit takes effect. */
const ASK_EVERY_MS = 200;

/**
 * Keeps the first `limit()` unfinished tasks running. When the limit falls, the later ones are
 * stopped, and begin again in their turn. The first failure stops the rest, and is thrown once they
 * have all ended, so that nothing is still running when the caller cleans up.
 */
export async function concurrently(
  tasks: readonly Task[],
  limit: () => number,
  signal: AbortSignal | undefined,
): Promise<void> {
  throwIfCancelled(signal);
  let unfinished = tasks;
  const running = new Map<Task, AbortController>();
  const failures: unknown[] = [];
  let wake = (): void => undefined;
  const lookAgain = (): void => wake();

  async function run(task: Task): Promise<void> {
    const stop = new AbortController();
    running.set(task, stop);
    try {
      await task(stop.signal);
      unfinished = unfinished.filter((other) => other !== task);
    } catch (error) {
      if (!stop.signal.aborted) failures.push(error);
    }
    running.delete(task);
    wake();
  }

  const timer = setInterval(lookAgain, ASK_EVERY_MS);
  signal?.addEventListener('abort', lookAgain);
  for (;;) {
    const changed = new Promise<void>((resolve) => (wake = resolve));
    const most = failures.length || signal?.aborted ? 0 : Math.max(1, limit());
    const wanted = unfinished.slice(0, most);
    if (!wanted.length && !running.size) break;
    for (const [task, stop] of running) if (!wanted.includes(task)) stop.abort();
    for (const task of wanted) if (!running.has(task) && running.size < most) void run(task);
    await changed;
  }
  clearInterval(timer);
  signal?.removeEventListener('abort', lookAgain);
  if (failures.length) throw failures[0];
  if (unfinished.length) throwIfCancelled(signal);
}
