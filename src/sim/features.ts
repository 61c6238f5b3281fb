import { analysisSize, GRAPHS } from '../core/detection/features/graphs';
import { STEP_MS, type MatchFeatures } from '../core/detection/types';
import type { Graphs } from '../media/features/graphs';
import { ASPECT } from './camera';
import type { SimulatedMatch } from './match';
import { createPainter } from './paint/painter';
import { renderSound } from './sound';

const SOUND_STEPS = 300;

/** What an engine would extract from the recording, had it been encoded without loss. */
export async function simulatedFeatures(
  match: SimulatedMatch,
  graphs: Graphs,
): Promise<MatchFeatures> {
  const stepCount = Math.ceil(match.scenario.durationMs / STEP_MS);
  return {
    stepCount,
    picture: await pictureRows(match, stepCount, graphs),
    sound: match.scenario.sound ? await soundRows(match, stepCount, graphs) : null,
    aspect: ASPECT,
  };
}

async function pictureRows(
  match: SimulatedMatch,
  stepCount: number,
  graphs: Graphs,
): Promise<Uint8Array> {
  const size = analysisSize({ width: ASPECT, height: 1 });
  const area = size.width * size.height;
  const painter = createPainter(match, size);
  const rows = new Uint8Array(stepCount * GRAPHS.picture.rowBytes);
  const frames = new Uint8Array(3 * area);
  for (let step = -2; step < stepCount; step++) {
    frames.copyWithin(0, area);
    frames.set(painter.lumaAt(Math.max(0, step + 1) * STEP_MS), 2 * area);
    if (step >= 0) rows.set(await graphs.pictureRow(frames, size), step * GRAPHS.picture.rowBytes);
  }
  return rows;
}

async function soundRows(
  match: SimulatedMatch,
  stepCount: number,
  graphs: Graphs,
): Promise<Uint8Array> {
  const { sampleRate, marginSteps, rowBytes } = GRAPHS.sound;
  const perStep = (sampleRate * STEP_MS) / 1000;
  const rows = new Uint8Array(stepCount * rowBytes);
  for (let step = 0; step < stepCount; step += SOUND_STEPS) {
    const firstSample = (step - marginSteps) * perStep;
    const sampleCount = (Math.min(SOUND_STEPS, stepCount - step) + 2 * marginSteps) * perStep;
    const samples = renderSound(match, { firstSample, sampleCount, sampleRate });
    rows.set(await graphs.soundRows(samples), step * rowBytes);
  }
  return rows;
}
