import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chmod, open, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { messageOf } from '../../core/errors';
import type { ExportTarget } from '../../jobs/export';
import { CommandError, fileError } from '../errors';
import { report } from '../process/supervised';
import { note } from '../terminal';
import { freePath } from './paths';
import type { Output } from './plan';
import { contentOf, keepReceipt } from './receipts';

/**
 * Removes `path` as soon as this process has ended, however it ends. The supervisor would do so too,
 * but may be killed along with it; so a small process outside their group waits for our pipe to close.
 */
function removeAtDeath(path: string): () => void {
  report({ type: 'partialFile', path });
  const script = `process.stdin.on('close', () => fs.rmSync(process.argv[1], { force: true })).resume()`;
  const guard = spawn(process.execPath, ['-e', script, path], {
    detached: true,
    windowsHide: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  guard.unref();
  return () => guard.kill();
}

/** A hidden name in `folder`, from which a whole file can be moved into place in one step. */
export const partialPathIn = (folder: string): string =>
  join(folder, `.volleyreel-${randomUUID()}.partial`);

async function moveIntoPlace(partial: string, output: Output): Promise<void> {
  const { path, destination, kind, madeFrom } = output;
  // Without this, a power cut could leave an empty file where the old one was.
  const file = await open(partial, 'r+');
  await file.sync().finally(() => file.close());
  const receipt = { kind, madeFrom, ...(await contentOf(partial)) };
  // A file that its owner made private stays so. Some drives have no permissions to keep.
  await stat(destination)
    .then(({ mode }) => chmod(partial, mode))
    .catch(() => undefined);

  const place = (await output.isStillFree()) ? destination : freePath(destination);
  await rename(partial, place);
  await keepReceipt(place, receipt).catch((error: unknown) =>
    note(`Replacing "${path}" next time will need --force. ${messageOf(error)}`),
  );
  if (place === destination) return;
  throw new CommandError(
    `Something else wrote "${path}" meanwhile, so it was left as it is. The new file is "${place}".`,
  );
}

/** A hidden file beside the output that takes its place only once it is whole. */
export function openTarget(output: Output): ExportTarget {
  const guarded = <T>(work: Promise<T>): Promise<T> =>
    work.catch((error: unknown) => Promise.reject(fileError(error, 'write', output.path)));
  const folder = dirname(output.destination);
  const uri = partialPathIn(folder);
  const release = removeAtDeath(uri);
  return {
    uri,
    async freeBytes() {
      const { bavail, bsize, blocks } = await guarded(statfs(folder));
      // Some network and cloud folders report no size at all.
      return blocks ? bavail * bsize : null;
    },
    finish: () => guarded(moveIntoPlace(uri, output).then(release)),
    discard: () => rm(uri, { force: true }).finally(release),
  };
}

/** Has `write` fill a new file, which then becomes the output. */
export async function writeOutput<T>(
  output: Output,
  write: (uri: string) => Promise<T>,
): Promise<T> {
  const target = openTarget(output);
  try {
    const result = await write(target.uri);
    await target.finish();
    return result;
  } catch (error) {
    await target.discard();
    throw fileError(error, 'write', output.path);
  }
}

export const writeText = (output: Output, text: string): Promise<void> =>
  writeOutput(output, (uri) => writeFile(uri, text));
