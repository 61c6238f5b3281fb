import { savedReelSchema, type SavedReel } from '../core/saved-reels/saved-reel';
import type { Library } from './library';
import { upsert } from './sql';

export interface StoredReels {
  /** The last changed first. */
  readonly reels: readonly SavedReel[];
  /** The ids of those that cannot be read. They can still be deleted. */
  readonly damaged: readonly string[];
}

function parse(json: string): SavedReel | null {
  try {
    return savedReelSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export async function loadReels(library: Library): Promise<StoredReels> {
  const rows = await library.read<{ id: string; json: string }>(
    'SELECT id, json FROM reels ORDER BY updatedAt DESC',
  );
  const read = rows.map(({ id, json }) => ({ id, reel: parse(json) }));
  return {
    reels: read.flatMap(({ reel }) => reel ?? []),
    damaged: read.flatMap(({ id, reel }) => (reel ? [] : id)),
  };
}

export const writeReel = (library: Library, reel: SavedReel): Promise<void> =>
  library.write(
    upsert('reels', [{ id: reel.id, json: JSON.stringify(reel), updatedAt: reel.updatedAt }]),
  );

export const eraseReel = (library: Library, id: string): Promise<void> =>
  library.write([{ text: 'DELETE FROM reels WHERE id = ?', values: [id] }]);
