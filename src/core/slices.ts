import { throwIfCancelled } from './errors';

/**
 * Long work that can be paused at each `yield`. A phone has one JavaScript thread, which must also
 * answer taps, so the work between two pauses should take no more than a millisecond or two in Node.
 */
export type Sliced<Result> = Generator<void, Result, void>;

/** How long sliced work runs before the screen gets its turn. */
const SLICE_MS = 24;

/** Runs the work to its end without a pause: for the command line, workers and tests. */
export function atOnce<Result>(work: Sliced<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** Runs the work a slice at a time, and lets taps and drawing through in between. */
export async function inSlices<Result>(
  work: Sliced<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve));
    throwIfCancelled(signal);
    const pauseAt = Date.now() + SLICE_MS;
    do {
      const step = work.next();
      if (step.done) return step.value;
    } while (Date.now() < pauseAt);
  }
}

/** `map`, with a pause after each item. */
export function* mapPausing<Item, Result>(
  items: readonly Item[],
  convert: (item: Item, index: number) => Result,
): Sliced<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(convert(item, results.length));
    yield;
  }
  return results;
}

/** `map`, where the work on each item is sliced itself. */
export function* mapSliced<Item, Result>(
  items: readonly Item[],
  convert: (item: Item, index: number) => Sliced<Result>,
): Sliced<Result[]> {
  const results: Result[] = [];
  for (const item of items) results.push(yield* convert(item, results.length));
  return results;
}

/** Covers the indices `[0, count)` in order, `size` at a time, with a pause after each batch. */
export function* inBatches(
  count: number,
  size: number,
  work: (from: number, to: number) => void,
): Sliced<void> {
  for (let from = 0; from < count; from += size) {
    work(from, Math.min(count, from + size));
    yield;
  }
}

/** Calls a quick `visit` for each of the indices `[0, count)` in order, with a pause now and then. */
export const forEachIndex = (count: number, visit: (index: number) => unknown): Sliced<void> =>
  inBatches(count, 256, (from, to) => {
    for (let index = from; index < to; index++) visit(index);
  });
