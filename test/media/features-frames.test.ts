// Which frames analysis sees, and how they look, with ffmpeg as the witness.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { analysisSize } from '../../src/core/detection/features/graphs';
import { picturesAt, type LumaDecoder } from '../../src/media/features/pictures';
import { neededPackets, planDecoding } from '../../src/media/features/plan';
import { createScaler } from '../../src/media/features/scale';
import { nodeHost } from '../../src/media/node/host';
import { decodeLuma } from '../../src/media/node/luma-decoder';
import { withRecording } from '../../src/media/recording/open/open';
import { damageFrames } from '../support/damage';
import {
  ffmpeg,
  frameNumberIn,
  makeVideo,
  readFrameNumbers,
  readLuma,
  readPackets,
  type VideoOptions,
} from '../support/ffmpeg';
import { padPast4Gb } from '../support/huge';
import { tempDir } from '../support/media';
import { remux, withEdits } from './odd-recordings';

const folder = tempDir();
const at = (name: string): string => join(folder, name);
const silent = (name: string, options: VideoOptions = {}): string =>
  makeVideo(at(name), { seconds: 4, sound: null, ...options });
const steps = (first: number, end: number): number[] =>
  Array.from({ length: end - first }, (_, n) => first + n);
const software: LumaDecoder = (job) => decodeLuma(job, 1);

function picturesOf(path: string, atSteps: number[], decode = software) {
  return withRecording(nodeHost, path, async (recording) => {
    const size = analysisSize(recording);
    const tools = { decode, scaler: createScaler(size, recording.periods[0]), signal: undefined };
    const pictures = [];
    const timesMs = atSteps.map((step) => step * 100);
    for await (const picture of picturesAt(recording, timesMs, tools)) pictures.push(picture);
    return { size, pictures };
  });
}

async function numbersAt(path: string, atSteps: number[], decode = software) {
  const { size, pictures } = await picturesOf(path, atSteps, decode);
  return pictures.map((picture) => picture && frameNumberIn(picture.subarray(0, size.width)));
}

const x265 = (params: string): string[] => [
  '-c:v',
  'libx265',
  '-x265-params',
  `log-level=none:pools=none:${params}`,
];

describe('each step gets its nearest frame', () => {
  const uneven = { filter: "select='gt(mod(n*n,7),1)+not(n)'", outputArgs: ['-vsync', 'vfr'] };

  test.each<[string, VideoOptions]>([
    ['5.mp4', { fps: 5 }],
    ['25.mp4', { fps: 25 }],
    ['29.97.mov', { fps: '30000/1001' }],
    ['50.mkv', { fps: 50 }],
    ['60.mp4', { fps: 60 }],
    ['120.mp4', { fps: 120 }],
    ['uneven.mp4', uneven],
    ['no-b-frames.mp4', { videoArgs: ['-bf', '0'] }],
    [
      'open-groups.mp4',
      { videoArgs: ['-x264-params', 'open-gop=1:keyint=20:b-adapt=0:scenecut=0'] },
    ],
    ['interlaced.mp4', { height: 96, videoArgs: ['-flags', '+ildct'] }],
    ['fragmented.mp4', { outputArgs: ['-movflags', 'frag_keyframe+empty_moov'] }],
    ['hevc-open-groups.mp4', { videoArgs: x265('keyint=22:b-adapt=0:scenecut=0') }],
    ['hevc-layers.mp4', { fps: 60, videoArgs: x265('temporal-layers=1:open-gop=0') }],
    ['vp9.webm', { videoArgs: ['-c:v', 'libvpx-vp9', '-deadline', 'realtime'] }],
    ['av1.mp4', { videoArgs: ['-c:v', 'libaom-av1', '-cpu-used', '8', '-usage', 'realtime'] }],
    ['prores.mov', { videoArgs: ['-c:v', 'prores', '-pix_fmt', 'yuv422p10le'] }],
  ])('%s', async (name, options) => {
    const path = silent(name, options);
    const numbers = readFrameNumbers(path);
    const timesMs = readPackets(path).map(({ timeS }) => timeS * 1000);
    const expected = steps(-1, 42).map((step) => {
      const distances = timesMs.map((time) => Math.abs(time - step * 100));
      return numbers[distances.findIndex((distance) => distance < Math.min(...distances) + 0.01)];
    });
    expect(await numbersAt(path, steps(-1, 42))).toEqual(expected);
    for (const first of [7, 13, 20]) {
      expect(await numbersAt(path, steps(first, first + 9))).toEqual(
        expected.slice(first + 1, first + 10),
      );
    }
  });

  test('time zero is where an edit list puts it', async () => {
    ffmpeg(['-ss', '1.5', '-i', silent('whole.mp4'), '-c', 'copy', at('edited.mp4')]);
    expect(await numbersAt(at('edited.mp4'), steps(-1, 3))).toEqual([45, 45, 48, 51]);
  });

  test('a transport stream starts at its first frame', async () => {
    expect(await numbersAt(silent('camcorder.mts'), [0, 1, 25])).toEqual([0, 3, 75]);
  });

  test('across two minutes without frames', async () => {
    const filter = 'setpts=PTS+gte(N\\,30)*120/TB';
    const path = silent('gap.mp4', { seconds: 2, filter, outputArgs: ['-vsync', 'vfr'] });
    expect(await numbersAt(path, [9, 300, 900, 1210, 1215])).toEqual([27, 29, 30, 30, 45]);
    expect(await numbersAt(path, steps(300, 303))).toEqual([29, 29, 29]);
  });

  test('beyond 4 GB, with the index at the end', async () => {
    const path = padPast4Gb(silent('small.mp4'), at('huge.mp4'));
    expect(await numbersAt(path, [0, 20, 39])).toEqual([0, 60, 117]);
  });
});

