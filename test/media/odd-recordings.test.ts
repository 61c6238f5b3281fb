import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { createNodeEngine } from '../../src/media/node/engine';
import { nodeHost } from '../../src/media/node/host';
import { withRecording } from '../../src/media/recording/open/open';
import { readSound } from '../../src/media/recording/sound';
import { frameTimes } from '../../src/media/recording/frame-index';
import { ffmpeg, makeVideo, readFrameNumbers, readPackets } from '../support/ffmpeg';
import { exportBench } from './export-support';
import { piecesAt } from './export-witness';
import { oddRecordingCases } from './odd-recording-cases';
import {
  concatenate,
  numbersFrom,
  remux,
  rewrite,
  spliceIndex,
  watch,
  withEdits,
  withSilentFirstTrack,
} from './odd-recordings';

const engine = createNodeEngine();
const bench = exportBench(engine);
const { at, open, run, runWhole } = bench;
const plain = oddRecordingCases(engine, bench);
const CAMCORDER = ['-f', 'mpegts', '-mpegts_m2ts_mode', '1'];

async function expectMiddle(path: string, fast: boolean): Promise<void> {
  const reel = await run(piecesAt(await open(path), [2500, 5500]), { fast });
  const { numbers, likeness } = watch(reel.path, plain);
  expect(Math.abs(numbers[0]! - 75)).toBeLessThanOrEqual(1);
  expect(numbers).toEqual(numbersFrom(numbers[0]!, numbers[0]! + 90));
  expect(likeness).toBeGreaterThan(0.8);
  expect([reel.notFastBecause, reel.damaged]).toEqual([null, undefined]);
}

it.each([
  ['pcm_bluray', 'MTS'],
  ['ac3', 'MTS'],
  ['aac', 'MTS'],
  ['adpcm_ms', 'mkv'],
])('keeps sound in %s, in a file of type %s', async (codec, type) => {
  const path = remux(
    plain,
    at(`${codec}.${type}`),
    '-c:a',
    codec,
    ...(type === 'MTS' ? CAMCORDER : []),
  );
  expect((await open(path)).notes).toBeUndefined();
  await expectMiddle(path, true);
});

it('finds the audible track where only FFmpeg decodes it', async () => {
  const path = withSilentFirstTrack(plain, at('adpcm-second.mov'), '-c:a:1', 'adpcm_ima_qt');
  expect((await open(path)).notes).toEqual([{ code: 'otherSoundTrack', track: 2 }]);
  await expectMiddle(path, true);
});

it.each([
  ['late.mp4', []],
  ['late-fragments.mp4', ['-movflags', 'frag_keyframe+delay_moov+frag_discont']],
])('starts the clock of %s at its first frame', async (name, args) => {
  const path = remux(plain, at(name), '-output_ts_offset', '500', ...args);
  expect((await open(path)).durationMs).toBe(6000);
  await expectMiddle(path, false);
});

it.each([2, 0.5])('says where an edit list changes the speed to %d', async (speed) => {
  const path = withEdits(plain, at(`speed-${speed}.mov`), [
    [0, 2],
    [2, 4, speed],
  ]);
  expect((await open(path)).notes).toEqual([{ code: 'speedChanged', atMs: 2000 }]);
});

it('says that only the first of two joined Matroska files is used', async () => {
  const part = remux(plain, at('part.mkv'));
  expect((await open(part)).notes).toBeUndefined();
  const { notes } = await open(concatenate(at('joined.mkv'), part, part));
  expect(notes).toEqual([{ code: 'onlyFirstPart', parts: 2 }]);
});

it('starts the clock at the first frame', async () => {
  const path = remux(plain, at('late.mkv'), '-output_ts_offset', '50000');
  expect(await open(path)).toMatchObject({
    durationMs: 6000,
    notes: [{ code: 'lateClock', startS: 50_000 }],
  });
  await expectMiddle(path, true);
});

