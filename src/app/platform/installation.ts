import { openDatabaseAsync } from 'expo-sqlite';
import type { Installation } from './contract';

/** A phone runs one copy of an app, keeps its data, and leaves updates to the store. */
export const installation: Installation = {
  openDatabase: () => openDatabaseAsync('volleyreel.db'),
  journal: null,
  keepData: () => undefined,
  warnOnClose: () => () => undefined,
  onUpdate: () => undefined,
};
