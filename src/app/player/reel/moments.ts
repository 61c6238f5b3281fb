import type { ReelEntry } from '../../../core/reel/entries';
import { itemAt, type ReelItem } from '../../../core/reel/items';
import type { ReelPlan } from '../../../core/reel/plan';
import type { RallyPick } from '../../../core/reel/spec';
import { contains, firstIndex } from '../../../core/span';

/* Between a reel's clock and those of its matches. */

export const isSameRally = (a: RallyPick, b: RallyPick): boolean =>
  a.projectId === b.projectId && a.clipId === b.clipId;

/** -1 before the first rally, as during a title card. */
export const entryIndexIn = ({ entries }: ReelPlan, reelMs: number): number =>
  firstIndex(entries, ({ reel }) => reel.startMs > reelMs) - 1;

export const entryIn = (plan: ReelPlan | null, reelMs: number): ReelEntry | undefined =>
  plan?.entries[entryIndexIn(plan, reelMs)];

/** The moment of its match that an item shows at a moment of the reel. */
export const matchMsOf = (item: ReelItem, reelMs: number): number =>
  item.offsetMs + item.startMs + (item.kind === 'still' ? 0 : reelMs - item.reel.startMs);

/**
 * Where a new plan shows what the old one showed at `reelMs`. If it no longer does, the start of the
 * next rally that it still has; failing that, or if the reel has not been begun, its own start.
 */
export function carriedOver(from: ReelPlan, reelMs: number, to: ReelPlan): number {
  const shown = itemAt(from.items, reelMs);
  if (!shown || shown.isCovered) return to.items[0]?.isCovered ? reelMs : 0;
  if (reelMs === 0 && to.items[0]?.isCovered) return 0;
  const matchMs = matchMsOf(shown, reelMs);
  const item = to.items.find(
    (it) =>
      it.projectId === shown.projectId && !it.isCovered && contains(it, matchMs - it.offsetMs),
  );
  if (item) return item.reel.startMs + matchMs - item.offsetMs - item.startMs;
  for (const later of from.entries.slice(entryIndexIn(from, reelMs))) {
    const entry = to.entries.find((it) => isSameRally(it, later));
    if (entry) return entry.reel.startMs;
  }
  return 0;
}
