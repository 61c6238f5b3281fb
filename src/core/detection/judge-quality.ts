import type { Quality } from '../quality';
import type { Rally } from './types';

/** Under this mean confidence, too many of the kept rallies are expected to be wrong. */
const LEAST_MEAN_CONFIDENCE = 0.7;

export function judgeQuality(rallies: readonly Rally[]): Quality {
  const kept = rallies.filter((rally) => rally.kept);
  if (!kept.length) return { grade: 'poor', causes: ['ballRarelySeen'] };
  const mean = kept.reduce((sum, rally) => sum + rally.videoScore, 0) / kept.length;
  return { grade: mean < LEAST_MEAN_CONFIDENCE ? 'poor' : 'good', causes: [] };
}
