import type { Installation } from './contract';
import { openDatabase } from './database';

/** A phone runs one copy of an app, keeps its data, and leaves updates to the store. */
export const installation: Installation = {
  openDatabase,
  reload: null,
  journal: null,
  keepData: () => undefined,
  warnOnClose: () => () => undefined,
  onUpdate: () => undefined,
};
