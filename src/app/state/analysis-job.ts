import { applyFindings } from '../../core/analysed';
import { analyse, finderOptions } from '../../jobs/analysis';
import { isUnfinished } from '../../jobs/queue';
import { withUnchangedSources } from '../../jobs/unchanged-sources';
import { engine } from '../platform/engine';
import { featureStore } from '../platform/feature-store';
import { find } from '../platform/finder';
import { jobOf, queue } from './jobs';
import { notifyError } from './notices';
import { currentProject, record, recordFor, takeAnalysis } from './project';

/** Queues an analysis of the open project, unless one of the same range and court is under way. */
export function startAnalysis(): void {
  const project = currentProject();
  const { id, sources } = project;
  const searched = finderOptions(project);
  const earlier = jobOf(id, 'analysis');
  const isSame =
    JSON.stringify(searched) === JSON.stringify(earlier && finderOptions(earlier.project));
  if (isUnfinished(earlier) && isSame) return;

  record({ analysing: true });
  queue.add('analysis', project, {
    resumable: true,
    async run(control) {
      const { features: _features, ...result } = await withUnchangedSources(
        sources,
        { engine, cache: featureStore },
        (tools) => analyse(project, { ...tools, find }, control),
      );
      return result;
    },
    keep: ({ curve, damaged, ...findings }) =>
      takeAnalysis(id, { curve, damaged }, (now) => ({
        ...applyFindings(now, findings),
        // The range or the court may have been changed meanwhile.
        analysed: searched,
        analysing: false,
      })),
    async abandon({ phase }) {
      // A cancelled one may have given way to another, which is still analysing.
      if (phase === 'failed') await recordFor(id, { analysing: false }).catch(notifyError);
    },
  });
}

export function cancelAnalysis(): void {
  record({ analysing: false });
  queue.remove(currentProject().id, 'analysis');
}
