import type { Clip, Project } from '../project';
import { clamp } from '../maths';
import { pointsByClip } from '../score/score';
import { namesOf, type Pair } from '../score/state';
import { intersect, overlapping, type Span } from '../span';
import { playSpan, rawSpan } from '../timeline/clip';
import { effectiveSpans, type Cut } from '../timeline/cut';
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
export interface ReelEntry extends Pick<Clip, 'tags' | 'note'> {
  readonly projectId: string;
  readonly clipId: string;
  readonly number: number;
  /** It follows the rally before with no cut between them. */
  readonly joined: boolean;
  /** Where it begins, on the match's clock. */
  readonly matchMs: number;
  /** On the reel's clock, up to the next entry. */
  readonly reel: Span;
  /** Before the rally; null where its match has no score. */
  readonly score: { names: Pair<string>; setNumber: number; points: Pair } | null;
}

/** One entry for each rally in a cut of the project, in order. `toReel` is from the match's clock. */
export function reelEntries(
  project: Project,
  cut: Cut,
  toReel: (matchMs: number) => number,
): ReelEntry[] {
  const padded = effectiveSpans(project);
  const numbers = rallyNumbers(project);
  const [points, names] = [pointsByClip(project), namesOf(project.score)];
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
      const before = points.get(clipId)?.before;
      const score = before ? { names, setNumber: before.setNumber, points: before.points } : null;
      const joined = matchMs > segment.startMs;
      found.push({
        projectId: project.id,
        clipId,
        number,
        joined,
        matchMs,
        score,
        tags: clip.tags,
        note: clip.note,
      });
      earliestMs = play.endMs;
    }
  }
  found.sort((a, b) => a.matchMs - b.matchMs);
  return found.map((entry, index) => ({
    ...entry,
    reel: { startMs: toReel(entry.matchMs), endMs: toReel(found[index + 1]?.matchMs ?? Infinity) },
  }));
}
