import { ReelError } from '../errors';
import type { Project } from '../project';
import { atOnce, type Sliced } from '../slices';
import { byStart, lengthOf } from '../span';
import { makeCut } from '../timeline/cut';
import type { RankedRally } from './rank';

export interface Highlights {
  /** With the choice as its `highlights`. No clip is changed, so flags and the score stay true. */
  readonly project: Project;
  /** In match order. */
  readonly chosen: readonly RankedRally[];
  /** By how much the starred rallies alone exceed the time allowed; 0 when they fit. */
  readonly overrunMs: number;
}

const showingOnly = (project: Project, ids: ReadonlySet<string>): Project => ({
  ...project,
  highlights: [...ids],
});

/**
 * Fills `targetMs` with whole rallies, padding included, best first. Starred rallies are always
 * in, even where they alone run over.
 */
export function* choosingHighlights(
  project: Project,
  ranked: readonly RankedRally[],
  targetMs: number,
): Sliced<Highlights> {
  const ids = new Set(ranked.filter((rally) => rally.starred).map((rally) => rally.clipId));
  const length = (): number => makeCut(showingOnly(project, ids)).durationMs;
  let usedMs = length();

  for (const rally of ranked) {
    if (ids.has(rally.clipId) || usedMs + lengthOf(rally) > targetMs) continue;
    ids.add(rally.clipId);
    const withRally = length();
    if (withRally <= targetMs) usedMs = withRally;
    else ids.delete(rally.clipId);
    yield;
  }
  if (!ids.size) {
    throw new ReelError('invalid', { id: 'noRallyFits', targetMs });
  }
  return {
    project: showingOnly(project, ids),
    chosen: ranked.filter((rally) => ids.has(rally.clipId)).sort(byStart),
    overrunMs: Math.max(0, usedMs - targetMs),
  };
}

export const chooseHighlights = (
  project: Project,
  ranked: readonly RankedRally[],
  targetMs: number,
): Highlights => atOnce(choosingHighlights(project, ranked, targetMs));

/** Ends the choice of best minutes. What the user left out by hand stays out. */
export const showEveryRally = (project: Project): Project => ({ ...project, highlights: null });
