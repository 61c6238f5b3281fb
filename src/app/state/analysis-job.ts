import { z } from 'zod';
import { unanalysedSpans } from '../../core/analysed';
import type { FinderOptions } from '../../core/detection/types';
import { projectSchema, type Project } from '../../core/project';
import { analyse, finderOptions, type Analysis } from '../../jobs/analysis';
import type { EarlyOptions } from '../../jobs/early-rallies';
import { isUnfinished, type JobOrder } from '../../jobs/job';
import { withUnchangedSources } from '../../jobs/unchanged-sources';
import { engine } from '../platform/engine';
import { featureStore } from '../platform/feature-store';
import { find } from '../platform/finder';
import { takeAnalysis, takeEarlyFindings } from './arrivals';
import { enqueue, jobOf, jobQueue, type WorkOf } from './jobs';
import { notifyError } from './notices';
import { workersBesidePlayback } from './playback';
import { currentProject, isDraft, isOpen, record, recordFor } from './project';
import { readProject } from './stored-projects';

/** An analysis searches the range and court that its project had when it was asked for. */
const scopeSchema = projectSchema.pick({
  gameStartMs: true,
  gameEndMs: true,
  ignored: true,
  court: true,
});
type Scope = z.infer<typeof scopeSchema>;

const concurrency = (): number => workersBesidePlayback(engine.concurrency);

/** `askedOf` is the project as it was when the user asked, unless the app has been closed since. */
function analysisWork(id: string, scope: Scope, askedOf?: Project): WorkOf<'analysis'> {
  let searched: FinderOptions;
  // Undo takes back the user's last action. That is this analysis only if they have just waited for it.
  const isStep = (now: Project): boolean =>
    !isDraft(now) && now.updatedAt === askedOf?.updatedAt && now.analysed === askedOf.analysed;
  return {
    resumable: true,
    async run(control) {
      const project = { ...(await readProject(id)), ...scope };
      searched = finderOptions(project);
      let isRunning = true;
      const isWanted = (): boolean => isRunning && !control.signal?.aborted;
      const early: EarlyOptions = {
        unsearched: unanalysedSpans(project),
        isWatched: () => isOpen(id),
        onFindings: (findings) => takeEarlyFindings(id, searched, findings, isWanted),
      };
      const { features: _features, ...result } = await withUnchangedSources(
        project.sources,
        { engine, cache: featureStore },
        (tools) => analyse(project, { ...tools, find, concurrency }, { ...control, early }),
      ).finally(() => (isRunning = false));
      return result;
    },
    keep: (result) => takeAnalysis(id, searched, result, isStep),
    async abandon({ phase }) {
      // A cancelled one may have given way to another, which is still analysing.
      if (phase === 'cancelled' && isUnfinished(jobOf(id, 'analysis'))) return;
      await recordFor(id, { analysing: false }).catch(notifyError);
    },
  };
}

/** Whether an analysis went so well that Review can follow without a word. */
export const hasNothingToTell = (result: Omit<Analysis, 'features'>): boolean =>
  result.rallies.some(({ kept }) => kept) && !result.damaged.length && result.cacheProblem === null;

/** Rebuilds an analysis from its stored order. It throws if that cannot be read. */
export const restoreAnalysis = ({ owner, details }: JobOrder): WorkOf<'analysis'> =>
  analysisWork(owner.id, scopeSchema.parse(details));

/** Queues an analysis of a project that is marked as `analysing`, unless the same is under way. */
export function queueAnalysis(project: Project): void {
  const { id, name } = project;
  const scope = scopeSchema.parse(project);
  const earlier = jobOf(id, 'analysis');
  if (isUnfinished(earlier) && JSON.stringify(scope) === JSON.stringify(earlier.details)) {
    if (earlier.phase !== 'running') jobQueue.setPhase([earlier.id], 'waiting');
    return;
  }
  const owner = { kind: 'project', id } as const;
  const order = { kind: 'analysis', owner, name, projectIds: [id], details: scope } as const;
  const added = enqueue(order, analysisWork(id, scope, project));
  if (!earlier) return;
  // A corrected range keeps its place in the queue.
  if (isUnfinished(earlier)) jobQueue.move(added, earlier.id);
  jobQueue.remove(earlier.id);
}

/** Analyses the open project. */
export function startAnalysis(): void {
  record({ analysing: true });
  queueAnalysis(currentProject());
}

/** The same for any project. */
export async function startAnalysisOf(id: string): Promise<void> {
  await recordFor(id, { analysing: true });
  queueAnalysis(await readProject(id));
}

/** Stops the open project's analysis. The rallies that have arrived stay. */
export function cancelAnalysis(): void {
  record({ analysing: false });
  const job = jobOf(currentProject().id, 'analysis');
  if (job) jobQueue.remove(job.id);
}
