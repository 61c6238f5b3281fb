import type { Project } from '../../core/project';
import { showsScoreboard } from '../../core/score/board';
import { explainMissingLetters } from '../../media/graphics/missing-letters';
import { loadPainter } from '../platform/painter';

/** What to ask about before a project's scoreboard is burned in; null if every letter can be drawn. */
export const missingLettersOf = async (project: Project): Promise<string | null> =>
  showsScoreboard(project) ? explainMissingLetters(project.score, await loadPainter()) : null;
