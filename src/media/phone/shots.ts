import { centreAt } from '../../core/highlights/pan';
import type { Piece } from '../../core/source';
import { clamp } from '../../core/maths';
import { firstIndex, lengthOf } from '../../core/span';
import type { ExportRequest, Overlay } from '../engine';
import { toBase64 } from './base64';
import type { Board, ReelRequest, Shot } from './binding';

/** Long enough to take the click out of a join, and too short to hear. */
const FADE_MS = 5;
/** A piece whose first frame is later than this begins in a gap in the picture. */
const GAP_MS = 250;
const PAN_STEP_MS = 50;
/** Rounding to even sizes leaves slivers up to this wide, which are stretched over, not barred. */
const SLIVER_PX = 4;

export interface LocatedPiece extends Piece {
  readonly uri: string;
  /** The first frame at or after its start; Infinity if there is none. */
  readonly firstFrameMs: number;
}

type Stretch = Omit<LocatedPiece, 'firstFrameMs'> & { readonly hasFrames: boolean };

function splitAtGap({ firstFrameMs, ...piece }: LocatedPiece, isFirst: boolean): Stretch[] {
  if (firstFrameMs >= piece.endMs) return [{ ...piece, hasFrames: false }];
  const fromFrame = { ...piece, startMs: firstFrameMs, hasFrames: true };
  if (firstFrameMs - piece.startMs > GAP_MS) {
    return [{ ...piece, endMs: firstFrameMs, hasFrames: false }, fromFrame];
  }
  // Muxers start both tracks at zero, so the reel's sound must not begin before its picture.
  return [isFirst ? fromFrame : { ...piece, hasFrames: true }];
}

function placementOf(
  stretch: Stretch,
  reel: ExportRequest,
): Pick<Shot, 'width' | 'height' | 'lefts'> {
  const { file, offsetMs, startMs } = stretch;
  const { pan } = reel;
  const scale = Math.min(pan ? Infinity : reel.width / file.width, reel.height / file.height);
  const fit = (side: number, room: number): number =>
    Math.abs(room - side * scale) <= SLIVER_PX ? room : side * scale;
  const [width, height] = [fit(file.width, reel.width), fit(file.height, reel.height)];
  if (!pan || width <= reel.width) return { width, height, lefts: [(reel.width - width) / 2] };

  const steps = Math.ceil(lengthOf(stretch) / PAN_STEP_MS);
  const lefts = Array.from({ length: steps + 1 }, (_, n) => {
    const centre = centreAt(pan, offsetMs + startMs + (lengthOf(stretch) * n) / steps);
    return Number(clamp(reel.width / 2 - centre * width, reel.width - width, 0).toFixed(2));
  });
  return { width, height, lefts };
}

const runsOn = (from: Stretch | undefined, to: Stretch | undefined): boolean =>
  !!from && !!to && from.offsetMs + from.endMs === to.offsetMs + to.startMs;

function shotsOf(stretches: readonly Stretch[], reel: ExportRequest): Shot[] {
  let endOfLast = 0;
  return stretches.map((stretch, n) => {
    const { uri, startMs, endMs, hasFrames } = stretch;
    const reelMs = endOfLast;
    endOfLast += lengthOf(stretch);
    const fadeMs = lengthOf(stretch) > 2 * FADE_MS ? FADE_MS : 0;
    const fadeInMs = runsOn(stretches[n - 1], stretch) ? 0 : fadeMs;
    const fadeOutMs = runsOn(stretch, stretches[n + 1]) ? 0 : fadeMs;
    const placement = placementOf(stretch, reel);
    return { uri, startMs, endMs, reelMs, hasFrames, fadeInMs, fadeOutMs, ...placement };
  });
}

/** Moves the overlay's images from the match's clock to the reel's. */
function boardsOf(
  stretches: readonly Stretch[],
  shots: readonly Shot[],
  overlay: Overlay,
): Board[] {
  const { images, box } = overlay;
  const boards: Board[] = [];
  let shown = -1;
  stretches.forEach(({ offsetMs, startMs, endMs }, n) => {
    const [fromMs, toMs] = [offsetMs + startMs, offsetMs + endMs];
    const first = Math.max(0, firstIndex(images, (image) => image.fromMs > fromMs) - 1);
    for (let index = first; index < images.length; index++) {
      const image = images[index]!;
      if (index > first && image.fromMs >= toMs) break;
      if (index === shown) continue;
      shown = index;
      const reelMs = shots[n]!.reelMs + (index === first ? 0 : Math.ceil(image.fromMs - fromMs));
      if (boards[boards.length - 1]?.reelMs === reelMs) boards.pop();
      boards.push({ reelMs, left: box.x, top: box.y, png: toBase64(image.png) });
    }
  });
  return boards;
}

/** Works out everything about a reel, so that the native module has only to draw and encode it. */
export function planReel(reel: ExportRequest, pieces: readonly LocatedPiece[]): ReelRequest {
  const stretches = pieces.flatMap((piece, n) => splitAtGap(piece, n === 0));
  const shots = shotsOf(stretches, reel);
  return {
    targetUri: reel.targetUri,
    width: reel.width,
    height: reel.height,
    bitrate: Math.round(reel.bitrate),
    fps: Math.max(1, ...pieces.map(({ file }) => Math.round(file.fps))),
    shots,
    boards: reel.overlay ? boardsOf(stretches, shots, reel.overlay) : [],
  };
}
