import { attach, platform, settled } from './platform';

import { afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { cancelAnalysis, startAnalysis } from '../../src/app/state/analysis-job';
import { startExport } from '../../src/app/state/export-job';
import { jobOf, jobQueue, superviseJobs } from '../../src/app/state/jobs';
import { closeProject, currentProject, edit, openProject } from '../../src/app/state/project';
import { deleteProject, renameProject } from '../../src/app/state/projects';
import { library, useSaving } from '../../src/app/state/saving';
import { unanalysedSpans } from '../../src/core/analysed';
import { ReelError } from '../../src/core/errors';
import { specOf } from '../../src/core/reel/spec';
import { addClip, removeClip } from '../../src/core/timeline/edits';
import { setGameRange } from '../../src/core/timeline/range';
import { Library } from '../../src/store/library';
import { projectWith, rally } from '../support/projects';
import type { TestSql } from './sqlite';

const DRAFT = { ...projectWith(), analysed: null, gameEndMs: 60_000 };
const FINDINGS = {
  rallies: [rally(10, 20), rally(40, 50)],
  quality: { grade: 'good', causes: [] },
  curve: Uint8Array.of(1, 2),
};

let sql: TestSql;
/** The calls of the rally finder and of the engine's export, which end when a test says so. */
let calls: { resolve(): void; reject(error: Error): void }[];

const held = (result: object) => () =>
  new Promise((resolve, reject) => calls.push({ resolve: () => resolve(result), reject }));
const call = (index: number) => vi.waitUntil(() => calls[index], { interval: 1, timeout: 30_000 });
const until = (id: string, kind: 'analysis' | 'export', phase: string) =>
  vi.waitUntil(() => jobOf(id, kind)?.phase === phase, { interval: 1, timeout: 30_000 });
const stored = (id: string) =>
  settled().then(async () => (await Library.open(sql)).loadProject(id));
const exportOpen = () => {
  const project = currentProject();
  const { id: subjectId, name } = project;
  return startExport({ subject: 'project', subjectId, name, projects: [project] }, [
    { name: `${name} reel.mp4`, spec: specOf(project) },
  ]);
};
const records = (id: string) => settled().then(() => library().listExports(id));

beforeAll(superviseJobs);

beforeEach(async () => {
  calls = [];
  // Looks at a part of the match find nothing.
  platform.find.mockImplementation(async ({ stepCount }: { stepCount: number }) =>
    stepCount < 6000 ? { ...FINDINGS, rallies: [] } : held(FINDINGS)(),
  );
  platform.export.mockImplementation(held({ durationMs: 15_000, bytes: 9, notFastBecause: null }));
  platform.discard.mockClear();
  sql = await attach();
  await library().saveProject({ ...DRAFT, id: 'a' });
  for (const id of ['b', 'c']) await library().saveProject({ ...projectWith([100, 110]), id });
  await openProject('a');
});

afterEach(async () => {
  for (const id of ['a', 'b', 'c']) await jobQueue.removeAll(id);
  await settled();
  closeProject();
  expect(useSaving.getState().problem).toBeNull();
  expect(platform.holds).toBe(0);
});

describe('an analysis', () => {
  it('goes to its own project while another is open, and keeps a new name', async () => {
    startAnalysis();
    await openProject('b');
    const other = currentProject();
    await renameProject('a', 'Final');
    (await call(0)).resolve();
    await until('a', 'analysis', 'done');

    expect(currentProject()).toBe(other);
    expect(await stored('a')).toMatchObject({ name: 'Final', analysing: false, clips: [{}, {}] });
    expect((await library().loadAnalysis('a'))?.curve).toEqual(FINDINGS.curve);
  });

  it('is not lost when its project is being opened just as it ends', async () => {
    for (let ticks = 0; ticks < 40; ticks += 2) {
      await openProject('b');
      await library().saveProject({ ...DRAFT, id: 'a' });
      await openProject('a');
      startAnalysis();
      await openProject('b');
      (await call(ticks / 2)).resolve();
      for (let tick = 0; tick < ticks; tick++) await null;
      await openProject('a');
      await until('a', 'analysis', 'done');
      expect(currentProject().clips).toHaveLength(2);
    }
  });

  it('keeps edits made meanwhile, and does not claim a range that was added', async () => {
    startAnalysis();
    edit((project) => setGameRange(project, { startMs: 0, endMs: 120_000 }));
    edit((project) => addClip(project, 90_000));
    (await call(0)).resolve();
    await until('a', 'analysis', 'done');

    const project = await stored('a');
    expect(project.clips.map((clip) => clip.origin)).toEqual(['detected', 'detected', 'manual']);
    expect(unanalysedSpans(project)).toEqual([{ startMs: 60_000, endMs: 120_000 }]);
  });

  it('begins anew only if the range has changed', async () => {
    startAnalysis();
    const first = await call(0);
    startAnalysis();
    expect(jobOf('a', 'analysis')?.phase).toBe('running');

    edit((project) => setGameRange(project, { startMs: 0, endMs: 90_000 }));
    startAnalysis();
    first.resolve();
    const second = await call(1);
    expect(await stored('a')).toMatchObject({ analysing: true, clips: [] });
    second.resolve();
    await until('a', 'analysis', 'done');
    expect(unanalysedSpans(await stored('a'))).toEqual([]);
  });

  it('is ignored once cancelled', async () => {
    startAnalysis();
    const finder = await call(0);
    cancelAnalysis();
    expect(jobOf('a', 'analysis')).toBeUndefined();
    finder.resolve();
    await jobQueue.removeAll('a');
    expect(await stored('a')).toMatchObject({ analysing: false, clips: [] });
  });

  it('does not bring back a deleted project', async () => {
    startAnalysis();
    const finder = await call(0);
    const deleting = deleteProject(currentProject());
    finder.resolve();
    await deleting;
    await settled();
    expect((await library().listProjects()).map(({ id }) => id)).toEqual(['b', 'c']);
  });

  it('pauses in the background, and keeps its place', async () => {
    startAnalysis();
    const finder = await call(0);
    platform.setForeground(false);
    finder.resolve();
    await new Promise(setImmediate);
    expect([jobOf('a', 'analysis')?.phase, calls.length, platform.holds]).toEqual([
      'waiting',
      1,
      0,
    ]);

    platform.setForeground(true);
    (await call(1)).resolve();
    await until('a', 'analysis', 'done');
  });

  it('that fails lets the next job run', async () => {
    startAnalysis();
    await openProject('b');
    startAnalysis();
    expect(jobOf('b', 'analysis')?.phase).toBe('waiting');
    (await call(0)).reject(new Error('The finder broke.'));
    (await call(1)).resolve();
    await until('b', 'analysis', 'done');
    expect(jobOf('a', 'analysis')?.phase).toBe('failed');
    expect((await stored('a')).analysing).toBe(false);
  });
});

describe('an export', () => {
  beforeEach(() => openProject('b'));

  it('goes on in the background, and records the version that it wrote', async () => {
    const { revision } = currentProject();
    await exportOpen();
    const writing = await call(0);
    edit((project) => removeClip(project, 'c1'));
    await openProject('c');
    platform.setForeground(false);
    writing.resolve();
    await until('b', 'export', 'done');
    platform.setForeground(true);

    expect(await records('b')).toMatchObject([{ status: 'done', revision }]);
    expect((await stored('b')).revision).not.toBe(revision);
    expect(await records('c')).toEqual([]);
  });

  it('that is cancelled while it waits gives up its own file, and never runs', async () => {
    await exportOpen();
    await openProject('c');
    await exportOpen();
    jobQueue.remove(jobOf('c', 'export')!.id);
    (await call(0)).resolve();
    await until('b', 'export', 'done');

    expect(calls).toHaveLength(1);
    expect(platform.discard.mock.calls).toMatchObject([[{ name: 'Match reel 2.mp4' }]]);
    expect(await records('c')).toMatchObject([{ status: 'cancelled' }]);
  });

  it('is refused the file that another is writing', async () => {
    await exportOpen();
    await openProject('c');
    platform.chooseTarget.mockResolvedValueOnce({ uri: 'again', name: 'Match reel.mp4' });
    await expect(exportOpen()).rejects.toThrow('Another export is being saved as');
    expect(platform.discard).not.toHaveBeenCalled();
    (await call(0)).resolve();
  });

  it('stores why it failed as a message', async () => {
    await exportOpen();
    (await call(0)).reject(new ReelError('noSpace', { id: 'browserStorageFull' }));
    await until('b', 'export', 'failed');
    expect(await records('b')).toMatchObject([{ error: { id: 'browserStorageFull' } }]);
  });

  it('of a project that is deleted leaves no file', async () => {
    await exportOpen();
    const writing = await call(0);
    const deleting = deleteProject(currentProject());
    writing.resolve();
    await deleting;
    expect(platform.discard).toHaveBeenCalled();
    expect(await records('b')).toEqual([]);
  });
});
