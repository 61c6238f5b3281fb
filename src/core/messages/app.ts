import type { Wording } from './wording';

/** The app's own failures: its platform services, and finding a recording again. */
export const APP = {} satisfies Wording;
