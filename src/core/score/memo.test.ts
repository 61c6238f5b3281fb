import { expect, it } from 'vitest';
import { matchOf, setOf } from '../../../test/support/matches';
import type { Project } from '../project';
import { editClip, leaveOutClip, markReviewed, removeClip, starClip } from '../timeline/edits';
import { setResult } from './edits';
import { scoreOf } from './score';

it('derives no score again for a star, a tag, a note or a rally left out', () => {
  const project = matchOf(setOf(25, 20));
  const score = scoreOf(project);
  const tagged = editClip(starClip(project, 'c3', true), 'c4', {
    tags: [{ kind: 'play', name: 'Ace' }],
    note: 'Deep',
  });
  expect(scoreOf(leaveOutClip(tagged, 'c5'))).toBe(score);
});

it('gives the score that a fresh project would have, after any edit of a clip', () => {
  const afresh = (project: Project) => scoreOf({ ...project, score: { ...project.score } });
  const edits = [
    markReviewed,
    removeClip,
    leaveOutClip,
    (project: Project, id: string) => editClip(project, id, { serve: null }),
  ];
  // The second has two rallies too many for its result, so it lists the likeliest false ones.
  for (const result of [null, [25, 20]] as const) {
    const project = setResult(matchOf(`AB${setOf(25, 20)}|AB`), 1, result);
    const { problem } = scoreOf(project).sets[0]!;
    const listed = problem?.kind === 'extra' ? problem.places[0]!.clipId! : 'c7';
    for (const edit of edits) {
      scoreOf(project);
      expect(scoreOf(edit(project, listed))).toEqual(afresh(edit(project, listed)));
    }
  }
});
