import { statSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect } from 'vitest';
import { word } from '../../src/core/messages';
import { createProject } from '../../src/core/project';
import { planOf } from '../support/projects';
import { specOf } from '../../src/core/reel/spec';
import type { Piece } from '../../src/core/source';
import { plainClip } from '../../src/core/timeline/edits';
import { fullBytesOf } from '../../src/jobs/estimate';
import { exportReel } from '../../src/jobs/export';
import type { Control, MediaEngine } from '../../src/media/engine';
import { exportRequestFor } from '../../src/media/export/request';
import { loadNodePainter } from '../../src/media/graphics/node';
import { createNodeEngine } from '../../src/media/node/engine';
import { makeVideo, readFrameNumbers, readLuma, readPackets, readSamples } from '../support/ffmpeg';
import { tempDir } from '../support/media';
import { expectMixedReel, planMixedReel, SIZE } from './export-mixed-reel';
import {
  lagMs,
  NOISE,
  RATE,
  requestFor,
  sourceFileAt,
  witness,
  type Change,
} from './export-witness';

/** A real engine and a folder to work in. Call it at the top of a test file. */
export function exportBench(engine: MediaEngine & { close(): Promise<void> } = createNodeEngine()) {
  const folder = tempDir();
  afterAll(() => engine.close());
  let count = 0;

  const at = (name: string): string => join(folder, name);
  const open = (path: string) => sourceFileAt(engine, path);

  async function run(pieces: readonly Piece[], change?: Change, control?: Control) {
    const path = join(folder, `reel-${count++}.mp4`);
    const result = await engine.export(requestFor(pieces, path, change), control);
    return {
      path,
      ...result,
      notFastBecause: result.notFastBecause && word(result.notFastBecause),
    };
  }

  /** Exports, and requires exactly the pieces' frames, at their own pace and in time with the sound. */
  async function runExactly(pieces: readonly Piece[], change?: Change) {
    const reel = await run(pieces, change);
    const seen = witness(reel.path, pieces);
    expect(seen.wanted.length).toBeGreaterThan(0);
    expect(seen.shown).toEqual(seen.wanted);
    expect(seen.worstPaceErrorMs).toBeLessThan(0.1);
    expect(seen.worstLagMs).toBeLessThan(2);
    return { ...reel, ...seen };
  }

  async function runWhole(uri: string, change?: Change) {
    const file = await open(uri);
    return run([{ file, startMs: 0, endMs: file.durationMs, offsetMs: 0 }], change);
  }

  /** Exports the mixed reel, and requires its pictures, and sound that is in time or silent. */
  async function runMixed(): Promise<void> {
    const path = at('mixed.mp4');
    const request = await exportRequestFor(await planMixedReel(at, open), path, loadNodePainter);
    const result = await engine.export(request);
    expect(result).toMatchObject({ durationMs: 4800, notFastBecause: { id: 'notFastStill' } });
    expect(result.damaged).toBeUndefined();
    const times = readPackets(path).map(({ timeS }) => 1000 * timeS);
    expectMixedReel(
      readLuma(path, SIZE).map((luma, n) => ({ luma, timeMs: times[n]! })),
      0.1,
    );

    const soundOf = (name: string): Float32Array => readSamples(at(name), { sampleRate: RATE });
    const [sound, home, away] = [soundOf('mixed.mp4'), soundOf('home.mp4'), soundOf('away.mp4')];
    const lags = [
      lagMs(sound, 700, home, 4200),
      lagMs(sound, 2300, home, 4800),
      lagMs(sound, 2900, away, 1400),
      lagMs(sound, 4400, home, 1900),
    ];
    expect(Math.max(...lags.map(Math.abs))).toBeLessThan(2);
    for (const [fromS, toS] of [
      [0, 0.45],
      [1.1, 1.98],
      [4.55, 4.8],
    ] as const) {
      const still = sound.subarray(fromS * RATE, toS * RATE);
      expect(Math.max(...still.map(Math.abs))).toBeLessThan(0.002);
    }
  }

  /** Requires a good estimate of grainy 60 fps footage, and then a reel that nearly fills a tenth of that. */
  async function runLimited(): Promise<void> {
    const options = {
      seconds: 4,
      fps: 60,
      width: 480,
      height: 270,
      filter: 'noise=c0s=14:c0f=t',
      sound: NOISE,
    };
    const sources = [await open(makeVideo(at('grain.mp4'), options))] as const;
    const blank = createProject({ id: 'p', name: 'Grain', sources, now: 0 });
    const project = { ...blank, clips: [plainClip('c1', { startMs: 0, endMs: 4000 })] };
    const [uri, nothing] = [at('limited.mp4'), async (): Promise<void> => undefined];
    const target = { uri, freeBytes: async () => null, finish: nothing, discard: nothing };
    const tools = { engine, cache: null, loadPainter: loadNodePainter };
    const sizeWith = async (maxBytes: number | null): Promise<number> => {
      await exportReel({ projects: [project], spec: specOf(project, { maxBytes }), target }, tools);
      return statSync(uri).size;
    };
    const full = await sizeWith(null);
    expect(Math.abs((await fullBytesOf(planOf(project), engine)) / full - 1)).toBeLessThan(0.3);

    const maxBytes = Math.round(full / 10);
    const used = (await sizeWith(maxBytes)) / maxBytes;
    expect(used).toBeLessThanOrEqual(1);
    expect(used).toBeGreaterThan(0.75);
    expect(readFrameNumbers(uri)).toEqual(Array.from({ length: 120 }, (_, n) => 2 * n));
    const soundOf = (path: string): Float32Array => readSamples(path, { sampleRate: RATE });
    expect(Math.abs(lagMs(soundOf(uri), 3000, soundOf(at('grain.mp4')), 3000))).toBeLessThan(2);
  }

  return { at, runLimited, runMixed, open, run, runExactly, runWhole };
}
