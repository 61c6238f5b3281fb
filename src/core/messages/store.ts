import { i18n } from '../i18n';
import type { Wording } from './wording';

/** Failures of the database. */
export const STORE = {
  databaseFull: () =>
    i18n.t(
      'VolleyReel cannot write to its storage, which is probably full. Free some space, and try again.',
    ),
  databaseDamaged: () => i18n.t('The file that holds your projects is damaged.'),
  databaseNewer: () =>
    i18n.t('Your projects were saved by a newer VolleyReel. Update the app to open them.'),
  projectDamaged: ({ name }: { name: string }) =>
    i18n.t('"{name}" is damaged and cannot be opened.', { name }),
  projectDeleted: () => i18n.t('That project has been deleted.'),
  /** Version 1 of the database kept the reason for a failed export in words. */
  storedSentence: ({ text }: { text: string }) => text,
} satisfies Wording;
