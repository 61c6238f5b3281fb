import { useEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Sources } from '../../core/source';
import type { Span } from '../../core/span';
import { engine } from '../platform/engine';
import { followPlayback } from '../state/playback';
import { FrameIndex } from './frame-index';
import { Player, type PlayerState } from './player';

/** A player of the whole match, or of `spans` alone. It holds no decoder until a view shows it. */
export function usePlayer(sources: Sources, spans?: readonly Span[]): Player {
  const player = useMemo(() => new Player(sources, new FrameIndex(sources, engine)), [sources]);
  useEffect(() => followPlayback(player.store), [player]);
  useEffect(() => {
    if (spans) player.setSpans(spans);
  }, [player, spans]);
  return player;
}

/** `timeMs` changes with every frame, so select something coarser where that will do. */
export const usePlayerState = <T>(player: Player, select: (state: PlayerState) => T): T =>
  useStore(player.store, select);

/** A number that follows the player without rendering anything again. `select` must be stable. */
export function usePlayerValue(
  player: Player,
  select: (state: PlayerState) => number,
): SharedValue<number> {
  const value = useSharedValue(select(player.store.getState()));
  useEffect(() => {
    value.set(select(player.store.getState()));
    return player.store.subscribe((state) => value.set(select(state)));
  }, [player, select, value]);
  return value;
}

const timeOf = (state: PlayerState): number => state.timeMs;

export const usePlayhead = (player: Player): SharedValue<number> => usePlayerValue(player, timeOf);
