import type { Size } from '../geometry';
import { clamp } from '../maths';
import type { Point } from '../project';
import { firstIndex } from '../span';
import { itemAt, windowAt, type ReelItem } from './items';
import type { ReelPlan } from './plan';
import type { RallyPick } from './spec';

/** Where a point of the recording's picture shows, in shares of the reel's. Beyond 0 to 1 if cropped off. */
export function toReelPoint(item: ReelItem, reel: Size, reelMs: number, point: Point): Point {
  const [window, { place }] = [windowAt(item, reelMs), item];
  return {
    x: (place.x + (place.width * (point.x - window.x)) / window.width) / reel.width,
    y: (place.y + (place.height * (point.y - window.y)) / window.height) / reel.height,
  };
}

/** A place and a moment in a recording, as a spotlight or an aim needs them. */
export interface Tapped extends RallyPick {
  readonly matchMs: number;
  readonly point: Point;
}

/** What lies under a tap, given in shares of the reel's picture. Null on a card or a black bar. */
export function tappedIn(plan: ReelPlan, reelMs: number, tap: Point): Tapped | null {
  const { items, entries } = plan;
  const item = itemAt(items, reelMs);
  const entry = entries[firstIndex(entries, ({ reel }) => reel.startMs > reelMs) - 1];
  if (!item || item.isCovered || !entry) return null;
  const [window, { place }] = [windowAt(item, reelMs), item];
  const across = (tap.x * plan.width - place.x) / place.width;
  const down = (tap.y * plan.height - place.y) / place.height;
  if (Math.min(across, down) < 0 || Math.max(across, down) > 1) return null;
  const fileMs = Math.min(item.endMs - 1, Math.floor(item.startMs + reelMs - item.reel.startMs));
  return {
    projectId: entry.projectId,
    clipId: entry.clipId,
    matchMs: item.offsetMs + fileMs,
    point: {
      x: clamp(window.x + across * window.width, 0, 1),
      y: clamp(window.y + down * window.height, 0, 1),
    },
  };
}
