import manifest from '../../../../models/graphs.json';
import type { Size } from '../../geometry';

/**
 * How an engine feeds the two ONNX graphs in `models/`. Engines treat the rows as opaque bytes.
 *
 * Picture, one run a step: the input `frames` is uint8 `[1, 3, height, width]`, the luma of the
 * frames nearest to the step before, this step and the step after. It is upright, scaled to
 * `analysisSize` by averaging, and in video range (16 to 235). The output `row` is uint8 `[rowBytes]`.
 *
 * Sound, one run a batch: the input `samples` is float32 `[1, (steps + 2 * marginSteps) * 1600]`,
 * 16 kHz mono from `marginSteps` before the first step, with silence where the file has no sound.
 * The output `rows` is uint8 `[steps, rowBytes]`.
 *
 * `version` changes whenever the rows do, and is part of the cache key.
 */
export const GRAPHS = manifest;

/** The size at which a picture is analysed: as many pixels as 512x288, in about its own shape. */
export function analysisSize({ width, height }: Size): Size {
  const { longSide, multiple } = GRAPHS.picture;
  const scale = Math.sqrt((longSide * longSide * 9) / 16 / (width * height));
  const fit = (side: number): number =>
    Math.max(4, Math.round((side * scale) / multiple)) * multiple;
  return { width: fit(width), height: fit(height) };
}
