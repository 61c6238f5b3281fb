import { findRallies } from '../../core/detection/find-rallies';
import type { FinderOptions, Findings, MatchFeatures } from '../../core/detection/types';

/** Long enough for the screen to show that scoring has begun. */
const PAINT_MS = 50;

/** Runs the rally finder. A phone's scrolling and animations have their own thread, and go on. */
export async function find(features: MatchFeatures, options: FinderOptions): Promise<Findings> {
  await new Promise((resolve) => setTimeout(resolve, PAINT_MS));
  return findRallies(features, options);
}
