import { i18n } from '../core/i18n';
import type { Job } from '../jobs/job';

export const shareOf = (job: Job | undefined): number =>
  (job && 'progress' in job && job.progress?.share) || 0;

/** Rounded down to a whole percent, so that 100% means finished. */
export const formatShareDone = (share: number): string =>
  i18n.number(Math.floor(share * 100) / 100, { style: 'percent' });

/** How a job stands, in a word or three. */
export function describeJob(job: Job): string {
  const isAnalysis = job.kind === 'analysis';
  switch (job.phase) {
    case 'waiting':
      return isAnalysis ? i18n.t('Waiting to analyse') : i18n.t('Waiting to export');
    case 'running': {
      const percent = formatShareDone(shareOf(job));
      return isAnalysis
        ? i18n.t('Analysing {percent}', { percent })
        : i18n.t('Exporting {percent}', { percent });
    }
    case 'paused':
      return isAnalysis ? i18n.t('Analysis paused') : i18n.t('Export paused');
    case 'locked':
      return i18n.t('Needs your OK');
    case 'done':
      return isAnalysis ? i18n.t('Analysed') : i18n.t('Exported');
    case 'failed':
      return isAnalysis ? i18n.t('Analysis failed') : i18n.t('Export failed');
  }
}
