import type { Size } from '../geometry';
import { clamp, interpolate } from '../maths';
import type { Piece } from '../source';
import { firstIndex, lengthOf, type Span } from '../span';
import { placementOf, type Placement } from './placement';

/** The centre of the crop at a moment of the match, as a share of the picture's width. */
export type Pan = (matchMs: number) => number;

/** What an item is planned from. */
export interface ItemSource extends Piece {
  readonly projectId: string;
  /** Makes it a still: the frame that shows at `startMs` stays up this long, in silence. */
  readonly holdMs?: number;
  /** Crops the picture to the reel's shape. Without it, the picture is fitted on black. */
  readonly pan?: Pan;
}

/** Footage is a span of one file. A still is the frame that shows at `startMs`, in silence. */
export interface ReelItem extends Piece, Placement {
  readonly kind: 'footage' | 'still';
  readonly projectId: string;
  /** On the reel's clock. It starts where the item before ends. */
  readonly reel: Span;
  /** Of the sound. Together they are shorter than the item. */
  readonly fadeInMs: number;
  readonly fadeOutMs: number;
  /** The window's centre at evenly spaced moments from start to end, as shares of the file's width. */
  readonly centres: readonly number[];
}

/** Long enough to take the click out of a join, and too short to hear. */
export const FADE_MS = 5;
const PAN_STEP_MS = 50;

/** Whether one follows the other in their match, as at the seam between two files. */
const isContinuous = (from: ItemSource | undefined, to: ItemSource | undefined): boolean =>
  !!from &&
  !!to &&
  !from.holdMs &&
  !to.holdMs &&
  from.projectId === to.projectId &&
  from.offsetMs + from.endMs === to.offsetMs + to.startMs;

function centresOf(source: ItemSource, windowShare: number): number[] {
  const { pan, offsetMs, startMs } = source;
  if (!pan || windowShare === 1) return [0.5];
  const steps = Math.max(1, Math.ceil(lengthOf(source) / PAN_STEP_MS));
  return Array.from({ length: steps + 1 }, (_, n) => {
    const centre = pan(offsetMs + startMs + (lengthOf(source) * n) / steps);
    return clamp(centre, windowShare / 2, 1 - windowShare / 2);
  });
}

/** Lays footage and stills end to end in a picture of this size. */
export function planItems(sources: readonly ItemSource[], size: Size): ReelItem[] {
  let reelMs = 0;
  return sources.map((source, n) => {
    const { holdMs, pan, ...piece } = source;
    const reel = { startMs: reelMs, endMs: (reelMs += holdMs ?? lengthOf(piece)) };
    const fadeMs = lengthOf(piece) > 2 * FADE_MS ? FADE_MS : 0;
    const placement = placementOf(piece.file, size, !!pan);
    return {
      ...piece,
      ...placement,
      kind: holdMs ? 'still' : 'footage',
      reel,
      fadeInMs: isContinuous(sources[n - 1], source) ? 0 : fadeMs,
      fadeOutMs: isContinuous(source, sources[n + 1]) ? 0 : fadeMs,
      centres: centresOf(source, placement.windowShare),
    };
  });
}

/** The centre of an item's window at a moment of the reel. */
export const centreAt = ({ reel, centres }: ReelItem, reelMs: number): number =>
  interpolate(centres, ((reelMs - reel.startMs) / lengthOf(reel)) * (centres.length - 1));

/** The same, of whichever item shows at that moment. */
export function reelCentreAt(items: readonly ReelItem[], reelMs: number): number {
  const item = items[firstIndex(items, ({ reel }) => reel.startMs > reelMs) - 1];
  return item ? centreAt(item, reelMs) : 0.5;
}