it.each([
  ['stops early', (bytes: Buffer, from: number) => bytes.subarray(0, from)],
  ['ends in zeros', (bytes: Buffer, from: number) => bytes.fill(0, from)],
])('uses what there is of a copy that %s, and names the damage', async (name, ruin) => {
  const whole = remux(plain, at('index-first.mp4'), '-movflags', 'faststart');
  const { position } = readPackets(whole)[150]!;
  const path = rewrite(whole, at(`${name}.mp4`), (bytes) => ruin(bytes, position + 20));
  expect(await open(path)).toMatchObject({
    durationMs: 5000,
    notes: [{ code: 'cutShort', usableMs: 5000, lostMs: 1000 }],
  });
  const seen = watch((await runWhole(path)).path, plain);
  expect(seen.numbers).toEqual(numbersFrom(0, 150));
  expect(seen.likeness).toBeGreaterThan(0.8);
});

it.each(['mjpeg', 'libx264'])('passes over a first track that is a still in %s', async (codec) => {
  const inputs = ['-f', 'lavfi', '-i', 'color=size=64x64:rate=1:duration=1', '-i', plain];
  ffmpeg([
    ...inputs,
    '-map',
    '0',
    '-map',
    '1',
    '-c',
    'copy',
    '-c:v:0',
    codec,
    '-disposition:v:0',
    'default',
    at(`${codec}.mkv`),
  ]);
  expect(await open(at(`${codec}.mkv`))).toMatchObject({
    width: 160,
    height: 90,
    fps: expect.closeTo(30, 1),
  });
});

it('does not take the zeros with which a phone pads its frames for damage', async () => {
  const { position, size } = readPackets(plain).sort((a, b) => b.position - a.position)[0]!;
  const padded = rewrite(plain, at('padded.mp4'), (bytes) =>
    bytes.fill(0, position + size - 8, position + size),
  );
  expect((await open(padded)).notes).toBeUndefined();
});

it('passes over a second picture whose index is broken', async () => {
  const twice = remux(plain, at('twice.mp4'), '-map', '0:v', '-map', '0:v');
  const path = rewrite(twice, twice, (bytes) =>
    bytes.fill(9, bytes.lastIndexOf('stsc') + 15, bytes.lastIndexOf('stsc') + 16),
  );
  expect((await open(path)).durationMs).toBe(6000);
});

it('names the damage of a Matroska file that stops early', async () => {
  const whole = remux(plain, at('whole.mkv'), '-cluster_time_limit', '500');
  const cut = rewrite(whole, at('cut.mkv'), (bytes) => bytes.subarray(0, bytes.length / 2));
  expect((await open(whole)).notes).toBeUndefined();
  expect((await open(cut)).notes).toMatchObject([{ code: 'cutShort' }]);
});

it('decodes each part of a movie in the format declared for it', async () => {
  const options = { seconds: 1, sound: null, videoArgs: ['-bf', '0'] };
  const small = makeVideo(at('small.mp4'), options);
  const large = makeVideo(at('large.mp4'), { ...options, width: 320, height: 180 });
  const descriptionOf = (bytes: Buffer): Buffer => {
    const start = bytes.indexOf('stsd') + 12;
    return bytes.subarray(start, start + bytes.readUInt32BE(start));
  };
  // Its first part is the small video's, but the last format that it declares is the large one's.
  const path = rewrite(small, at('two-formats.mp4'), (bytes) => {
    const listAt = bytes.indexOf('stsd') + 8;
    bytes.writeUInt32BE(2, listAt);
    const parents = ['stsd', 'stbl', 'minf', 'mdia', 'trak', 'moov'];
    return spliceIndex(
      bytes,
      listAt + 4 + descriptionOf(bytes).length,
      0,
      descriptionOf(readFileSync(large)),
      parents,
    );
  });
  expect(readFrameNumbers((await runWhole(path, { fast: true })).path)).toEqual(numbersFrom(0, 30));
});

