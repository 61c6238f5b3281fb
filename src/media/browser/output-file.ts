import type { ReelFile } from '../export/platform';
import { writing } from '../export/write-failure';

/** A file in the storage that the browser keeps for this app. Safari cannot post its handle to a worker. */
export interface PrivateFile {
  readonly folder: string;
  readonly name: string;
}

/** A handle stands for a file that the user chose, which only Chromium offers. */
export type OutputFile = PrivateFile | FileSystemFileHandle;

/** TypeScript has these only in its library for workers, which cannot be loaded beside the DOM's. */
interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{
    write(data: Uint8Array, options: { at: number }): number;
    truncate(size: number): void;
    flush(): void;
    close(): void;
  }>;
}

/** Writes in place, in the way that the database does, and so in every browser where the app starts. */
async function openPrivateFile({ folder, name }: PrivateFile): Promise<ReelFile> {
  const root = await navigator.storage.getDirectory();
  const parent = await root.getDirectoryHandle(folder, { create: true });
  const handle = (await parent.getFileHandle(name, { create: true })) as WorkerFileHandle;
  const access = await handle.createSyncAccessHandle();
  access.truncate(0);
  return {
    write: ({ data, position }) =>
      writing(() => {
        if (access.write(data, { at: position }) === data.length) return;
        throw new DOMException('Only a part was written.', 'QuotaExceededError');
      }),
    close: () =>
      writing(() => {
        access.flush();
        access.close();
      }),
    async abandon() {
      try {
        access.truncate(0);
      } finally {
        access.close();
      }
    },
  };
}

async function openChosenFile(handle: FileSystemFileHandle): Promise<ReelFile> {
  const stream = await handle.createWritable();
  return {
    write: (chunk) => writing(() => stream.write(chunk)),
    close: () => writing(() => stream.close()),
    abandon: () => stream.abort(),
  };
}

/** Only in a worker. */
export const openOutputFile = (file: OutputFile): Promise<ReelFile> =>
  writing(() => ('folder' in file ? openPrivateFile(file) : openChosenFile(file)));

/** Only in a worker. */
export async function writeWholeFile(
  file: OutputFile,
  data: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const output = await openOutputFile(file);
  try {
    await output.write({ type: 'write', position: 0, data });
    await output.close();
  } catch (error) {
    await output.abandon();
    throw error;
  }
}
