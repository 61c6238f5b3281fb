import { useMemo } from 'react';
import { filterRallies, isFiltering, needsScore, type RallyFilter } from '../../core/filter';
import { i18n } from '../../core/i18n';
import type { Project } from '../../core/project';
import { pointsByClip } from '../../core/score/score';
import { useFilter } from '../state/filter';
import { useOpenProject, useProject } from '../state/project';
import { wordFilter } from './words';

export interface FilterSummary {
  readonly words: string;
  readonly count: number;
  /** How many of them are in it on a guess at the point, which nobody has checked. */
  readonly unchecked: number;
}

export function summarise(
  project: Project,
  filter: RallyFilter,
  label: string | null,
): FilterSummary | null {
  if (!isFiltering(filter)) return null;
  const rallies = filterRallies(project, filter);
  // A star or a tag is true whoever won. A figure's rallies come from the score.
  const points = needsScore(filter) || filter.clipIds ? pointsByClip(project) : null;
  const unchecked = rallies.filter(({ id }) => (points?.get(id)?.certainty ?? 'sure') !== 'sure');
  return {
    words: wordFilter(project, filter, label),
    count: rallies.length,
    unchecked: unchecked.length,
  };
}

/** "9 rallies", or "9 rallies, 2 points unchecked". */
export const wordCount = ({ count, unchecked }: FilterSummary): string =>
  unchecked
    ? i18n.t(
        '{count, plural, one {# rally} other {# rallies}}, {unchecked, plural, one {# point} other {# points}} unchecked',
        { count, unchecked },
      )
    : i18n.t('{count, plural, one {# rally} other {# rallies}}', { count });

/** Null while no filter is on. */
export function useFilterSummary(): FilterSummary | null {
  const project = useProject((shown) => useOpenProject.getState().beforeDrag ?? shown);
  const { filter, label } = useFilter();
  return useMemo(() => summarise(project, filter, label), [project, filter, label]);
}
