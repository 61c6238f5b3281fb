import type { OutputFile } from '../../../media/browser/output-file';
import { handleOf, privateFolder, type FileHandle } from './handles';

const STAGED = 'staged:';
const STAGING_FOLDER = 'reels';

/** Where there is no save dialog, a reel is written to the app's own storage and then downloaded. */
export const stagingFolder = (): Promise<FileSystemDirectoryHandle> =>
  privateFolder(STAGING_FOLDER);

export const newStagedUri = (): string => `${STAGED}${crypto.randomUUID()}`;

export const stagedName = (uri: string): string | null =>
  uri.startsWith(STAGED) ? uri.slice(STAGED.length) : null;

const DOWNLOAD_MS = 3_600_000;

/** Frees the room of reels whose downloads are long over. */
export async function dropDownloadedReels(): Promise<void> {
  const folder = await stagingFolder();
  for await (const entry of folder.values()) {
    const writtenAt = entry.kind === 'file' ? (await entry.getFile()).lastModified : Infinity;
    if (Date.now() - writtenAt > DOWNLOAD_MS) await folder.removeEntry(entry.name);
  }
}

const IN_FOLDER = /^(folder:[^/]+)\/(.+)$/s;

/** A file that is yet to be made, in a folder of the user's whose handle is kept under `folderKey`. */
export const uriInFolder = (folderKey: string, name: string): string => `${folderKey}/${name}`;

export const folderKeyOf = (uri: string): string | undefined => IN_FOLDER.exec(uri)?.[1];

/** The folder and the name of a target that no save dialog chose. */
export async function placeOf(
  uri: string,
): Promise<{ folder: FileSystemDirectoryHandle; name: string } | null> {
  const staged = stagedName(uri);
  if (staged) return { folder: await stagingFolder(), name: staged };
  const [, key, name] = IN_FOLDER.exec(uri) ?? [];
  const folder = key && ((await handleOf(key)) as FileSystemHandle | undefined);
  return folder && name ? { folder: folder as FileSystemDirectoryHandle, name } : null;
}

/** The file behind a target's `uri`. */
export async function openTarget(uri: string): Promise<FileHandle> {
  const place = await placeOf(uri);
  const handle = await (place?.folder.getFileHandle(place.name, { create: true }) ?? handleOf(uri));
  if (!handle) throw new Error('The file chosen for the reel is no longer known.');
  return handle;
}

/** The same, as the engine's worker can take it. */
export async function outputFileOf(uri: string): Promise<OutputFile> {
  const name = stagedName(uri);
  return name ? { folder: STAGING_FOLDER, name } : openTarget(uri);
}

const TO_WRITE = { mode: 'readwrite' } as const;

interface Guarded {
  queryPermission?(access: typeof TO_WRITE): Promise<PermissionState>;
  requestPermission?(access: typeof TO_WRITE): Promise<PermissionState>;
}

/** The files of a folder are allowed all at once, by way of the folder. */
const guardOf = async (uri: string): Promise<Guarded | undefined> =>
  stagedName(uri) ? undefined : handleOf(folderKeyOf(uri) ?? uri);

export async function isTargetLocked(uri: string): Promise<boolean> {
  const state = await (await guardOf(uri))?.queryPermission?.(TO_WRITE).catch(() => undefined);
  return state !== undefined && state !== 'granted';
}

export async function unlockTarget(uri: string): Promise<void> {
  await (await guardOf(uri))?.requestPermission?.(TO_WRITE).catch(() => undefined);
}
