import type { Clip, Project } from '../project';
import { clamp } from '../maths';
import { firstIndex, intersect, overlapping, type Span } from '../span';
import { playSpan, rawSpan } from '../timeline/clip';
import { effectiveSpans, toReelTime, type Cut } from '../timeline/cut';
import { playableSpans } from '../timeline/range';

/** The match's rallies in order, in the reel or not: kept clips with footage that may be used. */
export function ralliesOf(project: Project): Clip[] {
  const playable = playableSpans(project);
  return project.clips.filter((clip) => clip.kept && overlapping(playable, rawSpan(clip)).length);
}

/**
 * Each rally's number from 1, by clip id, for every screen and format. A rally keeps its number when
 * it is left out of the reel. Removed clips and possible rallies have none.
 */
export const rallyNumbers = (project: Project): Map<string, number> =>
  new Map(ralliesOf(project).map((clip, index) => [clip.id, index + 1]));

/** A rally as the reel holds it: a row of Preview, a chapter. */
export interface ReelEntry {
  readonly clipId: string;
  readonly number: number;
  /** It follows the rally before with no cut between them. */
  readonly joined: boolean;
  /** Where it begins, on the match's clock. */
  readonly matchMs: number;
  /** On the reel's clock, up to the next entry. */
  readonly reel: Span;
}

/** One entry for each rally in `cut`, which is the project's own, in the reel's order. */
export function reelEntries(project: Project, cut: Cut): ReelEntry[] {
  const padded = effectiveSpans(project);
  const numbers = rallyNumbers(project);
  const waiting = new Map(project.clips.map((clip) => [clip.id, clip]));
  const found: Omit<ReelEntry, 'reel'>[] = [];
  for (const segment of cut.segments) {
    // Where two clips' padding overlaps, the earlier keeps its rally and the later begins after it.
    let earliestMs = segment.startMs;
    for (const clipId of segment.clipIds) {
      const [clip, span, number] = [waiting.get(clipId), padded.get(clipId), numbers.get(clipId)];
      const held = span && intersect(span, segment);
      if (!clip || !held || !number) continue;
      waiting.delete(clipId);
      const play = playSpan(clip);
      const matchMs = clamp(Math.min(earliestMs, play.startMs), held.startMs, held.endMs - 1);
      found.push({ clipId, number, joined: matchMs > segment.startMs, matchMs });
      earliestMs = play.endMs;
    }
  }
  found.sort((a, b) => a.matchMs - b.matchMs);
  return found.map((entry, index) => ({
    ...entry,
    reel: {
      startMs: toReelTime(cut, entry.matchMs),
      endMs: toReelTime(cut, found[index + 1]?.matchMs ?? Infinity),
    },
  }));
}

/** The index of the entry that is playing at a moment of the match. */
export const entryIndexAt = (entries: readonly ReelEntry[], matchMs: number): number =>
  Math.max(0, firstIndex(entries, (entry) => entry.matchMs > matchMs) - 1);
