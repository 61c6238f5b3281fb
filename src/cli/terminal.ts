import { messageOf } from '../core/errors';
import { formatTime } from '../core/time';
import type { JobControl, Progress, Stage } from '../jobs/progress';
import { isWorded } from './errors';
import { display } from './process/supervised';

/** A line of the result, on standard output. */
export const print = (line: string): void => display({ type: 'print', line });

/** A line about the work, on standard error. */
export const say = (line: string): void => display({ type: 'say', line });

export const note = (line: string): void => say(`note: ${line}`);

export function sayError(error: unknown): void {
  if (isWorded(error)) return say(`error: ${error.message}`);
  if (process.env.VOLLEYREEL_DEBUG) console.error(error);
  say(
    'error: Something went wrong inside VolleyReel. Your recording is unchanged. ' +
      `If it happens again, please report it with these words: ${messageOf(error)}`,
  );
}

const LABELS = {
  analysing: 'Finding rallies',
  following: 'Following the play',
  writing: 'Exporting',
  converting: 'Converting',
} satisfies Record<Stage, string>;

/** Shows how far a job has come, and the time left. */
export async function withProgress<T>(
  signal: AbortSignal,
  job: (control: JobControl) => Promise<T>,
): Promise<T> {
  let shownStage: Stage | undefined;
  const onProgress = ({ stage, share, leftMs }: Progress): void => {
    if (stage !== shownStage) display({ type: 'progressEnd' });
    shownStage = stage;
    const timeLeft = leftMs === null || share >= 1 ? '' : `${formatTime(leftMs + 999)} left`;
    display({ type: 'progress', label: LABELS[stage], share, timeLeft });
  };
  try {
    return await job({ signal, onProgress });
  } finally {
    display({ type: 'progressEnd' });
  }
}
