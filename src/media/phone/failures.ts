import { messageOf, ReelError, type ErrorCode } from '../../core/errors';
import type { Message } from '../../core/messages';
import { NativeFailure, type Reason } from './binding';

const FAILURES: Record<Reason, readonly [ErrorCode, Message]> = {
  cancelled: ['cancelled', { id: 'cancelled' }],
  codec: ['codec', { id: 'phoneCannotDecode' }],
  damaged: ['badFile', { id: 'phoneMetDamage' }],
  emptyFile: ['badFile', { id: 'phoneEmptyFile' }],
  interrupted: ['interrupted', { id: 'phoneInterrupted' }],
  noPicture: ['badFile', { id: 'phoneNoPicture' }],
  noSpace: ['noSpace', { id: 'phoneFull' }],
  sourceMissing: ['sourceMissing', { id: 'phoneSourceMissing' }],
  unreadable: ['badFile', { id: 'phoneUnreadable' }],
  unseekable: ['codec', { id: 'phoneCannotSeek' }],
};

/** The file libraries give a full disk no code of its own, only the system's words for it. */
const FULL_DISK = /ENOSPC|No space left|enough space|out of space|Code=(28|640)\b/i;

export const hasReason = (error: unknown, reason: Reason): boolean =>
  error instanceof NativeFailure && error.reason === reason;

/** Any failure as one line for the user. `otherwise` is for those that name no cause of their own. */
export function asReelError(error: unknown, otherwise = FAILURES.codec[1]): ReelError {
  if (error instanceof ReelError) return error;
  const fallback = FULL_DISK.test(messageOf(error)) ? 'noSpace' : 'codec';
  const reason = error instanceof NativeFailure ? error.reason : fallback;
  const [code, message] = FAILURES[reason];
  return new ReelError(code, reason === 'codec' ? otherwise : message, { cause: error });
}
