import { existsSync } from 'node:fs';
import { readlink, realpath, stat } from 'node:fs/promises';
import { basename, dirname, join, parse, resolve } from 'node:path';

/** What tells one file from another, through links and through names that differ only in case. */
export async function identify(path: string): Promise<string | null> {
  const stats = await stat(path, { bigint: true }).catch(() => null);
  return stats && `${stats.dev}:${stats.ino}`;
}

/** The real place that `path` names. Writing to a link fills what it points at, and keeps the link. */
export async function destinationOf(path: string): Promise<string> {
  try {
    return await realpath(path);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    const folder = await realpath(dirname(path));
    const linked = await readlink(path).catch(() => null);
    return linked === null ? join(folder, basename(path)) : destinationOf(resolve(folder, linked));
  }
}

/** The first of reel.mp4, reel-2.mp4, reel-3.mp4 and so on that neither exists nor is reserved. */
export function freePath(path: string, isReserved = (_path: string): boolean => false): string {
  const { dir, name, ext } = parse(path);
  for (let count = 1; ; count++) {
    const candidate = join(dir, `${name}${count > 1 ? `-${count}` : ''}${ext}`);
    if (!existsSync(candidate) && !isReserved(candidate)) return candidate;
  }
}
