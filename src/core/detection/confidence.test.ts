import fc from 'fast-check';
import { expect, it } from 'vitest';
import { easingFor } from './confidence';

const eased = (scores: number[]) => scores.map(easingFor(scores));
const flagged = (scores: number[]) => scores.filter((score) => score < 0.6 - 1e-9).length;
const between = (low: number, high: number, count: number) =>
  Array.from({ length: count }, (_, n) => low + ((high - low) * n) / (count - 1));

it('leaves the scores of a recording with few doubts as they are', () => {
  for (const scores of [[0.3], [0.2, 0.4, 0.9], [0.1, 0.5, ...between(0.7, 0.99, 40)]]) {
    expect(eased(scores)).toEqual(scores.map((score) => expect.closeTo(score, 9)));
  }
});

it('flags the lowest tenth where half would be flagged', () => {
  expect(flagged(eased(between(0.3, 0.9, 100)))).toBe(10);
});

it('still flags every rally that is likely to be wrong', () => {
  expect(flagged(eased(between(0.01, 0.15, 100)))).toBe(100);
});

it('keeps the order, and lowers no score', () => {
  const score = fc.double({ min: 0, max: 1, noNaN: true });
  const property = fc.property(fc.array(score, { size: 'medium' }), (scores) => {
    const after = eased(scores.sort((a, b) => a - b));
    after.forEach((value, n) => {
      expect(value).toBeGreaterThanOrEqual(Math.max(scores[n]!, after[n - 1] ?? 0) - 1e-12);
      expect(value).toBeLessThanOrEqual(1);
    });
  });
  fc.assert(property, { seed: 1 });
});
