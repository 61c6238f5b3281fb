import { ReelError } from '../errors';
import type { Project } from '../project';
import { byStart, lengthOf } from '../span';
import { formatTime } from '../time';
import { makeCut } from '../timeline/cut';
import type { RankedRally } from './rank';

export interface Highlights {
  /** With the other rallies left out, so that the score stays true. */
  readonly project: Project;
  /** In match order. */
  readonly chosen: readonly RankedRally[];
}

/** Taking a rally out is an edit, which re-analysis must not undo; so it counts as reviewed. */
const showingOnly = (project: Project, ids: ReadonlySet<string>): Project => ({
  ...project,
  clips: project.clips.map((clip) => {
    if (!clip.kept || clip.leftOut === !ids.has(clip.id)) return clip;
    return { ...clip, leftOut: !clip.leftOut, reviewed: true };
  }),
});

/**
 * Fills `targetMs` with whole rallies, padding included, best first. Starred rallies are always
 * in, even where they alone run over.
 */
export function chooseHighlights(
  project: Project,
  ranked: readonly RankedRally[],
  targetMs: number,
): Highlights {
  const ids = new Set(ranked.filter((rally) => rally.starred).map((rally) => rally.clipId));
  const length = (): number => makeCut(showingOnly(project, ids)).durationMs;
  let usedMs = length();

  for (const rally of ranked) {
    if (ids.has(rally.clipId) || usedMs + lengthOf(rally) > targetMs) continue;
    ids.add(rally.clipId);
    const withRally = length();
    if (withRally <= targetMs) usedMs = withRally;
    else ids.delete(rally.clipId);
  }
  if (!ids.size) {
    throw new ReelError(
      'invalid',
      `No whole rally fits in ${formatTime(targetMs)}. Allow more time.`,
    );
  }
  return {
    project: showingOnly(project, ids),
    chosen: ranked.filter((rally) => ids.has(rally.clipId)).sort(byStart),
  };
}

/** Brings back every rally that is left out. */
export const showEveryRally = (project: Project): Project =>
  showingOnly(project, new Set(project.clips.map((clip) => clip.id)));
