import { ReelError } from '../../core/errors';
import { convertAdvice, convertCommand } from '../../core/recording-notes';
import { BrokenIndex } from '../mp4/tables';

export const badFile = (message: string): ReelError => new ReelError('badFile', message);

export const cutShort = (name: string): ReelError =>
  badFile(
    `${name} was cut short, as by a flat battery or an unfinished copy. Copy it again, or let the camera repair it.`,
  );

export const unknownPicture = (name: string, format: string): ReelError =>
  new ReelError(
    'codec',
    `The picture of ${name} is ${format}, which VolleyReel cannot cut as it is. ${convertAdvice(name)}`,
  );

const rescueAdvice = (name: string): string =>
  `Copy it from the camera again, or save what is left with: ${convertCommand(name)}`;

/** `fault` ends a sentence about the index. */
export const brokenIndex = (name: string, of: string, fault: string): ReelError =>
  badFile(`${name} is damaged: the index of its ${of} ${fault}. ${rescueAdvice(name)}`);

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
  if (error instanceof BrokenIndex) return brokenIndex(name, 'tracks', error.message);
  return new ReelError('badFile', `${name} is damaged and cannot be read. ${rescueAdvice(name)}`, {
    cause: error,
  });
}
