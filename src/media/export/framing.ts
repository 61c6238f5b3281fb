import type { Rotation, VideoSample } from 'mediabunny';
import type { Size } from '../../core/geometry';
import { clamp } from '../../core/maths';
import type { Picture } from '../recording/recording';
import type { Colour } from './yuv';

export interface Box extends Size {
  readonly x: number;
  readonly y: number;
}

/** How a recording's stored frames become the reel's: turn, mirror, take a window, scale, place. */
export interface Framing {
  readonly rotation: Rotation;
  readonly flip: boolean;
  /** How much of the upright picture's width is shown. */
  readonly windowShare: number;
  /** What the file says of its colours. */
  readonly colour: Colour;
  /** Where the window goes in the reel's picture, all even. The rest is black. */
  readonly place: Box;
  /** Node's decoder takes the combing out by itself. A browser's leaves it to the painter. */
  readonly isInterlaced: boolean;
}

/** Rounding to even sizes leaves slivers up to this wide, which are stretched over, not barred. */
const SLIVER_PX = 4;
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

export function framingOf(
  picture: Pick<Picture, 'rotation' | 'flip' | 'isInterlaced'> & {
    config: { colorSpace?: Colour };
  },
  { width, height }: Size,
  reel: Size,
  pans: boolean,
): Framing {
  const { rotation, flip, isInterlaced } = picture;
  const windowShare = pans ? Math.min(1, (height * reel.width) / reel.height / width) : 1;
  const scale = Math.min(reel.width / (width * windowShare), reel.height / height);
  const fit = (side: number, room: number): [offset: number, length: number] => {
    const length = room - side * scale <= SLIVER_PX ? room : Math.ceil((side * scale) / 2) * 2;
    return [Math.floor((room - length) / 4) * 2, length];
  };
  const [x, placedWidth] = fit(width * windowShare, reel.width);
  const [y, placedHeight] = fit(height, reel.height);
  const place = { x, y, width: placedWidth, height: placedHeight };
  return {
    rotation,
    flip,
    windowShare,
    place,
    isInterlaced,
    colour: picture.config.colorSpace ?? {},
  };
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
