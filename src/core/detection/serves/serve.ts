import { framesIn } from '../footage';
import { sigmoid } from '../../maths';
import { atOnce } from '../../slices';
import { column, excerpt, runNetwork, type Network, type Series } from '../network';
import { columnOf, PLAY_FEATURES } from '../rallies/ball-features';
import type { Rally } from '../types';

/** From before the first flight to the attack: the serve, and whose half the next touches are in. */
const BEFORE = framesIn(2);
const WINDOW = framesIn(7.6);
const LATEST_FIRST_FLIGHT = framesIn(5);
/** The frame of the window at which the network gives its answer. */
export const SERVE_ANSWER_FRAME = framesIn(3.6);

export interface ServeLogits {
  readonly sideView: number;
  readonly near: number;
  readonly left: number;
}

/** The window is set by the rally's first flight, since the time of an unseen toss is a guess. */
export function serveWindow(ball: Series, tossFrame: number): Series {
  const inAir = column(excerpt(ball, tossFrame, LATEST_FIRST_FLIGHT), columnOf('inAir'));
  const firstFlight =
    tossFrame +
    Math.max(
      0,
      inAir.findIndex((share) => share >= 0.4),
    );
  return excerpt(ball, firstFlight - BEFORE, WINDOW);
}

/** The mean of the picture's answer and its mirror image's. Null when no ball was seen. */
export function serveLogitsAt(
  network: Network,
  ball: Series,
  tossFrame: number,
): ServeLogits | null {
  const window = serveWindow(ball, tossFrame);
  if (column(window, columnOf('seen')).every((seen) => seen === 0)) return null;
  const values = window.values.map((value, index) =>
    index % window.width < PLAY_FEATURES ? value : -value,
  );
  const [plain, mirrored] = [window, { ...window, values }].map(
    (input) => excerpt(atOnce(runNetwork(network, input)), SERVE_ANSWER_FRAME, 1).values,
  ) as [Float32Array, Float32Array];
  return {
    sideView: (plain[0]! + mirrored[0]!) / 2,
    near: (plain[1]! + mirrored[1]!) / 2,
    left: (plain[2]! - mirrored[2]!) / 2,
  };
}

/** The camera stays put, so all of a recording's serves vote on where it stands. */
export const isSideView = (serves: readonly (ServeLogits | null)[]): boolean =>
  serves.reduce((sum, serve) => sum + Math.tanh((serve?.sideView ?? 0) / 4), 0) > 0;

/** The confidence is the chance that the side is right, so never under a half. */
export function serveFrom(logits: ServeLogits | null, sideView: boolean): Rally['serve'] {
  if (!logits) return null;
  const lead = sideView ? logits.left : logits.near;
  const sides = sideView ? (['left', 'right'] as const) : (['near', 'far'] as const);
  return { side: sides[lead > 0 ? 0 : 1], confidence: sigmoid(Math.abs(lead)) };
}

/** A span drawn by hand starts only roughly at the toss. Null when it lies outside the logits. */
export function likeliestToss(toss: Float32Array, from: number, to: number): number | null {
  const costPerFrame = 0.5 / framesIn(1);
  let [best, most]: [number | null, number] = [null, -Infinity];
  for (let frame = Math.max(0, from - framesIn(1)); frame < Math.min(to, toss.length); frame++) {
    const score = toss[frame]! - costPerFrame * Math.abs(frame - from);
    if (score > most) [best, most] = [frame, score];
  }
  return best;
}
