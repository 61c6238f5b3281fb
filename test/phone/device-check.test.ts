import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { pairsOf, REFERENCE, soundDifferenceDb } from '../../src/app/screens/device-check/compare';
import { runCheck, type StepResult } from '../../src/app/screens/device-check/run-check';
import { GRAPHS } from '../../src/core/detection/features/graphs';
import { ReelError } from '../../src/core/errors';
import type { MediaEngine } from '../../src/media/engine';
import { createNodeEngine } from '../../src/media/node/engine';
import { tempDir } from '../support/media';

const CLIP = 'assets/device-check/clip.mp4';
const reel = join(tempDir(), 'reel.mp4');
const real = createNodeEngine();
afterAll(() => real.close());

/** The titles of the steps that fail with these faults in the engine. */
async function failuresWith(faults: Partial<MediaEngine>): Promise<string[]> {
  const files = {
    clip: async () => CLIP,
    newReel: async () => reel,
    writtenReel: async () => reel,
    discardReel: async () => undefined,
  };
  const results: StepResult[] = [];
  await runCheck({ engine: { ...real, ...faults }, files, signal: undefined }, (step) =>
    results.push(step),
  );
  return results.filter(({ passed }) => !passed).map(({ title }) => title);
}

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

test('late frame times, a picture one step late and a lost overlay are caught', async () => {
  const late = REFERENCE.picture.slice();
  late.copyWithin(GRAPHS.picture.rowBytes, 0);
  const failures = await failuresWith({
    frameTimes: async () => REFERENCE.frameMs.map((time) => time + 33),
    extractFrames: async (uri, steps) =>
      uri === CLIP
        ? { picture: late, sound: REFERENCE.sound, damaged: [] }
        : real.extractFrames(uri, steps),
    export: (request) => real.export({ ...request, overlays: [] }),
  });
  expect(failures).toEqual(['List its frames', 'Analyse it', 'Read the reel back']);
});

test('sound one step late is caught, and a failed step does not stop the rest', async () => {
  const late = REFERENCE.sound.slice();
  late.copyWithin(GRAPHS.sound.rowBytes, 0);
  const failures = await failuresWith({
    extractFrames: async () => ({ picture: REFERENCE.picture, sound: late, damaged: [] }),
    export: () => Promise.reject(new ReelError('codec', { id: 'phoneCannotExport' })),
  });
  expect(failures).toEqual(['Analyse it', 'Export a reel', 'Read the reel back']);
});
