import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { admitTap, useShieldedTap } from './double-tap';

let startMs = 0;
const tap = (afterMs: number, x: number, repeats = false) =>
  admitTap({ x, y: 700, atMs: startMs + afterMs }, repeats);

beforeEach(() => {
  vi.useFakeTimers();
  startMs += 60_000;
});
afterEach(() => void vi.runAllTimers());

it('drops the second tap of a double tap, even one that a busy screen delivers late', () => {
  expect(tap(0, 100)).toBe(true);
  expect(useShieldedTap.getState().tap).toMatchObject({ x: 100, y: 700 });
  vi.advanceTimersByTime(2000);
  expect(useShieldedTap.getState().tap).toBeNull();
  expect(tap(150, 110)).toBe(false);
});

it('takes a quick tap on the next button, and a later one on the same', () => {
  expect([tap(0, 100), tap(100, 144), tap(600, 144)]).toEqual([true, true, true]);
});

it('takes every tap on a button that repeats, unless it has just appeared under the finger', () => {
  expect([tap(0, 100, true), tap(100, 100, true), tap(200, 100, true)]).toEqual([true, true, true]);
  expect([tap(1000, 100), tap(1100, 100, true)]).toEqual([true, false]);
});
