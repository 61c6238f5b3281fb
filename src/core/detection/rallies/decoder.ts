import { forEachIndex, type Sliced } from '../../slices';

/** What each frame adds to the score of a rally that holds it, starts at it or ends at it. */
export interface Evidence {
  readonly play: Float32Array;
  /** One longer than `play`, since a bound lies between two frames. */
  readonly start: Float32Array;
  readonly end: Float32Array;
}

/** What a length adds to the score, indexed by length. The last entry holds for all longer ones. */
export interface Priors {
  readonly rally: ArrayLike<number>;
  readonly gap: ArrayLike<number>;
}

/** The frames `[from, to)`. */
export interface Run {
  readonly from: number;
  readonly to: number;
}

/**
 * For each bound, the best score of a segment that began at an earlier one, by a prior over its
 * length. Segments beyond the prior's table are kept as one running best.
 */
class Segments {
  /** The score that a segment beginning at each bound starts from. */
  readonly opening: Float64Array;
  /** Where the best segment that closes at each bound began. */
  readonly began: Int32Array;
  private oldest = -1;

  constructor(
    bounds: number,
    private readonly prior: ArrayLike<number>,
  ) {
    this.opening = new Float64Array(bounds);
    this.began = new Int32Array(bounds).fill(-1);
  }

  /** Call for each bound in turn. Gives `unopened` if no segment beats it. */
  close(bound: number, unopened: number): number {
    const { opening, prior } = this;
    const longest = prior.length - 1;
    const aged = bound - longest;
    if (aged >= 0 && (this.oldest < 0 || opening[aged]! > opening[this.oldest]!))
      this.oldest = aged;
    let best = unopened;
    let began = -1;
    if (aged >= 0 && opening[this.oldest]! + prior[longest]! > best) {
      best = opening[this.oldest]! + prior[longest]!;
      began = this.oldest;
    }
    for (let from = Math.max(0, aged + 1); from < bound; from++) {
      const score = opening[from]! + prior[bound - from]!;
      if (score > best) {
        best = score;
        began = from;
      }
    }
    this.began[bound] = began;
    return best;
  }
}

/**
 * The best way to cut a stretch of time into rallies and gaps (a semi-Markov Viterbi pass). Having
 * no rally scores zero, so each one has to earn its place.
 */
export function* decode({ play, start, end }: Evidence, priors: Priors): Sliced<Run[]> {
  const bounds = play.length + 1;
  const [rallies, gaps] = [new Segments(bounds, priors.rally), new Segments(bounds, priors.gap)];
  let [played, best, last] = [0, 0, -1];
  yield* forEachIndex(bounds, (bound) => {
    const ended = rallies.close(bound, -Infinity) + played + end[bound]!;
    gaps.opening[bound] = ended;
    if (ended > best) [best, last] = [ended, bound];
    rallies.opening[bound] = gaps.close(bound, 0) + start[bound]! - played;
    played += play[bound] ?? 0;
  });
  const runs: Run[] = [];
  for (let to = last; to > 0; to = gaps.began[rallies.began[to]!]!) {
    runs.push({ from: rallies.began[to]!, to });
  }
  return runs.reverse();
}
