import type { Clip } from '../../../core/project';
import { confidenceOf, isInReel, isPossible, needsReview } from '../../../core/timeline/clip';

// Which clips Review lists, and in what order it takes the user through them.

/** Clips by what has become of them. A `RallyFilter` goes by what happened in the rally instead. */
export type ClipView = 'all' | 'flagged' | 'possible' | 'kept' | 'leftOut' | 'removed';

export interface Clips {
  readonly clips: readonly Clip[];
  readonly highlights: readonly string[] | null;
}

export function isIn(view: ClipView, among: Clips, clip: Clip, threshold: number): boolean {
  switch (view) {
    case 'all':
      return true;
    case 'flagged':
      return clip.kept && needsReview(clip, threshold);
    case 'possible':
      return isPossible(clip);
    case 'kept':
      return isInReel(among, clip);
    case 'leftOut':
      return clip.kept && !isInReel(among, clip);
    case 'removed':
      return !clip.kept && clip.reviewed;
  }
}

/** These two lists begin where the detector is most likely to have erred. */
export const isRanked = (view: ClipView): boolean => view === 'flagged' || view === 'possible';

/**
 * A view's clips in match order, but for the flagged clips, which begin with the one that the
 * detector trusts least, and the possible rallies, which begin with the one that it trusts most.
 */
export function clipsIn(view: ClipView, among: Clips, threshold: number): Clip[] {
  const listed = among.clips.filter((clip) => isIn(view, among, clip, threshold));
  if (view === 'flagged') return listed.sort((a, b) => confidenceOf(a) - confidenceOf(b));
  if (view === 'possible') return listed.sort((a, b) => confidenceOf(b) - confidenceOf(a));
  return listed;
}

/**
 * What "Looks right, next" leads to: the flagged clips, then the possible rallies, then the other
 * unchecked clips, onward from `fromId` and round to the first. Those that the view shows come
 * first. After them it leaves the view for a clip in doubt, but not for a merely unchecked one.
 */
export function nextToCheck(
  among: Clips,
  fromId: string | null,
  view: ClipView,
  threshold: number,
): Clip | undefined {
  const { clips, highlights } = among;
  const from = clips.findIndex(({ id }) => id === fromId);
  const unchecked = [...clips.slice(from + 1), ...clips.slice(0, Math.max(0, from))].filter(
    (clip) => !clip.reviewed,
  );
  const doubtful = (['flagged', 'possible'] as const).flatMap((doubt) =>
    clipsIn(doubt, { clips: unchecked, highlights }, threshold),
  );
  return (
    [...doubtful, ...unchecked].find((clip) => isIn(view, among, clip, threshold)) ?? doubtful[0]
  );
}
