import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ReelError } from '../../../core/errors';
import type { Message } from '../../../core/messages';
import { asReelError } from '../../../media/phone/failures';

/** Null if the user closed the dialog. Any other failure is worded as `otherwise`, or a full disk. */
export async function unlessDismissed<T>(
  dialog: Promise<T>,
  otherwise: Message,
): Promise<T | null> {
  try {
    return await dialog;
  } catch (cause) {
    if (isErrorWithCode(cause) && cause.code === errorCodes.OPERATION_CANCELED) return null;
    const error = asReelError(cause);
    throw error.code === 'codec' ? new ReelError('invalid', otherwise, { cause }) : error;
  }
}

/** For tidying up, where a failure leaves nothing for the user to do. */
export function deleteQuietly(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // It is gone already, or will go with the next attempt.
  }
}

export const uniqueName = (): string =>
  `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 10)}`;

/** A file that does not exist yet, alone in a cache folder that is emptied of all but `inUse`. */
export function scratchFile(
  folderName: string,
  name: string,
  inUse: readonly { uri: string }[] = [],
): File {
  const all = new Directory(Paths.cache, folderName);
  const spared = inUse.map(({ uri }) => new File(uri).parentDirectory.name);
  for (const entry of all.exists ? all.list() : []) {
    if (!spared.includes(entry.name)) deleteQuietly(entry);
  }
  // Its own folder lets it keep the name that the dialog and the share sheet show.
  const folder = new Directory(all, uniqueName());
  folder.create({ intermediates: true });
  return new File(folder, name.replace(/\//g, '-'));
}