describe('a transport stream', () => {
  it('gives the same sound whatever was read before', async () => {
    const request = {
      firstSample: 96_000,
      sampleCount: 9600,
      sampleRate: 48_000,
      channels: 1,
    } as const;
    await withRecording(nodeHost, remux(plain, at('again.ts')), async (recording) => {
      const [first] = await readSound(recording, request);
      expect(first!.some((sample) => sample !== 0)).toBe(true);
      expect(await readSound(recording, request)).toEqual([first]);
    });
  });

  it('is cut whole where each frame ends in the packet of the next', async () => {
    const whole = remux(plain, at('aligned.ts'));
    const path = rewrite(whole, at('unaligned.ts'), (bytes) => {
      // Each frame's last byte moves behind the next one's header, in place of its delimiter's zero.
      let last = -1;
      for (let at = 0; at < bytes.length; at += 188) {
        if ((bytes.readUInt16BE(at + 1) & 0x1fff) !== 0x100) continue;
        const payload = at + (bytes[at + 3]! & 0x20 ? 5 + bytes[at + 4]! : 4);
        if (bytes[at + 1]! & 0x40 && last >= 0 && bytes[last + 3]! & 0x20 && bytes[last + 4]! > 0) {
          const own = last + 5 + bytes[last + 4]!;
          bytes[payload + 9 + bytes[payload + 8]!] = bytes[last + 187]!;
          bytes.copyWithin(own + 1, own, last + 187).fill(0xff, own, own + 1);
          bytes[last + 4]!++;
        }
        last = at;
      }
      return bytes;
    });
    const reelOf = async (of: string) => readFileSync((await runWhole(of, { fast: true })).path);
    const frames = (reel: Buffer): Buffer => reel.subarray(reel.indexOf('mdat'));
    expect(readFileSync(path).equals(readFileSync(whole))).toBe(false);
    expect(frames(await reelOf(path)).equals(frames(await reelOf(whole)))).toBe(true);
  });

  it('is read in blocks, not a packet at a time', async () => {
    const path = remux(plain, at('blocks.MTS'), '-muxrate', '17M', ...CAMCORDER);
    let reads = 0;
    const openFile: typeof nodeHost.openFile = async (uri) => {
      const file = await nodeHost.openFile(uri);
      return { ...file, read: (start, end) => (reads++, file.read(start, end)) };
    };
    const times = await withRecording({ ...nodeHost, openFile }, path, (recording) =>
      frameTimes(recording, { startMs: 0, endMs: 7000 }),
    );
    expect(times).toHaveLength(180);
    expect(reads).toBeLessThan(100);
  });

  it('keeps its clock where the timestamps run over', async () => {
    await expectMiddle(remux(plain, at('over.ts'), '-output_ts_offset', '95439'), false);
  });

  it.each([
    ['a later clock', ['-output_ts_offset', '3600']],
    ['other stream numbers', ['-mpegts_start_pid', '600']],
  ])('is joined by one with %s, after a cut in mid-packet', async (_, args) => {
    const first = rewrite(remux(plain, at('first.ts')), at('first.ts'), (bytes) =>
      bytes.subarray(0, -50),
    );
    const path = concatenate(at('later.ts'), first, remux(plain, at('second.ts'), ...args));
    const reel = await run(piecesAt(await open(path), [5000, 13_000]), { fast: true });
    const { numbers, likeness } = watch(reel.path, plain);
    expect(numbers).toEqual([...numbersFrom(150, 180), ...numbersFrom(0, 180)]);
    expect(likeness).toBeGreaterThan(0.8);
  });

  it('has its joins found where only a glance is taken at each block', async () => {
    const options = { seconds: 30, fps: 5, sound: null, outputArgs: ['-muxrate', '3M'] };
    const part = makeVideo(at('dense.ts'), options);
    const file = await open(concatenate(at('dense-joined.ts'), part, part, part));
    expect(file).toMatchObject({ durationMs: 90_000, notes: [{ code: 'joined', parts: 3 }] });
  });

  it('keeps a long pause in the picture through which the sound runs on', async () => {
    const options = {
      seconds: 20,
      fps: 5,
      filter: "select='not(between(t,2,17))'",
      outputArgs: ['-vsync', 'vfr'],
    };
    const { durationMs, notes } = await open(makeVideo(at('pause.ts'), options));
    expect([Math.round(durationMs / 1000), notes]).toEqual([20, undefined]);
  });

  it('of HEVC is cut too, and one that begins between key frames', async () => {
    const path = at('hevc.ts');
    ffmpeg([
      '-i',
      plain,
      '-c:a',
      'copy',
      '-c:v',
      'libx265',
      '-preset',
      'ultrafast',
      '-x265-params',
      'keyint=30:log-level=none',
      path,
    ]);
    await expectMiddle(path, false);
    const whole = remux(plain, at('whole.ts'));
    const late = rewrite(whole, at('midway.ts'), (bytes) =>
      bytes.subarray(readPackets(whole)[45]!.position),
    );
    expect(readFrameNumbers((await runWhole(late)).path)).toEqual(numbersFrom(60, 180));
  });
});
