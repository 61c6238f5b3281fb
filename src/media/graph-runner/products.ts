// Convolutions and matrix products, which are one kernel given different tables.
import type { Call, Operator } from './call';
import { copy, operateInto, pad, rowMajor } from './elementwise';
import { FLOAT_BYTES, type Product } from './heap';
import { narrow, offsetsOf, packedStrides, sizeOf, transpose, view, type Tensor } from './tensor';

/** Where in a tensor the rows of a product's left matrix begin, or where a row's elements lie. */
type Layout = Pick<Tensor, 'shape' | 'strides'>;

interface Factors {
  readonly x: Tensor;
  readonly starts: Layout;
  readonly taps: Layout;
  /** `[batches, taps, columns]`, with its columns adjacent. */
  readonly weights: Tensor;
  readonly bias: Tensor | undefined;
}

/** The kernels work in tiles of at most this many rows, and in vectors of this many columns. */
const [TILE_ROWS, VECTOR] = [8, 4];

const roundUp = (count: number, multiple: number): number => Math.ceil(count / multiple) * multiple;

/** A layout's offsets in bytes, with zeros up to a whole tile. */
function table({ heap }: Call, { shape, strides }: Layout): number {
  const make = (): Tensor => {
    const offsets = offsetsOf(shape, strides).map((offset) => offset * FLOAT_BYTES);
    const room = heap.allocate([roundUp(offsets.length, TILE_ROWS)]);
    new Int32Array(heap.floats.buffer, room.at * FLOAT_BYTES, room.shape[0]).fill(0).set(offsets);
    return room;
  };
  return heap.once(make).at * FLOAT_BYTES;
}

/** A product with one column, whose taps are adjacent along their last axis. */
function dots(call: Call, { x, starts, taps, weights }: Factors): Tensor {
  const runs = { shape: taps.shape.slice(0, -1), strides: taps.strides };
  const [rows, run] = [sizeOf(starts.shape), taps.shape.at(-1)!];
  const [startsAt, tapsAt] = [table(call, starts), table(call, runs)];
  const tapsEnd = tapsAt + sizeOf(runs.shape) * FLOAT_BYTES;
  const out = call.heap.allocate([1, rows, 1]);
  const [outAt = 0, xAt = 0, weightsAt = 0] = [out, x, weights].map(({ at }) => at * FLOAT_BYTES);
  call.heap.act(() =>
    call.heap.kernels.dots(outAt, xAt, startsAt, rows, tapsAt, tapsEnd, run, weightsAt),
  );
  return out;
}

/** `[batches, rows, columns]`, with its columns adjacent. */
function multiply(call: Call, factors: Factors): Tensor {
  const { heap } = call;
  const { x, starts, taps, weights, bias } = factors;
  const [batches = 1, tapCount = 0, columns = 0] = weights.shape;
  if (batches * columns === 1 && !bias && taps.strides.at(-1) === 1) return dots(call, factors);
  const [rows, width] = [sizeOf(starts.shape), roundUp(columns, VECTOR)];
  const isOneRow = rows === 1 && width % 16 === 0;
  const height = isOneRow ? 1 : roundUp(rows, TILE_ROWS);
  const [startsAt, tapsAt] = [table(call, starts), table(call, taps)];
  const first = copy(heap, heap.of([0], []), [width]);
  if (bias) operateInto(heap, 'copy', narrow(first, 0, 0, columns), bias);
  const out = heap.allocate([batches, height, width]);

  const [batchStride = 0, tapStride = 0] = weights.strides;
  const run = (kernel: Product, batch: number, from: number, to: number): void =>
    heap.kernels[kernel](
      (out.at + batch * height * width + from) * FLOAT_BYTES,
      width * FLOAT_BYTES,
      x.at * FLOAT_BYTES,
      startsAt,
      height,
      tapsAt,
      tapsAt + tapCount * FLOAT_BYTES,
      (weights.at + batch * batchStride + from) * FLOAT_BYTES,
      tapStride * FLOAT_BYTES,
      (first.at + from) * FLOAT_BYTES,
      to - from,
    );
  const wide = width - (width % (2 * VECTOR));
  heap.act(() => {
    for (let batch = 0; batch < batches; batch++) {
      if (isOneRow) run('product1x16', batch, 0, width);
      else if (width === 12) run('product2x12', batch, 0, width);
      else {
        if (wide > 0) run('product4x8', batch, 0, wide);
        if (wide < width) run('product8x4', batch, wide, width);
      }
    }
  });
  return view(out, [batches, rows, columns], out.strides);
}

