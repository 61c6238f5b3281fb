import { useEffect, useState, useSyncExternalStore } from 'react';
import { applyFindings } from '../../../core/analysed';
import { analyse, type Analysis } from '../../../jobs/analysis';
import { timeLeftEstimator } from '../../../jobs/time-left';
import { withUnchangedSources } from '../../../jobs/unchanged-sources';
import { device } from '../../platform/device';
import { engine } from '../../platform/engine';
import { featureStore } from '../../platform/feature-store';
import { find } from '../../platform/finder';
import { isDraft } from '../../state/cards';
import {
  currentProject,
  edit,
  forgetHistory,
  record,
  recordAnalysis,
  useOpenProject,
} from '../../state/project';
import { throttled } from '../../throttled';

export type AnalysisJob =
  | { readonly phase: 'running'; readonly share: number; readonly leftMs: number | null }
  | { readonly phase: 'failed'; readonly error: unknown }
  | ({ readonly phase: 'done'; readonly found: number; readonly possible: number } & Pick<
      Analysis,
      'quality' | 'damaged' | 'cacheProblem'
    >);

const STARTING: AnalysisJob = { phase: 'running', share: 0, leftMs: null };

function takeIn({ curve, damaged, ...findings }: Analysis): void {
  const isFirst = isDraft(currentProject());
  const next = applyFindings(currentProject(), findings);
  recordAnalysis({ curve, damaged });
  edit(() => ({ ...next, analysing: false }), 'the last analysis');
  // Undoing the first analysis would only empty Review.
  if (isFirst) forgetHistory();
}

/** Only a project whose app was closed in the middle stays `analysing`, and so resumes by itself. */
function standDown(): void {
  if (useOpenProject.getState().project?.analysing) record({ analysing: false });
}

/**
 * Analyses the open project for as long as the screen is there. In the background it stops; each
 * finished chunk is in the cache, so starting again resumes.
 */
export function useAnalysisJob(): { job: AnalysisJob; paused: boolean; retry: () => void } {
  const [job, setJob] = useState<AnalysisJob>(STARTING);
  const foreground = useSyncExternalStore(device.onForegroundChange, device.isForeground);
  const working = foreground && job.phase === 'running';

  useEffect(() => standDown, []);

  useEffect(() => {
    if (!working) return;
    const stop = new AbortController();
    const { signal } = stop;
    const timeLeft = timeLeftEstimator();
    const onProgress = throttled((share) => {
      if (!signal.aborted) setJob({ phase: 'running', share, leftMs: timeLeft(share) });
    });
    const letSleep = device.keepAwake();

    record({ analysing: true });
    const project = currentProject();
    withUnchangedSources(project.sources, { engine, cache: featureStore }, (tools) =>
      analyse(project, { ...tools, find }, { signal, onProgress }),
    )
      .then((analysis) => {
        if (signal.aborted) return;
        takeIn(analysis);
        const { rallies, quality, damaged, cacheProblem } = analysis;
        const found = rallies.filter((rally) => rally.kept).length;
        const possible = rallies.length - found;
        setJob({ phase: 'done', found, possible, quality, damaged, cacheProblem });
      })
      .catch((error: unknown) => signal.aborted || setJob({ phase: 'failed', error }));
    return () => {
      stop.abort();
      letSleep();
    };
  }, [working]);

  return { job, paused: !foreground, retry: () => setJob(STARTING) };
}
