import envPaths from 'env-paths';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { BlobStore } from '../store/feature-cache';
import { fileError } from './file-errors';

/** Features in the system's cache folder. A torn write fails its checksum and is made again. */
export function diskCache(
  folder = process.env.VOLLEYREEL_CACHE || envPaths('volleyreel', { suffix: '' }).cache,
): BlobStore {
  return {
    read: (key) => readFile(join(folder, key)).catch(() => null),
    async write(key, bytes) {
      try {
        await mkdir(folder, { recursive: true, mode: 0o700 });
        await writeFile(join(folder, key), bytes);
      } catch (error) {
        throw fileError(error, 'write', folder);
      }
    },
  };
}
