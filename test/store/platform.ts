import { vi } from 'vitest';
import type { Target } from '../../src/app/platform/contract';
import { attachLibrary, useSaving } from '../../src/app/state/saving';
import { Library } from '../../src/store/library';
import { sourceFile } from '../support/projects';
import { openSql, type TestSql } from './sqlite';

/* Import this first. It stands in for the platform's services, so that the app's state runs in Node. */

const stand = vi.hoisted(() => ({
  /** How many hold the screen awake. */
  holds: 0,
  setForeground: (_foreground: boolean): void => undefined,
  find: vi.fn(),
  extractFrames: vi.fn(async (_uri: string, _steps: { firstStep: number; stepCount: number }) => ({
    picture: new Uint8Array(),
    sound: null,
    damaged: [],
  })),
  access: vi.fn(async (_uri: string) => 'ready'),
  unlock: vi.fn(),
  export: vi.fn(),
  chooseTarget: vi.fn(async (name: string) => ({ uri: `target:${name}`, name })),
  discard: vi.fn(),
  openDocument: vi.fn(),
  saveDocument: vi.fn(),
}));
export const platform = stand;

vi.mock('../../src/app/platform/engine', () => ({
  engine: {
    concurrency: 1,
    probe: async () => sourceFile(),
    extractFrames: stand.extractFrames,
    export: stand.export,
  },
}));
vi.mock('../../src/app/platform/finder', () => ({ find: stand.find }));
vi.mock('../../src/app/platform/painter', () => ({ loadPainter: vi.fn() }));
vi.mock('../../src/app/platform/feature-store', () => ({
  featureStore: { read: async () => null, write: async () => undefined },
}));
vi.mock('../../src/app/platform/device', () => ({
  device: {
    onForegroundChange: (listener: () => void) => (stand.setForeground = listener),
    keepAwake() {
      stand.holds++;
      return () => stand.holds--;
    },
  },
}));
vi.mock('../../src/app/platform/installation', () => ({
  installation: { keepData: () => undefined, warnOnClose: () => () => undefined },
}));
vi.mock('../../src/app/platform/recordings', () => ({
  recordings: { access: stand.access, unlock: stand.unlock, release: async () => undefined },
}));
vi.mock('../../src/app/platform/outputs', () => ({
  outputs: {
    ...stand,
    hasReplaced: async (target: Target, earlier: Target) => target.name === earlier.name,
    forget: async () => undefined,
    freeBytes: async () => null,
    finish: async ({ name }: Target) => name,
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
