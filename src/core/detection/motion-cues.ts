import type { Area } from '../project';
import { clamp } from '../span';
import { BEAT_STEPS, type Stretch } from './footage';
import { isOver, type MainCourt } from './main-court';
import { quantile } from './maths';
import { GRID_CELLS, GRID_COLUMNS, GRID_ROWS } from './rows';

/** A cell counts in full from this much motion, so that one person at the lens is not a team. */
const BUSY_CELL = 0.3;
/** Keeps the flicker of a still picture from being stretched into activity. */
const LEAST_SPREAD = 0.004;

function cellWeights(court: MainCourt, area: Area | null): Float32Array {
  const weights = Float32Array.from({ length: GRID_CELLS }, (_, cell) => {
    const x = ((cell % GRID_COLUMNS) + 0.5) / GRID_COLUMNS;
    const y = (Math.floor(cell / GRID_COLUMNS) + 0.5) / GRID_ROWS;
    return area && !isOver(area, x, y) ? 0 : Math.exp(-0.5 * ((x - court.x) / 0.25) ** 2);
  });
  const total = weights.reduce((sum, weight) => sum + weight, 1e-6);
  return weights.map((weight) => weight / total);
}

/**
 * For each stretch, how much the players move in each beat: 0 is usual for this recording, and
 * also stands for unknown; about -1 is the stillness before a serve and 1 everyone moving at once.
 */
export function activityOf(
  stretches: readonly Stretch[],
  court: MainCourt,
  area: Area | null,
): Float32Array[] {
  const weights = cellWeights(court, area);
  const levels = stretches.map(({ beatCount, motionAt }) => {
    const level = new Float32Array(beatCount);
    for (let beat = 0; motionAt && beat < beatCount; beat++) {
      let sum = 0;
      for (let cell = 0; cell < GRID_CELLS; cell++) {
        sum += weights[cell]! * Math.min(BUSY_CELL, motionAt(beat * BEAT_STEPS, cell));
      }
      level[beat] = sum;
    }
    return level;
  });
  const all = levels.flatMap((level) => Array.from(level));
  const usual = quantile(all, 0.5);
  const spread = Math.max(LEAST_SPREAD, (quantile(all, 0.9) - quantile(all, 0.1)) / 2);
  return levels.map((level) => level.map((value) => clamp((value - usual) / spread, -1.5, 1.5)));
}
