import { createHash } from 'node:crypto';
import { copyFileSync, mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createNodeEngine } from '../../src/media/node/engine';
import { ffmpeg, makeVideo, readPackets, type VideoOptions } from '../support/ffmpeg';
import { tempDir } from '../support/media';

const folder = tempDir();
const at = (name: string): string => join(folder, name);
const engine = createNodeEngine();
afterAll(() => engine.close());

const plain = at('plain.mp4');
beforeAll(() => {
  makeVideo(plain, { seconds: 4, outputArgs: ['-metadata', 'creation_time=2026-03-14T10:00:00Z'] });
});

function written(name: string, bytes: Uint8Array | string): string {
  writeFileSync(at(name), bytes);
  return at(name);
}

function remuxed(name: string, before: string[], after: string[]): string {
  ffmpeg([...before, '-i', plain, '-c', 'copy', ...after, at(name)]);
  return at(name);
}

describe('probe', () => {
  test('tells what the file is', async () => {
    const { size, mtimeMs } = statSync(plain);
    expect(await engine.probe(plain)).toEqual({
      durationMs: 4000,
      fps: 30,
      width: 160,
      height: 90,
      hasSound: true,
      size,
      modifiedAt: Math.floor(mtimeMs),
      recordedAt: Date.parse('2026-03-14T10:00:00Z'),
      headHash: createHash('sha256').update(readFileSync(plain)).digest('hex'),
    });
  });

  test.each<[string, VideoOptions, object]>([
    ['29.97 fps', { fps: '30000/1001' }, { fps: 29.97, durationMs: 2002, recordedAt: null }],
    ['no sound', { sound: null }, { hasSound: false }],
    ['non-square pixels', { width: 120, filter: 'setsar=4/3' }, { width: 160, height: 90 }],
    ['sound that outlasts the picture', { filter: 'trim=end=1' }, { durationMs: 1000 }],
  ])('%s', async (name, options, expected) => {
    expect(await engine.probe(makeVideo(at(`${name}.mp4`), options))).toMatchObject(expected);
  });

  test.each(['a "quoted" name.MOV', '-dash.mp4', "Zoë's 🏐 match.mp4", 'no-extension'])(
    'opens a file named %s',
    async (name) => {
      copyFileSync(plain, at(name));
      expect((await engine.probe(at(name))).durationMs).toBe(4000);
    },
  );

  test('takes the main picture beside a larger one, a timecode and two sounds', async () => {
    const second = makeVideo(at('second.mp4'), { seconds: 6, width: 320, height: 240 });
    const maps = ['0:v', '1:v', '0:a', '1:a'].flatMap((stream) => ['-map', stream]);
    ffmpeg([
      '-i',
      plain,
      '-i',
      second,
      ...maps,
      '-c',
      'copy',
      '-timecode',
      '10:00:00:00',
      at('extra.mov'),
    ]);
    const expected = { durationMs: 4000, width: 160, height: 90, hasSound: true };
    expect(await engine.probe(at('extra.mov'))).toMatchObject(expected);
  });

  test.each([
    ['09:24:53:14', 25, { frames: 847_339, framesPerSecond: 25, dropFrame: false }],
    ['01:00:00;00', '30000/1001', { frames: 107_892, framesPerSecond: 30, dropFrame: true }],
  ])("reads the camera's timecode %s", async (code, fps, timecode) => {
    for (const name of ['timecode.mov', 'timecode.mp4']) {
      const path = makeVideo(at(name), { seconds: 0.2, fps, outputArgs: ['-timecode', code] });
      expect((await engine.probe(path)).timecode).toEqual(timecode);
    }
  });

  test('passes over a sound track that nothing decodes', async () => {
    const spatial = (name: string, maps: string[]): string => {
      const bytes = readFileSync(remuxed(name, [], [...maps, '-c:a:0', 'adpcm_ima_qt']));
      bytes.write('zzzz', bytes.lastIndexOf('ima4'));
      return written(name, bytes);
    };
    const both = await engine.probe(spatial('spatial.mov', ['-map', '0', '-map', '0:a']));
    expect([both.hasSound, both.notes]).toEqual([true, undefined]);
    expect(await engine.probe(spatial('spatial-only.mov', []))).toMatchObject({
      hasSound: false,
      notes: [{ code: 'soundUndecodable', format: 'ZZZZ' }],
    });
  });

  test('ends where the edit list does, as after trimming on a phone', async () => {
    const bytes = readFileSync(plain);
    bytes.writeUInt32BE(2500, bytes.indexOf('elst') + 12);
    const trimmed = written('trimmed.mp4', bytes);
    expect((await engine.probe(trimmed)).durationMs).toBe(2500);
    expect(await engine.frameTimes(trimmed, { startMs: 2400, endMs: 4000 })).toEqual([
      2400, 2433, 2466,
    ]);
  });

  test.each([
    ['fragments.mp4', ['-movflags', 'frag_keyframe+empty_moov']],
    ['clusters.mkv', ['-cluster_time_limit', '500']],
  ])('keeps what is whole of %s after a flat battery', async (name, args) => {
    const whole = remuxed(name, [], args);
    const { position } = readPackets(whole).find(({ timeS }) => timeS > 3.3)!;
    const cut = written(`cut-${name}`, readFileSync(whole).subarray(0, position));
    const { durationMs } = await engine.probe(cut);
    expect(durationMs).toBeGreaterThan(2500);
    expect(durationMs).toBeLessThan(3500);
  });
});

