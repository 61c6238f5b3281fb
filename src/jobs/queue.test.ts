import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { ReelError } from '../core/errors';
import type { Job, JobKind, Work } from './job';
import type { JobControl } from './progress';
import { JobQueue } from './queue';

let jobs: readonly Job[];
let queue: JobQueue<Record<JobKind, string>>;
let log: string[];
let attempts: Map<string, JobControl & { end(): void; fail(error: Error): void }>;

const tick = (ms = 0) => vi.advanceTimersByTimeAsync(ms);
const phases = (): string => jobs.map(({ id, phase }) => `${id} ${phase}`).join(', ');

function add(id: string, kind: JobKind, more?: Partial<Work<string>>): void {
  const order = {
    id,
    kind,
    name: id,
    owner: { kind: 'project', id },
    projectIds: [id],
    details: null,
  } as const;
  queue.add(order, {
    resumable: kind === 'analysis',
    run: (control) =>
      new Promise((resolve, fail) => {
        log.push(`run ${id}`);
        attempts.set(id, { ...control, end: () => resolve(id), fail });
        control.signal?.addEventListener('abort', () => fail(new Error('Stopped.')));
      }),
    keep: async () => void log.push(`keep ${id}`),
    abandon: async ({ phase }) => void log.push(`${phase} ${id}`),
    ...more,
  });
}

async function end(id: string): Promise<void> {
  await tick();
  attempts.get(id)!.end();
  await tick();
}

beforeEach(() => {
  vi.useFakeTimers();
  [log, attempts] = [[], new Map()];
  queue = new JobQueue((changed) => (jobs = changed));
});
afterEach(() => void vi.useRealTimers());

it('lets an export go before the analyses, which then carry on', async () => {
  add('a', 'analysis');
  add('b', 'analysis');
  await tick();
  add('x', 'export');
  add('y', 'export');
  await tick();
  expect(phases()).toBe('x running, y waiting, a waiting, b waiting');
  for (const id of ['x', 'y', 'a', 'b']) await end(id);
  expect(log.filter((it) => it.startsWith('run')).join()).toBe('run a,run x,run y,run a,run b');
});

it('does not wait for a save dialog', async () => {
  let close = (): void => undefined;
  add('x', 'export', { deliver: () => new Promise((resolve) => (close = () => resolve('saved'))) });
  add('a', 'analysis');
  await end('x');
  await end('a');
  close();
  await tick();
  expect(jobs).toMatchObject([{ result: 'saved' }, { phase: 'done' }]);
});

it('passes over a paused job, and starts the one that is moved to the front', async () => {
  for (const id of ['a', 'b', 'c']) add(id, 'analysis');
  await tick();
  queue.setPhase(['a'], 'paused');
  await tick();
  expect(phases()).toBe('a paused, b running, c waiting');
  queue.move('c');
  await tick();
  expect(phases()).toBe('c running, a paused, b waiting');
  // Paused and resumed before it has wound down.
  queue.setPhase(['c'], 'paused');
  queue.setPhase(['a', 'c'], 'waiting');
  await tick();
  expect(phases()).toBe('c running, a waiting, b waiting');
  expect(log.join()).toBe('run a,run b,run c,run c');
});

it('leaves a running export to finish when another job is moved before it', async () => {
  add('x', 'export');
  add('a', 'analysis');
  queue.move('a');
  await end('x');
  expect(log.join()).toBe('run x,run a,keep x');
});

it('holds analyses back while a clip is made, and no longer', async () => {
  add('a', 'analysis');
  await tick();
  const clip = queue.runAhead(async () => {
    await tick();
    expect(phases()).toBe('a waiting');
    throw new Error('No space.');
  });
  await expect(clip).rejects.toThrow('No space.');
  expect(phases()).toBe('a running');
});

it('tries an interrupted analysis again for as long as it gets further', async () => {
  const interrupt = async (share: number): Promise<void> => {
    attempts.get('a')!.onProgress?.({ stage: 'analysing', share, leftMs: null });
    attempts.get('a')!.fail(new ReelError('interrupted', { id: 'cancelled' }));
    await tick(1000);
  };
  add('a', 'analysis');
  await tick();
  for (const share of [0.1, 0.2, 0.3, 0.4, 0.5, 0.5, 0.5]) await interrupt(share);
  expect(phases()).toBe('a running');
  await interrupt(0.5);
  expect(phases()).toBe('a failed');
});

it('keeps a job that is interrupted in the background for the foreground', async () => {
  add('x', 'export');
  await tick();
  queue.setInBackground(true);
  attempts.get('x')!.fail(new ReelError('interrupted', { id: 'cancelled' }));
  await tick(5000);
  expect(phases()).toBe('x waiting');
  queue.setInBackground(false);
  await end('x');
  expect(log.join()).toBe('run x,run x,keep x');
});

it('tidies up once after a job that is cancelled just as it has been paused', async () => {
  add('x', 'export');
  await tick();
  queue.setPhase(['x'], 'paused');
  await queue.removeAll('x');
  expect(log.join()).toBe('run x,cancelled x');
});
