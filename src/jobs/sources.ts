import { skippedAsProxy, skippedByName } from '../core/companion-files';
import { ReelError } from '../core/errors';
import { LIMITS } from '../core/limits';
import { word, type Message } from '../core/messages';
import { durationOf, isSameRecording, type SourceFile, type Sources } from '../core/source';
import type { MediaEngine } from '../media/engine';

export interface NamedFile {
  readonly uri: string;
  readonly name: string;
}

export interface OpenedFiles {
  /** In the order given. */
  readonly videos: readonly SourceFile[];
  /** A sentence for each proxy, thumbnail or the like that was left out. */
  readonly skipped: readonly string[];
  readonly failed: readonly { readonly file: NamedFile; readonly error: unknown }[];
}

/** Probes what the user selected. A file that cannot be opened does not stop the others. */
export async function openFiles(
  engine: MediaEngine,
  files: readonly NamedFile[],
): Promise<OpenedFiles> {
  const skipped: string[] = [];
  const isKept = (skipNote: Message | null): boolean => {
    if (skipNote) skipped.push(word(skipNote));
    return !skipNote;
  };
  const probed: SourceFile[] = [];
  const failed: OpenedFiles['failed'][number][] = [];
  for (const file of files.filter((each) => isKept(skippedByName(each, files)))) {
    try {
      probed.push({ ...(await engine.probe(file.uri)), uri: file.uri, name: file.name });
    } catch (error) {
      failed.push({ file, error });
    }
  }
  const videos = probed.filter((file) => isKept(skippedAsProxy(file, probed)));
  return { videos, skipped, failed };
}

export function checkFileCount(count: number): void {
  if (count <= LIMITS.files) return;
  throw new ReelError('invalid', { id: 'tooManyFiles', count });
}

/** Refuses videos that cannot be the parts of one match. */
export function asMatch(videos: readonly SourceFile[]): Sources {
  const [first, ...rest] = videos;
  if (!first) throw new ReelError('invalid', { id: 'noVideoChosen' });
  checkFileCount(videos.length);
  for (const [index, file] of videos.entries()) {
    const twin = videos.slice(0, index).find((other) => isSameRecording(other, file));
    if (twin) {
      throw new ReelError('invalid', { id: 'sameVideoTwice', first: twin.name, second: file.name });
    }
  }
  if (durationOf([first, ...rest]) > LIMITS.durationMs) {
    throw new ReelError('invalid', { id: 'matchTooLong' });
  }
  return [first, ...rest];
}

/** Probes the parts of one match, keeping their order. Every one of them must open. */
export async function openSources(
  engine: MediaEngine,
  files: readonly NamedFile[],
): Promise<Sources> {
  const { videos, failed } = await openFiles(engine, files);
  if (failed[0]) throw failed[0].error;
  return asMatch(videos);
}
