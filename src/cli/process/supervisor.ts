// FFmpeg's libraries can crash on a damaged file, and no code in a crashed process can say so. So
// commands that use them run in a second process. This one owns the terminal, and loads little.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { crashMessage } from './crash-message';
import { INTERRUPTED, STOP_SIGNALS, type ScreenEvent, type WorkEvent } from './events';
import { show } from './screen';

/**
 * Left to itself, glibc keeps large blocks that have been freed. An export frees encoders' frames and
 * files' indexes all the time, and would hold up to 300 MB more. Other systems ignore this.
 */
const EXPORT_MEMORY = ['cut', 'export'].includes(process.argv[2] ?? '')
  ? { MALLOC_MMAP_THRESHOLD_: String(2 ** 20) }
  : {};

/** Runs the program in `script` with this process's arguments, and returns its exit status. */
export async function supervise(script: URL, crashed: readonly string[] = []): Promise<number> {
  const child = fork(script, process.argv.slice(2), {
    env: { ...EXPORT_MEMORY, ...process.env, VOLLEYREEL_SUPERVISED: JSON.stringify(crashed) },
    // Its standard error holds only what libraries print as they crash.
    stdio: ['inherit', 'inherit', process.env.VOLLEYREEL_DEBUG ? 'inherit' : 'ignore', 'ipc'],
  });

  const partialFiles: string[] = [];
  const last: {
    reading?: Extract<WorkEvent, { type: 'reading' }>;
    status?: number;
  } = {};
  child.on('message', (event: ScreenEvent | WorkEvent) => {
    if (event.type === 'partialFile') partialFiles.push(event.path);
    else if (event.type === 'reading') last.reading = event;
    else if (event.type === 'ended') last.status = event.status;
    else show(event);
  });

  // The first Ctrl-C stops the command cleanly, and the second at once.
  let stopCount = 0;
  const stop = (): void =>
    void (stopCount++ ? child.kill('SIGKILL') : child.send('stop', () => undefined));
  for (const name of STOP_SIGNALS) process.on(name, stop);
  const [, signal] = (await once(child, 'close')) as [number | null, string | null];
  for (const name of STOP_SIGNALS) process.off(name, stop);
  if (last.status !== undefined) return last.status;

  for (const path of partialFiles) rmSync(path, { force: true });
  show({ type: 'progressEnd' });
  const { paths = [], canBeSkipped = false } = last.reading ?? {};
  const wasStopped = stopCount > 0 || STOP_SIGNALS.some((name) => name === signal);
  show({ type: 'say', line: `error: ${wasStopped ? 'Cancelled.' : crashMessage(paths, signal)}` });
  if (wasStopped) return INTERRUPTED;
  return canBeSkipped ? supervise(script, [...crashed, ...paths]) : 1;
}
