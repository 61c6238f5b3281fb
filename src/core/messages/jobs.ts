import type { Wording } from './wording';

/** Why an analysis or an export cannot start, or has stopped. */
export const JOBS = {
  cancelled: 'Cancelled.',
} satisfies Wording;
