import type { Rally } from '../detection/types';
import { ReelError } from '../errors';
import { LIMITS } from '../limits';
import type { Clip, Project } from '../project';
import { intersect, lengthOf, overlapping, union, type Span } from '../span';
import { MIN_CLIP_MS, rawSpan } from './clip';
import { effectiveSpans } from './cut';
import { snapToFrame, type FrameTimes } from './frames';
import { gameSpan } from './range';

const MANUAL_REACH_MS = 5000;

export function findClip(project: Project, id: string): Clip {
  const clip = project.clips.find((candidate) => candidate.id === id);
  if (!clip) throw new ReelError('invalid', 'That clip is no longer in the project.');
  return clip;
}

const numberOf = (clip: Clip): number => Number(/^c(\d+)$/.exec(clip.id)?.[1] ?? 0);
const lastNumber = (project: Project): number => Math.max(0, ...project.clips.map(numberOf));

/** The id that the next added clip, or the second half of the next split, will get. */
export const nextClipId = (project: Project): string => `c${lastNumber(project) + 1}`;

function withClips(project: Project, clips: Clip[]): Project {
  if (clips.length > LIMITS.clips) {
    throw new ReelError('invalid', `A project can hold at most ${LIMITS.clips} clips.`);
  }
  return { ...project, clips: clips.sort((a, b) => a.rawStartMs - b.rawStartMs) };
}

/** Every edit marks its clip reviewed, so that re-analysis never undoes it. */
const edit = (project: Project, id: string, ...changes: Partial<Clip>[]): Project => {
  const clip = findClip(project, id);
  return withClips(project, [
    ...project.clips.filter((other) => other !== clip),
    ...changes.map((change) => ({ ...clip, ...change, reviewed: true })),
  ]);
};

export const markReviewed = (project: Project, id: string): Project => edit(project, id, {});

/** "Not a rally": out of the reel and out of the score. */
export const removeClip = (project: Project, id: string): Project =>
  edit(project, id, { kept: false, leftOut: false, starred: false });

export const restoreClip = (project: Project, id: string): Project =>
  edit(project, id, { kept: true, leftOut: false });

/** Out of the reel, while its point still counts. */
export const leaveOutClip = (project: Project, id: string): Project =>
  edit(project, id, { kept: true, leftOut: true, starred: false });

export const starClip = (project: Project, id: string, starred: boolean): Project =>
  edit(project, id, starred ? { starred, kept: true, leftOut: false } : { starred });

/**
 * Moves one end of a clip to the nearest frame that leaves it a second long and inside the game
 * range. The padded bounds become the clip's own first, so the other end stays where it was shown.
 */
export function trimClip(
  project: Project,
  id: string,
  edge: 'start' | 'end',
  timeMs: number,
  frames: FrameTimes,
): Project {
  const clip = findClip(project, id);
  const shown = effectiveSpans(project).get(id);
  const [low, high] =
    edge === 'start'
      ? [project.gameStartMs, (shown?.endMs ?? -Infinity) - MIN_CLIP_MS]
      : [(shown?.startMs ?? Infinity) + MIN_CLIP_MS, project.gameEndMs];
  if (!shown || low > high) {
    throw new ReelError('invalid', 'This clip lies outside the game range.');
  }
  const allowed = frames.filter((time) => low <= time && time <= high);
  const at = snapToFrame(allowed, Math.min(high, Math.max(low, timeMs)));
  return edit(project, id, {
    rawStartMs: edge === 'start' ? at : shown.startMs,
    rawEndMs: edge === 'end' ? at : shown.endMs,
    manualTrim: true,
    play: clip.play ?? rawSpan(clip),
  });
}

export const canSplit = (clip: Clip, timeMs: number): boolean =>
  timeMs - clip.rawStartMs >= MIN_CLIP_MS && clip.rawEndMs - timeMs >= MIN_CLIP_MS;

/** The first half keeps the clip's id and its serve. */
export function splitClip(project: Project, id: string, timeMs: number): Project {
  const at = Math.floor(timeMs);
  if (!canSplit(findClip(project, id), at)) {
    throw new ReelError('invalid', 'A split must leave at least 1 second on each side.');
  }
  return edit(
    project,
    id,
    { origin: 'split', rawEndMs: at },
    { origin: 'split', rawStartMs: at, id: nextClipId(project), serve: null },
  );
}

/** A clip with no history: in the reel, untrimmed, and certain. */
export const plainClip = (id: string, span: Span): Clip => ({
  id,
  rawStartMs: span.startMs,
  rawEndMs: span.endMs,
  origin: 'manual',
  kept: true,
  leftOut: false,
  starred: false,
  audioScore: 1,
  videoScore: 1,
  reviewed: true,
  manualTrim: false,
  play: null,
  serve: null,
});

/** Adds a missed rally: five seconds either side of the playhead. */
export function addClip(project: Project, playheadMs: number): Project {
  const at = Math.floor(playheadMs);
  const reach = { startMs: at - MANUAL_REACH_MS, endMs: at + MANUAL_REACH_MS };
  const span = intersect(reach, gameSpan(project));
  if (!span || lengthOf(span) < MIN_CLIP_MS) {
    throw new ReelError('invalid', 'Move the playhead into the game range to add a rally.');
  }
  return withClips(project, [...project.clips, plainClip(nextClipId(project), span)]);
}

/**
 * Takes in the result of an analysis. Clips that the user has touched stay as they are, the rest
 * are replaced, and a new rally that overlaps one of the user's is dropped as its double.
 */
export function applyRallies(project: Project, rallies: readonly Rally[]): Project {
  const own = project.clips.filter((clip) => clip.reviewed);
  const taken = union(own.map((clip) => clip.play ?? rawSpan(clip)).concat(own.map(rawSpan)));
  const first = lastNumber(project) + 1;
  const found = rallies
    .filter((rally) => !overlapping(taken, rally).length)
    .map(({ kept, audioScore, videoScore, serve, ...span }, index): Clip => ({
      ...plainClip(`c${first + index}`, span),
      origin: 'detected',
      reviewed: false,
      ...{ kept, audioScore, videoScore, serve },
    }));
  return withClips(project, [...own, ...found]);
}
