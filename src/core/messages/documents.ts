import type { Wording } from './wording';

/** Why an edit list or a project file cannot be read. */
export const DOCUMENTS = {} satisfies Wording;
