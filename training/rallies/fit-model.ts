import { BALL_CUES } from '../../src/core/detection/ball-cues';
import { compareRallies } from '../../src/core/detection/compare';
import { MISTAKE_WEIGHT, TRAITS, traitsOf } from '../../src/core/detection/confidence';
import { PLAY_CUES } from '../../src/core/detection/cues';
import { decode } from '../../src/core/detection/decoder';
import { BEAT_MS, beatAt, beatsIn, timeOfBeat } from '../../src/core/detection/footage';
import type { Lengths, RallyModel } from '../../src/core/detection/model';
import {
  emptySeries,
  excerpt,
  runNetwork,
  type Network,
  type Series,
} from '../../src/core/detection/network';
import { doubtfulRuns, evidenceOf, oddsOf, priorsOf } from '../../src/core/detection/play';
import { SERVE_ANSWER_BEAT, serveWindow } from '../../src/core/detection/serve';
import { Dice } from '../../src/sim/dice';
import { fitNetwork, type Example } from './fit-network';
import type { Recording } from './recordings';

/** The share of the play network's examples that come from real sets. */
const REAL_SHARE = 0.2;
const CROP_BEATS = beatsIn(60);
/** How far a labelled bound may be from the true one. */
const BOUND_SPREAD_MS = 300;
const BOUND_WEIGHT = 2;
/** A pair warming up can look just like a rally, and losing a rally is the worse mistake. */
const WARM_UP_WEIGHT = 0.3;

const around = (reach: number): number[] => [-reach, 0, reach];

/** The court's measures are the same all through a recording, and exact ones would name it. */
function blurCourt({ length, width, values }: Series, dice: Dice): void {
  const seen = BALL_CUES.indexOf('seen');
  for (const [name, spread] of [
    ['courtBreadth', 0.25],
    ['courtTrust', 0.1],
    ['courtSlant', 0.3],
  ] as const) {
    const [cue, shift] = [BALL_CUES.indexOf(name), spread * dice.normal()];
    for (let at = 0; cue < width && at < length; at++) {
      values[at * width + cue]! += shift * values[at * width + seen]!;
    }
  }
}

export function fitLengths(lengthsMs: readonly number[]): Lengths {
  const logs = lengthsMs.map((ms) => Math.log(ms / 1000));
  const mean = logs.reduce((sum, value) => sum + value, 0) / logs.length;
  const variance = logs.reduce((sum, value) => sum + (value - mean) ** 2, 0) / logs.length;
  return { mean: Number(mean.toFixed(3)), spread: Number(Math.sqrt(variance).toFixed(3)) };
}

/** Play, toss and dead ball for each beat. A bound that the recording's own ends made is none. */
function playTargets({ cued: { stretch }, rallies }: Recording): Series {
  const targets = emptySeries(stretch.beatCount, 3);
  const lastMs = timeOfBeat(stretch, stretch.beatCount);
  const closeness = (timeMs: number, boundMs: number): number =>
    boundMs <= 0 || boundMs >= lastMs
      ? 0
      : Math.exp(-0.5 * ((timeMs - boundMs) / BOUND_SPREAD_MS) ** 2);
  for (const { startMs, endMs } of rallies) {
    const end = Math.min(stretch.beatCount, beatAt(stretch, endMs + 1000));
    for (let beat = Math.max(0, beatAt(stretch, startMs - 1000)); beat < end; beat++) {
      const timeMs = timeOfBeat(stretch, beat);
      const isPlay = startMs <= timeMs + BEAT_MS / 2 && timeMs + BEAT_MS / 2 < endMs;
      targets.values.set(
        [Number(isPlay), closeness(timeMs, startMs), closeness(timeMs, endMs)],
        beat * 3,
      );
    }
  }
  return targets;
}

