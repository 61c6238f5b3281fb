import { beforeEach, expect, it, vi } from 'vitest';
import { useToast } from '../../src/app/state/notices';
import {
  currentProject,
  cutFor,
  drag,
  edit,
  editText,
  endDrag,
  offerUndo,
  record,
  redo,
  showProject,
  undo,
  useOpenProject,
} from '../../src/app/state/project';
import { attachLibrary, retrySaving, useSaving } from '../../src/app/state/saving';
import type { Project } from '../../src/core/project';
import { changeScore } from '../../src/core/score/edits';
import { addClip, removeClip, splitClip } from '../../src/core/timeline/edits';
import { setCutOptions } from '../../src/core/timeline/range';
import { Library } from '../../src/store/library';
import { projectWith } from '../support/projects';
import { fillDisk, openSql, type TestSql } from './sqlite';

const MATCH = projectWith([10, 20], [40, 50]);

let sql: TestSql;

beforeEach(async () => {
  sql = openSql();
  const library = await Library.open(sql);
  attachLibrary(library);
  await library.saveProject(MATCH);
  showProject(MATCH, null);
});

async function stored(): Promise<Project> {
  await vi.waitUntil(() => useSaving.getState().pending === 0, { timeout: 30_000 });
  return (await Library.open(sql)).loadProject(MATCH.id);
}

const undoSteps = () => useOpenProject.getState().past.length;

it('stores each edit, undo and redo', async () => {
  edit((project) => splitClip(project, 'c1', 15_000));
  edit((project) => removeClip(project, 'c2'));
  undo();
  undo();
  expect((await stored()).clips).toEqual(MATCH.clips);
  redo();
  expect((await stored()).clips).toEqual(splitClip(MATCH, 'c1', 15_000).clips);

  edit((project) => addClip(project, 100_000));
  redo();
  expect((await stored()).clips.map((clip) => clip.kept)).toEqual([true, true, true, true]);
});

it('shows why an edit was refused, and changes nothing', () => {
  expect(edit((project) => splitClip(project, 'c1', 10_500))).toBe(false);
  expect(useToast.getState().toast?.message).toMatch('at least 1 second');
  expect(currentProject()).toBe(MATCH);
  expect(undoSteps()).toBe(0);
});

it('shows a drag as it goes, and stores it once, as one undo step', async () => {
  for (const paddingBeforeMs of [3000, 4000, 5000]) {
    drag((project) => setCutOptions(project, { paddingBeforeMs }));
    expect(cutFor(currentProject()).segments[0]?.startMs).toBe(10_000 - paddingBeforeMs);
  }
  expect((await stored()).paddingBeforeMs).toBe(2000);
  endDrag();
  expect((await stored()).paddingBeforeMs).toBe(5000);
  expect(undoSteps()).toBe(1);
});

it('stores each key typed into a field, and undoes the field as one step', async () => {
  const type = (field: string, teams: [string, string]) =>
    editText(field, (project) => changeScore(project, { teams }));
  for (const name of ['O', 'Ow', 'Owls']) type('A', [name, 'Away']);
  expect((await stored()).score.teams).toEqual(['Owls', 'Away']);
  type('B', ['Owls', 'Elks']);
  undo();
  type('B', ['Owls', 'Yaks']);
  undo();
  expect(currentProject().score.teams).toEqual(['Owls', 'Away']);
  undo();
  expect(currentProject().score).toEqual(MATCH.score);
});

it('withdraws the offer to undo an edit once another has been made', () => {
  edit((project) => removeClip(project, 'c1'));
  offerUndo('Removed.');
  expect(useToast.getState().toast?.action?.label).toBe('Undo');
  edit((project) => removeClip(project, 'c2'));
  expect(useToast.getState().toast).toBeNull();
  undo();
  edit((project) => removeClip(project, 'c2'));
  expect(useToast.getState().toast).toBeNull();
});

it('never undoes a rename or a relink', () => {
  edit((project) => removeClip(project, 'c1'));
  const sources = [{ ...MATCH.sources[0], uri: '/moved/match.mp4' }] as const;
  record({ name: 'Final', sources });
  undo();
  expect(currentProject()).toMatchObject({ name: 'Final', sources, clips: MATCH.clips });
});

it('tells of a failed save until a retry has stored everything', async () => {
  const freeSpace = fillDisk(sql);
  for (let second = 100; second < 300; second++) edit((project) => addClip(project, second * 1000));
  expect((await stored()).clips.length).toBeLessThan(202);
  expect(useSaving.getState().problem).toEqual({ id: 'databaseFull' });

  freeSpace();
  await retrySaving();
  expect(useSaving.getState().problem).toBeNull();
  expect(await stored()).toEqual(currentProject());
});
