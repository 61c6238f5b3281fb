import {
  closeSync,
  fstatSync,
  mkdirSync,
  openSync,
  readdirSync,
  readSync,
  renameSync,
  rmSync,
  writeSync,
} from 'node:fs';
import { join } from 'node:path';
import { bind } from '../../../src/media/phone/binding';
import type { PartsFolder, PhoneFile, PhoneHost, Presence } from '../../../src/media/phone/host';
import type { StandIn } from './stand-in';

function openFile(path: string, mode: 'read' | 'write'): PhoneFile {
  const handle = openSync(path, mode === 'read' ? 'r' : 'w');
  return {
    size: fstatSync(handle).size,
    async read(start, end) {
      const bytes = new Uint8Array(end - start);
      return bytes.subarray(0, readSync(handle, bytes, 0, bytes.length, start));
    },
    append: async (bytes) => void writeSync(handle, bytes),
    close: () => closeSync(handle),
  };
}

export const partsPathOf = (target: string): string => `${target}.parts`;

function partsFolder(target: string): PartsFolder {
  const folder = partsPathOf(target);
  mkdirSync(folder, { recursive: true });
  return {
    uriOf: (name) => join(folder, name),
    names: () => readdirSync(folder),
    rename: (name, newName) => renameSync(join(folder, name), join(folder, newName)),
    delete: (name) => rmSync(join(folder, name)),
    deleteAll: () => rmSync(folder, { recursive: true }),
  };
}

export class Screen implements Presence {
  readonly listeners = new Set<(foreground: boolean) => void>();
  private isOn = true;

  isForeground = (): boolean => this.isOn;

  onForegroundChange(listener: (foreground: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Locks it, and unlocks it a moment later unless told not to. */
  lock({ forGood = false } = {}): void {
    this.turn(false);
    if (!forGood) setTimeout(() => this.turn(true), 20);
  }

  private turn(isOn: boolean): void {
    this.isOn = isOn;
    for (const listener of [...this.listeners]) listener(isOn);
  }
}

/** The app's side of the engine, on this machine's files. */
export function hostFor(native: StandIn, presence: Presence = new Screen()): PhoneHost {
  const call = bind(native);
  const locate = (uri: string): Promise<string> => call('locate', { uri });
  return { call, presence, locate, graphUri: async (graph) => graph, openFile, partsFolder };
}
