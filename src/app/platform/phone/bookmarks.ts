import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { File, Paths } from 'expo-file-system';
import { deleteQuietly } from './files';
import { call } from './module';

/*
 * iOS finds a file again by its bookmark. When the file moves, the bookmark goes stale, and works
 * only for a while. A project keeps its first one for good, and the latest is stored beside it.
 */
const SCHEME = 'bookmark:';

export const uriOfBookmark = (base64: string): string => `${SCHEME}${base64}`;

export const isBookmark = (uri: string): boolean => uri.startsWith(SCHEME);

const renewalOf = (uri: string): File =>
  new File(Paths.document, 'bookmarks', bytesToHex(sha256(utf8ToBytes(uri))));

export async function locateBookmark(uri: string): Promise<string> {
  const renewal = renewalOf(uri);
  const latest = { uri: (renewal.exists && renewal.textSync()) || uri };
  const found = await call('locate', latest);
  const renewed = await call('renewedBookmark', latest);
  if (renewed) {
    try {
      renewal.create({ intermediates: true, overwrite: true });
      renewal.writeSync(renewed);
    } catch {
      // The disk is full. The first bookmark is tried, and renewed, next time.
      deleteQuietly(renewal);
    }
  }
  return found;
}

export const forgetBookmark = (uri: string): void => deleteQuietly(renewalOf(uri));
