import type { Clip, Project } from '../project';
import {
  byStart,
  firstIndex,
  intersect,
  lengthOf,
  overlapping,
  overlaps,
  subtract,
  union,
  type Span,
} from '../span';
import { isInReel, rawSpan } from './clip';
import { gameSpan } from './range';

/** A stretch of the recording that goes into the reel. */
export interface Segment extends Span {
  readonly clipIds: readonly string[];
  /** Where it begins on the reel's own clock. */
  readonly reelStartMs: number;
}

export interface Cut {
  /** In order, disjoint, inside the game range and outside every ignored range. */
  readonly segments: readonly Segment[];
  readonly durationMs: number;
}

/** What the user took out of the reel. Neither padding nor merging may bring it back. */
const barriersOf = (project: Project): Span[] =>
  union(project.clips.filter((clip) => !isInReel(clip) && clip.reviewed).map(rawSpan));

function pad(project: Project, clip: Clip, barriers: readonly Span[]): Span | null {
  let { startMs, endMs } = rawSpan(clip);
  if (!clip.manualTrim) {
    const before = { startMs: startMs - project.paddingBeforeMs, endMs: startMs };
    const after = { startMs: endMs, endMs: endMs + project.paddingAfterMs };
    startMs = Math.min(startMs, overlapping(barriers, before).at(-1)?.endMs ?? before.startMs);
    endMs = Math.max(endMs, overlapping(barriers, after)[0]?.startMs ?? after.endMs);
  }
  return intersect({ startMs, endMs }, gameSpan(project));
}

/** Each clip's bounds with its padding, by id. A clip outside the game range has none. */
export function effectiveSpans(project: Project): Map<string, Span> {
  const barriers = barriersOf(project);
  const spans = new Map<string, Span>();
  for (const clip of project.clips) {
    const span = pad(project, clip, barriers);
    if (span) spans.set(clip.id, span);
  }
  return spans;
}

/** Lays spans end to end on the reel's clock. They must be in order and disjoint. */
export function cutOf(spans: readonly Omit<Segment, 'reelStartMs'>[]): Cut {
  let durationMs = 0;
  const segments = spans.map((span) => {
    const segment = { ...span, reelStartMs: durationMs };
    durationMs += lengthOf(span);
    return segment;
  });
  return { segments, durationMs };
}

/** Turns a project into what the reel holds. Preview, export, edit list and totals all read this. */
export function makeCut(project: Project): Cut {
  const barriers = barriersOf(project);
  const padded = project.clips
    .filter(isInReel)
    .flatMap((clip) => {
      const span = pad(project, clip, barriers);
      // A rally that is wholly ignored, or outside the game, leaves no stub of padding behind.
      const played = intersect(rawSpan(clip), gameSpan(project));
      const shows = played && subtract(played, project.ignored).length > 0;
      return span && shows ? { ...span, id: clip.id } : [];
    })
    .sort(byStart);

  const groups: { startMs: number; endMs: number; clips: typeof padded }[] = [];
  for (const clip of padded) {
    const last = groups.at(-1);
    const gap = { startMs: last?.endMs ?? -Infinity, endMs: clip.startMs };
    const bridged = lengthOf(gap) <= project.mergeGapMs && !overlapping(barriers, gap).length;
    if (last && (lengthOf(gap) <= 0 || bridged)) {
      last.endMs = Math.max(last.endMs, clip.endMs);
      last.clips.push(clip);
    } else {
      groups.push({ startMs: clip.startMs, endMs: clip.endMs, clips: [clip] });
    }
  }

  return cutOf(
    groups.flatMap((group) =>
      subtract(group, project.ignored).map((part) => ({
        ...part,
        clipIds: group.clips.filter((clip) => overlaps(clip, part)).map((clip) => clip.id),
      })),
    ),
  );
}

/** Where a moment of the match falls in the reel. One that was cut out maps to the next join. */
export function toReelTime(cut: Cut, matchMs: number): number {
  const segment = cut.segments[firstIndex(cut.segments, ({ endMs }) => endMs > matchMs)];
  return segment ? segment.reelStartMs + Math.max(0, matchMs - segment.startMs) : cut.durationMs;
}

/** The moment of the match that the reel shows at `reelMs`. */
export function toMatchTime(cut: Cut, reelMs: number): number {
  const next = firstIndex(cut.segments, ({ reelStartMs }) => reelStartMs > reelMs);
  const segment = cut.segments[Math.max(0, next - 1)];
  if (!segment) return 0;
  return Math.min(segment.endMs, segment.startMs + Math.max(0, reelMs - segment.reelStartMs));
}
