import { explainFlag } from '../../../core/messages/flags';
import type { Clip, Project } from '../../../core/project';
import { overlapping, subtract, totalLength } from '../../../core/span';
import { formatTime } from '../../../core/time';
import {
  confidenceOf,
  flagsOf,
  isInReel,
  isPassedOver,
  isPossible,
  rawSpan,
} from '../../../core/timeline/clip';
import { playableSpans } from '../../../core/timeline/range';
import { shownSpan } from './clips';

/** Where a clip starts and how long it lasts, without what is ignored of it. */
export function timesOf(project: Project, clip: Clip): string {
  const span = shownSpan(project, clip);
  const parts = subtract(span, project.ignored);
  return `${formatTime((parts[0] ?? span).startMs, 1)} · ${(totalLength(parts) / 1000).toFixed(1)} s`;
}

function placeOf(project: Project, clip: Clip): string {
  if (!clip.kept) return 'Removed';
  if (clip.leftOut) return 'Left out';
  return isPassedOver(project, clip) ? 'Not in the best minutes' : 'Kept';
}

/** What has become of a clip, or why it is in doubt. */
export function statusOf(project: Project, clip: Clip, threshold: number): string {
  if (
    !overlapping(playableSpans(project), rawSpan(clip)).length &&
    (clip.kept || isPossible(clip))
  ) {
    return 'Not in the reel: ignored, or outside the game range';
  }
  if (isPossible(clip)) return `Possible rally, ${Math.round(100 * confidenceOf(clip))}% likely`;
  const place = placeOf(project, clip);
  // The first flag is the most telling, and the others add nothing that the user could act on.
  const [flag] = clip.reviewed ? [] : flagsOf(clip, threshold);
  if (flag) return `${isInReel(project, clip) ? '' : `${place}. `}${explainFlag(flag, clip)}`;
  const history = [
    clip.origin === 'manual' && 'added',
    clip.origin === 'split' && 'split',
    clip.manualTrim && 'trimmed',
    clip.starred && 'starred',
  ].filter(Boolean);
  const merelyChecked = clip.reviewed && isInReel(project, clip) && !history.length;
  return [place, ...(merelyChecked ? ['reviewed'] : history)].join(', ');
}
