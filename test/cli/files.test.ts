import {
  copyFileSync,
  mkdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { commandIn } from '../support/cli';
import { makeVideo, readFrameNumbers, tempDir } from '../support/media';

const folder = tempDir();
const { succeed, refuse } = commandIn(folder);
const at = (name: string) => join(folder, name);
const CARD = 'card (U16)';

function editList(name: string, durationMs: number, ...segments: [number, number][]) {
  const source = { name: 'match', durationMs, fps: 10 };
  const spans = segments.map(([startMs, endMs]) => ({ startMs, endMs }));
  writeFileSync(at(name), JSON.stringify({ version: 1, source, segments: spans }));
}

beforeAll(() => {
  mkdirSync(at(CARD));
  const video = { fps: 10, sound: null, outputArgs: ['-f', 'mp4'] };
  for (const [index, name] of ['GX010001', 'GX020001', 'GX010002'].entries()) {
    makeVideo(at(`${CARD}/${name}.MP4`), { ...video, seconds: (index + 2) / 10 });
  }
  makeVideo(at(`${CARD}/GL010001.LRV`), { ...video, seconds: 0.2, width: 64, height: 36 });
  writeFileSync(at(`${CARD}/GX010001.THM`), 'A thumbnail.');
  makeVideo(at('a.MP4'), { ...video, seconds: 4 });
  copyFileSync(at(`${CARD}/GX010001.MP4`), at('b.MP4'));
  editList('card.json', 900, [0, 900]);
  editList('corrected.json', 4000, [1000, 2000]);
});

describe('a slip of the hand destroys nothing', () => {
  it.each([
    ['cut --youtube b.MP4 a.MP4 -o reel.mp4', 'b.MP4', /give --youtube a name.*--force/],
    ['cut -o b.MP4 a.MP4', 'b.MP4', /give -o a name.*--force/],
    ['convert a.MP4 -o b.MP4', 'b.MP4', /--force/],
    ['sample -o a.MP4', 'a.MP4', /--force/],
    ['cut a.MP4 --edit-list corrected.json -o r.mp4', 'corrected.json', /volleyreel export/],
  ])('%s', async (command, precious, advice) => {
    const before = readFileSync(at(precious));
    expect(await refuse(...command.split(' '))).toMatch(advice);
    expect(readFileSync(at(precious)).equals(before)).toBe(true);
  });
});

it('a whole card is expanded, sorted and rid of proxies, the second time too', async () => {
  const reel = `${CARD}/reel.mp4`;
  const command = ['export', `${CARD}/*`, '--edit-list', 'card.json', '-o', reel];
  const { stderr } = await succeed(...command);
  expect(stderr).toContain('Skipped "GL010001.LRV": it is a small copy of "GX010001.MP4".');
  expect(stderr).toContain('Skipped "GX010001.THM"');
  expect(stderr).toContain('recording order: GX010001.MP4, GX020001.MP4, GX010002.MP4.');
  expect(readFrameNumbers(at(reel))).toEqual([0, 1, 0, 1, 2, 0, 1, 2, 3]);

  rmSync(at('cache'), { recursive: true, force: true });
  const again = await succeed(...command, '--keep-order');
  expect(again.stderr).toContain(`Skipped "${reel}"`);
  expect(readFrameNumbers(at(reel))).toEqual([0, 1, 0, 1, 2, 3, 0, 1, 2]);
});

it('a recording that cannot be read names convert, whose copy can', async () => {
  makeVideo(at('old.avi'), { seconds: 4, fps: 10, sound: null, videoArgs: ['-c:v', 'mpeg4'] });
  const exporting = ['--edit-list', 'corrected.json', '-o', 'old-reel.mp4'];
  const advice = /volleyreel (convert .*)/.exec(await refuse('export', 'old.avi', ...exporting));
  const { stdout } = await succeed(...advice![1]!.split(' '));
  expect(stdout).toMatch(/^Converted: old-converted.mp4 \(0:04, 160x90, \d+ kB\)\n$/);
  await succeed('export', 'old.avi', 'old-converted.mp4', ...exporting);
  expect(readFrameNumbers(at('old-reel.mp4'))).toEqual([10, 11, 12, 13, 14, 15, 16, 17, 18, 19]);
});

it('damage is named before the export starts', async () => {
  makeVideo(at('torn.mp4'), { seconds: 4, fps: 10, outputArgs: ['-movflags', 'faststart'] });
  truncateSync(at('torn.mp4'), statSync(at('torn.mp4')).size - 2000);
  const command = 'export torn.mp4 --edit-list corrected.json -o torn-reel.mp4';
  expect((await succeed(...command.split(' '))).stderr).toMatch(/^note: torn.mp4 is damaged/);
});

it.each([
  ['cut a.MP4 -o r.gif', /writes MP4 video, not \.gif/],
  ['cut --youtube b.MP4 a.MP4 -o r.mp4 --force', /a video's name, and this output is text/],
  ['cut a.MP4 -o r.mp4 --csv --fast', /looks like an option/],
  ['cut *.mkv -o r.mp4', /No file matches "\*\.mkv"/],
  ['cut -o a.MP4', /No recording was given.*"volleyreel cut --help"/],
])('%s names the cause', async (command, cause) => {
  expect(await refuse(...command.split(' '))).toMatch(cause);
});
