import { create } from 'zustand';
import { NO_FILTER, type RallyFilter } from '../../core/filter';
import { useOpenProject } from './project';

interface ShownFilter {
  readonly filter: RallyFilter;
  /** What its `clipIds` are, in the words of the figure that chose them. */
  readonly label: string | null;
}

/** The open project's filter. Review, Watch and Export share it. */
export const useFilter = create<ShownFilter>(() => ({ filter: NO_FILTER, label: null }));

export const setFilter = (filter: RallyFilter, label: string | null = null): void =>
  useFilter.setState({ filter, label });

useOpenProject.subscribe(({ project }, before) => {
  if (project?.id !== before.project?.id) setFilter(NO_FILTER);
});
