import type { Rally } from '../detection/types';
import type { Clip } from '../project';
import { intersect, lengthOf, subtract, totalLength, union, type Span } from '../span';
import { playSpan, rawSpan } from './clip';

/** Whether more than half of `span` lies in `others`, which are in order and disjoint. */
const isMostlyIn = (span: Span, others: readonly Span[]): boolean =>
  2 * totalLength(subtract(span, others)) < lengthOf(span);

/** Whether two findings are of one rally: they share more than half of the shorter. */
export function isSameRally(a: Span, b: Span): boolean {
  const shared = intersect(a, b);
  return shared !== null && 2 * lengthOf(shared) > Math.min(lengthOf(a), lengthOf(b));
}

/** What the user has judged with a clip: its footage, and any of the rally that they trimmed off. */
const judgedBy = (clip: Clip): Span[] =>
  clip.play && clip.origin !== 'manual' ? [rawSpan(clip), clip.play] : [rawSpan(clip)];

/**
 * The rallies of a new analysis that may join the user's own clips, those of `clips` that are
 * reviewed. One that lies mostly inside theirs is a double, and is dropped. One that holds a clip of
 * theirs and much more may be a double or a rally of its own, so it is offered as a possible rally.
 */
export function withoutDoubles(clips: readonly Clip[], rallies: readonly Rally[]): Rally[] {
  const own = clips.filter((clip) => clip.reviewed);
  const unchecked = clips.filter((clip) => !clip.reviewed);
  const judged = union(own.flatMap(judgedBy));
  const played = union(own.filter((clip) => clip.kept).map(playSpan));
  return rallies.flatMap((rally): Rally | [] => {
    const isIt = (clip: Clip): boolean => isSameRally(playSpan(clip), rally);
    // It was listed beside the user's clips before. Removing one that covers it was not about it.
    const earlier = unchecked.filter(isIt);
    if (isMostlyIn(rally, earlier.length ? played : judged)) return [];
    const wasKept = earlier.some((clip) => clip.kept);
    const holdsOwn = own.some((clip) => clip.origin !== 'manual' && isIt(clip));
    return holdsOwn && !wasKept ? { ...rally, kept: false } : rally;
  });
}
