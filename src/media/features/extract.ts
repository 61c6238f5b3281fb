import { analysisSize, GRAPHS } from '../../core/detection/features/graphs';
import { STEP_MS } from '../../core/detection/types';
import { throwIfCancelled } from '../../core/errors';
import { union, type Span } from '../../core/span';
import type { Control, FeatureBatch, StepRange } from '../engine';
import type { Recording } from '../recording/recording';
import { readSound } from '../recording/sound';
import type { Graphs } from './graphs';
import { picturesAt, type LumaDecoder } from './pictures';
import { createScaler } from './scale';

export interface FeatureTools {
  readonly graphs: Graphs;
  readonly decode: LumaDecoder;
}

/**
 * Sound is read in blocks at fixed positions, whatever the batch. An AAC decoder substitutes random
 * noise for some bands, which depends on where it started, and the features must not.
 */
const BLOCK_STEPS = 100;
const PROGRESS_STEPS = 10;
/** Neighbouring batches get the same focus, and so share one reading of the index. */
const FOCUS_MS = 300_000;

/** A span that holds all that is read for some steps. */
export function focusFor({ firstStep, stepCount }: StepRange): Span {
  const marginMs = 2 * BLOCK_STEPS * STEP_MS;
  return {
    startMs: Math.floor((firstStep * STEP_MS) / FOCUS_MS) * FOCUS_MS - marginMs,
    endMs: Math.ceil(((firstStep + stepCount) * STEP_MS) / FOCUS_MS) * FOCUS_MS + marginMs,
  };
}

async function soundRows(
  recording: Recording,
  { firstStep, stepCount }: StepRange,
  graphs: Graphs,
  signal: AbortSignal | undefined,
): Promise<Uint8Array> {
  const { sampleRate, marginSteps, rowBytes } = GRAPHS.sound;
  const perStep = (sampleRate * STEP_MS) / 1000;
  const rows = new Uint8Array(stepCount * rowBytes);
  const endStep = firstStep + stepCount;
  for (let step = firstStep; step < endStep;) {
    throwIfCancelled(signal);
    const blockStart = step - (step % BLOCK_STEPS);
    const [samples] = await readSound(recording, {
      firstSample: (blockStart - marginSteps) * perStep,
      sampleCount: (BLOCK_STEPS + 2 * marginSteps) * perStep,
      sampleRate,
      channels: 1,
    });
    const block = await graphs.soundRows(samples!);
    const upTo = Math.min(endStep, blockStart + BLOCK_STEPS);
    const own = block.subarray((step - blockStart) * rowBytes, (upTo - blockStart) * rowBytes);
    rows.set(own, (step - firstStep) * rowBytes);
    step = upTo;
  }
  return rows;
}

async function pictureRows(
  recording: Recording,
  { firstStep, stepCount }: StepRange,
  { graphs, decode }: FeatureTools,
  { signal, onProgress }: Control,
): Promise<Omit<FeatureBatch, 'sound'>> {
  const { rowBytes } = GRAPHS.picture;
  const size = analysisSize(recording);
  const area = size.width * size.height;
  const timesMs = Array.from({ length: stepCount + 2 }, (_, n) => (firstStep + n - 1) * STEP_MS);
  const tools = { decode, signal, scaler: createScaler(size, recording.periods[0]) };

  const picture = new Uint8Array(stepCount * rowBytes);
  const damaged: Span[] = [];
  const frames = new Uint8Array(3 * area);
  const recent: (Uint8Array | null)[] = [];
  let row: Uint8Array | undefined;
  let step = -2;
  for await (const latest of picturesAt(recording, timesMs, tools)) {
    throwIfCancelled(signal);
    recent.push(latest);
    if (recent.length > 4) recent.shift();
    if (step >= 0) {
      const [before, now, after] = recent.slice(-3);
      if (!now) {
        const startMs = (firstStep + step) * STEP_MS;
        damaged.push({ startMs, endMs: startMs + STEP_MS });
      } else {
        // Where a camera wrote no frames for a while, the row before is this one too.
        if (!row || recent.some((other) => other !== now)) {
          [before, now, after].forEach((luma, n) => frames.set(luma ?? now, n * area));
          row = await graphs.pictureRow(frames, size);
        }
        picture.set(row, step * rowBytes);
      }
      if (step % PROGRESS_STEPS === 0) onProgress?.(step / stepCount);
    }
    step++;
  }
  return { picture, damaged: union(damaged) };
}

/** One batch of features. A thread works on one batch at a time. */
export async function extractFeatures(
  recording: Recording,
  steps: StepRange,
  tools: FeatureTools,
  control: Control,
): Promise<FeatureBatch> {
  const pictures = await pictureRows(recording, steps, tools, control);
  const sound =
    recording.sounds.length > 0
      ? await soundRows(recording, steps, tools.graphs, control.signal)
      : null;
  return { ...pictures, sound };
}
