import { create } from 'zustand';
import type { Project } from '../../core/project';
import type { ProjectSummary, StoredAnalysis } from '../../store/library';
import { takingTurns } from '../../store/turns';
import { forgetFailures, library, save } from './saving';

/*
 * The database as the screens see it: what has been handed over for storing reads back at once,
 * even while the write is under way or has failed for want of space.
 */

const projects = new Map<string, Project>();
const analyses = new Map<string, StoredAnalysis>();

/** For work that reads a project and then acts on it, so that no other such work comes between. */
export const inTurn = takingTurns();

/** How often each project has been stored since the start, so that its card knows when to read again. */
export const useProjectChanges = create<Readonly<Record<string, number>>>(() => ({}));

/** The latest version of each project that the database does not have yet. */
export const unsavedProjects = (): Project[] => [...projects.values()];

export function storeProject(project: Project): Promise<void> {
  const { id } = project;
  projects.set(id, project);
  useProjectChanges.setState((counts) => ({ [id]: (counts[id] ?? 0) + 1 }));
  return save(id, async (library) => {
    await library.saveProject(project);
    if (projects.get(id) === project) projects.delete(id);
  });
}

export function storeAnalysis(id: string, analysis: StoredAnalysis): Promise<void> {
  analyses.set(id, analysis);
  return save(`${id} analysis`, async (library) => {
    await library.saveAnalysis(id, analysis);
    if (analyses.get(id) === analysis) analyses.delete(id);
  });
}

/** It reads no clips, so it is quick however many there are. */
export const listProjects = async (): Promise<ProjectSummary[]> =>
  (await library().listProjects()).map((summary) => projects.get(summary.id) ?? summary);

export const readProject = async (id: string): Promise<Project> =>
  projects.get(id) ?? library().loadProject(id);

export const readAnalysis = async (id: string): Promise<StoredAnalysis | null> =>
  analyses.get(id) ?? library().loadAnalysis(id);

export async function eraseProject(id: string): Promise<void> {
  await library().deleteProject(id);
  projects.delete(id);
  analyses.delete(id);
  forgetFailures(id);
}
