import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { piecesOf } from '../../src/core/source';
import { contains, totalLength } from '../../src/core/span';
import { ffmpeg, ffprobe, makeVideo, readSamples } from '../support/media';
import { exportBench } from './export-support';
import { makeLongVideo, manyCuts, NOISE, piecesAt, witness } from './export-witness';

const { at, open, run, runExactly } = exportBench();
const FRAME_MS = 1001 / 30;
const CUTS: [number, number][] = [
  [13, 871],
  [1207, 2543],
  [2911, 3937],
];

describe('150 cuts off the frame, key-frame and sound grids', () => {
  const source = makeLongVideo(at('long.mp4'));

  it.each([false, true])(
    'hold exactly their frames, in time with the sound (fast: %s)',
    async (fast) => {
      const { pieces, edits } = manyCuts(await open(source));
      expect(pieces).toHaveLength(150);
      const reel = await runExactly(pieces, { fast });

      expect(reel.notFastBecause).toBeNull();
      expect(reel.soundChecks).toBeGreaterThan(290);
      const isIgnored = (frame: number) =>
        edits.ignored.some((span) => contains(span, frame * FRAME_MS));
      expect(reel.shown.filter(isIgnored)).toEqual([]);
      const unsteadiness = reel.frames.map(({ timeMs }, n) => Math.abs(timeMs - n * FRAME_MS));
      expect(Math.max(...unsteadiness)).toBeLessThan(0.1);

      const { streams, format } = ffprobe(reel.path);
      expect(streams.map(({ codec_name }) => codec_name)).toEqual(['h264', 'aac']);
      for (const { duration } of streams)
        expect(1000 * Number(duration) - reel.durationMs).toBeCloseTo(0, -1.5);
      expect(Number(format.size)).toBe(reel.bytes);
      const bytes = readFileSync(reel.path);
      expect(bytes.indexOf('moov')).toBeLessThan(64);
    },
  );
});

describe.each([false, true])('frame times (fast: %s)', (fast) => {
  const video = (name: string, options: Parameters<typeof makeVideo>[1]) =>
    existsSync(at(name)) ? at(name) : makeVideo(at(name), { seconds: 4, sound: NOISE, ...options });

  it.each([50, 120])('keep the speed of %i fps', async (fps) => {
    const file = await open(video(`${fps}.mp4`, { fps }));
    const reel = await runExactly(piecesAt(file, ...CUTS), { fast });
    expect(ffprobe(reel.path).streams[0]!.avg_frame_rate).toBe(`${fps}/1`);
  });

  it('stay uneven where the camera made them so', async () => {
    const filter = `select='lt(mod(n*n,11),5)+lt(n,40)'`;
    const path = video('uneven.mp4', { fps: 60, filter, outputArgs: ['-vsync', 'vfr'] });
    const { frames } = await runExactly(piecesAt(await open(path), ...CUTS), { fast });
    const lengths = frames.slice(1).map(({ timeMs }, n) => Math.round(timeMs - frames[n]!.timeMs));
    expect(new Set(lengths).size).toBeGreaterThan(1);
  });

  it('start where players start a file with an edit list', async () => {
    const whole = video('whole.mp4', { seconds: 5 });
    ffmpeg(['-ss', '0.5', '-i', whole, '-c', 'copy', at(`${fast}-trimmed.mp4`)]);
    const file = await open(at(`${fast}-trimmed.mp4`));
    const { shown } = await runExactly(piecesAt(file, [0, 700], [1207, 2543]), { fast });
    expect(shown[0]).toBe(15);
  });

  it('hold a frame through two minutes without any', async () => {
    const [filter, outputArgs] = [`select='not(between(t,2,122))'`, ['-vsync', 'vfr']];
    const sound = 'anoisesrc=seed=7:sample_rate=8000';
    const path = video('gap.mp4', { seconds: 125, sound, filter, outputArgs });
    const pieces = piecesAt(await open(path), [900, 3000], [60_000, 62_000], [120_000, 124_000]);
    const reel = await run(pieces, { fast });
    const { shown, wanted, frames } = witness(reel.path, pieces);

    expect(shown).toEqual(wanted);
    expect(reel.durationMs).toBe(totalLength(pieces));
    expect(frames.at(-1)!.timeMs).toBeCloseTo(totalLength(pieces) - 1000 / 30, 0);
  });

  it('skip a piece that is too short to hold one', async () => {
    const file = await open(video('short.mp4', {}));
    const pieces = piecesAt(file, [500, 500], [501, 520], [999, 2010], [3000, 3001]);
    expect((await runExactly(pieces, { fast })).shown).toHaveLength(32);
    await expect(run(pieces.slice(0, 2), { fast })).rejects.toMatchObject({ code: 'invalid' });
  });
});

