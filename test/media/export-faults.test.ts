import {
  closeSync,
  copyFileSync,
  existsSync,
  openSync,
  readFileSync,
  readSync,
  rmSync,
  truncateSync,
  writeSync,
} from 'node:fs';
import { describe, expect, it } from 'vitest';
import { readRecord, splitByLengths } from '../../src/media/h264/avc';
import { makeReel } from '../../src/media/export/make-reel';
import { Mp4Writer } from '../../src/media/export/mp4-writer';
import { nodePlatform } from '../../src/media/node/export/platform';
import { ffmpeg, ffprobe, makeVideo, readFrameNumbers } from '../support/media';
import { exportBench } from './export-support';
import {
  damage,
  NOISE,
  packetsOf,
  piecesAt,
  readFrames,
  requestFor,
  witness,
} from './export-witness';

const { at, open, run } = exportBench();
const source = makeVideo(at('source.mp4'), {
  seconds: 30,
  sound: NOISE,
  filter: 'noise=alls=12:allf=t',
  videoArgs: ['-sc_threshold', '0'],
});

describe.each([false, true])('fast: %s', (fast) => {
  it('passes over a damaged stretch, and keeps every other frame at its time', async () => {
    const reel = await run(piecesAt(await open(damage(source, 3.3, 5.5)), [1000, 9000]), { fast });
    const frames = readFrames(reel.path);
    const numbers = frames.map(({ number }) => number);

    expect(reel.durationMs).toBe(8000);
    for (const { number, timeMs } of frames)
      expect(timeMs).toBeCloseTo(((number - 30) * 1000) / 30, 0);
    expect(numbers.slice(0, 50)).toEqual(Array.from({ length: 50 }, (_, n) => 30 + n));
    expect(numbers.slice(-90)).toEqual(Array.from({ length: 90 }, (_, n) => 180 + n));
    expect(numbers.filter((number) => number >= 99 && number < 165)).toEqual([]);
  });

  it('says so when nothing but damage is kept', async () => {
    const reel = run(piecesAt(await open(damage(source, 3, 6)), [3100, 5900]), { fast });
    await expect(reel).rejects.toMatchObject({ code: 'badFile' });
  });

  it('reports progress that rises to the end', async () => {
    const shares: number[] = [];
    const onProgress = (share: number) => shares.push(share);
    await run(piecesAt(await open(source), [100, 12_000]), { fast }, { onProgress });
    expect(shares.length).toBeGreaterThan(20);
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    expect(shares.at(-1)).toBe(1);
  });

  it('stops soon after it is cancelled', async () => {
    const controller = new AbortController();
    let reached = 0;
    const onProgress = (share: number) => {
      reached = share;
      if (share > 0.1) controller.abort();
    };
    const pieces = piecesAt(await open(source), [0, 30_000]);
    const reel = run(pieces, { fast }, { signal: controller.signal, onProgress });
    await expect(reel).rejects.toMatchObject({ code: 'cancelled' });
    expect(reached).toBeLessThan(0.15);
  });

  it('names a source that is lost midway, or before the start', async () => {
    const path = at('vanishing.mp4');
    copyFileSync(source, path);
    const pieces = piecesAt(await open(path), [0, 30_000]);
    const lost = { code: 'sourceMissing', message: expect.stringContaining('vanishing.mp4') };
    const onProgress = (share: number) => share > 0.02 && truncateSync(path, 1000);
    await expect(run(pieces, { fast }, { onProgress })).rejects.toMatchObject(lost);
    rmSync(path);
    await expect(run(pieces, { fast })).rejects.toMatchObject(lost);
  });

  it.runIf(existsSync('/dev/full'))('tells a full disk from other faults', async () => {
    const pieces = piecesAt(await open(source), [0, 3000]);
    await expect(run(pieces, { fast, targetUri: '/dev/full' })).rejects.toMatchObject({
      code: 'noSpace',
    });
    await expect(run(pieces, { fast, targetUri: at('no/such.mp4') })).rejects.toMatchObject({
      code: 'invalid',
    });
  });
});

it('reports a size that no encoder takes', async () => {
  const reel = run(piecesAt(await open(source), [0, 1000]), { width: 40_000, height: 2 });
  await expect(reel).rejects.toMatchObject({ code: 'codec' });
});

it('goes on in software, with other parameter sets, when hardware gives up midway', async () => {
  const pieces = piecesAt(await open(source), [100, 1200], [2300, 3400], [4500, 5600]);
  const request = requestFor(pieces, at('handed-over.mp4'));
  const real = nodePlatform(request);
  const choices: string[] = [];
  const openPictureEncoder: typeof real.openPictureEncoder = async (format, choice) => {
    const fails = choices.push(choice) === 2;
    // Without B-frames, x264 writes its headers in another way.
    const unlike = { ...format, besideCopies: choice === 'software' };
    const encoder = await real.openPictureEncoder(unlike, choice);
    return fails ? { ...encoder, finish: () => Promise.reject(new Error('No session.')) } : encoder;
  };
  await makeReel(request, { ...real, concurrency: 1, openPictureEncoder });

  expect(choices).toEqual(['fastest', 'fastest', 'software', 'fastest']);
  const { shown, wanted } = witness(request.targetUri, pieces);
  expect(shown).toEqual(wanted);
});

it(
  'writes more than 4 GB with the index first, holding little of it',
  { tags: 'slow' },
  async () => {
    const bytes = readFileSync(source);
    const { pos, size } = packetsOf(source)[0]!;
    const units = splitByLengths(bytes.subarray(pos, pos + size))!;
    const sets = readRecord(bytes.subarray(bytes.lastIndexOf('avcC') + 4))!;
    // A unit of a type that decoders ignore. It is all zeros, which leaves the file sparse on disk.
    const ballast = new Uint8Array(2 ** 22).fill(30, 0, 1);
    const [page, path, frameCount] = [Buffer.alloc(2 ** 16), at('huge.mp4'), 1050];
    const descriptor = openSync(path, 'w+');
    const write = async ({ data, position }: { data: Uint8Array; position: number }) => {
      for (let from = 0; from < data.length; from += page.length) {
        const part = data.subarray(from, from + page.length);
        if (!page.equals(part)) writeSync(descriptor, part, 0, part.length, position + from);
      }
    };
    const close = async () => closeSync(descriptor);
    const writer = new Mp4Writer(
      { write, close, abandon: close },
      {
        format: { width: 160, height: 90, colour: {} },
        orientation: { rotation: 0, flip: false },
        ...{ frameCount, copiedSets: null, sound: null, chapters: [] },
      },
    );
    await writer.start();
    let held = 0;
    for (let n = 0; n < frameCount; n++) {
      const padded = n < frameCount - 10 ? [...units, ballast] : units;
      await writer.add({ units: padded, isKey: true, reelS: n }, sets, 1);
      held = Math.max(held, process.memoryUsage().arrayBuffers);
    }
    expect(await writer.finish()).toBeGreaterThan(2 ** 32);
    const head = Buffer.alloc(64);
    readSync(descriptor, head, 0, head.length, 0);
    await close();

    expect(held).toBeLessThan(2 ** 29);
    expect(Number(ffprobe(path).format.duration)).toBe(frameCount);
    expect(head.indexOf('moov')).toBe(32);
    ffmpeg(['-ss', String(frameCount - 3), '-i', path, '-c', 'copy', at('end.mp4')]);
    expect(readFrameNumbers(at('end.mp4'))).toEqual([0, 0, 0]);
  },
);
