import { throwIfCancelled } from '../../core/errors';
import type { ReelItem } from '../../core/reel/items';
import { contains, lengthOf, type Span } from '../../core/span';
import { framesAround } from './frames';
import type { PhoneHost } from './host';

/** The most footage in one part of a reel, and so the most that an interruption can cost. */
export const PART_MS = 30_000;
/** Starting a decoder costs about as much as this much footage, and a still starts four a second. */
const START_COST_MS = 1000;
const STILL_COST = 4;

/** An item, or as much of a long one as fits in a part. */
export interface ItemPiece {
  readonly item: ReelItem;
  /** Its file, as the native module opens it. */
  readonly uri: string;
  readonly reel: Span;
  /** The times in the file of the frames that it shows: a still's one, or all of footage's. */
  readonly frameMs: readonly number[];
}

/** The time in an item's file that goes with a moment of the reel. */
export const fileMsOf = (item: ReelItem, reelMs: number): number =>
  item.startMs + reelMs - item.reel.startMs;

function evenSpans({ startMs, endMs }: Span, mostMs: number): Span[] {
  const count = Math.ceil((endMs - startMs) / mostMs);
  const edge = (n: number): number => startMs + Math.round(((endMs - startMs) * n) / count);
  return Array.from({ length: count }, (_, n) => ({ startMs: edge(n), endMs: edge(n + 1) }));
}

/** Cuts items into pieces, and finds each one's frames. `uris` holds what `locate` gave for each file. */
export async function piecesOfItems(
  { call }: PhoneHost,
  items: readonly ReelItem[],
  uris: ReadonlyMap<string, string>,
  signal: AbortSignal | undefined,
): Promise<ItemPiece[]> {
  const pieces: ItemPiece[] = [];
  for (const item of items) {
    const uri = uris.get(item.file.uri)!;
    const isStill = item.kind === 'still';
    for (const reel of evenSpans(item.reel, isStill ? PART_MS / STILL_COST : PART_MS)) {
      throwIfCancelled(signal);
      const span = isStill
        ? { startMs: item.startMs, endMs: item.startMs + 1 }
        : { startMs: fileMsOf(item, reel.startMs), endMs: fileMsOf(item, reel.endMs) };
      const near = await framesAround(call, uri, span, { signal });
      const upToStart = near.filter((time) => time <= span.startMs);
      const held = upToStart.length ? upToStart.slice(-1) : near.slice(0, 1);
      const frameMs = isStill ? held : near.filter((time) => contains(span, time));
      pieces.push({ item, uri, reel, frameMs });
    }
  }
  return pieces;
}

const costOf = ({ item, reel }: ItemPiece): number =>
  Math.max(START_COST_MS, lengthOf(reel) * (item.kind === 'still' ? STILL_COST : 1));

/** Groups pieces into parts. Each part but the first begins with a piece that has frames. */
export function groupIntoParts(pieces: readonly ItemPiece[]): ItemPiece[][] {
  const parts: ItemPiece[][] = [[]];
  let costMs = 0;
  for (const piece of pieces) {
    const part = parts.at(-1)!;
    const isFull = costMs + costOf(piece) > PART_MS && part.some(({ frameMs }) => frameMs.length);
    if (isFull && piece.frameMs.length) {
      parts.push([piece]);
      costMs = 0;
    } else {
      part.push(piece);
    }
    costMs += costOf(piece);
  }
  return parts;
}
