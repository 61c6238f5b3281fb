import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { editedProject, projectWith, rally, written } from '../../test/support/projects';
import { filterRallies } from './filter';
import { readEditList, writeEditList } from './formats/edit-list';
import { importEditList } from './formats/import-edit-list';
import { readProjectFile, writeProjectFile } from './formats/project-file';
import type { Project } from './project';
import { answersTo, playerFromText, playerSchema, STANDARD_PLAYS, type Player } from './tags';
import { renameTag, setNote, setSpotlight, tagsIn, toggleTag } from './timeline/annotations';
import { applyRallies, findClip, splitClip, trimClip } from './timeline/edits';

const MAYA: Player = { kind: 'player', name: 'Maya', number: '12' };
const ZOE: Player = { kind: 'player', name: 'Zoë', number: '' };
const [KILL, ACE] = [STANDARD_PLAYS[0]!, STANDARD_PLAYS[1]!];
const bytes = (text: string) => new TextEncoder().encode(text);

describe('a typed player', () => {
  it.each([
    ['Maya, 12', 'Maya', '12'],
    [' Maya   12 ', 'Maya', '12'],
    ['#12 Maya', 'Maya', '12'],
    ['Maya#12', 'Maya', '12'],
    ['Mary Jo', 'Mary Jo', ''],
    ['00', '', '00'],
    ['さくら　７', 'さくら', '7'],
  ])('"%s" is read', (text, name, number) =>
    expect(playerFromText(text)).toEqual({ kind: 'player', name, number }),
  );

  it('needs a name or a number', () =>
    expect(playerSchema.safeParse(playerFromText(' , ')).success).toBe(false));

  it('answers to her label, name or number, but not to a namesake’s', () => {
    const answers = ['maya, 12', 'MAYA', '12', 'Maya 7', 'May', ''].map((it) =>
      answersTo(MAYA, it),
    );
    expect(answers).toEqual([true, true, true, false, false, false]);
    expect(answersTo(ZOE, 'zoe\u0308')).toBe(true);
  });
});

describe('what is said of a rally', () => {
  const spotlight = { matchMs: 18_000, x: 0.4, y: 0.6, player: MAYA };
  const said = { tags: [MAYA, KILL], note: '=Great "dig",\nthen a kill' };
  const project = [
    (it: Project) => toggleTag(it, 'c1', MAYA),
    (it: Project) => toggleTag(it, 'c1', KILL),
    (it: Project) => setNote(it, 'c1', said.note),
    (it: Project) => setSpotlight(it, 'c1', spotlight),
    (it: Project) => toggleTag(it, 'c2', ZOE),
    (it: Project) => toggleTag(it, 'c2', ACE),
    (it: Project) => toggleTag(it, 'c3', MAYA),
  ].reduce((it, change) => change(it), projectWith([10, 20], [40, 50], [70, 80]));

  it('survives a trim, a split and a new analysis', () => {
    const trimmed = trimClip(project, 'c1', 'start', 9000, [9000]);
    const again = applyRallies(splitClip(trimmed, 'c1', 15_000), [rally(10.4, 20.2)]);
    expect(again.clips.slice(0, 2)).toMatchObject([
      { ...said, spotlights: [] },
      { ...said, spotlights: [spotlight] },
    ]);
  });

  it('survives a project file and an edit list', () => {
    const file = writeProjectFile({ project, curve: new Uint8Array(), damaged: [] });
    expect(readProjectFile('p.json', bytes(file), 'p').project.clips).toEqual(project.clips);
    const list = readEditList('e.json', bytes(written(writeEditList, project)), project.sources);
    expect(importEditList(projectWith(), list).clips).toEqual(project.clips);
  });

  it('is put right everywhere when a name was misspelt', () => {
    const maia = { ...MAYA, name: 'Maia' };
    const renamed = renameTag(project, MAYA, maia);
    expect(tagsIn(renamed)).toEqual([maia, KILL, ZOE, ACE]);
    expect(findClip(renamed, 'c1').spotlights[0]?.player).toEqual(maia);
    expect(renameTag(renamed, MAYA, maia)).toBe(renamed);
  });

  it('filters by any of the players together with any of the plays', () => {
    const ids = (...tags: (Player | typeof KILL)[]) =>
      filterRallies(project, { tags }).map(({ id }) => id);
    expect(ids(MAYA)).toEqual(['c1', 'c3']);
    expect(ids(MAYA, ZOE, ACE)).toEqual(['c2']);
    expect(ids(MAYA, KILL, ACE)).toEqual(['c1']);
    expect(filterRallies(project, { wonBy: 'A' })).toEqual([]);
  });

  it('is kept by any analysis, in any project', () => {
    const property = fc.property(editedProject, fc.nat(), (before, pick) => {
      const clip = before.clips[pick % before.clips.length];
      fc.pre(!!clip);
      const tagged = toggleTag(before, clip.id, MAYA);
      expect(findClip(applyRallies(tagged, [rally(5, 590)]), clip.id).tags).toEqual([MAYA]);
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });
});
