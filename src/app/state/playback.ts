import type { StoreApi } from 'zustand';

type PlayerStore = Pick<StoreApi<{ readonly playing: boolean }>, 'getState'>;

const players = new Set<PlayerStore>();

/** Lets background work know when this player plays, until the returned function is called. */
export function followPlayback(player: PlayerStore): () => void {
  players.add(player);
  return () => void players.delete(player);
}

export const isVideoPlaying = (): boolean =>
  [...players].some((player) => player.getState().playing);
