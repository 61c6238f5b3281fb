// The engine's analysis as a caller meets it, in Node's worker threads and in real Chromium.
import { copyFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { GRAPHS } from '../../src/core/detection/features/graphs';
import type { FeatureBatch } from '../../src/media/engine';
import { clockStartS } from '../../src/core/recording-notes';
import { createNodeEngine } from '../../src/media/node/engine';
import { openBrowserEngine, type DrivenBrowserEngine } from '../support/browser-engine';
import { damageFrames } from '../support/damage';
import { ffmpeg, ffprobe, frameNumberIn, makeVideo, readFrameNumbers } from '../support/ffmpeg';
import { tempDir } from '../support/media';

const folder = tempDir();
const at = (name: string): string => join(folder, name);
const range = (firstStep: number, stepCount: number) => ({ firstStep, stepCount });
const rows = (batch: FeatureBatch, kind: 'picture' | 'sound', from: number, to: number) =>
  batch[kind]!.slice(from * GRAPHS[kind].rowBytes, to * GRAPHS[kind].rowBytes);

const node = createNodeEngine();
let browser: DrivenBrowserEngine;
const match = at('match.mov');
let whole: FeatureBatch;

beforeAll(async () => {
  browser = await openBrowserEngine();
  const sound = 'anoisesrc=seed=1:sample_rate=44100,tremolo=f=0.7:d=1';
  makeVideo(match, { seconds: 6, sound, outputArgs: ['-b:a', '32k'] });
  whole = await node.extractFrames(match, range(0, 60));
});
afterAll(() => Promise.all([node.close(), browser.close()]));

test('a batch has a row of each kind for every step', () => {
  for (const kind of ['picture', 'sound'] as const) {
    expect(whole[kind]).toHaveLength(60 * GRAPHS[kind].rowBytes);
    const distinct = new Set(
      Array.from({ length: 60 }, (_, n) => rows(whole, kind, n, n + 1).join()),
    );
    expect(distinct.size).toBeGreaterThan(40);
  }
  expect(whole.damaged).toEqual([]);
});

test('30 and 60 frames a second give the same rows', async () => {
  const moving = 'testsrc2=size=320x180:rate=60:duration=1.5';
  const batches = [];
  for (const fps of [30, 60]) {
    const lossless = ['-vf', `framestep=${60 / fps}`, '-c:v', 'libx264', '-qp', '0'];
    ffmpeg(['-f', 'lavfi', '-i', moving, ...lossless, at(`${fps}.mp4`)]);
    batches.push(await node.extractFrames(at(`${fps}.mp4`), range(0, 12)));
  }
  expect(batches[0]).toEqual(batches[1]);
  expect(batches[0]!.sound).toBeNull();
});

describe.each([
  ['Node', () => node],
  ['Chromium', () => browser],
])('in %s', (host, engine) => {
  test('rows do not depend on the batch or the host', async () => {
    const shares: number[] = [];
    const part = await engine().extractFrames(match, range(17, 24), {
      onProgress: (share) => shares.push(share),
    });
    expect(part.picture).toEqual(rows(whole, 'picture', 17, 41));
    expect(part.sound).toEqual(rows(whole, 'sound', 17, 41));
    expect(shares.length).toBeGreaterThan(1);
    expect(shares).toEqual([...shares].sort());
  });

  test.each(['wiped', 'scrambled'] as const)(
    '%s frames are passed over and reported',
    async (kind) => {
      const path = damageFrames(
        match,
        at(`${host}-${kind}.mov`),
        { startMs: 2000, endMs: 2500 },
        kind,
      );
      const batch = await engine().extractFrames(path, range(15, 20));
      // A browser's decoder drops the few good frames that it still holds when it fails.
      const startMs = expect.toSatisfy((time: number) => time > 1500 && time <= 2000);
      expect(batch.damaged).toEqual([{ startMs, endMs: 3000 }]);
      expect(rows(batch, 'picture', 5, 15).some(Boolean)).toBe(false);
      expect(rows(batch, 'picture', 16, 20)).toEqual(rows(whole, 'picture', 31, 35));
    },
  );

  test('two minutes of sound without frames do not stall it', async () => {
    const filter = 'setpts=PTS+gte(N\\,5)*120/TB';
    const path = makeVideo(at(`${host}-gap.mp4`), {
      seconds: 1,
      fps: 10,
      filter,
      outputArgs: ['-vsync', 'vfr'],
    });
    const batch = await engine().extractFrames(path, range(0, 1210));
    expect(batch.damaged).toEqual([]);
    expect(rows(batch, 'picture', 900, 901).some(Boolean)).toBe(true);
  });

  test('cancelling stops it short, and leaves the engine fit for use', async () => {
    const stopper = new AbortController();
    let furthest = 0;
    const onProgress = (share: number): void => {
      furthest = share;
      stopper.abort();
    };
    const path = makeVideo(at(`${host}-long.mp4`), { seconds: 120, fps: 10, sound: null });
    const cancelled = engine().extractFrames(path, range(0, 1200), {
      signal: stopper.signal,
      onProgress,
    });
    await expect(cancelled).rejects.toMatchObject({ code: 'cancelled' });
    expect(furthest).toBeLessThan(0.25);
    expect((await engine().extractFrames(match, range(3, 1))).picture).toEqual(
      rows(whole, 'picture', 3, 4),
    );
  });

  test('a source that has vanished is named', async () => {
    const path = at(`${host}-card.mov`);
    copyFileSync(match, path);
    await engine().extractFrames(path, range(0, 1));
    rmSync(path);
    await expect(engine().extractFrames(path, range(30, 5))).rejects.toMatchObject({
      code: 'sourceMissing',
      message: expect.stringContaining(`${host}-card.mov`),
    });
  });
});

test('a source that vanishes within a batch is not taken for damage', async () => {
  const path = makeVideo(at('pulled.mp4'), {
    seconds: 4,
    filter: 'noise=alls=50:allf=t',
    videoArgs: ['-qp', '0'],
  });
  const pulled = node.extractFrames(path, range(0, 39), { onProgress: () => truncateSync(path) });
  await expect(pulled).rejects.toMatchObject({ code: 'sourceMissing' });
});

test('closing the engine cancels its calls, running and waiting', async () => {
  const engine = createNodeEngine();
  const calls = Array.from({ length: engine.concurrency + 2 }, () =>
    engine.extractFrames(match, range(0, 60)).catch(({ code }) => code),
  );
  await engine.close();
  expect(new Set(await Promise.all(calls))).toEqual(new Set(['cancelled']));
});

describe('Chromium', () => {
  test('probes and lists frames as Node does', async () => {
    const span = { startMs: 950, endMs: 1400 };
    expect(await browser.probe(match)).toEqual(await node.probe(match));
    expect(await browser.frameTimes(match, span)).toEqual(await node.frameTimes(match, span));
  });

  test.each([
    ['an edit list that hides the start', ['-ss', '1.5'], []],
    ['an edit list that delays the start', [], ['-output_ts_offset', '1.5']],
    ['B-frames and no edit list', [], ['-use_editlist', '0']],
    ['negative offsets', [], ['-movflags', 'negative_cts_offsets']],
    ['fragments', [], ['-movflags', 'frag_keyframe+empty_moov']],
  ])('its player keeps the same clock, given %s', async (name, before, after) => {
    const path = at(`${name}.mp4`);
    ffmpeg([...before, '-i', match, '-c:v', 'copy', ...after, path]);
    const info = await browser.probe(path);
    const { durationMs } = info;
    const times = await browser.frameTimes(path, { startMs: 0, endMs: durationMs });
    // Frame 179 is the last, wherever the clock begins. After a delayed start, Chromium will not
    // seek into as much of the end, which a note says.
    for (const back of [50, 100, times.length - 2]) {
      const timeMs = 1000 * clockStartS(info) + times[times.length - back]!;
      const shown = await browser.playerRowAt(path, timeMs + 2);
      expect(frameNumberIn(shown)).toBe(180 - back);
    }
  });

  test('names a codec that it lacks, and the way forward', async () => {
    const videoArgs = ['-c:v', 'prores', '-pix_fmt', 'yuv422p10le'];
    await expect(
      browser.probe(makeVideo(at('prores.mov'), { seconds: 0.1, videoArgs })),
    ).rejects.toMatchObject({
      code: 'codec',
      message: expect.stringMatching(
        /prores\.mov, which is ProRes.*volleyreel convert prores\.mov/,
      ),
    });
  });

  test('makes thumbnails of key frames', async () => {
    const paths = (await browser.thumbnails(match, [0, 4100, 1200], 180)).map((image, n) => {
      writeFileSync(at(`${n}.jpg`), image);
      return at(`${n}.jpg`);
    });
    expect(paths.flatMap(readFrameNumbers)).toEqual([0, 120, 30]);
    expect(ffprobe(paths[0]!).streams[0]).toMatchObject({ width: 320, height: 180 });
  });

  test('breaks no rule of a strict security policy', () => {
    expect(browser.errors).toEqual([]);
  });
});
