import { messageOf, ReelError } from '../core/errors';
import { formatTime } from '../core/time';
import { timeLeftEstimator } from '../jobs/time-left';
import { display } from './process/supervised';

const REDRAW_MS = 100;

/** A line of the result, on standard output. */
export const print = (line: string): void => display({ type: 'print', line });

/** A line about the work, on standard error. */
export const say = (line: string): void => display({ type: 'say', line });

export const note = (line: string): void => say(`note: ${line}`);

export function sayError(error: unknown): void {
  if (error instanceof ReelError) return say(`error: ${error.message}`);
  if (process.env.VOLLEYREEL_DEBUG) console.error(error);
  say(
    'error: Something went wrong inside VolleyReel. Your recording is unchanged. ' +
      `If it happens again, please report it with these words: ${messageOf(error)}`,
  );
}

/** Shows how far `work` has come, and the time left. */
export async function withProgress<T>(
  label: string,
  work: (onProgress: (share: number) => void) => Promise<T>,
): Promise<T> {
  const estimate = timeLeftEstimator();
  let shown = { atMs: 0, tenth: 0 };

  const onProgress = (share: number): void => {
    const leftMs = estimate(share);
    const now = { atMs: Date.now(), tenth: Math.floor(share * 10) };
    if (now.atMs - shown.atMs < REDRAW_MS && now.tenth === shown.tenth) return;
    shown = now;
    const timeLeft = leftMs === null || share >= 1 ? '' : `${formatTime(leftMs + 999)} left`;
    display({ type: 'progress', label, share, timeLeft });
  };
  try {
    return await work(onProgress);
  } finally {
    display({ type: 'progressEnd' });
  }
}
