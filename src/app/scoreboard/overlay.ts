import type { Project } from '../../core/project';
import { showsScoreboard } from '../../core/score/board';
import type { Reel } from '../../jobs/export';
import { drawScoreboard, explainMissingLetters } from '../../media/scoreboard/overlay';
import { loadPainter } from '../platform/painter';
import { cutFor } from '../state/project';

/** The scoreboard to burn into a project's reel; null when there is none to show. */
export function overlayOf(project: Project): Reel['overlay'] {
  if (!showsScoreboard(project)) return null;
  return async (size) =>
    drawScoreboard(project, cutFor(project).segments, size, await loadPainter());
}

/** What to ask about before that scoreboard is burned in; null if every letter can be drawn. */
export const missingLettersOf = async (project: Project): Promise<string | null> =>
  showsScoreboard(project) ? explainMissingLetters(project.score, await loadPainter()) : null;
