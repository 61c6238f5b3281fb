import type { SourceFile } from '../../core/source';
import { isUnfinished, type Job, type JobOrder } from '../../jobs/job';
import type { PickedRecording } from '../platform/contract';
import { recordings } from '../platform/recordings';
import { startAnalysisOf } from './analysis-job';
import { jobOf, jobQueue, useJobs } from './jobs';
import { accessToAll, relink, unlockAll } from './sources';
import { listProjects } from './stored-projects';

/* After a restart, a browser wants the user's say before it lets a job at its files. */

/** The recordings that these jobs read. */
async function filesOf(orders: readonly JobOrder[]): Promise<SourceFile[]> {
  const ids = new Set(orders.flatMap(({ projectIds }) => projectIds));
  const projects = await listProjects();
  return projects.filter(({ id }) => ids.has(id)).flatMap(({ sources }) => sources);
}

/** A recording that is missing does not count: the job is to run, and fail with that reason. */
export async function isLocked(
  order: JobOrder,
  work = jobQueue.workOf(order.id),
): Promise<boolean> {
  const access = await accessToAll(await filesOf([order]));
  return access === 'locked' || (await work?.output?.isLocked()) === true;
}

export const lockedJobs = (): Job[] =>
  useJobs.getState().jobs.filter(({ phase }) => phase === 'locked');

/** The locked jobs' recordings that the platform cannot ask for, since it has kept no trace of them. */
export async function filesToPickAgain(): Promise<SourceFile[]> {
  const lost = new Map<string, SourceFile>();
  for (const file of await filesOf(lockedJobs())) {
    const canAsk = file.uri && (recordings.canUnlock?.(file.uri) ?? true);
    if (!canAsk && (await accessToAll([file])) === 'locked') lost.set(file.headHash, file);
  }
  return [...lost.values()];
}

/** Lets go on those of `jobs` whose files can be reached, and marks the others as locked. */
export async function releaseJobs(jobs: readonly Job[] = lockedJobs()): Promise<void> {
  const [locked, ready]: [string[], string[]] = [[], []];
  for (const job of jobs) ((await isLocked(job)) ? locked : ready).push(job.id);
  jobQueue.setPhase(locked, 'locked');
  jobQueue.setPhase(ready, 'waiting');
}

/** Lets paused or locked jobs go on. It may ask the user for their files, so call it in answer to a tap. */
export async function resumeJobs(jobs: readonly Job[]): Promise<void> {
  const held = jobs.filter((job) => isUnfinished(job) && job.phase !== 'running');
  await unlockAll(await filesOf(held));
  for (const { id } of held) {
    const output = jobQueue.workOf(id)?.output;
    if (await output?.isLocked()) await output?.unlock();
  }
  await releaseJobs(held);
}

/** Queues a failed analysis again. It may ask the user for its files, so call it in answer to a tap. */
export async function retryAnalysis(failed: JobOrder): Promise<void> {
  await unlockAll(await filesOf([failed]));
  const isStillLocked = await isLocked(failed);
  await startAnalysisOf(failed.owner.id);
  const job = jobOf(failed.owner.id, 'analysis');
  if (job && isStillLocked) jobQueue.setPhase([job.id], 'locked');
}

/** Gives the recordings, picked again all at once, to whichever locked jobs need them. */
export async function relinkJobs(picked: readonly PickedRecording[]): Promise<void> {
  const projectIds = new Set(lockedJobs().flatMap((job) => job.projectIds));
  await relink(picked, [...projectIds]).finally(() => releaseJobs());
}
