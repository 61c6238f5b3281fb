import type { Box, Size } from '../geometry';
import { clamp } from '../maths';
import type { Point } from '../project';

/** Where an upright picture goes in the reel's. */
export interface Placement {
  /** How much of the picture is shown, in shares of its width and height. */
  readonly window: Size;
  /** Where that window is drawn, all even. The rest is black. */
  readonly place: Box;
}

/** Rounding to even sizes leaves slivers up to this wide, which are stretched over, not barred. */
const SLIVER_PX = 4;

/**
 * Fits a picture inside the reel's or, if it `fills`, takes off its sides so that it fills it.
 * `zoom` then narrows the window on all sides, and leaves its place as it is.
 */
export function placementOf(
  { width, height }: Size,
  reel: Size,
  fills: boolean,
  zoom = 1,
): Placement {
  const widest = fills ? Math.min(1, (height * reel.width) / reel.height / width) : 1;
  const scale = Math.min(reel.width / (width * widest), reel.height / height);
  const fit = (side: number, room: number): [offset: number, length: number] => {
    const length = room - side * scale <= SLIVER_PX ? room : Math.ceil((side * scale) / 2) * 2;
    return [Math.floor((room - length) / 4) * 2, length];
  };
  const [x, placedWidth] = fit(width * widest, reel.width);
  const [y, placedHeight] = fit(height, reel.height);
  const window = { width: widest / zoom, height: 1 / zoom };
  const place = { x, y, width: placedWidth, height: placedHeight };
  return { window, place };
}

/** What `placementOf` was given, to place the same window in a picture of another size. */
export const zoomOf = ({ window }: Placement): { fills: boolean; zoom: number } => ({
  fills: window.width < window.height,
  zoom: 1 / window.height,
});

export const showsAll = ({ window }: Placement): boolean =>
  window.width === 1 && window.height === 1;

/** The nearest centre at which the window lies inside the picture. */
export const keptInside = ({ x, y }: Point, { width, height }: Size): Point => ({
  x: clamp(x, width / 2, 1 - width / 2),
  y: clamp(y, height / 2, 1 - height / 2),
});
