import { create } from 'zustand';
import type { Analysis } from '../../jobs/analysis';
import { isUnfinished, JobQueue, type AnyJob, type Job, type JobKind } from '../../jobs/queue';
import { device } from '../platform/device';
import { installation } from '../platform/installation';
import type { WrittenReel } from './export-job';

interface Results {
  /** Features take tens of megabytes, and are in the cache. */
  readonly analysis: Omit<Analysis, 'features'>;
  readonly export: WrittenReel;
}

export type JobOf<Kind extends JobKind> = Extract<AnyJob<Results>, { kind: Kind }>;

export const useJobs = create<{ jobs: readonly JobOf<JobKind>[] }>(() => ({ jobs: [] }));

export const queue = new JobQueue<Results>((jobs) => useJobs.setState({ jobs }));

export const jobOf = <Kind extends JobKind>(id: string, kind: Kind): JobOf<Kind> | undefined =>
  useJobs
    .getState()
    .jobs.find((job): job is JobOf<Kind> => job.project.id === id && job.kind === kind);

/** The job that a project's card shows, and that opening the project leads to. */
export function foremostJobOf(projectId: string): Job | undefined {
  const own = useJobs.getState().jobs.filter(({ project }) => project.id === projectId);
  return own.find(isUnfinished) ?? own.at(-1);
}

/** Forgets how a job ended, once the user has seen it. An unfinished one goes on. */
export function dismissJob(projectId: string, kind: JobKind): void {
  if (!isUnfinished(jobOf(projectId, kind))) queue.remove(projectId, kind);
}

function holdWhile(hold: () => () => void, needs: (job: Job) => boolean): void {
  let release: (() => void) | undefined;
  useJobs.subscribe(({ jobs }) => {
    if (jobs.some(needs)) return void (release ??= hold());
    release?.();
    release = undefined;
  });
}

/** Ties the queue to the device. An analysis resumes after a restart, but an export is lost. */
export function superviseJobs(): void {
  device.onForegroundChange((foreground) => queue.setPaused(!foreground));
  holdWhile(device.keepAwake, (job) => job.phase === 'running');
  holdWhile(installation.warnOnClose, (job) => job.kind === 'export' && isUnfinished(job));
}
