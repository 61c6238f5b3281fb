import type { Clip, Project } from '../project';
import { intersect, type Span } from '../span';

export const MIN_CLIP_MS = 1000;
const DISAGREEMENT_GAP = 0.4;
/** Keeps 0.7 - 0.3 from counting as more than 0.4, or the mean of 0.5 and 0.7 as less than 0.6. */
const ROUNDING = 1e-9;

export type Scores = Pick<Clip, 'audioScore' | 'videoScore'>;

export const rawSpan = (clip: Clip): Span => ({ startMs: clip.rawStartMs, endMs: clip.rawEndMs });

/** When the ball is in play, without the padding that a trim has made the clip's own. */
export const playSpan = (clip: Clip): Span =>
  (clip.play && intersect(clip.play, rawSpan(clip))) ?? rawSpan(clip);

const idSets = new WeakMap<readonly string[], ReadonlySet<string>>();

/** Whether the reel is cut down to the best minutes, and this clip is not among them. */
export function isPassedOver({ highlights }: Pick<Project, 'highlights'>, clip: Clip): boolean {
  if (!highlights) return false;
  const chosen = idSets.get(highlights) ?? new Set(highlights);
  idSets.set(highlights, chosen);
  return !chosen.has(clip.id);
}

export const isInReel = (project: Pick<Project, 'highlights'>, clip: Clip): boolean =>
  clip.kept && !clip.leftOut && !isPassedOver(project, clip);

/** The detector was too unsure to keep it, and the user has neither accepted nor dismissed it. */
export const isPossible = (clip: Pick<Clip, 'kept' | 'reviewed'>): boolean =>
  !clip.kept && !clip.reviewed;

export const confidenceOf = (clip: Scores): number => (clip.audioScore + clip.videoScore) / 2;

export const hasDisagreement = (clip: Scores): boolean =>
  Math.abs(clip.audioScore - clip.videoScore) > DISAGREEMENT_GAP + ROUNDING;

export type Flag = 'possibleRally' | 'disagreement' | 'lowConfidence';

/** Why the detector is unsure of a clip; empty when it is sure. */
export function flagsOf(clip: Scores & Pick<Clip, 'kept' | 'reviewed'>, threshold: number): Flag[] {
  if (isPossible(clip)) return ['possibleRally'];
  const flags: Flag[] = [];
  if (hasDisagreement(clip)) flags.push('disagreement');
  if (confidenceOf(clip) < threshold - ROUNDING) flags.push('lowConfidence');
  return flags;
}

/** Flagged, and not yet looked at by the user. */
export const needsReview = (clip: Clip, threshold: number): boolean =>
  !clip.reviewed && flagsOf(clip, threshold).length > 0;
