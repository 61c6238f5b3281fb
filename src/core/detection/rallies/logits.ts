import type { Area } from '../../project';
import { framesIn } from '../footage';
import { clamp, movingMean } from '../../maths';
import { mapSliced, type Sliced } from '../../slices';
import type { RallyModel } from '../model';
import { column, runNetwork, seriesOf, type Network, type Series } from '../network';
import { featureOf, type MeasuredStretch } from './measure';
import { motionEvidence, type MotionEvidence } from './motion-evidence';

/** For each frame: that it is play, that a serve is tossed, and that the ball falls dead. */
export interface Logits {
  readonly play: Float32Array;
  readonly toss: Float32Array;
  readonly dead: Float32Array;
}

/** A stretch as the networks judge it. */
export interface ScoredStretch extends MeasuredStretch {
  readonly byBall: Logits;
  /** With what the motion has earned. */
  readonly logits: Logits;
}

/** The most that motion can take off the logit for play. Near a flight it has no veto. */
const MOST_DISCOUNT = { nearFlight: 1, elsewhere: 4 };
const NEAR_FLIGHT = framesIn(1.6);
const LEAST_BASE = { play: -3.5, bound: -6 };

const logitsOf = (output: Series): Logits => ({
  play: column(output, 0),
  toss: column(output, 1),
  dead: column(output, 2),
});

export function* ballLogits(network: Network, { ball }: MeasuredStretch): Sliced<Logits> {
  return logitsOf(yield* runNetwork(network, ball));
}

/** What the fusion network reads, each about 1 in size. */
export function fusionInput(part: MeasuredStretch, byBall: Logits, motion: MotionEvidence): Series {
  const scaled = (logits: Float32Array, middle: number): Float32Array =>
    logits.map((logit) => clamp((logit - middle) / 3, -1.5, 2));
  return seriesOf([
    scaled(byBall.play, 0),
    scaled(byBall.toss, -4),
    scaled(byBall.dead, -4),
    featureOf(part, 'inAir'),
    featureOf(part, 'visibility'),
    ...[motion.play, motion.beforeServe, motion.afterPoint].map((values) =>
      values.map((value) => 2 * value),
    ),
  ]);
}

/** What the fusion network's outputs are added to. An unseen ball is no proof that nobody plays. */
export const fusionBase = ({ play, toss, dead }: Logits): Logits => ({
  play: play.map((logit) => Math.max(logit, LEAST_BASE.play)),
  toss: toss.map((logit) => Math.max(logit, LEAST_BASE.bound)),
  dead: dead.map((logit) => Math.max(logit, LEAST_BASE.bound)),
});

function* withMotion(
  network: Network,
  part: MeasuredStretch,
  byBall: Logits,
  motion: MotionEvidence | undefined,
): Sliced<Logits> {
  const isTelling = (values: Float32Array): boolean => values.some((value) => value !== 0);
  if (!motion || !Object.values(motion).some(isTelling)) return byBall;
  const change = logitsOf(yield* runNetwork(network, fusionInput(part, byBall, motion)));
  const discounts = movingMean(featureOf(part, 'inAir'), NEAR_FLIGHT).map((share) =>
    share > 0.02 ? MOST_DISCOUNT.nearFlight : MOST_DISCOUNT.elsewhere,
  );
  yield;
  const base = fusionBase(byBall);
  yield;
  return {
    play: base.play.map((logit, at) => logit + Math.max(-discounts[at]!, change.play[at]!)),
    toss: base.toss.map((logit, at) => logit + change.toss[at]!),
    dead: base.dead.map((logit, at) => logit + change.dead[at]!),
  };
}

/** Judges by the ball, learns from that what the motion is worth here, and adds it. */
export function* scoreFrames(
  measured: readonly MeasuredStretch[],
  area: Area | null,
  model: Pick<RallyModel, 'play' | 'fusion'>,
): Sliced<ScoredStretch[]> {
  const byBall = yield* mapSliced(measured, (part) => ballLogits(model.play, part));
  const stretches = measured.map(({ stretch }) => stretch);
  const motion = yield* motionEvidence(stretches, byBall, area);
  const logits = yield* mapSliced(measured, (part, index) =>
    withMotion(model.fusion, part, byBall[index]!, motion?.[index]),
  );
  return measured.map((part, index) => ({
    ...part,
    byBall: byBall[index]!,
    logits: logits[index]!,
  }));
}
