import { cpSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import truth from '../../assets/sample/simulated-match.json';
import { compareRallies } from '../../src/core/detection/compare';
import type { Rally } from '../../src/core/detection/types';
import type { EditList } from '../../src/core/formats/edit-list';
import { overlaps, subtract, totalLength } from '../../src/core/span';
import { commandIn } from '../support/cli';
import { ffmpeg, ffprobe, makeVideo, tempDir } from '../support/media';

const folder = tempDir();
const { start, succeed } = commandIn(folder);
const at = (name: string) => join(folder, name);
const readList = (name: string): EditList => JSON.parse(readFileSync(at(name), 'utf8'));
const detect = async (...args: string[]): Promise<Rally[]> =>
  JSON.parse((await succeed('detect', '--json', ...args)).stdout).rallies;
const lengthMs = (name: string) => Number(ffprobe(at(name)).format.duration) * 1000;

let rallies: Rally[];
beforeAll(async () => {
  await succeed('sample', '-o', 'match.mp4');
  rallies = await detect('match.mp4');
});

describe('volleyreel detect', () => {
  it('finds the rallies of the simulated match', () => {
    const { eventF1, lost } = compareRallies(rallies, truth.rallies);
    expect(lost).toEqual([]);
    expect(eventF1).toBeGreaterThan(0.85);
    expect(Object.keys(rallies[0]!).join()).toBe(
      'startMs,endMs,kept,audioScore,videoScore,confidence,disagreement,flagged',
    );
  });

  it('rebuilds only the damaged part of its cache', { tags: 'slow' }, async () => {
    const cached = (ending: string): string[] =>
      readdirSync(at('cache')).flatMap((name) =>
        name.endsWith(ending) ? join(at('cache'), name) : [],
      );
    const [damaged, ...others] = cached('.features');
    const [findings] = cached('.findings');
    writeFileSync(findings!, readFileSync(findings!).subarray(0, 100));
    const whole = readFileSync(damaged!);
    const written = others.map((path) => statSync(path).mtimeMs);
    writeFileSync(damaged!, Buffer.from(whole).fill(7, 5000, 5001));

    expect(await detect('match.mp4')).toEqual(rallies);
    expect(readFileSync(damaged!).equals(whole)).toBe(true);
    expect(others.map((path) => statSync(path).mtimeMs)).toEqual(written);
  });

  it(
    'gives the same rallies for a match in parts, with a rally across the seam',
    { tags: 'slow' },
    async () => {
      const across = truth.rallies.find(({ startMs, endMs }) => endMs - startMs > 6000)!;
      const seam = ['-segment_times', String(across.startMs / 1000 + 2), '-reset_timestamps', '1'];
      // Left to itself, ffmpeg delays the first part by two frames, which no camera does.
      const copy = ['-c', 'copy', '-avoid_negative_ts', 'disabled'];
      ffmpeg(['-i', at('match.mp4'), ...copy, '-f', 'segment', ...seam, at('part%d.mp4')]);
      expect(lengthMs('part0.mp4')).toBeLessThan(across.endMs);

      const parts = await detect('part0.mp4', 'part1.mp4');
      expect(parts).toHaveLength(rallies.length);
      for (const [index, { startMs, endMs }] of parts.entries()) {
        expect(Math.abs(startMs - rallies[index]!.startMs)).toBeLessThanOrEqual(300);
        expect(Math.abs(endMs - rallies[index]!.endMs)).toBeLessThanOrEqual(300);
      }
    },
  );
});

describe('volleyreel cut', () => {
  it('exports the rallies outside an ignored range, and the files for other tools', async () => {
    const ignored = { startMs: 0, endMs: truth.rallies[0]!.endMs + 4000 };
    const others = '--edit-list l.json --csv r.csv --youtube y.txt --otio t.otio --fcpxml t.fcpxml';
    const ignore = ['--ignore', `0-${ignored.endMs / 1000}`];
    await succeed('cut', 'match.mp4', '-o', 'reel.mp4', ...ignore, ...others.split(' '));

    const list = readList('l.json');
    expect(list.segments.filter((segment) => overlaps(segment, ignored))).toEqual([]);
    const long = truth.rallies.slice(1).filter(({ kind }) => kind === 'played');
    expect(long.flatMap((rally) => subtract(rally, list.segments))).toEqual([]);
    expect(Math.abs(lengthMs('reel.mp4') - totalLength(list.segments))).toBeLessThan(200);
    expect(ffprobe(at('reel.mp4')).chapters).toHaveLength(list.rallies!.length);
    expect(readFileSync(at('r.csv'), 'utf8').split('\r\n')).toHaveLength(list.rallies!.length + 2);
    expect(readFileSync(at('y.txt'), 'utf8')).toMatch(/^0:00 Rall/);
    for (const name of ['t.otio', 't.fcpxml']) {
      expect(readFileSync(at(name), 'utf8')).toMatch(/"file:\/\/.*\/match.mp4"/);
    }

    // Against that list, the rallies that it ignored are the detector's mistakes.
    const { stdout } = await succeed('detect', 'match.mp4', '--compare', 'l.json', '--json');
    const { comparison } = JSON.parse(stdout);
    expect(comparison.recall).toBe(1);
    expect(comparison.wrong).toHaveLength(
      rallies.filter((rally) => rally.kept && overlaps(rally, ignored)).length,
    );
  });

  it('says when a title card leaves --best no room for a rally', async () => {
    const args = '-o short.mp4 --best 10 --title Final'.split(' ');
    const { stderr } = await start('cut', 'match.mp4', ...args).finished;
    expect(stderr).toContain('No whole rally fits in 0:10 beside the title card.');
  });

  it('fills --best with whole rallies, says why, and crops them with --vertical', async () => {
    const options = '-o best.mp4 --best 0:25 --vertical --edit-list best.json';
    const { stdout } = await succeed('cut', 'match.mp4', ...options.split(' '));
    const list = readList('best.json');
    const chosen = list.rallies!.filter((rally) => !rally.leftOut);

    expect(list.rallies).toHaveLength(rallies.filter((rally) => rally.kept).length);
    expect(chosen.flatMap((rally) => subtract(rally, list.segments))).toEqual([]);
    expect(lengthMs('best.mp4')).toBeLessThan(25_100);
    expect(stdout).toMatch(/a long rally|back and forth/);
    const { width, height } = ffprobe(at('best.mp4')).streams[0]!;
    expect(width! / height!).toBeCloseTo(9 / 16, 2);
  });

  it('chooses rallies by who served, from a score that it works out', async () => {
    const { stderr } = await succeed(
      ...'cut match.mp4 --only served:B --separate --fast -o served'.split(' '),
    );
    const numbers = truth.rallies.flatMap(({ serveSide }, n) => (serveSide === 'far' ? n + 1 : []));
    expect(stderr).toContain('nobody has checked it');
    expect(numbers.length).toBeGreaterThan(0);
    expect(readdirSync(at('served'))).toEqual(
      numbers.map((number) => `match rally 0${number}.mp4`),
    );
  });

  it('with --each carries on past bad files, and skips what is done', async () => {
    mkdirSync(at('card'));
    writeFileSync(at('card/match.mp4'), '');
    makeVideo(at('card/wall.mp4'), { seconds: 65, fps: '1/5', filter: 'lutyuv=y=120' });
    cpSync(at('match.mp4'), at('card/copy.mp4'));
    const each = (...files: string[]) =>
      start('cut', '--each', ...files, '-o', 'club', '--best', '15').finished;

    const first = await each('card/match.mp4', 'card/wall.mp4', 'match.mp4');
    expect(first.stdout).toContain('1 reel made, 0 already done, 2 failed.');
    expect(first.stderr).toMatch(/is empty[^]*No rallies were found/);
    expect(first.code).toBe(1);
    const made = statSync(at('club/match-best-15s.mp4')).mtimeMs;

    const second = await each('card/copy.mp4', 'club/match-best-15s.mp4');
    expect(second.stdout).toContain('0 reels made, 1 already done, 0 failed.');
    expect(second.code).toBe(0);

    const third = await each('match.mp4', '--save-project', './club/');
    expect(third.stdout).toContain('0 reels and 1 project file made');
    const { project } = JSON.parse(readFileSync(at('club/match.volleyreel.json'), 'utf8'));
    expect(project.clips.length).toBeGreaterThan(1);
    expect(JSON.parse(readFileSync(at('club/.volleyreel.json'), 'utf8'))).toEqual(
      expect.arrayContaining([expect.objectContaining({ reel: 'match-best-15s.mp4' })]),
    );
    expect(statSync(at('club/match-best-15s.mp4')).mtimeMs).toBe(made);
  });
});
