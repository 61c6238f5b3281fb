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
import { isInReel, isPossible, rawSpan } from './clip';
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
  union(project.clips.filter((clip) => !isInReel(project, clip) && !isPossible(clip)).map(rawSpan));

/** The moments at which clips were split. A half that was trimmed since remembers its own in `play`. */
export function splitPoints({ clips }: Pick<Project, 'clips'>): Set<number> {
  const halves = clips
    .filter((clip) => clip.origin === 'split')
    .flatMap((clip) => (clip.play ? [rawSpan(clip), clip.play] : rawSpan(clip)));
  const ends = new Set(halves.map(({ endMs }) => endMs));
  return new Set(halves.map(({ startMs }) => startMs).filter((timeMs) => ends.has(timeMs)));
}

/** Returns what pads a clip. A split is a cut inside one stretch of play, so it gets no padding. */
function padder(project: Project, barriers: readonly Span[]): (clip: Clip) => Span | null {
  const splits = splitPoints(project);
  return (clip) => {
    let { startMs, endMs } = rawSpan(clip);
    const isPadded = (edgeMs: number): boolean =>
      !clip.manualTrim && !(clip.origin === 'split' && splits.has(edgeMs));
    if (isPadded(startMs)) {
      const before = { startMs: startMs - project.paddingBeforeMs, endMs: startMs };
      startMs = Math.min(startMs, overlapping(barriers, before).at(-1)?.endMs ?? before.startMs);
    }
    if (isPadded(endMs)) {
      const after = { startMs: endMs, endMs: endMs + project.paddingAfterMs };
      endMs = Math.max(endMs, overlapping(barriers, after)[0]?.startMs ?? after.endMs);
    }
    return intersect({ startMs, endMs }, gameSpan(project));
  };
}

/** Each clip's bounds with its padding, by id. A clip outside the game range has none. */
export function effectiveSpans(project: Project): Map<string, Span> {
  const pad = padder(project, barriersOf(project));
  const spans = new Map<string, Span>();
  for (const clip of project.clips) {
    const span = pad(clip);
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
  const pad = padder(project, barriers);
  const padded = project.clips
    .filter((clip) => isInReel(project, clip))
    .flatMap((clip) => {
      const span = pad(clip);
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
