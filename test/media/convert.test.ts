import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, it } from 'vitest';
import { word } from '../../src/core/messages';
import { convertRecording } from '../../src/media/node/convert/convert';
import { ffprobe, readFrameNumbers, readLuma, tempDir } from '../support/media';
import { judge, PICTURE_CASES } from './export-pictures';
import { damage } from './export-witness';
import {
  combed,
  concatenate,
  makeInterlaced,
  makePlain,
  numbersFrom,
  remux,
  rewrite,
  watch,
  withEdits,
  withSilentFirstTrack,
  withSizeChange,
} from './odd-recordings';

const folder = tempDir();
const at = (name: string): string => join(folder, name);
const plain = at('plain.mp4');
beforeAll(() => void makePlain(plain));

async function convert(path: string) {
  const copy = `${path}.partial`;
  const converted = await convertRecording(path, copy);
  return { ...converted, copy, notes: converted.notes.map(word) };
}

async function expectCopy(path: string, numbers: number[], notes: RegExp[] = []): Promise<string> {
  const converted = await convert(path);
  const seen = watch(converted.copy, plain);
  expect(seen.numbers).toEqual(numbers);
  expect(seen.likeness).toBeGreaterThan(0.8);
  expect(Math.abs(converted.durationMs - (numbers.length * 1000) / 30)).toBeLessThan(50);
  expect(converted.notes).toEqual(notes.map((note) => expect.stringMatching(note)));
  return converted.copy;
}

it.each([
  ['hevc.mov', '-c:v libx265 -preset ultrafast -x265-params log-level=none -pix_fmt yuv420p10le'],
  ['mpeg4.avi', '-c:v mpeg4 -q:v 3 -c:a adpcm_ms -ar 22050'],
  ['mpeg2.mpg', '-c:v mpeg2video -q:v 3 -bf 2 -c:a ac3 -ac 6'],
  ['camcorder: 1.m2ts', '-c:a copy'],
])('makes %s into H.264 and AAC, index first', async (name, args) => {
  const copy = await expectCopy(remux(plain, at(name), ...args.split(' ')), numbersFrom(0, 180));
  expect(ffprobe(copy).streams).toMatchObject([
    { codec_name: 'h264', pix_fmt: 'yuv420p', width: 160, height: 90, r_frame_rate: '30/1' },
    { codec_name: 'aac', sample_rate: '48000' },
  ]);
  const bytes = readFileSync(copy);
  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
});

it('holds what a player shows of joined streams, an edit list and a silent first track', async () => {
  const parts = [
    remux(plain, at('a.ts'), '-frames:v', '60'),
    remux(plain, at('b.ts'), '-c:a', 'aac', '-ac', '2'),
  ];
  const joined = [...numbersFrom(0, 60), ...numbersFrom(0, 180)];
  await expectCopy(concatenate(at('joined.ts'), ...parts), joined, [/2 recordings joined/]);
  const edited = withEdits(plain, at('edited.mov'), [
    [0, 1],
    [4, 6],
  ]);
  await expectCopy(edited, [...numbersFrom(0, 30), ...numbersFrom(120, 180)]);
  await expectCopy(withSilentFirstTrack(plain, at('two.mp4')), numbersFrom(0, 180), [
    /track 2 is used/,
  ]);
});

it.each([
  ['numbers its streams otherwise', 'ts', ['-mpegts_start_pid', '0x300']],
  ['has sound in another format', 'ts', ['-c:a', 'ac3', '-ac', '1']],
  ['is Matroska too', 'mkv', []],
])('holds both of two joined recordings, where the second %s', async (name, extension, args) => {
  const second = remux(plain, at(`${name} 2.${extension}`), '-frames:v', '30', ...args);
  const first = remux(plain, at(`${name} 1.${extension}`), '-frames:v', '60');
  const joined = concatenate(at(`${name}.${extension}`), first, second);
  const copy = await expectCopy(
    joined,
    [...numbersFrom(0, 60), ...numbersFrom(0, 30)],
    [/2 recordings joined/],
  );
  expect(Number(ffprobe(copy).streams[1]!.duration)).toBeGreaterThan(2.8);
});

