import type { InferenceSession, Tensor, TensorConstructor } from 'onnxruntime-web';
import type { Size } from '../../core/geometry';
import { GRAPHS } from '../../core/detection/features/graphs';
import { ReelError } from '../../core/errors';

/** Runs the feature graphs. `src/core/detection/features/graphs.ts` says what they take and give. */
export interface Graphs {
  /** `frames` is three pictures, one after another. */
  pictureRow(frames: Uint8Array, size: Size): Promise<Uint8Array>;
  soundRows(samples: Float32Array): Promise<Uint8Array>;
}

/** The build of ONNX Runtime that suits the host. Always a WebAssembly one: the others report home. */
export interface Runtime {
  readonly env: { readonly wasm: { numThreads?: number }; logLevel?: string };
  readonly InferenceSession: typeof InferenceSession;
  readonly Tensor: TensorConstructor;
}

export async function loadGraphs(
  runtime: Runtime,
  readModel: (file: string) => Promise<Uint8Array>,
): Promise<Graphs> {
  // Whole batches run side by side, which beats threads within a graph and needs no shared memory.
  runtime.env.wasm.numThreads = 1;
  runtime.env.logLevel = 'error';

  const load = async (file: string, input: string, output: string) => {
    const session = await runtime.InferenceSession.create(await readModel(file));
    return async (tensor: Tensor): Promise<Uint8Array> => {
      try {
        return (await session.run({ [input]: tensor }))[output]!.data as Uint8Array;
      } catch (cause) {
        throw new ReelError('codec', { id: 'graphFailed' }, { cause });
      }
    };
  };
  const picture = await load(GRAPHS.picture.file, 'frames', 'row');
  const sound = await load(GRAPHS.sound.file, 'samples', 'rows');

  return {
    pictureRow: (frames, { width, height }) =>
      picture(new runtime.Tensor('uint8', frames, [1, 3, height, width])),
    soundRows: (samples) => sound(new runtime.Tensor('float32', samples, [1, samples.length])),
  };
}
