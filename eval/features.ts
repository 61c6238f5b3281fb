import { basename } from 'node:path';
import { STEP_MS, type FinderOptions, type MatchFeatures } from '../src/core/detection/types';
import { durationOf } from '../src/core/source';
import { gatherFeatures, type FeatureTools } from '../src/jobs/features';
import { openSources } from '../src/jobs/sources';

/** A whole video's features, by the same path as the product's. */
export async function featuresOf(path: string, tools: FeatureTools): Promise<MatchFeatures> {
  const sources = await openSources(tools.engine, [{ uri: path, name: basename(path) }]);
  const whole = { startMs: 0, endMs: durationOf(sources) };
  return (await gatherFeatures(sources, [whole], tools)).features;
}

export const everywhere = ({ stepCount }: MatchFeatures): FinderOptions => ({
  spans: [{ startMs: 0, endMs: stepCount * STEP_MS }],
  court: null,
});
