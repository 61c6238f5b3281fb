import { ReelError } from '../../core/errors';
import { formatBytes } from '../../core/format';
import { i18n } from '../../core/i18n';
import { isSameRecording, type SourceFile } from '../../core/source';
import { isSwapped } from '../../jobs/unchanged-sources';
import type { Access, PickedRecording } from '../platform/contract';
import { engine } from '../platform/engine';
import { recordings } from '../platform/recordings';
import { notify } from './notices';
import { currentProject, recordFor } from './project';
import { listProjects, readProject } from './stored-projects';

/** The files of a project that came from a project file have no address until they are relinked. */
const accessTo = async ({ uri }: SourceFile): Promise<Access> =>
  uri ? recordings.access(uri) : 'locked';

/** The worst of a match's files. */
export async function accessToAll(sources: readonly SourceFile[]): Promise<Access> {
  const all = await Promise.all(sources.map(accessTo));
  return all.find((one) => one === 'missing') ?? all.find((one) => one === 'locked') ?? 'ready';
}

/** Slower than `accessTo`, but it also notices another video under the old name. */
export async function verify(file: SourceFile): Promise<Access> {
  const access = await accessTo(file);
  if (access !== 'ready') return access;
  return (await isSwapped(engine, file).catch(() => true)) ? 'missing' : 'ready';
}

/** One after the other, since each may put a question to the user. */
export async function unlockAll(sources: readonly SourceFile[]): Promise<void> {
  for (const file of sources) {
    if (file.uri && (await accessTo(file)) === 'locked') await recordings.unlock(file.uri);
  }
}

export const describeCopy = (bytes: number): string =>
  i18n.t(
    'Photos hands over a copy, which takes {size} on this phone. It is deleted with the project.',
    { size: formatBytes(bytes) },
  );

/** Lets go of those of `files` that no stored project uses. */
export async function releaseUnused(files: readonly { uri: string }[]): Promise<void> {
  const projects = await listProjects();
  const used = new Set(projects.flatMap(({ sources }) => sources.map((file) => file.uri)));
  for (const { uri } of files) {
    if (uri && !used.has(uri)) await recordings.release(uri);
  }
}

async function relinkOne(picked: PickedRecording, projectIds: readonly string[]): Promise<void> {
  const { uri, name, copied } = picked;
  const found = await engine.probe(uri);
  const owners = (await listProjects()).filter(({ sources }) =>
    sources.some((file) => isSameRecording(file, found)),
  );
  if (!owners.some(({ id }) => projectIds.includes(id))) {
    throw new ReelError('invalid', { id: 'notProjectsRecording', name });
  }
  // The stored modified time stays: it is part of the key to the cached analysis.
  // What can be decoded depends on the device, so that is taken anew.
  const { hasSound, notes } = found;
  const linked = (file: SourceFile): SourceFile =>
    isSameRecording(file, found) ? { ...file, uri, name, hasSound, notes } : file;
  for (const { id, sources } of owners) {
    // Duplicates, and the matches of one long recording, have lost the same file.
    if (!projectIds.includes(id) && (await accessToAll(sources)) === 'ready') continue;
    const [first, ...rest] = (await readProject(id)).sources;
    await recordFor(id, { sources: [linked(first), ...rest.map(linked)] });
  }
  if (copied) notify(describeCopy(found.size));
}

/** Puts each picked file in the place of the file with the same content in the given projects. */
export async function relink(
  picked: readonly PickedRecording[],
  projectIds: readonly string[] = [currentProject().id],
): Promise<void> {
  const before = (await listProjects()).flatMap(({ sources }) => sources);
  const refusals: unknown[] = [];
  for (const file of picked) {
    await relinkOne(file, projectIds).catch((error: unknown) => refusals.push(error));
  }
  await releaseUnused([...before, ...picked]);
  if (refusals.length) throw refusals[0];
}
