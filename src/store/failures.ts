import { messageOf, ReelError } from '../core/errors';

// SQLite's result codes reach JavaScript only inside the message, as a number or in its own words.
// A browser whose storage is full reports a failed write, or a file that cannot be opened.
const NO_ROOM = /code:? (10|13|14)\b|disk is full|disk I\/O error|unable to open database/i;
const DAMAGED = /code:? (11|26)\b|disk image is malformed|not a database/i;

/** Throws what the database threw, in a user's words. */
export function throwWorded(cause: unknown): never {
  if (cause instanceof ReelError) throw cause;
  const message = messageOf(cause);
  if (NO_ROOM.test(message)) {
    throw new ReelError('noSpace', { id: 'databaseFull' }, { cause });
  }
  if (DAMAGED.test(message)) {
    throw new ReelError('badFile', { id: 'databaseDamaged' }, { cause });
  }
  throw cause;
}
