import { growTo, instantiate } from '../assembled';
import assembled from './resample-kernel.json';

/** Half the filter's length, in samples of the slower rate. */
const REACH = 12;
/** Odd pairs of rates would need a filter for each of thousands of phases; the nearest will do. */
const MAX_PHASES = 640;

/** See `resample-kernel.wat`. */
interface Kernel {
  readonly memory: WebAssembly.Memory;
  filter(...addressesAndCounts: number[]): void;
}

let kernel: Kernel | undefined;

const greatestDivisor = (a: number, b: number): number => (b === 0 ? a : greatestDivisor(b, a % b));

/** One Blackman-windowed sinc for each phase, each of `2 * reach` weights that sum to one. */
function filterBank(phases: number, reach: number, cutoff: number): Float32Array {
  const bank = new Float32Array(phases * 2 * reach);
  for (let phase = 0; phase < phases; phase++) {
    const weights = Array.from({ length: 2 * reach }, (_, tap) => {
      const angle = Math.PI * (tap - reach + 1 - phase / phases);
      const window = 0.42 + 0.5 * Math.cos(angle / reach) + 0.08 * Math.cos((2 * angle) / reach);
      return window * (angle === 0 ? cutoff : Math.sin(angle * cutoff) / angle);
    });
    const total = weights.reduce((sum, weight) => sum + weight, 0);
    bank.set(
      weights.map((weight) => weight / total),
      phase * 2 * reach,
    );
  }
  return bank;
}

/** A run of samples. Sample `n` of any rate is the moment `n / rate`. */
export interface SampleRange {
  readonly firstSample: number;
  readonly sampleCount: number;
}

export interface Resampling {
  /** The samples that `apply` must be given. */
  readonly needs: SampleRange;
  apply(input: Float32Array): Float32Array;
}

/** An output sample depends on its own moment alone, so neighbouring ranges join seamlessly. */
export function resampling(fromRate: number, toRate: number, wanted: SampleRange): Resampling {
  if (fromRate === toRate) return { needs: wanted, apply: (input) => input };
  const { firstSample, sampleCount } = wanted;
  const ratio = Math.min(1, toRate / fromRate);
  // Even, so that the kernel can take the taps four at a time.
  const reach = 2 * Math.ceil(REACH / ratio / 2);
  const taps = 2 * reach;
  const phases = Math.min(MAX_PHASES, toRate / greatestDivisor(fromRate, toRate));
  const bank = filterBank(phases, reach, ratio * 0.94);
  const before = (sample: number): number => Math.floor((sample * fromRate) / toRate);
  const origin = before(firstSample);
  return {
    needs: {
      firstSample: origin - reach + 1,
      sampleCount: before(firstSample + sampleCount) - origin + taps,
    },
    apply(input) {
      if (sampleCount === 0) return new Float32Array();
      const { memory, filter } = (kernel ??= instantiate<Kernel>(assembled));
      const [inputAt, outputAt] = [bank.byteLength, bank.byteLength + input.byteLength];
      growTo(memory, outputAt + sampleCount * bank.BYTES_PER_ELEMENT);
      new Float32Array(memory.buffer).set(bank);
      new Float32Array(memory.buffer, inputAt).set(input);
      const rest = firstSample * fromRate - origin * toRate;
      filter(
        outputAt,
        sampleCount,
        inputAt,
        0,
        phases,
        bank.byteLength / phases,
        fromRate,
        toRate,
        rest,
      );
      return new Float32Array(memory.buffer, outputAt, sampleCount).slice();
    },
  };
}
