import { unanalysedSpans } from '../../core/analysed';
import { hasCode } from '../../core/errors';
import type { Project } from '../../core/project';
import type { ExportRecord, ProjectSummary } from '../../store/library';
import { clipCountOf, cutFor, isDraft } from './project';
import { library } from './saving';
import { readProject } from './stored-projects';

export type Status = 'draft' | 'analysing' | 'partlyAnalysed' | 'review' | 'exported' | 'damaged';

/** What the list of projects shows of one. None of it is stored, so it cannot fall behind. */
export interface Card extends ProjectSummary {
  readonly status: Status;
  /** The clips that are in the reel. */
  readonly clipCount: number;
  /** A moment of the first of them, for a cover picture. */
  readonly coverMs: number | null;
}

function statusOf(project: Project, reels: readonly ExportRecord[]): Status {
  const { id, revision, analysing } = project;
  if (analysing) return 'analysing';
  if (reels.some((reel) => reel.projectId === id && reel.revision === revision)) return 'exported';
  if (isDraft(project)) return 'draft';
  return unanalysedSpans(project).length ? 'partlyAnalysed' : 'review';
}

function cardOf(project: Project, reels: readonly ExportRecord[]): Card {
  const { id, name, sources, simulated, updatedAt } = project;
  const cut = cutFor(project);
  const [first] = cut.segments;
  return {
    ...{ id, name, sources, simulated, updatedAt },
    status: statusOf(project, reels),
    clipCount: clipCountOf(cut),
    coverMs: first ? Math.floor((first.startMs + first.endMs) / 2) : null,
  };
}

/** The last edited first. A damaged project is listed too, so that it can be deleted. */
export async function listCards(): Promise<Card[]> {
  const reels = await library().finishedReels();
  const cards: Card[] = [];
  for (const summary of await library().listProjects()) {
    try {
      cards.push(cardOf(await readProject(summary.id), reels));
    } catch (error) {
      if (!hasCode(error, 'badFile')) throw error;
      cards.push({ ...summary, status: 'damaged', clipCount: 0, coverMs: null });
    }
  }
  return cards.sort((a, b) => b.updatedAt - a.updatedAt);
}
