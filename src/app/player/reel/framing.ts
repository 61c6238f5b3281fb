import type { Box, Size } from '../../../core/geometry';
import type { Point } from '../../../core/project';
import { windowCentreAt, type ReelItem } from '../../../core/reel/items';
import { keptInside } from '../../../core/reel/placement';

/** Where an item's window is drawn when the reel, of size `reel`, is shown at size `picture`. */
export function placeIn({ place }: ReelItem, reel: Size, picture: Size): Box {
  const scale = picture.width / reel.width;
  const { x, y, width, height } = place;
  return { x: x * scale, y: y * scale, width: width * scale, height: height * scale };
}

/** Where the item's whole recording lies, so that its window fills `place`. Most of it may be outside. */
export function recordingBox(item: ReelItem, reelMs: number, place: Box, aim?: Point | null): Box {
  const centre = aim ? keptInside(aim, item.window) : windowCentreAt(item, reelMs);
  const [width, height] = [place.width / item.window.width, place.height / item.window.height];
  return {
    x: place.x + place.width / 2 - centre.x * width,
    y: place.y + place.height / 2 - centre.y * height,
    width,
    height,
  };
}
