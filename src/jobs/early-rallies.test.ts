import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { rally } from '../../test/support/projects';
import type { Rally } from '../core/detection/types';
import { totalLength, type Span } from '../core/span';
import { EarlyFinder, type EarlyFindings } from './early-rallies';

const MINUTE = 60_000;
const FEATURES = { stepCount: 0, picture: new Uint8Array(), sound: null, aspect: 1 };

/** A finder that takes `lookMs`, and sees `rallies` from the start of whatever it is shown. */
function finderOf(spans: Span[], lookMs: number, rallies: Rally[] = [rally(1, 8)]) {
  const [looks, arrivals]: [number[], EarlyFindings[]] = [[], []];
  const finder = new EarlyFinder(
    { spans, court: null },
    async (_features, options) => {
      looks.push(totalLength(options.spans));
      await new Promise((resolve) => setTimeout(resolve, lookMs));
      return { rallies, curve: new Uint8Array(), quality: { grade: 'good', causes: [] } };
    },
    { unsearched: spans, isWatched: () => true, onFindings: async (it) => void arrivals.push(it) },
  );
  /** Reads half a minute of the match every 3 s. */
  async function readUntil(endMs: number): Promise<void> {
    for (let readMs = MINUTE / 2; readMs <= endMs; readMs += MINUTE / 2) {
      finder.onRead(FEATURES, [{ startMs: 0, endMs: readMs }]);
      await vi.advanceTimersByTimeAsync(3000);
    }
  }
  return { looks, arrivals, readUntil };
}

const WHOLE = [{ startMs: 0, endMs: 90 * MINUTE }];

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('keeps its looks short, and within a few percent of a long analysis', async () => {
  const { looks, readUntil } = finderOf(WHOLE, 250);
  await readUntil(90 * MINUTE);
  expect(Math.max(...looks)).toBeLessThan(4 * MINUTE);
  expect((looks.length * 250) / (180 * 3000)).toBeLessThan(0.04);
});

it('catches up after slow looks, even if nothing more is read', async () => {
  const { arrivals, readUntil } = finderOf(WHOLE, 5000);
  await readUntil(2 * MINUTE);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(arrivals.at(-1)?.spans).toEqual([{ startMs: 26_000, endMs: 116_000 }]);
});

it('passes over a warm-up without listing its doubts', async () => {
  const { arrivals, readUntil } = finderOf(WHOLE, 10, [rally(1, 8, { kept: false })]);
  await readUntil(5 * MINUTE);
  expect(arrivals.at(-1)?.spans.at(-1)?.endMs).toBe(3 * MINUTE);
  expect(arrivals.flatMap(({ rallies }) => rallies)).toEqual([]);
});

it('never counts an ignored section as searched', async () => {
  const spans = [
    { startMs: 0, endMs: MINUTE },
    { startMs: 20 * MINUTE, endMs: 30 * MINUTE },
  ];
  const { arrivals, readUntil } = finderOf(spans, 10);
  await readUntil(22 * MINUTE);
  expect(totalLength(arrivals.flatMap((it) => it.spans))).toBe(3 * MINUTE - 4000);
});
