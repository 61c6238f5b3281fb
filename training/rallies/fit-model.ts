import { overlapOverUnion } from '../../src/core/detection/compare';
import { FRAME_MS, frameAt, framesIn, timeOfFrame } from '../../src/core/detection/footage';
import { sumOver } from '../../src/core/maths';
import type { Lengths, RallyModel } from '../../src/core/detection/model';
import { excerpt, seriesOf, type Network } from '../../src/core/detection/network';
import {
  BALL_FEATURES,
  columnOf,
  PLAY_FEATURES,
} from '../../src/core/detection/rallies/ball-features';
import { proposalFeatures } from '../../src/core/detection/rallies/confidence';
import { evidenceOf, priorsOf } from '../../src/core/detection/rallies/evidence';
import {
  ballLogits,
  fusionBase,
  fusionInput,
  scoreFrames,
} from '../../src/core/detection/rallies/logits';
import {
  flyingOf,
  measureBall,
  type MeasuredStretch,
} from '../../src/core/detection/rallies/measure';
import { motionEvidence } from '../../src/core/detection/rallies/motion-evidence';
import { proposeRallies } from '../../src/core/detection/rallies/proposals';
import { SERVE_ANSWER_FRAME, serveWindow } from '../../src/core/detection/serves/serve';
import { intersect, lengthOf, totalLength, type Span } from '../../src/core/span';
import { Dice } from '../../src/sim/dice';
import { atOnce } from '../../src/core/slices';
import { fitNetwork, type Example } from './fit-network';
import type { Recording } from './recordings';

/** The share of the play network's examples that come from real sets. */
const REAL_SHARE = 0.3;
const CROP_FRAMES = framesIn(50);
/** How far a labelled bound may be from the true one. */
const BOUND_SPREAD_MS = 300;
const BOUND_WEIGHT = 2;
/** A pair warming up can look just like a rally, and losing a rally is the worse mistake. */
const WARM_UP_WEIGHT = 0.3;
const LEAST_SEEN = { frames: framesIn(0.6), share: 0.12 };
/** A span shows a rally when this much of it is play. */
const LEAST_PLAY_SHARE = 0.4;
/** A rally is cut right when both of its ends are this close. */
const TOLERANCE_MS = 1500;

const around = (reach: number): number[] => [-reach, 0, reach];

/** The court's measures are the same all through a recording, and exact ones would name it. */
const COURT_JITTER = {
  [columnOf('courtBreadth')]: 0.25,
  [columnOf('courtTrust')]: 0.15,
  [columnOf('courtScale')]: 0.15,
  [columnOf('visibility')]: 0.1,
};

/** Real footage differs from the simulator's in unknown ways, so no one feature may be relied on. */
const FEATURE_DROPOUT = 0.1;

export function fitLengths(lengthsMs: readonly number[]): Lengths {
  const logs = lengthsMs.map((ms) => Math.log(ms / 1000));
  const mean = logs.reduce((sum, value) => sum + value, 0) / logs.length;
  const variance = logs.reduce((sum, value) => sum + (value - mean) ** 2, 0) / logs.length;
  return { mean: Number(mean.toFixed(3)), spread: Number(Math.sqrt(variance).toFixed(3)) };
}

/** A training recording is always one stretch. */
const measure = ({ footage, court = null }: Recording): MeasuredStretch =>
  atOnce(measureBall(footage, court))[0]!;

