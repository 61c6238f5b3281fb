import { findRallies } from '../core/detection/find-rallies';
import type { FinderOptions, Findings, MatchFeatures } from '../core/detection/types';
import { ReelError, throwIfCancelled } from '../core/errors';
import type { Project } from '../core/project';
import { durationOf } from '../core/source';
import { gameRangeProblem, gameSpan, playableSpans } from '../core/timeline/range';
import { gatherFeatures, type FeatureTools, type Gathered } from './features';
import { beginStage, type JobControl } from './progress';

export interface AnalysisTools extends FeatureTools {
  /** Runs the rally finder somewhere other than the calling thread. */
  readonly find?: (features: MatchFeatures, options: FinderOptions) => Promise<Findings>;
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
  control: JobControl = {},
): Promise<Analysis> {
  const problem = gameRangeProblem(gameSpan(project), durationOf(project.sources));
  if (problem) throw new ReelError('invalid', problem);
  const options = finderOptions(project);
  if (!options.spans.length) {
    throw new ReelError('invalid', { id: 'wholeRangeIgnored' });
  }
  const stage = beginStage('analysing', control);
  const gathered = await gatherFeatures(project.sources, options.spans, tools, stage);
  const findings = await (tools.find ?? findRallies)(gathered.features, options);
  throwIfCancelled(control.signal);
  return { ...findings, ...gathered };
}
