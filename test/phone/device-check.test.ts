import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { pairsOf, REFERENCE, soundDifferenceDb } from '../../src/app/screens/device-check/compare';
import { runCheck, type StepResult } from '../../src/app/screens/device-check/run-check';
import type { CheckFiles } from '../../src/app/platform/contract';
import { GRAPHS } from '../../src/core/detection/features/graphs';
import { ReelError } from '../../src/core/errors';
import type { MediaEngine } from '../../src/media/engine';
import { loadNodePainter } from '../../src/media/graphics/node';
import { createNodeEngine } from '../../src/media/node/engine';
import { tempDir } from '../support/media';

const CLIP = 'assets/device-check/clip.mp4';
const reel = join(tempDir(), 'reel.mp4');
const real = createNodeEngine();
afterAll(() => real.close());

const RIGHT = { picture: REFERENCE.picture, sound: REFERENCE.sound, damaged: [] };

/** The steps that fail with these faults in the engine. The clip's own analysis is taken as read. */
async function failuresWith(
  faults: Partial<MediaEngine>,
  memoryBytes = async () => 3e8,
): Promise<StepResult[]> {
  const files: CheckFiles = {
    clip: async (name) => (name === 'match' ? CLIP : 'assets/device-check/turned.mp4'),
    newReel: async () => reel,
    writtenReel: async () => reel,
    discardReel: async () => undefined,
    memoryBytes,
  };
  const extractFrames: MediaEngine['extractFrames'] = async (uri, steps) =>
    uri === CLIP ? RIGHT : real.extractFrames(uri, steps);
  const engine = { ...real, concurrency: 2, extractFrames, ...faults };
  const results: StepResult[] = [];
  await runCheck({ engine, files, loadPainter: loadNodePainter, signal: undefined }, (step) =>
    results.push(step),
  );
  return results.filter(({ passed }) => !passed);
}

const titles = (steps: readonly StepResult[]): string[] => steps.map(({ title }) => title);

test('the reference is that of the current graphs (if not, run `npm run device-check`)', async () => {
  const { stepCount } = REFERENCE;
  const { picture, sound } = await real.extractFrames(CLIP, { firstStep: 0, stepCount });
  expect(Buffer.compare(picture, REFERENCE.picture)).toBe(0);
  // Sound is decoded in floating point, which differs a little between processors.
  expect(sound!.filter((byte, n) => Math.abs(byte - REFERENCE.sound[n]!) > 2).length).toBeLessThan(
    5,
  );
  expect(soundDifferenceDb(sound!, pairsOf(0, 0, stepCount))).toBeLessThan(0.1);
});

test('late frame times, a picture one step late, a lost overlay and a stuck crop are caught', async () => {
  const late = REFERENCE.picture.slice();
  late.copyWithin(GRAPHS.picture.rowBytes, 0);
  const failures = await failuresWith({
    frameTimes: async (uri, span) =>
      uri === CLIP ? REFERENCE.frameMs.map((time) => time + 33) : real.frameTimes(uri, span),
    extractFrames: async (uri, steps) =>
      uri === CLIP
        ? { picture: late, sound: REFERENCE.sound, damaged: [] }
        : real.extractFrames(uri, steps),
    export: (request) =>
      real.export({
        ...request,
        overlays: [],
        items: request.items.map((item) => ({ ...item, path: item.path.slice(0, 1) })),
      }),
  });
  expect(titles(failures)).toEqual([
    'List its frames',
    'Analyse it',
    'Analyse it again and again',
    'Read the reel back',
    'Read the mixed reel back',
  ]);
  expect(failures.at(-1)!.detail.match(/\w+(?= WRONG)/g)).toEqual(['crop', 'caption']);
});

test('late sound and growing memory are caught, and a failed step does not stop the rest', async () => {
  const late = REFERENCE.sound.slice();
  late.copyWithin(GRAPHS.sound.rowBytes, 0);
  let bytes = 3e8;
  const failures = await failuresWith(
    {
      extractFrames: async () => ({ ...RIGHT, sound: late }),
      export: () => Promise.reject(new ReelError('codec', { id: 'phoneCannotExport' })),
    },
    async () => (bytes += 4e7),
  );
  expect(titles(failures)).toEqual([
    'Analyse it',
    'Analyse it again and again',
    'Export a reel',
    'Read the reel back',
    'Export a mixed reel',
    'Read the mixed reel back',
  ]);
  expect(failures[1]!.detail).toContain('8 runs alike, memory 340 → 380 → 420 → 460 MB');
});
