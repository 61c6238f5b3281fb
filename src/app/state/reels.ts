import { create } from 'zustand';
import type { Project } from '../../core/project';
import { copyName } from '../../core/project-name';
import { movePicks } from '../../core/saved-reels/resolve';
import type { SavedReel } from '../../core/saved-reels/saved-reel';
import { isPlayer, isSameTag, labelOf, type Tag } from '../../core/tags';
import { eraseReel, loadReels, writeReel, type StoredReels } from '../../store/reels';
import { installation } from '../platform/installation';
import { newId } from './ids';
import { jobQueue } from './jobs';
import { notifyError } from './notices';
import { library, save } from './saving';

const NONE: StoredReels = { reels: [], damaged: [] };

/** All saved reels; null until they have been read. A change shows here before it is stored. */
export const useReels = create<{ stored: StoredReels | null }>(() => ({ stored: null }));

const stored = (): StoredReels => useReels.getState().stored ?? NONE;

async function read(): Promise<void> {
  if (useReels.getState().stored) return;
  const loaded = await loadReels(library());
  useReels.setState((state) => ({ stored: state.stored ?? loaded }));
}

/** Reads them, the first time that a screen needs them. */
export const readReels = (): void => void read().catch(notifyError);

export const reelWithId = (id: string): SavedReel | undefined =>
  stored().reels.find((reel) => reel.id === id);

export function storeReel(changed: Omit<SavedReel, 'updatedAt'>): void {
  const reel = { ...changed, updatedAt: Date.now() };
  const others = stored().reels.filter(({ id }) => id !== reel.id);
  if (!others.length) installation.keepData();
  useReels.setState({ stored: { ...stored(), reels: [reel, ...others] } });
  void save(`reel:${reel.id}`, (library) => writeReel(library, reel));
}

export function changeReel(id: string, change: (reel: SavedReel) => Partial<SavedReel>): void {
  const reel = reelWithId(id);
  if (reel) storeReel({ ...reel, ...change(reel) });
}

export function duplicateReel(reel: SavedReel): SavedReel {
  const taken = stored().reels.map(({ name }) => name);
  const copy = { ...reel, id: newId(), name: copyName(reel.name, taken) };
  storeReel(copy);
  return copy;
}

/** Follows a match that has been split off from a project, so that reels keep its rallies. */
export async function moveInReels(fromId: string, match: Project): Promise<void> {
  await read();
  for (const reel of [...stored().reels].reverse()) {
    const picks = movePicks(reel.picks, fromId, match);
    if (picks.some((pick, index) => pick !== reel.picks[index])) storeReel({ ...reel, picks });
  }
}

/** Its matches, and the videos that were made of it, stay. */
export async function deleteReel(id: string): Promise<void> {
  await jobQueue.removeAll(id);
  const { reels, damaged } = stored();
  useReels.setState({
    stored: {
      reels: reels.filter((reel) => reel.id !== id),
      damaged: damaged.filter((other) => other !== id),
    },
  });
  await save(`reel:${id}`, (library) => eraseReel(library, id));
}

/** Follows a correction of a player's name or number, so that her reels keep her spotlights. */
export async function renameInReels(from: Tag, to: Tag): Promise<void> {
  if (!isPlayer(from) || !isPlayer(to)) return;
  await read();
  for (const reel of [...stored().reels].reverse()) {
    const { name, title, options } = reel;
    if (!options.player || !isSameTag(options.player, from)) continue;
    // Words that the user has typed since are left as they are.
    const hasOwnCard = title.heading === from.name && title.number === from.number;
    storeReel({
      ...reel,
      name: name === labelOf(from) ? labelOf(to) : name,
      title: hasOwnCard ? { ...title, heading: to.name, number: to.number } : title,
      options: { ...options, player: to },
    });
  }
}
