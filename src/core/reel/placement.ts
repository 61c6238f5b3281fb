import type { Box, Size } from '../geometry';

/** Where an upright picture goes in the reel's. */
export interface Placement {
  /** How much of the picture's width is shown. All of its height is. */
  readonly windowShare: number;
  /** Where that window is drawn, all even. The rest is black. */
  readonly place: Box;
}

/** Rounding to even sizes leaves slivers up to this wide, which are stretched over, not barred. */
const SLIVER_PX = 4;

/** Fits a picture inside the reel's or, if it `crops`, takes off its sides so that it fills it. */
export function placementOf({ width, height }: Size, reel: Size, crops: boolean): Placement {
  const windowShare = crops ? Math.min(1, (height * reel.width) / reel.height / width) : 1;
  const scale = Math.min(reel.width / (width * windowShare), reel.height / height);
  const fit = (side: number, room: number): [offset: number, length: number] => {
    const length = room - side * scale <= SLIVER_PX ? room : Math.ceil((side * scale) / 2) * 2;
    return [Math.floor((room - length) / 4) * 2, length];
  };
  const [x, placedWidth] = fit(width * windowShare, reel.width);
  const [y, placedHeight] = fit(height, reel.height);
  return { windowShare, place: { x, y, width: placedWidth, height: placedHeight } };
}
