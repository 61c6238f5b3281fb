import type { Wording } from './wording';

/** Planning, encoding and writing a reel, and its lists and timelines. */
export const REEL = {} satisfies Wording;
