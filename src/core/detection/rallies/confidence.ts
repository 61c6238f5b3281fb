import { firstIndex } from '../../span';
import { framesIn } from '../footage';
import { clamp, maxOver, meanOver, sigmoid, sumOver } from '../../maths';
import { mapPausing, mapSliced, type Sliced } from '../../slices';
import { runNetwork, seriesOf, type Network, type Series } from '../network';
import type { ScoredStretch } from './logits';
import { featureOf, flyingOf } from './measure';
import type { Proposal } from './proposals';

/** Chances from 0 to 1, fitted to the outcomes of recordings that the networks never saw. */
export interface Chances {
  /** That it shows a rally, or a good part of one. */
  readonly isRally: number;
  /** That it is one whole rally, with both ends within 1.5 seconds. */
  readonly isRight: number;
}

const AT_BOUND = framesIn(0.4);
const NEAR_BOUND = framesIn(1.6);
const AROUND = framesIn(4);
const FLOOR = -8;
const SURE_LOGIT = 2.5;
const USUAL_GAP = framesIn(14);

/** How the recording as a whole went: a weak proposal means more where rallies keep coming. */
function recordingFeatures(
  parts: readonly ScoredStretch[],
  proposals: readonly (readonly Proposal[])[],
): number[] {
  const decoded = parts.flatMap(({ byBall }, index) =>
    proposals[index]!.filter(({ origin }) => origin === 'decoded').map(({ from, to }) => ({
      logit: meanOver(byBall.play, from, to),
      length: to - from,
    })),
  );
  const frameCount = parts.reduce((sum, { stretch }) => sum + stretch.frameCount, 0);
  const mean = (values: readonly number[]): number => meanOver(values, 0, values.length);
  return [
    mean(decoded.map(({ logit }) => clamp(logit, 0, 6))) / 2 - 1,
    mean(decoded.map(({ length }) => Math.log(length / framesIn(6)))),
    Math.min(1.5, (decoded.length * framesIn(30)) / frameCount),
    decoded.length / (decoded.length + 3),
  ];
}

/** How long the ball is not seen flying: at the start, at the end, and at most in between. */
function unseenFrames(flying: Float32Array): number[] {
  const seen = [...flying.keys()].filter((frame) => flying[frame]! > 0.5);
  if (seen.length === 0) return [flying.length, flying.length, flying.length];
  const longestPause = seen.reduce(
    (most, frame, at) => Math.max(most, frame - (seen[at - 1] ?? frame)),
    0,
  );
  return [seen[0]!, flying.length - 1 - seen[seen.length - 1]!, longestPause];
}

/** What tells a right rally from a false, halved or doubled one. */
function featuresIn(part: ScoredStretch): (proposal: Proposal) => number[] {
  // Motion is fitted to the ball's own verdicts, so its agreement with a bound would prove little.
  const { play, toss, dead } = part.byBall;
  const chances = play.map(sigmoid);
  const doubts = chances.map((chance) => 1 - chance);
  const inAir = featureOf(part, 'inAir');
  const flying = flyingOf(part);
  const rise = featureOf(part, 'rise');
  const riseInRadii = featureOf(part, 'riseInRadii');
  const rebound = featureOf(part, 'rebound');
  const visibility = featureOf(part, 'visibility');
  const trust = featureOf(part, 'courtTrust');
  const peak = (logits: Float32Array, from: number, to: number): number =>
    maxOver(logits, from, to, FLOOR) / 4;
  const seconds = (frames: number): number => Math.log1p(frames / framesIn(1));

  return ({ from, to, origin }) => [
    Number(origin === 'decoded'),
    Number(origin === 'chain'),
    Number(origin === 'remainder'),
    Number(from === 0 || to === play.length),
    Math.log((to - from) / framesIn(6)),
    meanOver(play, from, to) / 4,
    Math.min(1, meanOver(part.logits.play, from, to) / 2),
    peak(play, from, to),
    seconds(sumOver(doubts, from, to)),
    maxOver(doubts, from + NEAR_BOUND, to - NEAR_BOUND),
    peak(toss, from - AT_BOUND, from + AT_BOUND + 1),
    peak(dead, to - AT_BOUND, to + AT_BOUND + 1),
    peak(toss, from + NEAR_BOUND, to),
    peak(dead, from, to - NEAR_BOUND),
    peak(toss, from - 2 * AROUND, from - NEAR_BOUND),
    peak(dead, to + NEAR_BOUND, to + 2 * AROUND),
    3 * meanOver(chances, from - AROUND, from - AT_BOUND),
    3 * meanOver(chances, to + AT_BOUND, to + AROUND),
    3 * meanOver(doubts, from + AT_BOUND, from + NEAR_BOUND + AT_BOUND),
    3 * meanOver(doubts, to - NEAR_BOUND - AT_BOUND, to - AT_BOUND),
    seconds(sumOver(inAir, from, to)),
    2 * meanOver(inAir, from, to),
    ...unseenFrames(flying.subarray(from, to)).map(seconds),
    maxOver(rise, from, to),
    maxOver(riseInRadii, from, to),
    Math.log1p(sumOver(rebound, from, to)),
    visibility[from]!,
    trust[from]!,
  ];
}

/** Rallies come in a rhythm, so a proposal in the middle of a long break is seldom one. */
function neighbourFeatures({ byBall }: ScoredStretch, proposals: readonly Proposal[]): number[][] {
  const sure = proposals.filter(({ from, to }) => meanOver(byBall.play, from, to) > SURE_LOGIT);
  const waits = (frames: number | undefined, toEdge: number): number =>
    Math.log(clamp(frames ?? toEdge + USUAL_GAP, framesIn(2), framesIn(120)) / USUAL_GAP);
  return proposals.map(({ from, to }) => {
    const before = sure[firstIndex(sure, (other) => other.from >= from) - 1];
    const after = sure[firstIndex(sure, (other) => other.from >= to)];
    const [since, until] = [
      waits(before && from - before.to, from),
      waits(after && after.from - to, byBall.play.length - to),
    ];
    return [since, until, Math.min(since, until)];
  });
}

/** The confidence network's input: for each stretch, a row for each of its proposals. */
export function* proposalFeatures(
  parts: readonly ScoredStretch[],
  proposals: readonly (readonly Proposal[])[],
): Sliced<Series[]> {
  const ofRecording = recordingFeatures(parts, proposals);
  return yield* mapSliced(parts, function* (part, index) {
    const neighbours = neighbourFeatures(part, proposals[index]!);
    yield;
    const featuresOf = featuresIn(part);
    const rows = yield* mapPausing(proposals[index]!, (proposal, at) => [
      ...featuresOf(proposal),
      ...neighbours[at]!,
      ...ofRecording,
    ]);
    return seriesOf((rows[0] ?? []).map((_, at) => Float32Array.from(rows, (row) => row[at]!)));
  });
}

export function* chancesOf(network: Network, features: Series): Sliced<Chances[]> {
  const { length, width, values } = yield* runNetwork(network, features);
  return Array.from({ length }, (_, row) => {
    const isRally = sigmoid(values[row * width]!);
    return { isRally, isRight: isRally * sigmoid(values[row * width + 1]!) };
  });
}
