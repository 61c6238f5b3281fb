import { wordIfAny } from '../../src/core/messages';
import { attach, settled } from './platform';

import { readFileSync } from 'node:fs';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { loadCard } from '../../src/app/state/cards';
import { newExportRecord, noteReplacedReels, saveExportRecord } from '../../src/app/state/exports';
import { startJournal } from '../../src/app/state/journal';
import { useToast } from '../../src/app/state/notices';
import {
  closeProject,
  currentProject,
  edit,
  openProject,
  record,
  redo,
  undo,
  useOpenProject,
  type Edit,
} from '../../src/app/state/project';
import { deleteProject, renameProject } from '../../src/app/state/projects';
import { library, retrySaving, useSaving } from '../../src/app/state/saving';
import { changeSettings, useSettings } from '../../src/app/state/settings';
import { relink } from '../../src/app/state/sources';
import { listProjects } from '../../src/app/state/stored-projects';
import { applyFindings, whyAnalyseAgain } from '../../src/core/analysed';
import type { Project } from '../../src/core/project';
import { changeScore } from '../../src/core/score/edits';
import * as clips from '../../src/core/timeline/edits';
import { addIgnored, setCutOptions, setGameRange } from '../../src/core/timeline/range';
import { Library } from '../../src/store/library';
import { projectWith, rally } from '../support/projects';
import { fillDisk, openSql, type TestSql } from './sqlite';

const FINDINGS = {
  rallies: [rally(10, 20), rally(100, 110), rally(200, 210)],
  quality: { grade: 'poor', causes: ['tooDark'] },
} as const;
const range =
  (start: number, end: number): Edit =>
  (project) =>
    setGameRange(project, { startMs: start * 1000, endMs: end * 1000 });
const A = { ...applyFindings(range(0, 300)(projectWith()), FINDINGS), id: 'a', name: 'A' };

let sql: TestSql;

beforeEach(async () => {
  sql = await attach();
  for (const id of ['a', 'b']) await library().saveProject({ ...A, id });
  await openProject('a');
});

afterEach(async () => {
  await settled();
  closeProject();
});

const stored = async (id: string): Promise<Project> => (await Library.open(sql)).loadProject(id);
const card = async (id = 'a') => ({
  ...(await listProjects()).find((project) => project.id === id)!,
  ...(await loadCard(id)),
});

/** Too large for the room that is left in the database's pages. */
const largeEdit: Edit = (project) =>
  Array.from({ length: 200 }, (_, at) => 30_000 + at * 1000).reduce(clips.addClip, project);

function journalHolding(text: string | null) {
  const journal = {
    read: () => text,
    write: (next: string) => void (text = next),
    clear: () => void (text = null),
  };
  return journal;
}

describe('with storage full', () => {
  it('an edit outlasts opening another project, and says why it is not saved', async () => {
    const freeSpace = fillDisk(sql);
    edit(largeEdit);
    await settled();
    await openProject('b');
    await openProject('a');
    edit((project) => clips.removeClip(project, 'c1'));
    await settled();
    expect((await card()).clipCount).toBe(202);
    expect(useSaving.getState().problem).toEqual({ id: 'databaseFull' });

    freeSpace();
    await retrySaving();
    expect(useSaving.getState().problem).toBeNull();
    expect((await stored('a')).clips).toHaveLength(203);
  });

  it('saving again never puts an older version over a newer one', async () => {
    const freeSpace = fillDisk(sql);
    edit(largeEdit);
    await settled();
    freeSpace();
    edit((project) => clips.removeClip(project, 'c1'));
    await retrySaving();
    expect(await stored('a')).toEqual(currentProject());
  });

  it('the journal holds every project that is not saved', async () => {
    const journal = journalHolding(null);
    await startJournal({ journal });
    const freeSpace = fillDisk(sql);
    for (const id of ['a', 'b']) {
      await openProject(id);
      edit(largeEdit);
      await settled();
    }
    const atCrash = journal.read();
    freeSpace();
    await retrySaving();
    expect(journal.read()).toBeNull();

    for (const id of ['a', 'b']) await library().saveProject({ ...A, id });
    await startJournal({ journal: journalHolding(atCrash) });
    for (const id of ['a', 'b']) expect((await stored(id)).clips).toHaveLength(203);
  });
});

it('keeps a setting that was changed just before the app was closed', async () => {
  const journal = journalHolding(null);
  await startJournal({ journal });
  changeSettings({ confidenceThreshold: 0.8 });
  const atCrash = journal.read();
  await settled();
  expect(journal.read()).toBeNull();

  await attach();
  useSettings.setState({ confidenceThreshold: 0.6 });
  await startJournal({ journal: journalHolding(atCrash) });
  expect((await library().loadSettings()).confidenceThreshold).toBe(0.8);
});

it('stores what the first release left in its journal', async () => {
  const { project } = JSON.parse(readFileSync('test/store/project-file-version-1.json', 'utf8'));
  await startJournal({ journal: journalHolding(JSON.stringify({ ...project, id: 'b' })) });
  expect((await stored('b')).clips).toMatchObject(project.clips);
});

