import shipped from '../../../models/rallies.json';
import type { Network } from './network';

/** The mean and standard deviation of the logarithm of a length in seconds. */
export interface Lengths {
  readonly mean: number;
  readonly spread: number;
}

/** All that the rally finder has learnt. `training/rallies` writes it. */
export interface RallyModel {
  readonly rallyLengths: Lengths;
  readonly gapLengths: Lengths;
  /** From `PLAY_CUES` to the log odds that a beat is play, a toss and a dead ball. */
  readonly play: Network;
  /** From `BALL_CUES` around a toss to the log odds of a side view, a near and a left serve. */
  readonly serve: Network;
  /** From `traitsOf` a found rally to the log odds that it is right. */
  readonly confidence: Network;
}

export const SHIPPED_MODEL: RallyModel = shipped;
