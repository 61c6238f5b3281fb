import { z } from 'zod';
import { projectNameSchema, type Clip, type Project } from '../project';
import { rallyNumbers } from '../reel/entries';
import { reelOptionsSchema } from '../reel/options';
import { rallyPickSchema } from '../reel/spec';
import { titleSchema } from '../reel/title';
import { playSpan } from '../timeline/clip';

/** A rally of some match. It remembers enough to be found after re-analysis, and named once it is gone. */
const savedPickSchema = rallyPickSchema.extend({
  /** When the ball was in play, on the match's clock. */
  startMs: z.int(),
  endMs: z.int(),
  projectName: z.string(),
  number: z.int(),
  /** It stays in the list, but not in the video. */
  unticked: z.boolean().default(false),
});
export type SavedPick = Readonly<z.infer<typeof savedPickSchema>>;

/** How rallies are made into a video. Export and a saved reel offer the same. */
export const reelSetupSchema = z.object({
  options: reelOptionsSchema,
  title: titleSchema,
  /** The title's words are kept while its card is off. */
  showsTitle: z.boolean(),
  /** A file for each rally. */
  separate: z.boolean(),
});
export type ReelSetup = Readonly<z.infer<typeof reelSetupSchema>>;

/** Rallies of any matches, in the user's order. It holds no footage, and changes no project. */
export const savedReelSchema = reelSetupSchema.extend({
  id: z.string(),
  name: projectNameSchema,
  picks: z.array(savedPickSchema).readonly(),
  updatedAt: z.int(),
});
export type SavedReel = Readonly<z.infer<typeof savedReelSchema>>;

/** Tells one pick of a reel from the others. Re-analysis may give an old id to another rally. */
export const keyOfPick = ({ projectId, clipId, startMs }: SavedPick): string =>
  `${projectId} ${clipId} ${startMs}`;

export function picksOf(project: Project, clips: readonly Clip[]): SavedPick[] {
  const numbers = rallyNumbers(project);
  return clips.map((clip) => ({
    projectId: project.id,
    clipId: clip.id,
    ...playSpan(clip),
    projectName: project.name,
    number: numbers.get(clip.id) ?? 0,
    unticked: false,
  }));
}

/** When the match was played, as far as is known. */
export const playedAt = ({ sources, createdAt }: Project): number =>
  sources[0].recordedAt ?? createdAt;
