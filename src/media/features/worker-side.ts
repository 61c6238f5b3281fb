import type { Span } from '../../core/span';
import type { FeatureBatch, StepRange } from '../engine';
import type { Recording } from '../recording/recording';
import { answer, type Outcome, type ProgressListener } from '../workers/calls';
import { extractFeatures, focusFor, type FeatureTools } from './extract';

/** A worker's calls for analysis. `Source` is what names a file on this host. */
export interface FeatureCalls<Source> {
  extractFrames(
    source: Source,
    steps: StepRange,
    onProgress: ProgressListener,
  ): Promise<Outcome<FeatureBatch>>;
  /** Lets the batch in hand end after this many steps. */
  shorten(stepCount: number): void;
}

export function featureCalls<Source>(
  withSource: <T>(
    source: Source,
    work: (recording: Recording) => Promise<T>,
    focus: Span,
  ) => Promise<T>,
  loadTools: () => Promise<FeatureTools>,
): FeatureCalls<Source> {
  let limit = Infinity;
  return {
    shorten: (stepCount) => void (limit = stepCount),
    extractFrames(source, steps, onProgress) {
      limit = Infinity;
      return answer(async (control) => {
        const tools = await loadTools();
        return withSource(
          source,
          (recording) =>
            extractFeatures(recording, steps, tools, { ...control, stepLimit: () => limit }),
          focusFor(steps),
        );
      }, onProgress);
    },
  };
}
