import { afterEach, describe, expect, it } from 'vitest';
import { openBrowserEngine } from '../support/browser-engine';
import { frameNumberIn } from '../support/ffmpeg';
import { makeVideo, readFrameNumbers } from '../support/media';
import { judge, PICTURE_CASES } from './export-pictures';
import { exportBench } from './export-support';
import { damage, NOISE, piecesAt } from './export-witness';
import { oddRecordingCases } from './odd-recording-cases';
import { remux } from './odd-recordings';

const engine = await openBrowserEngine();
const bench = exportBench(engine);
const { at, open, run, runExactly, runMixed, runWhole } = bench;
afterEach(() => expect(engine.errors).toEqual([]));

it.each([
  ['ordinary', false, 'bframes=3'],
  ['fast', true, 'bframes=3'],
  ['fast, without B-frames', true, 'bframes=0'],
])('makes a reel in which Chromium seeks to the right frames: %s', async (name, fast, params) => {
  const source = makeVideo(at(`${name}.mp4`), {
    seconds: 5,
    sound: NOISE,
    videoArgs: ['-sc_threshold', '0', '-x264-params', params],
  });
  const reel = await runExactly(piecesAt(await open(source), [413, 2171], [2707, 4543]), { fast });
  expect(reel.notFastBecause).toBeNull();
  expect(reel.soundChecks).toBe(4);
  for (const { number, timeMs } of reel.frames.filter((_, n) => n % 13 === 0)) {
    expect(frameNumberIn(await engine.playerRowAt(reel.path, timeMs + 10))).toBe(number);
  }
});

it('cuts open groups of pictures and unlike files exactly', async () => {
  const videoArgs = ['-x264-params', 'open-gop=1:bframes=3:b-adapt=0:scenecut=0'];
  const first = makeVideo(at('open.mp4'), { seconds: 9, sound: NOISE, videoArgs });
  const outputArgs = ['-ar', '44100', '-ac', '6'];
  const second = makeVideo(at('other.mp4'), {
    fps: 50,
    width: 320,
    height: 180,
    sound: NOISE,
    outputArgs,
  });
  const reel = await runExactly([
    ...piecesAt(await open(first), [1050, 2210], [2950, 4020], [6010, 8000], [1000, 9000]),
    ...piecesAt(await open(second), [0, 1300]),
  ]);
  expect(reel.soundChecks).toBe(10);
});

it('renders several projects out of order, with stills and overlays', runMixed);

it('estimates a size, and keeps within one', bench.runLimited);

it('passes over a damaged stretch', async () => {
  const whole = makeVideo(at('whole.mp4'), { seconds: 9, videoArgs: ['-sc_threshold', '0'] });
  const reel = await run(piecesAt(await open(damage(whole, 3.3, 5.5)), [1000, 9000]));
  const numbers = readFrameNumbers(reel.path);
  expect(reel.durationMs).toBe(8000);
  expect(numbers.slice(0, 50)).toEqual(Array.from({ length: 50 }, (_, n) => 30 + n));
  expect(numbers.slice(-90)).toEqual(Array.from({ length: 90 }, (_, n) => 180 + n));
});

it('stops when it is cancelled, and exports again afterwards', async () => {
  const pieces = piecesAt(
    await open(makeVideo(at('cancel.mp4'), { seconds: 10, sound: NOISE })),
    [0, 10_000],
  );
  const controller = new AbortController();
  const control = { signal: controller.signal, onProgress: () => controller.abort() };
  const long = Array.from({ length: 100 }, () => ({ ...pieces[0]! }));
  await expect(run(long, {}, control)).rejects.toMatchObject({ code: 'cancelled' });
  await runExactly(pieces);
});

it.each(PICTURE_CASES)('shows $name rightly', async (pictureCase) => {
  const source = pictureCase.make(at(`${pictureCase.name}.mp4`));
  const reel = await runWhole(source, pictureCase.change);
  const { stream, wantedStream, error, within } = judge(reel.path, pictureCase);
  expect(stream).toMatchObject(wantedStream);
  expect(error).toBeLessThanOrEqual(within);
});

describe('an odd recording', () => {
  const plain = oddRecordingCases(engine, bench);

  it.each([
    ['adpcm_ima_qt', 'mov', 'ADPCM'],
    ['ac3', 'mp4', 'Dolby Digital'],
    ['aac', 'm2ts', 'unmarked AAC'],
    ['pcm_bluray', 'm2ts', 'Blu-ray PCM'],
  ])('says before the export that it cannot decode sound in %s', async (codec, type, format) => {
    const path = remux(plain, at(`${codec}.${type}`), '-c:a', codec);
    const { hasSound, notes } = await open(path);
    expect(hasSound).toBe(false);
    expect(notes).toContainEqual({ code: 'soundUndecodable', format });
    await expect(runWhole(path)).rejects.toMatchObject({ reason: { id: 'reelWouldBeSilent' } });
  });

  it('says that the player cannot show a transport stream', async () => {
    expect((await open(remux(plain, at('stream.ts')))).notes).toEqual([{ code: 'unplayable' }]);
  });
});
