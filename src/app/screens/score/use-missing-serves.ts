import { useEffect } from 'react';
import type { Clip } from '../../../core/project';
import { clipsWithoutServe, serveSearchFor } from '../../../core/score/serves';
import { playSpan } from '../../../core/timeline/clip';
import { findServes } from '../../platform/finder';
import { loadFeatures } from '../../state/features';
import { notifyError } from '../../state/notices';
import { currentProject, record, useAnalysis } from '../../state/project';

/** Rallies in which no serve was seen, so that each visit to Score does not look again. */
const searched = new Set<string>();

async function fillServes(signal: AbortSignal): Promise<void> {
  const project = currentProject();
  const keyOf = (clip: Clip): string => JSON.stringify([project.id, project.court, playSpan(clip)]);
  const unseen = clipsWithoutServe(project).filter((clip) => !searched.has(keyOf(clip)));
  if (!unseen.length) return;
  const search = serveSearchFor(project, unseen);
  const serves = await findServes(await loadFeatures(project, { signal }), search);
  if (signal.aborted) return;

  const found = new Map(unseen.map((clip, index) => [keyOf(clip), serves[index] ?? null]));
  for (const [key, serve] of found) if (!serve) searched.add(key);
  if (!serves.some(Boolean)) return;
  const withServe = (clip: Clip): Clip => {
    const serve = !clip.serve && found.get(keyOf(clip));
    return serve ? { ...clip, serve } : clip;
  };
  record({ clips: currentProject().clips.map(withServe) });
}

/** Looks for the serve in clips that were added or split, which the analysis never saw. */
export function useMissingServes(): void {
  const analysed = !!useAnalysis()?.curve.length;
  useEffect(() => {
    if (!analysed) return;
    const work = new AbortController();
    fillServes(work.signal).catch((error: unknown) => work.signal.aborted || notifyError(error));
    return () => work.abort();
  }, [analysed]);
}
