import { findingRallies } from '../../core/detection/find-rallies';
import { findingServes, type ServeSearch } from '../../core/detection/serves/find-serves';
import type { FinderOptions, Findings, MatchFeatures, Rally } from '../../core/detection/types';
import { inSlices } from '../../core/slices';

// A phone has no workers, so the finder shares the screens' thread.

export const find = (features: MatchFeatures, options: FinderOptions): Promise<Findings> =>
  inSlices(findingRallies(features, options));

export const findServes = (
  features: MatchFeatures,
  search: ServeSearch,
): Promise<Rally['serve'][]> => inSlices(findingServes(features, search));
