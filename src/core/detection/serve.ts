import { BALL_CUES, METRES_A_UNIT, UNSIGNED_BALL_CUES } from './ball-cues';
import type { CuedStretch } from './cues';
import { beatsIn } from './footage';
import { meanOver, sigmoid } from './maths';
import { column, excerpt, runNetwork, type Network, type Series } from './network';
import type { Rally } from './types';

/** From just before the toss to the attack: the serve, and whose half the next touches are in. */
const BEFORE = beatsIn(1.6);
const WINDOW = beatsIn(7.6);
/** The beat of the window at which the network gives its answer. */
export const SERVE_ANSWER_BEAT = beatsIn(3.6);

/**
 * A serve that crosses the picture is seen from a side or a corner, which the network can confuse.
 * Left and right serve for both, and near and far only for a corner, so doubt goes to the side.
 */
const CROSSING = { seconds: 2.4, metres: 10, odds: 3 };

function crossesPicture(window: Series): boolean {
  const speeds = column(window, BALL_CUES.indexOf('speedRight'));
  const speed = METRES_A_UNIT * meanOver(speeds, BEFORE, BEFORE + beatsIn(CROSSING.seconds));
  return Math.abs(speed) * CROSSING.seconds >= CROSSING.metres;
}

/** Log odds. */
export interface ServeOdds {
  readonly sideView: number;
  readonly near: number;
  readonly left: number;
}

export const serveWindow = (ball: Series, tossBeat: number): Series =>
  excerpt(ball, tossBeat - BEFORE, WINDOW);

/** The mean of the picture's answer and its mirror image's. Null when no ball was seen. */
export function serveOddsAt(
  network: Network,
  { ball }: CuedStretch,
  tossBeat: number,
): ServeOdds | null {
  const window = serveWindow(ball, tossBeat);
  if (window.values.every((value) => value === 0)) return null;
  const values = window.values.map((value, index) =>
    index % window.width < UNSIGNED_BALL_CUES ? value : -value,
  );
  const [plain, mirrored] = [window, { ...window, values }].map(
    (input) => excerpt(runNetwork(network, input), SERVE_ANSWER_BEAT, 1).values,
  ) as [Float32Array, Float32Array];
  return {
    sideView: (plain[0]! + mirrored[0]!) / 2 + (crossesPicture(window) ? CROSSING.odds : 0),
    near: (plain[1]! + mirrored[1]!) / 2,
    left: (plain[2]! - mirrored[2]!) / 2,
  };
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
