import { messageOf, ReelError } from '../../core/errors';

/** Node's codes and browsers' names for a full disk or a spent quota. */
const NO_SPACE = ['ENOSPC', 'EDQUOT', 'QuotaExceededError'];

/** Runs a step of writing the reel's file, and words its failure for the user. */
export async function writing<T>(step: () => T | Promise<T>): Promise<T> {
  try {
    return await step();
  } catch (cause) {
    const { code, name } = cause as { code?: unknown; name?: unknown };
    if (NO_SPACE.some((known) => known === code || known === name)) {
      throw new ReelError('noSpace', { id: 'diskFilledUp' }, { cause });
    }
    if (code === 'EFBIG') throw new ReelError('noSpace', { id: 'reelTooLargeForDisk' }, { cause });
    throw new ReelError('invalid', { id: 'reelNotWritable', detail: messageOf(cause) }, { cause });
  }
}
