import type { StoreApi } from 'zustand';
import { clamp } from '../../core/maths';

type PlayerStore = Pick<StoreApi<{ readonly playing: boolean }>, 'getState'>;

/** Someone who reviews pauses often, and work that is begun in each pause would only be stopped again. */
const SHORT_PAUSE_MS = 10_000;
/** A decoder has threads of its own, so one worker keeps more than one core busy. */
const CORES_FOR_EACH_WORKER = 4;

const players = new Set<PlayerStore>();
let lastPlayingAt = -Infinity;

/** Lets background work know when this player plays, until the returned function is called. */
export function followPlayback(player: PlayerStore): () => void {
  players.add(player);
  return () => void players.delete(player);
}

/**
 * How many of its `workers` an analysis may use just now. Decoding takes every core that it is
 * given, which would make a playing video stutter. An analysis asks several times a second.
 */
export function workersBesidePlayback(workers: number): number {
  if ([...players].some((player) => player.getState().playing)) lastPlayingAt = Date.now();
  if (!players.size || Date.now() - lastPlayingAt > SHORT_PAUSE_MS) return workers;
  // A phone does not tell its cores.
  const cores = globalThis.navigator?.hardwareConcurrency ?? 1;
  return clamp(Math.floor(cores / CORES_FOR_EACH_WORKER), 1, workers);
}
