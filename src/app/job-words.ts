import type { Job, JobKind } from '../jobs/job';

const WORDS: Record<JobKind, Record<Exclude<Job['phase'], 'running'>, string>> = {
  analysis: {
    waiting: 'Waiting to analyse',
    paused: 'Analysis paused',
    locked: 'Needs your OK',
    done: 'Analysed',
    failed: 'Analysis failed',
  },
  export: {
    waiting: 'Waiting to export',
    paused: 'Export paused',
    locked: 'Needs your OK',
    done: 'Exported',
    failed: 'Export failed',
  },
};

export const shareOf = (job: Job | undefined): number =>
  (job && 'progress' in job && job.progress?.share) || 0;

/** How a job stands, in a word or three. */
export function describeJob(job: Job): string {
  if (job.phase !== 'running') return WORDS[job.kind][job.phase];
  const percent = Math.floor(shareOf(job) * 100);
  return job.kind === 'analysis' ? `Analysing ${percent}%` : `Exporting ${percent}%`;
}
