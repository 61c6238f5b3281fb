import { describe, expect, it } from 'vitest';
import { readFileSync } from 'node:fs';
import { holdsForEditedProjects, projectWith } from '../../../test/support/projects';
import type { Project } from '../project';
import { readProjectFile, writeProjectFile } from './project-file';

const extras = { curve: Uint8Array.of(0, 128, 255), damaged: [{ startMs: 100, endMs: 900 }] };
const write = (project: Project) => writeProjectFile({ project, ...extras });
const read = (text: string) => readProjectFile('match.json', new TextEncoder().encode(text), 'new');

describe('a project file', () => {
  it('gives any project back whole, under a new id and without its paths', () => {
    holdsForEditedProjects((project) => {
      const text = write(project);
      const sources = [{ ...project.sources[0], uri: '' }];
      expect(read(text)).toEqual({ project: { ...project, id: 'new', sources }, ...extras });
      expect(text).not.toContain('/videos/');
    });
  });

  it('of version 1, as released, opens whole', () => {
    const text = readFileSync('test/store/project-file-version-1.json', 'utf8');
    const { project, curve, damaged } = JSON.parse(text);
    const { status: _, ...kept } = project;
    const spans = [{ startMs: project.gameStartMs, endMs: project.gameEndMs }];
    expect(read(text)).toMatchObject({
      project: { ...kept, id: 'new', analysing: false, analysed: { spans }, quality: null },
      curve: Uint8Array.from(curve),
      damaged,
    });
  });

  it('of version 2, as released, opens whole', () => {
    const text = readFileSync('test/store/project-file-version-2.json', 'utf8');
    const { project, curve, damaged } = JSON.parse(text);
    const unannotated = { tags: [], note: '', spotlights: [], aim: null };
    const clips = project.clips.map((clip: object) => ({ ...clip, ...unannotated }));
    expect(read(text)).toEqual({
      project: { ...project, id: 'new', clips, ourTeam: 'A', matchesSettled: false },
      curve: Uint8Array.from(curve),
      damaged,
    });
  });

  const saved = write(projectWith([10, 20], [30, 40]));
  it.each([
    [saved.replace('"version":3', '"version":4'), 'is a version 4 project file'],
    [saved.replace('"id":"c2"', '"id":"c1"'), 'contradict each other'],
    [saved.slice(0, 200), 'not valid JSON'],
    ['{"version":1,"segments":[]}', 'it is an edit list'],
    ['[]', 'some other kind of data'],
  ])('is refused with its cause (%#)', (text, cause) => expect(() => read(text)).toThrow(cause));
});