test('frames that nothing needs are not decoded', async () => {
  const path = silent('skippable.mp4', {
    fps: 60,
    videoArgs: ['-x264-params', 'b-adapt=0:b-pyramid=none:scenecut=0'],
  });
  const decoded = await withRecording(nodeHost, path, async ({ periods: [period] }) => {
    const { groups, frames } = await planDecoding(
      period,
      steps(0, 40).map((step) => step * 100),
    );
    let count = 0;
    for await (const packet of neededPackets(period, groups, new Set(frames)))
      count += Number(!!packet);
    return count;
  });
  // In each group of 30: the key frame, the six P-frames up to frame 24, and B-frames 6 and 18.
  expect(decoded).toBe(8 * 9);
});

describe('the picture is upright, averaged and in video range', () => {
  const pattern = (name: string, size: string, ...args: string[]): string => {
    const source = ['-f', 'lavfi', '-i', `testsrc=size=${size}:rate=10:duration=0.1`];
    ffmpeg([...source, '-c:v', 'libx264', '-pix_fmt', 'yuv420p', ...args, at(name)]);
    return at(name);
  };

  /** Sets the track's matrix as a phone does: `[a, b, c, d]` maps x to (a, b) and y to (c, d). */
  const turned = (name: string, [a, b, c, d]: number[]): string => {
    const bytes = readFileSync(pattern(name, '960x540'));
    const matrixAt = bytes.indexOf('tkhd') + 44;
    [a, b, 0, c, d].forEach((value, n) => bytes.writeInt32BE(value! * 65536, matrixAt + 4 * n));
    writeFileSync(at(name), bytes);
    return at(name);
  };

  const hlg = ['-pix_fmt', 'yuv420p10le', '-color_trc', 'arib-std-b67', ...x265('')];
  test.each<[string, (name: string) => string]>([
    ['1080p.mp4', (name) => pattern(name, '1920x1080')],
    ['90.mp4', (name) => turned(name, [0, 1, -1, 0])],
    ['180.mp4', (name) => turned(name, [-1, 0, 0, -1])],
    ['270.mp4', (name) => turned(name, [0, -1, 1, 0])],
    ['mirrored.mp4', (name) => turned(name, [-1, 0, 0, 1])],
    ['mirrored-90.mp4', (name) => turned(name, [0, 1, 1, 0])],
    ['odd.mp4', (name) => pattern(name, '853x479', '-pix_fmt', 'yuv444p')],
    ['non-square.mp4', (name) => pattern(name, '720x576', '-vf', 'setsar=64/45')],
    ['full-range.mp4', (name) => pattern(name, '960x540', '-pix_fmt', 'yuvj420p')],
    ['hlg.mp4', (name) => pattern(name, '960x540', ...hlg)],
    ['rgb.mp4', (name) => pattern(name, '960x540', '-c:v', 'libx264rgb', '-pix_fmt', 'rgb24')],
  ])('%s', async (name, make) => {
    const path = make(name);
    const { size, pictures } = await picturesOf(path, [0]);
    const [expected] = readLuma(path, size);
    const error = pictures[0]!.reduce((sum, value, n) => sum + Math.abs(value - expected![n]!), 0);
    expect(size).toEqual(
      /90|270/.test(name) ? { width: 288, height: 512 } : { width: 512, height: 288 },
    );
    expect(error / expected!.length).toBeLessThan(1);
  });
});

describe('damage', () => {
  const expectedAround = (lost: number[]) =>
    steps(0, 40).map((step) => (lost.includes(step) ? null : step * 3));
  const source = (): string =>
    silent('sound-picture.mp4', { videoArgs: ['-bf', '0', '-sc_threshold', '0'] });

  test.each(['wiped', 'scrambled'] as const)(
    '%s frames cost the rest of their group',
    async (kind) => {
      const path = damageFrames(source(), at(`${kind}.mp4`), { startMs: 1450, endMs: 2200 }, kind);
      expect(await numbersAt(path, steps(0, 40))).toEqual(expectedAround(steps(15, 30)));
      expect(await numbersAt(path, steps(25, 33))).toEqual(
        expectedAround(steps(15, 30)).slice(25, 33),
      );
    },
  );

  test('one spoilt frame costs one step', async () => {
    const options = {
      filter: 'noise=alls=20:allf=t',
      videoArgs: ['-bf', '0', '-sc_threshold', '0'],
    };
    const span = { startMs: 1420, endMs: 1450 };
    const path = damageFrames(silent('grainy.mp4', options), at('glitch.mp4'), span, 'scrambled');
    const numbers = await numbersAt(path, steps(0, 40));
    expect(steps(0, 40).filter((step) => numbers[step] === null)).toEqual([15]);
  });

  test('a failing hardware decoder costs nothing', async () => {
    const faulty: LumaDecoder = async function* (job) {
      for await (const frame of software(job)) {
        if (!job.softwareOnly && frame.timeUs > 1.4e6) throw new Error('The device was lost.');
        yield frame;
      }
    };
    expect(await numbersAt(source(), steps(0, 40), faulty)).toEqual(expectedAround([]));
  });
});

test('analysis sees what an edit list shows, and a transport stream as it would an MP4', async () => {
  const plain = silent('unedited.mp4');
  const edited = withEdits(plain, at('edited.mov'), [
    [2.5, 3.5],
    [0.2, 1],
  ]);
  expect(await numbersAt(edited, [0, 9, 10, 17])).toEqual([75, 102, 6, 27]);
  expect(await numbersAt(remux(plain, at('camcorder.m2ts')), [0, 15, 39])).toEqual([0, 45, 117]);
});
