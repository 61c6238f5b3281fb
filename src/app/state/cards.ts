import { useEffect, useState } from 'react';
import { unanalysedSpans } from '../../core/analysed';
import { hasCode } from '../../core/errors';
import type { Project } from '../../core/project';
import type { ExportRecord } from '../../store/library';
import { takingTurns } from '../../store/turns';
import { useExportChanges } from './exports';
import { notifyError } from './notices';
import { clipCountOf, cutFor, isDraft } from './project';
import { library } from './saving';
import { readProject, useProjectChanges } from './stored-projects';

export type Status = 'draft' | 'analysing' | 'partlyAnalysed' | 'review' | 'exported' | 'damaged';

/** What a project's card shows beyond its summary. None of it is stored, so it cannot fall behind. */
export interface Card {
  readonly status: Status;
  /** The clips that are in the reel. */
  readonly clipCount: number;
  /** A moment of the first of them, or else of the game, for a cover picture. */
  readonly coverMs: number;
}

function statusOf(project: Project, exports: readonly ExportRecord[]): Status {
  const isCurrentReel = ({ kind, status, revision }: ExportRecord): boolean =>
    kind === 'mp4' && status === 'done' && revision === project.revision;
  if (project.analysing) return 'analysing';
  if (exports.some(isCurrentReel)) return 'exported';
  if (isDraft(project)) return 'draft';
  return unanalysedSpans(project).length ? 'partlyAnalysed' : 'review';
}

/** A damaged project has a card too, so that it can be deleted. */
export async function loadCard(id: string): Promise<Card> {
  try {
    const project = await readProject(id);
    const cut = cutFor(project);
    const { startMs = project.gameStartMs, endMs = project.gameEndMs } = cut.segments[0] ?? {};
    return {
      status: statusOf(project, await library().listExports(id)),
      clipCount: clipCountOf(cut),
      coverMs: Math.floor((startMs + endMs) / 2),
    };
  } catch (error) {
    if (!hasCode(error, 'badFile')) throw error;
    return { status: 'damaged', clipCount: 0, coverMs: 0 };
  }
}

/** Each card as it was last worked out, with the counts of changes that it had seen. */
const known = new Map<string, { readonly card: Card; readonly version: string }>();

/** One project at a time, so that a tap never waits behind a screenful of them. */
const oneAtATime = takingTurns();

/**
 * A project's card; undefined until it has first been read. Only the cards in view are worked out,
 * and only while `isShown`, so the list's cost does not grow with the number of projects.
 */
export function useCard(id: string, isShown: boolean): Card | undefined {
  const edits = useProjectChanges((counts) => (isShown ? (counts[id] ?? 0) : null));
  const version = `${edits} ${useExportChanges()}`;
  const [card, setCard] = useState(known.get(id)?.card);
  useEffect(() => {
    if (!isShown) return;
    let isWanted = true;
    oneAtATime(async () => {
      if (!isWanted) return;
      if (known.get(id)?.version !== version) known.set(id, { version, card: await loadCard(id) });
      setCard(known.get(id)?.card);
    }).catch((error: unknown) => {
      // It has just been deleted, and its card is about to go.
      if (!hasCode(error, 'invalid')) notifyError(error);
    });
    return () => void (isWanted = false);
  }, [id, isShown, version]);
  return card;
}
