import { create } from 'zustand';
import type { Message } from '../../core/messages';
import type { Library } from '../../store/library';
import { reasonFor } from './notices';

let opened: Library | undefined;

export function attachLibrary(library: Library): void {
  opened = library;
}

/** The database. It is attached before the first screen shows. */
export function library(): Library {
  if (!opened) throw new Error('The database is not open yet.');
  return opened;
}

type Write = (library: Library) => Promise<void>;

interface Saving {
  /** How many writes are under way. */
  readonly pending: number;
  /** Why the latest changes are not stored; null when they are. */
  readonly problem: Message | null;
}

export const useSaving = create<Saving>(() => ({ pending: 0, problem: null }));

/** The last write asked for under each key, until it has gone through. */
const latest = new Map<string, Write>();
const failed = new Set<string>();

function settle(key: string): void {
  failed.delete(key);
  if (!failed.size) useSaving.setState({ problem: null });
}

/**
 * Stores something that the screen already shows. A failure stays on show until a retry, or a later
 * write under the same key, has gone through. Keys within a project begin with its id.
 */
export async function save(key: string, write: Write): Promise<void> {
  latest.set(key, write);
  useSaving.setState(({ pending }) => ({ pending: pending + 1 }));
  try {
    await write(library());
    if (latest.get(key) === write) latest.delete(key);
    settle(key);
  } catch (error) {
    failed.add(key);
    useSaving.setState({ problem: reasonFor(error) });
  } finally {
    useSaving.setState(({ pending }) => ({ pending: pending - 1 }));
  }
}

export async function retrySaving(): Promise<void> {
  await Promise.all([...latest].map(([key, write]) => save(key, write)));
}

/** What could not be stored of a project no longer matters once it is deleted. */
export function forgetFailures(projectId: string): void {
  for (const key of latest.keys()) {
    if (key.split(' ')[0] !== projectId) continue;
    latest.delete(key);
    settle(key);
  }
}
