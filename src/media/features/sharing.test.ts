import { expect, test } from 'vitest';
import { GRAPHS } from '../../core/detection/features/graphs';
import { ReelError, throwIfCancelled } from '../../core/errors';
import { batchSharer, type Assign } from './sharing';

const rowsOf = (kind: 'picture' | 'sound', firstStep: number, count: number): Uint8Array =>
  Uint8Array.from(
    { length: count * GRAPHS[kind].rowBytes },
    (_, n) => firstStep + Math.floor(n / GRAPHS[kind].rowBytes),
  );

/** Workers that take a turn a step, and whose rows hold their step's number. */
function fakeWorkers(failAt = NaN) {
  const stepsDone: number[] = [];
  const assign: Assign = ({ firstStep, stepCount }, { signal, onProgress }) => {
    const worker = stepsDone.push(0) - 1;
    let limit = stepCount;
    const work = async () => {
      for (; stepsDone[worker]! < limit; stepsDone[worker]!++) {
        await Promise.resolve();
        throwIfCancelled(signal);
        if (firstStep + stepsDone[worker]! === failAt)
          throw new ReelError('sourceMissing', { id: 'fileNotFound' });
        onProgress?.(stepsDone[worker]! / stepCount);
      }
      const damaged = [{ startMs: firstStep * 100, endMs: (firstStep + stepCount) * 100 }];
      return {
        picture: rowsOf('picture', firstStep, limit),
        sound: rowsOf('sound', firstStep, limit),
        damaged,
      };
    };
    // A real worker may be a few steps on when the word reaches it.
    return { result: work(), shorten: (count) => (limit = count + 2) };
  };
  return { assign, stepsDone };
}

test('a lone batch is spread over the workers, and comes back whole', async () => {
  const { assign, stepsDone } = fakeWorkers();
  const shares: number[] = [];
  const onProgress = (share: number): number => shares.push(share);
  const batch = await batchSharer(4)(assign, { firstStep: 10, stepCount: 200 }, { onProgress });
  expect(batch).toEqual({
    picture: rowsOf('picture', 10, 200),
    sound: rowsOf('sound', 10, 200),
    damaged: [{ startMs: 1000, endMs: 21_000 }],
  });
  expect(Math.max(...stepsDone)).toBeLessThan(60);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBe(1);
});

test('nothing is split while every worker has a batch', async () => {
  const { assign, stepsDone } = fakeWorkers();
  const share = batchSharer(2);
  await Promise.all([0, 100].map((firstStep) => share(assign, { firstStep, stepCount: 100 })));
  expect(stepsDone).toEqual([100, 100]);
});

test('the failure of one part stops the others, and is the one reported', async () => {
  const { assign, stepsDone } = fakeWorkers(110);
  const failed = batchSharer(2)(assign, { firstStep: 0, stepCount: 200 });
  await expect(failed).rejects.toMatchObject({ code: 'sourceMissing' });
  expect(stepsDone[0]).toBeLessThan(20);
});
