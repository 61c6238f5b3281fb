import { GRID_COLUMNS, GRID_ROWS, motion } from '../detection/features/rows';
import type { MatchFeatures } from '../detection/types';
import { stepsOf, trackingWithin } from '../highlights/measure';
import { weightedQuantile } from '../maths';
import type { Area } from '../project';
import { inBatches, type Sliced } from '../slices';
import type { Span } from '../span';

/** From the least to the most, in shares of the picture. */
export type Extent = readonly [from: number, to: number];

/** Where things happen in the picture during one rally. Lists have a value for each step. */
export interface Whereabouts {
  readonly firstStep: number;
  /** NaN where no ball is in play, or none is seen. */
  readonly ball: { readonly x: readonly number[]; readonly y: readonly number[] };
  /** The middle of the players' motion, and how much there is of it, from 0 to 1. */
  readonly busiest: readonly { readonly x: number; readonly amount: number }[];
  /** What the players cover in the whole rally, and the height of their hips. Absent if nothing moves. */
  readonly players?: { readonly across: Extent; readonly down: Extent; readonly middle: number };
}

/** The toss comes a little before a rally's start, and the ball bounces on after its end. */
const AROUND_PLAY_MS = 600;
/** The share of all motion that may lie beyond each side of the players: passers-by, the ball, noise. */
const STRAY = { side: 0.06, top: 0.08, bottom: 0.1 };
const STEPS_A_PAUSE = 100;

/** The extent of a profile, whose cells divide the picture evenly, less a share at each end. */
function extentOf(profile: readonly number[], before: number, after: number): Extent {
  // Each cell is divided further, as if its motion were spread evenly over it.
  const parts = 4 * profile.length;
  const places = Array.from({ length: parts }, (_, n) => ({
    value: (n + 0.5) / parts,
    weight: profile[n >> 2] ?? 0,
  }));
  return [weightedQuantile(places, before), weightedQuantile(places, 1 - after)];
}

/** `span` is what the reel shows, and `play` the part of it in which the ball is live. */
export function* findingAction(
  features: MatchFeatures,
  span: Span,
  play: Span,
  court: Area | null,
): Sliced<Whereabouts> {
  const [firstStep, endStep] = stepsOf(features, span);
  const [liveFrom, liveTo] = stepsOf(features, {
    startMs: play.startMs - AROUND_PLAY_MS,
    endMs: play.endMs + AROUND_PLAY_MS,
  });
  const isLive = (n: number): boolean => liveFrom <= firstStep + n && firstStep + n < liveTo;
  const track = yield* trackingWithin(features, span, court);
  const live = (values: Float32Array): number[] =>
    Array.from(values, (value, n) => (isLive(n) ? value : NaN));

  const { x: left, width } = court ?? { x: 0, width: 1 };
  const [columns, rows] = [Array<number>(GRID_COLUMNS).fill(0), Array<number>(GRID_ROWS).fill(0)];
  const busiest: Whereabouts['busiest'][number][] = [];
  yield* inBatches(endStep - firstStep, STEPS_A_PAUSE, (from, to) => {
    for (let n = from; n < to; n++) {
      let sum = 0;
      let total = 0;
      const counts = isLive(n);
      for (let column = 0; column < GRID_COLUMNS; column++) {
        const x = (column + 0.5) / GRID_COLUMNS;
        for (let row = 0; row < GRID_ROWS && left <= x && x <= left + width; row++) {
          const amount = motion(features.picture, firstStep + n, row * GRID_COLUMNS + column) ** 2;
          sum += amount * x;
          total += amount;
          if (!counts) continue;
          columns[column] = (columns[column] ?? 0) + amount;
          rows[row] = (rows[row] ?? 0) + amount;
        }
      }
      busiest.push({ x: total ? sum / total : 0.5, amount: Math.min(1, 4 * total) });
    }
  });
  const players = rows.some((amount) => amount > 0)
    ? {
        across: extentOf(columns, STRAY.side, STRAY.side),
        down: extentOf(rows, STRAY.top, STRAY.bottom),
        middle: extentOf(rows, 0.5, 0)[0],
      }
    : undefined;
  return { firstStep, ball: { x: live(track.x), y: live(track.y) }, busiest, players };
}
