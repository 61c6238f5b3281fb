import type { Box, Size } from '../../core/geometry';
import { clamp } from '../../core/maths';
import type { Framing } from './framing';
import { blueOf, isBt601, lumaOf, redOf, type Colour, type Planes, type Plane } from './yuv';

type Samples = Uint8Array | Uint16Array;

/** A plane seen through any turn or mirror: (x, y) is `data[origin + x * across + y * down]`. */
export interface View extends Size {
  readonly data: Samples;
  readonly origin: number;
  readonly across: number;
  readonly down: number;
}

export function upright(
  stored: View,
  { rotation, flip }: Pick<Framing, 'rotation' | 'flip'>,
): View {
  let view = stored;
  for (let done = 0; done < rotation; done += 90) {
    const { data, origin, across, down, width, height } = view;
    view = {
      data,
      origin: origin + (height - 1) * down,
      across: -down,
      down: across,
      width: height,
      height: width,
    };
  }
  if (!flip) return view;
  return { ...view, origin: view.origin + (view.width - 1) * view.across, across: -view.across };
}

/** For each of `to` samples: the offsets of two of `from` samples, and the second's share of 256. */
function tapsOf(from: number, to: number, step: number): [Int32Array, Int32Array, Int32Array] {
  const [first, second, share] = [new Int32Array(to), new Int32Array(to), new Int32Array(to)];
  const ratio = from / to;
  // Beyond halving, neighbours would skip most of the picture, so the two are spread apart.
  const spread = Math.max(1, Math.round(ratio / 2));
  for (let n = 0; n < to; n++) {
    const centre = (n + 0.5) * ratio - 0.5;
    const left = Math.floor(centre - (spread - 1) / 2);
    first[n] = clamp(left, 0, from - 1) * step;
    second[n] = clamp(left + spread, 0, from - 1) * step;
    share[n] = Math.round((256 * (centre - left)) / spread);
  }
  return [first, second, share];
}

function copy(
  { data, origin, across, down }: View,
  to: Plane<Samples>,
  { x, y, width, height }: Box,
): void {
  const out = to.data;
  for (let row = 0; row < height; row++) {
    let [from, at] = [origin + row * down, (y + row) * to.stride + x];
    if (across === 1) out.set(data.subarray(from, from + width), at);
    else for (const end = at + width; at < end; at++, from += across) out[at] = data[from]!;
  }
}

/** Draws a view into a box of a plane, scaling it bilinearly if their sizes differ. */
export function draw(view: View, to: Plane<Samples>, box: Box): void {
  const { width, height } = box;
  if (view.width === width && view.height === height) return copy(view, to, box);
  const [lefts, rights, rightShares] = tapsOf(view.width, width, view.across);
  const [tops, bottoms, bottomShares] = tapsOf(view.height, height, view.down);
  const [{ data }, out] = [view, to.data];
  for (let row = 0; row < height; row++) {
    const top = view.origin + tops[row]!;
    const bottom = view.origin + bottoms[row]!;
    const low = bottomShares[row]!;
    const high = 256 - low;
    const start = (box.y + row) * to.stride + box.x;
    for (let n = 0; n < width; n++) {
      const left = data[top + lefts[n]!]! * high + data[bottom + lefts[n]!]! * low;
      const right = data[top + rights[n]!]! * high + data[bottom + rights[n]!]! * low;
      out[start + n] = ((left << 8) + (right - left) * rightShares[n]! + 32768) >> 16;
    }
  }
}

/** What U and V of BT.601 add to Y, U and V of BT.709, in video range. */
const FROM_BT601 = [-0.11555, -0.20794, 1.01864, 0.11462, 0.07505, 1.02533];
const SAME_MATRIX = [0, 0, 1, 0, 0, 1];

/** Converts a box of a picture from full range or BT.601 to video-range BT.709, in place. */
export function toBt709([y, u, v]: Planes, box: Box, colour: Colour): void {
  const fixed = (value: number): number => Math.round(value * 65536);
  const gain = fixed(colour.fullRange ? 219 / 255 : 1);
  const black = fixed(colour.fullRange ? 16.5 : 0.5);
  const [yu, yv, uu, uv, vu, vv] = (isBt601(colour) ? FROM_BT601 : SAME_MATRIX).map((factor) =>
    fixed(colour.fullRange ? (factor * 224) / 255 : factor),
  ) as [number, number, number, number, number, number];
  const grey = fixed(128.5);
  const clamped = ({ data }: Plane): Uint8ClampedArray =>
    new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  const [luma, blues, reds, { stride }] = [clamped(y), clamped(u), clamped(v), y];
  for (let row = box.y; row < box.y + box.height; row += 2) {
    let at = row * stride + box.x;
    let n = (row * u.stride + box.x) >> 1;
    for (const end = at + box.width; at < end; at += 2, n++) {
      const blue = blues[n]! - 128;
      const red = reds[n]! - 128;
      const lift = black + yu * blue + yv * red;
      luma[at] = (luma[at]! * gain + lift) >> 16;
      luma[at + 1] = (luma[at + 1]! * gain + lift) >> 16;
      luma[at + stride] = (luma[at + stride]! * gain + lift) >> 16;
      luma[at + stride + 1] = (luma[at + stride + 1]! * gain + lift) >> 16;
      blues[n] = (grey + uu * blue + uv * red) >> 16;
      reds[n] = (grey + vu * blue + vv * red) >> 16;
    }
  }
}

/** Fills a picture of an even size from RGBA pixels of that size. */
export function fromRgba(
  rgba: Uint8ClampedArray,
  { width, height }: Size,
  [y, u, v]: Planes,
): void {
  for (let n = 0; n < width * height; n++) {
    y.data[n] = 16.5 + lumaOf(rgba[4 * n]!, rgba[4 * n + 1]!, rgba[4 * n + 2]!);
  }
  const mean = (at: number): number =>
    (rgba[at]! + rgba[at + 4]! + rgba[at + 4 * width]! + rgba[at + 4 * width + 4]!) / 4;
  for (let row = 0, n = 0; row < height; row += 2) {
    for (let at = 4 * row * width; at < 4 * (row + 1) * width; at += 8, n++) {
      const red = mean(at);
      const green = mean(at + 1);
      const blue = mean(at + 2);
      u.data[n] = 128.5 + blueOf(red, green, blue);
      v.data[n] = 128.5 + redOf(red, green, blue);
    }
  }
}
