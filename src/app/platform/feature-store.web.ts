import { emptyFolder, privateFolder, writeFile } from './browser/handles';
import type { FeatureStore } from './contract';
import { engine } from './engine.web';

const FOLDER = 'features';
const folder = (): Promise<FileSystemDirectoryHandle> => privateFolder(FOLDER);

export const featureStore: FeatureStore = {
  async read(key) {
    try {
      const file = await (await (await folder()).getFileHandle(key)).getFile();
      return new Uint8Array(await file.arrayBuffer());
    } catch {
      // What cannot be read is made again, just like what is absent.
      return null;
    }
  },

  async write(key, bytes) {
    if (!('createWritable' in FileSystemFileHandle.prototype)) {
      return engine.writeFile({ folder: FOLDER, name: key }, bytes.slice());
    }
    await writeFile(await (await folder()).getFileHandle(key, { create: true }), bytes.slice());
  },

  async size() {
    let bytes = 0;
    // On a full disk the folder cannot be made, and a file can go while it is being counted.
    for await (const entry of (await folder().catch(() => null))?.values() ?? []) {
      if (entry.kind === 'file') bytes += (await entry.getFile().catch(() => null))?.size ?? 0;
    }
    return bytes;
  },

  clear: async () => emptyFolder(await folder()),
};
