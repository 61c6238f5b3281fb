import { hasCode, throwIfCancelled } from '../core/errors';
import {
  isUnfinished,
  type AnyJob,
  type Job,
  type JobKind,
  type JobOrder,
  type JobState,
  type UnfinishedJob,
  type Work,
} from './job';
import type { Progress } from './progress';

interface Entry {
  order: JobOrder;
  readonly work: Work<unknown>;
  job: Job;
  /** The attempt in progress, from its start until its result is kept or it has tidied up. */
  attempt: { readonly stop: AbortController; readonly ended: Promise<void> } | null;
  /** How often in a row the system has cut it short before it got any further. */
  interruptions: number;
  /** The greatest share that it has reported. */
  furthest: number;
}

/** So many interruptions in the foreground mean that trying again will not help. */
const MOST_INTERRUPTIONS = 3;
/** Time for the system to give back the codec that it took. */
const RETRY_MS = 1000;

/**
 * Runs the first job of its list that is ready, and only that one, since each uses the whole device.
 * A resumable job makes way when another gets ahead of it. Any other job is left to finish. A job stays
 * listed after its end, until it is removed.
 */
export class JobQueue<Results extends Record<JobKind, unknown>> {
  private entries: Entry[] = [];
  /** Those that are using the device, which a stopped one does until it has wound down. */
  private readonly working = new Set<Entry>();
  private inBackground = false;
  /** How many pieces of work have the device ahead of the queue. */
  private ahead = 0;
  /** Cancelled jobs that have yet to stop and tidy up. */
  private readonly leaving = new Map<Entry, Promise<void>>();

  constructor(private readonly onChange: (jobs: readonly AnyJob<Results>[]) => void) {}

  /** An analysis goes last, and an export before the analyses, which take far longer. */
  add<Kind extends JobKind>(order: JobOrder & { kind: Kind }, work: Work<Results[Kind]>): void {
    const at = this.entries.findIndex(
      ({ job }) => order.kind === 'export' && job.kind === 'analysis' && isUnfinished(job),
    );
    const state = { phase: 'waiting', progress: null, elapsedMs: 0 } as const;
    this.insert(at < 0 ? this.entries.length : at, order, work, state);
  }

  /** Puts a job from before a restart at the end of the list, as it stood. */
  restore(order: JobOrder, work: Work<unknown>, state: JobState<never>): void {
    this.insert(this.entries.length, order, work, state);
  }

  /** Takes a job off the list, and cancels it if it is unfinished. */
  remove(id: string): void {
    const entry = this.entryOf(id);
    if (!entry) return;
    this.entries = this.entries.filter((other) => other !== entry);
    this.publish();
    if (isUnfinished(entry.job)) {
      entry.attempt?.stop.abort();
      const left = entry.attempt?.ended ?? entry.work.abandon({ phase: 'cancelled' });
      this.leaving.set(
        entry,
        left.finally(() => this.leaving.delete(entry)),
      );
    }
    this.advance();
  }

  /** Removes the jobs of a project or a saved reel. Once it resolves, none will write anything more. */
  async removeAll(ownerId: string): Promise<void> {
    const isOwn = ({ order }: Entry): boolean =>
      order.owner.id === ownerId || order.projectIds.includes(ownerId);
    for (const { order } of this.entries.filter(isOwn)) this.remove(order.id);
    for (const [entry, left] of this.leaving) if (isOwn(entry)) await left;
  }

  /** Pauses, locks or lets go on those of the jobs that are unfinished. They keep their places. */
  setPhase(ids: readonly string[], phase: 'waiting' | 'paused' | 'locked'): void {
    for (const entry of this.entries.filter(({ order }) => ids.includes(order.id))) {
      if (entry.job.phase !== 'running') this.change(entry, { phase });
      else if (phase !== 'waiting' && this.working.has(entry)) this.stop(entry, phase);
    }
    this.advance();
  }

  /** Puts a job just before another, or first. */
  move(id: string, beforeId?: string): void {
    const entry = this.entryOf(id);
    if (!entry || id === beforeId) return;
    this.entries = this.entries.filter((other) => other !== entry);
    const at = this.entries.findIndex(({ order }) => order.id === beforeId);
    this.entries.splice(Math.max(0, at), 0, entry);
    this.advance();
  }

  rename(ownerId: string, name: string): void {
    for (const entry of this.entries.filter(({ order }) => order.owner.id === ownerId)) {
      entry.order = { ...entry.order, name };
      entry.job = { ...entry.job, name };
    }
    this.publish();
  }

