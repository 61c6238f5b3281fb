import { Directory, File, Paths } from 'expo-file-system';
import type { FeatureStore } from './contract';

/** Not in the cache folder, which the system empties unasked: analysing again takes minutes. */
const folder = (): Directory => new Directory(Paths.document, 'features');

export const featureStore: FeatureStore = {
  async read(key) {
    const file = new File(folder(), key);
    return file.exists ? file.bytes() : null;
  },

  async write(key, bytes) {
    folder().create({ idempotent: true });
    await new File(folder(), key).write(bytes);
  },

  size: async () => (folder().exists ? (folder().size ?? 0) : 0),

  async clear() {
    if (folder().exists) folder().delete();
  },
};
