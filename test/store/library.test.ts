import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { word } from '../../src/core/messages';
import type { Project } from '../../src/core/project';
import { DEFAULT_SETTINGS } from '../../src/core/settings';
import { makeCut } from '../../src/core/timeline/cut';
import { addClip, removeClip, splitClip } from '../../src/core/timeline/edits';
import { Library, type ExportRecord } from '../../src/store/library';
import { migrate, MIGRATIONS } from '../../src/store/schema';
import { editedProject, projectWith } from '../support/projects';
import { fillDisk, openSql } from './sqlite';

const MATCH = projectWith([10, 20], [40, 50], [70, 80]);

const RECORD: ExportRecord = {
  id: 'e1',
  projectId: MATCH.id,
  kind: 'mp4',
  targetName: 'reel.mp4',
  targetUri: 'target:1',
  durationMs: 45_000,
  revision: '',
  createdAt: 5,
  status: 'running',
  error: null,
};

async function libraryWith(project: Project) {
  const sql = openSql();
  const library = await Library.open(sql);
  await library.saveProject(project);
  const reopened = async () => (await Library.open(sql)).loadProject(project.id);
  return { sql, library, reopened };
}

describe('projects', () => {
  it('reads back each version of a project exactly, whichever was stored before it', async () => {
    const versions = fc.array(editedProject, { minLength: 2, maxLength: 4 });
    const check = fc.asyncProperty(versions, async (projects) => {
      const { library, reopened } = await libraryWith(MATCH);
      for (const project of projects) {
        await library.saveProject(project);
        expect(await reopened()).toEqual(project);
      }
    });
    await fc.assert(check, { seed: 1, numRuns: 100 });
  });

  it('keeps the order of clips that start together', async () => {
    const added = addClip(MATCH, 15_000);
    const { library, reopened } = await libraryWith(added);
    const edited = removeClip(added, 'c1');
    await library.saveProject(edited);
    expect(await reopened()).toEqual(edited);
  });

  it('stores any name as it was typed', async () => {
    const name = `Zoë's "A" team'); DROP TABLE clips; -- 🏐 \\ ?1 $x`;
    const { reopened } = await libraryWith({ ...MATCH, name });
    expect(await reopened()).toEqual({ ...MATCH, name });
  });

  it('writes only the clips that an edit changed', async () => {
    const { sql, library } = await libraryWith(MATCH);
    sql.bound.length = 0;
    await library.saveProject(removeClip(MATCH, 'c2'));
    expect(sql.bound.filter((value) => /^c\d+$/.test(String(value)))).toEqual(['c2']);
  });

  it('stores more clips than one statement can take', async () => {
    const clips = Array.from({ length: 2500 }, (_, n): [number, number] => [n * 3, n * 3 + 2]);
    const { reopened } = await libraryWith(projectWith(...clips));
    expect((await reopened()).clips).toHaveLength(2500);
  });

  it('keeps the old version whole when the disk is full, and catches up afterwards', async () => {
    const { sql, library, reopened } = await libraryWith(MATCH);
    const many = projectWith(
      ...Array.from({ length: 200 }, (_, n): [number, number] => [n * 3, n * 3 + 2]),
    );
    const freeSpace = fillDisk(sql);
    await expect(library.saveProject({ ...many, name: 'Changed' })).rejects.toThrow('full');
    expect(await reopened()).toEqual(MATCH);

    freeSpace();
    const next = removeClip(many, 'c1');
    await library.saveProject(next);
    expect(await reopened()).toEqual(next);
  });

  it('applies writes in order without being awaited', async () => {
    const { library } = await libraryWith(MATCH);
    const split = splitClip(MATCH, 'c1', 15_000);
    for (const version of [split, MATCH, split]) void library.saveProject(version);
    expect(await library.loadProject(MATCH.id)).toEqual(split);
  });

  it('lists the last edited first', async () => {
    const { library } = await libraryWith(MATCH);
    await library.saveProject({ ...projectWith(), id: 'later', updatedAt: 9 });
    expect(await library.listProjects()).toMatchObject([
      { id: 'later' },
      { id: MATCH.id, sources: MATCH.sources, simulated: false },
    ]);
  });

  it('deletes all of one project and nothing of another', async () => {
    const { sql, library } = await libraryWith(MATCH);
    const analysis = { curve: Uint8Array.of(0, 7, 255), damaged: [{ startMs: 1, endMs: 2 }] };
    for (const id of [MATCH.id, 'other']) {
      await library.saveProject({ ...MATCH, id });
      await library.saveAnalysis(id, analysis);
      await library.saveExport({ ...RECORD, id, projectId: id });
    }
    await library.deleteProject(MATCH.id);

    for (const table of ['clips', 'analyses', 'exports']) {
      expect(sql.database.all(`SELECT DISTINCT projectId FROM ${table}`)).toEqual([
        { projectId: 'other' },
      ]);
    }
    expect(await library.loadAnalysis('other')).toEqual(analysis);
    await expect(library.loadProject(MATCH.id)).rejects.toThrow('has been deleted');
  });

  it('names a damaged project, and still lists it so that it can be deleted', async () => {
    const { sql, library, reopened } = await libraryWith(MATCH);
    sql.database.exec("UPDATE projects SET score = '{'");
    await expect(reopened()).rejects.toThrow('"Match" is damaged');
    expect(await library.listProjects()).toHaveLength(1);
  });
});

