import { emptyFolder, privateFolder, writeFile } from './browser/handles';
import type { FeatureStore } from './contract';

const folder = (): Promise<FileSystemDirectoryHandle> => privateFolder('features');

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
    await writeFile(await (await folder()).getFileHandle(key, { create: true }), bytes.slice());
  },

  async size() {
    let bytes = 0;
    for await (const entry of (await folder()).values()) {
      if (entry.kind === 'file') bytes += (await entry.getFile()).size;
    }
    return bytes;
  },

  clear: async () => emptyFolder(await folder()),
};
