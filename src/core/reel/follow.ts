import { GRID_CELLS, GRID_COLUMNS, motion } from '../detection/features/rows';
import { STEP_MS, type MatchFeatures } from '../detection/types';
import { stepsOf, trackWithin } from '../highlights/measure';
import { clamp, interpolate } from '../maths';
import type { Area } from '../project';
import type { Span } from '../span';
import type { Crop } from './items';

/** The ball leads, and the players' motion takes over only where no ball is seen for a while. */
const MOTION_WEIGHT = 0.08;
/** Keeps the window in the middle of the court when nothing moves at all. */
const REST_WEIGHT = 0.002;
/** How far from the window's centre the ball may go, in half-widths, before it pulls the window. */
const SLACK = 0.6;
/** Smoothing, in steps: first an unhurried path, then short corrections that keep the ball in view. */
const [GLIDE, CORRECTION] = [7, 2.5];
const CORRECTIONS = 4;

/** A Gaussian average. It looks ahead as well as back, so the window never trails the play. */
function smooth(values: readonly number[], sigma: number, weights?: readonly number[]): number[] {
  const reach = Math.ceil(3 * sigma);
  const bell = Array.from({ length: reach + 1 }, (_, away) => Math.exp(-0.5 * (away / sigma) ** 2));
  return values.map((_, centre) => {
    let [sum, total] = [0, 0];
    const last = Math.min(values.length - 1, centre + reach);
    for (let at = Math.max(0, centre - reach); at <= last; at++) {
      const weight = (bell[Math.abs(at - centre)] ?? 0) * (weights?.[at] ?? 1);
      sum += weight * (values[at] ?? 0);
      total += weight;
    }
    return sum / total;
  });
}

/** Where the players move, weighted so that the busiest cells count most. */
function busiest(picture: Uint8Array, step: number, court: Area): { x: number; weight: number } {
  let [sum, total] = [0, 0];
  for (let cell = 0; cell < GRID_CELLS; cell++) {
    const x = ((cell % GRID_COLUMNS) + 0.5) / GRID_COLUMNS;
    if (x < court.x || x > court.x + court.width) continue;
    const amount = motion(picture, step, cell) ** 2;
    sum += amount * x;
    total += amount;
  }
  const weight = MOTION_WEIGHT * Math.min(1, total * 4);
  const rest = court.x + court.width / 2;
  const x = total ? (weight * (sum / total) + REST_WEIGHT * rest) / (weight + REST_WEIGHT) : rest;
  return { x, weight: weight + REST_WEIGHT };
}

export const UNFOLLOWED_ZOOM = 1.5;
export type Following = Pick<Crop, 'zoom' | 'centreAt'>;

export function followPlay(
  features: MatchFeatures,
  {
    span,
    court,
    widest,
    isClose,
  }: { span: Span; play: Span; court: Area | null; widest: number; isClose: boolean },
): Following {
  const zoom = isClose ? UNFOLLOWED_ZOOM : 1;
  const half = widest / zoom / 2;
  const [first] = stepsOf(features, span);
  const ball = Array.from(trackWithin(features, span, court).x);
  const targets = ball.map((x, step) =>
    Number.isNaN(x)
      ? busiest(features.picture, first + step, court ?? { x: 0, y: 0, width: 1, height: 1 })
      : { x, weight: 1 },
  );
  let path = smooth(
    targets.map(({ x }) => x),
    GLIDE,
    targets.map(({ weight }) => weight),
  );
  for (let pass = 0; pass < CORRECTIONS; pass++) {
    const pulled = path.map((centre, step) => {
      const x = ball[step] ?? NaN;
      const near = Number.isNaN(x) ? centre : clamp(centre, x - SLACK * half, x + SLACK * half);
      return clamp(near, half, 1 - half);
    });
    path = smooth(pulled, CORRECTION);
  }
  return {
    zoom,
    centreAt: (matchMs) => ({
      x: path.length ? interpolate(path, matchMs / STEP_MS - first) : 0.5,
      y: 0.5,
    }),
  };
}
