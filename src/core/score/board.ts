import type { Project } from '../project';
import { hasScore, scoreOf } from './score';
import type { Standing } from './standing';

export interface TimedStanding {
  readonly fromMs: number;
  readonly standing: Standing;
}

export const showsScoreboard = (project: Project): boolean =>
  project.score.overlayEnabled && hasScore(project);

/** What the board shows, each from its time until the next one's. The first is from zero. */
export function standingsOf(project: Project): TimedStanding[] {
  const { opening, sets } = scoreOf(project);
  const standings = [{ fromMs: 0, standing: opening }];
  sets.forEach(({ events }, index) => {
    for (const { kind, timeMs, before, after } of events) {
      if (after === before) continue;
      const serving = kind === 'newSet' ? sets[index + 1]?.firstServer : undefined;
      if (standings.at(-1)?.fromMs === timeMs) standings.pop();
      standings.push({ fromMs: timeMs, standing: serving ? { ...after, serving } : after });
    }
  });
  return standings;
}
