import {
  closeSync,
  copyFileSync,
  fstatSync,
  openSync,
  readFileSync,
  readSync,
  writeSync,
} from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { GRAPHS } from '../../src/core/detection/features/graphs';
import { piecesOf } from '../../src/core/source';
import { exportRequestFor } from '../../src/media/export/request';
import { loadNodePainter } from '../../src/media/graphics/node';
import { bind } from '../../src/media/phone/binding';
import { createPhoneEngine } from '../../src/media/phone/engine';
import type { OpenFile } from '../../src/media/phone/host';
import { ffmpeg, ffprobe, makeVideo, tempDir } from '../support/media';
import { expectMixedReel, planMixedReel } from '../media/export-mixed-reel';
import { requestFor } from '../media/export-witness';
import { FILE } from './support/reels';
import { frameTimesOf, renderFrames } from './support/render';
import { failure, StandIn, type Film } from './support/stand-in';

const folder = tempDir();
const { uri } = FILE;
const PICTURE_BYTES = GRAPHS.picture.rowBytes;

/** Every byte of a row is its step's number, plus one. */
const numbered = (rowBytes: number): Uint8Array =>
  Uint8Array.from({ length: 200 * rowBytes }, (_, n) => 1 + Math.floor(n / rowBytes));

const FILM: Film = {
  durationMs: 20_000,
  frameMs: Array.from({ length: 600 }, (_, n) => Math.floor((n * 1001) / 30)),
  picture: numbered(PICTURE_BYTES),
  sound: numbered(GRAPHS.sound.rowBytes),
};

function openFile(path: string): OpenFile {
  const handle = openSync(path, 'r+');
  return {
    get size() {
      return fstatSync(handle).size;
    },
    async read(at, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, readSync(handle, bytes, 0, length, at));
    },
    write: async (at, bytes) => void writeSync(handle, bytes, 0, bytes.length, at),
    close: () => closeSync(handle),
  };
}

function setUp(film = FILM, encoded = '') {
  const native = new StandIn(film, (target) => copyFileSync(encoded, target));
  const call = bind(native);
  const locate = (source: string) => call('locate', { uri: source });
  const graphUri = async (graph: string) => graph;
  return { native, engine: createPhoneEngine({ call, locate, graphUri, openFile }) };
}

const fails = (reason: Parameters<typeof failure>[0]) => () => Promise.reject(failure(reason));

describe('probe', () => {
  test.each([
    ['20260314T183005.000Z', Date.UTC(2026, 2, 14, 18, 30, 5)],
    ['2026-03-14T18:30:05Z', Date.UTC(2026, 2, 14, 18, 30, 5)],
    ['19040101T000000.000Z', null],
  ])('turns the size upright, counts frames and reads the date %s', async (text, recordedAt) => {
    const { native, engine } = setUp();
    const facts = { ...native.facts(), isSideways: true, fps: 0, recordedAt: text };
    native.answers.describe = () => JSON.stringify(facts);
    const fps = expect.closeTo(29.97, 2);
    expect(await engine.probe(uri)).toMatchObject({ width: 1080, height: 1920, fps, recordedAt });
  });

  test.each([
    ['emptyFile', 'badFile', /empty/],
    ['noPicture', 'badFile', /no picture/],
    ['unreadable', 'badFile', /cut short/],
    ['sourceMissing', 'sourceMissing', /cannot be found/],
  ] as const)('words %s for the user', async (reason, code, words) => {
    const { native, engine } = setUp();
    native.answers.describe = fails(reason);
    const message = expect.stringMatching(words);
    await expect(engine.probe(uri)).rejects.toMatchObject({ code, message });
  });

  test('accepts a damaged start, and refuses a file of which nothing decodes', async () => {
    const { native, engine } = setUp();
    native.damage = { startMs: 0, endMs: 1000 };
    await expect(engine.probe(uri)).resolves.toMatchObject({ durationMs: 20_000 });
    native.damage = { startMs: 0, endMs: 20_000 };
    await expect(engine.probe(uri)).rejects.toMatchObject({ code: 'codec' });
  });
});

test('frame times are those in the span, ascending', async () => {
  const times = await setUp().engine.frameTimes(uri, { startMs: 33, endMs: 133 });
  expect(times).toEqual([33, 66, 100]);
});

