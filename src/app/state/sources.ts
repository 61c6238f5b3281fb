import { ReelError } from '../../core/errors';
import { formatBytes } from '../../core/format';
import { isSameRecording, type SourceFile, type Sources } from '../../core/source';
import { isSwapped } from '../../jobs/unchanged-sources';
import type { Access, PickedRecording } from '../platform/contract';
import { engine } from '../platform/engine';
import { recordings } from '../platform/recordings';
import { notify } from './notices';
import { currentProject, record } from './project';
import { library } from './saving';

/** The files of a project that came from a project file have no address until they are relinked. */
const accessTo = async ({ uri }: SourceFile): Promise<Access> =>
  uri ? recordings.access(uri) : 'locked';

/** The worst of a match's files. */
export async function accessToAll(sources: Sources): Promise<Access> {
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
export async function unlockAll(sources: Sources): Promise<void> {
  for (const file of sources) {
    if (file.uri && (await accessTo(file)) === 'locked') await recordings.unlock(file.uri);
  }
}

export const describeCopy = (bytes: number): string =>
  `Photos hands over a copy, which takes ${formatBytes(bytes)} on this phone. It is deleted with the project.`;

/** Lets go of those of `files` that no stored project uses. */
export async function releaseUnused(files: readonly { uri: string }[]): Promise<void> {
  const projects = await library().listProjects();
  const used = new Set(projects.flatMap(({ sources }) => sources.map((file) => file.uri)));
  for (const { uri } of files) {
    if (uri && !used.has(uri)) await recordings.release(uri);
  }
}

async function relinkOne({ uri, name, copied }: PickedRecording): Promise<void> {
  const found = await engine.probe(uri);
  const { sources } = currentProject();
  if (!sources.some((file) => isSameRecording(file, found))) {
    throw new ReelError('invalid', { id: 'notProjectsRecording', name });
  }
  // The stored modified time stays: it is part of the key to the cached analysis.
  // What can be decoded depends on the device, so that is taken anew.
  const { hasSound, notes } = found;
  const linked = (file: SourceFile): SourceFile =>
    isSameRecording(file, found) ? { ...file, uri, name, hasSound, notes } : file;
  const [first, ...rest] = sources;
  record({ sources: [linked(first), ...rest.map(linked)] });
  if (copied) notify(describeCopy(found.size));
}

/** Puts each picked file in the place of the open project's file that has the same content. */
export async function relink(picked: readonly PickedRecording[]): Promise<void> {
  const before = currentProject().sources;
  const refusals: unknown[] = [];
  for (const file of picked) await relinkOne(file).catch((error) => refusals.push(error));
  await releaseUnused([...before, ...picked]);
  if (refusals.length) throw refusals[0];
}
