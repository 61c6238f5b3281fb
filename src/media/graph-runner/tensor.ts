import type { Block } from './heap';

/**
 * A view of floats in a `Heap`. Integers are held as floats too, which is exact up to 2^24. Slicing,
 * transposing and broadcasting make another view, and copy nothing.
 */
export interface Tensor {
  readonly block: Block;
  /** The first element's index in the heap. */
  readonly at: number;
  readonly shape: readonly number[];
  /** For each axis, how many floats lie from one element to the next. */
  readonly strides: readonly number[];
}

export function sizeOf(shape: readonly number[], from = 0, to = shape.length): number {
  let size = 1;
  for (let axis = from; axis < to; axis++) size *= shape[axis]!;
  return size;
}

export const axesOf = (shape: readonly number[]): number[] => shape.map((_, axis) => axis);

/** The axes, from the one whose elements lie furthest apart to the one whose lie closest. */
export function memoryOrder({ strides }: Tensor): number[] {
  const order = axesOf(strides);
  // An insertion sort: on a few axes, `sort` would cost more than most operators' own work.
  for (let next = 1; next < order.length; next++) {
    let n = next;
    for (; n > 0 && Math.abs(strides[order[n - 1]!]!) < Math.abs(strides[next]!); n--) {
      order[n] = order[n - 1]!;
    }
    order[n] = next;
  }
  return order;
}

/** Strides that leave no gaps, with the axes in this order in memory. */
export function packedStrides(shape: readonly number[], order = axesOf(shape)): number[] {
  const strides = shape.slice();
  for (let n = order.length - 1, stride = 1; n >= 0; n--) {
    strides[order[n]!] = stride;
    stride *= shape[order[n]!]!;
  }
  return strides;
}

export const isRowMajor = ({ shape, strides }: Tensor): boolean =>
  shape.every((length, axis) => length === 1 || strides[axis] === sizeOf(shape, axis + 1));

export const view = (
  { block, at }: Tensor,
  shape: readonly number[],
  strides: readonly number[],
  offset = 0,
): Tensor => ({ block, at: at + offset, shape, strides });

export const transpose = (x: Tensor, axes: readonly number[]): Tensor =>
  view(
    x,
    axes.map((axis) => x.shape[axis]!),
    axes.map((axis) => x.strides[axis]!),
  );

/** `length` elements of an axis, `step` apart from `start`. */
export function narrow(x: Tensor, axis: number, start: number, length: number, step = 1): Tensor {
  const [shape, strides] = [x.shape.slice(), x.strides.slice()];
  shape[axis] = length;
  strides[axis]! *= step;
  return view(x, shape, strides, start * x.strides[axis]!);
}

/** The stride of `x` along an axis of a shape that it is broadcast to, as NumPy does it. */
export function broadcastStride({ shape, strides }: Tensor, axis: number, rank: number): number {
  const own = axis - rank + shape.length;
  return own < 0 || shape[own] === 1 ? 0 : strides[own]!;
}

export function broadcastShape(a: readonly number[], b: readonly number[]): readonly number[] {
  if (a.length < b.length) return broadcastShape(b, a);
  const lead = a.length - b.length;
  return a.map((length, axis) => (length === 1 && axis >= lead ? b[axis - lead]! : length));
}

/** Where each element of a shape lies, in row-major order. */
export function offsetsOf(shape: readonly number[], strides: readonly number[]): Int32Array {
  const offsets = new Int32Array(sizeOf(shape));
  for (let axis = shape.length - 1, filled = 1; axis >= 0; filled *= shape[axis--]!) {
    const end = filled * shape[axis]!;
    for (let n = filled; n < end; n++) offsets[n] = offsets[n - filled]! + strides[axis]!;
  }
  return offsets;
}
