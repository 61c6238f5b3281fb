import type { Wording } from './wording';

/** Failures of the database. */
export const STORE = {
  databaseFull:
    'VolleyReel cannot write to its storage, which is probably full. Free some space, and try again.',
  databaseDamaged: 'The file that holds your projects is damaged.',
  databaseNewer: 'Your projects were saved by a newer VolleyReel. Update the app to open them.',
  projectDamaged: ({ name }: { name: string }) => `"${name}" is damaged and cannot be opened.`,
  projectDeleted: 'That project has been deleted.',
  /** Version 1 of the database kept the reason for a failed export in words. */
  storedSentence: ({ text }: { text: string }) => text,
} satisfies Wording;