describe('probe names the cause', () => {
  const half = (): Buffer => readFileSync(plain).subarray(0, statSync(plain).size / 2);
  const made = (name: string, options: VideoOptions) => () =>
    makeVideo(at(name), { seconds: 0.1, sound: null, ...options });

  test.each<[string, () => string, string, RegExp]>([
    ['missing', () => at('gone.mp4'), 'sourceMissing', /^gone\.mp4 cannot be found/],
    ['a folder', () => mkdirSync(at('DCIM'), { recursive: true })!, 'badFile', /DCIM is a folder/],
    ['empty', () => written('empty.mp4', ''), 'badFile', /is empty/],
    ['text', () => written('notes.mp4', 'Serve deep.\n'.repeat(99)), 'badFile', /not a video/],
    [
      'a playlist',
      () => written('list.m3u8', '#EXTM3U\n#EXTINF:4,\nplain.mp4\n'),
      'badFile',
      /not a video/,
    ],
    ['no index', () => written('battery.mp4', half()), 'badFile', /cut short.*flat battery/],
    [
      'half an index',
      () => written('half.mp4', readFileSync(plain).subarray(0, -500)),
      'badFile',
      /cut short/,
    ],
    [
      'an index first, and no frames',
      () => {
        const bytes = readFileSync(remuxed('first.mp4', [], ['-movflags', 'faststart']));
        return written('copy.mp4', bytes.subarray(0, bytes.indexOf('mdat') + 20));
      },
      'badFile',
      /cut short.*unfinished copy/,
    ],
    ['sound in an MP4', () => remuxed('sound.m4a', [], ['-vn']), 'badFile', /sound but no picture/],
    [
      'a WAV',
      () => remuxed('sound.wav', [], ['-vn', '-c:a', 'pcm_s16le']),
      'badFile',
      /sound but no picture/,
    ],
    [
      'an old codec',
      made('old.mp4', { videoArgs: ['-c:v', 'mpeg4'] }),
      'codec',
      /MPEG-4 Part 2.*volleyreel convert old\.mp4 -o/,
    ],
    [
      'MPEG-2 in a transport stream',
      made('tv.ts', { sound: 'sine', videoArgs: ['-c:v', 'mpeg2video'] }),
      'codec',
      /picture of tv\.ts is MPEG-2.*volleyreel convert/,
    ],
    [
      'an AVI',
      made('old.avi', { sound: 'sine', outputArgs: ['-c:a', 'mp3'] }),
      'badFile',
      /an AVI file.*volleyreel convert/,
    ],
    ...[11, 15, 19].map((offset): [string, () => string, string, RegExp] => [
      `a flipped bit at byte ${offset} of the sound's chunk table`,
      () => {
        const bytes = readFileSync(plain);
        bytes[bytes.lastIndexOf('stsc') + offset]! ^= 2;
        return written('flipped.mp4', bytes);
      },
      'badFile',
      /^flipped\.mp4 is damaged: the index of its sound/,
    ]),
    ['too wide', made('wide.mp4', { width: 8200, height: 16 }), 'badFile', /8200x16.*8192/],
    [
      'too long',
      made('long.mp4', { fps: '1/3600', seconds: 13 * 3600 }),
      'badFile',
      /13:00:00.*12 hours/,
    ],
  ])('%s', async (_, make, code, message) => {
    const failure = engine.probe(make());
    await expect(failure).rejects.toMatchObject({ code, message: expect.stringMatching(message) });
  });

  test('of any corruption of the index, or else reads it, and never hangs', async () => {
    const bytes = readFileSync(plain);
    const codes = new Set<unknown>();
    for (let offset = bytes.indexOf('moov'); offset < bytes.length - 4; offset += 13) {
      const broken = written('broken.mp4', Buffer.from(bytes).fill(0xff, offset, offset + 4));
      codes.add(
        await engine.probe(broken).then(
          () => 'read',
          (error) => error.code,
        ),
      );
    }
    expect(codes).toContain('badFile');
    expect(['read', 'badFile', 'codec']).toEqual(expect.arrayContaining([...codes]));
  });
});

describe('frameTimes', () => {
  test('lists the real frames of a span, whatever their order in the file', async () => {
    const filter = "select='not(between(mod(n,10),3,6))'";
    const options = { fps: '30000/1001', seconds: 3, filter, outputArgs: ['-vsync', 'vfr'] };
    const uneven = makeVideo(at('uneven.mp4'), options);
    const expected = readPackets(uneven)
      .map(({ timeS }) => Math.floor(timeS * 1000 + 1e-6))
      .filter((time) => time >= 1001 && time < 2335);
    expect(expected[0]).toBe(1001);
    expect(await engine.frameTimes(uneven, { startMs: 1001, endMs: 2335 })).toEqual(expected);
  });

  test('leaves out the frames that an edit list hides', async () => {
    const late = remuxed('late.mp4', ['-ss', '1.5'], []);
    expect((await engine.probe(late)).durationMs).toBe(2500);
    expect(await engine.frameTimes(late, { startMs: -500, endMs: 101 })).toEqual([0, 33, 66, 100]);
  });

  test('is empty for an empty span, and past the end', async () => {
    expect(await engine.frameTimes(plain, { startMs: 1000, endMs: 1000 })).toEqual([]);
    expect(await engine.frameTimes(plain, { startMs: 4000, endMs: 9000 })).toEqual([]);
  });
});
