import { GRAPHS } from '../../src/core/detection/features/graphs';
import { GRID_CELLS, GRID_COLUMNS, GRID_ROWS } from '../../src/core/detection/features/rows';
import { STEP_MS, type MatchFeatures } from '../../src/core/detection/types';
import { clamp } from '../../src/core/maths';
import { simulateMatch, type SimulatedMatch, type Truth } from '../../src/sim/match';
import { createScenario, type Scenario } from '../../src/sim/scenario';
import { ballsInPicture, peopleInPicture } from '../../src/sim/scene';

const CANDIDATE_BYTES = 10;
const CAMERA_AT = GRAPHS.picture.rowBytes - 6;
const GRID_AT = CAMERA_AT - GRID_CELLS;

/** Sound rows of a quiet hall with whistles at the given times. */
export function whistleRows(stepCount: number, timesS: readonly number[]): Uint8Array {
  const { rowBytes } = GRAPHS.sound;
  const sound = new Uint8Array(stepCount * rowBytes);
  for (const timeS of timesS) {
    const first = Math.round((timeS * 1000) / STEP_MS);
    for (let step = Math.max(0, first); step < Math.min(stepCount, first + 4); step++) {
      sound.set([160, 160, 0, 255, 160], step * rowBytes);
    }
  }
  return sound;
}

/** What spoils the picture. Each is given the time and the true rallies. */
export interface Filming {
  /** How far the camera has moved the scene, in shares of the picture's width. */
  readonly pan?: (timeMs: number) => number;
  readonly hides?: (ball: { x: number; y: number }, timeMs: number, truth: Truth) => boolean;
  /** How much the bottom third of the picture moves, from 0 to 1. */
  readonly stands?: (timeMs: number, truth: Truth) => number;
  readonly brightness?: number;
}

/** Each person who has moved stirs the cell that they stand in. */
function motionGrid(match: SimulatedMatch, timeMs: number, pan: number): number[] {
  const grid = new Array<number>(GRID_CELLS).fill(0);
  const before = peopleInPicture(match, timeMs - STEP_MS);
  peopleInPicture(match, timeMs).forEach(({ x, y, width, height }, index) => {
    const column = Math.floor((x + pan + width / 2) * GRID_COLUMNS);
    const row = Math.floor((y + height / 2) * GRID_ROWS);
    const was = before[index] ?? { x, y };
    if (column < 0 || column >= GRID_COLUMNS || row < 0 || row >= GRID_ROWS) return;
    grid[row * GRID_COLUMNS + column]! += Math.hypot(x - was.x, y - was.y) / width;
  });
  return grid.map((share) => 255 * Math.sqrt(Math.min(1, share)));
}

/** The rows that a faultless ball finder would write for a scripted match, without painting it. */
export function scriptedFeatures(
  seed: number,
  overrides: Partial<Scenario> = {},
  { pan = () => 0, hides, stands, brightness = 120 }: Filming = {},
): { features: MatchFeatures; truth: Truth; whistlesS: number[] } {
  const plain = { durationMs: 300_000, handheld: false, neighbour: false, warmUpMs: 0 };
  const match = simulateMatch(createScenario(seed, { ...plain, ...overrides }));
  const { truth } = match;
  const stepCount = match.scenario.durationMs / STEP_MS;
  const picture = new Uint8Array(stepCount * GRAPHS.picture.rowBytes);
  const travel = (pixels: number): number => clamp(Math.round(128 + 2 * pixels), 0, 255);
  for (let step = 0; step < stepCount; step++) {
    const [row, timeMs] = [step * GRAPHS.picture.rowBytes, step * STEP_MS];
    const [before, now, after] = [-1, 0, 1].map((by) =>
      ballsInPicture(match, timeMs + by * STEP_MS),
    );
    const shift = (by: number) =>
      Math.round(128 + 4 * 512 * (pan(timeMs + by * STEP_MS) - pan(timeMs)));
    picture.set([shift(-1), 128, shift(1), 128, brightness, 30], row + CAMERA_AT);
    if (stands) {
      const grid = motionGrid(match, timeMs, pan(timeMs));
      picture.set(grid.fill(255 * stands(timeMs, truth), (2 * GRID_CELLS) / 3), row + GRID_AT);
    }
    let at = row;
    now!.forEach((ball, index) => {
      const seen = { x: ball.x + pan(timeMs), y: ball.y };
      if (!ball.visible || seen.x < 0 || seen.x >= 1 || hides?.(seen, timeMs, truth)) return;
      const [x, y] = [Math.floor(seen.x * 65536), Math.floor(seen.y * 65536)];
      const ways = [before![index] ?? ball, after![index] ?? ball].flatMap((other) => [
        travel((other.x - ball.x) * 512),
        travel((other.y - ball.y) * 288),
      ]);
      picture.set(
        [240, x >> 8, y >> 8, x & 255, y & 255, Math.min(255, ball.radius * 512 * 16), ...ways],
        at,
      );
      at += CANDIDATE_BYTES;
    });
  }
  const whistlesS = match.games[0]!.cues.filter(({ kind }) => kind === 'whistle').map(
    ({ timeS }) => timeS,
  );
  return {
    features: { stepCount, picture, sound: null, aspect: 16 / 9 },
    truth,
    whistlesS,
  };
}

/** Silent recordings from one camera, one after another. */
export const joinedFeatures = (parts: readonly MatchFeatures[]): MatchFeatures => ({
  ...parts[0]!,
  stepCount: parts.reduce((sum, { stepCount }) => sum + stepCount, 0),
  picture: Buffer.concat(parts.map(({ picture }) => picture)),
});
