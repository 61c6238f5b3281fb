import { proxy, wrap, type Endpoint, type Remote } from 'comlink';
import { ReelError, throwIfCancelled } from '../../core/errors';
import type { Control } from '../engine';
import type { Cancellable, Outcome, ProgressListener } from './calls';

/** A worker, as either host starts it. */
export interface Thread {
  readonly endpoint: Endpoint;
  /** Tells whether a call is waiting on it, so that an idle one does not keep a process alive. */
  setBusy?(isBusy: boolean): void;
  stop(): Promise<unknown> | void;
}

export type StartThread = (onCrash: (error: Error) => void) => Thread;

export interface WorkerPool<Api> {
  readonly size: number;
  /** Waits for a free worker. It settles only when the worker has finished, even if cancelled. */
  run<T>(
    call: (api: Remote<Api>, onProgress: ProgressListener) => Promise<Outcome<T>>,
    control?: Control,
  ): Promise<T>;
  /** Gives back the memory of the workers that have nothing to do. */
  stopIdle(): Promise<void>;
  /** Cancels every call and stops every worker. */
  close(): Promise<void>;
}

interface PoolWorker<Api> {
  readonly thread: Thread;
  readonly api: Remote<Api>;
  /** Set while a call is in hand. */
  fail?: (error: Error) => void;
  idleTimer?: ReturnType<typeof setTimeout>;
}

/** An idle worker holds its runtime and a file's index: 100 MB or so. */
const IDLE_MS = 20_000;

/** Starts up to `size` workers, as calls need them. */
export function createWorkerPool<Api extends Cancellable>(
  size: number,
  start: StartThread,
): WorkerPool<Api> {
  const workers = new Set<PoolWorker<Api>>();
  const waiting = new Set<() => void>();
  const calls = new Set<Promise<unknown>>();
  const closing = new AbortController();

  async function stop(worker: PoolWorker<Api>): Promise<void> {
    clearTimeout(worker.idleTimer);
    if (workers.delete(worker)) await worker.thread.stop();
  }

  function freeWorker(): PoolWorker<Api> | undefined {
    const idle = [...workers].find(({ fail }) => !fail);
    if (idle || workers.size >= size) return idle;
    const thread = start((error) => {
      void stop(worker);
      worker.fail?.(error);
    });
    const worker: PoolWorker<Api> = { thread, api: wrap<Api>(thread.endpoint) };
    workers.add(worker);
    return worker;
  }

  function wakeWaiting(): void {
    for (const wake of waiting) wake();
    waiting.clear();
  }

  async function runOn<T>(
    worker: PoolWorker<Api>,
    call: () => Promise<Outcome<T>>,
  ): Promise<Outcome<T>> {
    clearTimeout(worker.idleTimer);
    worker.thread.setBusy?.(true);
    try {
      return await new Promise((resolve, reject) => {
        worker.fail = reject;
        call().then(resolve, reject);
      });
    } catch (error) {
      // After a failure that the worker could not name, its state is not to be trusted.
      void stop(worker);
      throw error;
    } finally {
      worker.fail = undefined;
      worker.thread.setBusy?.(false);
      worker.idleTimer = setTimeout(() => void stop(worker), IDLE_MS);
      (worker.idleTimer as { unref?(): void }).unref?.();
      wakeWaiting();
    }
  }

  const run: WorkerPool<Api>['run'] = async (call, { signal, onProgress } = {}) => {
    const signals = signal ? [signal, closing.signal] : [closing.signal];
    let worker: PoolWorker<Api> | undefined;
    const onAbort = (): void =>
      worker ? void (worker.api as Remote<Cancellable>).cancel() : wakeWaiting();
    for (const each of signals) each.addEventListener('abort', onAbort);
    try {
      for (;;) {
        signals.forEach(throwIfCancelled);
        if ((worker = freeWorker())) break;
        await new Promise<void>((wake) => waiting.add(wake));
      }
      const { api } = worker;
      const taken = worker;
      // Progress has a channel of its own, on which it could arrive after the result.
      let isOver = false;
      const listener = proxy((share: number) => void (isOver || onProgress?.(share)));
      const outcome = await runOn(taken, () => call(api, listener)).finally(() => (isOver = true));
      if ('code' in outcome) throw new ReelError(outcome.code, outcome.reason);
      return outcome.value;
    } finally {
      for (const each of signals) each.removeEventListener('abort', onAbort);
    }
  };

  const stopIdle = async (): Promise<void> =>
    void (await Promise.all([...workers].filter(({ fail }) => !fail).map(stop)));

  return {
    size,
    run(call, control) {
      const result = run(call, control);
      const settled: Promise<unknown> = result
        .catch(() => undefined)
        .then(() => calls.delete(settled));
      calls.add(settled);
      return result;
    },
    stopIdle,
    async close() {
      closing.abort();
      await Promise.all(calls);
      await stopIdle();
    },
  };
}
