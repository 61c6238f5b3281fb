import { i18n } from '../i18n';
import type { Wording } from './wording';

/** The app's own failures: its platform services, and finding a recording again. */
export const APP = {
  needsHttps: () => i18n.t('VolleyReel needs an https:// address, or one on this computer.'),
  noBrowserStorage: () =>
    i18n.t(
      'This browser gives VolleyReel no storage. Leave private browsing, or use a current Chrome or Safari.',
    ),
  browserStorageFull: () => i18n.t('There is not enough free space. Free some, and try again.'),
  browserRefused: () => i18n.t('The browser did not allow that. Try again, and agree if it asks.'),
  browserFileGone: () => i18n.t('The file is no longer there. It may have been moved or deleted.'),
  browserFileUnreadable: () =>
    i18n.t('The file cannot be read. It may have changed, or its disk been unplugged.'),
  browserFileInUse: () =>
    i18n.t('The file is in use or read-only. Close it elsewhere, and try again.'),
  browserCannotPaint: () => i18n.t('This browser could not draw the scoreboard.'),
  tooLargeToShare: ({ name }: { name: string }) =>
    i18n.t(
      'This browser will not share so large a file. Attach "{name}" from the other app instead.',
      { name },
    ),
  pickedFileNotOpened: () => i18n.t('The file could not be opened.'),
  pickedRecordingNotOpened: () =>
    i18n.t('The recording could not be opened. If it is in the cloud, download it first.'),
  pickedRecordingMoved: () => i18n.t('The recording cannot be opened. It may have moved.'),
  notSavedThere: () => i18n.t('The file could not be saved there. Choose another place.'),
  notProjectsRecording: ({ name }: { name: string }) =>
    i18n.t(
      '"{name}" is not this project\'s recording. Choose the original file, or an exact copy.',
      { name },
    ),
  targetInUse: ({ name }: { name: string }) =>
    i18n.t('Another export is being saved as "{name}". Choose another name.', { name }),
  closedDuringExport: () => i18n.t('The app was closed before the export finished.'),
  unexpectedFailure: () =>
    i18n.t('Something unexpected went wrong. Try again, or close and reopen VolleyReel.'),
} satisfies Wording;
