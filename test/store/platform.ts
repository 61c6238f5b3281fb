import { vi } from 'vitest';
import type { Target } from '../../src/app/platform/contract';
import { attachLibrary, useSaving } from '../../src/app/state/saving';
import { Library } from '../../src/store/library';
import { sourceFile } from '../support/projects';
import { openSql, type TestSql } from './sqlite';

/* Import this first. It stands in for the platform's services, so that the app's state runs in Node. */

vi.mock('../../src/app/platform/engine', () => ({ engine: { probe: async () => sourceFile() } }));
vi.mock('../../src/app/platform/installation', () => ({
  installation: { keepData: () => undefined },
}));
vi.mock('../../src/app/platform/recordings', () => ({
  recordings: { access: async () => 'ready', release: async () => undefined },
}));
vi.mock('../../src/app/platform/outputs', () => ({
  outputs: {
    hasReplaced: async (target: Target, earlier: Target) => target.name === earlier.name,
    forget: async () => undefined,
  },
}));

/** Gives the app a database, as a start does. */
export async function attach(sql: TestSql = openSql()): Promise<TestSql> {
  attachLibrary(await Library.open(sql));
  return sql;
}

/** Resolves once every write has gone through, or failed. */
export async function settled(): Promise<void> {
  while (useSaving.getState().pending) await new Promise(setImmediate);
}
