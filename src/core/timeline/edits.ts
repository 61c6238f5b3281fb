import type { Rally } from '../detection/types';
import { ReelError } from '../errors';
import { LIMITS } from '../limits';
import type { Clip, Project } from '../project';
import { clamp } from '../maths';
import { intersect, lengthOf, type Span } from '../span';
import { isPassedOver, isPossible, MIN_CLIP_MS, playSpan, rawSpan } from './clip';
import { effectiveSpans } from './cut';
import { snapToFrame, type FrameTimes } from './frames';
import { gameSpan } from './range';
import { isSameRally, withoutDoubles } from './reanalysis';

const MANUAL_REACH_MS = 5000;

export function findClip(project: Project, id: string): Clip {
  const clip = project.clips.find((candidate) => candidate.id === id);
  if (!clip) throw new ReelError('invalid', { id: 'clipGone' });
  return clip;
}

const numberOf = (clip: Clip): number => Number(/^c(\d+)$/.exec(clip.id)?.[1] ?? 0);
const lastNumber = (project: Project): number => Math.max(0, ...project.clips.map(numberOf));

/** The id that the next added clip, or the second half of the next split, will get. */
export const nextClipId = (project: Project): string => `c${lastNumber(project) + 1}`;

function withClips(project: Project, clips: Clip[]): Project {
  if (clips.length > LIMITS.clips) {
    throw new ReelError('invalid', { id: 'tooManyClips' });
  }
  return { ...project, clips: clips.sort((a, b) => a.rawStartMs - b.rawStartMs) };
}

/** Every edit marks its clip reviewed, so that re-analysis never undoes it. */
export const editClip = (project: Project, id: string, ...changes: Partial<Clip>[]): Project => {
  const clip = findClip(project, id);
  return withClips(project, [
    ...project.clips.filter((other) => other !== clip),
    ...changes.map((change) => ({ ...clip, ...change, reviewed: true })),
  ]);
};

/** A clip that the user asks for by hand is in the reel, also while that holds only the best minutes. */
function choosing(id: string, project: Project): Project {
  const { highlights } = project;
  return !highlights || highlights.includes(id)
    ? project
    : { ...project, highlights: [...highlights, id] };
}

export const markReviewed = (project: Project, id: string): Project => editClip(project, id, {});

/** "Not a rally": out of the reel and out of the score. It also dismisses a possible rally. */
export const removeClip = (project: Project, id: string): Project =>
  editClip(project, id, { kept: false, leftOut: false, starred: false });

/** Brings back a clip that is out of the reel, or accepts a possible rally. */
export const restoreClip = (project: Project, id: string): Project =>
  choosing(id, editClip(project, id, { kept: true, leftOut: false }));

/** Out of the reel, while its point still counts. */
export const leaveOutClip = (project: Project, id: string): Project =>
  editClip(project, id, { kept: true, leftOut: true, starred: false });

export const starClip = (project: Project, id: string, starred: boolean): Project =>
  editClip(starred ? restoreClip(project, id) : project, id, { starred });

/** Who trims, splits or tags a possible rally takes it for a rally. Marking it reviewed alone would dismiss it. */
export const accepting = (project: Project, id: string): Project =>
  isPossible(findClip(project, id)) ? restoreClip(project, id) : project;

/**
 * The bounds that a trim makes a clip's own: its padding, up to the rallies on either side. Taking in
 * a part of those would keep that part in the reel when the user removes them.
 */
