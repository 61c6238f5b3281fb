import envPaths from 'env-paths';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { BlobStore } from './feature-cache';

export const cacheFolder = (): string =>
  process.env.VOLLEYREEL_CACHE || envPaths('volleyreel', { suffix: '' }).cache;

/** Features in a folder, for Node. A torn write fails its checksum and is made again. */
export const diskCache = (folder = cacheFolder()): BlobStore => ({
  read: (key) => readFile(join(folder, key)).catch(() => null),
  async write(key, bytes) {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(join(folder, key), bytes);
  },
});
