import { ReelError } from '../core/errors';
import { isSameRecording, type SourceFile, type Sources } from '../core/source';
import type { MediaEngine } from '../media/engine';
import type { BlobStore } from '../store/feature-cache';

/** Whether the file's address still leads to the video that it led to when it was chosen. */
export async function isUnchanged(engine: MediaEngine, file: SourceFile): Promise<boolean> {
  const found = await engine.probe(file.uri).catch(() => null);
  return found !== null && isSameRecording(found, file);
}

export async function checkUnchanged(engine: MediaEngine, sources: Sources): Promise<void> {
  for (const file of sources) {
    if (await isUnchanged(engine, file)) continue;
    throw new ReelError(
      'sourceMissing',
      `"${file.name}" has been moved, changed or deleted. Your edits are safe. Relink it to carry on.`,
    );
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
    if (!written.length) return;
    await checkUnchanged(engine, sources).catch(async (error: unknown) => {
      // There is no telling when the file changed. An empty chunk counts as absent.
      await Promise.allSettled(written.map((key) => cache.write(key, new Uint8Array())));
      throw error;
    });
  };
  await checkUnchanged(engine, sources);
  return work({ engine, cache: watched }).finally(checkAgain);
}
