import { createStore, del, get, set } from 'idb-keyval';

/** The parts of the File System Access API that only Chromium has, and so TypeScript lacks. */
export interface FileHandle extends FileSystemFileHandle {
  queryPermission?(): Promise<PermissionState>;
  requestPermission?(): Promise<PermissionState>;
  remove?(): Promise<void>;
}

interface PickerOptions {
  readonly types: { description: string; accept: Record<string, string[]> }[];
  readonly multiple?: boolean;
  readonly suggestedName?: string;
}

export const pickers = window as {
  showOpenFilePicker?(options: PickerOptions): Promise<FileHandle[]>;
  showSaveFilePicker?(options: PickerOptions): Promise<FileHandle>;
};

export const isNamed = (error: unknown, name: string): boolean =>
  error instanceof Error && error.name === name;

/** Browsers report a dialog that the user closed as a failure. */
export async function unlessDismissed<T>(dialog: Promise<T>): Promise<T | null> {
  try {
    return await dialog;
  } catch (error) {
    if (isNamed(error, 'AbortError')) return null;
    throw error;
  }
}

export const newKey = (kind: string): string => `${kind}:${crypto.randomUUID()}`;

const stored = createStore('volleyreel', 'handles');
const live = new Map<string, FileHandle>();

/** Keeps a handle under a key that outlives the tab. */
export async function keepHandle(kind: string, handle: FileHandle): Promise<string> {
  const key = newKey(kind);
  live.set(key, handle);
  // Where handles cannot be stored, the file is asked for again next time.
  await set(key, handle, stored).catch(() => undefined);
  return key;
}

export async function handleOf(key: string): Promise<FileHandle | undefined> {
  const handle = live.get(key) ?? (await get<FileHandle>(key, stored).catch(() => undefined));
  if (handle) live.set(key, handle);
  return handle;
}

export async function dropHandle(key: string): Promise<void> {
  live.delete(key);
  await del(key, stored).catch(() => undefined);
}

/** A folder of the storage that the browser keeps for this app alone. */
export async function privateFolder(name: string): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

export async function emptyFolder(
  folder: FileSystemDirectoryHandle,
  spared: readonly string[] = [],
): Promise<void> {
  const names: string[] = [];
  for await (const name of folder.keys()) if (!spared.includes(name)) names.push(name);
  await Promise.all(names.map((name) => folder.removeEntry(name)));
}

export async function writeFile(handle: FileHandle, data: BlobPart): Promise<void> {
  const stream = await handle.createWritable();
  await stream.write(data);
  await stream.close();
}
