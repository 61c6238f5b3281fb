import {
  chmodSync,
  copyFileSync,
  linkSync,
  lstatSync,
  readdirSync,
  readFileSync,
  statSync,
  symlinkSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { tempDir } from '../../../test/support/media';
import { planOutputs, type OutputKind, type OutputRules } from './plan';
import { writeOutput, writeText } from './target';

const root = tempDir();
vi.stubEnv('VOLLEYREEL_DATA', join(root, 'data'));
let folder: string;
beforeEach(async () => void (folder = await mkdtemp(join(root, 'case-'))));

const at = (name: string) => join(folder, name);
const read = (name: string) => readFileSync(at(name), 'utf8');
const plan = async (name: string, rules: Partial<OutputRules> = {}, kind: OutputKind = 'reel') =>
  (await planOutputs([{ path: at(name), kind }], { recordings: [], ...rules }))[0];
const write = async (name: string, text: string, rules?: Partial<OutputRules>) =>
  writeText(await plan(name, rules), text);

describe('an output replaces', () => {
  it('what VolleyReel wrote there, and keeps its permissions', async () => {
    await write('reel.mp4', 'first');
    chmodSync(at('reel.mp4'), 0o600);
    await write('reel.mp4', 'second');
    expect(read('reel.mp4')).toBe('second');
    expect(statSync(at('reel.mp4')).mode & 0o777).toBe(0o600);
  });

  it('any other file with --force, after which it needs none', async () => {
    writeFileSync(at('reel.mp4'), 'theirs');
    await write('reel.mp4', 'first', { force: true });
    await write('reel.mp4', 'second');
    expect(read('reel.mp4')).toBe('second');
  });

  it('what a link points at, even if that is not there yet, and never the link', async () => {
    symlinkSync('real.mp4', at('link.mp4'));
    await write('link.mp4', 'first');
    await write('link.mp4', 'second');
    expect(lstatSync(at('link.mp4')).isSymbolicLink()).toBe(true);
    expect(read('real.mp4')).toBe('second');
  });
});

describe('an output is refused where it would replace', () => {
  it('a file that was edited, though its size and date are the same', async () => {
    await write('reel.mp4', 'ours');
    const { atime, mtime } = statSync(at('reel.mp4'));
    writeFileSync(at('reel.mp4'), 'mine');
    utimesSync(at('reel.mp4'), atime, mtime);
    await expect(plan('reel.mp4')).rejects.toThrow(/changed after.*--force/);
  });

  it('a copy that someone made, or a link to one', async () => {
    await write('reel.mp4', 'ours');
    copyFileSync(at('reel.mp4'), at('copy.mp4'));
    symlinkSync('copy.mp4', at('link.mp4'));
    await expect(plan('copy.mp4')).rejects.toThrow(/no record.*--force/);
    await expect(plan('link.mp4')).rejects.toThrow(/no record.*--force/);
  });

  it('a converted recording, which may be the only copy left', async () => {
    await writeText(await plan('match.mp4', {}, 'conversion'), 'the match');
    await expect(plan('match.mp4')).rejects.toThrow(/another purpose.*--force/);
  });

  it('an input under any name, even with --force', async () => {
    await write('in.mp4', 'ours');
    symlinkSync('in.mp4', at('soft.mp4'));
    linkSync(at('in.mp4'), at('hard.mp4'));
    for (const name of ['in.mp4', 'soft.mp4', 'hard.mp4']) {
      const rules = { recordings: [at('in.mp4')], force: true };
      await expect(plan(name, rules)).rejects.toThrow(/one of the input files/);
    }
  });

  it.each(['a.txt', 'A.TXT', 'link.txt'])('another output, named %s', async (name) => {
    symlinkSync('a.txt', at('link.txt'));
    const wanted = [at('a.txt'), at(name)].map((path) => ({ path, kind: 'csv' as const }));
    await expect(planOutputs(wanted, { recordings: [], force: true })).rejects.toThrow(
      /two outputs/,
    );
  });
});

it.each(['appears', 'changes'])('a file that %s meanwhile stays, beside ours', async (event) => {
  if (event === 'changes') await write('reel.mp4', 'first');
  const writing = writeOutput(await plan('reel.mp4'), async (uri) => {
    await writeFile(uri, 'ours');
    await writeFile(at('reel.mp4'), 'theirs');
  });
  await expect(writing).rejects.toThrow(/left as it is.*reel-2\.mp4/);
  expect(readdirSync(folder).map(read)).toEqual(['ours', 'theirs']);
});
