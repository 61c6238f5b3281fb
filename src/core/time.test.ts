import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseTime } from './parse-time';
import { formatTime } from './time';

it.each([
  ['90', 90_000],
  ['1.25', 1250],
  ['12:30', 750_000],
  ['92:10', 5_530_000],
  [' 1:32:10.5 ', 5_530_500],
])('reads the time %j', (text, ms) => expect(parseTime(text)).toBe(ms));

it.each(['', '-5', '1:5', '1:60', '1,5', '1:2:3:4', '1e3', '5m'])('refuses the time %j', (text) =>
  expect(() => parseTime(text)).toThrow('is not a time'),
);

it('reads back every time that it writes', () => {
  const property = fc.property(fc.nat(12 * 3_600_000), (ms) => {
    expect(parseTime(formatTime(ms, 3))).toBe(ms);
    expect(parseTime(formatTime(ms))).toBe(ms - (ms % 1000));
  });
  fc.assert(property, { seed: 1 });
});
