import type { Rotation, VideoSample } from 'mediabunny';
import type { Size } from '../../core/geometry';
import { clamp } from '../../core/maths';
import type { ReelItem } from '../../core/reel/items';
import { placementOf, type Placement } from '../../core/reel/placement';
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
export function shownSize(picture: Picture, sample: VideoSample): Size {
  const { codedWidth = 0, codedHeight = 0 } = picture.config;
  const { width, height } = sample.visibleRect;
  const isAsDeclared =
    Math.max(Math.abs(width - codedWidth), Math.abs(height - codedHeight)) < BLOCK_PX;
  const own = { width: sample.squarePixelWidth, height: sample.squarePixelHeight };
  return isAsDeclared ? picture : turned(own, picture.rotation);
}

/** The item's own placement, unless a frame has another shape than was planned for. */
export const placementFor = (item: ReelItem, shown: Size, reel: Size): Placement =>
  shown.width * item.file.height === shown.height * item.file.width
    ? item
    : placementOf(shown, reel, item.windowShare < 1);

export function framingOf(
  picture: Pick<Picture, 'rotation' | 'flip' | 'isInterlaced'> & {
    config: { colorSpace?: Colour };
  },
  { windowShare, place }: Placement,
): Framing {
  const { rotation, flip, isInterlaced, config } = picture;
  return { rotation, flip, isInterlaced, windowShare, place, colour: config.colorSpace ?? {} };
}

export const turned = ({ width, height }: Size, rotation: Rotation): Size =>
  rotation % 180 === 0 ? { width, height } : { width: height, height: width };

/** The columns that are shown of an upright frame with `columns` in all. */
export function windowOf(
  { windowShare, place }: Framing,
  columns: number,
  centre: number,
): { left: number; width: number } {
  const exact = columns * windowShare;
  // A window as wide as its place needs no scaling, which keeps it sharp.
  const width =
    Math.abs(exact - place.width) < 2 ? Math.min(columns, place.width) : Math.round(exact);
  return { left: clamp(Math.round(centre * columns - width / 2), 0, columns - width), width };
}
