import type { Size } from '../geometry';
import { clamp } from '../maths';
import type { Area, Point } from '../project';
import type { Piece } from '../source';
import { firstIndex, lengthOf, type Span } from '../span';
import { keptInside, placementOf, showsAll, type Placement } from './placement';

/** A window that keeps its size and moves over the picture. */
export interface Crop {
  /** Whether the sides are taken off, so that the picture fills the reel's shape. */
  readonly fills: boolean;
  /** How many times smaller the window is than that. At least 1. */
  readonly zoom: number;
  readonly centreAt: (matchMs: number) => Point;
}

/** What an item is planned from. */
export interface ItemSource extends Piece {
  readonly projectId: string;
  /** Makes it a still: the frame that shows at `startMs` stays up this long, in silence. */
  readonly holdMs?: number;
  /** A still that a card hides entirely. */
  readonly isCovered?: boolean;
  /** Without it, the whole picture is fitted on black. */
  readonly crop?: Crop;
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
  /** A card hides all of this still, so any picture will do, and black is best. */
  readonly isCovered?: boolean;
  /** The window's centre at evenly spaced moments from start to end. The window stays inside the picture. */
  readonly path: readonly Point[];
}

/** Long enough to take the click out of a join, and too short to hear. */
export const FADE_MS = 5;
const PATH_STEP_MS = 50;
export const MIDDLE: Point = { x: 0.5, y: 0.5 };

/** Whether one follows the other in their match, as at the seam between two files. */
const isContinuous = (from: ReelItem | undefined, to: ReelItem | undefined): boolean =>
  from?.kind === 'footage' &&
  to?.kind === 'footage' &&
  from.projectId === to.projectId &&
  from.offsetMs + from.endMs === to.offsetMs + to.startMs;

/** Fades the sound at every join but those at which the footage simply goes on. */
export const withFades = (items: readonly ReelItem[]): ReelItem[] =>
  items.map((item, n) => {
    const fadeMs = lengthOf(item) > 2 * FADE_MS ? FADE_MS : 0;
    return {
      ...item,
      fadeInMs: isContinuous(items[n - 1], item) ? 0 : fadeMs,
      fadeOutMs: isContinuous(item, items[n + 1]) ? 0 : fadeMs,
    };
  });

function pathOf(source: ItemSource, placement: Placement): Point[] {
  const { crop, holdMs, offsetMs, startMs } = source;
  if (!crop || showsAll(placement)) return [MIDDLE];
  const steps = holdMs ? 0 : Math.ceil(lengthOf(source) / PATH_STEP_MS);
  return Array.from({ length: steps + 1 }, (_, n) => {
    const matchMs = offsetMs + startMs + (lengthOf(source) * n) / (steps || 1);
    return keptInside(crop.centreAt(matchMs), placement.window);
  });
}

/** Lays footage and stills end to end in a picture of this size, from `fromMs` on the reel's clock. */
export function planItems(sources: readonly ItemSource[], size: Size, fromMs = 0): ReelItem[] {
  let reelMs = fromMs;
  const items = sources.map((source): ReelItem => {
    const { holdMs, crop, ...piece } = source;
    const reel = { startMs: reelMs, endMs: (reelMs += holdMs ?? lengthOf(piece)) };
    const placement = placementOf(piece.file, size, !!crop?.fills, crop?.zoom);
    return {
      ...piece,
      ...placement,
      kind: holdMs ? 'still' : 'footage',
      reel,
      fadeInMs: 0,
      fadeOutMs: 0,
      path: pathOf(source, placement),
    };
  });
  return withFades(items);
}

/** The item that shows at a moment of the reel. The last one stays up after the end. */
export const itemAt = (items: readonly ReelItem[], reelMs: number): ReelItem | undefined =>
  items[Math.max(0, firstIndex(items, ({ reel }) => reel.startMs > reelMs) - 1)];

/** The centre of an item's window at a moment of the reel. */
export function windowCentreAt({ reel, path }: ReelItem, reelMs: number): Point {
  const position = clamp((reelMs - reel.startMs) / lengthOf(reel), 0, 1) * (path.length - 1);
  const [from = MIDDLE, to = from] = path.slice(Math.floor(position), Math.floor(position) + 2);
  const share = position % 1;
  return { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) };
}

/** The part of its recording's picture that an item shows at a moment of the reel. */
export function windowAt(item: ReelItem, reelMs: number): Area {
  const [{ x, y }, { width, height }] = [windowCentreAt(item, reelMs), item.window];
  return { x: x - width / 2, y: y - height / 2, width, height };
}
