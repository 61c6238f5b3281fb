import type { Project } from '../project';
import { pointsByClip, type ScoreEvent } from '../score/score';
import type { Span } from '../span';
import { playSpan } from '../timeline/clip';
import { effectiveSpans, makeCut, toReelTime } from '../timeline/cut';

/** A rally as lists for other tools show it. Its span is the play itself, without padding. */
export interface RallyRow extends Span {
  /** Counts every rally of the match from 1, those left out of the reel too. */
  readonly number: number;
  /** Where its clip begins in the reel; null when it is not in the reel. */
  readonly reelStartMs: number | null;
  readonly starred: boolean;
  /** Null while the score is off. */
  readonly point: ScoreEvent | null;
}

export function rallyRows(project: Project): RallyRow[] {
  const cut = makeCut(project);
  const shown = new Set(cut.segments.flatMap((segment) => segment.clipIds));
  const spans = effectiveSpans(project);
  const rallies = project.clips.filter((clip) => clip.kept && (clip.leftOut || shown.has(clip.id)));
  const points = pointsByClip(project);
  let previousEndMs = 0;
  return rallies.map((clip, index) => {
    const play = playSpan(clip);
    // Padding may reach back into the rally before, where a chapter must not begin.
    const fromMs = Math.max(
      spans.get(clip.id)?.startMs ?? 0,
      Math.min(previousEndMs, play.startMs),
    );
    previousEndMs = play.endMs;
    return {
      ...play,
      number: index + 1,
      reelStartMs: shown.has(clip.id) ? toReelTime(cut, fromMs) : null,
      starred: clip.starred,
      point: points.get(clip.id) ?? null,
    };
  });
}
