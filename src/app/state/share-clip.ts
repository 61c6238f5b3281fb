import { i18n } from '../../core/i18n';
import type { Project } from '../../core/project';
import { rallyNumbers } from '../../core/reel/entries';
import { CHAT_BYTES } from '../../core/reel/options';
import { specOf, type ReelSpec } from '../../core/reel/spec';
import type { JobControl } from '../../jobs/progress';
import { outputs } from '../platform/outputs';
import { targetsInUse } from './export-job';
import { reelNameFor } from './file-names';
import { aheadOfQueue } from './jobs';
import { useSettings } from './settings';
import { writeReels, type WrittenFile } from './write-reels';

/**
 * Writes one rally, small enough for a chat, into the app's own storage, without a dialog and
 * without waiting for the queue.
 */
export async function writeClip(
  project: Project,
  clipId: string,
  control: JobControl,
): Promise<WrittenFile> {
  const number = rallyNumbers(project).get(clipId);
  const ending = number
    ? i18n.t({ id: 'rally {number} (ends a file name)', message: 'rally {number}' }, { number })
    : i18n.t({ id: 'clip (ends a file name)', message: 'clip' });
  const name = reelNameFor(project.name, ending);
  const target = await (outputs.stageTarget ?? outputs.chooseTarget)(name, targetsInUse());
  if (!target) throw new Error('There is no place to write the clip to.');
  // A possible rally, or a removed clip, can be sent too.
  const clips = project.clips.map((clip) => (clip.id === clipId ? { ...clip, kept: true } : clip));
  const { scoreboardCorner: corner } = useSettings.getState();
  const spec: ReelSpec = {
    ...specOf(project, { resolution: '1080p', corner, maxBytes: CHAT_BYTES }),
    parts: [{ kind: 'rallies', projectId: project.id, clipIds: [clipId] }],
  };
  try {
    const [file] = await aheadOfQueue(() =>
      writeReels([{ ...project, clips }], [{ spec, target }], control),
    );
    if (!file) throw new Error('The clip was not written.');
    return file;
  } catch (error) {
    await outputs.discard(target);
    throw error;
  }
}
