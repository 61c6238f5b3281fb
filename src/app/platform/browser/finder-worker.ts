import { expose } from 'comlink';
import { findRallies } from '../../../core/detection/find-rallies';
import { servesIn } from '../../../core/score/serves';

const finder = { findRallies, servesIn };
export type Finder = typeof finder;

expose(finder);
