import { i18n } from '../../../core/i18n';
import { word } from '../../../core/messages';
import { inRecordingOrder, tellsOrder } from '../../../core/recording-order';
import { isSameRecording, type SourceFile } from '../../../core/source';
import { openFiles, type NamedFile } from '../../../jobs/sources';
import type { MediaEngine } from '../../../media/engine';
import { explain } from '../../state/notices';

export interface AddedParts {
  readonly files: readonly SourceFile[];
  /** Why each file that could not be used was left out. */
  readonly problems: readonly string[];
  /** The files that were skipped on purpose, such as cameras' small copies. */
  readonly notes: readonly string[];
  /** What to know of their order, if they are the parts of one match. */
  readonly orderNote: string | null;
}

/** Words a failure so that it names its file, of several that may have been picked. */
function problemWith({ name }: NamedFile, error: unknown): string {
  const words = explain(error);
  return words.includes(name) ? words : `"${name}": ${words}`;
}

/** Adds those of `picked` that can be used. One that cannot never costs the others. */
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
    const twin = usable.find((other) => isSameRecording(other, video));
    if (twin) problems.push(word({ id: 'sameVideoTwice', first: twin.name, second: video.name }));
    else usable.push(video);
  }
  const files = keepOrder ? usable : inRecordingOrder(usable);
  let orderNote: string | null = null;
  if (!keepOrder && !tellsOrder(files)) {
    orderNote = i18n.t('These files do not tell their order. Check it.');
  } else if (files.some((file, index) => file !== usable[index])) {
    orderNote = i18n.t('The parts were put in recording order.');
  }
  return { files, problems, notes: skipped, orderNote };
}
