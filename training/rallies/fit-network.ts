import { sigmoid } from '../../src/core/detection/maths';
import {
  activations,
  convolve,
  emptySeries,
  excerpt,
  type Layer,
  type Network,
  type Series,
} from '../../src/core/detection/network';
import type { Random } from '../../src/core/random';

/** An input, the chance that each output should give, and how much each output matters. */
export interface Example {
  readonly input: Series;
  readonly targets: Float32Array;
  readonly weights: Float32Array;
}

export interface Recipe {
  readonly inputs: number;
  readonly width: number;
  readonly outputs: number;
  /** The offsets of each layer but the last, which reads only its own moment. */
  readonly offsets: readonly (readonly number[])[];
  readonly updates: number;
  readonly batchSize: number;
  readonly learningRate: number;
  readonly weightDecay: number;
}

interface Tunable extends Layer {
  readonly weights: Float32Array;
  readonly biases: Float32Array;
}

const zerosLike = (layer: Layer): Tunable => ({
  offsets: layer.offsets,
  weights: new Float32Array(layer.weights.length),
  biases: new Float32Array(layer.biases.length),
});

function randomNetwork(recipe: Recipe, random: Random): Tunable[] {
  return [...recipe.offsets, [0]].map((offsets, depth) => {
    const inputs = offsets.length * (depth === 0 ? recipe.inputs : recipe.width);
    const outputs = depth === recipe.offsets.length ? recipe.outputs : recipe.width;
    const spread = (depth === 0 ? 2 : 1) / Math.sqrt(inputs);
    const weights = Float32Array.from(
      { length: inputs * outputs },
      () => (2 * random() - 1) * spread,
    );
    return { offsets, weights, biases: new Float32Array(outputs) };
  });
}

/** Adds the gradient of the example's weighted cross-entropy to `gradients`; returns that loss. */
export function backpropagate(
  network: readonly Tunable[],
  example: Example,
  gradients: readonly Tunable[],
): number {
  const states = [example.input, ...activations(network, example.input)];
  const { length, width, values: logits } = states[network.length]!;
  let after = emptySeries(length, width);
  let loss = 0;
  logits.forEach((logit, index) => {
    const [target, weight] = [example.targets[index]!, example.weights[index]!];
    after.values[index] = weight * (sigmoid(logit) - target);
    loss += weight * (Math.max(logit, 0) - logit * target + Math.log1p(Math.exp(-Math.abs(logit))));
  });
  for (let depth = network.length - 1; depth >= 0; depth--) {
    const before = emptySeries(length, states[depth]!.width);
    if (depth > 0 && depth < network.length - 1) before.values.set(after.values);
    backThroughLayer(
      network[depth]!,
      gradients[depth]!,
      states[depth]!,
      after,
      depth > 0 ? before : null,
    );
    after = before;
  }
  return loss;
}

/** The same moments with each number's series laid out in a row. */
function transposed({ length, width, values }: Series): Series {
  const flipped = emptySeries(width, length);
  for (let at = 0; at < length; at++) {
    for (let index = 0; index < width; index++) {
      flipped.values[index * length + at] = values[at * width + index]!;
    }
  }
  return flipped;
}

/** Both slopes of a convolution are convolutions too, so the network's fast loop does the work. */
function backThroughLayer(
  layer: Tunable,
  slopes: Tunable,
  input: Series,
  after: Series,
  before: Series | null,
): void {
  const { offsets } = layer;
  const [inputs, outputs] = [input.width, after.width];
  const size = inputs * outputs;
  const byInput = transposed(input);
  offsets.forEach((offset, tap) => {
    const weights = excerpt(after, -offset, after.length).values;
    const values = slopes.weights.subarray(tap * size, (tap + 1) * size);
    const biases = new Float32Array(outputs);
    convolve({ offsets: [0], weights, biases }, byInput, before !== null, {
      length: inputs,
      width: outputs,
      values,
    });
  });
  for (let at = 0; at < after.length; at++) {
    for (let out = 0; out < outputs; out++)
      slopes.biases[out]! += after.values[at * outputs + out]!;
  }
  if (!before) return;

  const weights = new Float32Array(layer.weights.length);
  offsets.forEach((_, tap) => {
    const values = layer.weights.subarray(tap * size, (tap + 1) * size);
    weights.set(transposed({ length: inputs, width: outputs, values }).values, tap * size);
  });
  const reversed = {
    offsets: offsets.map((offset) => -offset),
    weights,
    biases: new Float32Array(inputs),
  };
  const passed = emptySeries(after.length, inputs);
  convolve(reversed, after, false, passed);
  for (let index = 0; index < passed.values.length; index++) {
    before.values[index]! += passed.values[index]! * +(input.values[index]! > 0);
  }
}

/** AdamW, with a short warm-up and a cosine decay. The same seed gives the same weights. */
export function fitNetwork(recipe: Recipe, draw: () => Example, random: Random): Network {
  const network = randomNetwork(recipe, random);
  const [means, squares] = [network.map(zerosLike), network.map(zerosLike)];
  for (let update = 1; update <= recipe.updates; update++) {
    const gradients = network.map(zerosLike);
    for (let count = 0; count < recipe.batchSize; count++) {
      backpropagate(network, draw(), gradients);
    }
    const decay = (1 + Math.cos((Math.PI * update) / recipe.updates)) / 2;
    const rate = recipe.learningRate * Math.min(1, update / 50) * decay;
    const [meanShare, squareShare] = [1 - 0.9 ** update, 1 - 0.99 ** update];
    network.forEach((layer, depth) => {
      for (const part of ['weights', 'biases'] as const) {
        const [values, mean, square] = [layer[part], means[depth]![part], squares[depth]![part]];
        const shrink = part === 'weights' ? recipe.weightDecay : 0;
        gradients[depth]![part].forEach((slope, index) => {
          mean[index] = 0.9 * mean[index]! + 0.1 * slope;
          square[index] = 0.99 * square[index]! + 0.01 * slope * slope;
          const move = mean[index] / meanShare / (Math.sqrt(square[index] / squareShare) + 1e-8);
          values[index]! -= rate * (move + shrink * values[index]!);
        });
      }
    });
  }
  const rounded = (values: Float32Array): number[] =>
    Array.from(values, (value) => Number(value.toFixed(4)));
  return network.map(({ offsets, weights, biases }) => ({
    offsets,
    weights: rounded(weights),
    biases: rounded(biases),
  }));
}
