import { serveFinder } from '../detection/find-rallies';
import type { FinderOptions, MatchFeatures, Rally } from '../detection/types';
import type { Span } from '../span';

/** The serve of each span, in one call that a worker can make. */
export const servesIn = (
  features: MatchFeatures,
  options: FinderOptions,
  spans: readonly Span[],
): Rally['serve'][] => spans.map(serveFinder(features, options));