it('closes a project that is deleted, and no other', async () => {
  await renameProject('b', 'Renamed');
  expect((await card('b')).name).toBe('Renamed');
  await deleteProject(await card('b'));
  expect(currentProject().id).toBe('a');
  await deleteProject(await card());
  expect(useOpenProject.getState().project).toBeNull();
});

describe('a card', () => {
  const exportAs = (targetName: string) =>
    saveExportRecord(
      newExportRecord(currentProject(), {
        kind: 'mp4',
        targetName,
        targetUri: 'target:1',
        status: 'done',
      }),
    );

  it('counts the clips that the reel holds', async () => {
    edit(range(60, 300));
    edit((project) => addIgnored(project, { startMs: 95_000, endMs: 115_000 }));
    expect(await card()).toMatchObject({ clipCount: 1, status: 'review' });
  });

  it('says Exported for as long as the reel would come out the same', async () => {
    await exportAs('a.mp4');
    record({ analysing: true });
    record({ analysing: false });
    edit((project) => applyFindings(project, FINDINGS));
    edit((project) => clips.markReviewed(project, 'c1'));
    expect((await card()).status).toBe('exported');
    edit((project) => clips.removeClip(project, 'c1'));
    expect((await card()).status).toBe('review');
    undo();
    expect((await card()).status).toBe('exported');
  });

  it('stops saying so once another export has taken that file', async () => {
    await exportAs('a.mp4');
    await openProject('b');
    await exportAs('b.mp4');
    await noteReplacedReels({ uri: 'target:2', name: 'a.mp4' });
    expect(await library().listExports('a')).toMatchObject([{ status: 'replaced' }]);
    expect([(await card('a')).status, (await card('b')).status]).toEqual(['review', 'exported']);
  });

  it('counts choosing the file again as no edit', async () => {
    await relink([{ uri: 'file:2', name: 'match.mp4', copied: false }]);
    expect(await card()).toMatchObject({ updatedAt: A.updatedAt, sources: [{ uri: 'file:2' }] });
  });

  it('tells of a part that was never analysed, until it has been', async () => {
    expect(wordIfAny(whyAnalyseAgain(await stored('a')))).toBeNull();
    edit(range(0, 400));
    expect((await card()).status).toBe('partlyAnalysed');
    expect(wordIfAny(whyAnalyseAgain(currentProject()))).toMatch('Not analysed yet: 5:00-6:40.');
    edit((project) => applyFindings(project, FINDINGS));
    expect((await card()).status).toBe('review');
    edit((project) => ({ ...project, court: { x: 0, y: 0, width: 0.5, height: 1 } }));
    expect(wordIfAny(whyAnalyseAgain(currentProject()))).toMatch('frame has changed');
  });

  it('is there for a damaged project too', async () => {
    sql.database.exec("UPDATE projects SET score = '{' WHERE id = 'b'");
    expect([(await card('a')).status, (await card('b')).status]).toEqual(['review', 'damaged']);
  });

  it.each(['draft', 'analysing', 'review', 'exported'])(
    'keeps the status %s from a version 1 database',
    async (status) => {
      const old = openSql();
      old.database.exec(readFileSync('test/store/version-1.sql', 'utf8'));
      old.database.run('UPDATE projects SET status = ?', status);
      if (status === 'draft') old.database.exec('DELETE FROM clips; DELETE FROM analyses');
      await attach(old);
      expect((await card('p')).status).toBe(status);
    },
  );
});

it.each<[string, Edit]>([
  ['Removing the clip at 1:40', (project) => clips.removeClip(project, 'c2')],
  ['Leaving out the clip at 0:10', (project) => clips.leaveOutClip(project, 'c1')],
  ['Splitting the clip at 0:10', (project) => clips.splitClip(project, 'c1', 15_000)],
  ['Trimming the clip at 0:10', (project) => clips.trimClip(project, 'c1', 'end', 18_000, [])],
  ['Adding the clip at 0:55', (project) => clips.addClip(project, 60_000)],
  ['Moving the start to 1:10', range(70, 300)],
  ['Ignoring a section', (project) => addIgnored(project, { startMs: 0, endMs: 5000 })],
  ['The change to the padding', (project) => setCutOptions(project, { paddingAfterMs: 0 })],
  ['Turning the score on', (project) => changeScore(project, { enabled: true })],
])('Undo and Redo name %s', (name, change) => {
  edit(change);
  undo();
  expect(useToast.getState().toast?.message).toBe(`Undone: ${name}`);
  redo();
  expect(useToast.getState().toast?.message).toBe(`Redone: ${name}`);
});

describe('a start', () => {
  it('falls back on the default settings where they are damaged', async () => {
    sql.database.exec("INSERT INTO settings VALUES (1, '{')");
    expect(await library().loadSettings()).toMatchObject({ defaultMergeGapMs: 4000 });
  });

  it.each([
    ['Error code 10: disk I/O error', 'Free some space'],
    ['Error code 14', 'Free some space'],
    ['Error code 26: file is not a database', 'holds your projects is damaged'],
  ])('puts "%s" in plain words', async (message, words) => {
    const fail = () => Promise.reject(new Error(message));
    await expect(Library.open({ exec: fail, run: fail })).rejects.toThrow(words);
  });
});
