import { expect, it } from 'vitest';
import { checkMilliseconds } from './seconds-slip';

const check = (durationMs: number, ...segments: [number, number][]) => {
  const spans = segments.map(([startMs, endMs]) => ({ startMs, endMs }));
  return () => checkMilliseconds('l.json', { source: { durationMs }, segments: spans }, 300_400);
};

it('refuses times that are in seconds', () => {
  expect(check(300_400, [61, 79], [290, 301])).toThrow(/look like seconds.*milliseconds/);
  expect(check(300, [61_200, 79_850])).toThrow(/look like seconds/);
});

it('accepts short segments, and short ones at the very start beside others', () => {
  expect(check(300_400, [1000, 1110])).not.toThrow();
  expect(check(300_400, [0, 40], [5000, 9000])).not.toThrow();
  expect(check(300_400)).not.toThrow();
});
