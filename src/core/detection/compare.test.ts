import { expect, it } from 'vitest';
import { compareRallies, poolComparisons } from './compare';

const span = (fromS: number, toS: number, kept = true) => ({
  startMs: fromS * 1000,
  endMs: toS * 1000,
  kept,
});

it('matches at an overlap over union of a half, and no less', () => {
  expect(compareRallies([span(0, 5)], [span(0, 10)]).eventF1).toBe(1);
  expect(compareRallies([span(0, 4.9)], [span(0, 10)]).eventF1).toBe(0);
});

it('counts a rally as lost when the listed clips together cover less than half of it', () => {
  const lostShare = (...found: ReturnType<typeof span>[]) =>
    compareRallies(found, [span(0, 10)]).lostShare;
  expect(lostShare(span(0, 4.9))).toBe(1);
  expect(lostShare(span(0, 3), span(1, 4, false))).toBe(1);
  expect(lostShare(span(0, 3), span(8, 12, false))).toBe(0);
});

it('matches one to one', () => {
  const result = compareRallies([span(0, 5), span(5, 10)], [span(0, 10)]);
  expect(result).toMatchObject({ precision: 0.5, recall: 1, eventF1: 2 / 3 });
});

it('lets a removed clip save a rally from being lost, and count for nothing else', () => {
  const result = compareRallies(
    [span(0, 3, false), span(50, 52, false)],
    [span(0, 3), span(20, 30)],
  );
  expect(result).toMatchObject({
    keptCount: 0,
    removedCount: 2,
    recall: 0,
    wrong: [],
    lost: [span(20, 30)],
  });
});

it('pools recordings by rally', () => {
  const found = [span(1, 10), span(20, 33), span(42, 54)];
  const good = compareRallies(found, [span(0, 10), span(20, 30), span(40, 50)]);
  const pooled = poolComparisons([good, compareRallies([], [span(0, 10)])]);
  expect(pooled).toMatchObject({ recall: 0.75, lostShare: 0.25, boundaryErrorMs: 1500 });
});

it('scores finding nothing in nothing as perfect', () => {
  expect(compareRallies([], [])).toMatchObject({ eventF1: 1, lostShare: 0, boundaryErrorMs: null });
});
