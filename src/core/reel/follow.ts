import { STEP_MS, type MatchFeatures } from '../detection/types';
import { clamp, interpolate, quantile } from '../maths';
import type { Area, Point } from '../project';
import type { Sliced } from '../slices';
import type { Span } from '../span';
import { findingAction, type Whereabouts } from './action';
import { MIDDLE, type Crop } from './items';

export type Following = Pick<Crop, 'zoom' | 'centreAt'>;

export interface Subject {
  /** What the reel shows, and the part of it in which the ball is live. */
  readonly span: Span;
  readonly play: Span;
  readonly court: Area | null;
  /** The window's share of the picture's width, before any zoom. */
  readonly widest: number;
  /** The user asked to zoom in. */
  readonly isClose: boolean;
}

/** The window's share of the picture's height: what a vertical reel may take by itself, and when zoomed. */
const HEIGHTS = {
  vertical: { least: 0.68, most: 1 },
  closeVertical: { least: 0.52, most: 0.75 },
  closeWide: { least: 0.55, most: 0.8 },
};
/** "Zoom in" may cut this far into what the play needs, since the window moves to make up for it. */
const CLOSE_SHARE = 0.8;
/** Room above the heads or the ball, and below the feet, as a share of the picture's height. */
const MARGIN = 0.04;
/** The window is opened by this factor at a time until it loses no more of the ball than `BALL_LOSS`. */
const [OPENING, BALL_LOSS] = [1.1, 0.02];

/** The ball leads, and the players' motion takes over only where no ball is seen for a while. */
const MOTION_WEIGHT = 0.08;
/** Keeps the window in the middle of the court when nothing moves at all. */
const REST_WEIGHT = 0.002;
/** How far from the window's centre the ball may go, in half-sides, before it pulls the window. */
const SLACK = { across: 0.7, down: 0.86 };
/** Smoothing, in steps: first an unhurried path, then short corrections that keep the ball in view. */
const [GLIDE, CORRECTIONS, SETTLE] = [7, [4, 2.5, 2], 1];
/** A window that holds this much of the players' width stays on them, and drifts only so far with the ball. */
const [HOLDS_ALL, DRIFT] = [0.7, 0.4];

/** Where a ball is seen but nobody moves, the players are taken to be where they usually are. */
const USUAL_PLAYERS = { across: [0.15, 0.85], down: [0.45, 0.8], middle: 0.6 } as const;

/** A Gaussian average. It looks ahead as well as back, so the window never trails the play. */
function smooth(values: readonly number[], sigma: number, weights?: readonly number[]): number[] {
  const reach = Math.ceil(3 * sigma);
  const bell = Array.from({ length: reach + 1 }, (_, away) => Math.exp(-0.5 * (away / sigma) ** 2));
  return values.map((_, centre) => {
    let sum = 0;
    let total = 0;
    const last = Math.min(values.length - 1, centre + reach);
    for (let at = Math.max(0, centre - reach); at <= last; at++) {
      const weight = (bell[Math.abs(at - centre)] ?? 0) * (weights?.[at] ?? 1);
      sum += weight * (values[at] ?? 0);
      total += weight;
    }
    return sum / total;
  });
}

/** Each value becomes the strongest pull up, plus the strongest pull down, within `reach` steps. */
const widened = (pulls: readonly number[], reach: number): number[] =>
  pulls.map((_, step) => {
    const near = pulls.slice(Math.max(0, step - reach), step + reach + 1);
    return Math.max(0, ...near) + Math.min(0, ...near);
  });

/** Bends a path along one axis so that the ball stays in a window of this `side`. */
function holding(ball: readonly number[], start: number[], side: number, slack: number): number[] {
  const reach = (slack * side) / 2;
  const inside = (centre: number): number => clamp(centre, side / 2, 1 - side / 2);
  let path = start.map(inside);
  for (const sigma of CORRECTIONS) {
    const pulls = path.map((centre, step) => {
      const at = ball[step] ?? NaN;
      return Number.isNaN(at) ? 0 : inside(clamp(centre, at - reach, at + reach)) - centre;
    });
    // Smoothing alone would flatten a short pull, such as the top of a high ball, to nothing.
    const moves = smooth(widened(pulls, Math.floor(sigma)), sigma);
    path = path.map((centre, step) => inside(centre + (moves[step] ?? 0)));
  }
  return smooth(path, SETTLE);
}

const middleOf = (court: Area | null): Point =>
  court ? { x: court.x + court.width / 2, y: court.y + court.height / 2 } : MIDDLE;

