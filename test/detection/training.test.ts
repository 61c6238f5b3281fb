import { expect, it } from 'vitest';
import { column, emptySeries, runNetwork } from '../../src/core/detection/network';
import { seededRandom } from '../../src/core/random';
import { fitNetwork, type Example } from '../../training/rallies/fit-network';

/** Whether the signs two moments before and one after differ: it needs context and a hidden layer. */
function puzzle(random: () => number): Example {
  const input = emptySeries(40, 1);
  input.values.forEach((_, at) => (input.values[at] = random() < 0.5 ? -1 : 1));
  const products = input.values.map(
    (_, at) => (input.values[at - 2] ?? 0) * (input.values[at + 1] ?? 0),
  );
  return {
    input,
    targets: products.map((product) => Number(product < 0)),
    weights: products.map(Math.abs),
  };
}

function fit(seed: number) {
  const random = seededRandom(seed);
  const shape = { inputs: 1, width: 10, outputs: 1, offsets: [[0], [-2, 0, 1], [0]] };
  const schedule = { updates: 300, batchSize: 2, learningRate: 0.02, weightDecay: 0 };
  return fitNetwork({ ...shape, ...schedule }, () => puzzle(random), random);
}

it('learns a rule over time, and gives the same weights for the same seed', () => {
  const network = fit(1);
  const { input, targets } = puzzle(seededRandom(99));
  const answers = column(runNetwork(network, input), 0).map((odds) => Number(odds > 0));
  expect(answers.slice(2, -1)).toEqual(targets.slice(2, -1));
  expect(fit(1)).toEqual(network);
});
