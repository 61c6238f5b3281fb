import { expect, test } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import truth from '../assets/sample/simulated-match.json';
import { ffmpeg, ffprobe, readLuma } from '../test/support/ffmpeg';
import { SAMPLE, scratch } from './support';
import { openInFirefox } from './support/firefox';
import { followFlow } from './support/maestro';
import { levelsOf } from './support/reels';

const FPS = 25;
const SMALL = { width: 96, height: 54 };

const distance = (a: Uint8Array, b: Uint8Array): number =>
  a.reduce((sum, value, n) => sum + Math.abs(value - b[n]!), 0) / a.length;

test('Firefox takes the sample from analysis to an MP4, by the flow that phones follow', async ({
  baseURL,
}) => {
  const tab = await openInFirefox(baseURL!, scratch('profile'));
  const reel = join(tab.downloadsFolder, 'Sample match Starred.mp4');
  try {
    await followFlow(tab, 'sample');
    // While it downloads, a part file lies beside it.
    await expect.poll(() => readdirSync(tab.downloadsFolder)).toEqual([basename(reel)]);
  } finally {
    await tab.close();
  }

  expect(ffprobe(reel).streams).toMatchObject([
    { codec_name: 'h264', width: 960, height: 540 },
    { codec_name: 'aac' },
  ]);
  expect(Math.min(...levelsOf(reel))).toBeGreaterThan(0.001);

  // It is the second rally with its padding: the frames of the sample, from some moment on.
  const frames = readLuma(reel, SMALL);
  const { startMs, endMs } = truth.rallies[1]!;
  const fromS = Math.floor(startMs / 1000) - 5;
  const excerpt = scratch('excerpt.y4m');
  ffmpeg([
    '-ss',
    String(fromS),
    '-t',
    '18',
    '-i',
    SAMPLE,
    '-vf',
    'scale=96:54:flags=area',
    excerpt,
  ]);
  const around = readLuma(excerpt, SMALL);
  const errors = around
    .slice(0, around.length - frames.length)
    .map((_, first) => Math.max(...frames.map((frame, n) => distance(frame, around[first + n]!))));
  const reelStartMs = 1000 * (fromS + errors.indexOf(Math.min(...errors)) / FPS);
  // One frame early or late gives 1.2.
  expect(Math.min(...errors)).toBeLessThan(0.6);
  expect(reelStartMs).toBeLessThan(startMs);
  expect(reelStartMs + (1000 * frames.length) / FPS).toBeGreaterThan(endMs);
});
