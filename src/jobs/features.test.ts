import { describe, expect, it, vi } from 'vitest';
import { sourceFile } from '../../test/support/projects';
import { GRAPHS } from '../core/detection/features/graphs';
import { STEP_MS } from '../core/detection/types';
import { ReelError, throwIfCancelled } from '../core/errors';
import type { Span } from '../core/span';
import type { MediaEngine, StepRange } from '../media/engine';
import type { BlobStore } from '../store/feature-cache';
import { batchesOf } from './batches';
import { gatherFeatures, type GatherControl } from './features';

const DURATION_MS = 305_000;
const file = { ...sourceFile(), durationMs: DURATION_MS, hasSound: false };
const whole = [{ startMs: 0, endMs: DURATION_MS }];
const { rowBytes } = GRAPHS.picture;

/** Each row is filled with a number that tells its step, and is never zero. */
const rowsOf = ({ firstStep, stepCount }: StepRange): Uint8Array =>
  new Uint8Array(stepCount * rowBytes).map(
    (_, at) => 1 + ((firstStep + Math.floor(at / rowBytes)) % 251),
  );
const holdsRows = (picture: Uint8Array, { startMs, endMs }: Span): boolean =>
  Buffer.from(
    rowsOf({ firstStep: startMs / STEP_MS, stepCount: (endMs - startMs) / STEP_MS }),
  ).equals(picture.subarray((startMs / STEP_MS) * rowBytes, (endMs / STEP_MS) * rowBytes));

/** Four workers whose batches end out of order. */
function standInEngine(failAtStep = Infinity) {
  const load = { now: 0, most: 0, calls: 0 };
  const extractFrames: MediaEngine['extractFrames'] = async (_, steps) => {
    load.most = Math.max(load.most, ++load.now);
    await new Promise((resolve) => setTimeout(resolve, 3 - (load.calls++ % 4)));
    load.now--;
    if (steps.firstStep >= failAtStep) throw new ReelError('codec', { id: 'graphFailed' });
    return { picture: rowsOf(steps), sound: null, damaged: [] };
  };
  return { engine: { concurrency: 4, extractFrames } as MediaEngine, load };
}

function memoryStore(): BlobStore {
  const blobs = new Map<string, Uint8Array>();
  return {
    read: async (key) => blobs.get(key) ?? null,
    write: async (key, bytes) => void blobs.set(key, bytes),
  };
}

describe('gathering features', () => {
  it('tells where the rows are whole, from the first minute on', async () => {
    const told: (readonly Span[])[] = [];
    const onRead: GatherControl['onRead'] = ({ picture }, read) => {
      expect(read.filter((span) => !holdsRows(picture, span))).toEqual([]);
      told.push(read);
    };
    await gatherFeatures([file], whole, { ...standInEngine(), cache: null }, { onRead });
    expect(told.slice(0, 2)).toEqual([[], [{ startMs: 0, endMs: 30_000 }]]);
    expect(told.at(-1)).toEqual(whole);
  });

  it('uses fewer workers when asked to', async () => {
    const [free, held] = [standInEngine(), standInEngine()];
    await gatherFeatures([file], whole, { engine: free.engine, cache: null });
    await gatherFeatures([file], whole, { ...held, cache: null, concurrency: () => 2 });
    expect([free.load.most, held.load.most]).toEqual([4, 2]);
  });

  it('stops the batches under way when asked for fewer workers, and loses nothing', async () => {
    let workers = 4;
    const [stopped, shares]: [number[], number[]] = [[], []];
    const extractFrames: MediaEngine['extractFrames'] = async (_, steps, control = {}) => {
      const { signal, onProgress } = control;
      onProgress?.(0);
      // The first four batches get halfway, and then take until three of them have been stopped.
      if (workers === 4) {
        onProgress?.(0.5);
        await vi.waitUntil(() => signal?.aborted || stopped.length === 3, { timeout: 30_000 });
      }
      if (signal?.aborted) stopped.push(steps.firstStep);
      throwIfCancelled(signal);
      return { picture: rowsOf(steps), sound: null, damaged: [] };
    };
    const engine = { concurrency: 4, extractFrames } as MediaEngine;
    const gathering = gatherFeatures(
      [file],
      whole,
      { engine, cache: null, concurrency: () => workers },
      { onProgress: (share) => shares.push(share) },
    );
    workers = 1;
    const { features } = await gathering;
    expect(stopped).toEqual([100, 200, 300]);
    expect(holdsRows(features.picture, whole[0]!)).toBe(true);
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    expect(shares.at(-1)).toBe(1);
  });

  it('stops every batch on a failure, and resumes from the whole chunks before it', async () => {
    const cache = memoryStore();
    const { engine, load } = standInEngine(1200);
    await expect(gatherFeatures([file], whole, { engine, cache })).rejects.toThrow(ReelError);
    expect(load.now).toBe(0);

    const onRead = vi.fn();
    const again = await gatherFeatures([file], whole, { ...standInEngine(), cache }, { onRead });
    expect(onRead.mock.calls[0]![1]).toEqual([{ startMs: 0, endMs: 120_000 }]);
    expect(holdsRows(again.features.picture, whole[0]!)).toBe(true);
  });
});

describe('dividing chunks into batches', () => {
  const chunksOf = (count: number): StepRange[] =>
    Array.from({ length: count }, (_, n) => ({ firstStep: 300 * n, stepCount: 300 }));

  it.each([1, 2, 6, 18, 180])('lets four workers finish %i chunks together', (count) => {
    const busy = [0, 0, 0, 0];
    for (const { stepCount } of batchesOf(chunksOf(count), busy.length).flat()) {
      busy[busy.indexOf(Math.min(...busy))]! += stepCount;
    }
    expect(Math.max(...busy) - (300 * count) / busy.length).toBeLessThanOrEqual(50);
  });

  it('leaves the chunks in the middle whole, and all of them for one worker', () => {
    expect(batchesOf(chunksOf(180), 4).slice(2, -3).flat()).toEqual(chunksOf(180).slice(2, -3));
    expect(batchesOf(chunksOf(3), 1).flat()).toEqual(chunksOf(3));
  });
});