/** Its result has each pixel's channels side by side, which is how the next one reads best. */
export const convolve: Operator = (call, input, kernel, bias) => {
  const { heap, numbers } = call;
  const x = numbers.pads?.some(Boolean) ? pad(heap, input, numbers.pads) : input;
  const [channels = 0, ...tapShape] = kernel.shape;
  const [imageStride = 0, channelStride = 0, ...pixelStrides] = x.strides;
  const stepOf = (axis: number): number => numbers.strides?.[axis] ?? 1;
  const gapOf = (axis: number): number => numbers.dilations?.[axis] ?? 1;
  const sides = x.shape.slice(2).map((length, axis) => {
    const reach = (tapShape[axis + 1]! - 1) * gapOf(axis) + 1;
    return Math.floor((length - reach) / stepOf(axis)) + 1;
  });
  const starts = {
    shape: [x.shape[0]!, ...sides],
    strides: [imageStride, ...pixelStrides.map((stride, axis) => stride * stepOf(axis))],
  };
  const taps = {
    shape: tapShape,
    strides: [channelStride, ...pixelStrides.map((stride, axis) => stride * gapOf(axis))],
  };

  const channelsLast = (): Tensor =>
    rowMajor(heap, transpose(kernel, [...tapShape.map((_, axis) => axis + 1), 0]));
  const packed = call.areFixed[1] ? heap.once(channelsLast) : channelsLast();
  const weights = view(packed, [1, sizeOf(tapShape), channels], [0, channels, 1]);
  const out = multiply(call, { x, starts, taps, weights, bias });
  const [image = 0, ...pixels] = packedStrides(starts.shape).map((n) => n * out.strides[1]!);
  return view(out, [x.shape[0]!, channels, ...sides], [image, 1, ...pixels]);
};

/** `a` and `b` are matrices, and one of them may be a stack of matrices. */
export function matrixProduct(call: Call, a: Tensor, b: Tensor, bias?: Tensor): Tensor {
  const stackShape = (a.shape.length > b.shape.length ? a : b).shape.slice(0, -2);
  const [aStack, bStack] = [sizeOf(a.shape.slice(0, -2)), sizeOf(b.shape.slice(0, -2))];
  if (aStack > 1) throw new Error('Only the right factor may be a stack of matrices.');
  const [[rows = 0, tapCount = 0], [rowStride = 0, tapStride = 0]] = [
    a.shape.slice(-2),
    a.strides.slice(-2),
  ];
  const columns = b.shape.at(-1)!;
  const packed = rowMajor(call.heap, b);
  const out = multiply(call, {
    x: a,
    starts: { shape: [rows], strides: [rowStride] },
    taps: { shape: [tapCount], strides: [tapStride] },
    weights: view(packed, [bStack, tapCount, columns], [tapCount * columns, columns, 1]),
    bias,
  });
  const stackStrides = packedStrides(stackShape).map((n) => n * out.strides[0]!);
  return view(out, [...stackShape, rows, columns], [...stackStrides, ...out.strides.slice(1)]);
}

const flip = (matrix: Tensor): Tensor => transpose(matrix, [1, 0]);

export const gemm: Operator = (call, a, b, bias) => {
  if (!call.numbers.transB?.[0]) return matrixProduct(call, a, b, bias);
  // The right factor would have to be copied to be transposed, so the two change places.
  return bias ? matrixProduct(call, a, flip(b), bias) : flip(matrixProduct(call, b, flip(a)));
};
