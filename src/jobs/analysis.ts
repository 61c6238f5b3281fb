import { findRallies } from '../core/detection/find-rallies';
import type { FinderOptions, Findings } from '../core/detection/types';
import { ReelError, throwIfCancelled } from '../core/errors';
import type { Project } from '../core/project';
import { durationOf } from '../core/source';
import { gameRangeProblem, gameSpan, playableSpans } from '../core/timeline/range';
import { EarlyFinder, type EarlyOptions, type Find } from './early-rallies';
import { gatherFeatures, type FeatureTools, type Gathered } from './features';
import { beginStage, type JobControl } from './progress';

export interface AnalysisTools extends FeatureTools {
  /** Runs the rally finder somewhere other than the calling thread. */
  readonly find?: Find;
}

export interface AnalysisControl extends JobControl {
  /** Asks for rallies as the recording is read. The result is the same with or without it. */
  readonly early?: EarlyOptions;
}

export type Analysis = Findings & Gathered;

export const finderOptions = (project: Project): FinderOptions => ({
  spans: playableSpans(project),
  court: project.court,
});

/**
 * Finds the rallies of a project's game range; `applyFindings` takes them into the project.
 * Progress covers sound and picture, which are read together. Scoring begins when it reaches 1.
 */
export async function analyse(
  project: Project,
  tools: AnalysisTools,
  control: AnalysisControl = {},
): Promise<Analysis> {
  const problem = gameRangeProblem(gameSpan(project), durationOf(project.sources));
  if (problem) throw new ReelError('invalid', problem);
  const options = finderOptions(project);
  if (!options.spans.length) {
    throw new ReelError('invalid', { id: 'wholeRangeIgnored' });
  }
  const stage = beginStage('analysing', control);
  const find: Find = tools.find ?? (async (...given) => findRallies(...given));
  const early = control.early && new EarlyFinder(options, find, control.early);
  const gathered = await gatherFeatures(project.sources, options.spans, tools, {
    ...stage,
    onRead: early?.onRead,
    onProgress(share) {
      stage.onProgress?.(share);
      // The user may have just opened the project.
      early?.lookIfDue();
    },
  }).finally(() => early?.stop());
  const findings = await find(gathered.features, options);
  throwIfCancelled(control.signal);
  return { ...findings, ...gathered };
}
