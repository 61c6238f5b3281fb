import type { Project } from '../project';
import { adoptScore, listedScoreSchema, listScore, type ListedScore } from '../score/edit-list';
import { durationOf } from '../source';
import { subtract, union } from '../span';
import { cutOfEditList, type EditList } from './edit-list';
import { fitClips } from './fit-clips';

/** The events and the board, without what only this app keeps beside them. */
const publicPartOf = (score: ListedScore): string =>
  JSON.stringify(listedScoreSchema.parse({ ...score, tracking: undefined }));

function takeScore(project: Project, listed: ListedScore | null | undefined): Project {
  // A list that was saved without a score says nothing against the one that the project has.
  if (!listed || (!listed.events.length && project.score.enabled)) return project;
  const agrees = JSON.stringify(listed) === publicPartOf(listScore(project));
  return agrees ? project : adoptScore(project, listed);
}

/**
 * Makes a project's cut the edit list's, except that what the project ignores stays out. It starts
 * from the clips that the list was saved with, or else from the project's own, and changes only
 * those that the list's segments disagree with.
 */
export function importEditList(project: Project, list: EditList): Project {
  const { segments } = cutOfEditList(list);
  const saved = { ...project, ...list.review };
  const lastMs = Math.max(saved.gameEndMs, segments.at(-1)?.endMs ?? 0);
  const start: Project = {
    ...saved,
    gameStartMs: Math.min(saved.gameStartMs, segments[0]?.startMs ?? Infinity),
    gameEndMs: Math.min(lastMs, durationOf(project.sources)),
    ignored: saved.ignored.flatMap((span) => subtract(span, segments)),
  };
  const keepsPoints = !!list.score?.events.length || project.score.enabled;
  const fitted = fitClips(start, { segments, rallies: list.rallies ?? [], keepsPoints });
  const scored = takeScore(fitted, list.score);
  return { ...scored, ignored: union([...scored.ignored, ...project.ignored]) };
}
