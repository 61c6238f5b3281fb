import { ReelError } from '../../core/errors';

export const CONVERT_ADVICE = 'Convert it to an H.264 MP4, for example with HandBrake.';

export const cannotOpen = (name: string, cause?: unknown): ReelError =>
  new ReelError('sourceMissing', `${name} cannot be found. It may have been moved or deleted.`, {
    cause,
  });

export const vanished = (name: string, cause?: unknown): ReelError =>
  new ReelError(
    'sourceMissing',
    `${name} was moved, changed or disconnected while it was being read. Put it back and try again.`,
    { cause },
  );

/** Whatever went wrong while parsing or decoding a file, as one line for the user. */
export function asReadError(error: unknown, name: string): ReelError {
  if (error instanceof ReelError) return error;
  return new ReelError(
    'badFile',
    `${name} is damaged and cannot be read. Copy it from the camera again.`,
    { cause: error },
  );
}
