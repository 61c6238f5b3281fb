import { create } from 'zustand';
import type { Analysis } from '../../jobs/analysis';
import {
  isUnfinished,
  type AnyJob,
  type Job,
  type JobKind,
  type JobOrder,
  type Work,
} from '../../jobs/job';
import { JobQueue } from '../../jobs/queue';
import { device } from '../platform/device';
import { installation } from '../platform/installation';
import type { WrittenReels } from './export-job';
import { newId } from './ids';

interface Results {
  /** Features take tens of megabytes, and are in the cache. */
  readonly analysis: Omit<Analysis, 'features'>;
  readonly export: WrittenReels;
}

export type JobOf<Kind extends JobKind> = Extract<AnyJob<Results>, { kind: Kind }>;
export type WorkOf<Kind extends JobKind> = Work<Results[Kind]>;

/** In the order in which they run. */
export const useJobs = create<{ jobs: readonly JobOf<JobKind>[] }>(() => ({ jobs: [] }));

export const jobQueue = new JobQueue<Results>((jobs) => useJobs.setState({ jobs }));

/** Adds a job to the queue, and gives its id. */
export function enqueue<Kind extends JobKind>(
  order: Omit<JobOrder, 'id'> & { readonly kind: Kind },
  work: WorkOf<Kind>,
): string {
  const id = newId();
  jobQueue.add({ ...order, id }, work);
  return id;
}

/** For a few seconds' work that the user is waiting for, such as one clip to share. */
export const aheadOfQueue = <T>(work: () => Promise<T>): Promise<T> => jobQueue.runAhead(work);

/** The jobs of one kind that a project or a saved reel has. */
export const jobsOf = <Kind extends JobKind>(ownerId: string, kind: Kind): JobOf<Kind>[] =>
  useJobs
    .getState()
    .jobs.filter((job): job is JobOf<Kind> => job.owner.id === ownerId && job.kind === kind);

const foremost = <T extends Job>(jobs: readonly T[]): T | undefined =>
  jobs.find((job): boolean => isUnfinished(job)) ?? jobs.at(-1);

/** The first unfinished one of them, or else the last. */
export const jobOf = <Kind extends JobKind>(ownerId: string, kind: Kind): JobOf<Kind> | undefined =>
  foremost(jobsOf(ownerId, kind));

/** The job that a project's card shows, and that opening the project leads to. */
export const foremostJobOf = (projectId: string): Job | undefined =>
  foremost(useJobs.getState().jobs.filter(({ owner }) => owner.id === projectId));

/** Follows one job. It is undefined once that has been removed. */
export const useJob = <Kind extends JobKind>(
  kind: Kind,
  id: string | null,
): JobOf<Kind> | undefined =>
  useJobs(({ jobs }) => jobs.find((job): job is JobOf<Kind> => job.id === id && job.kind === kind));

/** Forgets how jobs ended, once the user has seen it. Unfinished ones go on. */
export function dismissJobs(ownerId: string, kind: JobKind): void {
  for (const job of jobsOf(ownerId, kind) as Job[]) {
    if (job.phase === 'done' || job.phase === 'failed') jobQueue.remove(job.id);
  }
}

function holdWhile(hold: () => () => void, needs: (job: Job) => boolean): void {
  let release: (() => void) | undefined;
  useJobs.subscribe(({ jobs }) => {
    if (jobs.some(needs)) return void (release ??= hold());
    release?.();
    release = undefined;
  });
}

/** Ties the queue to the device. Closing a browser's tab would make a running export begin again. */
export function superviseJobs(): void {
  device.onForegroundChange((foreground) => jobQueue.setInBackground(!foreground));
  holdWhile(device.keepAwake, (job) => job.phase === 'running');
  holdWhile(installation.warnOnClose, (job) => job.kind === 'export' && job.phase === 'running');
}
