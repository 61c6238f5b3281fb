import type { Chapter } from '../../core/reel/chapters';
import { centreAt, type ReelItem } from '../../core/reel/items';
import { contains, lengthOf } from '../../core/span';
import type { ExportRequest, OverlayImage } from '../engine';
import { toBase64 } from './base64';
import type { Board, ReelRequest, Shot } from './binding';

/** Footage whose first frame is later than this begins in a gap in the picture. */
const GAP_MS = 250;
/** A still's frame is decoded and drawn again this often, since players dislike long frames. */
const STILL_STEP_MS = 250;
/** One clear pixel, in base 64: what the native module shows between overlays. */
const CLEAR_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR4nGNgAAIAAAUAAXpeqz8AAAAASUVORK5CYII=';

export interface LocatedItem extends ReelItem {
  readonly uri: string;
  /** The frame that a still holds, or footage's first. Infinity if there is none. */
  readonly frameMs: number;
}

/** The item's placement as the native module takes it, from `skippedMs` into the item. */
function drawnOf(item: ReelItem, skippedMs = 0): Pick<Shot, 'width' | 'height' | 'lefts'> {
  const { place, windowShare, centres, reel } = item;
  const width = place.width / windowShare;
  const last = centres.length - 1;
  const lefts = centres.map((_, n) => {
    const reelMs = reel.startMs + skippedMs + ((lengthOf(reel) - skippedMs) * n) / (last || 1);
    return Number((place.x + place.width / 2 - centreAt(item, reelMs) * width).toFixed(2));
  });
  return { width, height: place.height, lefts };
}

/** Footage from `fromMs` of its file, as one shot, or as two if it begins in a gap. */
function footageShots(item: LocatedItem, fromMs: number): Shot[] {
  const { uri, endMs, frameMs, fadeInMs, fadeOutMs } = item;
  const edges = frameMs - fromMs > GAP_MS && frameMs < endMs ? [fromMs, frameMs] : [fromMs];
  return edges.map((startMs, n) => {
    const span = { startMs, endMs: edges[n + 1] ?? endMs };
    const canFade = lengthOf(span) > fadeInMs + fadeOutMs;
    return {
      uri,
      ...span,
      reelMs: item.reel.startMs + startMs - item.startMs,
      hasFrames: frameMs < span.endMs,
      holdMs: 0,
      fadeInMs: canFade && n === 0 ? fadeInMs : 0,
      fadeOutMs: canFade && span.endMs === endMs ? fadeOutMs : 0,
      ...drawnOf(item, startMs - item.startMs),
    };
  });
}

/** A still as shots of one frame: at each step, where an overlay changes, and just before its end. */
function stillShots(item: LocatedItem, overlays: readonly OverlayImage[]): Shot[] {
  const { uri, frameMs, reel, file } = item;
  const steps = Array.from(
    { length: Math.ceil(lengthOf(reel) / STILL_STEP_MS) },
    (_, n) => reel.startMs + n * STILL_STEP_MS,
  );
  const changes = overlays.flatMap(({ startMs, endMs }) => [startMs, endMs]);
  // A muxer has to guess how long the reel's last frame lasts.
  const lastMs = reel.endMs - Math.ceil(1000 / file.fps);
  // A shot is a millisecond of its file and at least one of holding, so closer times are dropped.
  const times = [...steps, ...changes, lastMs]
    .filter((timeMs) => contains(reel, timeMs))
    .sort((a, b) => a - b)
    .filter((timeMs, n, all) => n === 0 || Math.min(timeMs - all[n - 1]!, reel.endMs - timeMs) > 1);
  return times.map((reelMs, n) => ({
    uri,
    startMs: frameMs,
    endMs: frameMs + 1,
    reelMs,
    hasFrames: true,
    holdMs: (times[n + 1] ?? reel.endMs) - reelMs - 1,
    fadeInMs: 0,
    fadeOutMs: 0,
    ...drawnOf(item),
  }));
}

function boardsOf(overlays: readonly OverlayImage[], durationMs: number): Board[] {
  const clear = (reelMs: number): Board => ({ reelMs, left: 0, top: 0, png: CLEAR_PNG });
  return overlays.flatMap(({ startMs, endMs, box, png }, n) => [
    ...(n === 0 && startMs > 0 ? [clear(0)] : []),
    { reelMs: startMs, left: box.x, top: box.y, png: toBase64(png) },
    ...(endMs < (overlays[n + 1]?.startMs ?? durationMs) ? [clear(endMs)] : []),
  ]);
}

/** Moves a request onto its files' frames, in the terms of the native module. */
export function nativeReel(
  { targetUri, width, height, bitrate, overlays, chapters }: ExportRequest,
  items: readonly LocatedItem[],
): { request: ReelRequest; chapters: Chapter[]; durationMs: number } {
  // Muxers start both tracks at zero, so the reel's sound must not begin before its picture.
  const [first, { endMs }] = [items[0]!, items.at(-1)!.reel];
  const lateMs = first.frameMs - first.startMs;
  const leadMs = lateMs > 0 && lateMs <= GAP_MS && first.frameMs < first.endMs ? lateMs : 0;
  const earlier = (reelMs: number): number => Math.max(0, reelMs - leadMs);

  const shots = items.flatMap((item) =>
    item.kind === 'still'
      ? stillShots(item, overlays)
      : footageShots(item, item.startMs + (item === first ? leadMs : 0)),
  );
  const boards = boardsOf(overlays, endMs).filter(
    (_, n, all) => (all[n + 1]?.reelMs ?? Infinity) > leadMs,
  );
  return {
    request: {
      targetUri,
      width,
      height,
      bitrate,
      fps: Math.max(1, ...items.map(({ file }) => Math.round(file.fps))),
      shots: shots.map((shot) => ({ ...shot, reelMs: earlier(shot.reelMs) })),
      boards: boards.map((board) => ({ ...board, reelMs: earlier(board.reelMs) })),
    },
    chapters: chapters.map((chapter) => ({ ...chapter, startMs: earlier(chapter.startMs) })),
    durationMs: earlier(endMs),
  };
}
