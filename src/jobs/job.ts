import { z } from 'zod';
import type { JobControl, Progress } from './progress';

/** What was asked for, as plain data. It is stored, and the job is rebuilt from it after a restart. */
export const jobOrderSchema = z.object({
  id: z.string(),
  kind: z.enum(['analysis', 'export']),
  /** Whose screen shows the job. */
  owner: z.object({ kind: z.enum(['project', 'reel']), id: z.string() }),
  /** What the Queue screen calls it. */
  name: z.string(),
  /** The projects whose recordings it reads. Deleting one of them cancels it. */
  projectIds: z.array(z.string()).readonly(),
  /** Whatever else its kind needs to rebuild it. */
  details: z.unknown(),
});
export type JobOrder = Readonly<z.infer<typeof jobOrderSchema>>;
export type JobKind = JobOrder['kind'];

/** There is no state for a cancelled job: it leaves the queue at once. */
export type JobState<Result> =
  | {
      /** `paused` was stopped by the user. `locked` needs the user's leave to read or write a file. */
      readonly phase: 'waiting' | 'running' | 'paused' | 'locked';
      /** Null until the work has first reported. */
      readonly progress: Progress | null;
      /** The time spent running, up to that report. */
      readonly elapsedMs: number;
    }
  | { readonly phase: 'done'; readonly result: Result }
  | { readonly phase: 'failed'; readonly error: unknown };

export type Job<Result = unknown> = JobOrder & JobState<Result>;

/** A job whose kind tells the type of its result. */
export type AnyJob<Results extends Record<JobKind, unknown>> = {
  [Kind in JobKind]: Job<Results[Kind]> & { readonly kind: Kind };
}[JobKind];

export type UnfinishedJob = Extract<Job, { progress: unknown }>;

export const isUnfinished = (job: Job | undefined): job is UnfinishedJob =>
  job !== undefined && 'progress' in job;

export interface Work<Result> {
  /** Running it again carries on from where it was stopped, so it can make way for other jobs. */
  readonly resumable: boolean;
  /** It is called again after a pause or an interruption. Work that cannot resume then starts over. */
  run(control: JobControl): Promise<Result>;
  /** Hands the result to the user, which may take a dialog. The next job does not wait for it. */
  deliver?(result: Result): Promise<Result>;
  /** Stores the result. It is never called for a job that has been cancelled. */
  keep(result: Result): Promise<void>;
  /** Tidies up after a job that failed or was cancelled, whether it had begun or not. Never rejects. */
  abandon(end: { phase: 'failed'; error: unknown } | { phase: 'cancelled' }): Promise<void>;
  /** For a file other than the recordings, which a browser may lock at a restart. Never reject. */
  readonly output?: { isLocked(): Promise<boolean>; unlock(): Promise<void> };
}