/** Play, toss and dead ball for each frame. A bound that the recording's own ends made is none. */
function frameLabels({
  footage,
  rallies,
  warmUpMs,
}: Recording): Pick<Example, 'targets' | 'weights'> {
  const stretch = footage.stretches[0]!;
  const targets = new Float32Array(stretch.frameCount * 3);
  const lastMs = timeOfFrame(stretch, stretch.frameCount);
  const closeness = (timeMs: number, boundMs: number): number =>
    boundMs <= 0 || boundMs >= lastMs
      ? 0
      : Math.exp(-0.5 * ((timeMs - boundMs) / BOUND_SPREAD_MS) ** 2);
  for (const { startMs, endMs } of rallies) {
    const end = Math.min(stretch.frameCount, frameAt(stretch, endMs + 1000));
    for (let frame = Math.max(0, frameAt(stretch, startMs - 1000)); frame < end; frame++) {
      const timeMs = timeOfFrame(stretch, frame);
      const isPlay = startMs <= timeMs + FRAME_MS / 2 && timeMs + FRAME_MS / 2 < endMs;
      targets.set(
        [Number(isPlay), closeness(timeMs, startMs), closeness(timeMs, endMs)],
        frame * 3,
      );
    }
  }
  const weights = targets.map(
    (_, at) => (at % 3 ? BOUND_WEIGHT : 1) * ((at / 3) * FRAME_MS < warmUpMs ? WARM_UP_WEIGHT : 1),
  );
  return { targets, weights };
}

/** A rally that the ball does not show at all would only teach that nothing may be something. */
function ignoreUnseenRallies(
  weights: Float32Array,
  part: MeasuredStretch,
  rallies: readonly Span[],
): void {
  const flying = flyingOf(part);
  for (const { startMs, endMs } of rallies) {
    const [from, to] = [frameAt(part.stretch, startMs), frameAt(part.stretch, endMs)];
    if (sumOver(flying, from, to) >= Math.max(LEAST_SEEN.frames, LEAST_SEEN.share * (to - from)))
      continue;
    weights.fill(0, 3 * Math.max(0, from - framesIn(1)), 3 * (to + framesIn(1)));
  }
}

/** A recording is drawn as often as it has crops. */
const cropsIn = ({ footage }: Recording): number =>
  Math.max(0.5, footage.stretches[0]!.frameCount / CROP_FRAMES);

export function fitPlay(
  simulated: readonly Recording[],
  real: readonly Recording[],
  effort: number,
): Network {
  const examplesOf = (recordings: readonly Recording[], share: number): Example[] => {
    const allCrops = recordings.reduce((sum, recording) => sum + cropsIn(recording), 0);
    return recordings.map((recording) => {
      const part = measure(recording);
      const labels = frameLabels(recording);
      ignoreUnseenRallies(labels.weights, part, recording.rallies);
      return { input: part.ball, ...labels, share: (share * cropsIn(recording)) / allCrops };
    });
  };
  return fitNetwork(
    {
      inputs: PLAY_FEATURES,
      width: 24,
      outputs: 3,
      offsets: [[0], ...[1, 2, 4, 8, 16, 27, 5, 1].map(around)],
      jitter: COURT_JITTER,
      dropout: FEATURE_DROPOUT,
      cropLength: CROP_FRAMES,
      updates: Math.ceil(7000 * effort),
      batchSize: 16,
      learningRate: 0.005,
      weightDecay: 0.05,
    },
    [...examplesOf(simulated, 1 - REAL_SHARE), ...examplesOf(real, REAL_SHARE)],
  );
}

/** `recordings` must be new to the play network, or its mistakes would be too few. */
export function fitFusion(
  play: Network,
  recordings: readonly Recording[],
  effort: number,
): Network {
  const examples = recordings.flatMap((recording): Example[] => {
    const part = measure(recording);
    const byBall = atOnce(ballLogits(play, part));
    const motion = atOnce(motionEvidence([part.stretch], [byBall], recording.court ?? null))?.[0];
    if (!motion) return [];
    const labels = frameLabels(recording);
    const base = fusionBase(byBall);
    const bases = seriesOf([base.play, base.toss, base.dead]).values;
    const input = fusionInput(part, byBall, motion);
    return [{ input, ...labels, bases, share: cropsIn(recording) }];
  });
  return fitNetwork(
    {
      inputs: examples[0]!.input.width,
      width: 8,
      outputs: 3,
      offsets: [[0], ...[2, 5, 11, 1].map(around)],
      dropout: 0,
      cropLength: CROP_FRAMES,
      updates: Math.ceil(3000 * effort),
      batchSize: 16,
      learningRate: 0.01,
      weightDecay: 0.05,
    },
    examples,
  );
}

