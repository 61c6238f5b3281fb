import type { Wording } from './wording';

/** Recordings that cannot be opened, decoded or converted. */
export const RECORDING = {} satisfies Wording;
