import { execFileSync } from 'node:child_process';
import { appendFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { atOnce } from '../../src/core/slices';
import { runNetwork, type Network, type Series } from '../../src/core/detection/network';

/** An input over time, with a value for each output in each of the other series. */
export interface Example {
  readonly input: Series;
  /** The chance that each output should give. */
  readonly targets: Float32Array;
  readonly weights: Float32Array;
  /** Logits that the outputs are added to, when the network only corrects another. */
  readonly bases?: Float32Array;
  /** How often it is drawn, against the others. */
  readonly share: number;
}

export interface Recipe {
  /** How many of the input's columns it reads, from the first. */
  readonly inputs: number;
  readonly width: number;
  readonly outputs: number;
  /** The offsets of each layer but the last, which reads only its own frame. */
  readonly offsets: readonly (readonly number[])[];
  /** For some columns, the standard deviation of a shift that is drawn anew for each crop. */
  readonly jitter?: Readonly<Record<number, number>>;
  /** The share of columns zeroed in each crop, and the spread of the gain on the rest. */
  readonly dropout: number;
  readonly cropLength: number;
  readonly updates: number;
  readonly batchSize: number;
  readonly learningRate: number;
  readonly weightDecay: number;
}

const PYTHON = process.env.PYTHON ?? join(__dirname, '../../.venv/bin/python');
/** The weights are rounded to four decimals. */
const MOST_DISAGREEMENT = 0.02;

/** A row a frame: the inputs, then the targets, the weights and the bases. */
function rowsOf({ input, targets, weights, bases }: Example, recipe: Recipe): Float32Array {
  const { inputs, outputs } = recipe;
  const rows = new Float32Array(input.length * (inputs + 3 * outputs));
  for (let frame = 0, at = 0; frame < input.length; frame++) {
    for (let index = 0; index < inputs; index++)
      rows[at++] = input.values[frame * input.width + index]!;
    for (const values of [targets, weights, bases]) {
      for (let index = 0; index < outputs; index++)
        rows[at++] = values?.[frame * outputs + index] ?? 0;
    }
  }
  return rows;
}

/** Fits in PyTorch, which is ten times as fast, and checks that our own code gives its outputs. */
export function fitNetwork(recipe: Recipe, examples: readonly Example[]): Network {
  const folder = mkdtempSync(join(tmpdir(), 'volleyreel-fit-'));
  try {
    for (const example of examples)
      appendFileSync(join(folder, 'rows'), new Uint8Array(rowsOf(example, recipe).buffer));
    const lengths = examples.map(({ input }) => input.length);
    const shares = examples.map(({ share }) => share);
    writeFileSync(join(folder, 'recipe.json'), JSON.stringify({ ...recipe, lengths, shares }));
    execFileSync(PYTHON, [join(__dirname, 'fit_network.py'), folder], { stdio: 'inherit' });
    const { network, firstOutputs } = JSON.parse(
      readFileSync(join(folder, 'fit.json'), 'utf8'),
    ) as {
      network: Network;
      firstOutputs: number[];
    };
    const { values } = atOnce(runNetwork(network, examples[0]!.input));
    if (!values.every((value, at) => Math.abs(value - firstOutputs[at]!) < MOST_DISAGREEMENT)) {
      throw new Error('The fitted network gives other outputs in TypeScript than in PyTorch.');
    }
    return network;
  } finally {
    rmSync(folder, { recursive: true });
  }
}
