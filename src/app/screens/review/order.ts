import type { Clip } from '../../../core/project';
import { confidenceOf, isPossible, needsReview } from '../../../core/timeline/clip';

// Which clips Review lists, and in what order it takes the user through them.

export type Filter = 'all' | 'flagged' | 'possible' | 'kept' | 'removed';

export function passes(clip: Clip, filter: Filter, threshold: number): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'flagged':
      return clip.kept && needsReview(clip, threshold);
    case 'possible':
      return isPossible(clip);
    case 'kept':
      return clip.kept;
    case 'removed':
      return !clip.kept && clip.reviewed;
  }
}

/**
 * A filter's clips in match order, but for two lists that begin where the detector is most likely
 * to have erred: the flagged clip that it trusts least, and the possible rally that it trusts most.
 * The clip `alsoId` is listed even if it no longer passes, which gives its place among the others.
 */
export function listedClips(
  clips: readonly Clip[],
  filter: Filter,
  threshold: number,
  alsoId: string | null = null,
): Clip[] {
  const listed = clips.filter((clip) => clip.id === alsoId || passes(clip, filter, threshold));
  if (filter === 'flagged') return listed.sort((a, b) => confidenceOf(a) - confidenceOf(b));
  if (filter === 'possible') return listed.sort((a, b) => confidenceOf(b) - confidenceOf(a));
  return listed;
}

/**
 * What "Looks right, next" leads to: the flagged clips, then the possible rallies, then the other
 * unchecked clips, onward from `fromId` and round to the first. Those that the filter shows come
 * first. After them it leaves the filter for a clip in doubt, but not for a merely unchecked one.
 */
export function nextToCheck(
  clips: readonly Clip[],
  fromId: string | null,
  filter: Filter,
  threshold: number,
): Clip | undefined {
  const from = clips.findIndex(({ id }) => id === fromId);
  const unchecked = [...clips.slice(from + 1), ...clips.slice(0, Math.max(0, from))].filter(
    (clip) => !clip.reviewed,
  );
  const doubtful = [
    ...listedClips(unchecked, 'flagged', threshold),
    ...listedClips(unchecked, 'possible', threshold),
  ];
  return [...doubtful, ...unchecked].find((clip) => passes(clip, filter, threshold)) ?? doubtful[0];
}
