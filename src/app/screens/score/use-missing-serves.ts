import { useEffect } from 'react';
import { playSpan } from '../../../core/timeline/clip';
import { playableSpans } from '../../../core/timeline/range';
import { findServes } from '../../platform/finder';
import { loadFeatures } from '../../state/features';
import { notifyError } from '../../state/notices';
import { currentProject, record, useAnalysis } from '../../state/project';

async function fillServes(signal: AbortSignal): Promise<void> {
  const project = currentProject();
  const unseen = project.clips.filter(
    ({ kept, serve, origin }) => kept && !serve && origin !== 'detected',
  );
  if (!unseen.length) return;
  const options = { spans: playableSpans(project), court: project.court };
  const serves = await findServes(
    await loadFeatures(project, { signal }),
    options,
    unseen.map(playSpan),
  );
  if (signal.aborted || !serves.some(Boolean)) return;
  const found = new Map(unseen.map(({ id }, index) => [id, serves[index] ?? null]));
  const { clips } = currentProject();
  record({
    clips: clips.map((clip) =>
      found.get(clip.id) ? { ...clip, serve: found.get(clip.id) ?? null } : clip,
    ),
  });
}

/** Looks for the serve in clips that were added or split, which the analysis never saw. */
export function useMissingServes(): void {
  const analysed = !!useAnalysis()?.curve.length;
  useEffect(() => {
    if (!analysed) return;
    const work = new AbortController();
    fillServes(work.signal).catch(notifyError);
    return () => work.abort();
  }, [analysed]);
}
