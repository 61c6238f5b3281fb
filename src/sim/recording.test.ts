import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { readLuma, readSamples, tempDir } from '../../test/support/media';
import { impactLevelDb, isAnalysed } from '../core/detection/features/rows';
import { STEP_MS } from '../core/detection/types';
import { loadNodeGraphs } from '../media/node/graphs';
import {
  createPainter,
  createScenario,
  renderSound,
  SAMPLE_SCENARIO,
  ballsInPicture,
  simulatedFeatures,
  simulateMatch,
  writeSimulatedMatch,
} from '.';

const folder = tempDir();

function meanDifference(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let sum = 0;
  for (let n = 0; n < a.length; n++) sum += Math.abs(a[n]! - b[n]!);
  return sum / a.length;
}

describe('a simulated recording', () => {
  it('shows the ball where the scene says it is, also from an unsteady hand', () => {
    const size = { width: 512, height: 288 };
    const scenario = { ...SAMPLE_SCENARIO, handheld: true, noise: 2, crowd: false };
    const match = simulateMatch(scenario);
    const timeMs = match.truth.rallies[0]!.startMs + 1800;
    const picture = createPainter(match, size).lumaAt(timeMs);
    const empty = createPainter(simulateMatch({ ...scenario, activity: 'empty' }), size).lumaAt(
      timeMs,
    );
    const { x, y, radius } = ballsInPicture(match, timeMs)[0]!;
    const changeAt = (radii: number) => {
      const at =
        Math.floor(y * size.height) * size.width + Math.floor((x + radii * radius) * size.width);
      return picture[at]! - empty[at]!;
    };
    expect(Math.max(changeAt(-0.5), changeAt(0.5))).toBeGreaterThan(50);
    expect([changeAt(-3), changeAt(3)]).toEqual([0, 0]);
  });

  it('sounds the same however it is cut into ranges', () => {
    const match = simulateMatch(SAMPLE_SCENARIO);
    const from = (firstSample: number, sampleCount: number) =>
      renderSound(match, { firstSample, sampleCount, sampleRate: 16_000 });
    const whistle = match.games[0]!.cues.find(({ kind }) => kind === 'whistle')!;
    const cutAt = Math.round((whistle.timeS + 0.1) * 16_000);
    const rest = from(cutAt, 2000);
    expect(Math.max(...rest)).toBeGreaterThan(0.15);
    expect(rest).toEqual(from(0, cutAt + 2000).slice(cutAt));
  });

  it('gives features without an encoder, with each sound in its own step', async () => {
    const match = simulateMatch({ ...SAMPLE_SCENARIO, durationMs: 1500, crowd: false });
    const bang = { kind: 'hit', timeS: 0.72, strength: 1 } as const;
    const games = match.games.map((game) => ({ ...game, cues: [bang] }));
    const features = await simulatedFeatures({ ...match, games }, await loadNodeGraphs());
    const steps = Array.from({ length: 15 }, (_, step) => step);
    const levels = steps.map((step) => impactLevelDb(features.sound!, step));
    expect(steps.filter((step) => isAnalysed(features.picture, step))).toEqual(steps);
    expect(levels.indexOf(Math.max(...levels)) * STEP_MS).toBe(700);
  });

  it('is written with its picture and sound on time, as ffmpeg reads them', async () => {
    const path = join(folder, 'match.mp4');
    const scenario = { ...SAMPLE_SCENARIO, durationMs: 12_000, handheld: true };
    const size = { width: 256, height: 144 };
    await writeSimulatedMatch(path, scenario, { height: size.height, fps: 5, quantiser: 18 });

    const match = simulateMatch(scenario);
    const [frames, painter] = [readLuma(path, size), createPainter(match, size)];
    expect(frames).toHaveLength(60);
    const errors = [49, 50, 51].map((n) => meanDifference(frames[n]!, painter.lumaAt(10_000)));
    expect(errors[1]).toBeLessThan(Math.min(errors[0]!, errors[2]!));

    const sound = renderSound(match, { firstSample: 0, sampleCount: 570_000, sampleRate: 48_000 });
    const heard = readSamples(path);
    expect(meanDifference(sound, heard)).toBeLessThan(
      meanDifference(sound, heard.subarray(48)) / 2,
    );
  });

  it('stops being written when cancelled', async () => {
    const stop = new AbortController();
    const control = { signal: stop.signal, onProgress: () => stop.abort() };
    const scenario = createScenario(1, { venue: 'hall', crowd: false });
    const writing = writeSimulatedMatch(
      join(folder, 'cut.mp4'),
      scenario,
      { height: 72, fps: 5 },
      control,
    );
    await expect(writing).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('ships as a small sample that `npm run sample` would script the same way', () => {
    const { rallies } = JSON.parse(readFileSync('assets/sample/simulated-match.json', 'utf8'));
    expect(rallies).toEqual(simulateMatch(SAMPLE_SCENARIO).truth.rallies);
    expect(statSync('assets/sample/simulated-match.mp4').size).toBeLessThan(2_500_000);
  });
});
