import type { Wording } from './wording';

/** What the phone's native module reports. */
export const PHONE = {} satisfies Wording;
