import type { Page, Worker as TestedWorker } from '@playwright/test';

// A job on a short video may finish before a test has pressed Cancel. These stop it midway instead.

const LOCK = 'held decoding';
const READY = 'ready to be held';

/** In a worker: packets from a time on reach their decoder only once the lock is free. */
function holdInWorker({ fromUs, lock, ready }: { fromUs: number; lock: string; ready: string }) {
  const { decode, flush } = VideoDecoder.prototype;
  const backlogs = new WeakMap<VideoDecoder, Promise<void>>();
  VideoDecoder.prototype.decode = function (packet) {
    if (packet.timestamp < fromUs && !backlogs.has(this)) return decode.call(this, packet);
    const turn = backlogs.get(this) ?? navigator.locks.request(lock, () => undefined);
    const send = () => void (this.state === 'configured' && decode.call(this, packet));
    backlogs.set(this, turn.then(send));
  };
  VideoDecoder.prototype.flush = async function () {
    await backlogs.get(this);
    return flush.call(this);
  };
  postMessage(ready);
}

/** In the page: a new worker gets no work until it has said that it is ready. */
function delayNewWorkers(ready: string) {
  globalThis.Worker = class extends Worker {
    readonly isReady = new Promise((resolve) =>
      this.addEventListener('message', ({ data }) => data === ready && resolve(true)),
    );
    override postMessage(message: unknown, transfer?: Transferable[] | StructuredSerializeOptions) {
      void this.isReady.then(() => super.postMessage(message, transfer as Transferable[]));
    }
  };
}

/**
 * Makes the jobs that this tab starts from now on wait at a moment of the recording. They wait
 * from each `hold` until the next `release`, or until the tab is closed.
 */
export async function stallingAt(page: Page, seconds: number) {
  const settings = { fromUs: seconds * 1e6, lock: LOCK, ready: READY };
  // It fails only for a worker that has already been stopped.
  const prepare = (worker: TestedWorker) =>
    worker.evaluate(holdInWorker, settings).catch(() => undefined);
  // The sound encoder's worker is made from a blob, and not by the page.
  page.on('worker', (worker) => worker.url().startsWith('blob:') || prepare(worker));
  await page.evaluate(delayNewWorkers, READY);

  const take = (lock: string) =>
    new Promise<void>((taken) => {
      const forever = () => new Promise(() => taken());
      navigator.locks.request(lock, forever).catch(() => undefined);
    });
  const steal = (lock: string) => navigator.locks.request(lock, { steal: true }, () => undefined);
  return { hold: () => page.evaluate(take, LOCK), release: () => page.evaluate(steal, LOCK) };
}
