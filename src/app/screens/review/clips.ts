import type { Clip, Project } from '../../../core/project';
import { contains, type Span } from '../../../core/span';
import { needsReview, rawSpan } from '../../../core/timeline/clip';
import { effectiveSpans } from '../../../core/timeline/cut';

export type ClipState = 'kept' | 'flagged' | 'removed' | 'leftOut';
export type Filter = 'all' | 'flagged' | 'kept' | 'removed';

export function stateOf(clip: Clip, threshold: number): ClipState {
  if (needsReview(clip, threshold)) return 'flagged';
  if (!clip.kept) return 'removed';
  return clip.leftOut ? 'leftOut' : 'kept';
}

export function passes(clip: Clip, filter: Filter, threshold: number): boolean {
  if (filter === 'flagged') return needsReview(clip, threshold);
  return filter === 'all' || clip.kept === (filter === 'kept');
}

const spans = new WeakMap<Project, Map<string, Span>>();

/** A clip with its padding. One outside the game range has none, and is shown as it was found. */
export function shownSpan(project: Project, clip: Clip): Span {
  const all = spans.get(project) ?? effectiveSpans(project);
  spans.set(project, all);
  return all.get(clip.id) ?? rawSpan(clip);
}

/** The clip at a moment. Where they overlap, a rally goes before its neighbour's padding. */
export function clipAt(project: Project, timeMs: number): Clip | undefined {
  const there = project.clips.filter((clip) => contains(shownSpan(project, clip), timeMs));
  return there.find((clip) => contains(rawSpan(clip), timeMs)) ?? there.at(-1);
}

/**
 * What "Looks right, next" leads to: the next flagged clip, going round to the first, and when
 * none is left the next unchecked one that the filter shows.
 */
export function nextToCheck(
  clips: readonly Clip[],
  fromId: string | null,
  filter: Filter,
  threshold: number,
): Clip | undefined {
  const from = clips.findIndex(({ id }) => id === fromId);
  const waiting = [...clips.slice(from + 1), ...clips.slice(0, Math.max(0, from))].filter(
    (clip) => !clip.reviewed && passes(clip, filter, threshold),
  );
  return waiting.find((clip) => needsReview(clip, threshold)) ?? waiting[0];
}
