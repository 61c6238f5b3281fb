import { applyFindings } from '../../core/analysed';
import { analyse, finderOptions } from '../../jobs/analysis';
import { isUnfinished } from '../../jobs/job';
import { withUnchangedSources } from '../../jobs/unchanged-sources';
import { engine } from '../platform/engine';
import { featureStore } from '../platform/feature-store';
import { find } from '../platform/finder';
import { enqueue, jobOf, queue } from './jobs';
import { notifyError } from './notices';
import { currentProject, record, recordFor, takeAnalysis } from './project';

/** Queues an analysis of the open project, unless one of the same range and court is under way. */
export function startAnalysis(): void {
  const project = currentProject();
  const { id, sources } = project;
  const searched = finderOptions(project);
  const earlier = jobOf(id, 'analysis');
  const isSame = JSON.stringify(searched) === JSON.stringify(earlier?.details);
  if (isUnfinished(earlier) && isSame) return;

  record({ analysing: true });
  queue.remove(id, 'analysis');
  const owner = { kind: 'project', id } as const;
  const order = { owner, name: project.name, projectIds: [id], details: searched };
  enqueue(
    { ...order, kind: 'analysis' },
    {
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
    },
  );
}

export function cancelAnalysis(): void {
  record({ analysing: false });
  queue.remove(currentProject().id, 'analysis');
}
