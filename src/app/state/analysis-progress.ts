import type { Span } from '../../core/span';
import { isUnfinished, type UnfinishedJob } from '../../jobs/job';
import { jobOf, useJobs } from './jobs';
import { useProject } from './project';

const NOTHING: readonly Span[] = [];

function unfinishedAnalysisOf(projectId: string): UnfinishedJob | undefined {
  const job = jobOf(projectId, 'analysis');
  return isUnfinished(job) ? job : undefined;
}

/** Whether more rallies are on their way to the open project. Its job may be waiting or paused. */
export function useIsAnalysing(): boolean {
  const id = useProject((project) => project.id);
  return useJobs(() => unfinishedAnalysisOf(id) !== undefined);
}

/** That job, with its phase and progress. It changes ten times a second, so keep its user small. */
export function useAnalysisJob(): UnfinishedJob | undefined {
  const id = useProject((project) => project.id);
  return useJobs(() => unfinishedAnalysisOf(id));
}

/** The parts of the open project whose rallies have arrived, in order. They grow during an analysis. */
export const useReadSpans = (): readonly Span[] =>
  useProject((project) => project.analysed?.spans ?? NOTHING);
