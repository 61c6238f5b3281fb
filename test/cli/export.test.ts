import { once } from 'node:events';
import {
  linkSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { canCrash, commandIn, crash } from '../support/cli';
import { ffprobe, makeVideo, readFrameNumbers, tempDir } from '../support/media';

const folder = tempDir();
const { start, succeed, refuse } = commandIn(folder);
const at = (name: string) => join(folder, name);
const AWKWARD = `-día "1" it's 🏐.MOV`;
const EXPORT_LONG = ['export', 'long.mp4', '--edit-list', 'long.json', '-o'];
const range = (from: number, to: number) => Array.from({ length: to - from }, (_, n) => from + n);

function editList(name: string, durationMs: number, ...segments: [number, number][]) {
  const list = {
    version: 1,
    source: { name: 'renamed.mp4', durationMs, fps: 30 },
    segments: segments.map(([startMs, endMs]) => ({ startMs, endMs, clipIds: [] })),
  };
  writeFileSync(at(name), JSON.stringify(list));
}

beforeAll(() => {
  makeVideo(at('short.mp4'), { seconds: 10 });
  makeVideo(at(AWKWARD), { seconds: 4 });
  makeVideo(at('long.mp4'), { seconds: 70 });
  editList('short.json', 10_000, [7010, 8000], [1000, 1110]);
  editList('long.json', 70_000, [0, 70_000]);
  editList('none.json', 10_000, [500, 500]);
  writeFileSync(at('notes.mp4'), 'Not a video at all.');
  symlinkSync('short.mp4', at('symlink.mp4'));
  linkSync(at('short.mp4'), at('hardlink.mp4'));
});

describe('volleyreel export', () => {
  it('writes exactly the listed frames, with a chapter for each, and sums up', async () => {
    const { stdout } = await succeed(
      'export',
      'short.mp4',
      '--edit-list',
      'short.json',
      '-o',
      'a.mp4',
    );
    expect(readFrameNumbers(at('a.mp4'))).toEqual([...range(30, 34), ...range(211, 240)]);
    expect(ffprobe(at('a.mp4')).chapters.map(({ tags }) => tags.title)).toEqual([
      'Rally 1',
      'Rally 2',
    ]);
    expect(stdout).toMatch(/^Reel: a.mp4 \(0:10 to 0:01, 160x90, \d+ kB\)\n$/);
  });

  it('joins several files on one clock, whatever their names', async () => {
    editList('both.json', 14_000, [9500, 10_500]);
    await succeed(
      'export',
      '--edit-list',
      'both.json',
      '-o',
      '-b 🏐.mp4',
      '--',
      'short.mp4',
      AWKWARD,
    );
    expect(readFrameNumbers(at('-b 🏐.mp4'))).toEqual([...range(285, 300), ...range(0, 15)]);
  });

  it.each(['short.mp4', 'symlink.mp4', 'hardlink.mp4', 'short.json'])(
    'will not write over its input as %s',
    async (output) => {
      const before = readFileSync(at(output));
      const line = await refuse('export', 'short.mp4', '--edit-list', 'short.json', '-o', output);
      expect(line).toMatch(/one of the input files/);
      expect(readFileSync(at(output)).equals(before)).toBe(true);
    },
  );

  it.each([
    ['SIGINT', 130],
    ['SIGKILL', null],
  ] as const)('on %s leaves no partial file, and spares the old reel', async (signal, code) => {
    mkdirSync(at(signal));
    const reel = join(at(signal), 'reel.mp4');
    writeFileSync(reel, 'the old reel');
    const { child, finished } = start(...EXPORT_LONG, reel, '--force');
    await once(child.stderr!, 'data');
    expect(readdirSync(at(signal))).toHaveLength(2);
    child.kill(signal);

    expect((await finished).code).toBe(code);
    await vi.waitFor(() => expect(readdirSync(at(signal))).toEqual(['reel.mp4']), 30_000);
    expect(readFileSync(reel, 'utf8')).toBe('the old reel');
  });

  it.runIf(canCrash)('ends a crash in one line, and leaves no partial file', async () => {
    mkdirSync(at('crash'));
    const { child, finished } = start(...EXPORT_LONG, 'crash/reel.mp4');
    await once(child.stderr!, 'data');
    crash(child);

    const { code, stderr } = await finished;
    expect(stderr).toMatch(/^(Exporting.*\n)+error: .*crashed on "long.mp4".*damaged.*\n$/);
    expect(code).toBe(1);
    expect(readdirSync(at('crash'))).toEqual([]);
  });
});

describe('bad input gets one line, and writes nothing', () => {
  it.each([
    ['cut absent.mp4 -o out.mp4', /absent.mp4/],
    ['cut notes.mp4 -o out.mp4', /notes.mp4.*not a video/],
    ['cut short.mp4 -o out.mp4', /only 0:10 long/],
    ['cut long.mp4 long.mp4 -o out.mp4', /same video/],
    ['cut long.mp4 -o out.mp4 --from 0:30', /at least 60 seconds/],
    ['cut long.mp4 -o out.mp4 --to 5:00', /inside the recording, which is 1:10 long/],
    ['cut long.mp4 -o out.mp4 --from 1:75', /not a time/],
    ['cut long.mp4 -o out.mp4 --ignore 20-10', /start before it ends/],
    ['cut long.mp4 -o out.mp4 --ignore 0-70', /cover the whole game range/],
    ['cut long.mp4 -o out.mp4 --before 11', /between 0 and 10 seconds/],
    ['cut long.mp4 -o out.mp4 --court 0.8,0,0.5,1', /shares of the picture/],
    ['cut long.mp4 -o out.mp4 --csv out.txt --otio out.txt', /named for two outputs/],
    ['cut long.mp4 -o absent/out.mp4', /Cannot write "absent\/out.mp4": its folder does not exist/],
    ['cut long.mp4 -o .', /not the name of an ordinary file/],
    ['export long.mp4 --edit-list short.json -o out.mp4', /for another recording: "renamed.mp4"/],
    ['export short.mp4 --edit-list none.json -o out.mp4', /no segments/],
    ['export short.mp4 --edit-list absent.json -o out.mp4', /Cannot read "absent.json"/],
    ['export short.mp4 --edit-list short.json -o out.mp4 --youtube t.txt', /too short for YouTube/],
  ])('%s', async (command, cause) => {
    const before = readdirSync(folder);
    expect(await refuse(...command.split(' '))).toMatch(cause);
    expect(readdirSync(folder)).toEqual(before);
  });
});
