import { z } from 'zod';
import { ReelError } from '../errors';
import { LIMITS } from '../limits';
import type { Message } from '../messages';
import { isConsistent, projectSchema, type Project } from '../project';
import { ralliesOf } from '../reel/entries';
import type { ReelPlan } from '../reel/plan';
import { listedScoreSchema, listScore } from '../score/edit-list';
import { durationOf, type Sources } from '../source';
import { byStart, intersect, union, type Span } from '../span';
import { isInReel, playSpan } from '../timeline/clip';
import { cutOf, type Cut } from '../timeline/cut';
import { readDocument } from './document';
import { breaks, checkFields } from './document-problems';
import { checkMilliseconds } from './seconds-slip';

const VERSION = 1;
/** Tools disagree a little on a file's length, and it may have been renamed, so only this is checked. */
const DURATION_TOLERANCE_MS = 1000;

/** Rounding down keeps a cut that another tool wrote as a frame's exact time before that frame. */
const timeMs = z.number().nonnegative().transform(Math.floor);
const id = z.union([z.string(), z.number().transform(String)]);
const listOf = <T extends z.ZodType<Span>>(span: T): z.ZodArray<T> =>
  z
    .array(span.refine(({ startMs, endMs }) => startMs <= endMs, breaks({ code: 'reversed' })))
    .refine(
      ({ length }) => length <= LIMITS.clips,
      breaks({ code: 'tooMany', limit: LIMITS.clips }),
    );

/** The clips as Review has them, with their doubts, stars and removals, and what shapes their cut. */
const reviewSchema = projectSchema.pick({
  gameStartMs: true,
  gameEndMs: true,
  ignored: true,
  analysed: true,
  quality: true,
  paddingBeforeMs: true,
  paddingAfterMs: true,
  mergeGapMs: true,
  highlights: true,
  clips: true,
});

/** A clip that an ignored section cuts in two is listed in both segments. */
const MAX_CLIP_IDS = 2 * LIMITS.clips;

const editListSchema = z.object({
  version: z.literal(VERSION),
  source: z.object({
    name: z.string(),
    durationMs: timeMs,
    fps: z.number().positive(),
    /** The name of each part, in order, of a match in several files. */
    files: z.array(z.string()).max(LIMITS.files).optional(),
  }),
  segments: listOf(
    z.object({ startMs: timeMs, endMs: timeMs, clipIds: z.array(id).default([]) }),
  ).refine(
    (segments) => segments.reduce((sum, { clipIds }) => sum + clipIds.length, 0) <= MAX_CLIP_IDS,
    breaks({ code: 'tooManyClipIds', limit: MAX_CLIP_IDS }),
  ),
  score: listedScoreSchema.nullish(),
  /** Each rally without its padding, which segments alone cannot give back. */
  rallies: listOf(
    z.object({ id, startMs: timeMs, endMs: timeMs, leftOut: z.boolean().optional() }),
  ).optional(),
  review: reviewSchema.refine(isConsistent, breaks({ code: 'contradictory' })).optional(),
});
export type EditList = z.infer<typeof editListSchema>;

/** A project's segments in a plan. One that a spotlight's freeze has divided is one again. */
function segmentsOf({ id }: Project, plan: ReelPlan): EditList['segments'] {
  const segments: EditList['segments'] = [];
  for (const { projectId, startMs, endMs, clipIds } of plan.segments) {
    if (projectId !== id) continue;
    const last = segments.at(-1);
    if (last?.endMs === startMs && last.clipIds.join() === clipIds.join()) last.endMs = endMs;
    else segments.push({ startMs, endMs, clipIds: [...clipIds] });
  }
  return segments;
}

/**
 * The project with the segments' rallies as its own reel. In the list of a choice of rallies, the others
 * are then merely passed over. An import would otherwise take them for deleted, and remove them.
 */
function withReelOf(project: Project, segments: EditList['segments']): Project {
  const shown = new Set(segments.flatMap(({ clipIds }) => clipIds));
  if (ralliesOf(project).every((clip) => isInReel(project, clip) === shown.has(clip.id)))
    return project;
  const clips = project.clips.map((clip) =>
    shown.has(clip.id) ? { ...clip, leftOut: false } : clip,
  );
  return { ...project, clips, highlights: [...shown] };
}

