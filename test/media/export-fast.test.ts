import { describe, expect, it } from 'vitest';
import { piecesOf } from '../../src/core/source';
import { ffmpeg, ffprobe, makeVideo } from '../support/media';
import { exportBench } from './export-support';
import { halfImage, inColours, inHdr, makeChart, NOISE, piecesAt, turn } from './export-witness';

const { at, open, runExactly, runWhole } = exportBench();
const CUTS: [number, number][] = [
  [0, 1613],
  [1707, 4543],
  [4611, 4800],
  [4911, 8000],
];

/** Grain makes a frame that was encoded again differ from its source. */
const video = (name: string, ...videoArgs: string[]): string =>
  makeVideo(at(name), {
    seconds: 8,
    sound: NOISE,
    filter: 'noise=alls=12:allf=t',
    videoArgs,
  });

function frameHashes(path: string): string[] {
  const listing = ffmpeg([
    '-i',
    path,
    '-map',
    '0:v',
    '-vsync',
    'passthrough',
    '-f',
    'framemd5',
    '-',
  ]);
  return String(listing).match(/[0-9a-f]{32}$/gm)!;
}

function copiedShare(source: string, reel: string): number {
  const [original, copy] = [new Set(frameHashes(source)), frameHashes(reel)];
  return copy.filter((hash) => original.has(hash)).length / copy.length;
}

describe('a fast export copies most frames untouched', () => {
  it.each([
    ['without B-frames', ['-bf', '0']],
    ['with a pyramid of B-frames', ['-x264-params', 'bframes=5:b-adapt=0:b-pyramid=normal']],
    ['in the Baseline profile, in slices', ['-profile:v', 'baseline', '-slices', '3']],
    [
      'with its parameter sets repeated under other ids',
      ['-x264-params', 'sps-id=3:repeat-headers=1'],
    ],
  ])('%s', async (name, args) => {
    const source = video(`${name}.mp4`, '-sc_threshold', '0', ...args);
    const reel = await runExactly(piecesAt(await open(source), ...CUTS), { fast: true });
    expect(reel.notFastBecause).toBeNull();
    const share = copiedShare(source, reel.path);
    expect(share).toBeGreaterThan(0.85);
    expect(share).toBeLessThan(1);
  });

  it('through open groups of pictures, though it cannot start at one', async () => {
    const source = video('open.mp4', '-x264-params', 'open-gop=1:bframes=3:b-adapt=0:scenecut=0');
    const pieces = piecesAt(await open(source), [0, 3210], [3990, 6543]);
    const reel = await runExactly(pieces, { fast: true });
    expect(copiedShare(source, reel.path)).toBeGreaterThan(0.5);

    const later = await runExactly(pieces.slice(1), { fast: true });
    expect(later.notFastBecause).toMatch(/key frame/);
  });

  it('across the files of one camera', async () => {
    const sources = [await open(video('one.mp4')), await open(video('two.mp4'))] as const;
    const reel = await runExactly(piecesOf(sources, { startMs: 6100, endMs: 9900 }), {
      fast: true,
    });
    expect(reel.notFastBecause).toBeNull();
  });

  it('and keeps the turn and the colours of a phone held upright', async () => {
    const stored = makeVideo(at('phone.mp4'), {
      sound: NOISE,
      videoArgs: ['-vf', `noise=alls=12:allf=t,${inColours('smpte170m', 'pc')}`],
    });
    const source = turn(stored, 90);
    const reel = await runExactly(piecesAt(await open(source), [810, 2000]), { fast: true });
    expect(copiedShare(source, reel.path)).toBeGreaterThan(0.7);
    expect(ffprobe(reel.path).streams[0]).toMatchObject({
      color_range: 'pc',
      color_space: 'smpte170m',
    });
  });
});

describe('a fast export is made the ordinary way, and says why', () => {
  const plain = inColours('bt709', 'tv');
  const box = { x: 0, y: 0, width: 20, height: 20 };
  const overlays = [{ startMs: 0, endMs: 500, box, png: halfImage('white', 20, 20) }];

  it.each([
    [/scoreboard/, plain, [], { overlays }],
    [/vertical/, plain, [], { width: 102, pan: () => 0.5 }],
    [/resized/, plain, [], { width: 160, height: 90 }],
    [/resized/, `${plain},setsar=4/3`, [], {}],
    [/HDR/, inHdr('arib-std-b67'), [], {}],
    [/not H\.264/, plain, ['-c:v', 'libvpx-vp9'], {}],
    [/kind of H\.264/, 'format=yuv422p', [], {}],
  ])('%s', async (reason, filter, args, change) => {
    const reel = await runWhole(makeChart(at('chart.mp4'), filter, args), {
      ...change,
      fast: true,
    });
    expect(reel.notFastBecause).toMatch(reason);
    const picture = { codec_name: 'h264', pix_fmt: 'yuv420p', nb_frames: '5' };
    expect(ffprobe(reel.path).streams[0]).toMatchObject(picture);
  });
});
