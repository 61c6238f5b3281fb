import { beforeEach, expect, it } from 'vitest';
import { beginScore } from '../../src/app/screens/score/set-up';
import { dismissToast, useToast } from '../../src/app/state/notices';
import { currentProject, showProject } from '../../src/app/state/project';
import { attachLibrary } from '../../src/app/state/saving';
import { changeScore } from '../../src/core/score/edits';
import { INDOOR, type Rules } from '../../src/core/score/state';
import { Library } from '../../src/store/library';
import { projectWith } from '../support/projects';
import { openSql } from './sqlite';

/** One team serves 21 times from each end, with a long break between. */
function openShortSets(rules: Rules): void {
  const starts = Array.from({ length: 42 }, (_, n) => 10 * n + (n < 21 ? 0 : 150));
  const project = projectWith(...starts.map((at): [number, number] => [at, at + 4]));
  const clips = project.clips.map((clip, n) => ({
    ...clip,
    serve: { side: n < 21 ? 'near' : 'far', confidence: 0.95 } as const,
  }));
  showProject(changeScore({ ...project, clips }, { enabled: true, rules }), null);
}

beforeEach(async () => {
  attachLibrary(await Library.open(openSql()));
  dismissToast();
});

it('takes the length of the sets from the rallies, and says so', async () => {
  openShortSets(INDOOR);
  await beginScore('A', false);
  expect(currentProject().score).toMatchObject({ nearTeam: 'A', rules: { setPoints: 21 } });
  expect(useToast.getState().toast?.message).toMatch('sets to 21');
});

it.each([
  ['on this visit', INDOOR, true],
  ['on an earlier one', { ...INDOOR, setPoints: 30 }, false],
])('keeps rules that were chosen %s', async (_when, rules, chosen) => {
  openShortSets(rules);
  await beginScore('A', chosen);
  expect(currentProject().score.rules).toEqual(rules);
  expect(useToast.getState().toast).toBeNull();
});
