import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { constants } from 'node:fs';
import { access, open, realpath, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { ReelError } from '../core/errors';
import type { ExportTarget } from '../jobs/export';
import { fileError } from './file-errors';

/** What tells one file from another, through links and through names that differ only in case. */
async function identify(path: string): Promise<string | null> {
  const stats = await stat(path, { bigint: true }).catch(() => null);
  return stats && `${stats.dev}:${stats.ino}`;
}

/** The real place that `path` names, so that writing to a link changes what the link points at. */
const destinationOf = (path: string): Promise<string> =>
  realpath(path).catch(async () => join(await realpath(dirname(path)), basename(path)));

/** Refuses, before any work is done, outputs that cannot be written or would destroy an input. */
export async function checkOutputs(
  outputs: readonly string[],
  inputs: readonly string[],
): Promise<void> {
  const inputIds = new Set(await Promise.all(inputs.map(identify)));
  const destinations = new Set<string>();
  for (const path of outputs) {
    const refuse = (why: string): ReelError =>
      new ReelError('invalid', `Cannot write "${path}": ${why}.`);
    try {
      const existing = await stat(path).catch(() => null);
      if (existing && inputIds.has(await identify(path))) {
        throw refuse('it is one of the input files. Choose another name');
      }
      if (existing ? !existing.isFile() : /(^|[\\/])$/.test(path)) {
        throw refuse('that is not the name of an ordinary file');
      }
      const destination = await destinationOf(path);
      if (destinations.has(destination)) throw refuse('it is named for two outputs');
      destinations.add(destination);
      await access(dirname(destination), constants.W_OK);
      if (existing) await access(destination, constants.W_OK);
    } catch (error) {
      throw fileError(error, 'write', path);
    }
  }
}

/**
 * Removes `path` as soon as this process has ended, however it ends. A process that is killed
 * outright cannot clean up after itself, so a small one of its own waits for our pipe to close.
 */
function removeAtDeath(path: string): () => void {
  const script = `process.stdin.on('close', () => fs.rmSync(process.argv[1], { force: true })).resume()`;
  const guard = spawn(process.execPath, ['-e', script, path], {
    detached: true,
    windowsHide: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  guard.unref();
  return () => guard.kill();
}

/** A hidden file beside `path` that takes its place, in one step, only once it is whole. */
export async function openTarget(path: string): Promise<ExportTarget> {
  const guarded = <T>(work: Promise<T>): Promise<T> =>
    work.catch((error: unknown) => Promise.reject(fileError(error, 'write', path)));
  const destination = await guarded(destinationOf(path));
  const uri = join(dirname(destination), `.volleyreel-${randomUUID()}.partial`);
  const release = removeAtDeath(uri);

  const replace = async (): Promise<void> => {
    // Without this, a power cut could leave an empty file where the old one was.
    const file = await open(uri, 'r+');
    await file.sync().finally(() => file.close());
    await rename(uri, destination);
    release();
  };
  return {
    uri,
    async freeBytes() {
      const { bavail, bsize, blocks } = await guarded(statfs(dirname(destination)));
      // Some network and cloud folders report no size at all.
      return blocks ? bavail * bsize : null;
    },
    finish: () => guarded(replace()),
    discard: () => rm(uri, { force: true }).finally(release),
  };
}

/** Has `write` fill a new file, which then replaces `path`. */
export async function writeOutput<T>(path: string, write: (uri: string) => Promise<T>): Promise<T> {
  const target = await openTarget(path);
  try {
    const result = await write(target.uri);
    await target.finish();
    return result;
  } catch (error) {
    await target.discard();
    throw fileError(error, 'write', path);
  }
}

export const writeText = (path: string, text: string): Promise<void> =>
  writeOutput(path, (uri) => writeFile(uri, text));
