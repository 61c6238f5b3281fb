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
}

export function featureCalls<Source>(
  withSource: <T>(
    source: Source,
    work: (recording: Recording) => Promise<T>,
    focus: Span,
  ) => Promise<T>,
  loadTools: () => Promise<FeatureTools>,
): FeatureCalls<Source> {
  return {
    extractFrames: (source, steps, onProgress) =>
      answer(async (control) => {
        const tools = await loadTools();
        const extract = (recording: Recording): Promise<FeatureBatch> =>
          extractFeatures(recording, steps, tools, control);
        return withSource(source, extract, focusFor(steps));
      }, onProgress),
  };
}
