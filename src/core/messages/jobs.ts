import { formatBytes } from '../format';
import { LIMITS } from '../limits';
import type { Wording } from './wording';

/** Why an analysis or an export cannot start, or has stopped. */
export const JOBS = {
  cancelled: 'Cancelled.',
  noVideoChosen: 'Choose at least one video.',
  tooManyFiles: ({ count }: { count: number }) =>
    `A match can have at most ${LIMITS.files} files, not ${count}.`,
  sameVideoTwice: ({ first, second }: { first: string; second: string }) =>
    `"${first}" and "${second}" are the same video. Leave one out.`,
  matchTooLong: `A match can be at most ${LIMITS.durationMs / 3_600_000} hours long.`,
  sourceChanged: ({ name }: { name: string }) =>
    `"${name}" has been moved, changed or deleted. Your edits are safe. Relink it to carry on.`,
  wholeRangeIgnored: 'The ignored sections cover the whole game range.',
  nothingToExport: 'There are no kept clips to export.',
  reelNeedsSpace: ({ needed, free }: { needed: number; free: number }) =>
    `The reel needs about ${formatBytes(needed)} of free space, and there is ${formatBytes(free)}. ` +
    'Free some space, or choose a lower resolution.',
} satisfies Wording;
