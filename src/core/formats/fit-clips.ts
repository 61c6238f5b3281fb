import { ReelError } from '../errors';
import { LIMITS } from '../limits';
import type { Clip, Project } from '../project';
import { byStart, intersect, lengthOf, overlapping, overlaps, type Span } from '../span';
import { playSpan } from '../timeline/clip';
import { makeCut } from '../timeline/cut';
import { nextClipId, plainClip } from '../timeline/edits';

type WantedSegment = Span & { readonly clipIds: readonly string[] };
type ListedRally = Span & { readonly id: string; readonly leftOut?: boolean };

/** The reel that an edit list describes. Where the two disagree, its segments win over its rallies. */
export interface WantedReel {
  /** In order and disjoint, inside the game range and outside the ignored sections. */
  readonly segments: readonly WantedSegment[];
  readonly rallies: readonly ListedRally[];
  /** A clip that loses its segment is left out, so that its point stands. Otherwise it is removed. */
  readonly keepsPoints: boolean;
}

/** A part of a segment that becomes one clip. */
type Slice = Span & { readonly play: Span | null };

const timesOf = (span: Span): string => `${span.startMs}-${span.endMs}`;

/** Shares a segment among the rallies in it, cutting midway between them. */
function divide({ startMs: firstMs, endMs: lastMs }: Span, rallies: readonly Span[]): Slice[] {
  const segment = { startMs: firstMs, endMs: lastMs };
  const plays = rallies.flatMap((rally) => intersect(rally, segment) ?? []).sort(byStart);
  const slices: Slice[] = [];
  let startMs = firstMs;
  for (const [index, play] of plays.entries()) {
    const next = plays[index + 1];
    const endMs = next ? Math.floor((play.endMs + next.startMs) / 2) : lastMs;
    if (endMs <= startMs) continue;
    slices.push({ startMs, endMs, play });
    startMs = endMs;
  }
  return slices.length ? slices : [{ ...segment, play: null }];
}

/** Takes out of `clips` the one that has most of its play inside `span`, if any has some. */
function takeNearest(clips: Set<Clip>, span: Span): Clip | undefined {
  let [nearest, mostMs]: [Clip | undefined, number] = [undefined, 0];
  for (const clip of clips) {
    const shared = intersect(playSpan(clip), span);
    if (shared && lengthOf(shared) > mostMs) [nearest, mostMs] = [clip, lengthOf(shared)];
  }
  if (nearest) clips.delete(nearest);
  return nearest;
}

/** The wanted segments that the project's cut has already, with the same rallies in them. */
function unchangedSegments(project: Project, wanted: WantedReel): Map<Span, readonly string[]> {
  const own = new Map(makeCut(project).segments.map((it) => [timesOf(it), it.clipIds]));
  const plays = new Map(project.clips.map((clip) => [clip.id, timesOf(playSpan(clip))]));
  const listed = new Map(wanted.rallies.map((rally) => [rally.id, timesOf(rally)]));
  const unchanged = new Map<Span, readonly string[]>();
  for (const segment of wanted.segments) {
    const ids = own.get(timesOf(segment));
    const theirs = segment.clipIds.flatMap((id) => listed.get(id) ?? []).join();
    if (ids && (!theirs || theirs === ids.map((id) => plays.get(id)).join())) {
      unchanged.set(segment, ids);
    }
  }
  return unchanged;
}

/** Leaves the clips of the `unchanged` segments alone, and trims clips to fill each of the others. */
function recut(
  project: Project,
  wanted: WantedReel,
  unchanged: ReadonlyMap<Span, readonly string[]>,
): Project {
  const inReel = new Set(makeCut(project).segments.flatMap(({ clipIds }) => clipIds));
  const settled = new Set([...unchanged.values()].flat());
  const free = new Set(project.clips.filter(({ id }) => !settled.has(id)));
  const ownPlays = [...free].filter(({ id }) => inReel.has(id)).map(playSpan);
  const listed = new Map(wanted.rallies.map((rally) => [rally.id, rally]));
  let number = Number(nextClipId(project).slice(1));
  const newClip = (span: Span): Clip => plainClip(`c${number++}`, span);

  const trimmed = wanted.segments
    .filter((segment) => !unchanged.has(segment))
    .flatMap((segment) => {
      const rallies = segment.clipIds.flatMap((id) => listed.get(id) ?? []);
      return divide(segment, rallies.length ? rallies : ownPlays);
    })
    .map(({ play, ...span }): Clip => ({
      ...(takeNearest(free, play ?? span) ?? newClip(span)),
      ...{ rawStartMs: span.startMs, rawEndMs: span.endMs, play },
      ...{ kept: true, leftOut: false, reviewed: true, manualTrim: true },
    }));

  const leftOut = wanted.rallies.filter((rally) => rally.leftOut);
  const rest = [...free].map((clip): Clip => {
    if (!inReel.has(clip.id)) return clip;
    const play = playSpan(clip);
    // A clip whose play now belongs to another would count as a second rally.
    const isDouble = overlapping(wanted.segments, play).length > 0;
    const kept = !isDouble && (wanted.keepsPoints || leftOut.some((it) => overlaps(it, play)));
    return { ...clip, kept, leftOut: kept, starred: false, reviewed: true };
  });
  const unknown = leftOut
    .filter((rally) => !project.clips.some((clip) => clip.kept && overlaps(playSpan(clip), rally)))
    .map((rally): Clip => ({ ...newClip(rally), leftOut: true }));

  if (!trimmed.length && !unknown.length && rest.every((clip) => free.has(clip))) return project;
  const clips = [
    ...project.clips.filter(({ id }) => settled.has(id)),
    ...trimmed,
    ...rest,
    ...unknown,
  ];
  if (clips.length > LIMITS.clips) {
    throw new ReelError('invalid', { id: 'tooManyClips' });
  }
  return {
    ...project,
    clips: clips.sort((a, b) => a.rawStartMs - b.rawStartMs),
    highlights: project.highlights && [
      ...new Set([...project.highlights, ...trimmed.map(({ id }) => id)]),
    ],
  };
}

/** Changes as few of a project's clips as it takes for its cut to be the wanted one. */
export function fitClips(project: Project, wanted: WantedReel): Project {
  const times = wanted.segments.map(timesOf).join();
  // The wanted segments are already merged, and the merge gap may join some that they keep apart.
  const unmerged = { ...project, mergeGapMs: 0 };
  for (const start of [project, unmerged]) {
    const fitted = recut(start, wanted, unchangedSegments(start, wanted));
    if (makeCut(fitted).segments.map(timesOf).join() === times) return fitted;
  }
  return recut(unmerged, wanted, new Map());
}
