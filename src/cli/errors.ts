import { getSystemErrorMap } from 'node:util';
import { messageOf, ReelError } from '../core/errors';

/** A failure in the command's own words, which are always English: one line that names the cause. */
export class CommandError extends Error {}

export const isWorded = (error: unknown): error is ReelError | CommandError =>
  error instanceof ReelError || error instanceof CommandError;

const NO_SPACE = 'the drive is full. Free some space, or choose another drive';
const NO_PERMISSION = 'you do not have permission';

/** By the system's error code. For rarer ones, its own words have to do. */
const CAUSES: Record<string, string> = {
  ENOSPC: NO_SPACE,
  EDQUOT: NO_SPACE,
  EACCES: NO_PERMISSION,
  EPERM: NO_PERMISSION,
  EROFS: 'the drive is read-only. Choose another drive',
  EFBIG: 'the drive does not take so large a file. Choose another drive, or a lower resolution',
  EBUSY: 'another program has it open. Close it there',
  EISDIR: 'it is a folder',
  ENOTDIR: 'part of that path is a file, not a folder',
  ELOOP: 'it is a link that leads back to itself',
  ENAMETOOLONG: 'the name is too long',
  EIO: 'the drive failed, or was disconnected',
};
const MISSING = { read: 'there is no such file', write: 'its folder does not exist' };

/** A failed file operation, as one line for the user. */
export function fileError(error: unknown, verb: 'read' | 'write', path: string): Error {
  if (isWorded(error)) return error;
  const { code = '', errno = 0 } = error as NodeJS.ErrnoException;
  const known = code === 'ENOENT' ? MISSING[verb] : CAUSES[code];
  const why = known ?? getSystemErrorMap().get(errno)?.[1] ?? messageOf(error);
  return new CommandError(`Cannot ${verb} "${path}": ${why}.`, { cause: error });
}
