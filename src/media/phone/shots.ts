import { frameStep } from '../../core/reel/budget';
import { windowAt, type ReelItem } from '../../core/reel/items';
import { contains, lengthOf, overlapping, type Span } from '../../core/span';
import type { ExportRequest, OverlayImage } from '../engine';
import { fromBase64 } from './base64';
import { NativeFailure, type Board, type Shot, type VideoRequest } from './binding';
import { fileMsOf, type ItemPiece } from './pieces';

/** Footage whose first frame is later than this begins in a gap in the picture. */
const GAP_MS = 250;
/** A still's frame is decoded and drawn again this often, since players dislike long frames. */
const STILL_STEP_MS = 250;
/** One clear pixel: what the native module shows between overlays. */
const CLEAR_PNG = fromBase64(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR4nGNgAAIAAAUAAXpeqz8AAAAASUVORK5CYII=',
);

/** The picture of a stretch of the reel, which is encoded by itself. */
export interface VideoPart extends Omit<VideoRequest, 'targetUri' | 'boards'> {
  /** It starts with its first frame, since muxers drop any time before that. */
  readonly reel: Span;
  readonly boards: readonly (Omit<Board, 'png'> & { readonly png: Uint8Array })[];
}

/** What is shown of an item during a span of the reel, and where. */
function framingOf(item: ReelItem, span: Span) {
  const steps = Math.ceil(((item.path.length - 1) * lengthOf(span)) / lengthOf(item.reel));
  const windows = Array.from({ length: steps + 1 }, (_, n) =>
    windowAt(item, span.startMs + (lengthOf(span) * n) / (steps || 1)),
  );
  const short = (share: number): number => Math.round(share * 1e5) / 1e5;
  const { x: left, y: top, width, height } = item.place;
  return {
    cropWidth: item.window.width,
    cropHeight: item.window.height,
    cropLefts: windows.map(({ x }) => short(x)),
    cropTops: windows.map(({ y }) => short(y)),
    ...{ left, top, width, height },
  };
}

/** Footage as one shot, or as two if it begins in a gap. */
function footageShots({ item, uri, reel, frameMs }: ItemPiece, maxFps: number): Shot[] {
  const lateMs = (frameMs[0] ?? -Infinity) - fileMsOf(item, reel.startMs);
  const starts = lateMs > GAP_MS ? [reel.startMs, reel.startMs + lateMs] : [reel.startMs];
  const step = frameStep(item.file.fps, maxFps);
  return starts.map((reelMs, n) => {
    const shown = { startMs: reelMs, endMs: starts[n + 1] ?? reel.endMs };
    const [startMs, endMs] = [fileMsOf(item, shown.startMs), fileMsOf(item, shown.endMs)];
    const hasFrames = frameMs.length > 0 && frameMs[0]! < endMs;
    const skippedMs = hasFrames ? frameMs.filter((_, index) => index % step > 0) : [];
    return {
      uri,
      startMs,
      endMs,
      reelMs,
      hasFrames,
      holdMs: 0,
      skippedMs,
      ...framingOf(item, shown),
    };
  });
}

/** A still as shots of one frame: at each step, and where an overlay changes. */
function stillShots(piece: ItemPiece, overlays: readonly OverlayImage[]): Shot[] {
  const { item, uri, reel } = piece;
  const [frameMs] = piece.frameMs;
  if (frameMs === undefined) throw new NativeFailure('damaged', 'No frame for a still');
  const steps = Array.from(
    { length: Math.ceil(lengthOf(reel) / STILL_STEP_MS) },
    (_, n) => reel.startMs + n * STILL_STEP_MS,
  );
  const changes = overlays.flatMap(({ startMs, endMs }) => [startMs, endMs]);
  // A shot is a millisecond of its file and at least one of holding, so closer times are dropped.
  const times = [...steps, ...changes]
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
    skippedMs: [],
    ...framingOf(item, reel),
  }));
}

function boardsOf(overlays: readonly OverlayImage[], reel: Span): VideoPart['boards'] {
  const clear = (timeMs: number) => ({
    reelMs: timeMs - reel.startMs,
    left: 0,
    top: 0,
    png: CLEAR_PNG,
  });
  return overlays.flatMap(({ startMs, endMs, box, png }, n) => [
    ...(n === 0 && startMs > reel.startMs ? [clear(reel.startMs)] : []),
    { reelMs: Math.max(0, startMs - reel.startMs), left: box.x, top: box.y, png },
    ...(endMs < (overlays[n + 1]?.startMs ?? reel.endMs) ? [clear(endMs)] : []),
  ]);
}

/** Starts footage at its first frame, unless that would hide a gap at the start of the reel. */
function fromFirstFrame(piece: ItemPiece): ItemPiece {
  const { item, reel, frameMs } = piece;
  if (item.kind === 'still' || !frameMs.length) return piece;
  const lateMs = frameMs[0]! - fileMsOf(item, reel.startMs);
  if (reel.startMs === 0 && lateMs > GAP_MS) return piece;
  return { ...piece, reel: { ...reel, startMs: reel.startMs + lateMs } };
}

/** One group of a request's pieces, in the terms of the native module and on a clock of its own. */
export function videoPart(
  request: ExportRequest,
  [first, ...rest]: readonly ItemPiece[],
): VideoPart {
  const { width, height, bitrate, budget } = request;
  const maxFps = budget?.maxFps ?? Infinity;
  const pieces = [fromFirstFrame(first!), ...rest];
  const reel = { startMs: pieces[0]!.reel.startMs, endMs: pieces.at(-1)!.reel.endMs };
  const overlays = overlapping(request.overlays, reel);
  const shots = pieces.flatMap((piece) =>
    piece.item.kind === 'still' ? stillShots(piece, overlays) : footageShots(piece, maxFps),
  );
  // The same for every part, so that the encoder is set up alike.
  const rates = request.items.map(({ file }) => file.fps / frameStep(file.fps, maxFps));
  return {
    reel,
    width,
    height,
    bitrate: Math.round(bitrate),
    isCapped: !!budget,
    fps: Math.round(Math.max(1, ...rates)),
    shots: shots.map((shot) => ({ ...shot, reelMs: shot.reelMs - reel.startMs })),
    boards: boardsOf(overlays, reel),
  };
}
