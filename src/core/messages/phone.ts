import { convertAdvice } from './recording-notes';
import type { Wording } from './wording';

/** What the phone's native module reports. */
export const PHONE = {
  phoneCannotDecode: `This device cannot decode the recording. Use a computer. ${convertAdvice('')}`,
  phoneCannotSeek: `This device cannot cut this kind of file. Use a computer. ${convertAdvice('')}`,
  phoneCannotExport:
    'This device could not make the reel. Choose a lower resolution, and try again.',
  notSavedToGallery: 'The reel could not be saved to the gallery. Save it as a file instead.',
  reelNotShared: 'The reel could not be shared. Save it as a file instead.',
  sharedVideoNotOpened: 'The shared video could not be read. Choose it in New project instead.',
  phoneInterrupted:
    'The phone kept taking its video hardware away. Close other video or camera apps, and try again.',
  phoneMetDamage: 'Part of the recording is damaged. Ignore that section, and try again.',
  phoneEmptyFile: 'The file is empty. Copy it from the camera again.',
  phoneNoPicture: 'The file has sound but no picture. Choose a video.',
  phoneFull: 'This device is full. Free some space, and try again.',
  phoneSourceMissing: 'The recording cannot be found. It may have been moved or deleted.',
  phoneUnreadable: `This device cannot read the file. It may be cut short, or of a kind that needs a computer, such as a camcorder's MTS. ${convertAdvice('')}`,
} satisfies Wording;
