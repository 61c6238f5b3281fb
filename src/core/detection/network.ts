import { type Sliced } from '../slices';

/** Several numbers for each frame in a row, frame after frame. */
export interface Series {
  readonly length: number;
  readonly width: number;
  readonly values: Float32Array;
}

export const emptySeries = (length: number, width: number): Series => ({
  length,
  width,
  values: new Float32Array(length * width),
});

export function column({ length, width, values }: Series, index: number): Float32Array {
  const picked = new Float32Array(length);
  for (let at = 0; at < length; at++) picked[at] = values[at * width + index]!;
  return picked;
}

/** Equally long columns, side by side. */
export function seriesOf(columns: readonly Float32Array[]): Series {
  const series = emptySeries(columns[0]?.length ?? 0, columns.length);
  columns.forEach((values, index) => {
    for (let at = 0; at < values.length; at++)
      series.values[at * series.width + index] = values[at]!;
  });
  return series;
}

export function joined(parts: readonly Float32Array[]): Float32Array {
  const whole = new Float32Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

/** A convolution over time. It reads the frames `offsets` away, and zeros beyond the ends. */
export interface Layer {
  readonly offsets: readonly number[];
  /** By offset, then by input, then by output. */
  readonly weights: ArrayLike<number>;
  readonly biases: ArrayLike<number>;
}

/**
 * A small residual network over time: the first layer widens the input, each middle layer adds a
 * correction read from the positive part of the state, and the last reads the outputs off it.
 */
export type Network = readonly Layer[];

/** Outputs are summed this many at a time, in local variables, which is three times as fast. */
const LANES = 8;

const prepared = new WeakMap<Layer, Float64Array>();

/** The weights as a typed array, with room for the last lanes to read past their end. */
function weightsOf(layer: Layer): Float64Array {
  let weights = prepared.get(layer);
  if (!weights) {
    weights = new Float64Array(layer.weights.length + LANES);
    weights.set(layer.weights);
    prepared.set(layer, weights);
  }
  return weights;
}

/** The frames that a layer is run on between two pauses. */
const BATCH_FRAMES = 256;

/** Adds the layer's result to a batch of `target`'s frames. Zeros are skipped, which halves the work. */
function convolve(
  layer: Layer,
  input: Series,
  positiveOnly: boolean,
  target: Series,
  firstFrame: number,
): void {
  const { offsets } = layer;
  const { length, width, values: from } = input;
  const { width: outputs, values: to } = target;
  const inputs = layer.weights.length / offsets.length / outputs;
  const weights = weightsOf(layer);
  const biases = Float64Array.from(layer.biases);
  const sums = new Float64Array(outputs + LANES);
  const values = new Float64Array(offsets.length * inputs);
  const rows = new Int32Array(values.length);

  const endFrame = Math.min(length, firstFrame + BATCH_FRAMES);
  for (let at = firstFrame; at < endFrame; at++) {
    let count = 0;
    for (let tap = 0; tap < offsets.length; tap++) {
      const source = at + offsets[tap]!;
      if (source < 0 || source >= length) continue;
      for (let index = 0; index < inputs; index++) {
        const value = from[source * width + index]!;
        values[count] = value;
        rows[count] = (tap * inputs + index) * outputs;
        count += positiveOnly ? +(value > 0) : +(value !== 0);
      }
    }
    for (let out = 0; out < outputs; out += LANES) {
      // prettier-ignore
      let a = 0, b = 0, c = 0, d = 0, e = 0, f = 0, g = 0, h = 0;
      for (let index = 0; index < count; index++) {
        const value = values[index]!;
        const row = rows[index]! + out;
        a += value * weights[row]!;
        b += value * weights[row + 1]!;
        c += value * weights[row + 2]!;
        d += value * weights[row + 3]!;
        e += value * weights[row + 4]!;
        f += value * weights[row + 5]!;
        g += value * weights[row + 6]!;
        h += value * weights[row + 7]!;
      }
      sums[out] = a;
      sums[out + 1] = b;
      sums[out + 2] = c;
      sums[out + 3] = d;
      sums[out + 4] = e;
      sums[out + 5] = f;
      sums[out + 6] = g;
      sums[out + 7] = h;
    }
    for (let out = 0; out < outputs; out++) to[at * outputs + out]! += sums[out]! + biases[out]!;
  }
}

/** A network that was trained on fewer columns than `input` has reads the first ones. */
export function* runNetwork(network: Network, input: Series): Sliced<Series> {
  let state = input;
  for (const [depth, layer] of network.entries()) {
    const next = emptySeries(input.length, layer.biases.length);
    if (depth > 0 && depth < network.length - 1) next.values.set(state.values);
    for (let frame = 0; frame < input.length; frame += BATCH_FRAMES) {
      convolve(layer, state, depth > 0, next, frame);
      yield;
    }
    state = next;
  }
  return state;
}

/** The frames `[from, from + length)`, with zeros where the series has none. */
export function excerpt(series: Series, from: number, length: number): Series {
  const part = emptySeries(length, series.width);
  const [first, end] = [Math.max(0, from), Math.min(series.length, from + length)];
  if (first < end) {
    const values = series.values.subarray(first * series.width, end * series.width);
    part.values.set(values, (first - from) * series.width);
  }
  return part;
}