function boundsToKeep(project: Project, clip: Clip, padded: Span): Span {
  const others = project.clips.filter((other) => other.kept && other.id !== clip.id).map(playSpan);
  const ends = others.filter(({ startMs }) => startMs < clip.rawStartMs).map(({ endMs }) => endMs);
  const starts = others.filter(({ endMs }) => endMs > clip.rawEndMs).map(({ startMs }) => startMs);
  return {
    startMs: Math.max(padded.startMs, Math.min(clip.rawStartMs, Math.max(...ends))),
    endMs: Math.min(padded.endMs, Math.max(clip.rawEndMs, Math.min(...starts))),
  };
}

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
  const padded = effectiveSpans(project).get(id);
  const shown = padded && boundsToKeep(project, clip, padded);
  const [low, high] =
    edge === 'start'
      ? [project.gameStartMs, (shown?.endMs ?? -Infinity) - MIN_CLIP_MS]
      : [(shown?.startMs ?? Infinity) + MIN_CLIP_MS, project.gameEndMs];
  if (!shown || low > high) {
    throw new ReelError('invalid', { id: 'clipOutsideGame' });
  }
  const allowed = frames.filter((time) => low <= time && time <= high);
  // No frame begins at the game's end, yet a clip that holds its last frame ends there.
  const at =
    edge === 'end' && timeMs >= high ? high : snapToFrame(allowed, clamp(timeMs, low, high));
  return editClip(accepting(project, id), id, {
    rawStartMs: edge === 'start' ? at : shown.startMs,
    rawEndMs: edge === 'end' ? at : shown.endMs,
    manualTrim: true,
    play: clip.play ?? rawSpan(clip),
  });
}

const canSplit = (clip: Clip, timeMs: number): boolean =>
  timeMs - clip.rawStartMs >= MIN_CLIP_MS && clip.rawEndMs - timeMs >= MIN_CLIP_MS;

/** The first half keeps the clip's id and its serve. Both keep its tags and its note. */
export function splitClip(project: Project, id: string, timeMs: number): Project {
  const at = Math.floor(timeMs);
  const clip = findClip(project, id);
  if (!canSplit(clip, at)) {
    throw new ReelError('invalid', { id: 'splitTooNearEdge' });
  }
  const second = nextClipId(project);
  const early = clip.spotlights.filter(({ matchMs }) => matchMs < at);
  const late = clip.spotlights.filter(({ matchMs }) => matchMs >= at);
  const split = editClip(
    accepting(project, id),
    id,
    { origin: 'split', rawEndMs: at, spotlights: early },
    { origin: 'split', rawStartMs: at, id: second, serve: null, spotlights: late },
  );
  return isPassedOver(split, findClip(split, id)) ? split : choosing(second, split);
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
  tags: [],
  note: '',
  spotlights: [],
  aim: null,
});

/** Adds a missed rally: five seconds either side of the playhead. */
export function addClip(project: Project, playheadMs: number): Project {
  const at = Math.floor(playheadMs);
  const reach = { startMs: at - MANUAL_REACH_MS, endMs: at + MANUAL_REACH_MS };
  const span = intersect(reach, gameSpan(project));
  if (!span || lengthOf(span) < MIN_CLIP_MS) {
    throw new ReelError('invalid', { id: 'playheadOutsideGame' });
  }
  const id = nextClipId(project);
  return choosing(id, withClips(project, [...project.clips, plainClip(id, span)]));
}

/**
 * Takes in the result of an analysis. Clips that the user has touched stay as they are, and the rest
 * are replaced. A rally that is found again keeps its id, and with it its place among the best
 * minutes and any correction of its point.
 */
export function applyRallies(project: Project, rallies: readonly Rally[]): Project {
  const own = project.clips.filter((clip) => clip.reviewed);
  const unchecked = project.clips.filter((clip) => !clip.reviewed);
  const chosen = own.filter((clip) => !isPassedOver(project, clip)).map((clip) => clip.id);
  const used = new Set<string>();
  let number = lastNumber(project);
  const found = withoutDoubles(project.clips, rallies).map((rally): Clip => {
    const earlier = unchecked.filter((clip) => isSameRally(rawSpan(clip), rally));
    const id = earlier.find((clip) => !used.has(clip.id))?.id ?? `c${++number}`;
    used.add(id);
    if (earlier.some((clip) => !isPassedOver(project, clip))) chosen.push(id);
    const { kept, audioScore, videoScore, serve } = rally;
    return {
      ...plainClip(id, rally),
      origin: 'detected',
      reviewed: false,
      ...{ kept, audioScore, videoScore, serve },
    };
  });
  return withClips({ ...project, highlights: project.highlights && chosen }, [...own, ...found]);
}
