import type { Project } from '../../core/project';
import { showsScoreboard, standingsOf } from '../../core/score/board';
import { makeCut, type Cut } from '../../core/timeline/cut';
import { newId } from './ids';

const cuts = new WeakMap<Project, Cut>();

/** `makeCut`, worked out once for each version of a project. */
export function cutFor(project: Project): Cut {
  const cut = cuts.get(project) ?? makeCut(project);
  cuts.set(project, cut);
  return cut;
}

const timesOf = (project: Project): string =>
  cutFor(project)
    .segments.map(({ startMs, endMs }) => `${startMs}-${endMs}`)
    .join();

const boardOf = (project: Project): string | null =>
  showsScoreboard(project)
    ? JSON.stringify([project.score.teams, project.score.colours, standingsOf(project)])
    : null;

const framingOf = ({ clips }: Project): string =>
  JSON.stringify(
    clips
      .filter(({ aim, spotlights }) => aim || spotlights.length)
      .map(({ id, aim, spotlights }) => [id, aim, spotlights]),
  );

const makeSameReel = (a: Project, b: Project): boolean =>
  timesOf(a) === timesOf(b) && boardOf(a) === boardOf(b) && framingOf(a) === framingOf(b);

/** `after`, with a new revision if its reel is another than that of `before`. */
export const revised = (before: Project, after: Project): Project =>
  makeSameReel(before, after) ? after : { ...after, revision: newId() };