export function writeEditList(whole: Project, plan: ReelPlan): string {
  const segments = segmentsOf(whole, plan);
  const project = withReelOf(whole, segments);
  const [{ name, fps }] = project.sources;
  const files = project.sources.length > 1 ? project.sources.map((file) => file.name) : undefined;
  const list: EditList = {
    version: VERSION,
    source: { name, durationMs: durationOf(project.sources), fps, files },
    segments,
    score: listScore(project),
    rallies: project.clips
      .filter((clip) => clip.kept)
      .map((clip) => ({
        id: clip.id,
        ...playSpan(clip),
        ...(!isInReel(project, clip) && { leftOut: true }),
      })),
    review: reviewSchema.parse(project),
  };
  return `${JSON.stringify(list, null, 2)}\n`;
}

/** `notes` tell the user what was passed over. */
export type ReadEditList = EditList & { readonly notes: readonly Message[] };

/** The segments and events decide the reel, so a spoilt `review` or `tracking` is only passed over. */
function parseEditList(name: string, bytes: Uint8Array): ReadEditList {
  const unchecked = z.unknown().optional();
  const schema = editListSchema.extend({
    score: listedScoreSchema.extend({ tracking: unchecked }).nullish(),
    review: unchecked,
  });
  const list = readDocument({ kind: 'editList', version: VERSION, schema }, name, bytes);
  const review = checkFields(editListSchema.shape.review, list.review ?? undefined, ['review']);
  const tracking = checkFields(
    listedScoreSchema.shape.tracking,
    list.score?.tracking ?? undefined,
    ['score', 'tracking'],
  );
  const notes: Message[] = [];
  if (review.problem) notes.push({ id: 'listReviewSkipped', name, problem: review.problem });
  if (tracking.problem) notes.push({ id: 'listTrackingSkipped', name, problem: tracking.problem });
  const score = list.score && { ...list.score, tracking: tracking.data };
  return { ...list, score, review: review.data, notes };
}

/** Reads an edit list, and refuses one that belongs to another recording than `sources`. */
export function readEditList(name: string, bytes: Uint8Array, sources: Sources): ReadEditList {
  const list = parseEditList(name, bytes);
  const durationMs = durationOf(sources);
  checkMilliseconds(name, list, durationMs);
  if (Math.abs(list.source.durationMs - durationMs) > DURATION_TOLERANCE_MS) {
    const open = { name: sources[0].name, durationMs };
    throw new ReelError('invalid', { id: 'listOfOtherRecording', name, listed: list.source, open });
  }
  const endMs = list.segments.find((it) => it.endMs > durationMs + DURATION_TOLERANCE_MS)?.endMs;
  if (endMs)
    throw new ReelError('invalid', { id: 'listOutlastsRecording', name, endMs, durationMs });
  const whole = { startMs: 0, endMs: durationMs };
  const inside = <T extends Span>(spans: T[]): T[] =>
    spans.flatMap((span) => (intersect(span, whole) ? { ...span, ...intersect(span, whole) } : []));
  const review = list.review && {
    ...list.review,
    ignored: union(list.review.ignored),
    clips: [...list.review.clips].sort((a, b) => a.rawStartMs - b.rawStartMs),
  };
  return { ...list, segments: inside(list.segments), rallies: inside(list.rallies ?? []), review };
}

/** Refuses a list of the same files in another order: its times would point at other footage. */
export function checkFileOrder(
  name: string,
  { source: { files = [] } }: EditList,
  sources: Sources,
): void {
  const names = sources.map((file) => file.name);
  const isSameFiles = [...files].sort().join('/') === [...names].sort().join('/');
  if (isSameFiles && files.some((file, index) => file !== names[index])) {
    throw new ReelError('invalid', { id: 'listInOtherOrder', name, files });
  }
}

/** An edit list's segments in match order. Those that overlap become one, so no frame shows twice. */
export function cutOfEditList(list: EditList): Cut {
  const segments: EditList['segments'] = [];
  for (const segment of [...list.segments].sort(byStart)) {
    const last = segments.at(-1);
    if (last && segment.startMs < last.endMs) {
      last.endMs = Math.max(last.endMs, segment.endMs);
      last.clipIds.push(...segment.clipIds);
    } else {
      segments.push({ ...segment, clipIds: [...segment.clipIds] });
    }
  }
  return cutOf(segments);
}
