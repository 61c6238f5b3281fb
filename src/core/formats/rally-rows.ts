import type { Clip, Project } from '../project';
import { ralliesOf } from '../reel/entries';
import type { ReelPlan } from '../reel/plan';
import { pointsByClip, type ScoreEvent } from '../score/score';
import type { Span } from '../span';
import { playSpan } from '../timeline/clip';

/** A rally as lists for other tools show it. Its span is the play itself, without padding. */
export interface RallyRow extends Span, Pick<Clip, 'tags' | 'note'> {
  /** Counts every rally of the match from 1, those left out of the reel too. */
  readonly number: number;
  /** Where its clip begins in the reel; null when it is not in the reel. */
  readonly reelStartMs: number | null;
  readonly starred: boolean;
  /** Null while the score is off. */
  readonly point: ScoreEvent | null;
}

export function rallyRows(project: Project, plan: ReelPlan): RallyRow[] {
  const entries = plan.entries.filter(({ projectId }) => projectId === project.id);
  const starts = new Map(entries.map(({ clipId, reel }) => [clipId, reel.startMs]));
  const points = pointsByClip(project);
  return ralliesOf(project).map((clip, index) => ({
    ...playSpan(clip),
    number: index + 1,
    reelStartMs: starts.get(clip.id) ?? null,
    starred: clip.starred,
    tags: clip.tags,
    note: clip.note,
    point: points.get(clip.id) ?? null,
  }));
}
