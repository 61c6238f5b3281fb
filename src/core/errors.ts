import { word, type Message } from './messages';

/** The kinds of failure that callers treat differently. */
export type ErrorCode =
  /** The place being written to is full. */
  | 'noSpace'
  /** The picture or sound cannot be decoded or encoded on this device. */
  | 'codec'
  | 'cancelled'
  /** The system took a codec away, for a locked screen or another app. The same work may be tried again. */
  | 'interrupted'
  /** The recording cannot be opened: moved, deleted, or access was withdrawn. */
  | 'sourceMissing'
  /** The file opens but is no usable video: empty, cut short, sound only, something else. */
  | 'badFile'
  /** A range, edit, option or edit list breaks a rule. */
  | 'invalid';

/** A failure that the user can act on. `message` is its `reason` in words: one line, fit to show. */
export class ReelError extends Error {
  override readonly name = 'ReelError';

  constructor(
    readonly code: ErrorCode,
    readonly reason: Message,
    options?: ErrorOptions,
  ) {
    super(word(reason), options);
  }
}

export const hasCode = (error: unknown, code: ErrorCode): error is ReelError =>
  error instanceof ReelError && error.code === code;

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new ReelError('cancelled', { id: 'cancelled' });
}
