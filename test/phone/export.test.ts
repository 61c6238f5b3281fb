import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import type { SourceFile } from '../../src/core/source';
import { exportRequestFor } from '../../src/media/export/request';
import { loadNodePainter } from '../../src/media/graphics/node';
import { createPhoneEngine } from '../../src/media/phone/engine';
import { expectMixedReel, planMixedReel, SIZE } from '../media/export-mixed-reel';
import { NOISE, piecesAt, readFrames, requestFor, witness } from '../media/export-witness';
import { ffmpeg, ffprobe, makeVideo, readLuma, readPackets, readSamples } from '../support/ffmpeg';
import { tempDir } from '../support/media';
import { encodeAudio, encodeVideo } from './support/encode';
import { hostFor, partsPathOf, Screen } from './support/host';
import { FILE } from './support/reels';
import { frameTimesOf } from './support/render';
import { failure, StandIn } from './support/stand-in';

const folder = tempDir();
const at = (name: string): string => join(folder, name);
const target = at('reel.mp4');

function fileAt(uri: string): SourceFile {
  const { streams, format } = ffprobe(uri);
  const durationMs = 1000 * Math.round(Number(format.duration));
  const fps = (1000 * frameTimesOf(uri).length) / durationMs;
  return { ...FILE, uri, durationMs, fps, width: streams[0]!.width!, height: streams[0]!.height! };
}

function setUp() {
  const film = { durationMs: 0, frameMs: [], picture: Uint8Array.of(), sound: null };
  const native = new StandIn(film, { writeVideo: encodeVideo, writeAudio: encodeAudio });
  const frames = new Map<string, string>();
  native.answers.frameTimes = ({ uri }) => {
    if (!frames.has(uri)) frames.set(uri, JSON.stringify(frameTimesOf(uri)));
    return frames.get(uri)!;
  };
  const screen = new Screen();
  return { native, screen, engine: createPhoneEngine(hostFor(native, screen)) };
}

test('renders several projects out of order, with stills and overlays', async () => {
  const plan = await planMixedReel(at, async (path) => fileAt(path));
  await setUp().engine.export(await exportRequestFor(plan, target, loadNodePainter));
  const timesMs = readPackets(target)
    .map(({ timeS }) => 1000 * timeS)
    .sort((a, b) => a - b);
  // The native module counts in whole milliseconds.
  expectMixedReel(
    readLuma(target, SIZE).map((luma, n) => ({ luma, timeMs: timesMs[n]! })),
    1,
  );
  expect(1000 * Number(ffprobe(target).streams[0]!.duration)).toBe(plan.durationMs);
});

