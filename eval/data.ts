import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { z } from 'zod';
import type { Candidate, Sightings } from '../src/core/detection/tracking/ball-candidates';
import { FRAME_STEPS, stretchOf, type Footage, type Stretch } from '../src/core/detection/footage';
import { STEP_MS } from '../src/core/detection/types';
import { atOnce } from '../src/core/slices';
import type { Span } from '../src/core/span';

/** The picture that the boxes in `ball-detections` are measured in. */
const [WIDTH, HEIGHT] = [1920, 1080];

const ralliesSchema = z
  .array(z.object({ startS: z.number(), endS: z.number() }))
  .transform((rallies): Span[] =>
    rallies.map(({ startS, endS }) => ({
      startMs: Math.round(startS * 1000),
      endMs: Math.round(endS * 1000),
    })),
  );

export const rallyTimesSchema = z.object({
  recordings: z.array(z.object({ rallies: ralliesSchema })),
});

const detectionsSchema = z.object({
  recordings: z.array(
    z.object({ id: z.string(), fps: z.number(), durationS: z.number(), rallies: ralliesSchema }),
  ),
});

export const readJson = <T>(path: string, schema: z.ZodType<T>): T =>
  schema.parse(JSON.parse(readFileSync(path, 'utf8')));

/** A real set without its video: another detector's boxes, and its rallies. */
export interface DetectedSet {
  readonly id: string;
  readonly rallies: readonly Span[];
  readonly durationMs: number;
  /** The boxes of the nearest frame. */
  readonly boxesAt: (timeMs: number) => readonly Box[];
}

type Box = Omit<Candidate, 'step'>;

/** The set as its detector saw it, a step at a time. */
export function footageOfSet({ durationMs, boxesAt }: DetectedSet): Footage {
  const stepCount = Math.floor(durationMs / STEP_MS);
  const candidates = Array.from({ length: stepCount }, (_, step) =>
    boxesAt(step * STEP_MS).map((box) => ({ ...box, step })),
  ).flat();
  return footageFrom({ stepCount, aspect: WIDTH / HEIGHT, candidates });
}

function readBoxes(path: string): Map<number, Box[]> {
  const [header = '', ...lines] = gunzipSync(readFileSync(path)).toString().trim().split(/\r?\n/);
  const names = header.split(',');
  const byFrame = new Map<number, Box[]>();
  for (const line of lines) {
    const cells = line.split(',');
    const cell = (name: string): number => Number(cells[names.indexOf(name)]);
    const [width, height] = [cell('x2') - cell('x1'), cell('y2') - cell('y1')];
    const box = {
      x: (cell('x1') + width / 2) / WIDTH,
      y: (cell('y1') + height / 2) / HEIGHT,
      score: cell('conf'),
      // Blur stretches a box along the ball's way, so its shorter side is the truer one.
      radius: Math.min(width, height) / 2 / WIDTH,
    };
    byFrame.set(cell('frame'), [...(byFrame.get(cell('frame')) ?? []), box]);
  }
  return byFrame;
}

/** Empty when the data has no such folder. */
export function readDetectedSets(dataDir: string): DetectedSet[] {
  const folder = join(dataDir, 'ball-detections');
  if (!existsSync(folder)) return [];
  const { recordings } = readJson(join(folder, 'rallies.json'), detectionsSchema);
  return recordings.map(({ id, fps, durationS, rallies }) => {
    const boxes = readBoxes(join(folder, `${id}.csv.gz`));
    const boxesAt = (timeMs: number): Box[] => boxes.get(Math.round((timeMs * fps) / 1000)) ?? [];
    return { id, rallies, durationMs: durationS * 1000, boxesAt };
  });
}

/** A whole recording as one stretch. */
export function footageFrom(sightings: Sightings, motion: Stretch['motion'] = null): Footage {
  const stepCount = sightings.stepCount - (sightings.stepCount % FRAME_STEPS);
  const candidates = sightings.candidates.filter(({ step }) => step < stepCount);
  const stretch = atOnce(stretchOf({ ...sightings, stepCount, candidates }, 0, motion));
  return { aspect: sightings.aspect, stretches: [stretch] };
}
