import { hasCode, ReelError } from '../core/errors';
import { isSameRecording, type SourceFile, type Sources } from '../core/source';
import type { MediaEngine } from '../media/engine';
import type { BlobStore } from '../store/feature-cache';

/** Whether the file's address now leads to another video than when it was chosen. */
export const isSwapped = async (engine: MediaEngine, file: SourceFile): Promise<boolean> =>
  !isSameRecording(await engine.probe(file.uri), file);

const missing = ({ name }: SourceFile): ReelError =>
  new ReelError('sourceMissing', { id: 'sourceChanged', name });

export async function checkUnchanged(engine: MediaEngine, sources: Sources): Promise<void> {
  for (const file of sources) {
    const changed = await isSwapped(engine, file).catch((error: unknown) => {
      if (hasCode(error, 'sourceMissing') || hasCode(error, 'badFile')) return true;
      throw error;
    });
    if (changed) throw missing(file);
  }
}

/**
 * Runs work that caches the features of `sources`, which were probed some time ago. The cache goes
 * by what a file was then, so another video under its name must neither be analysed nor cached.
 */
export async function withUnchangedSources<T>(
  sources: Sources,
  { engine, cache }: { readonly engine: MediaEngine; readonly cache: BlobStore },
  work: (tools: { engine: MediaEngine; cache: BlobStore }) => Promise<T>,
): Promise<T> {
  const written: string[] = [];
  const watched: BlobStore = {
    read: (key) => cache.read(key),
    write(key, bytes) {
      written.push(key);
      return cache.write(key, bytes);
    },
  };
  const checkAgain = async (): Promise<void> => {
    for (const file of written.length ? sources : []) {
      // A probe that fails, as with a drive unplugged or a phone in the background, shows no swap.
      if (!(await isSwapped(engine, file).catch(() => false))) continue;
      // There is no telling when the file changed. An empty chunk counts as absent.
      await Promise.allSettled(written.map((key) => cache.write(key, new Uint8Array())));
      throw missing(file);
    }
  };
  await checkUnchanged(engine, sources);
  return work({ engine, cache: watched }).finally(checkAgain);
}
