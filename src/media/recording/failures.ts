import { ReelError } from '../../core/errors';
import type { Message } from '../../core/messages';
import { BrokenIndex } from '../mp4/tables';

export const badFile = (reason: Message): ReelError => new ReelError('badFile', reason);

export const cutShort = (name: string): ReelError => badFile({ id: 'fileCutShort', name });

export const cannotOpen = (name: string | undefined, cause: unknown): ReelError =>
  new ReelError('sourceMissing', { id: 'fileNotFound', name }, { cause });

export const vanished = (name: string, cause: unknown): ReelError =>
  new ReelError('sourceMissing', { id: 'fileVanished', name }, { cause });

/** Whatever went wrong while parsing or decoding a file, as a failure that the user can act on. */
export function asReadError(error: unknown, name: string): ReelError {
  if (error instanceof ReelError) return error;
  if (error instanceof BrokenIndex)
    return badFile({ id: 'indexDamaged', name, of: 'tracks', fault: error.fault });
  return new ReelError('badFile', { id: 'fileDamaged', name }, { cause: error });
}
