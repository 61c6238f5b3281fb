import { compareRallies, poolComparisons } from '../src/core/detection/compare';
import { ralliesIn } from '../src/core/detection/find-rallies';
import { footageOfSet, readDetectedSets } from './data';
import { figuresOf } from './figures';

/** The shipped tracker and rally finder on another detector's boxes; null without that folder. */
export function measureBallDetections(dataDir: string): object | null {
  const sets = readDetectedSets(dataDir);
  if (sets.length === 0) return null;
  const results = sets.map((set) => compareRallies(ralliesIn(footageOfSet(set)), set.rallies));
  return {
    ...figuresOf(poolComparisons(results)),
    each: Object.fromEntries(sets.map(({ id }, index) => [id, figuresOf(results[index]!)])),
  };
}
