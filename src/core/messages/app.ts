import type { Wording } from './wording';

/** The app's own failures: its platform services, and finding a recording again. */
export const APP = {
  needsHttps: 'VolleyReel needs an https:// address, or one on this computer.',
  noBrowserStorage:
    'This browser gives VolleyReel no storage. Leave private browsing, or use a current Chrome or Safari.',
  browserStorageFull: 'There is not enough free space. Free some, and try again.',
  browserRefused: 'The browser did not allow that. Try again, and agree if it asks.',
  browserFileGone: 'The file is no longer there. It may have been moved or deleted.',
  browserFileUnreadable:
    'The file cannot be read. It may have changed, or its disk been unplugged.',
  browserFileInUse: 'The file is in use or read-only. Close it elsewhere, and try again.',
  browserCannotPaint: 'This browser could not draw the scoreboard.',
  tooLargeToShare: ({ name }: { name: string }) =>
    `This browser will not share so large a file. Attach "${name}" from the other app instead.`,
  pickedFileNotOpened: 'The file could not be opened.',
  pickedRecordingNotOpened:
    'The recording could not be opened. If it is in the cloud, download it first.',
  pickedRecordingMoved: 'The recording cannot be opened. It may have moved.',
  notSavedThere: 'The file could not be saved there. Choose another place.',
  notProjectsRecording: ({ name }: { name: string }) =>
    `"${name}" is not this project's recording. Choose the original file, or an exact copy.`,
  targetInUse: ({ name }: { name: string }) =>
    `Another export is being saved as "${name}". Choose another name.`,
  closedDuringExport: 'The app was closed before the export finished.',
  unexpectedFailure: 'Something unexpected went wrong. Try again, or close and reopen VolleyReel.',
} satisfies Wording;
