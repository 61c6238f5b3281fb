import { readFileSync } from 'node:fs';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import { expect, test } from 'vitest';
import { analysisSize, GRAPHS } from '../../src/core/detection/features/graphs';
import type { Size } from '../../src/core/geometry';
import { seededRandom } from '../../src/core/random';
import { readGraph } from '../../src/media/graph-runner/onnx';
import { loadGraph } from '../../src/media/graph-runner/runner';

const modelFile = (name: string): Uint8Array =>
  readFileSync(new URL(`../../models/${name}`, import.meta.url));

type Input = readonly [data: Uint8Array | Float32Array, shape: number[]];

/** Runs the inputs in turn through one runner, and gives how far each byte is from ONNX Runtime's. */
async function differences(name: string, inputs: readonly Input[]): Promise<number[]> {
  env.wasm.numThreads = 1;
  const [run, session] = [
    loadGraph(modelFile(name)),
    await InferenceSession.create(modelFile(name)),
  ];
  const all: number[] = [];
  for (const [data, shape] of inputs) {
    const tensor = new Tensor(data instanceof Uint8Array ? 'uint8' : 'float32', data, shape);
    const outputs = await session.run({ [session.inputNames[0]!]: tensor });
    const [theirs, ours] = [outputs[session.outputNames[0]!]!.data as Uint8Array, run(data, shape)];
    expect(ours).toHaveLength(theirs.length);
    theirs.forEach((byte, n) => all.push(Math.abs(byte - ours[n]!)));
  }
  return all;
}

/** Sums taken in another order can round the other way, but only rarely, and only by one. */
function expectAgreement(all: readonly number[]): void {
  expect(Math.max(...all)).toBeLessThanOrEqual(1);
  expect(all.filter(Boolean).length / all.length).toBeLessThan(0.005);
}

/** Three frames of a patchwork wall with a bright spot crossing it, from a camera that moves so much. */
function frames({ width, height }: Size, [right, down]: readonly [number, number]): Input {
  const noise = seededRandom(width + right);
  const data = new Uint8Array(3 * width * height).map((_, at) => {
    const frame = Math.floor(at / (width * height));
    const x = (at % width) + frame * right;
    const y = (Math.floor(at / width) % height) + frame * down;
    const isSpot = Math.hypot(x - 25 - 9 * frame, y - 30) < 3;
    const wall = 100 + 50 * Math.sin(Math.floor(x / 23) ** 2 + Math.floor(y / 17) ** 3);
    return (isSpot ? 220 : wall) + 6 * noise();
  });
  return [data, [1, 3, height, width]];
}

test('the picture graph gives what ONNX Runtime gives, as the camera and the shape change', async () => {
  const moves = [
    [17, -15],
    [0, 0],
    [-3, 5],
    [0, 0],
  ] as const;
  const sizes = [
    analysisSize({ width: 1920, height: 1080 }),
    { width: 64, height: 144 },
    // After the first move its overlap fits a block that is too small for the next.
    { width: 80, height: 64 },
  ];
  const inputs = sizes.flatMap((size) => moves.map((move) => frames(size, move)));
  expectAgreement(await differences(GRAPHS.picture.file, inputs));
});

test('the sound graph gives what ONNX Runtime gives, for a whistle, noise and silence', async () => {
  const noise = seededRandom(1);
  const sounds = [
    (n: number) => (n % 9000 < 5000 ? 0.3 * Math.sin(n * 1.2) : 0) + 0.01 * (noise() - 0.5),
    (n: number) => (noise() - 0.5) * (n % 7000 < 200 ? 1 : 0.02),
    () => 0,
  ];
  const inputs = [32_000, 20_800].flatMap((length) =>
    sounds.map((sound): Input => [Float32Array.from({ length }, (_, n) => sound(n)), [1, length]]),
  );
  expectAgreement(await differences(GRAPHS.sound.file, inputs));
});

test('a graph that is cut short is refused', () => {
  expect(() => readGraph(modelFile(GRAPHS.sound.file).subarray(0, 5000))).toThrow('cut short');
});
