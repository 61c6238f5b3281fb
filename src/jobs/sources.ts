import { ReelError } from '../core/errors';
import { LIMITS } from '../core/limits';
import { durationOf, isSameRecording, type SourceFile, type Sources } from '../core/source';
import type { MediaEngine } from '../media/engine';

export interface NamedFile {
  readonly uri: string;
  readonly name: string;
}

/** Probes the parts of one match, keeping their order. */
export async function openSources(
  engine: MediaEngine,
  files: readonly NamedFile[],
): Promise<Sources> {
  if (files.length > LIMITS.files) {
    throw new ReelError('invalid', `A match can have at most ${LIMITS.files} files.`);
  }
  const opened: SourceFile[] = [];
  for (const { uri, name } of files) {
    const file = { ...(await engine.probe(uri)), uri, name };
    const twin = opened.find((other) => isSameRecording(other, file));
    if (twin) throw new ReelError('invalid', `"${twin.name}" and "${name}" are the same video.`);
    opened.push(file);
  }
  const [first, ...rest] = opened;
  if (!first) throw new ReelError('invalid', 'Choose at least one video.');
  if (durationOf([first, ...rest]) > LIMITS.durationMs) {
    const hours = LIMITS.durationMs / 3_600_000;
    throw new ReelError('invalid', `A match can be at most ${hours} hours long.`);
  }
  return [first, ...rest];
}
