// The operators of ONNX opset 17 that the feature graphs use, in the forms in which they use them.
import { clamp } from '../../core/maths';
import type { Operator } from './call';
import { calculate, listOf, operate, operateInto, pad, reshape } from './elementwise';
import type { Operation } from './heap';
import { FLOAT } from './onnx';
import { convolve, gemm, matrixProduct } from './products';
import * as selections from './selections';
import { axesOf, memoryOrder, narrow, sizeOf, transpose, view } from './tensor';

const byKernel =
  (name: Operation): Operator =>
  ({ heap }, a, b) =>
    operate(heap, name, a, b);

const byFormula =
  (formula: (a: number, b: number, c: number) => number): Operator =>
  ({ heap }, ...operands) =>
    calculate(heap, operands, formula);

const slice: Operator = ({ heap }, x, starts, ends, axes, steps) => {
  const [from, to, by] = [listOf(heap, starts), listOf(heap, ends), steps && listOf(heap, steps)];
  return listOf(heap, axes).reduce((sliced, axis, n) => {
    const [length, step] = [x.shape[axis]!, by?.[n] ?? 1];
    const [least, most] = step > 0 ? [0, length] : [-1, length - 1];
    const within = (index: number): number =>
      clamp(index < 0 ? index + length : index, least, most);
    const start = within(from[n]!);
    return narrow(
      sliced,
      axis,
      start,
      Math.max(0, Math.ceil((within(to[n]!) - start) / step)),
      step,
    );
  }, x);
};

const concat: Operator = ({ heap, numbers }, ...parts) => {
  const axis = numbers.axis![0]!;
  const shape = parts[0]!.shape.slice();
  shape[axis] = parts.reduce((length, part) => length + part.shape[axis]!, 0);
  const out = heap.allocate(shape);
  let start = 0;
  for (const part of parts) {
    operateInto(heap, 'copy', narrow(out, axis, start, part.shape[axis]!), part);
    start += part.shape[axis]!;
  }
  return out;
};

/** Repeats each element a whole number of times along each axis. */
const resize: Operator = ({ heap, texts }, x, _region, scales) => {
  if (texts.nearest_mode !== 'floor') throw new Error('Resize can only repeat elements.');
  const factors = listOf(heap, scales);
  const out = heap.allocate(
    x.shape.map((length, axis) => length * factors[axis]!),
    memoryOrder(x),
  );
  // Each axis is seen as two: the elements, and then the repeats of each.
  const shape = [...x.shape, ...factors];
  const spread = out.strides.map((stride, axis) => stride * factors[axis]!);
  const repeated = view(x, shape, [...x.strides, ...factors.map(() => 0)]);
  operateInto(heap, 'copy', view(out, shape, [...spread, ...out.strides]), repeated);
  return out;
};

export const OPERATORS: Readonly<Record<string, Operator | undefined>> = {
  Abs: byKernel('abs'),
  Add: byKernel('add'),
  Floor: byKernel('floor'),
  Max: byKernel('max'),
  Min: byKernel('min'),
  Mul: byKernel('mul'),
  Round: byKernel('round'),
  Sqrt: byKernel('sqrt'),
  Sub: byKernel('sub'),
  Cast: ({ heap, numbers }, x) => (numbers.to![0] === FLOAT ? x : operate(heap, 'trunc', x)),
  Clip: ({ heap }, x, least, most) => operate(heap, 'min', operate(heap, 'max', x, least), most),
  Div({ heap, areIntegers }, a, b) {
    const quotient = operate(heap, 'div', a, b);
    return areIntegers[0] ? operate(heap, 'trunc', quotient) : quotient;
  },
  Neg: ({ heap }, x) => operate(heap, 'mul', x, heap.of([-1], [])),
  Reciprocal: ({ heap }, x) => operate(heap, 'div', heap.of([1], []), x),
  Relu: ({ heap }, x) => operate(heap, 'max', x, heap.of([0], [])),

  Cos: byFormula(Math.cos),
  Exp: byFormula(Math.exp),
  Less: byFormula((a, b) => Number(a < b)),
  Log: byFormula(Math.log),
  Mod: byFormula((a, b) => a - b * Math.floor(a / b)),
  Sigmoid: byFormula((x) => 1 / (1 + Math.exp(-x))),
  Sin: byFormula(Math.sin),
  Where: byFormula((condition, a, b) => (condition ? a : b)),

  Conv: convolve,
  Gemm: gemm,
  MatMul: matrixProduct,

  ArgMax: (call, x) => selections.reduce(call, x, call.numbers.axis, selections.indexOfMost),
  Gather: selections.gather,
  GatherElements: selections.gatherElements,
  GlobalAveragePool: selections.globalAverage,
  MaxPool: selections.maxPool,
  ReduceMax: (call, x) => selections.reduce(call, x, call.numbers.axes, selections.most),
  ReduceMean: (call, x) => selections.reduce(call, x, call.numbers.axes, selections.mean),
  ReduceSum: (call, x, axes) => selections.reduce(call, x, listOf(call.heap, axes), selections.sum),
  TopK: selections.topK,

  Concat: concat,
  Flatten: ({ heap }, x) => reshape(heap, x, [x.shape[0]!, sizeOf(x.shape, 1)]),
  Identity: (_, x) => x,
  Pad: ({ heap }, x, pads) => pad(heap, x, listOf(heap, pads)),
  Range({ heap }, ...bounds) {
    const [start = 0, limit = 0, step = 1] = bounds.flatMap((bound) => listOf(heap, bound));
    const length = Math.ceil((limit - start) / step);
    return heap.of(Array.from({ length }, (_, n) => start + n * step));
  },
  Reshape({ heap }, x, lengths) {
    const shape = listOf(heap, lengths);
    // A length of -1 stands for whatever is left.
    const rest = sizeOf(x.shape) / -sizeOf(shape);
    return reshape(
      heap,
      x,
      shape.map((length) => (length < 0 ? rest : length)),
    );
  },
  Resize: resize,
  Shape: ({ heap, numbers }, x) => heap.of(x.shape.slice(numbers.start?.[0])),
  Slice: slice,
  Squeeze({ heap }, x, axes) {
    const dropped = listOf(heap, axes);
    return transpose(
      x,
      axesOf(x.shape).filter((axis) => !dropped.includes(axis)),
    );
  },
  Transpose: ({ numbers }, x) => transpose(x, numbers.perm ?? axesOf(x.shape).reverse()),
  Unsqueeze({ heap }, x, axes) {
    const shape = x.shape.slice();
    for (const axis of listOf(heap, axes)) shape.splice(axis, 0, 1);
    return reshape(heap, x, shape);
  },
};
