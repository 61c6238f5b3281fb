import type { Project } from '../core/project';
import { navigationRef, startAt, type Routes } from './routes';
import { isDraft } from './state/cards';
import { currentProject, useOpenProject } from './state/project';
import { accessToAll, unlockAll, verify } from './state/sources';

function screensFor(project: Project): (keyof Routes)[] {
  if (project.analysing) return ['GameRange', 'Analysis'];
  return isDraft(project) ? ['GameRange'] : ['Review'];
}

/** Shows the open project where the user left it. */
export const resumeProject = (): void => startAt(...screensFor(currentProject()));

/** Resumes the open project, or asks for its recording. Call it in answer to a tap. */
export async function enterProject(): Promise<void> {
  const { sources } = currentProject();
  await unlockAll(sources);
  if ((await accessToAll(sources)) !== 'ready') return startAt('Relink');
  resumeProject();

  // Reading the files takes a moment and nearly always finds them unchanged, so nothing waits.
  void Promise.all(sources.map(verify)).then((found) => {
    const stillShown =
      useOpenProject.getState().project?.sources === sources && navigationRef.canGoBack();
    if (stillShown && found.some((access) => access !== 'ready')) startAt('Relink');
  });
}
