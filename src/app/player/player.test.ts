import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { fileOf, NTSC, rig } from '../../../test/support/player-rig';
import type { Sources } from '../../core/source';
import { contains } from '../../core/span';

const wait = (ms: number) => vi.advanceTimersByTimeAsync(ms);
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('the player', () => {
  const three: Sources = [fileOf('a'), fileOf('b'), fileOf('c')];
  const all = three.flatMap((file, n) => NTSC.map((time) => time + n * file.durationMs));

  it('shows every frame of its spans and no other, without waiting at joins or seams', async () => {
    const spans = [
      { startMs: 1010, endMs: 2000 },
      { startMs: 9500, endMs: 10_700 },
      { startMs: 25_020, endMs: 25_600 },
    ];
    const { player, seen, frames } = rig(three, spans);
    player.play();
    await wait(5000);
    expect(frames()).toEqual(all.filter((time) => spans.some((span) => contains(span, time))));
    const waits = seen.slice(2).map(({ at }, n) => at - seen[n + 1]!.at);
    expect(Math.max(...waits)).toBeLessThan(2 * 33);
    expect(player.store.getState()).toMatchObject({ playing: false, timeMs: 25_599 });
  });

  it('shows nothing from outside a span that is shorter than a seek', async () => {
    const spans = [1000, 3000, 5000, 7000].map((startMs) => ({ startMs, endMs: startMs + 70 }));
    const { player, frames } = rig([fileOf('a')], spans);
    player.play();
    await wait(3000);
    expect(frames()).toEqual(NTSC.filter((time) => spans.some((span) => contains(span, time))));
  });

  it('stops on the last frame of one span, also across a seam, and then plays on', async () => {
    const { player, frames } = rig(three);
    player.playSpan({ startMs: 9800, endMs: 10_310 });
    await wait(3000);
    expect([frames().at(-1), player.store.getState().playing]).toEqual([10_276, false]);
    player.play();
    await wait(1000);
    expect(player.timeMs).toBeGreaterThan(11_000);
  });

  it('plays on from one span of its playlist to the next, and can still be sent between them', async () => {
    const list = [
      { startMs: 1001, endMs: 2000 },
      { startMs: 9509, endMs: 10_700 },
      { startMs: 25_025, endMs: 25_600 },
    ];
    const { player, seen, frames } = rig(three);
    player.setPlaylist(list);
    player.seek(1001);
    player.play();
    await wait(5000);
    expect(frames()).toEqual(all.filter((time) => list.some((span) => contains(span, time))));
    const waits = seen.slice(2).map(({ at }, n) => at - seen[n + 1]!.at);
    expect(Math.max(...waits)).toBeLessThan(2 * 33);
    expect(player.store.getState()).toMatchObject({ playing: false, ended: true });

    player.play();
    await wait(1000);
    expect(player.timeMs).toBeGreaterThan(26_000);
    player.seek(5000);
    await wait(1000);
    expect(contains({ startMs: 5500, endMs: 6000 }, player.timeMs)).toBe(true);
  });

  it('plays on unbroken while spans are added, and then plays those too', async () => {
    const spans = [1001, 4004, 7007].map((startMs) => ({ startMs, endMs: startMs + 1000 }));
    const { player, seen, frames } = rig([fileOf('a')], [spans[0]!, spans[2]!]);
    player.play();
    await wait(500);
    player.setSpans(spans);
    await wait(4000);
    expect(frames()).toEqual(NTSC.filter((time) => spans.some((span) => contains(span, time))));
    const waits = seen.slice(2).map(({ at }, n) => at - seen[n + 1]!.at);
    expect(Math.max(...waits)).toBeLessThan(2 * 33);
  });

  it('steps through uneven frames and over a seam, counting presses that come at once', async () => {
    const uneven = [0, 20, 90, 100, 9900, 9990];
    const { player, frames } = rig(three, undefined, uneven);
    await Promise.all([1, 2, 3].map(() => player.stepFrames(1)));
    expect(player.timeMs).toBe(100);
    player.seek(10_015);
    await player.stepFrames(-1);
    await wait(500);
    expect([player.timeMs, frames().at(-1)]).toEqual([9990, 9990]);
  });

  it("skips by the reel's time, over a cut in either direction", () => {
    const spans = [
      { startMs: 0, endMs: 2000 },
      { startMs: 7000, endMs: 9000 },
    ];
    const { player } = rig([fileOf('a')], spans);
    player.seek(1600);
    const stops = [1000, -1000, 10_000, -10_000].map((byMs) => (player.skip(byMs), player.timeMs));
    expect(stops).toEqual([7600, 1600, 8999, 0]);
  });

  it('steps back out of a span into the one before', async () => {
    const spans = [
      { startMs: 0, endMs: 1000 },
      { startMs: 5000, endMs: 6000 },
    ];
    const { player, frames } = rig([fileOf('a')], spans);
    player.seek(5005);
    await player.stepFrames(-1);
    await wait(500);
    expect(frames().at(-1)).toBe(967);
  });
});
