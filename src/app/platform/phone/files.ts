import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ReelError } from '../../../core/errors';
import type { Message } from '../../../core/messages';
import { asReelError } from '../../../media/phone/failures';

/** What the document picker's dialogs, and expo-file-system's for folders, reject with when closed. */
const DISMISSED: readonly string[] = [errorCodes.OPERATION_CANCELED, 'ERR_PICKER_CANCELLED'];

/** Words a failure as a full disk, if it is one, and else as `otherwise`. */
export function asFileError(cause: unknown, otherwise: Message): ReelError {
  const error = asReelError(cause);
  const isWorded = error.code === 'noSpace' || error === cause;
  return isWorded ? error : new ReelError('invalid', otherwise, { cause });
}

/** Null if the user closed the dialog. */
export async function unlessDismissed<T>(
  dialog: Promise<T>,
  otherwise: Message,
): Promise<T | null> {
  try {
    return await dialog;
  } catch (cause) {
    if (isErrorWithCode(cause) && DISMISSED.includes(cause.code)) return null;
    throw asFileError(cause, otherwise);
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

/**
 * A name that can stand in a file's URI. expo-file-system leaves brackets, bars and carets unescaped,
 * and on Android then throws at every use of the file.
 */
const scratchName = (name: string): string =>
  name
    .replace(/\[/g, '(')
    .replace(/\]/g, ')')
    .replace(/[/\\|^]/g, '-');

/** A cache folder, emptied of all but the files `inUse`. */
export function scratchFolder(name: string, inUse: readonly { uri: string }[] = []): Directory {
  const all = new Directory(Paths.cache, name);
  const spared = inUse.map(({ uri }) => new File(uri).parentDirectory.name);
  for (const entry of all.exists ? all.list() : []) {
    if (!spared.includes(entry.name)) deleteQuietly(entry);
  }
  return all;
}

/** A file that does not exist yet. In a folder of its own, it keeps the name that a share sheet shows. */
export function scratchFile(scratch: Directory, name: string): File {
  const folder = new Directory(scratch, uniqueName());
  folder.create({ intermediates: true });
  return new File(folder, scratchName(name));
}
