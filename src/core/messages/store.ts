import type { Wording } from './wording';

/** Failures of the database. */
export const STORE = {} satisfies Wording;
