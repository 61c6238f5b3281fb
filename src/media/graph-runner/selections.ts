// Operators that pick elements along an axis, or reduce it to one.
import type { Call, Operator } from './call';
import { listOf, operateInto, pad, copy, reshape, rowMajor } from './elementwise';
import { FLOAT_BYTES, type Heap } from './heap';
import { narrow, offsetsOf, sizeOf, type Tensor } from './tensor';

const withAxis = (shape: readonly number[], axis: number, lengths: readonly number[]): number[] =>
  shape.slice(0, axis).concat(lengths, shape.slice(axis + 1));

/** The same elements of each line along an axis. */
export const gather: Operator = ({ heap, numbers }, x, indices) => {
  const axis = numbers.axis?.[0] ?? 0;
  const list = listOf(heap, indices);
  const out = heap.allocate(withAxis(x.shape, axis, [list.length]));
  list.forEach((index, n) =>
    operateInto(heap, 'copy', narrow(out, axis, n, 1), narrow(x, axis, index, 1)),
  );
  return reshape(heap, out, withAxis(x.shape, axis, indices.shape));
};

/** Its own elements of each line along the last axis. */
export const gatherElements: Operator = ({ heap, numbers }, x, indices) => {
  const axis = numbers.axis?.[0] ?? 0;
  if (axis !== x.shape.length - 1) throw new Error('Only the last axis can be gathered from.');
  const [from, list] = [rowMajor(heap, x), rowMajor(heap, indices)];
  const out = heap.allocate(indices.shape);
  const [length, count] = [x.shape[axis]!, indices.shape[axis]!];
  for (let line = 0; line < sizeOf(x.shape, 0, axis); line++) {
    const addressOf = ({ at }: Tensor, size: number): number => (at + line * size) * FLOAT_BYTES;
    const [to, source, own] = [
      addressOf(out, count),
      addressOf(from, length),
      addressOf(list, count),
    ];
    heap.act(() => heap.kernels.gather(to, source, own, count));
  }
  return out;
};

/** Reduces `length` floats that lie `stride` apart from `at`. */
type Reducer = (heap: Heap, at: number, stride: number, length: number) => number;

export const sum: Reducer = ({ kernels, floats }, at, stride, length) => {
  if (stride === 1) return kernels.sum(at * FLOAT_BYTES, length);
  let total = 0;
  for (let n = 0; n < length; n++) total += floats[at + n * stride]!;
  return total;
};

export const mean: Reducer = (heap, at, stride, length) => sum(heap, at, stride, length) / length;

/** The first of equals. */
export const indexOfMost: Reducer = ({ floats }, at, stride, length) => {
  let best = 0;
  for (let n = 1; n < length; n++) {
    if (floats[at + n * stride]! > floats[at + best * stride]!) best = n;
  }
  return best;
};

export const most: Reducer = (heap, at, stride, length) =>
  heap.floats[at + indexOfMost(heap, at, stride, length) * stride]!;

/** `axes` must name one. */
export function reduce(
  { heap, numbers }: Call,
  x: Tensor,
  axes: readonly number[] | undefined,
  reducer: Reducer,
): Tensor {
  if (axes?.length !== 1) throw new Error('Only one axis can be reduced.');
  const axis = axes[0]!;
  const lines = offsetsOf(withAxis(x.shape, axis, [1]), x.strides);
  const out = heap.allocate(withAxis(x.shape, axis, numbers.keepdims?.[0] === 0 ? [] : [1]));
  const [stride, length] = [x.strides[axis]!, x.shape[axis]!];
  heap.act(() => {
    for (let n = 0; n < lines.length; n++) {
      heap.floats[out.at + n] = reducer(heap, x.at + lines[n]!, stride, length);
    }
  });
  return out;
}

export const globalAverage: Operator = (call, x) =>
  reduce(call, reduce(call, x, [3], mean), [2], mean);

/** With a stride of one. */
export const maxPool: Operator = ({ heap, numbers }, x) => {
  let pooled = pad(heap, x, numbers.pads ?? [], -Infinity);
  numbers.kernel_shape!.forEach((side, n) => {
    const [axis, whole] = [n + 2, pooled];
    const shifted = (by: number): Tensor => narrow(whole, axis, by, whole.shape[axis]! - side + 1);
    pooled = copy(heap, shifted(0));
    for (let by = 1; by < side; by++) operateInto(heap, 'max', pooled, pooled, shifted(by));
  });
  return pooled;
};

/** Of a list: its largest values, largest first, and their indices. Of equals, the earlier wins. */
export const topK: Operator = ({ heap }, x, wanted) => {
  const [count = 0] = listOf(heap, wanted);
  const { at } = rowMajor(heap, x);
  const length = x.shape[0]!;
  const [values, indices] = [heap.allocate([count]), heap.allocate([count])];
  heap.act(() => {
    const { floats } = heap;
    floats.fill(-Infinity, values.at, values.at + count);
    floats.fill(0, indices.at, indices.at + count);
    for (let index = 0; index < length; index++) {
      const value = floats[at + index]!;
      let place = count;
      while (place > 0 && value > floats[values.at + place - 1]!) place--;
      if (place === count) continue;
      floats.copyWithin(values.at + place + 1, values.at + place, values.at + count - 1);
      floats.copyWithin(indices.at + place + 1, indices.at + place, indices.at + count - 1);
      floats[values.at + place] = value;
      floats[indices.at + place] = index;
    }
  });
  return [values, indices];
};
