// How a command talks to the supervisor. Without one, it writes to the terminal itself.
import { STOP_SIGNALS, type ScreenEvent, type WorkEvent } from './events';
import { show } from './screen';

/** Set by the supervisor, to a JSON list of paths. */
const variable = process.env.VOLLEYREEL_SUPERVISED;
const isSupervised = variable !== undefined;

/** The files that crashed earlier attempts at this command. */
export const crashedPaths: readonly string[] = JSON.parse(variable ?? '[]');

/** The callback swallows the error of a send to a supervisor that has been killed. */
const send = (event: ScreenEvent | WorkEvent): void => void process.send?.(event, () => undefined);

export const display = (event: ScreenEvent): void => (isSupervised ? send(event) : show(event));

export const report = (event: WorkEvent): void => (isSupervised ? send(event) : undefined);

/** Aborts when the user asks to stop. Should the supervisor be killed, this process dies with it. */
export function listenForStop(): AbortSignal {
  const controller = new AbortController();
  if (!isSupervised) return controller.signal;
  const abort = (): void => controller.abort();
  const die = (): void => void process.kill(process.pid, 'SIGKILL');
  for (const name of STOP_SIGNALS) process.on(name, abort);
  process.on('message', abort).on('disconnect', die);
  if (!process.connected) die();
  process.channel?.unref();
  return controller.signal;
}
