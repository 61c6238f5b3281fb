import { FLOAT_BYTES, type Heap, type Operation } from './heap';
import {
  broadcastShape,
  broadcastStride,
  isRowMajor,
  memoryOrder,
  narrow,
  packedStrides,
  sizeOf,
  view,
  type Tensor,
} from './tensor';

/** One of the nested loops over a result and its two operands: a length, and each one's stride. */
interface Loop {
  length: number;
  out: number;
  a: number;
  b: number;
}

const ONCE: Loop = { length: 1, out: 0, a: 0, b: 0 };

/** The fewest loops that cover `out` in the order of its memory, the innermost first. */
function loopsOver(out: Tensor, a: Tensor, b: Tensor): Loop[] {
  const rank = out.shape.length;
  // The kernels write adjacent values, so the innermost loop has a stride of one.
  let inner: Loop = { length: 1, out: FLOAT_BYTES, a: 0, b: 0 };
  const loops = [inner];
  for (const axis of memoryOrder(out).reverse()) {
    if (out.shape[axis] === 1) continue;
    const loop = {
      length: out.shape[axis]!,
      out: FLOAT_BYTES * out.strides[axis]!,
      a: FLOAT_BYTES * broadcastStride(a, axis, rank),
      b: FLOAT_BYTES * broadcastStride(b, axis, rank),
    };
    const { length } = inner;
    const follows = loop.out === length * inner.out;
    if (follows && length === 1) loops[0] = inner = loop;
    else if (follows && loop.a === length * inner.a && loop.b === length * inner.b) {
      inner.length *= loop.length;
    } else loops.push((inner = loop));
  }
  return loops;
}

/** Fills `out` with an operation on `a` and `b`, which are broadcast to its shape. */
export function operateInto(heap: Heap, name: Operation, out: Tensor, a: Tensor, b = a): void {
  const kernel = heap.kernels[name];
  const loops = loopsOver(out, a, b);
  const row = loops[0]!;
  const rows = loops[1] ?? ONCE;
  let calls = 1;
  for (let depth = 2; depth < loops.length; depth++) calls *= loops[depth]!.length;
  for (let call = 0; call < calls; call++) {
    let to = out.at * FLOAT_BYTES;
    let atA = a.at * FLOAT_BYTES;
    let atB = b.at * FLOAT_BYTES;
    for (let depth = 2, rest = call; depth < loops.length; depth++) {
      const loop = loops[depth]!;
      const index = rest % loop.length;
      rest = (rest - index) / loop.length;
      to += index * loop.out;
      atA += index * loop.a;
      atB += index * loop.b;
    }
    heap.act(() =>
      kernel(to, rows.out, atA, rows.a, row.a, atB, rows.b, row.b, rows.length, row.length),
    );
  }
}

/** The result lies in memory as `a` does, so that a network's channels stay side by side. */
export function operate(heap: Heap, name: Operation, a: Tensor, b = a): Tensor {
  const shape = broadcastShape(a.shape, b.shape);
  const isLikeA = shape.length === a.shape.length && sizeOf(shape) === sizeOf(a.shape);
  const out = heap.allocate(shape, isLikeA ? memoryOrder(a) : undefined);
  operateInto(heap, name, out, a, b);
  return out;
}

/** A row-major copy, broadcast to `shape`. */
export function copy(heap: Heap, x: Tensor, shape = x.shape): Tensor {
  const out = heap.allocate(shape);
  operateInto(heap, 'copy', out, x);
  return out;
}

export const rowMajor = (heap: Heap, x: Tensor): Tensor => (isRowMajor(x) ? x : copy(heap, x));

export const reshape = (heap: Heap, x: Tensor, shape: readonly number[]): Tensor =>
  view(rowMajor(heap, x), shape, packedStrides(shape));

/** Stands for "to the end" as well as any larger index, and V8 holds it as a small integer. */
const LARGEST_INDEX = 2 ** 29;

/** The whole numbers in a small tensor, such as a list of axes. */
export function listOf(heap: Heap, x: Tensor): number[] {
  const { at } = rowMajor(heap, x);
  const list: number[] = [];
  heap.trace.hasReadValues = true;
  for (let n = 0, size = sizeOf(x.shape); n < size; n++) {
    list.push(Math.min(LARGEST_INDEX, heap.floats[at + n]!) | 0);
  }
  return list;
}

/** For a function that has no kernel. The operands are broadcast to one shape. */
export function calculate(
  heap: Heap,
  operands: readonly Tensor[],
  formula: (a: number, b: number, c: number) => number,
): Tensor {
  const shape = operands.map((x) => x.shape).reduce(broadcastShape);
  const [a = 0, b = a, c = a] = operands.map((x) => copy(heap, x, shape).at);
  const out = heap.allocate(shape);
  const size = sizeOf(shape);
  heap.act(() => {
    const { floats } = heap;
    for (let n = 0; n < size; n++) {
      floats[out.at + n] = formula(floats[a + n]!, floats[b + n]!, floats[c + n]!);
    }
  });
  return out;
}

/** `pads` is what to add before each of the last axes, and then what to add after each. */
export function pad(heap: Heap, x: Tensor, pads: readonly number[], value = 0): Tensor {
  const padded = pads.length / 2;
  const first = x.shape.length - padded;
  const shape = x.shape.map((length, axis) =>
    axis < first ? length : pads[axis - first]! + length + pads[axis - first + padded]!,
  );
  const out = heap.allocate(shape, memoryOrder(x));
  const filler = heap.of([value], []);
  let inside = out;
  for (let axis = first; axis < shape.length; axis++) {
    const [before, after] = [pads[axis - first]!, pads[axis - first + padded]!];
    const length = x.shape[axis]!;
    if (before > 0) operateInto(heap, 'copy', narrow(inside, axis, 0, before), filler);
    if (after > 0) operateInto(heap, 'copy', narrow(inside, axis, before + length, after), filler);
    inside = narrow(inside, axis, before, length);
  }
  operateInto(heap, 'copy', inside, x);
  return out;
}
