import type { Project } from '../project';
import { scoreOf } from './score';
import type { Standing } from './standing';

export interface TimedStanding {
  readonly fromMs: number;
  readonly standing: Standing;
}

/** Tracking is on, and some point has gone to a team. Until then there is no score to show. */
export const hasScore = (project: Project): boolean =>
  project.score.enabled && scoreOf(project).events.some(({ side }) => side !== 'none');

export const showsScoreboard = (project: Project): boolean =>
  project.score.overlayEnabled && hasScore(project);

/** What the board shows, each from its time until the next one's. The first is from zero. */
export function standingsOf(project: Project): TimedStanding[] {
  const { opening, events } = scoreOf(project);
  const standings = [{ fromMs: 0, standing: opening }];
  for (const { timeMs, before, after } of events) {
    if (after === before) continue;
    if (standings.at(-1)?.fromMs === timeMs) standings.pop();
    standings.push({ fromMs: timeMs, standing: after });
  }
  return standings;
}