it('finds an export that never finished, until it has an outcome', async () => {
  const { library } = await libraryWith(MATCH);
  await library.saveExport(RECORD);
  expect(await library.runningExports()).toEqual([RECORD]);

  const failed = {
    ...RECORD,
    status: 'failed',
    error: { id: 'reelNeedsSpace', needed: 2, free: 1 },
  } as const;
  await library.saveExport(failed);
  expect(await library.runningExports()).toEqual([]);
  expect(await library.listExports(MATCH.id)).toEqual([failed]);
});

it('gives the default settings until others are stored', async () => {
  const library = await Library.open(openSql());
  expect(await library.loadSettings()).toEqual(DEFAULT_SETTINGS);
  const settings = { ...DEFAULT_SETTINGS, confidenceThreshold: 0.75 };
  await library.saveSettings(settings);
  expect(await library.loadSettings()).toEqual(settings);
});

describe('migrations', () => {
  const ADD_VENUE = "ALTER TABLE projects ADD COLUMN venue TEXT NOT NULL DEFAULT 'unknown'";

  it('opens a version 1 database with all of its work, and can write to it', async () => {
    const sql = openSql();
    sql.database.exec(readFileSync('test/store/version-1.sql', 'utf8'));
    const library = await Library.open(sql);

    const project = await library.loadProject('p');
    expect(project).toMatchObject({
      name: "Zoë's final",
      sources: [{ uri: 'file:1' }, { uri: 'file:2' }],
      court: { x: 0.1, width: 0.8 },
      clips: [
        { manualTrim: true },
        { kept: false },
        { starred: true },
        { serve: { side: 'near' } },
      ],
      score: { teams: ['Hawks', 'Owls'], calls: [{ clipId: 'c3', side: 'B' }] },
    });
    expect(makeCut(project).segments).toMatchObject([
      { startMs: 8000, endMs: 21_000 },
      { startMs: 68_000, endMs: 83_000 },
      { startMs: 98_000, endMs: 105_000 },
    ]);
    expect((await library.loadAnalysis('p'))?.curve).toEqual(Uint8Array.of(0, 128, 255));
    expect(await library.listExports('p')).toMatchObject([{ targetName: 'final.mp4' }]);
    expect(await library.loadSettings()).toMatchObject({ exportResolution: '720p' });

    const edited = splitClip(project, 'c3', 75_000);
    await library.saveProject(edited);
    expect(await library.loadProject('p')).toEqual(edited);
  });

  it('opens a version 2 database as whole as the project file of the same project', async () => {
    const sql = openSql();
    sql.database.exec(readFileSync('test/store/version-2.sql', 'utf8'));
    const library = await Library.open(sql);

    const { project } = JSON.parse(readFileSync('test/store/project-file-version-2.json', 'utf8'));
    expect(await library.loadProject('p')).toMatchObject(project);
    expect((await library.loadAnalysis('p'))?.curve).toEqual(Uint8Array.of(0, 128, 255));
    const [record] = await library.listExports('p');
    expect(word(record!.error!)).toContain('2.0 GB');
    expect(await library.loadSettings()).toEqual({ ...DEFAULT_SETTINGS, exportResolution: '720p' });
  });

  it('still tells why an export of version 1 failed', async () => {
    const sql = openSql();
    sql.database.exec(readFileSync('test/store/version-1.sql', 'utf8'));
    const text = '"Zoë\\1.mp4" has been moved.';
    sql.database.run("UPDATE exports SET status = 'failed', error = ?", [text]);
    const [record] = await (await Library.open(sql)).listExports('p');
    expect(word(record!.error!)).toBe(text);
  });

  it('runs only the steps that a database lacks, and keeps its rows', async () => {
    const { sql } = await libraryWith(MATCH);
    await migrate(sql, [...MIGRATIONS, ADD_VENUE]);
    await migrate(sql, [...MIGRATIONS, ADD_VENUE]);
    expect(sql.database.all('SELECT name, venue FROM projects')).toEqual([
      { name: 'Match', venue: 'unknown' },
    ]);
  });

  it('leaves the database as it was when a step fails', async () => {
    const { sql, reopened } = await libraryWith(MATCH);
    await expect(migrate(sql, [...MIGRATIONS, 'DELETE FROM clips; NONSENSE'])).rejects.toThrow();
    expect(await reopened()).toEqual(MATCH);
  });

  it('refuses a database from a newer release', async () => {
    const sql = openSql();
    await migrate(sql, [...MIGRATIONS, ADD_VENUE]);
    await expect(Library.open(sql)).rejects.toThrow('newer VolleyReel');
  });
});
