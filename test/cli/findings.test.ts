// What the command says and does, given an analysis. The detector itself is tested elsewhere.
import type { Command } from 'commander';
import { appendFileSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { cutCommand } from '../../src/cli/commands/cut';
import { detectCommand } from '../../src/cli/commands/detect';
import type { Rally } from '../../src/core/detection/types';
import type { Quality } from '../../src/core/quality';
import { analyse } from '../../src/jobs/analysis';
import { makeVideo, readFrameNumbers, tempDir } from '../support/media';
import { rally } from '../support/projects';

vi.mock('../../src/jobs/analysis');
const folder = tempDir();
const at = (name: string) => join(folder, name);
vi.stubEnv('VOLLEYREEL_DATA', at('data'));
const match = at('match.mp4');
const NO_PADDING = ['--before', '0', '--after', '0'];
beforeAll(() => void makeVideo(match, { seconds: 60, fps: 1, sound: null }));

const SURE = rally(10, 12);
const POSSIBLE = [rally(20, 22), rally(40, 41)].map((each) => ({ ...each, kept: false }));
const HARD: Quality = { grade: 'poor', causes: ['tooDark'] };

function finds(rallies: Rally[], quality: Quality = { grade: 'good', causes: [] }) {
  const features = { stepCount: 0, picture: new Uint8Array(), sound: null, aspect: 16 / 9 };
  const gathered = { features, damaged: [], cacheProblem: null, fromCache: true };
  vi.mocked(analyse).mockResolvedValue({ ...gathered, rallies, quality, curve: new Uint8Array() });
}

async function run(command: () => Command, ...args: string[]) {
  const said = { stdout: '', stderr: '' };
  vi.spyOn(console, 'log').mockImplementation((line) => (said.stdout += `${line}\n`));
  vi.spyOn(console, 'error').mockImplementation((line) => (said.stderr += `${line}\n`));
  await command()
    .parseAsync([match, ...args], { from: 'user' })
    .catch((error: Error) => (said.stderr += `error: ${error.message}`));
  return said;
}

describe('a hard recording', () => {
  it('is graded in the JSON', async () => {
    finds([SURE], HARD);
    const { stdout } = await run(detectCommand, '--json');
    expect(JSON.parse(stdout)).toMatchObject({ quality: 'poor', qualityCauses: ['tooDark'] });
  });

  it('is called so, with the cause and advice, even where nothing was found', async () => {
    finds([], HARD);
    const { stderr } = await run(cutCommand, '--each', '-o', at('hard'));
    expect(stderr).toMatch(/hard to read.*\n.*too dark\. Next time.*\n.*No rallies were found/);
  });
});

describe('possible rallies', () => {
  it('are listed as such, without a number', async () => {
    finds([SURE, ...POSSIBLE]);
    const { stdout, stderr } = await run(detectCommand);
    expect(stdout).toMatch(/ 1 {2}0:10.*\n +\? {2}0:20.*Possible rally[^]*2 possible rallies/);
    expect(stderr).toBe('');
  });

  it('are named by cut, which leaves them out', async () => {
    finds([SURE, ...POSSIBLE]);
    const { stderr } = await run(cutCommand, '-o', at('sure.mp4'), ...NO_PADDING);
    expect(stderr).toContain('2 possible rallies were not put in the reel: 0:20-0:22, 0:40-0:41.');
    expect(readFrameNumbers(at('sure.mp4'))).toEqual([10, 11]);
  });

  it('are a way on when nothing was kept', async () => {
    finds(POSSIBLE);
    const args = ['-o', at('all.mp4'), ...NO_PADDING];
    expect((await run(cutCommand, ...args)).stderr).toMatch(/^error: .*0:20.*--with-possible/);
    await run(cutCommand, ...args, '--with-possible');
    expect(readFrameNumbers(at('all.mp4'))).toEqual([20, 21, 40]);
  });
});

describe('cut --each', () => {
  const each = (name: string, ...args: string[]) => {
    finds([SURE]);
    return run(cutCommand, '--each', '-o', at(name), ...args);
  };

  it('puts highlights beside the whole reel, and says when it replaces one', async () => {
    await each('club');
    const whole = statSync(at('club/match-reel.mp4')).mtimeMs;
    await each('club', '--best', '0:30');
    expect(readdirSync(at('club'))).toContain('match-best-30s.mp4');
    expect(statSync(at('club/match-reel.mp4')).mtimeMs).toBe(whole);

    expect((await each('club')).stdout).toContain('Already done');
    expect((await each('club', ...NO_PADDING)).stderr).toMatch(/in place of ".*match-reel.mp4"/);
  });

  it('spares a reel that was edited, until --force', async () => {
    await each('edited');
    const reel = at('edited/match-reel.mp4');
    appendFileSync(reel, 'an edit');
    expect((await each('edited', ...NO_PADDING)).stderr).toMatch(/changed after.*--force/);
    expect(readFileSync(reel).includes('an edit')).toBe(true);
    await each('edited', ...NO_PADDING, '--force');
    expect(readFrameNumbers(reel)).toEqual([10, 11]);
  });

  it("reads a ledger that names no variants, and sets aside one that it can't read", async () => {
    await each('old');
    const ledger = at('old/.volleyreel.json');
    writeFileSync(ledger, readFileSync(ledger, 'utf8').replace('"variant":"reel",', ''));
    expect((await each('old')).stdout).toContain('Already done');

    writeFileSync(ledger, 'my notes');
    await each('old');
    expect(readFileSync(at('old/.volleyreel-2.json'), 'utf8')).toBe('my notes');
    expect(readdirSync(at('old'))).toContain('match-reel-2.mp4');
  });
});
