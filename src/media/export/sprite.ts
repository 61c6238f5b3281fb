import type { Box } from '../../core/geometry';
import { contains, firstIndex } from '../../core/span';
import type { OverlayImage } from '../engine';
import type { Platform } from './platform';
import { blueOf, lumaOf, redOf, type Plane, type Planes } from './yuv';

/** A stretch of one row of a plane, as 8.8 fixed point: a sample becomes `sample * keep + add`. */
interface Strip {
  readonly x: number;
  readonly y: number;
  readonly keep: Uint16Array;
  readonly add: Uint16Array;
  /** Its samples, if it hides all that is under it. They are then simply copied. */
  readonly opaque: Uint8Array | null;
}

/** What is not clear of one plane. An image that holds a scoreboard and a caption is nearly all clear. */
type Layer = readonly Strip[];

/** An overlay image, ready to be blended into Y, U and V. The picture never passes through RGB. */
export type Sprite = readonly Layer[];

/** The columns of these rows, from the first pixel that shows to the last. */
function shownColumns(
  rgba: Uint8ClampedArray,
  width: number,
  row: number,
  rows: number,
): [from: number, to: number] {
  let [from, to] = [width, 0];
  for (let own = row; own < row + rows; own++) {
    const alphas = 4 * own * width + 3;
    let [first, end] = [0, width];
    while (first < end && rgba[alphas + 4 * first] === 0) first++;
    while (first < end && rgba[alphas + 4 * (end - 1)] === 0) end--;
    if (first < end) [from, to] = [Math.min(from, first), Math.max(to, end)];
  }
  return [from, to];
}

function layerOf(
  rgba: Uint8ClampedArray,
  image: Box,
  step: 1 | 2,
  zero: number,
  valueOf: typeof lumaOf,
): Layer {
  const strips: Strip[] = [];
  for (let row = 0; row < image.height; row += step) {
    const [from, to] = shownColumns(rgba, image.width, row, step);
    const first = Math.floor(from / step);
    const length = Math.ceil(to / step) - first;
    if (length <= 0) continue;
    const [keep, add] = [new Uint16Array(length), new Uint16Array(length)];
    let kept = 0;
    for (let n = 0; n < length; n++) {
      const corner = row * image.width + (first + n) * step;
      let cover = 0;
      let value = 0;
      for (let pixel = 0; pixel < step * step; pixel++) {
        const at = 4 * (corner + (pixel >> 1) * image.width + (pixel & 1));
        const alpha = rgba[at + 3]! / 255 / (step * step);
        cover += alpha;
        value += alpha * (zero + valueOf(rgba[at]!, rgba[at + 1]!, rgba[at + 2]!));
      }
      kept |= keep[n] = Math.round(256 * (1 - cover));
      add[n] = Math.round(256 * value) + 128;
    }
    const opaque = kept ? null : new Uint8Array(add.map((value) => value >> 8));
    strips.push({ x: image.x / step + first, y: (image.y + row) / step, keep, add, opaque });
  }
  return strips;
}

function blendLayer({ data, stride }: Plane, layer: Layer): void {
  for (const { x, y, keep, add, opaque } of layer) {
    const start = y * stride + x;
    if (opaque) data.set(opaque, start);
    else
      for (let n = 0, at = start; n < keep.length; n++, at++)
        data[at] = (data[at]! * keep[n]! + add[n]!) >> 8;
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
