import { messageOf, ReelError, type ErrorCode } from '../../core/errors';
import { convertAdvice } from '../../core/messages/recording-notes';
import { NativeFailure, type Reason } from './binding';

const WORDS: Record<Reason, readonly [ErrorCode, string]> = {
  cancelled: ['cancelled', 'Cancelled.'],
  codec: ['codec', `This device cannot decode the recording. Use a computer. ${convertAdvice('')}`],
  damaged: ['badFile', 'Part of the recording is damaged. Ignore that section, and try again.'],
  emptyFile: ['badFile', 'The file is empty. Copy it from the camera again.'],
  noPicture: ['badFile', 'The file has sound but no picture. Choose a video.'],
  noSpace: ['noSpace', 'This device is full. Free some space, and try again.'],
  sourceMissing: [
    'sourceMissing',
    'The recording cannot be found. It may have been moved or deleted.',
  ],
  unreadable: [
    'badFile',
    'The file is not a video, or was cut short before the camera finished it. Choose another.',
  ],
};

export const EXPORT_FAILED =
  'This device could not make the reel. Keep VolleyReel open, or choose a lower resolution, and try again.';

/** The file libraries give a full disk no code of its own, only the system's words for it. */
const FULL_DISK = /ENOSPC|No space left|enough space|out of space|Code=(28|640)\b/i;

export const hasReason = (error: unknown, reason: Reason): boolean =>
  error instanceof NativeFailure && error.reason === reason;

/** Any failure as one line for the user. `otherwise` words those that name no cause of their own. */
export function asReelError(error: unknown, otherwise = WORDS.codec[1]): ReelError {
  if (error instanceof ReelError) return error;
  const fallback = FULL_DISK.test(messageOf(error)) ? 'noSpace' : 'codec';
  const reason = error instanceof NativeFailure ? error.reason : fallback;
  const [code, message] = WORDS[reason];
  return new ReelError(code, reason === 'codec' ? otherwise : message, { cause: error });
}
