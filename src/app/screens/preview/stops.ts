import type { Project } from '../../../core/project';
import { clamp, firstIndex, intersect, type Span } from '../../../core/span';
import { effectiveSpans, toReelTime, type Cut } from '../../../core/timeline/cut';
import { rawSpan } from '../../../core/timeline/clip';

/** A clip as the reel holds it: where Previous, Next and the list lead. */
export interface Stop {
  readonly clipId: string;
  /** The clip's number in Review. */
  readonly number: number;
  /** It follows the clip before with no cut between them. */
  readonly joined: boolean;
  readonly matchMs: number;
  /** On the reel's clock, up to the next stop. */
  readonly reel: Span;
}

export function stopsOf(project: Project, cut: Cut): Stop[] {
  const padded = effectiveSpans(project);
  const clips = new Map(project.clips.map((clip, index) => [clip.id, { clip, index }]));
  const found: Omit<Stop, 'reel'>[] = [];
  for (const segment of cut.segments) {
    // Where two clips' padding overlaps, the earlier keeps its rally and the later begins after it.
    let earliestMs = segment.startMs;
    for (const clipId of segment.clipIds) {
      const [entry, span] = [clips.get(clipId), padded.get(clipId)];
      const held = span && intersect(span, segment);
      if (!entry || !held) continue;
      clips.delete(clipId);
      const play = rawSpan(entry.clip);
      const matchMs = clamp(Math.min(earliestMs, play.startMs), held.startMs, held.endMs - 1);
      const joined = matchMs > segment.startMs;
      found.push({ clipId, number: entry.index + 1, joined, matchMs });
      earliestMs = play.endMs;
    }
  }
  return found
    .sort((a, b) => a.matchMs - b.matchMs)
    .map((stop, index) => ({
      ...stop,
      reel: {
        startMs: toReelTime(cut, stop.matchMs),
        endMs: toReelTime(cut, found[index + 1]?.matchMs ?? Infinity),
      },
    }));
}

/** The stop that is playing at a moment of the match. */
export const stopIndexAt = (stops: readonly Stop[], matchMs: number): number =>
  Math.max(0, firstIndex(stops, (stop) => stop.matchMs > matchMs) - 1);