  /** In the background no job begins. The running one stops if it is resumable, and else goes on. */
  setInBackground(inBackground: boolean): void {
    this.inBackground = inBackground;
    for (const entry of this.entries) entry.interruptions = 0;
    this.advance();
  }

  /** Runs a few seconds' work at once. Meanwhile the queue does as it does in the background. */
  async runAhead<T>(work: () => Promise<T>): Promise<T> {
    this.ahead++;
    this.advance();
    try {
      return await work();
    } finally {
      this.ahead--;
      this.advance();
    }
  }

  workOf(id: string): Work<unknown> | undefined {
    return this.entryOf(id)?.work;
  }

  private entryOf(id: string): Entry | undefined {
    return this.entries.find(({ order }) => order.id === id);
  }

  private insert(at: number, order: JobOrder, work: Work<unknown>, state: JobState<never>): void {
    const job = { ...order, ...state };
    this.entries.splice(at, 0, { order, work, job, attempt: null, interruptions: 0, furthest: 0 });
    this.advance();
  }

  private change(entry: Entry, state: Partial<Omit<UnfinishedJob, keyof JobOrder>>): void {
    if (isUnfinished(entry.job)) entry.job = { ...entry.job, ...state };
  }

  private stop(entry: Entry, phase: UnfinishedJob['phase']): void {
    entry.attempt?.stop.abort();
    this.change(entry, entry.work.resumable ? { phase } : { phase, progress: null, elapsedMs: 0 });
  }

  private advance(): void {
    const isReady = (entry: Entry): boolean =>
      entry.job.phase === 'waiting' || (entry.job.phase === 'running' && this.working.has(entry));
    const next = this.inBackground || this.ahead ? undefined : this.entries.find(isReady);
    for (const entry of this.working) {
      const makesWay = entry !== next && entry.work.resumable && entry.job.phase === 'running';
      if (makesWay) this.stop(entry, 'waiting');
    }
    if (next && !next.attempt && !this.working.size) this.begin(next);
    this.publish();
  }

  private publish(): void {
    this.onChange(this.entries.map(({ job }) => job as AnyJob<Results>));
  }

  private begin(entry: Entry): void {
    const stop = new AbortController();
    this.working.add(entry);
    this.change(entry, { phase: 'running' });
    const ended = this.run(entry, stop.signal).finally(() => {
      this.working.delete(entry);
      entry.attempt = null;
      this.advance();
    });
    entry.attempt = { stop, ended };
  }

  private async run(entry: Entry, signal: AbortSignal): Promise<void> {
    const { work } = entry;
    const startedAt = Date.now() - (entry.job as UnfinishedJob).elapsedMs;
    const onProgress = (progress: Progress): void => {
      if (signal.aborted) return;
      if (progress.share > entry.furthest) entry.interruptions = 0;
      entry.furthest = Math.max(entry.furthest, progress.share);
      this.change(entry, { progress, elapsedMs: Date.now() - startedAt });
      this.publish();
    };
    try {
      // The work may report at once, which must find its attempt in place.
      await Promise.resolve();
      const made = await work.run({ signal, onProgress });
      throwIfCancelled(signal);
      this.working.delete(entry);
      this.advance();
      const result = (await work.deliver?.(made)) ?? made;
      // What has been handed to the user can no longer be taken back.
      await work.keep(result);
      entry.job = { ...entry.order, phase: 'done', result };
    } catch (error) {
      if (!this.entries.includes(entry)) await work.abandon({ phase: 'cancelled' });
      else if (!signal.aborted) await this.failOrRetry(entry, error);
      // Otherwise it was stopped, and keeps its place.
    }
  }

  private async failOrRetry(entry: Entry, error: unknown): Promise<void> {
    const { work } = entry;
    const mayRetry =
      hasCode(error, 'interrupted') &&
      (this.inBackground || (work.resumable && ++entry.interruptions <= MOST_INTERRUPTIONS));
    if (mayRetry) {
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
      if (!this.entries.includes(entry)) await work.abandon({ phase: 'cancelled' });
      else if (entry.job.phase === 'running') this.stop(entry, 'waiting');
      return;
    }
    this.working.delete(entry);
    await work.abandon({ phase: 'failed', error });
    entry.job = { ...entry.order, phase: 'failed', error };
  }
}
