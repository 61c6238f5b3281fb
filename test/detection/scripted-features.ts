import { GRAPHS } from '../../src/core/detection/graphs';
import { STEP_MS, type MatchFeatures } from '../../src/core/detection/types';
import { clamp } from '../../src/core/span';
import { createScenario, sceneAt, simulateMatch, type Scenario, type Truth } from '../../src/sim';

const CANDIDATE_BYTES = 10;
const CAMERA_AT = GRAPHS.picture.rowBytes - 6;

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

/** The rows that a faultless ball finder would write for a scripted match, without painting it. */
export function scriptedFeatures(
  seed: number,
  overrides: Partial<Scenario> = {},
): { features: MatchFeatures; truth: Truth; whistlesS: number[] } {
  const plain = { durationMs: 300_000, handheld: false, neighbour: false, warmUpMs: 0 };
  const match = simulateMatch(createScenario(seed, { ...plain, ...overrides }));
  const stepCount = match.scenario.durationMs / STEP_MS;
  const picture = new Uint8Array(stepCount * GRAPHS.picture.rowBytes);
  const travel = (pixels: number): number => clamp(Math.round(128 + 2 * pixels), 0, 255);
  for (let step = 0; step < stepCount; step++) {
    const row = step * GRAPHS.picture.rowBytes;
    const [before, now, after] = [-1, 0, 1].map(
      (by) => sceneAt(match, (step + by) * STEP_MS).balls,
    );
    picture.set([128, 128, 128, 128, 120, 30], row + CAMERA_AT);
    let at = row;
    now!.forEach((ball, index) => {
      if (!ball.visible) return;
      const [x, y] = [Math.floor(ball.x * 65536), Math.floor(ball.y * 65536)];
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
    truth: match.truth,
    whistlesS,
  };
}