describe('sound', () => {
  it.each([
    ['mono at 44.1 kHz', ['-ar', '44100'], 1, '44100'],
    ['5.1', ['-ac', '6'], 2, '48000'],
    ['at 32 kHz, in Matroska', ['-ar', '32000', '-c:a', 'pcm_s16le', '-f', 'matroska'], 1, '48000'],
    ['shorter than the picture', ['-af', 'atrim=end=3.2'], 1, '48000'],
    ['that starts late', ['-af', 'asetpts=PTS+0.4/TB'], 1, '48000'],
    ['with a gap after its first packet', ['-af', 'asetpts=PTS+gt(N\\,0)*0.15/TB'], 1, '48000'],
  ])('%s stays in time', async (name, outputArgs, channels, sample_rate) => {
    const path = makeVideo(at(`${name}.mp4`), { seconds: 4, sound: NOISE, outputArgs });
    const reel = await runExactly(piecesAt(await open(path), ...CUTS));
    expect(reel.soundChecks).toBeGreaterThanOrEqual(5);
    expect(ffprobe(reel.path).streams[1]).toMatchObject({ channels, sample_rate });
  });

  it('is left out when the recording has none', async () => {
    const file = await open(makeVideo(at('mute.mp4'), { seconds: 4, sound: null }));
    const reel = await runExactly(piecesAt(file, ...CUTS));
    expect(ffprobe(reel.path).streams).toHaveLength(1);
  });

  it('has no click and no gap at ten joins, nor at a seam between files', async () => {
    const outputArgs = ['-c:a', 'pcm_s16le'];
    const sound = 'sine=frequency=437:sample_rate=48000';
    const file = await open(makeVideo(at('tone.mov'), { seconds: 6, sound, outputArgs }));
    const spans = Array.from({ length: 11 }, (_, n): [number, number] => [n * 517, n * 517 + 311]);
    const { path } = await run(piecesAt(file, ...spans, [5700, 6000], [1000, 1300]));

    const tone = readSamples(path).subarray(2400, -2400);
    const [height, step] = [1 / 8, (2 * Math.PI * 437) / 48_000];
    let [steepest, quietest] = [0, Infinity];
    for (let n = 1; n < tone.length; n++)
      steepest = Math.max(steepest, Math.abs(tone[n]! - tone[n - 1]!));
    for (let n = 0; n + 240 < tone.length; n += 24) {
      quietest = Math.min(quietest, Math.max(...tone.subarray(n, n + 240).map(Math.abs)));
    }
    expect(steepest).toBeLessThan(2 * height * step);
    expect(quietest).toBeGreaterThan(height / 2);
  });
});

describe('a match in several files', () => {
  it('keeps one clock across unequal tails, sizes, rates and sound', async () => {
    const part = (name: string, options: Parameters<typeof makeVideo>[1]) =>
      open(makeVideo(at(name), { sound: NOISE, ...options }));
    const sources = [
      await part('a.mp4', { outputArgs: ['-af', 'apad=pad_dur=0.3'] }),
      await part('b.mp4', {
        fps: 50,
        width: 320,
        height: 180,
        outputArgs: ['-ar', '44100', '-ac', '2', '-af', 'atrim=end=1.8'],
      }),
      await part('c.mp4', { sound: null }),
      await part('d.mp4', {}),
    ] as const;
    const pieces = piecesOf(sources, { startMs: 1000, endMs: 7000 });
    const reel = await runExactly(pieces, { fast: true });

    expect(reel.durationMs).toBe(6000);
    expect(reel.soundChecks).toBeGreaterThanOrEqual(5);
    expect(reel.notFastBecause).toMatch(/different settings/);
  });
});

describe('the file', () => {
  it('holds the main tracks and the chapters, and nothing else of the source', async () => {
    const main = makeVideo(at('main.mp4'), { seconds: 4, sound: NOISE });
    const other = makeVideo(at('other.mp4'), { seconds: 6, width: 320, height: 180 });
    const extras = ['-timecode', '01:00:00:00', '-metadata', 'location=+48.8577+002.2950/'];
    const path = at(`-"it's" 🏐.MOV`);
    const tracks = ['-map', '0', '-map', '1', '-disposition:2', '0', '-disposition:3', '0'];
    ffmpeg(['-i', main, '-i', other, ...tracks, '-c', 'copy', ...extras, path]);
    expect(readFileSync(path).includes('+48.8577')).toBe(true);

    const titles = ['Rally 1', 'Ralliement n° 2 🏐', 'ü'.repeat(200)];
    const chapters = [0, 858, 2194].map((startMs, n) => ({ startMs, title: titles[n]! }));
    for (const fast of [false, true]) {
      const reel = await runExactly(piecesAt(await open(path), ...CUTS), { chapters, fast });
      const probed = ffprobe(reel.path);
      expect(probed.streams.map(({ codec_type }) => codec_type)).toEqual(['video', 'audio']);
      expect(JSON.stringify(probed)).not.toMatch(/"location|timecode/);
      expect(readFileSync(reel.path).includes('+48.8577')).toBe(false);
      expect(readFileSync(reel.path).includes('x264')).toBe(false);

      expect(probed.chapters.map(({ tags }) => tags.title)).toEqual([
        ...titles.slice(0, 2),
        'ü'.repeat(127),
      ]);
      const firstFrames = probed.chapters.map(({ start_time }) =>
        Math.round(30 * Number(start_time)),
      );
      expect(firstFrames.map((n) => reel.shown[n])).toEqual([1, 37, 88]);
    }
  });
});
