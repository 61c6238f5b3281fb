import { throwIfCancelled } from '../core/errors';
import type { Project } from '../core/project';
import type { JobControl, Progress } from './progress';

export type JobKind = 'analysis' | 'export';

/** There is no state for a cancelled job: it leaves the queue at once. */
export type JobState<Result> =
  | {
      /** `paused` would be running or waiting, were the app not in the background. */
      readonly phase: 'waiting' | 'running' | 'paused';
      /** Null until the work has first reported. */
      readonly progress: Progress | null;
      /** The time spent running, up to that report. */
      readonly elapsedMs: number;
    }
  | { readonly phase: 'done'; readonly result: Result }
  | { readonly phase: 'failed'; readonly error: unknown };

export type Job<Result = unknown> = JobState<Result> & {
  readonly kind: JobKind;
  /** As it was when the job was asked for. */
  readonly project: Project;
};

/** A job whose kind tells the type of its result. */
export type AnyJob<Results extends Record<JobKind, unknown>> = {
  [Kind in JobKind]: Job<Results[Kind]> & { readonly kind: Kind };
}[JobKind];

export type UnfinishedJob = Extract<Job, { progress: unknown }>;

export const isUnfinished = (job: Job | undefined): job is UnfinishedJob =>
  job !== undefined && 'progress' in job;

export interface Work<Result> {
  /** Running it again carries on from where it was stopped, so a pause may stop it. */
  readonly resumable: boolean;
  run(control: JobControl): Promise<Result>;
  /** Stores the result. It is never called for a job that has been cancelled. */
  keep(result: Result): Promise<void>;
  /** Tidies up after a job that failed or was cancelled, whether it had begun or not. Never rejects. */
  abandon(end: { phase: 'failed'; error: unknown } | { phase: 'cancelled' }): Promise<void>;
}

interface Entry {
  job: Job;
  readonly work: Work<unknown>;
}

/**
 * Runs jobs one at a time, in the order they were added, since each uses the whole device. A
 * project has at most one job of each kind, which stays listed after its end until it is removed.
 */
export class JobQueue<Results extends Record<JobKind, unknown>> {
  private entries: Entry[] = [];
  private current: { entry: Entry; stop: AbortController; stopped: Promise<void> } | null = null;
  private paused = false;
  /** Cancelled jobs that have yet to stop and tidy up. */
  private readonly leaving = new Map<Entry, Promise<void>>();

  constructor(private readonly onChange: (jobs: readonly AnyJob<Results>[]) => void) {}

  /** Any job of that kind that the project has already gives way. */
  add<Kind extends JobKind>(kind: Kind, project: Project, work: Work<Results[Kind]>): void {
    this.remove(project.id, kind);
    const phase = this.paused ? 'paused' : 'waiting';
    this.entries.push({ job: { kind, project, phase, progress: null, elapsedMs: 0 }, work });
    this.advance();
  }

  /** Takes a job off the list, and cancels it if it is unfinished. */
  remove(projectId: string, kind: JobKind): void {
    const entry = this.entries.find(({ job }) => job.project.id === projectId && job.kind === kind);
    if (!entry) return;
    this.entries = this.entries.filter((other) => other !== entry);
    if (isUnfinished(entry.job)) {
      const running = this.current?.entry === entry ? this.current : null;
      running?.stop.abort();
      const left = running?.stopped ?? entry.work.abandon({ phase: 'cancelled' });
      this.leaving.set(
        entry,
        left.finally(() => this.leaving.delete(entry)),
      );
    }
    this.advance();
  }

  /** Removes a project's jobs. Once it resolves, none of them will write anything more. */
  async removeAll(projectId: string): Promise<void> {
    for (const { job } of this.entries) this.remove(projectId, job.kind);
    for (const [{ job }, left] of this.leaving) if (job.project.id === projectId) await left;
  }

  /** While paused, no job begins. The running one stops if it is resumable, and else goes on. */
  setPaused(paused: boolean): void {
    this.paused = paused;
    for (const entry of this.entries) {
      const isCurrent = entry === this.current?.entry;
      if (!isUnfinished(entry.job) || (isCurrent && !(paused && entry.work.resumable))) continue;
      if (isCurrent) this.current?.stop.abort();
      entry.job = { ...entry.job, phase: paused ? 'paused' : 'waiting' };
    }
    this.advance();
  }

  private advance(): void {
    const entry = this.entries.find(({ job }) => isUnfinished(job));
    if (entry && !this.current && !this.paused) {
      const stop = new AbortController();
      const stopped = this.run(entry, stop.signal).finally(() => {
        this.current = null;
        this.advance();
      });
      this.current = { entry, stop, stopped };
    }
    this.publish();
  }

  private async run(entry: Entry, signal: AbortSignal): Promise<void> {
    const { work } = entry;
    const { kind, project, progress, elapsedMs } = entry.job as UnfinishedJob;
    const startedAt = Date.now() - elapsedMs;
    const become = (state: JobState<unknown>): void =>
      void (entry.job = { kind, project, ...state });
    const onProgress = (progress: Progress): void => {
      if (signal.aborted || !isUnfinished(entry.job)) return;
      become({ phase: 'running', progress, elapsedMs: Date.now() - startedAt });
      this.publish();
    };
    become({ phase: 'running', progress, elapsedMs });
    try {
      const result = await work.run({ signal, onProgress });
      throwIfCancelled(signal);
      await work.keep(result);
      become({ phase: 'done', result });
    } catch (error) {
      if (!signal.aborted) {
        await work.abandon({ phase: 'failed', error });
        become({ phase: 'failed', error });
      } else if (!this.entries.includes(entry)) {
        await work.abandon({ phase: 'cancelled' });
      }
      // Otherwise it was paused, and keeps its place.
    }
  }

  private publish(): void {
    this.onChange(this.entries.map(({ job }) => job as AnyJob<Results>));
  }
}
