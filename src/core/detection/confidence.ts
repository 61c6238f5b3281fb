import { DEFAULT_SETTINGS } from '../settings';
import { clamp } from '../span';
import type { Run } from './decoder';
import { beatsIn } from './footage';
import { logitOf, maxOver, meanOver, sigmoid } from './maths';
import { runNetwork, type Network, type Series } from './network';
import type { Odds } from './play';

export const TRAITS = 9;
/** How much more a wrong rally weighs in the fit than a right one. */
export const MISTAKE_WEIGHT = 8;

/** How many of a recording's rallies are worth a second look, however many are in some doubt. */
const DOUBTED = { share: 0.1, least: 2 };

const NEAR = beatsIn(0.4);
const INSIDE = beatsIn(1.4);
const AROUND = beatsIn(4);
const FLOOR = -8;

/** What tells a right rally from a false, halved or doubled one. */
export function traitsOf({ play, toss, dead }: Odds, { from, to }: Run): Series {
  const chances = (first: number, end: number): number[] =>
    Array.from(play.subarray(Math.max(0, first), Math.max(0, end)), sigmoid);
  const peak = (odds: Float32Array, first: number, end: number): number =>
    maxOver(odds, first, end, FLOOR) / 4;
  const length = to - from;
  const outside = [...chances(from - AROUND, from), ...chances(to, to + AROUND)];
  const values = Float32Array.of(
    Math.log(length / beatsIn(8)),
    4 * (meanOver(chances(from, to), 0, length) - 0.9),
    meanOver(play, from, to) / 4,
    peak(toss, from - NEAR, from + NEAR + 1),
    peak(dead, to - NEAR, to + NEAR + 1),
    peak(toss, from + INSIDE, to),
    peak(dead, from, to - INSIDE),
    (4 * outside.reduce((sum, chance) => sum + chance, 0)) / (length + AROUND),
    Math.max(
      peak(toss, from - 2 * AROUND, from - INSIDE),
      peak(dead, to + INSIDE, to + 2 * AROUND),
    ),
  );
  return { length: 1, width: TRAITS, values };
}

/**
 * From 0 to 1. Mistakes weigh far more than right rallies in the fit, so that most of them fall
 * under the default threshold: it is a ranking for review, and lower than the chance of being right.
 */
export const videoScoreOf = (network: Network, odds: Odds, run: Run): number =>
  sigmoid(runNetwork(network, traitsOf(odds, run)).values[0]!);

/**
 * In a hard hall every rally scores low, and flags on half of them would point at nothing. This takes
 * back as much of the mistakes' extra weight as leaves only the most doubtful under the threshold.
 * So it keeps their order, and never lifts a score above the chance of being right.
 */
export function easingFor(scores: readonly number[]): (score: number) => number {
  const doubted = Math.max(DOUBTED.least, Math.floor(DOUBTED.share * scores.length));
  const lowestTrusted = [...scores].sort((a, b) => a - b)[doubted] ?? 1;
  const needed = logitOf(DEFAULT_SETTINGS.confidenceThreshold) - logitOf(lowestTrusted);
  const lift = clamp(needed, 0, Math.log(MISTAKE_WEIGHT));
  return (score) => sigmoid(logitOf(score) + lift);
}
