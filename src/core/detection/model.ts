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
  /** From `PLAY_FEATURES` to the logits that a frame is play, a toss and a dead ball. */
  readonly play: Network;
  /** From `fusionInput` to what the players' motion adds to those three logits. */
  readonly fusion: Network;
  /** From `BALL_FEATURES` around a toss to the logits of a side view, a near and a left serve. */
  readonly serve: Network;
  /** From `proposalFeatures` to the logits that a proposal is a rally, and that it is cut right. */
  readonly confidence: Network;
}

export const SHIPPED_MODEL: RallyModel = shipped;
