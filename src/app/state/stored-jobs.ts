import { z } from 'zod';
import { ReelError, type ErrorCode } from '../../core/errors';
import type { Message } from '../../core/messages';
import {
  isUnfinished,
  jobOrderSchema,
  type Job,
  type JobOrder,
  type JobState,
  type Work,
} from '../../jobs/job';
import { queueAnalysis, restoreAnalysis } from './analysis-job';
import { restoreExport } from './export-job';
import { isLocked } from './job-access';
import { jobOf, jobQueue, useJobs } from './jobs';
import { reasonFor } from './notices';
import { library, save } from './saving';
import { listProjects, readProject } from './stored-projects';

/* The queue as the database holds it, so that it outlasts the app. */

const storedJobSchema = z.object({
  order: jobOrderSchema,
  phase: z.enum(['waiting', 'running', 'paused', 'failed']),
  /** How many starts of the app in a row have found it running. */
  cutShort: z.int(),
  failure: z.object({ code: z.custom<ErrorCode>(), reason: z.custom<Message>() }).optional(),
});
type StoredJob = z.infer<typeof storedJobSchema>;

/** A file that crashes the app would otherwise do so again at every start. */
const MOST_CUT_SHORT = 3;

const timesCutShort = new Map<string, number>();

function toStored(job: Exclude<Job, { phase: 'done' }>): StoredJob {
  const order = jobOrderSchema.parse(job);
  const cutShort = timesCutShort.get(job.id) ?? 0;
  if (job.phase !== 'failed') {
    return { order, cutShort, phase: job.phase === 'locked' ? 'waiting' : job.phase };
  }
  const code = job.error instanceof ReelError ? job.error.code : 'invalid';
  return { order, cutShort, phase: 'failed', failure: { code, reason: reasonFor(job.error) } };
}

/** Stores the queue whenever a job comes, goes, moves or changes its phase. Returns what stops that. */
function keepStored(): () => void {
  let written = new Map<string, string>();
  const store = (): void => {
    const all: readonly Job[] = useJobs.getState().jobs;
    const jobs = all.filter((job) => job.phase !== 'done');
    const keyOf = ({ id, phase, name }: Job): string => `${id} ${phase} ${name}`;
    if (jobs.map(keyOf).join() === [...written.keys()].join()) return;
    const rows = jobs.map((job) => ({
      id: job.id,
      key: keyOf(job),
      json: written.get(keyOf(job)) ?? JSON.stringify(toStored(job)),
    }));
    written = new Map(rows.map(({ key, json }) => [key, json]));
    void save('jobs', (library) => library.saveJobs(rows));
  };
  store();
  return useJobs.subscribe(store);
}

const workFor = (order: JobOrder): Work<unknown> =>
  order.kind === 'analysis' ? restoreAnalysis(order) : restoreExport(order.details);

async function stateOf(stored: StoredJob, work: Work<unknown>): Promise<JobState<never>> {
  const { order, phase, failure } = stored;
  if (failure) return { phase: 'failed', error: new ReelError(failure.code, failure.reason) };
  const cutShort = stored.cutShort + Number(phase === 'running');
  const isPaused = phase === 'paused' || cutShort >= MOST_CUT_SHORT;
  timesCutShort.set(order.id, isPaused ? 0 : cutShort);
  const unbegun = { progress: null, elapsedMs: 0 };
  if (isPaused) return { ...unbegun, phase: 'paused' };
  return { ...unbegun, phase: (await isLocked(order, work)) ? 'locked' : 'waiting' };
}

/** Puts back the queue that the app was closed with, and stores it until the result is called. */
export async function restoreJobs(): Promise<() => void> {
  const projects = new Map((await listProjects()).map((it) => [it.id, it]));
  // A project's own mark is the later word, since it is journalled: the job may have been cancelled.
  const isWanted = ({ order, failure }: StoredJob): boolean =>
    order.projectIds.every((id) => projects.has(id)) &&
    (order.kind !== 'analysis' || projects.get(order.owner.id)?.analysing === !failure);

  // No job may begin before those that were ahead of it are back, nor before the queue is being
  // stored: a job's first read then waits for the write that counts this start against it.
  return jobQueue.runAhead(async () => {
    for (const { json } of await library().loadJobs()) {
      try {
        const stored = storedJobSchema.parse(JSON.parse(json));
        if (!isWanted(stored)) continue;
        const work = workFor(stored.order);
        jobQueue.restore(stored.order, work, await stateOf(stored, work));
      } catch (error) {
        // One order that cannot be read is no reason to lose the others.
        console.warn(error);
      }
    }
    for (const { id, analysing } of projects.values()) {
      if (analysing && !jobOf(id, 'analysis')) await requeue(id).catch(console.warn);
    }
    return keepStored();
  });
}

/** For an analysis whose order never reached the database, or that an earlier version began. */
async function requeue(projectId: string): Promise<void> {
  queueAnalysis(await readProject(projectId));
  const job = jobOf(projectId, 'analysis');
  if (isUnfinished(job) && (await isLocked(job))) jobQueue.setPhase([job.id], 'locked');
}
