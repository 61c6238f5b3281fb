import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { GRAPHS } from '../../src/core/detection/features/graphs';
import { createPhoneEngine } from '../../src/media/phone/engine';
import { hostFor, Screen } from './support/host';
import { FILE } from './support/reels';
import { failure, StandIn, type Film } from './support/stand-in';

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

function setUp(film = FILM) {
  const [native, screen] = [new StandIn(film, {}), new Screen()];
  return { native, screen, engine: createPhoneEngine(hostFor(native, screen)) };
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
    ['unseekable', 'codec', /cannot cut this kind of file/],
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

  test('hold neither the silence nor the damage that a locked screen leaves', async () => {
    const { native, screen, engine } = setUp();
    const silence = Buffer.alloc(160 * GRAPHS.sound.rowBytes).toString('base64');
    native.answers.soundRows = () => ((native.answers = {}), screen.lock(), silence);
    expect((await engine.extractFrames(uri, steps)).sound![0]).toBe(1);
    native.answers.pictureRows = () => ((native.answers = {}), screen.lock(), fails('damaged')());
    const { damaged } = await engine.extractFrames(uri, { firstStep: 0, stepCount: 10 });
    expect([damaged, screen.listeners.size]).toEqual([[], 0]);
  });

  test('wait in the background, and can be cancelled there', async () => {
    const { native, screen, engine } = setUp();
    screen.lock({ forGood: true });
    const batch = engine.extractFrames(uri, steps, { signal: AbortSignal.timeout(50) });
    await expect(batch).rejects.toMatchObject({ code: 'cancelled' });
    expect([native.requests('pictureRows'), screen.listeners.size]).toEqual([[], 0]);
  });

  test.each([
    [10_000, 'done'],
    [Infinity, 'interrupted'],
  ])('end, when another app holds the codec for %d ms, as %s', async (heldMs, outcome) => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const { native, engine } = setUp();
    const freeAt = Date.now() + heldMs;
    native.answers.soundRows = (request) =>
      Date.now() < freeAt ? fails('interrupted')() : native.usual.soundRows(request);
    const ended = engine.extractFrames(uri, steps).then(
      () => 'done',
      (error: { code: string }) => error.code,
    );
    await vi.runAllTimersAsync();
    expect(await ended).toBe(outcome);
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
