import { attach } from './platform';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { pressMark } from '../../src/app/screens/watch/marks';
import { LATE_PRESS_MS, WatchSession } from '../../src/app/screens/watch/session';
import * as spotlight from '../../src/app/screens/watch/spotlight';
import { setFilter } from '../../src/app/state/filter';
import { dismissToast, useToast } from '../../src/app/state/notices';
import {
  closeProject,
  currentProject,
  record,
  showProject,
  undo,
} from '../../src/app/state/project';
import type { Clip } from '../../src/core/project';
import { playerFromText } from '../../src/core/tags';
import { plainClip } from '../../src/core/timeline/edits';
import { rig } from '../support/player-rig';
import { projectWith } from '../support/projects';

const MAYA = playerFromText('Maya, 12');
const FRAMES = Array.from({ length: 3000 }, (_, n) => Math.floor((n * 1000) / 30));

/** Rally n lasts from 10n to 10n + 4 seconds. */
const clip = (n: number, change: Partial<Clip> = {}): Clip => ({
  ...plainClip(`c${n}`, { startMs: n * 10_000, endMs: n * 10_000 + 4000 }),
  ...change,
});

let stop = (): void => undefined;

function watch(clips: Clip[], { from, starred }: { from?: string; starred?: boolean } = {}) {
  showProject({ ...projectWith(), clips, paddingBeforeMs: 0, paddingAfterMs: 0 }, null);
  setFilter({ starred });
  const { player, frames } = rig(currentProject().sources, undefined, FRAMES);
  const session = new WatchSession(player, from);
  stop = session.start();
  const shown = () => `${session.rally?.id} of ${session.state.entries.length}`;
  const seconds = () => [...new Set(frames().map((frame) => Math.floor(frame / 1000)))];
  return { session, shown, seconds, isPlaying: () => player.store.getState().playing };
}

const wait = (ms: number) => vi.advanceTimersByTimeAsync(ms);
const toast = () => useToast.getState().toast;
const idsOf = (test: (clip: Clip) => unknown) =>
  currentProject()
    .clips.filter(test)
    .map(({ id }) => id);
const starred = () => idsOf((own) => own.starred);

beforeEach(async () => {
  await attach();
  vi.useFakeTimers();
});
afterEach(() => {
  stop();
  closeProject();
  dismissToast();
  vi.useRealTimers();
});

describe('Watch', () => {
  const STAR = { starred: true };

  it("plays the filter's rallies from the given clip on, and nothing else", async () => {
    const clips = [clip(1, STAR), clip(2), clip(3, STAR), clip(4), clip(5, STAR)];
    const { session, shown, seconds } = watch(clips, { from: 'c2', starred: true });
    await wait(10_000);
    expect(seconds()).toEqual([30, 31, 32, 33, 50, 51, 52, 53]);
    expect([shown(), session.state.ended]).toEqual(['c5 of 3', true]);
    session.step(-1);
    expect([shown(), session.state.ended, session.player.timeMs]).toEqual([
      'c5 of 3',
      false,
      50_000,
    ]);
  });

  it('keeps a rally that loses its star under that filter, until the list is watched again', async () => {
    const { session, shown, isPlaying } = watch([clip(1, STAR), clip(2, STAR)], STAR);
    await wait(1000);
    pressMark(session, 'star');
    await wait(1000);
    expect([starred(), shown(), isPlaying()]).toEqual([['c2'], 'c1 of 2', true]);
    session.restart();
    expect(shown()).toBe('c2 of 1');
  });

  it('gives a late star and tag to the rally that just ended, says so, and can move them on', async () => {
    const { session, shown } = watch([clip(1), clip(2)]);
    await wait(5200);
    expect(shown()).toBe('c2 of 2');
    pressMark(session, MAYA);
    await wait(LATE_PRESS_MS - 100);
    pressMark(session, 'star');
    expect([starred(), idsOf((own) => own.tags.length)]).toEqual([['c1'], ['c1']]);
    expect(toast()?.message).toBe('Starred the rally that just ended.');
    toast()?.action?.onPress();
    expect(starred()).toEqual(['c2']);
    undo();
    expect(starred()).toEqual(['c1']);
  });

  it('never takes a star away by a late press, and counts none as late after a swipe', async () => {
    const { session } = watch([clip(1, STAR), clip(2), clip(3), clip(4)]);
    await wait(4500);
    pressMark(session, 'star');
    expect([starred(), toast()?.message]).toEqual([
      ['c1', 'c2'],
      'Starred the rally that has just begun.',
    ]);
    session.step(1);
    session.step(1);
    pressMark(session, 'star');
    expect([starred(), toast()]).toEqual([['c1', 'c2', 'c4'], null]);
  });

  it('waits while a note is typed, on the rally that it was meant for', async () => {
    const { session, shown, isPlaying } = watch([clip(1), clip(2)]);
    await wait(4500);
    session.openSheet('note');
    await wait(20_000);
    expect([session.state.sheet?.clipId, shown(), isPlaying()]).toEqual(['c1', 'c1 of 2', false]);
    session.release();
    await wait(2000);
    expect([shown(), isPlaying()]).toEqual(['c2 of 2', true]);
    pressMark(session, 'star');
    expect(starred()).toEqual(['c2']);
  });

  it('plays rallies as an analysis brings them, also after waiting at the end', async () => {
    const { session, shown, seconds } = watch([]);
    await wait(1000);
    record({ clips: [clip(1)] });
    await wait(2000);
    record({ clips: [clip(1), clip(2)] });
    await wait(8000);
    expect([shown(), session.state.ended]).toEqual(['c2 of 2', true]);
    record({ clips: [clip(1), clip(2), clip(3), clip(4)] });
    await wait(1000);
    expect([shown(), session.state.ended]).toEqual(['c3 of 4', false]);
    // The finished analysis finds that it was no rally.
    record({ clips: [clip(1), clip(2), clip(4)] });
    await wait(500);
    expect(shown()).toBe('c4 of 3');
    expect(seconds().filter((second) => second > 0)).toEqual([
      10, 11, 12, 13, 20, 21, 22, 23, 30, 40,
    ]);
  });

  it('stays at its end when the last rally is tagged there', async () => {
    const { session, isPlaying } = watch([clip(1)]);
    await wait(5000);
    pressMark(session, MAYA);
    expect([session.state.ended, isPlaying(), idsOf((own) => own.tags.length)]).toEqual([
      true,
      false,
      ['c1'],
    ]);
  });

  it("stores a spotlight on the frame shown, with its player's tag, as one step", async () => {
    const { session, isPlaying } = watch([clip(1)]);
    await wait(2000);
    spotlight.beginSpotlight(session);
    await session.player.stepFrames(1);
    const matchMs = session.player.timeMs;
    spotlight.changeSpotlight(session, { point: { x: 0.2, y: 0.7 }, player: MAYA });
    spotlight.saveSpotlight(session);
    expect(FRAMES).toContain(matchMs);
    expect(session.rally).toMatchObject({
      tags: [MAYA],
      spotlights: [{ x: 0.2, y: 0.7, matchMs, player: MAYA }],
    });
    expect(isPlaying()).toBe(true);
    spotlight.beginSpotlight(session);
    expect(session.state.spotlight).toEqual({ point: null, player: MAYA });
    undo();
    expect(session.rally).toMatchObject({ tags: [], spotlights: [] });
  });
});