it('says how much is missing from an AVI file that stops early', async () => {
  const whole = remux(plain, at('whole.avi'), '-c:v', 'mpeg4', '-c:a', 'pcm_s16le');
  const cut = rewrite(whole, at('cut.avi'), (bytes) => bytes.subarray(0, bytes.length / 2));
  expect((await convert(cut)).notes).toContainEqual(expect.stringMatching(/its last [23]\.\d s/));
});

it.each(PICTURE_CASES.filter(({ name, change }) => !change && /HLG|90|mirror/i.test(name)))(
  'shows $name rightly',
  async (pictureCase) => {
    const { copy } = await convert(pictureCase.make(at(`${pictureCase.name}.mp4`)));
    const { stream, wantedStream, error, within } = judge(copy, pictureCase);
    expect(stream).toMatchObject(wantedStream);
    expect(error).toBeLessThanOrEqual(within);
  },
);

it('deinterlaces, and fits a picture that turns upright on black', async () => {
  const size = { width: 160, height: 96 };
  const frames = readLuma((await convert(makeInterlaced(at('interlaced.ts')))).copy, size);
  expect(frames.map((luma) => combed(luma, 160) < 30)).toEqual(Array(15).fill(true));
  const { copy } = await convert(withSizeChange(at('turns.mp4'), { width: 90, height: 160 }));
  const row = readLuma(copy, { width: 10, height: 4 })[40]!.subarray(30);
  expect([row[1]! > 125, row[5]! > 125]).toEqual([false, true]);
});

it('keeps the date and the timecode, and drops the location', async () => {
  const tags = ['creation_time=2026-03-14T10:00:00Z', 'location=+48.8577+002.2950/'];
  const args = [
    ...tags.flatMap((tag) => ['-metadata', tag]),
    '-timecode',
    '09:24:53:14',
    '-t',
    '1',
  ];
  const { format, streams } = ffprobe(
    (await convert(remux(plain, at('tagged.mov'), ...args))).copy,
  );
  expect(format.tags!.creation_time).toMatch(/^2026-03-14T10:00:00/);
  expect(streams[0]!.tags!.timecode).toBe('09:24:53:14');
  expect(JSON.stringify(format.tags)).not.toContain('48.85');
});

it('says where the recording is damaged, and goes on after it', async () => {
  const { copy, notes } = await convert(damage(plain, 2, 3));
  expect(notes).toEqual([expect.stringMatching(/is damaged at 0:0[12]\./)]);
  expect(readFrameNumbers(copy).slice(-90)).toEqual(numbersFrom(90, 180));
});

it('reports rising progress, and stops when it is cancelled', async () => {
  const [controller, shares] = [new AbortController(), [] as number[]];
  const onProgress = (share: number): void =>
    void (shares.push(share) === 20 && controller.abort());
  const converting = convertRecording(plain, at('cancelled.mp4'), {
    signal: controller.signal,
    onProgress,
  });
  await expect(converting).rejects.toMatchObject({ code: 'cancelled' });
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBeLessThan(0.5);
});

it('names the cause of a failure', async () => {
  writeFileSync(at('notes.mp4'), 'Serve deep.\n');
  const cases = [
    [at('gone.avi'), at('out.mp4'), 'sourceMissing'],
    [at('notes.mp4'), at('out.mp4'), 'badFile'],
    [remux(plain, at('sound.m4a'), '-vn'), at('out.mp4'), 'badFile'],
    [plain, at('no/such/folder.mp4'), 'invalid'],
    ...(process.platform === 'linux' ? [[plain, '/dev/full', 'noSpace']] : []),
  ];
  for (const [from, to, code] of cases)
    await expect(convertRecording(from!, to!)).rejects.toMatchObject({ code });
});
