import { expose } from 'comlink';
import { findRallies } from '../../../core/detection/find-rallies';

expose(findRallies);
