import type { CuedStretch } from './cues';
import { beatsIn } from './footage';
import { sigmoid } from './maths';
import { excerpt, runNetwork, type Network, type Series } from './network';
import type { Rally } from './types';

/** From just before the toss to the attack: the serve, and whose half the next touches are in. */
const BEFORE = beatsIn(1);
const WINDOW = beatsIn(7);
/** The beat of the window at which the network gives its answer. */
export const SERVE_ANSWER_BEAT = beatsIn(3);

/** Log odds. */
export interface ServeOdds {
  readonly sideView: number;
  readonly near: number;
  readonly left: number;
}

export const serveWindow = (ball: Series, tossBeat: number): Series =>
  excerpt(ball, tossBeat - BEFORE, WINDOW);

/** Null when no ball was seen. */
export function serveOddsAt(
  network: Network,
  { ball }: CuedStretch,
  tossBeat: number,
): ServeOdds | null {
  const window = serveWindow(ball, tossBeat);
  if (window.values.every((value) => value === 0)) return null;
  const [sideView = 0, near = 0, left = 0] = excerpt(
    runNetwork(network, window),
    SERVE_ANSWER_BEAT,
    1,
  ).values;
  return { sideView, near, left };
}

/** The camera stays put, so all of a recording's serves vote on where it stands. */
export const isSideView = (serves: readonly (ServeOdds | null)[]): boolean =>
  serves.reduce((sum, serve) => sum + Math.tanh((serve?.sideView ?? 0) / 4), 0) > 0;

/** The confidence is the chance that the side is right, so never under a half. */
export function serveFrom(odds: ServeOdds | null, sideView: boolean): Rally['serve'] {
  if (!odds) return null;
  const lead = sideView ? odds.left : odds.near;
  const sides = sideView ? (['left', 'right'] as const) : (['near', 'far'] as const);
  return { side: sides[lead > 0 ? 0 : 1], confidence: sigmoid(Math.abs(lead)) };
}
