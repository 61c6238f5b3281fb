import { getSystemErrorMap } from 'node:util';
import { messageOf, ReelError } from '../core/errors';

/** A failed file operation in the system's own words, such as "permission denied". */
export function fileError(error: unknown, verb: 'read' | 'write', path: string): ReelError {
  if (error instanceof ReelError) return error;
  const { code, errno } = error as NodeJS.ErrnoException;
  const why = getSystemErrorMap().get(errno ?? 0)?.[1] ?? messageOf(error);
  const kind = code === 'ENOSPC' || code === 'EDQUOT' ? 'noSpace' : 'invalid';
  return new ReelError(kind, `Cannot ${verb} "${path}": ${why}.`, { cause: error });
}
