import type { Project } from '../../core/project';
import { useOpenProject, useProject } from './project';

/** The project as it stood before the drag in progress, for what need not follow every move. */
export const useSettledProject = (): Project =>
  useProject((project) => useOpenProject.getState().beforeDrag ?? project);
