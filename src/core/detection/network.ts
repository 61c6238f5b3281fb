/** Several numbers for each moment in a row, moment after moment. */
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

/** A convolution over time. It reads the moments `offsets` away, and zeros beyond the ends. */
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

/** Adds the layer's result to `target`. Zeros are skipped, which halves the work. */
function convolve(layer: Layer, input: Series, floor: number, target: Series): void {
  const { length, width: inputs, values: from } = input;
  const { width: outputs, values: to } = target;
  const [weights, biases] = [Float32Array.from(layer.weights), Float32Array.from(layer.biases)];
  const sums = new Float64Array(outputs);
  for (let at = 0; at < length; at++) {
    for (let out = 0; out < outputs; out++) sums[out] = biases[out]!;
    for (let tap = 0; tap < layer.offsets.length; tap++) {
      const source = at + layer.offsets[tap]!;
      if (source < 0 || source >= length) continue;
      for (let index = 0; index < inputs; index++) {
        const value = from[source * inputs + index]!;
        if (value <= floor || value === 0) continue;
        const row = (tap * inputs + index) * outputs;
        for (let out = 0; out < outputs; out++) sums[out]! += value * weights[row + out]!;
      }
    }
    for (let out = 0; out < outputs; out++) to[at * outputs + out]! += sums[out]!;
  }
}

/** What each layer gives, in order. The last is the network's output. */
export function activations(network: Network, input: Series): Series[] {
  const states: Series[] = [];
  let state = input;
  network.forEach((layer, depth) => {
    const next = emptySeries(input.length, layer.biases.length);
    if (depth > 0 && depth < network.length - 1) next.values.set(state.values);
    convolve(layer, state, depth === 0 ? -Infinity : 0, next);
    states.push(next);
    state = next;
  });
  return states;
}

export const runNetwork = (network: Network, input: Series): Series =>
  activations(network, input)[network.length - 1]!;

/** The moments `[from, from + length)`, with zeros where the series has none. */
export function excerpt(series: Series, from: number, length: number): Series {
  const part = emptySeries(length, series.width);
  const [first, end] = [Math.max(0, from), Math.min(series.length, from + length)];
  if (first < end) {
    const values = series.values.subarray(first * series.width, end * series.width);
    part.values.set(values, (first - from) * series.width);
  }
  return part;
}
