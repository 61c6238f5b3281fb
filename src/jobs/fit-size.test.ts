import fc from 'fast-check';
import { expect, it } from 'vitest';
import { planOf, projectWith, sourceFile } from '../../test/support/projects';
import { overheadBytes, whyTooLarge, type FittedPlan } from '../core/reel/budget';
import type { ReelPlan } from '../core/reel/plan';
import { writeWithin } from './fit-size';

const match = projectWith([10, 45], [100, 145]);
const plan = planOf(match);
const MB = 1e6;

/** An encoder that spends `bias` times what it is asked to, and at least `floor` bytes on a 1080p picture. */
function encoder({ full = 40 * MB, bias = 1, floor = 0 }) {
  const tries: (ReelPlan | FittedPlan)[] = [];
  async function write(own: ReelPlan | FittedPlan) {
    tries.push(own);
    if (!('budget' in own)) return { bytes: full, own };
    const asked = (own.bitrate * own.durationMs) / 8000;
    const picture = Math.max(bias * asked, floor * (own.height / 1080) ** 2);
    return { bytes: overheadBytes(own, own.budget) + picture, own };
  }
  return { tries, write };
}

it('never goes over, however far the encoder and the estimate are off', async () => {
  const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const faults = fc.record({
    full: between(MB, 400 * MB),
    bias: between(0.7, 4),
    floor: between(0, 30 * MB),
  });
  const property = fc.asyncProperty(
    faults,
    between(2 * MB, 60 * MB),
    between(0.3, 3),
    async (fault, maxBytes, error) => {
      const { bytes } = await writeWithin(maxBytes, plan, error * fault.full, encoder(fault).write);
      expect(bytes).toBeLessThanOrEqual(maxBytes);
    },
  );
  await fc.assert(property, { seed: 16, numRuns: 300 });
});

it('leaves a reel that fits as it is', async () => {
  const { tries, write } = encoder({ full: 9 * MB });
  expect((await writeWithin(16 * MB, plan, 11 * MB, write)).bytes).toBe(9 * MB);
  expect(tries).toEqual([plan]);
});

it.each([1, 1.1, 1.4])(
  'uses nine tenths of the size with an encoder that spends %f times its due',
  async (bias) => {
    const { tries, write } = encoder({ bias });
    expect((await writeWithin(16 * MB, plan, 40 * MB, write)).bytes).toBeGreaterThan(14.4 * MB);
    expect(tries).toHaveLength(bias === 1 ? 1 : 2);
  },
);

it('gives up frames first, then size, and more for footage that is harder to encode', async () => {
  const fast = planOf({ ...match, sources: [sourceFile({ fps: 60 })] });
  const fitted = async (full: number) =>
    (await writeWithin(16 * MB, fast, full, encoder({}).write)).own;
  expect(await fitted(22 * MB)).toMatchObject({ height: 1080, budget: { maxFps: 60 } });
  expect(await fitted(45 * MB)).toMatchObject({ height: 1080, budget: { maxFps: 30 } });
  expect(await fitted(150 * MB)).toMatchObject({
    width: 960,
    items: [{ place: { height: 540 } }, {}],
  });
});

it('refuses a size that cannot hold the reel, and says how much it would hold', async () => {
  expect(whyTooLarge({ ...plan, maxBytes: 2 * MB })).toBeNull();
  expect(whyTooLarge({ ...plan, maxBytes: MB / 2 })).toMatchObject({
    durationMs: 90_000,
    mostMs: 40_000,
  });
  const { write } = encoder({ floor: 900 * MB });
  await expect(writeWithin(2 * MB, plan, 40 * MB, write)).rejects.toThrow(
    /1:30 does not fit in 2.0 MB/,
  );
});
