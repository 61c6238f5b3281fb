import { JOB_SCREENS, navigationRef, startAt } from './routes';
import { startAnalysis } from './state/analysis-job';
import { foremostJobOf, jobOf } from './state/jobs';
import { currentProject, isDraft, useOpenProject } from './state/project';
import { accessToAll, unlockAll, verify } from './state/sources';

/** Shows the open project where the user left it, or else its job. */
export function resumeProject(): void {
  const project = currentProject();
  // The app was closed in the middle of its analysis.
  if (project.analysing && !jobOf(project.id, 'analysis')) startAnalysis();
  const home = isDraft(project) ? 'GameRange' : 'Review';
  const job = foremostJobOf(project.id);
  if (job) startAt(home, JOB_SCREENS[job.kind]);
  else startAt(home);
}

/** Analyses the open project, and shows how that goes. */
export function analyseProject(): void {
  startAnalysis();
  navigationRef.navigate('Analysis');
}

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
