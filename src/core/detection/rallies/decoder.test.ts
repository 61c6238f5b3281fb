import fc from 'fast-check';
import { expect, it } from 'vitest';
import { atOnce } from '../../slices';
import { decode, type Evidence, type Priors, type Run } from './decoder';

const MOMENTS = 9;

function scoreOf(runs: readonly Run[], { play, start, end }: Evidence, priors: Priors): number {
  const prior = (table: ArrayLike<number>, length: number) =>
    table[Math.min(length, table.length - 1)]!;
  return runs.reduce((sum, { from, to }, index) => {
    const gap = index ? prior(priors.gap, from - runs[index - 1]!.to) : 0;
    const played = play.subarray(from, to).reduce((total, value) => total + value, 0);
    return sum + gap + start[from]! + played + end[to]! + prior(priors.rally, to - from);
  }, 0);
}

function runsOf(bits: number): Run[] {
  const pattern = bits.toString(2).padStart(MOMENTS, '0');
  return [...pattern.matchAll(/1+/g)].map(({ index, 0: ones }) => ({
    from: index,
    to: index + ones.length,
  }));
}

it('finds the best of all ways to cut the time, for lengths beyond the priors too', () => {
  const scores = (length: number) =>
    fc
      .array(fc.integer({ min: -9, max: 9 }), { minLength: length, maxLength: length })
      .map((values) => Float32Array.from(values));
  const evidences = fc.record({
    play: scores(MOMENTS),
    start: scores(MOMENTS + 1),
    end: scores(MOMENTS + 1),
  });
  const property = fc.property(
    evidences,
    fc.record({ rally: scores(4), gap: scores(3) }),
    (evidence, priors) => {
      const all = Array.from({ length: 2 ** MOMENTS }, (_, bits) =>
        scoreOf(runsOf(bits), evidence, priors),
      );
      expect(scoreOf(atOnce(decode(evidence, priors)), evidence, priors)).toBe(Math.max(...all));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});
