import { attach, platform, settled } from './platform';

import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { lockedJobs, resumeJobs, retryAnalysis } from '../../src/app/state/job-access';
import { jobOf, jobQueue, useJobs } from '../../src/app/state/jobs';
import { explain } from '../../src/app/state/notices';
import { analyseMatches, duplicateProject, renameProject } from '../../src/app/state/projects';
import { library } from '../../src/app/state/saving';
import { restoreJobs } from '../../src/app/state/stored-jobs';
import { listProjects } from '../../src/app/state/stored-projects';
import { ReelError } from '../../src/core/errors';
import { projectWith, sourceFile } from '../support/projects';
import { openSql, type TestSql } from './sqlite';

let sql: TestSql;
let stopStoring: () => void;
/** The engine's calls, which never end unless they are failed. */
let reads: ((error: Error) => void)[];

const idle = async (): Promise<void> => {
  for (let turn = 0; turn < 5; turn++) await new Promise(setImmediate);
  await settled();
};
const jobs = () => useJobs.getState().jobs;
const idOf = (name: string): string => jobs().find((job) => job.name === name)!.id;
const listed = (): string =>
  jobs()
    .map(({ name, phase }) => `${name} ${phase}`)
    .join(', ');

/** Empties the queue against another database, so that the real one sees a crash. */
async function crash(): Promise<void> {
  await idle();
  stopStoring();
  await attach(openSql());
  const leaving = jobs().map(({ owner }) => jobQueue.removeAll(owner.id));
  for (const fail of reads.splice(0)) fail(new Error('Closed.'));
  await Promise.all(leaving);
  await idle();
}

async function restart(): Promise<void> {
  await crash();
  await attach(sql);
  stopStoring = await restoreJobs();
  await idle();
}

beforeEach(async () => {
  reads = [];
  platform.access.mockResolvedValue('ready');
  platform.extractFrames.mockImplementation(() => new Promise((_, fail) => reads.push(fail)));
  sql = await attach();
  stopStoring = await restoreJobs();
  await analyseMatches(
    ['A', 'B', 'C', 'D'].map((name) => ({ name, sources: [sourceFile({ uri: name })] })),
  );
  await idle();
});
afterEach(crash);

it('brings back the order, the pauses, the failures and new names, and not what was cancelled', async () => {
  reads.shift()!(new ReelError('badFile', { id: 'phoneEmptyFile' }));
  await idle();
  jobQueue.setPhase([idOf('C')], 'paused');
  jobQueue.move(idOf('C'), idOf('B'));
  jobQueue.remove(idOf('D'));
  await renameProject(jobs()[1]!.owner.id, 'Final');
  await restart();
  expect(listed()).toBe('A failed, Final paused, B running');
  const [failed] = jobs();
  expect(failed?.phase === 'failed' && explain(failed.error)).toMatch('The file is empty');
  expect((await listProjects()).filter(({ analysing }) => analysing)).toHaveLength(2);
});

it('waits for leave to read locked files, and runs the jobs that need none', async () => {
  platform.access.mockImplementation(async (uri) => (uri === 'C' ? 'ready' : 'locked'));
  await restart();
  expect(listed()).toBe('A locked, B locked, C running, D locked');
  platform.unlock.mockImplementation(() => platform.access.mockResolvedValue('ready'));
  await resumeJobs(lockedJobs());
  expect(platform.unlock).toHaveBeenCalledTimes(1);
  expect(listed()).toBe('A waiting, B waiting, C waiting, D waiting');
});

it('asks for leave to read the file of a failed analysis that is tried again', async () => {
  reads.shift()!(new ReelError('badFile', { id: 'phoneEmptyFile' }));
  platform.access.mockResolvedValue('locked');
  platform.unlock.mockReset();
  await restart();
  await retryAnalysis(jobs()[0]!);
  await idle();
  expect(platform.unlock.mock.calls).toEqual([['A']]);
  expect(listed()).toBe('B locked, C locked, D locked, A locked');
});

it('has counted a start against a job before that job reads its file', async () => {
  await crash();
  await attach(sql);
  // As on a phone, the database answers later than the engine.
  const run = sql.run;
  sql.run = async (text, values) => (await new Promise(setImmediate), run(text, values));
  const storedAtFirstRead = new Promise((resolve) =>
    platform.extractFrames.mockImplementationOnce(() => {
      resolve(
        JSON.parse(String(sql.database.get('SELECT json FROM jobs WHERE position = 0')?.json)),
      );
      return new Promise((_, fail) => reads.push(fail));
    }),
  );
  stopStoring = await restoreJobs();
  expect(await storedAtFirstRead).toMatchObject({ phase: 'running', cutShort: 1 });
});

it('pauses a job during which the app has ended three times, and goes on with the next', async () => {
  for (const phase of ['running', 'running', 'paused']) {
    await restart();
    expect(jobs()[0]?.phase).toBe(phase);
  }
  expect(jobs()[1]?.phase).toBe('running');
});

it('loses no analysis to an order that is damaged, or that an earlier version never stored', async () => {
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  sql.database.exec("UPDATE jobs SET json = '{' WHERE position = 1");
  await library().saveProject({ ...projectWith(), name: 'Old', analysing: true });
  await restart();
  warn.mockRestore();
  expect(listed()).toBe('A running, C waiting, D waiting, B waiting, Old waiting');
});

it('duplicates a project with its clips and its curve, but not its job', async () => {
  const original = { ...projectWith([10, 20]), analysing: true };
  await library().saveProject(original);
  await library().saveAnalysis(original.id, { curve: Uint8Array.of(7), damaged: [] });
  const { id } = await duplicateProject(original.id);
  await restart();
  expect(await library().loadProject(id)).toMatchObject({
    name: 'Match, copy',
    clips: original.clips,
  });
  expect((await library().loadAnalysis(id))?.curve).toEqual(Uint8Array.of(7));
  expect(jobOf(id, 'analysis')).toBeUndefined();
});
