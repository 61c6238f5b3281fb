import type { KeyActions } from '../keys/actions';
import { RATES, type Player } from './player';

const SHUTTLE_RATES = [1, 2, 4];
const REWIND_EVERY_MS = 50;

interface Rewinding {
  rate: number;
  readonly timer: ReturnType<typeof setInterval>;
}
const rewinding = new WeakMap<Player, Rewinding>();

const above = (rates: readonly number[], rate: number): number =>
  rates.find((faster) => faster > rate) ?? rate;

function stopRewind(player: Player): boolean {
  const running = rewinding.get(player);
  if (!running) return false;
  clearInterval(running.timer);
  rewinding.delete(player);
  player.endScrub();
  return true;
}

/** No decoder plays backwards, so this scrubs. It ends as soon as anything else moves the player. */
function rewind(player: Player): void {
  const running = rewinding.get(player);
  if (running) {
    running.rate = above(SHUTTLE_RATES, running.rate);
    return;
  }
  player.scrub(player.timeMs);
  let atMs = player.timeMs;
  const started: Rewinding = {
    rate: 1,
    timer: setInterval(() => {
      const { timeMs, playing, shown } = player.store.getState();
      const ours = timeMs === atMs && !playing && shown !== null;
      if (ours) player.skip(-REWIND_EVERY_MS * started.rate);
      if (ours && player.timeMs < atMs) atMs = player.timeMs;
      else stopRewind(player);
    }, REWIND_EVERY_MS),
  };
  rewinding.set(player, started);
}

/** The keys that every screen with a player has. */
export function playerKeys(player: Player): KeyActions {
  const state = player.store.getState;
  const stopping = (act: () => unknown) => (): void => {
    stopRewind(player);
    act();
  };
  return {
    toggle: () => stopRewind(player) || player.toggle(),
    rewind: () => rewind(player),
    pause: stopping(() => player.pause()),
    forward: stopping(() => {
      player.setRate(state().playing ? above(SHUTTLE_RATES, state().rate) : 1);
      player.play();
    }),
    slower: () => player.setRate(RATES.filter((rate) => rate < state().rate).at(-1) ?? RATES[0]),
    faster: () => player.setRate(above(RATES, state().rate)),
    frameBack: stopping(() => player.stepFrames(-1)),
    frameOn: stopping(() => player.stepFrames(1)),
    skipBack: () => player.skip(-1000),
    skipOn: () => player.skip(1000),
    leapBack: () => player.skip(-10_000),
    leapOn: () => player.skip(10_000),
  };
}
