import type { Wording } from './wording';

/** Edits of the score that break a rule. */
export const SCORE = {} satisfies Wording;
