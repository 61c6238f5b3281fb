import { useMemo } from 'react';
import { i18n } from '../../../core/i18n';
import { changeScore } from '../../../core/score/edits';
import { inSlices } from '../../../core/slices';
import { findLikeliestRules } from '../../../core/score/structure';
import { isSameRules } from '../../../core/score/rules';
import { lettersOf, shortNames } from '../../../core/score/short-names';
import {
  INDOOR,
  namesOf,
  type Pair,
  type Rules,
  type ScoreState,
  type Team,
} from '../../../core/score/state';
import { notify } from '../../state/notices';
import { currentProject, edit, editText, useOpenProject, useProject } from '../../state/project';
import type { CameraView } from './words';

type Change = (score: ScoreState) => Partial<ScoreState>;

export const changeSetUp = (
  change: Change,
  name = i18n.t('Changing the teams or the rules'),
): boolean => edit((project) => changeScore(project, change(project.score)), name);

export const typeSetUp = (field: string, change: Change): void =>
  editText(field, (project) => changeScore(project, change(project.score)));

export const setTracking = (enabled: boolean): boolean =>
  changeSetUp(
    () => ({ enabled }),
    enabled ? i18n.t('Turning the score on') : i18n.t('Turning the score off'),
  );

const isUsual = (rules: Rules): boolean => isSameRules(rules, INDOOR);

/** Unless the user has chosen rules, the rallies tell how long the sets and the match are. */
export async function beginScore(nearTeam: Team, rulesChosen: boolean): Promise<void> {
  const sided = changeScore(currentProject(), { nearTeam });
  const shown = sided.score.rules;
  const mayFit = shown && !rulesChosen && isUsual(shown);
  const fitted = mayFit ? await inSlices(findLikeliestRules(sided, shown)) : null;
  // The user may have opened another project, or chosen rules, in the meantime.
  const now = useOpenProject.getState().project;
  if (now?.id !== sided.id) return;
  const rules = fitted && now.score.rules === shown ? fitted : now.score.rules;
  changeSetUp(() => ({ nearTeam, rules }), i18n.t('Choosing the sides'));
  if (fitted && rules === fitted && !isUsual(fitted)) {
    notify(
      i18n.t(
        'The rallies fit best of {sets}, with sets to {points}. Teams and rules changes that.',
        { sets: fitted.bestOf, points: fitted.setPoints },
      ),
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

/** Null if no serve has been seen. */
export function useCameraView(): CameraView | null {
  const side = useProject(
    ({ clips }) => clips.find(({ kept, serve }) => kept && serve)?.serve?.side,
  );
  if (!side) return null;
  return side === 'left' || side === 'right' ? 'sideOn' : 'endOn';
}
