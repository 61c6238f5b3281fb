import { Directory, File, Paths } from 'expo-file-system';
import type { PickedRecording } from '../contract';
import { deleteQuietly, uniqueName } from './files';

/* A video from Photos or from another app is only lent, so the app keeps a copy of its own. */

const SCHEME = 'copy:';

export const copiesFolder = (): Directory => new Directory(Paths.document, 'recordings');

export const uriOfCopy = ({ name }: { name: string }): string => `${SCHEME}${name}`;

export const copyAt = (uri: string): File | null =>
  uri.startsWith(SCHEME) ? new File(copiesFolder(), uri.slice(SCHEME.length)) : null;

/** Makes a copy with `fill`. It keeps the extension of `fileName`, by which iOS knows its format. */
export async function keepCopy(
  name: string,
  fileName: string,
  fill: (copy: File) => Promise<unknown>,
): Promise<PickedRecording> {
  const extension = /\.\w{1,8}$/.exec(fileName)?.[0] ?? '';
  const copy = new File(copiesFolder(), `${uniqueName()}${extension}`);
  try {
    copiesFolder().create({ idempotent: true });
    await fill(copy);
  } catch (error) {
    deleteQuietly(copy);
    throw error;
  }
  return { uri: uriOfCopy(copy), name, copied: true };
}
