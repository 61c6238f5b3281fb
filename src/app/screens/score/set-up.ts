import { useMemo } from 'react';
import { changeScore } from '../../../core/score/edits';
import { namesOf, type Pair, type ScoreState } from '../../../core/score/state';
import { edit, editText, useProject } from '../../state/project';

type Change = (score: ScoreState) => Partial<ScoreState>;

export const changeSetUp = (change: Change): boolean =>
  edit((project) => changeScore(project, change(project.score)));

export const typeSetUp = (field: string, change: Change): void =>
  editText(field, (project) => changeScore(project, change(project.score)));

export function useNames(): Pair<string> {
  const teams = useProject(({ score }) => score.teams);
  return useMemo(() => namesOf({ teams }), [teams]);
}

/** The two halves of the court as this recording shows them; null if no serve has been seen. */
export function useHalves(): Pair<string> | null {
  const side = useProject(
    ({ clips }) => clips.find(({ kept, serve }) => kept && serve)?.serve?.side,
  );
  if (!side) return null;
  return side === 'left' || side === 'right'
    ? ['on the left', 'on the right']
    : ['near the camera', 'at the far end'];
}
