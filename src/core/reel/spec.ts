import { z } from 'zod';
import type { Project } from '../project';
import { showsScoreboard } from '../score/board';
import { reelOptionsSchema, type ReelOptions } from './options';
import { isCropped } from './size';
import { isBlank, titleSchema, type Title } from './title';

export const CARD_MS = 3000;

/** Rallies of one project, in match order. For any other order, give each rally a part of its own. */
const ralliesPartSchema = z.object({
  kind: z.literal('rallies'),
  projectId: z.string(),
  /** Absent for the project's own cut. A rally named here shows even if that cut leaves it out. */
  clipIds: z.array(z.string()).readonly().optional(),
});
export type RalliesPart = Readonly<z.infer<typeof ralliesPartSchema>>;

const cardPartSchema = z.object({
  kind: z.literal('card'),
  title: titleSchema,
  durationMs: z.int().positive(),
});
export type CardPart = Readonly<z.infer<typeof cardPartSchema>>;

/** What a reel is to hold, and how it is to look. Making one never changes a project. */
export const reelSpecSchema = reelOptionsSchema.extend({
  parts: z.array(z.discriminatedUnion('kind', [ralliesPartSchema, cardPartSchema])).readonly(),
});
export type ReelSpec = Readonly<z.infer<typeof reelSpecSchema>>;

export const rallyPickSchema = z.object({ projectId: z.string(), clipId: z.string() });
export type RallyPick = Readonly<z.infer<typeof rallyPickSchema>>;

const cardsFor = (title: Title | null): CardPart[] =>
  title && !isBlank(title) ? [{ kind: 'card', title, durationMs: CARD_MS }] : [];

/** The reel of a project's own cut. */
export const specOf = (
  project: Project,
  options: Partial<ReelOptions> = {},
  title: Title | null = null,
): ReelSpec => ({
  ...reelOptionsSchema.parse({
    ...options,
    scoreboard: options.scoreboard ?? showsScoreboard(project),
  }),
  parts: [...cardsFor(title), { kind: 'rallies', projectId: project.id }],
});

/**
 * The reel of these rallies, in this order. Picks that follow each other in their match share a
 * part, so that footage between two close rallies shows once. Picks that no longer exist are left out.
 */
export function specOfPicks(
  projects: readonly Project[],
  picks: readonly RallyPick[],
  options: Partial<ReelOptions> = {},
  title: Title | null = null,
): ReelSpec {
  const orders = new Map(
    projects.map(({ id, clips }) => [id, new Map(clips.map((clip, n) => [clip.id, n]))]),
  );
  const parts: (RalliesPart & { clipIds: string[] })[] = [];
  let lastPlace = Infinity;
  for (const { projectId, clipId } of picks) {
    const [place, open] = [orders.get(projectId)?.get(clipId), parts.at(-1)];
    if (place === undefined) continue;
    if (open?.projectId === projectId && place > lastPlace) open.clipIds.push(clipId);
    else parts.push({ kind: 'rallies', projectId, clipIds: [clipId] });
    lastPlace = place;
  }
  return { ...reelOptionsSchema.parse(options), parts: [...cardsFor(title), ...parts] };
}

/** Whether the reel crops this project's picture, and so needs its features to follow the play. */
export const needsFeatures = (
  project: Project,
  { shape, zoom }: Pick<ReelOptions, 'shape' | 'zoom'>,
): boolean => zoom || project.sources.some((file) => isCropped(file, shape));