describe('a reel of several parts', () => {
  let file: SourceFile;
  beforeAll(() => {
    const size = { width: 96, height: 54 };
    const outputArgs = ['-aac_coder', 'fast'];
    file = fileAt(
      makeVideo(at('long.mp4'), {
        ...size,
        seconds: 74,
        fps: 7,
        sound: NOISE,
        outputArgs,
      }),
    );
  });

  test('has every frame on time and unbroken sound, past a locked screen and a lost codec', async () => {
    const { native, screen, engine } = setUp();
    // One piece is longer than a part, and the sound's two parts meet at 64 s, inside the last one.
    const pieces = piecesAt(
      file,
      [142, 9013],
      [10_007, 51_345],
      [52_100, 52_950],
      [54_321, 73_500],
    );
    const chapters = [
      { startMs: 0, title: 'Rally 1' },
      { startMs: 8871, title: 'Ballwechsel 2 🏐' },
    ];
    native.answers.writeVideo = async (request) => {
      const attempt = native.requests('writeVideo').length;
      if (attempt === 2 || attempt === 4) {
        writeFileSync(request.targetUri, 'black frames');
        if (attempt === 4) throw failure('interrupted');
        screen.lock();
        return '';
      }
      // Encoders are set up differently for different recordings.
      return encodeVideo(request, attempt === 3 ? ['-profile:v', 'baseline'] : []);
    };
    const shares: number[] = [];
    const request = requestFor(pieces, target, { chapters, fast: true });
    const result = await engine.export(request, { onProgress: (share) => shares.push(share) });

    const lengthsMs = native
      .requests('writeVideo')
      .map(({ shots }) => shots.reduce((all, shot) => all + shot.endMs - shot.startMs, 0));
    expect(lengthsMs).toHaveLength(3 + 2);
    expect(Math.max(...lengthsMs)).toBeLessThanOrEqual(30_000);
    expect(native.requests('writeAudio')).toHaveLength(2);
    expect(shares).toEqual(shares.toSorted((a, b) => a - b));
    expect(shares.at(-1)).toBeCloseTo(1);

    const seen = witness(target, pieces);
    expect(seen.shown).toEqual(seen.wanted);
    expect(seen.worstPaceErrorMs).toBeLessThan(1.1);
    expect(seen.soundChecks).toBeGreaterThanOrEqual(7);
    expect(seen.worstLagMs).toBeLessThan(1.1);

    // Where its parts meet, the sound is as near the recording's as it is a second before.
    const [heard, source] = [readSamples(target), readSamples(file.uri)];
    const shift = 48 * (request.items[3]!.startMs - request.items[3]!.reel.startMs);
    const worstErrorAround = (ms: number): number =>
      Math.max(
        ...heard
          .subarray(48 * (ms - 100), 48 * (ms + 100))
          .map((value, n) => Math.abs(value - source[48 * (ms - 100) + n + shift]!)),
      );
    const loudest = Math.max(...source.subarray(48_000, 57_600));
    expect(worstErrorAround(64_000)).toBeLessThan(
      Math.min(2 * worstErrorAround(63_000), loudest / 10),
    );

    const bytes = readFileSync(target);
    expect(result).toEqual({
      durationMs: 70_238,
      bytes: bytes.length,
      notFastBecause: { id: 'notFastOnPhone' },
    });
    expect(bytes.indexOf('moov')).toBe(bytes.readUInt32BE(0) + 4);
    expect(bytes.includes('loci')).toBe(false);
    expect(() =>
      ffmpeg(['-xerror', '-i', target, '-vsync', 'passthrough', '-f', 'null', '-']),
    ).not.toThrow();
    const read = ffprobe(target).chapters.map(({ start_time, tags }) => ({
      startMs: Math.round(Number(start_time) * 1000),
      title: tags.title,
    }));
    expect(read).toEqual(chapters);
    const left = readdirSync(partsPathOf(target));
    expect(left.map((name) => statSync(join(partsPathOf(target), name)).size)).toEqual([0]);
  });

  test('takes up the parts that a killed app left, and drops frames and sound when asked', async () => {
    const budget = { soundBitrate: 32_000, maxFps: 3.5 };
    const request = requestFor(piecesAt(file, [0, 20_000], [30_000, 50_000]), target, {
      budget,
      mute: true,
    });
    const killed = setUp();
    await new Promise<void>((resolve) => {
      killed.native.answers.writeVideo = (part) => {
        if (part.shots[0]!.startMs === 0) return encodeVideo(part);
        writeFileSync(part.targetUri, 'half a part');
        return new Promise(() => resolve());
      };
      void killed.engine.export(request);
    });

    const { native, engine } = setUp();
    await engine.export(request);
    expect(native.requests('writeVideo')).toMatchObject([
      { isCapped: true, shots: [{ startMs: 30_000 }] },
    ]);
    const everyOther = (first: number): number[] =>
      Array.from({ length: 70 }, (_, n) => first + 2 * n);
    expect(readFrames(target).map(({ number }) => number)).toEqual([
      ...everyOther(0),
      ...everyOther(210),
    ]);
    expect(ffprobe(target).streams.map(({ codec_type }) => codec_type)).toEqual(['video']);
  });

  test('loses no part to a pause, has one format, and is written again only if it must be', async () => {
    const pieces = piecesAt(file, [0, 16_000], [40_000, 55_000]);
    const request = requestFor(pieces, target, { mute: true });
    const { native, engine } = setUp();
    const pause = new AbortController();
    native.answers.writeVideo = (part) => {
      if (native.requests('writeVideo').length !== 2) return encodeVideo(part);
      pause.abort();
      return '';
    };
    await expect(engine.export(request, { signal: pause.signal })).rejects.toMatchObject({
      code: 'cancelled',
    });
    const result = await engine.export(request);
    expect(native.requests('writeVideo')).toHaveLength(3);
    const bytes = readFileSync(target);
    expect(bytes.readUInt32BE(bytes.indexOf('stsd') + 8)).toBe(1);

    // As after a kill during a later file of the same export, or during the save dialog.
    expect(await engine.export(request)).toEqual(result);
    expect(native.requests('writeVideo')).toHaveLength(3);

    writeFileSync(target, bytes.subarray(0, -1));
    await engine.export(request);
    expect(readFileSync(target).equals(bytes)).toBe(true);
    await engine.export({ ...request, chapters: [{ startMs: 0, title: 'Rally 1' }] });
    expect(ffprobe(target).chapters).toHaveLength(1);
  });

  test.each(['noSpace', 'codec'] as const)('passes on %s, and leaves no part', async (code) => {
    const { native, engine } = setUp();
    native.answers.writeAudio = () => Promise.reject(failure(code));
    const request = requestFor(piecesAt(file, [0, 1000]), target);
    await expect(engine.export(request)).rejects.toMatchObject({ code });
    expect(existsSync(partsPathOf(target))).toBe(false);
  });

  test('never gives the encoder a reel without a frame', async () => {
    const { native, engine } = setUp();
    const request = requestFor(piecesAt(file, [10, 100], [0, 0]), target);
    await expect(engine.export(request)).rejects.toMatchObject({ code: 'badFile' });
    expect(native.requests('writeVideo')).toEqual([]);
  });
});