export function fitPlay(simulated: readonly Recording[], real: readonly Recording[]): Network {
  const dice = new Dice(1, 'play');
  const [fromSimulated, fromReal] = [simulated, real].map((recordings) =>
    recordings.flatMap((recording) => {
      const lesson = {
        input: recording.cued.play,
        targets: playTargets(recording),
        warmUpBeats: recording.warmUpMs / BEAT_MS,
      };
      return Array.from(
        { length: Math.ceil((3 * lesson.input.length) / CROP_BEATS) },
        () => lesson,
      );
    }),
  );
  const draw = (): Example => {
    const lesson = dice.pick(real.length && dice.chance(REAL_SHARE) ? fromReal! : fromSimulated!);
    const length = Math.min(CROP_BEATS, lesson.input.length);
    const from = Math.floor(dice.next() * (lesson.input.length - length + 1));
    const targets = excerpt(lesson.targets, from, length).values;
    const weights = targets.map((_, index) => {
      const isWarmUp = from + index / 3 < lesson.warmUpBeats;
      return (index % 3 ? BOUND_WEIGHT : 1) * (isWarmUp ? WARM_UP_WEIGHT : 1);
    });
    const input = excerpt(lesson.input, from, length);
    blurCourt(input, dice);
    return { input, targets, weights };
  };
  const offsets = [[0], ...[1, 2, 4, 8, 16, 32, 1].map(around)];
  const shape = { inputs: PLAY_CUES, width: 16, outputs: 3, offsets };
  const schedule = { updates: 5000, batchSize: 4, learningRate: 0.006, weightDecay: 0.05 };
  return fitNetwork({ ...shape, ...schedule }, draw, dice.next);
}

export function fitServe(simulated: readonly Recording[]): Network {
  const dice = new Dice(1, 'serve');
  const serves = simulated.flatMap(({ cued, rallies }) =>
    rallies.filter(({ startMs }) => startMs > 0).map((rally) => ({ cued, ...rally })),
  );
  // Short recordings are the hard ones, and hold few of the serves.
  const alone = serves.filter(({ cued }) => cued.stretch.beatCount < CROP_BEATS);
  const draw = (): Example => {
    const { cued, startMs, serveSide } = dice.pick(dice.chance(0.3) ? alone : serves);
    // A found start is a little off, and late when the toss was out of sight.
    const slipMs = 300 * dice.normal() + (dice.chance(0.15) ? dice.between(0, 1500) : 0);
    const input = serveWindow(cued.ball, beatAt(cued.stretch, startMs + slipMs));
    blurCourt(input, dice);
    const [targets, weights] = [
      emptySeries(input.length, 3).values,
      emptySeries(input.length, 3).values,
    ];
    const sideView = Number(serveSide === 'left' || serveSide === 'right');
    targets.set(
      [sideView, Number(serveSide === 'near'), Number(serveSide === 'left')],
      3 * SERVE_ANSWER_BEAT,
    );
    weights.set([0.5 + sideView, 1 - sideView, sideView], 3 * SERVE_ANSWER_BEAT);
    return { input, targets, weights };
  };
  const offsets = [around(1), around(2), around(4), [-10, -5, 0, 6, 12]];
  const shape = { inputs: BALL_CUES.length, width: 16, outputs: 3, offsets };
  const schedule = {
    updates: 6000,
    batchSize: 32,
    learningRate: 0.006,
    weightDecay: 0.1,
  };
  return fitNetwork({ ...shape, ...schedule }, draw, dice.next);
}

/** `recordings` must be new to the play network, or its mistakes would be too few. */
export function fitConfidence(
  model: Omit<RallyModel, 'confidence' | 'serve'>,
  recordings: readonly Recording[],
): Network {
  const dice = new Dice(1, 'confidence');
  const priors = priorsOf(model);
  const examples = recordings.flatMap(({ cued: { stretch, play }, rallies }) => {
    const odds = oddsOf(runNetwork(model.play, play));
    const evidence = evidenceOf(odds);
    const runs = decode(evidence, priors);
    const found = [...runs, ...doubtfulRuns(evidence, priors, runs)].map((run) => ({
      run,
      startMs: timeOfBeat(stretch, run.from),
      endMs: timeOfBeat(stretch, run.to),
      kept: true,
    }));
    const { wrong } = compareRallies(found, rallies);
    return found.map((rally, index): Example => {
      const isWrong = wrong.includes(rally);
      return {
        input: traitsOf(odds, rally.run),
        targets: Float32Array.of(Number(!isWrong)),
        weights: Float32Array.of(isWrong && index < runs.length ? MISTAKE_WEIGHT : 1),
      };
    });
  });
  const shape = { inputs: TRAITS, width: 6, outputs: 1, offsets: [[0]] };
  const schedule = { updates: 1500, batchSize: 128, learningRate: 0.01, weightDecay: 0.3 };
  return fitNetwork({ ...shape, ...schedule }, () => dice.pick(examples), dice.next);
}
