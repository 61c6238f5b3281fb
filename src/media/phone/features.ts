import { analysisSize, GRAPHS } from '../../core/detection/features/graphs';
import { STEP_MS } from '../../core/detection/types';
import type { MediaInfo } from '../../core/source';
import { union, type Span } from '../../core/span';
import { snapToFrame } from '../../core/timeline/frames';
import type { Control, FeatureBatch, StepRange } from '../engine';
import { fromBase64 } from './base64';
import { NativeFailure } from './binding';
import { hasReason } from './failures';
import { framesAround } from './frames';
import type { PhoneHost } from './host';
import { checkDecodable } from './probe';

/** Damage is narrowed down to stretches of at most this many steps, about a key frame apart. */
const DAMAGE_STEPS = 20;

interface Task {
  readonly host: PhoneHost;
  readonly uri: string;
  readonly info: MediaInfo;
  readonly control: Control;
}

const spanOf = ({ firstStep, stepCount }: StepRange): Span => ({
  startMs: firstStep * STEP_MS,
  endMs: (firstStep + stepCount) * STEP_MS,
});

function rowsOf(answer: string, stepCount: number, rowBytes: number): Uint8Array {
  const rows = fromBase64(answer);
  if (rows.length === stepCount * rowBytes) return rows;
  throw new NativeFailure('codec', `${rows.length} bytes for ${stepCount} rows of ${rowBytes}`);
}

async function pictureRows(
  { host, uri, info, control }: Task,
  steps: StepRange,
): Promise<Uint8Array> {
  const { startMs, endMs } = spanOf(steps);
  const frames = await framesAround(host.call, uri, { startMs: startMs - STEP_MS, endMs }, control);
  if (!frames.length) throw new NativeFailure('damaged', 'The file ends early');
  const frameMs = Array.from({ length: steps.stepCount + 2 }, (_, n) =>
    snapToFrame(frames, startMs + (n - 1) * STEP_MS),
  );
  const request = { uri, graphUri: await host.graphUri('picture'), ...analysisSize(info), frameMs };
  const answer = await host.call('pictureRows', request, control);
  return rowsOf(answer, steps.stepCount, GRAPHS.picture.rowBytes);
}

/** Halves a range that the decoder fails on, until only the damage is left, whose rows stay zero. */
async function pictureAroundDamage(
  task: Task,
  whole: StepRange,
): Promise<Omit<FeatureBatch, 'sound'>> {
  const { rowBytes } = GRAPHS.picture;
  const picture = new Uint8Array(whole.stepCount * rowBytes);
  const damaged: Span[] = [];
  let hasDecoded = false;

  async function fill({ firstStep, stepCount }: StepRange, control: Control): Promise<void> {
    try {
      const rows = await pictureRows({ ...task, control }, { firstStep, stepCount });
      picture.set(rows, (firstStep - whole.firstStep) * rowBytes);
      hasDecoded = true;
    } catch (error) {
      if (!hasReason(error, 'damaged')) throw error;
      if (stepCount <= DAMAGE_STEPS) return void damaged.push(spanOf({ firstStep, stepCount }));
      const half = stepCount >> 1;
      const { signal } = control;
      await fill({ firstStep, stepCount: half }, { signal });
      await fill({ firstStep: firstStep + half, stepCount: stepCount - half }, { signal });
    }
  }

  await fill(whole, task.control);
  // A decoder that has stopped working must not be remembered as damage in the file.
  if (!hasDecoded) await checkDecodable(task.host, task.uri, task.info, task.control.signal);
  return { picture, damaged: union(damaged) };
}

async function soundRows(
  { host, uri, info, control }: Task,
  { firstStep, stepCount }: StepRange,
): Promise<Uint8Array | null> {
  if (!info.hasSound) return null;
  const { sampleRate, marginSteps, rowBytes } = GRAPHS.sound;
  const samplesAStep = (sampleRate * STEP_MS) / 1000;
  const request = {
    uri,
    graphUri: await host.graphUri('sound'),
    sampleRate,
    firstSample: (firstStep - marginSteps) * samplesAStep,
    sampleCount: (stepCount + 2 * marginSteps) * samplesAStep,
  };
  const answer = await host.call('soundRows', request, { signal: control.signal });
  return answer ? rowsOf(answer, stepCount, rowBytes) : null;
}

export async function extractFeatures(task: Task, steps: StepRange): Promise<FeatureBatch> {
  // Neither is left running when the other fails.
  const calls = [pictureAroundDamage(task, steps), soundRows(task, steps)] as const;
  await Promise.allSettled(calls);
  const [picture, sound] = await Promise.all(calls);
  return { ...picture, sound };
}
