import { formatBytes } from '../format';
import { i18n } from '../i18n';
import { LIMITS } from '../limits';
import type { Wording } from './wording';

/** Why an analysis or an export cannot start, or has stopped. */
export const JOBS = {
  cancelled: () => i18n.t('Cancelled.'),
  noVideoChosen: () => i18n.t('Choose at least one video.'),
  tooManyFiles: ({ count }: { count: number }) =>
    i18n.t('A match can have at most {most} files, not {count}.', { most: LIMITS.files, count }),
  sameVideoTwice: ({ first, second }: { first: string; second: string }) =>
    i18n.t('"{first}" and "{second}" are the same video. Leave one out.', { first, second }),
  matchTooLong: () =>
    i18n.t('A match can be at most {hours} hours long.', { hours: LIMITS.durationMs / 3_600_000 }),
  sourceChanged: ({ name }: { name: string }) =>
    i18n.t(
      '"{name}" has been moved, changed or deleted. Your edits are safe. Relink it to carry on.',
      { name },
    ),
  wholeRangeIgnored: () => i18n.t('The ignored sections cover the whole game range.'),
  nothingToExport: () => i18n.t('There are no kept clips to export.'),
  reelNeedsSpace: ({ needed, free }: { needed: number; free: number }) =>
    i18n.t(
      'The reel needs about {needed} of free space, and there is {free}. Free some space, or choose a lower resolution.',
      { needed: formatBytes(needed), free: formatBytes(free) },
    ),
} satisfies Wording;
