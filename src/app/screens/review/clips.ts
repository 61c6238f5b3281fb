import type { Clip, Project } from '../../../core/project';
import { contains, type Span } from '../../../core/span';
import { isInReel, isPossible, needsReview, rawSpan } from '../../../core/timeline/clip';
import { effectiveSpans } from '../../../core/timeline/cut';

export type ClipState = 'kept' | 'flagged' | 'possible' | 'removed' | 'leftOut';
export type Edge = 'start' | 'end';

/** A clip stays selected while the playhead is this near, as when looking past one of its ends. */
const SELECTION_REACH_MS = 10_000;
/** The most that "Start here" or "End here" lengthens a clip by. */
const MARK_REACH_MS = 30_000;

export function stateOf(
  project: Pick<Project, 'highlights'>,
  clip: Clip,
  threshold: number,
): ClipState {
  if (!clip.kept) return isPossible(clip) ? 'possible' : 'removed';
  if (needsReview(clip, threshold)) return 'flagged';
  return isInReel(project, clip) ? 'kept' : 'leftOut';
}

const spans = new WeakMap<Project, Map<string, Span>>();

/** A clip with its padding. One outside the game range has none, and is shown as it was found. */
export function shownSpan(project: Project, clip: Clip): Span {
  const all = spans.get(project) ?? effectiveSpans(project);
  spans.set(project, all);
  return all.get(clip.id) ?? rawSpan(clip);
}

/** The clip at a moment. Where they overlap, play goes before padding, and a kept clip before others. */
export function clipAt(project: Project, timeMs: number): Clip | undefined {
  const there = project.clips.filter((clip) => contains(shownSpan(project, clip), timeMs));
  const playing = there.filter((clip) => contains(rawSpan(clip), timeMs));
  const kept = (clips: Clip[]): Clip[] => clips.filter((clip) => clip.kept);
  return kept(playing)[0] ?? playing[0] ?? kept(there).at(-1) ?? there.at(-1);
}

function distanceTo(project: Project, clip: Clip, timeMs: number): number {
  const { startMs, endMs } = shownSpan(project, clip);
  return Math.max(0, startMs - timeMs, timeMs - endMs);
}

/** What is selected once the playhead has moved. Far from every clip nothing is, so no tool acts unseen. */
export function selectionAt(
  project: Project,
  selected: Clip | undefined,
  timeMs: number,
): Clip | undefined {
  if (selected && contains(shownSpan(project, selected), timeMs)) return selected;
  const isNear = selected && distanceTo(project, selected, timeMs) <= SELECTION_REACH_MS;
  return clipAt(project, timeMs) ?? (isNear ? selected : undefined);
}

/** The clip that could start or end at a moment: the selected one, or else the one beside the gap. */
export function clipToMark(
  project: Project,
  selected: Clip | undefined,
  edge: Edge,
  timeMs: number,
): Clip | undefined {
  const fits = (clip: Clip): boolean => {
    const { startMs, endMs } = shownSpan(project, clip);
    const isAhead = edge === 'start' ? timeMs < endMs : timeMs >= startMs;
    return isAhead && distanceTo(project, clip, timeMs) <= MARK_REACH_MS;
  };
  if (selected && fits(selected)) return selected;
  const near = project.clips.filter((clip) => clip.kept && fits(clip));
  return edge === 'start' ? near[0] : near.at(-1);
}
