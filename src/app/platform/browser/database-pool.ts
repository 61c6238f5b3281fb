import { privateFolder } from './handles';

const POOL_FOLDER = 'expo-sqlite';
const POOL_FILES = 6;

/**
 * In a browser, expo-sqlite keeps the database and its journal in a pool of files, which it makes
 * only while the folder is empty. A reload in the midst of that would leave too few, for good. The
 * library takes an empty file as a spare, so the missing ones are added here.
 */
export async function completeDatabasePool(): Promise<void> {
  const folder = await privateFolder(POOL_FOLDER);
  let count = 0;
  for await (const entry of folder.values()) if (entry.kind === 'file') count++;
  if (count === 0) return;
  for (; count < POOL_FILES; count++) {
    await folder.getFileHandle(crypto.randomUUID(), { create: true });
  }
}
