import { inRecordingOrder, tellsOrder } from '../../../core/recording-order';
import type { SourceFile } from '../../../core/source';
import { asMatch, openFiles, type NamedFile } from '../../../jobs/sources';
import type { MediaEngine } from '../../../media/engine';
import { explain } from '../../state/notices';

export interface AddedParts {
  readonly files: readonly SourceFile[];
  /** Why each file that could not be used was left out. */
  readonly problems: readonly string[];
  /** What else was done to the choice: cameras' small copies skipped, or the order changed. */
  readonly notes: readonly string[];
}

/** Words a failure so that it names its file, of several that may have been picked. */
function problemWith({ name }: NamedFile, error: unknown): string {
  const words = explain(error);
  return words.includes(name) ? words : `"${name}": ${words}`;
}

/** Adds those of `picked` that can be parts of the match. One that cannot never costs the others. */
export async function addParts(
  engine: MediaEngine,
  chosen: readonly SourceFile[],
  picked: readonly NamedFile[],
  { keepOrder }: { readonly keepOrder: boolean },
): Promise<AddedParts> {
  const { videos, skipped, failed } = await openFiles(engine, [...chosen, ...picked]);
  const problems = failed.map(({ file, error }) => problemWith(file, error));
  const usable: SourceFile[] = [];
  for (const video of videos) {
    try {
      asMatch([...usable, video]);
      usable.push(video);
    } catch (error) {
      problems.push(problemWith(video, error));
    }
  }
  const files = keepOrder ? usable : inRecordingOrder(usable);
  const notes = [...skipped];
  if (!keepOrder && !tellsOrder(files))
    notes.push('These files do not tell their order. Check it.');
  else if (files.some((file, index) => file !== usable[index])) {
    notes.push('The parts were put in recording order.');
  }
  return { files, problems, notes };
}
