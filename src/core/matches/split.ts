import type { Project } from '../project';
import { NO_SCORE, ofTeam, withTeam } from '../score/state';
import type { Span } from '../span';
import { setGameRange } from '../timeline/range';

export const asFirstMatch = (project: Project, match: Span): Project => ({
  ...setGameRange(project, match),
  matchesSettled: true,
});

/**
 * A later match of a project's recording, as a project of its own. It keeps every clip and edit, so
 * that moving its marks brings back what lies outside. The score's set-up was the first match's, and
 * only the rules and our own team carry over.
 */
export function asLaterMatch(project: Project, match: Span): Project {
  const { score, ourTeam } = project;
  const { enabled, nearTeam, start, firstServes } = NO_SCORE;
  const teams = withTeam(NO_SCORE.teams, ourTeam, ofTeam(score.teams, ourTeam));
  return {
    ...asFirstMatch(project, match),
    highlights: null,
    score: { ...score, enabled, nearTeam, start, firstServes, teams },
  };
}
