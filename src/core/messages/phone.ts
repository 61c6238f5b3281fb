import { i18n } from '../i18n';
import { withConvertAdvice } from './recording-notes';
import type { Wording } from './wording';

/** What the phone's native module reports. */
export const PHONE = {
  phoneCannotDecode: () =>
    withConvertAdvice('', i18n.t('This device cannot decode the recording. Use a computer.')),
  phoneCannotSeek: () =>
    withConvertAdvice('', i18n.t('This device cannot cut this kind of file. Use a computer.')),
  phoneCannotExport: () =>
    i18n.t('This device could not make the reel. Choose a lower resolution, and try again.'),
  notSavedToGallery: () =>
    i18n.t('The reel could not be saved to the gallery. Save it as a file instead.'),
  reelNotShared: () => i18n.t('The reel could not be shared. Save it as a file instead.'),
  sharedVideoNotOpened: () =>
    i18n.t('The shared video could not be read. Choose it in New project instead.'),
  phoneInterrupted: () =>
    i18n.t(
      'The phone kept taking its video hardware away. Close other video or camera apps, and try again.',
    ),
  phoneMetDamage: () =>
    i18n.t('Part of the recording is damaged. Ignore that section, and try again.'),
  phoneEmptyFile: () => i18n.t('The file is empty. Copy it from the camera again.'),
  phoneNoPicture: () => i18n.t('The file has sound but no picture. Choose a video.'),
  phoneFull: () => i18n.t('This device is full. Free some space, and try again.'),
  phoneSourceMissing: () =>
    i18n.t('The recording cannot be found. It may have been moved or deleted.'),
  phoneUnreadable: () =>
    withConvertAdvice(
      '',
      i18n.t(
        'This device cannot read the file. It may be cut short, or of a kind that needs a computer, such as a camcorder’s MTS.',
      ),
    ),
} satisfies Wording;