describe('features', () => {
  const steps = { firstStep: 0, stepCount: 160 };

  test('ask for the nearest frames, with one step to either side', async () => {
    const { native, engine } = setUp({ ...FILM, frameMs: [-40, 10, 90, 160, 260, 9000] });
    const batch = await engine.extractFrames(uri, { firstStep: 0, stepCount: 4 });
    expect(native.requests('pictureRows')[0]!.frameMs).toEqual([10, 10, 90, 160, 260, 260]);
    expect(batch.sound).toEqual(FILM.sound!.slice(0, 4 * GRAPHS.sound.rowBytes));
  });

  test('pass over damage, and keep every other row', async () => {
    const { native, engine } = setUp();
    native.damage = { startMs: 6500, endMs: 7500 };
    const { picture, damaged } = await engine.extractFrames(uri, steps);
    expect(damaged).toEqual([{ startMs: 6000, endMs: 8000 }]);
    const rest = FILM.picture.slice(0, 160 * PICTURE_BYTES);
    expect(picture).toEqual(rest.fill(0, 60 * PICTURE_BYTES, 80 * PICTURE_BYTES));
  });

  test('do not take a decoder that fails on everything for damage', async () => {
    const { native, engine } = setUp();
    native.answers.pictureRows = fails('damaged');
    await expect(engine.extractFrames(uri, steps)).rejects.toMatchObject({ code: 'codec' });
  });

  test('are not given for a file that vanished while it was read', async () => {
    const { native, engine } = setUp();
    native.answers.soundRows = () => ((native.answers.locate = fails('sourceMissing')), '');
    await expect(engine.extractFrames(uri, steps)).rejects.toMatchObject({ code: 'sourceMissing' });
  });

  test('report progress, stop when cancelled, and leave no listener', async () => {
    const { native, engine } = setUp();
    native.answers.pictureRows = () => new Promise(() => undefined);
    const stop = new AbortController();
    const control = { signal: stop.signal, onProgress: () => setTimeout(() => stop.abort()) };
    const batch = engine.extractFrames(uri, steps, control);
    await expect(batch).rejects.toMatchObject({ code: 'cancelled' });
    expect(native.listeners.size).toBe(0);
  });
});

describe('export', () => {
  const pieces = piecesOf([FILE], { startMs: 1001, endMs: 3000 });
  const targetUri = join(folder, 'reel.mp4');
  const packets = (path: string): string =>
    ffmpeg([
      '-i',
      path,
      '-map',
      '0:v',
      '-map',
      '0:a',
      '-c',
      'copy',
      '-f',
      'framecrc',
      '-',
    ]).toString();

  test.each([
    ['last', []],
    ['first, with no room to grow', ['-movflags', '+faststart']],
    ['first, with room to spare', ['-moov_size', '100000']],
  ])('puts first an index that was %s, with chapters and no location', async (_, layout) => {
    // Noise makes the media longer than one block of the move.
    const encoded = makeVideo(join(folder, 'encoded.mp4'), {
      ...{ width: 320, height: 240, filter: 'noise=alls=100:allf=t' },
      videoArgs: ['-preset', 'ultrafast', '-qp', '1'],
      outputArgs: ['-metadata', 'location=+52.5000+013.4000/', ...layout],
    });
    expect(readFileSync(encoded).includes('loci')).toBe(true);
    const chapters = [
      { startMs: 0, title: 'Rally 1' },
      { startMs: 1200, title: 'Ballwechsel 2 🏐' },
    ];
    const request = requestFor(pieces, targetUri, { chapters, fast: true });
    const result = await setUp(FILM, encoded).engine.export(request);

    const bytes = readFileSync(targetUri);
    expect(bytes.length).toBeGreaterThan(5e6);
    expect(result).toEqual({
      durationMs: 1999,
      bytes: bytes.length,
      notFastBecause: { id: 'notFastOnPhone' },
    });
    expect(bytes.indexOf('moov')).toBe(bytes.readUInt32BE(0) + 4);
    expect(bytes.includes('loci')).toBe(false);
    expect(packets(targetUri)).toBe(packets(encoded));
    const read = ffprobe(targetUri).chapters.map(({ start_time, tags }) => ({
      startMs: Number(start_time) * 1000,
      title: tags.title,
    }));
    expect(read).toEqual(chapters);
  });

  test('asks for several projects out of order, with stills and overlays', async () => {
    const at = (name: string): string => join(folder, name);
    const plan = await planMixedReel(at, async (path) => {
      const { width, height } = ffprobe(path).streams[0]!;
      const fps = frameTimesOf(path).length / 6;
      return {
        ...FILE,
        uri: path,
        durationMs: 6000,
        fps,
        width: Number(width),
        height: Number(height),
      };
    });
    const { native, engine } = setUp(FILM, at('home.mp4'));
    native.answers.frameTimes = (request) => JSON.stringify(frameTimesOf(request.uri));
    const result = await engine.export(await exportRequestFor(plan, targetUri, loadNodePainter));

    const request = native.requests('writeReel')[0]!;
    expect(result.durationMs).toBe(4400);
    // The native module counts in whole milliseconds.
    expectMixedReel(await renderFrames(request), 1);
    const ends = request.shots.map((shot) => shot.reelMs + shot.endMs - shot.startMs + shot.holdMs);
    expect([0, ...ends]).toEqual([...request.shots.map(({ reelMs }) => reelMs), 4400]);
  });

  test.each(['noSpace', 'codec'] as const)('passes on %s', async (code) => {
    const { native, engine } = setUp();
    native.answers.writeReel = fails(code);
    await expect(engine.export(requestFor(pieces, targetUri))).rejects.toMatchObject({ code });
  });

  test('never gives the encoder a reel without a frame', async () => {
    const { native, engine } = setUp({ ...FILM, frameMs: [0, 9000] });
    const request = requestFor([...pieces, { ...pieces[0]!, startMs: 0, endMs: 0 }], targetUri);
    await expect(engine.export(request)).rejects.toMatchObject({ code: 'badFile' });
    expect(native.requests('writeReel')).toEqual([]);
  });
});
