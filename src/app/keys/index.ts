export type { KeyActions } from './actions';
export { Keys } from './Keys';
