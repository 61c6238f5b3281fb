import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { ReelEntry } from '../../../core/reel/entries';
import type { ReelPlan } from '../../../core/reel/plan';
import { engine } from '../../platform/engine';
import { followPlayback } from '../../state/playback';
import type { Clock } from '../clock';
import { entryIn } from './moments';
import { ReelPlayer } from './reel-player';

/** One player for the life of a screen, which follows the plan as it changes. */
export function useReelPlayer(plan: ReelPlan | null): ReelPlayer {
  const [player] = useState(() => new ReelPlayer(engine));
  useEffect(() => player.setPlan(plan), [player, plan]);
  useEffect(() => followPlayback(player.store), [player]);
  return player;
}

export const useShownPlan = (player: ReelPlayer): ReelPlan | null =>
  useStore(player.reel, (state) => state.plan);

/** Something that depends on both the plan and the playhead. It must be a stored or a primitive value. */
export function useAtPlayhead<T>(
  player: ReelPlayer,
  select: (plan: ReelPlan | null, reelMs: number) => T,
): T {
  const plan = useShownPlan(player);
  return useSyncExternalStore(player.store.subscribe, () => select(plan, player.timeMs));
}

/** The rally at the playhead. */
export const useShownEntry = (player: ReelPlayer): ReelEntry | undefined =>
  useAtPlayhead(player, entryIn);

const same = (timeMs: number): number => timeMs;

/** For the controls, which take a player's time for a match's unless they are given a clock. */
export function useReelClock(player: ReelPlayer): Clock {
  const durationMs = useShownPlan(player)?.durationMs ?? 0;
  return useMemo(() => ({ durationMs, fromMatch: same, toMatch: same }), [durationMs]);
}
