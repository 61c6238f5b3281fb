import type { Wording } from './wording';

/** Edits that break a rule. */
export const EDITING = {
  notATime: ({ text }: { text: string }) =>
    `"${text}" is not a time. Write seconds, m:ss or h:mm:ss.`,
} satisfies Wording;
