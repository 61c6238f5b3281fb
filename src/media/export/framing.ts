import type { Rotation, VideoSample } from 'mediabunny';
import type { Box, Size } from '../../core/geometry';
import { clamp } from '../../core/maths';
import type { Point } from '../../core/project';
import type { ReelItem } from '../../core/reel/items';
import { placementOf, zoomOf, type Placement } from '../../core/reel/placement';
import type { Picture } from '../recording/recording';
import type { Colour } from './yuv';

/** How a recording's stored frames become the reel's: turn, mirror, take a window, scale, place. */
export interface Framing extends Placement {
  readonly rotation: Rotation;
  readonly flip: boolean;
  /** What the file says of its colours. */
  readonly colour: Colour;
  /** Node's decoder takes the combing out by itself. A browser's leaves it to the painter. */
  readonly isInterlaced: boolean;
}

/** A file may count the padding that fills a picture's last blocks. */
const BLOCK_PX = 16;

/** A frame's shape as shown. A picture may change its size midway, and is then not what its file says. */
export function shownSize(picture: Omit<Picture, 'video'>, sample: VideoSample): Size {
  const { codedWidth = 0, codedHeight = 0 } = picture.config;
  const { width, height } = sample.visibleRect;
  const isAsDeclared =
    Math.max(Math.abs(width - codedWidth), Math.abs(height - codedHeight)) < BLOCK_PX;
  const own = { width: sample.squarePixelWidth, height: sample.squarePixelHeight };
  return isAsDeclared ? picture : turned(own, picture.rotation);
}

/** The item's own placement, unless a frame has another shape than was planned for. */
export function placementFor(item: ReelItem, shown: Size, reel: Size): Placement {
  if (shown.width * item.file.height === shown.height * item.file.width) return item;
  const { fills, zoom } = zoomOf(item);
  return placementOf(shown, reel, fills, zoom);
}

export function framingOf(
  picture: Pick<Picture, 'rotation' | 'flip' | 'isInterlaced'> & {
    config: { colorSpace?: Colour };
  },
  { window, place }: Placement,
): Framing {
  const { rotation, flip, isInterlaced, config } = picture;
  return { rotation, flip, isInterlaced, window, place, colour: config.colorSpace ?? {} };
}

export const turned = ({ width, height }: Size, rotation: Rotation): Size =>
  rotation % 180 === 0 ? { width, height } : { width: height, height: width };

/** The pixels that are shown of an upright frame of this size. */
export function windowOf({ window, place }: Framing, frame: Size, centre: Point): Box {
  const along = (side: 'width' | 'height', middle: number): [start: number, length: number] => {
    const [all, exact] = [frame[side], frame[side] * window[side]];
    // A window as large as its place needs no scaling, which keeps it sharp.
    const own = window[side] === 1 ? all : Math.max(2, 2 * Math.round(exact / 2));
    const length = Math.min(all, Math.abs(exact - place[side]) < 2 ? place[side] : own);
    return [clamp(Math.round(middle * all - length / 2), 0, all - length), length];
  };
  const [[x, width], [y, height]] = [along('width', centre.x), along('height', centre.y)];
  return { x, y, width, height };
}
