import type { Box } from '../../core/geometry';
import { contains, firstIndex } from '../../core/span';
import type { OverlayImage } from '../engine';
import type { Platform } from './platform';
import { blueOf, lumaOf, redOf, type Plane, type Planes } from './yuv';

/** One plane of an image, as 8.8 fixed point: a sample becomes `sample * keep + add`. */
interface Layer {
  readonly box: Box;
  readonly keep: Uint16Array;
  readonly add: Uint16Array;
}

/** An overlay image, ready to be blended into Y, U and V. The picture never passes through RGB. */
export type Sprite = readonly Layer[];

function layerOf(
  rgba: Uint8ClampedArray,
  image: Box,
  step: 1 | 2,
  zero: number,
  valueOf: typeof lumaOf,
): Layer {
  const [width, height] = [image.width / step, image.height / step];
  const [keep, add] = [new Uint16Array(width * height), new Uint16Array(width * height)];
  for (let n = 0; n < keep.length; n++) {
    const corner = (Math.floor(n / width) * image.width + (n % width)) * step;
    let [cover, value] = [0, 0];
    for (let pixel = 0; pixel < step * step; pixel++) {
      const at = 4 * (corner + (pixel >> 1) * image.width + (pixel & 1));
      const alpha = rgba[at + 3]! / 255 / (step * step);
      cover += alpha;
      value += alpha * (zero + valueOf(rgba[at]!, rgba[at + 1]!, rgba[at + 2]!));
    }
    keep[n] = Math.round(256 * (1 - cover));
    add[n] = Math.round(256 * value) + 128;
  }
  return { box: { x: image.x / step, y: image.y / step, width, height }, keep, add };
}

function blendLayer({ data, stride }: Plane, { box, keep, add }: Layer): void {
  for (let row = 0, n = 0; row < box.height; row++) {
    const start = (box.y + row) * stride + box.x;
    for (let at = start; at < start + box.width; at++, n++) {
      data[at] = (data[at]! * keep[n]! + add[n]!) >> 8;
    }
  }
}

export function blend(planes: Planes, sprite: Sprite): void {
  planes.forEach((plane, n) => blendLayer(plane, sprite[n]!));
}

/** Gives the image that shows at a moment of the reel, and remembers only the latest. */
export function spriteReader(
  overlays: readonly OverlayImage[],
  platform: Platform,
): (reelMs: number) => Promise<Sprite | null> {
  let latest: { image: OverlayImage; sprite: Sprite } | null = null;
  return async (reelMs) => {
    const image = overlays[firstIndex(overlays, ({ endMs }) => endMs > reelMs)];
    if (!image || !contains(image, reelMs)) return null;
    if (latest?.image !== image) {
      const { box, png } = image;
      const rgba = await platform.decodePng(png, box);
      const sprite = [
        layerOf(rgba, box, 1, 16, lumaOf),
        layerOf(rgba, box, 2, 128, blueOf),
        layerOf(rgba, box, 2, 128, redOf),
      ];
      latest = { image, sprite };
    }
    return latest.sprite;
  };
}