export function fitServe(simulated: readonly Recording[], effort: number): Network {
  const dice = new Dice(1, 'serve');
  const examples = simulated.flatMap((recording) => {
    const { stretch, ball } = measure(recording);
    const serves = recording.rallies.filter(({ startMs }) => startMs > 0);
    return serves.map(({ startMs, isNear, isLeft }): Example => {
      // A found start is a little off, and more when the toss was out of sight.
      const slipMs = 300 * dice.normal() + (dice.chance(0.3) ? dice.between(-2500, 1500) : 0);
      const input = serveWindow(ball, frameAt(stretch, startMs + slipMs));
      const targets = new Float32Array(3 * input.length);
      const weights = targets.slice();
      const [hasNear, hasLeft] = [isNear !== undefined, isLeft !== undefined];
      targets.set([!hasNear, !!isNear, !!isLeft].map(Number), 3 * SERVE_ANSWER_FRAME);
      // From a corner either pair of names will do.
      weights.set([hasNear !== hasLeft, hasNear, hasLeft].map(Number), 3 * SERVE_ANSWER_FRAME);
      // Short recordings are the hard ones, and hold few of the serves.
      return { input, targets, weights, share: stretch.frameCount < CROP_FRAMES ? 2 : 1 };
    });
  });
  return fitNetwork(
    {
      inputs: BALL_FEATURES.length,
      width: 16,
      outputs: 3,
      offsets: [[0], around(1), around(2), around(4), [-10, -5, 0, 6, 12]],
      jitter: { ...COURT_JITTER, [columnOf('courtSlant')]: 0.3 },
      dropout: 0,
      cropLength: examples[0]!.input.length,
      updates: Math.ceil(6000 * effort),
      batchSize: 64,
      learningRate: 0.006,
      weightDecay: 0.2,
    },
    examples,
  );
}

function isRally(span: Span, rallies: readonly Span[]): boolean {
  const shared = rallies.flatMap((rally) => intersect(span, rally) ?? []);
  return totalLength(shared) >= LEAST_PLAY_SHARE * lengthOf(span);
}

const isRight = (span: Span, rallies: readonly Span[]): boolean =>
  rallies.some(
    (rally) =>
      overlapOverUnion(span, rally) >= 0.5 &&
      [span.startMs - rally.startMs, rally.endMs - span.endMs].every(
        (errorMs) => Math.abs(errorMs) <= TOLERANCE_MS,
      ),
  );

/** Plain cross-entropy on recordings that the play network never saw, so that it gives chances. */
export function fitConfidence(
  model: Omit<RallyModel, 'confidence' | 'serve'>,
  recordings: readonly Recording[],
  effort: number,
): Network {
  const examples = recordings.flatMap((recording) => {
    const part = atOnce(scoreFrames([measure(recording)], recording.court ?? null, model))[0]!;
    const proposals = atOnce(proposeRallies(part, evidenceOf(part.logits), priorsOf(model)));
    const features = atOnce(proposalFeatures([part], [proposals]))[0]!;
    return proposals.flatMap(({ from, to }, row): Example[] => {
      const span = { startMs: from * FRAME_MS, endMs: to * FRAME_MS };
      if (span.startMs < recording.warmUpMs) return [];
      const rally = Number(isRally(span, recording.rallies));
      const targets = Float32Array.of(rally, Number(isRight(span, recording.rallies)));
      return [
        { input: excerpt(features, row, 1), targets, weights: Float32Array.of(1, rally), share: 1 },
      ];
    });
  });
  return fitNetwork(
    {
      inputs: examples[0]!.input.width,
      width: 16,
      outputs: 2,
      offsets: [[0]],
      dropout: 0,
      cropLength: 1,
      updates: Math.ceil(3000 * effort),
      batchSize: 256,
      learningRate: 0.01,
      weightDecay: 0.5,
    },
    examples,
  );
}
