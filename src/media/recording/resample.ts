/** Half the filter's length, in samples of the slower rate. */
const REACH = 12;
/** Odd pairs of rates would need a filter for each of thousands of phases; the nearest will do. */
const MAX_PHASES = 640;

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
  const reach = Math.ceil(REACH / ratio);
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
      const output = new Float32Array(sampleCount);
      for (let n = 0; n < sampleCount; n++) {
        const whole = before(firstSample + n);
        const rest = (firstSample + n) * fromRate - whole * toRate;
        const weights = Math.floor((rest * phases) / toRate) * taps;
        const start = whole - origin;
        let even = 0;
        let odd = 0;
        for (let tap = 0; tap < taps; tap += 2) {
          even += input[start + tap]! * bank[weights + tap]!;
          odd += input[start + tap + 1]! * bank[weights + tap + 1]!;
        }
        output[n] = even + odd;
      }
      return output;
    },
  };
}
