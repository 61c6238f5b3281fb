import { messageOf, ReelError } from '../../core/errors';

/** Node's codes and browsers' names for a full disk or a spent quota. */
const NO_SPACE = ['ENOSPC', 'EDQUOT', 'QuotaExceededError'];

/** Runs a step of writing the reel's file, and words its failure for the user. */
export async function writing<T>(step: () => T | Promise<T>): Promise<T> {
  try {
    return await step();
  } catch (cause) {
    const { code, name } = cause as { code?: unknown; name?: unknown };
    const fail = (kind: 'noSpace' | 'invalid', message: string): ReelError =>
      new ReelError(kind, message, { cause });
    if (NO_SPACE.some((known) => known === code || known === name)) {
      throw fail(
        'noSpace',
        'The disk filled up while the reel was being written. Free some space, or choose a lower resolution.',
      );
    }
    if (code === 'EFBIG') {
      throw fail(
        'noSpace',
        'The reel is larger than any file that this disk can hold. Save it somewhere else.',
      );
    }
    throw fail(
      'invalid',
      `The reel cannot be written there (${messageOf(cause)}). Save it somewhere else.`,
    );
  }
}
