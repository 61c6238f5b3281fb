import { framesIn } from '../footage';
import { sumOver } from '../../maths';
import { type Sliced } from '../../slices';
import { decode, type Evidence, type Priors, type Run } from './decoder';
import { lenient } from './evidence';
import { featureOf, type MeasuredStretch } from './measure';

/** Frames that may be a rally. */
export interface Proposal extends Run {
  /**
   * `decoded` by the evidence as it stands; found only when `lenient`; a `chain` of flights that
   * neither holds; or the `remainder` of either of those beside a stronger proposal.
   */
  readonly origin: 'decoded' | 'lenient' | 'chain' | 'remainder';
}

/** A chain holds this much flight, and no longer pause. */
const CHAIN = { leastInAir: framesIn(0.6), longestPause: framesIn(3) };
/** A rally reaches a little beyond the flights that are seen of it. */
const CHAIN_MARGIN = framesIn(1.2);
/** Less than this beside a stronger proposal is within that one's padding. */
const SHORTEST_REMAINDER = framesIn(2.4);

/** Runs of falling flights over the main court, whatever the networks make of them. */
function chainsOf(inAir: Float32Array): Run[] {
  const chains: { from: number; to: number }[] = [];
  inAir.forEach((share, frame) => {
    if (share < 0.25) return;
    const last = chains[chains.length - 1];
    if (last && frame - last.to <= CHAIN.longestPause) last.to = frame + 1;
    else chains.push({ from: frame, to: frame + 1 });
  });
  return chains
    .filter(({ from, to }) => sumOver(inAir, from, to) >= CHAIN.leastInAir)
    .map(({ from, to }) => ({
      from: Math.max(0, from - CHAIN_MARGIN),
      to: Math.min(inAir.length, to + CHAIN_MARGIN),
    }));
}

/**
 * Everything in a stretch that may be a rally, in order and disjoint. Give `decoded` if the
 * evidence has been decoded already.
 */
export function* proposeRallies(
  part: MeasuredStretch,
  evidence: Evidence,
  priors: Priors,
  decoded?: readonly Run[],
): Sliced<Proposal[]> {
  const taken = new Uint8Array(evidence.play.length);
  const proposals: Proposal[] = [];
  const propose = (runs: readonly Run[], origin: Proposal['origin']): void => {
    for (const run of runs) {
      for (let from = run.from, to = from; from < run.to; from = ++to) {
        while (to < run.to && !taken[to]) to++;
        const isWhole = from === run.from && to === run.to;
        if (!isWhole && to - from < SHORTEST_REMAINDER) continue;
        proposals.push({ from, to, origin: isWhole ? origin : 'remainder' });
        taken.fill(1, from, to);
      }
    }
  };
  propose(decoded ?? (yield* decode(evidence, priors)), 'decoded');
  propose(yield* decode(lenient(evidence), priors), 'lenient');
  propose(chainsOf(featureOf(part, 'inAir')), 'chain');
  return proposals.sort((a, b) => a.from - b.from);
}
