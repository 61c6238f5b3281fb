export interface InOrder<T> {
  /** The next task's result. Call it once for each task, at most. */
  next(): Promise<T>;
  /** Starts no more tasks, and waits for those that are running, however they end. */
  stop(): Promise<void>;
}

/** Runs tasks `concurrency` at a time. At most `ahead` results wait to be taken, which bounds memory. */
export function inOrder<T>(
  tasks: readonly (() => Promise<T>)[],
  { concurrency, ahead }: { concurrency: number; ahead: number },
): InOrder<T> {
  const waiting: Promise<T>[] = [];
  const running = new Set<Promise<void>>();
  let started = 0;

  const startMore = (): void => {
    while (started < tasks.length && running.size < concurrency && waiting.length < ahead) {
      const result = tasks[started++]!();
      const settle = (): void => {
        running.delete(settled);
        startMore();
      };
      // A failure is reported when its turn comes.
      const settled = result.then(settle, settle);
      running.add(settled);
      waiting.push(result);
    }
  };
  startMore();

  return {
    async next() {
      try {
        return await waiting[0]!;
      } finally {
        waiting.shift();
        startMore();
      }
    },
    async stop() {
      started = tasks.length;
      await Promise.all(running);
    },
  };
}