/** An unhurried path after the ball, or after the players where it is not seen. */
function glide({ ball, busiest }: Whereabouts, restX: number): number[] {
  const targets = busiest.map(({ x, amount }, step) => {
    const seen = ball.x[step] ?? NaN;
    if (!Number.isNaN(seen)) return { x: seen, weight: 1 };
    const weight = MOTION_WEIGHT * amount + REST_WEIGHT;
    return { x: x + ((restX - x) * REST_WEIGHT) / weight, weight };
  });
  return smooth(
    targets.map(({ x }) => x),
    GLIDE,
    targets.map(({ weight }) => weight),
  );
}

/** The crop where nothing is known of the play. */
export function unfollowed({ court, isClose }: Pick<Subject, 'court' | 'isClose'>): Following {
  return { zoom: isClose ? 1.5 : 1, centreAt: () => middleOf(court) };
}

function* following(features: MatchFeatures, subject: Subject): Sliced<Following> {
  const { span, play, court, widest, isClose } = subject;
  const action = yield* findingAction(features, span, play, court);
  const { firstStep, ball, players = USUAL_PLAYERS } = action;
  if (!action.players && ball.x.every(Number.isNaN)) return unfollowed(subject);

  // The window rests on the players and the lower flights, and tilts up for a high ball. It has to
  // be tall enough that even then the players stay in it.
  const heights = ball.y.filter((y) => !Number.isNaN(y));
  const [[heads, feet], [left, right]] = [players.down, players.across];
  const highest = (share: number): number =>
    Math.min(heads, heights.length ? quantile(heights, share) : heads - 2 * MARGIN) - MARGIN;
  const [top, bottom] = [highest(0.5), feet + MARGIN];
  const tall = Math.max(bottom - top, players.middle + 2 * MARGIN - highest(0.02));
  const wide = widest < 1 ? 0 : right - left + MARGIN;
  const { least, most } =
    HEIGHTS[isClose ? (widest < 1 ? 'closeVertical' : 'closeWide') : 'vertical'];
  const needed = Math.max(tall * (isClose && widest < 1 ? CLOSE_SHARE : 1), wide * CLOSE_SHARE);

  const gliding = glide(action, middleOf(court).x);
  function pathsFor(height: number): { height: number; x: number[]; y: number[]; lost: number } {
    const width = widest * height;
    const restX = widest === 1 && width >= HOLDS_ALL * (right - left) ? (left + right) / 2 : null;
    const startX = gliding.map((x) => (restX === null ? x : restX + DRIFT * (x - restX)));
    const x = holding(ball.x, startX, width, SLACK.across);
    // Most of any spare height goes above the players, where the ball will want it.
    const spare = height - (bottom - top);
    const restY = (top + bottom) / 2 - Math.max(0, spare) / 4;
    const highestY = Math.min(restY, players.middle + MARGIN - height / 2);
    const reachable = ball.y.map((at) => Math.max(at, highestY - (SLACK.down * height) / 2));
    const y = holding(
      reachable,
      gliding.map(() => restY),
      height,
      SLACK.down,
    );
    const isOff = (at = NaN, centre = NaN, side = 0): boolean => Math.abs(at - centre) > side / 2;
    const outside = x.filter(
      (_, n) => isOff(ball.x[n], x[n], width) || isOff(ball.y[n], y[n], height),
    );
    return { height, x, y, lost: outside.length / (heights.length || 1) };
  }

  let paths = pathsFor(clamp(needed, least, most));
  const allowedLoss = BALL_LOSS + (paths.lost > BALL_LOSS ? pathsFor(most).lost : 0);
  while (paths.lost > allowedLoss && paths.height < most) {
    yield;
    paths = pathsFor(Math.min(most, paths.height * OPENING));
  }
  // Enlarging by a hair would only blur.
  const { height, x, y } = paths.height > 0.95 ? pathsFor(1) : paths;
  return {
    zoom: 1 / height,
    centreAt(matchMs) {
      const step = matchMs / STEP_MS - firstStep;
      return { x: interpolate(x, step), y: interpolate(y, step) };
    },
  };
}

const followed = new WeakMap<MatchFeatures, Map<string, Following>>();

/** How far to zoom in on a rally, and where to look as it goes on. It is memoised. */
export function* followingPlay(features: MatchFeatures, subject: Subject): Sliced<Following> {
  const known = followed.get(features) ?? new Map<string, Following>();
  followed.set(features, known);
  const key = JSON.stringify(subject);
  const result = known.get(key) ?? (yield* following(features, subject));
  known.set(key, result);
  return result;
}
