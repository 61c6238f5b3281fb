import { afterEach, expect, it, vi } from 'vitest';
import { followPlayback, workersBesidePlayback } from './playback';

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

it('holds an analysis back while a video plays and through a short pause, but no longer', () => {
  vi.useFakeTimers();
  vi.stubGlobal('navigator', { hardwareConcurrency: 4 });
  const state = { playing: false };
  const leave = followPlayback({ getState: () => state });
  const workersAfter = (ms: number, playing: boolean): number => {
    state.playing = playing;
    vi.advanceTimersByTime(ms);
    return workersBesidePlayback(4);
  };
  expect(workersAfter(0, false)).toBe(4);
  expect(workersAfter(0, true)).toBe(1);
  expect(workersAfter(5000, false)).toBe(1);
  expect(workersAfter(6000, false)).toBe(4);

  vi.stubGlobal('navigator', { hardwareConcurrency: 10 });
  expect(workersAfter(0, true)).toBe(2);
  leave();
  expect(workersBesidePlayback(4)).toBe(4);
});
