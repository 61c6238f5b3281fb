import { basename } from 'node:path';
import { z } from 'zod';
import { compareRallies, poolComparisons } from '../src/core/detection/compare';
import { findRallies } from '../src/core/detection/find-rallies';
import { courtSideSchema } from '../src/core/project';
import type { FeatureTools } from '../src/jobs/features';
import { readJson } from './data';
import { everywhere, featuresOf } from './features';
import { figuresOf, serveSideShare } from './figures';

const truthSchema = z.object({
  rallies: z.array(
    z.object({ startMs: z.number(), endMs: z.number(), serve: courtSideSchema.optional() }),
  ),
});

/** Videos whose true rallies lie beside them, in `<video>.json`. */
export async function measureRecordings(
  paths: readonly string[],
  tools: FeatureTools,
): Promise<object> {
  const results = [];
  const qualities: string[] = [];
  for (const path of paths) {
    const truth = readJson(`${path}.json`, truthSchema).rallies;
    const features = await featuresOf(path, tools);
    const { rallies, quality } = findRallies(features, everywhere(features));
    results.push(compareRallies(rallies, truth));
    qualities.push(quality.grade);
  }
  const [all, ...each] = [poolComparisons(results), ...results].map((result) => ({
    ...figuresOf(result),
    serveSideShare: serveSideShare(result, ({ serve }) => [serve]),
  }));
  return {
    ...all,
    each: Object.fromEntries(
      paths.map((path, index) => [basename(path), { ...each[index], quality: qualities[index] }]),
    ),
  };
}
