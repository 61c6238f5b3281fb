import { handleOf, privateFolder, type FileHandle } from './handles';

const STAGED = 'staged:';

/** Where there is no save dialog, a reel is written to the app's own storage and then downloaded. */
export const stagingFolder = (): Promise<FileSystemDirectoryHandle> => privateFolder('reels');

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

/** The file behind a target's `uri`. */
export async function openTarget(uri: string): Promise<FileHandle> {
  const name = stagedName(uri);
  const handle = name
    ? await (await stagingFolder()).getFileHandle(name, { create: true })
    : await handleOf(uri);
  if (!handle) throw new Error('The file chosen for the reel is no longer known.');
  return handle;
}
