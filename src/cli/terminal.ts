import { messageOf } from '../core/errors';
import { formatTime } from '../core/time';
import { timeLeftEstimator } from '../jobs/time-left';

const BAR_WIDTH = 24;
const REDRAW_MS = 100;
const CLEAR_LINE = '\r\x1b[K';

/** File names and edit lists are the user's text: they must not steer the terminal. */
const plain = (text: string): string => text.replace(/\p{Cc}+/gu, ' ');

/** A line of the result, on standard output. */
export const print = (line: string): void => console.log(plain(line));

/** A line about the work, on standard error. */
export const say = (line: string): void => console.error(plain(line));

export const sayError = (error: unknown): void => say(`error: ${messageOf(error)}`);

/** Shows a bar with the time left while `work` runs. A log gets a line for each tenth instead. */
export async function withProgress<T>(
  label: string,
  work: (onProgress: (share: number) => void) => Promise<T>,
): Promise<T> {
  const { stderr } = process;
  const timeLeft = timeLeftEstimator();
  let shownTick = stderr.isTTY ? -1 : 0;

  const show = (share: number): void => {
    const leftMs = timeLeft(share);
    const tick = Math.floor(stderr.isTTY ? Date.now() / REDRAW_MS : share * 10);
    if (tick <= shownTick) return;
    shownTick = tick;
    const percent = `${Math.floor(share * 100)}%`.padStart(4);
    const left = leftMs === null || share >= 1 ? '' : `  ${formatTime(leftMs + 999)} left`;
    if (!stderr.isTTY) return say(`${label} ${percent}${left}`);
    const bar = '█'.repeat(Math.round(share * BAR_WIDTH)).padEnd(BAR_WIDTH, '░');
    const line = `${label} ${bar} ${percent}${left}`;
    stderr.write(CLEAR_LINE + line.slice(0, (stderr.columns || Infinity) - 1));
  };
  try {
    return await work(show);
  } finally {
    if (stderr.isTTY) stderr.write(CLEAR_LINE);
  }
}
