import { useMemo } from 'react';
import { changeScore } from '../../../core/score/edits';
import { inSlices } from '../../../core/slices';
import { findLikeliestRules } from '../../../core/score/structure';
import { lettersOf, shortNames } from '../../../core/score/short-names';
import {
  namesOf,
  NO_SCORE,
  type Pair,
  type Rules,
  type ScoreState,
  type Team,
} from '../../../core/score/state';
import { notify } from '../../state/notices';
import { currentProject, edit, editText, useOpenProject, useProject } from '../../state/project';
import { describeRules } from './words';

type Change = (score: ScoreState) => Partial<ScoreState>;

export const changeSetUp = (change: Change, name = 'a change to the teams or the rules'): boolean =>
  edit((project) => changeScore(project, change(project.score)), name);

export const typeSetUp = (field: string, change: Change): void =>
  editText(field, (project) => changeScore(project, change(project.score)));

const isUsual = (rules: Rules): boolean => describeRules(rules) === describeRules(NO_SCORE.rules);

/** Unless the user has chosen rules, the rallies tell how long the sets and the match are. */
export async function beginScore(nearTeam: Team, rulesChosen: boolean): Promise<void> {
  const sided = changeScore(currentProject(), { nearTeam });
  const shown = sided.score.rules;
  const mayFit = shown && !rulesChosen && isUsual(shown);
  const fitted = mayFit ? await inSlices(findLikeliestRules(sided, shown)) : null;
  // The user may have opened another project, or chosen rules, in the meantime.
  const now = useOpenProject.getState().project;
  if (now?.id !== sided.id) return;
  if (!fitted || now.score.rules !== shown)
    return void changeSetUp(() => ({ nearTeam }), 'choosing the sides');
  changeSetUp(() => ({ nearTeam, rules: fitted }), 'choosing the sides');
  if (!isUsual(fitted)) {
    notify(
      `The rallies fit best of ${fitted.bestOf}, with sets to ${fitted.setPoints}. Teams and rules changes that.`,
    );
  }
}

export function useNames(): Pair<string> {
  const teams = useProject(({ score }) => score.teams);
  return useMemo(() => namesOf({ teams }), [teams]);
}

/** The names in at most so many letters, and still different. */
export function useShortNames(mostLetters: number): Pair<string> {
  const names = useNames();
  return useMemo(
    () => shortNames(names, (text) => lettersOf(text).length <= mostLetters),
    [names, mostLetters],
  );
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
