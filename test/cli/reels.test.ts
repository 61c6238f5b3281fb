import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, it } from 'vitest';
import { writeProjectFile } from '../../src/core/formats/project-file';
import { createProject, type Project } from '../../src/core/project';
import { changeScore, setWinner } from '../../src/core/score/edits';
import { playerFromText } from '../../src/core/tags';
import { setAim, setNote, setSpotlight, toggleTag } from '../../src/core/timeline/annotations';
import { applyRallies } from '../../src/core/timeline/edits';
import { createNodeEngine } from '../../src/media/node/engine';
import { sourceFileAt } from '../media/export-witness';
import { commandIn } from '../support/cli';
import { ffprobe, makeVideo, readFrameNumbers, readLuma, tempDir } from '../support/media';
import { rally } from '../support/projects';

const folder = tempDir();
const { succeed, refuse } = commandIn(folder);
const at = (name: string) => join(folder, name);
const range = (from: number, to: number) => Array.from({ length: to - from }, (_, n) => from + n);
const EXPORT = ['export', 'match.mp4', '--project', 'projects/day.json'];
const SIZE = { width: 320, height: 180 };

beforeAll(async () => {
  // Grain makes it costly to encode, and nothing but an overlay is darker than 60.
  makeVideo(at('match.mp4'), {
    seconds: 8,
    ...SIZE,
    filter: "noise=c0s=12:c0f=t,lutyuv=y='max(val,75)'",
  });
  const engine = createNodeEngine();
  const file = await sourceFileAt(engine, at('match.mp4')).finally(() => engine.close());
  const blank = createProject({ id: 'p', name: '../Owls: "final"', sources: [file], now: 0 });
  const unpadded = { ...blank, paddingBeforeMs: 0, paddingAfterMs: 0, mergeGapMs: 0 };
  const [maya, zoe] = [playerFromText('Maya, 12'), playerFromText('Zoe')];
  const edits: ((project: Project) => Project)[] = [
    (project) => setWinner(changeScore(project, { enabled: true }), 'c1', 'A'),
    (project) => toggleTag(toggleTag(project, 'c1', maya), 'c3', maya),
    (project) => setNote(setAim(project, 'c2', { x: 0, y: 0.5 }), 'c3', '%{pts} <b>dig</b>'),
    (project) => setSpotlight(project, 'c3', { x: 0.9, y: 0.2, matchMs: 6510, player: maya }),
    (project) => setSpotlight(project, 'c1', { x: 0.5, y: 0.5, matchMs: 1500, player: zoe }),
  ];
  const found = applyRallies(unpadded, [rally(1, 2), rally(3, 5), rally(6, 7)]);
  const project = edits.reduce((edited, edit) => edit(edited), found);
  mkdirSync(at('projects'));
  writeFileSync(
    at('projects/day.json'),
    writeProjectFile({ project, curve: new Uint8Array(), damaged: [] }),
  );
});

it("makes one player's reel: her card, her rallies, her spotlight, in silence and within the size", async () => {
  const options =
    '--only tag:maya --title Maya --title Owls --mute --max-size 90kB --fast -o maya.mp4';
  const { stderr } = await succeed(...EXPORT, ...options.split(' '), '--csv', 'maya.csv');
  expect(stderr).toMatch(/Exported the ordinary way/);
  expect(statSync(at('maya.mp4')).size).toBeLessThanOrEqual(90_000);
  expect(statSync(at('maya.mp4')).size).toBeGreaterThan(60_000);
  expect(ffprobe(at('maya.mp4')).streams.map((stream) => stream.codec_type)).not.toContain('audio');

  const frozen = Array<number>(30).fill(195);
  expect(readFrameNumbers(at('maya.mp4')).slice(90)).toEqual([
    ...range(30, 60),
    ...range(180, 196),
    ...frozen,
    ...range(196, 210),
  ]);
  const frames = readLuma(at('maya.mp4'), SIZE);
  expect(frames.map((luma) => luma[0]! < 50 && luma.some((value) => value > 200))).toEqual(
    frames.map((_, n) => n < 90),
  );
  // The ring's line passes 18 pixels from its centre, over a dark bar.
  const ringed = frames.flatMap((luma, n) => (luma[(36 + 18) * SIZE.width + 288]! > 140 ? n : []));
  expect(ringed).toEqual(range(136, 166));
  expect(readFileSync(at('maya.csv'), 'utf8')).toMatch(
    /^3,.*,00:00:04.000,.*,"Maya, 12",%\{pts\} <b>dig<\/b>\r$/m,
  );
});

it('puts the scoreboard in the corner asked for, and a note only over its rally', async () => {
  await succeed(
    ...EXPORT,
    ...'--only rally:1 rally:3 --corner top-right --captions --no-spotlights -o notes.mp4'.split(
      ' ',
    ),
  );
  const darkQuarters = (luma: Uint8Array): string =>
    [
      [10, 20],
      [10, 300],
      [165, 160],
    ]
      .map(([y, x]) =>
        Number(luma.subarray(y! * 320 + x! - 8, y! * 320 + x! + 8).some((value) => value < 60)),
      )
      .join('');
  expect(readLuma(at('notes.mp4'), SIZE).map(darkQuarters)).toEqual([
    ...Array(30).fill('010'),
    ...Array(30).fill('011'),
  ]);
});

it('zooms in where a rally is aimed', async () => {
  await succeed(...EXPORT, ...'--only rally:2 --zoom -o zoom.mp4'.split(' '));
  expect(ffprobe(at('zoom.mp4')).streams[0]).toMatchObject(SIZE);
  // The first bar, 20 pixels wide in the recording, is light in odd frames, and the second in 2 and 3 of each 4.
  const edges = readLuma(at('zoom.mp4'), SIZE).map((luma) => Number(luma[90 * 320 + 22]! > 140));
  expect(edges).toEqual(range(90, 150).map((number) => number % 2));
});

it('writes a file for each rally, and protects what else is in the folder', async () => {
  const separate = [...EXPORT, '--separate', '--no-spotlights', '--fast', '-o', 'clips'];
  await succeed(...separate);
  const names = [1, 2, 3].map((number) => `Owls final rally 0${number}.mp4`);
  expect(readdirSync(at('clips'))).toEqual(names);
  expect(names.map((name) => readFrameNumbers(at(`clips/${name}`)))).toEqual([
    range(30, 60),
    range(90, 150),
    range(180, 210),
  ]);

  const written = statSync(at(`clips/${names[0]}`)).mtimeMs;
  writeFileSync(at(`clips/${names[2]}`), 'Edited.');
  expect(await refuse(...separate)).toMatch(/rally 03.mp4": it was changed after/);
  expect(statSync(at(`clips/${names[0]}`)).mtimeMs).toBe(written);
});

it('gives each match a folder of rallies with --each, once', async () => {
  const each = 'export match.mp4 --each --project projects --only rally:2 --separate -o club'.split(
    ' ',
  );
  await succeed(...each);
  expect(readdirSync(at('club/day-rally-2-rallies'))).toEqual(['Owls final rally 02.mp4']);
  expect((await succeed(...each)).stdout).toContain('1 already done');
});

it('refuses a size that cannot hold the reel, and leaves no file', async () => {
  expect(await refuse(...EXPORT, '--max-size', '20kB', '-o', 'tiny.mp4')).toMatch(
    /0:06 does not fit in 20 kB/,
  );
  expect(readdirSync(folder).filter((name) => /tiny|partial/.test(name))).toEqual([]);
});
