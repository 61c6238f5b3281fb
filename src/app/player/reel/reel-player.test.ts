import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { fileOf, NTSC, rig } from '../../../../test/support/player-rig';
import { projectWith } from '../../../../test/support/projects';
import type { Project } from '../../../core/project';
import { planReel, type ReelPlan } from '../../../core/reel/plan';
import { specOfPicks } from '../../../core/reel/spec';
import type { Sources } from '../../../core/source';
import { setSpotlight } from '../../../core/timeline/annotations';
import { ReelPlayer } from './reel-player';

const wait = (ms: number) => vi.advanceTimersByTimeAsync(ms);
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const FILES: Sources = [fileOf('a'), fileOf('b')];
const [A, B] = FILES.map((file): Project => ({
  ...projectWith([1.01, 2.5], [6.02, 7.5]),
  ...{ id: file.uri, sources: [file], paddingBeforeMs: 0, paddingAfterMs: 0, mergeGapMs: 0 },
})) as [Project, Project];
const TITLE = { heading: 'Maya', number: '', lines: [] };

/** Picks such as "b2": the second rally of match b. */
function planOf(picks: string, a = A, title: typeof TITLE | null = null): ReelPlan {
  const rallies = picks.split(' ').map(([id, n]) => ({ projectId: id!, clipId: `c${n}` }));
  return planReel([a, B], specOfPicks([a, B], rallies, {}, title));
}

function playing(plan: ReelPlan) {
  const { player, ...seen } = rig(FILES, undefined, NTSC, (engine) => new ReelPlayer(engine));
  (player as ReelPlayer).setPlan(plan);
  return { player: player as ReelPlayer, ...seen };
}

/** As the rig numbers them: those of match b follow those of match a. */
const framesOf = (match: 0 | 1, startMs: number, endMs: number): number[] =>
  NTSC.filter((time) => startMs <= time && time < endMs).map((time) => time + match * 10_010);

it('shows every frame of rallies from two matches in any order, and no other', async () => {
  const { player, frames, seen } = playing(planOf('b2 a2 a1 b1'));
  player.play();
  await wait(8000);
  expect(frames()).toEqual([
    ...framesOf(1, 6020, 7500),
    ...framesOf(0, 6020, 7500),
    ...framesOf(0, 1010, 2500),
    ...framesOf(1, 1010, 2500),
  ]);
  const waits = seen.slice(2).map(({ at }, n) => at - seen[n + 1]!.at);
  expect(Math.max(...waits)).toBeLessThan(3 * 33);
  expect(player.store.getState()).toMatchObject({ ended: true, timeMs: 2 * (1490 + 1480) - 1 });
});

it('stands still for a second at a spotlight, and then goes on from that frame', async () => {
  const ringed = setSpotlight(A, 'c1', { x: 0.5, y: 0.5, matchMs: 2002, player: null });
  const { player, frames, seen } = playing(planOf('a1', ringed));
  player.play();
  await wait(4000);
  expect(frames()).toEqual(framesOf(0, 1010, 2500));
  const held = seen.findIndex(({ frame }) => frame === 2002);
  const heldMs = seen[held + 1]!.at - seen[held]!.at;
  expect(heldMs).toBeGreaterThan(900);
  expect(heldMs).toBeLessThan(1150);
});

it('keeps its place when the order changes or a card is added, and moves on if its rally goes', async () => {
  const { player, frames } = playing(planOf('a1 a2 b1'));
  player.seek(1490 + 486);
  await wait(500);
  const shown = frames().at(-1);
  player.setPlan(planOf('a2 b1 a1'));
  await wait(500);
  expect([player.timeMs, frames().at(-1)]).toEqual([486, shown]);
  player.setPlan(planOf('a2 b1 a1', A, TITLE));
  await wait(500);
  expect([player.timeMs, frames().at(-1)]).toEqual([3486, shown]);
  player.setPlan(planOf('a1 b1'));
  await wait(500);
  expect([player.timeMs, frames().at(-1)]).toEqual([1490, framesOf(1, 1010, 2500)[0]]);
});

it('plays a rally that was asked for before its plan had come', async () => {
  const { player, frames } = playing(planOf('a1'));
  await wait(500);
  player.playRally({ projectId: 'b', clipId: 'c2' });
  player.setPlan(planOf('b1 b2'));
  await wait(3000);
  expect(frames().slice(1)).toEqual(framesOf(1, 6020, 7500));
});
