import { countOf } from '../../core/format';
import type { Clip, Project } from '../../core/project';
import { totalLength } from '../../core/span';
import { hasTag, labelOf } from '../../core/tags';
import { formatTime } from '../../core/time';
import { playSpan } from '../../core/timeline/clip';

const differ = (a: unknown, b: unknown): boolean =>
  a !== b && JSON.stringify(a) !== JSON.stringify(b);

const nameOf = (clip: Clip): string => `the clip at ${formatTime(playSpan(clip).startMs)}`;

function verbFor(before: Clip, after: Clip): string {
  if (before.kept !== after.kept) return after.kept ? 'restoring' : 'removing';
  if (before.starred !== after.starred && !after.leftOut) {
    return after.starred ? 'starring' : 'taking the star from';
  }
  const added = after.tags.find((tag) => !hasTag(before, tag));
  if (added) return `adding “${labelOf(added)}” to`;
  const taken = before.tags.find((tag) => !hasTag(after, tag));
  if (taken) return `taking “${labelOf(taken)}” from`;
  if (before.note !== after.note)
    return after.note ? 'writing the note on' : 'deleting the note on';
  if (differ(before.spotlights, after.spotlights)) {
    const isTaken = after.spotlights.length < before.spotlights.length;
    return isTaken ? 'taking the spotlight from' : 'placing the spotlight in';
  }
  if (differ(before.aim, after.aim)) return 'aiming the zoom in';
  if (before.leftOut !== after.leftOut) return after.leftOut ? 'leaving out' : 'putting back';
  const moved = before.rawStartMs !== after.rawStartMs || before.rawEndMs !== after.rawEndMs;
  return moved ? 'trimming' : 'checking';
}

function describeClips(before: readonly Clip[], after: readonly Clip[]): string {
  const earlier = new Map(before.map((clip) => [clip.id, clip]));
  const changed = after.filter((clip) => differ(earlier.get(clip.id), clip));
  const [clip] = changed;
  if (!clip) return 'a change to the clips';
  const old = earlier.get(clip.id);
  if (changed.length === 1) return `${old ? verbFor(old, clip) : 'adding'} ${nameOf(clip)}`;
  const isSplit = old && changed.length === 2 && after.length === before.length + 1;
  return isSplit ? `splitting ${nameOf(old)}` : `a change to ${countOf(changed.length, 'clip')}`;
}

/** What turned one version of a project into the next, in words that can follow "Undid". */
export function describeEdit(before: Project, after: Project): string {
  const changed = (...fields: (keyof Project)[]): boolean =>
    fields.some((field) => differ(before[field], after[field]));

  if (changed('clips')) return describeClips(before.clips, after.clips);
  if (changed('highlights')) {
    return after.highlights ? 'choosing the best minutes' : 'putting every rally back';
  }
  if (changed('gameStartMs')) return `moving the start to ${formatTime(after.gameStartMs)}`;
  if (changed('gameEndMs')) return `moving the end to ${formatTime(after.gameEndMs)}`;
  if (changed('ignored')) {
    const grew = totalLength(after.ignored) > totalLength(before.ignored);
    return grew ? 'ignoring a section' : 'bringing back an ignored section';
  }
  if (changed('court')) return 'the change to your court’s frame';
  if (changed('paddingBeforeMs', 'paddingAfterMs')) return 'the change to the padding';
  if (changed('mergeGapMs')) return 'the change to the merge gap';
  if (before.score.enabled !== after.score.enabled) {
    return `turning the score ${after.score.enabled ? 'on' : 'off'}`;
  }
  if (before.score.overlayEnabled !== after.score.overlayEnabled) {
    return `turning the score overlay ${after.score.overlayEnabled ? 'on' : 'off'}`;
  }
  if (differ(before.score.teams, after.score.teams)) return 'the change to a team’s name';
  return changed('score') ? 'a change to the score' : 'a change to the reel';
}
