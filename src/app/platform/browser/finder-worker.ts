import { expose } from 'comlink';
import { findRallies } from '../../../core/detection/find-rallies';
import { findingServes } from '../../../core/detection/serves/find-serves';
import type { Rally } from '../../../core/detection/types';
import { atOnce } from '../../../core/slices';

const findServes = (...given: Parameters<typeof findingServes>): Rally['serve'][] =>
  atOnce(findingServes(...given));

const finder = { findRallies, findServes };
export type Finder = typeof finder;

expose(finder);
