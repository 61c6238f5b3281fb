import { i18n } from '../../core/i18n';
import type { Clip, Project } from '../../core/project';
import { totalLength } from '../../core/span';
import { hasTag, shownLabelOf } from '../../core/tags';
import { formatTime } from '../../core/time';
import { playSpan } from '../../core/timeline/clip';

const differ = (a: unknown, b: unknown): boolean =>
  a !== b && JSON.stringify(a) !== JSON.stringify(b);

const timeOf = (clip: Clip): string => formatTime(playSpan(clip).startMs);

function describeClip(before: Clip, after: Clip): string {
  const time = timeOf(after);
  if (before.kept !== after.kept) {
    return after.kept
      ? i18n.t('Restoring the clip at {time}', { time })
      : i18n.t('Removing the clip at {time}', { time });
  }
  if (before.starred !== after.starred && !after.leftOut) {
    return after.starred
      ? i18n.t('Starring the clip at {time}', { time })
      : i18n.t('Taking the star from the clip at {time}', { time });
  }
  const added = after.tags.find((tag) => !hasTag(before, tag));
  if (added) {
    return i18n.t('Adding “{tag}” to the clip at {time}', { tag: shownLabelOf(added), time });
  }
  const taken = before.tags.find((tag) => !hasTag(after, tag));
  if (taken) {
    return i18n.t('Taking “{tag}” from the clip at {time}', { tag: shownLabelOf(taken), time });
  }
  if (before.note !== after.note) {
    return after.note
      ? i18n.t('Writing the note on the clip at {time}', { time })
      : i18n.t('Deleting the note on the clip at {time}', { time });
  }
  if (differ(before.spotlights, after.spotlights)) {
    return after.spotlights.length < before.spotlights.length
      ? i18n.t('Taking the spotlight from the clip at {time}', { time })
      : i18n.t('Placing the spotlight in the clip at {time}', { time });
  }
  if (differ(before.aim, after.aim))
    return i18n.t('Aiming the zoom in the clip at {time}', { time });
  if (before.leftOut !== after.leftOut) {
    return after.leftOut
      ? i18n.t('Leaving out the clip at {time}', { time })
      : i18n.t('Putting back the clip at {time}', { time });
  }
  const moved = before.rawStartMs !== after.rawStartMs || before.rawEndMs !== after.rawEndMs;
  return moved
    ? i18n.t('Trimming the clip at {time}', { time })
    : i18n.t('Checking the clip at {time}', { time });
}

function describeClips(before: readonly Clip[], after: readonly Clip[]): string {
  const earlier = new Map(before.map((clip) => [clip.id, clip]));
  const changed = after.filter((clip) => differ(earlier.get(clip.id), clip));
  const [clip] = changed;
  if (!clip) return i18n.t('A change to the clips');
  const old = earlier.get(clip.id);
  if (changed.length === 1) {
    return old
      ? describeClip(old, clip)
      : i18n.t('Adding the clip at {time}', { time: timeOf(clip) });
  }
  const isSplit = old && changed.length === 2 && after.length === before.length + 1;
  if (isSplit) return i18n.t('Splitting the clip at {time}', { time: timeOf(old) });
  return i18n.t('A change to {count, plural, one {# clip} other {# clips}}', {
    count: changed.length,
  });
}

/** What turned one version of a project into the next, as a label that stands alone. */
export function describeEdit(before: Project, after: Project): string {
  const changed = (...fields: (keyof Project)[]): boolean =>
    fields.some((field) => differ(before[field], after[field]));

  if (changed('clips')) return describeClips(before.clips, after.clips);
  if (changed('highlights')) {
    return after.highlights
      ? i18n.t('Choosing the best minutes')
      : i18n.t('Putting every rally back');
  }
  if (changed('gameStartMs')) {
    return i18n.t('Moving the start to {time}', { time: formatTime(after.gameStartMs) });
  }
  if (changed('gameEndMs')) {
    return i18n.t('Moving the end to {time}', { time: formatTime(after.gameEndMs) });
  }
  if (changed('ignored')) {
    const grew = totalLength(after.ignored) > totalLength(before.ignored);
    return grew ? i18n.t('Ignoring a section') : i18n.t('Bringing back an ignored section');
  }
  if (changed('court')) return i18n.t('The change to your court’s frame');
  if (changed('paddingBeforeMs', 'paddingAfterMs')) return i18n.t('The change to the padding');
  if (changed('mergeGapMs')) return i18n.t('The change to which gaps are joined');
  if (before.score.enabled !== after.score.enabled) {
    return after.score.enabled ? i18n.t('Turning the score on') : i18n.t('Turning the score off');
  }
  if (before.score.overlayEnabled !== after.score.overlayEnabled) {
    return after.score.overlayEnabled
      ? i18n.t('Turning the score overlay on')
      : i18n.t('Turning the score overlay off');
  }
  if (differ(before.score.teams, after.score.teams)) return i18n.t('The change to a team’s name');
  return changed('score') ? i18n.t('A change to the score') : i18n.t('A change to the reel');
}
