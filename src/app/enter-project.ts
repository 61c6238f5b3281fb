import { hasCode } from '../core/errors';
import { isUnfinished, type Job } from '../jobs/job';
import { JOB_SCREENS, navigationRef, startAt } from './routes';
import { hasNothingToTell, startAnalysis } from './state/analysis-job';
import { releaseJobs } from './state/job-access';
import { dismissJobs, foremostJobOf, jobOf } from './state/jobs';
import { notifyError } from './state/notices';
import { currentProject, isDraft, openProject, useOpenProject } from './state/project';
import { accessToAll, unlockAll, verify } from './state/sources';

/** Shows the open project where the user left it, or else its job. */
export function resumeProject(): void {
  const project = currentProject();
  // Its recording has just been reached, which a job may have been waiting for.
  releaseJobs().catch(notifyError);
  const analysis = jobOf(project.id, 'analysis');
  if (analysis?.phase === 'done' && hasNothingToTell(analysis.result))
    dismissJobs(project.id, 'analysis');
  // All that it lacked was its recording, which is back.
  if (analysis?.phase === 'failed' && hasCode(analysis.error, 'sourceMissing')) startAnalysis();

  const home = isDraft(project) ? 'GameRange' : 'Review';
  const job = foremostJobOf(project.id);
  const canReviewMeanwhile =
    job?.kind === 'analysis' && isUnfinished(job) && project.clips.length > 0;
  if (job && !canReviewMeanwhile) startAt(home, JOB_SCREENS[job.kind]);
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

/** Shows the project or the saved reel that a job belongs to. Call it in answer to a tap. */
export async function enterJob({ owner }: Job): Promise<void> {
  if (owner.kind === 'reel') return navigationRef.navigate('Reel', { reelId: owner.id });
  await openProject(owner.id);
  await enterProject();
}
