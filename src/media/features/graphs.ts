import type { Size } from '../../core/geometry';
import { GRAPHS } from '../../core/detection/features/graphs';
import { ReelError } from '../../core/errors';
import { loadGraph, type RunGraph } from '../graph-runner/runner';

/** Runs the feature graphs. `src/core/detection/features/graphs.ts` says what they take and give. */
export interface Graphs {
  /** `frames` is three pictures, one after another. */
  pictureRow(frames: Uint8Array, size: Size): Promise<Uint8Array>;
  soundRows(samples: Float32Array): Promise<Uint8Array>;
}

export async function loadGraphs(
  readModel: (file: string) => Promise<Uint8Array>,
): Promise<Graphs> {
  const load = async (file: string) => {
    const run = loadGraph(await readModel(file));
    return async (...input: Parameters<RunGraph>): Promise<Uint8Array> => {
      try {
        return run(...input);
      } catch (cause) {
        throw new ReelError('codec', { id: 'graphFailed' }, { cause });
      }
    };
  };
  const [picture, sound] = await Promise.all([load(GRAPHS.picture.file), load(GRAPHS.sound.file)]);
  return {
    pictureRow: (frames, { width, height }) => picture(frames, [1, 3, height, width]),
    soundRows: (samples) => sound(samples, [1, samples.length]),
  };
}
