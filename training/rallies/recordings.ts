import { footageFrom, type DetectedSet } from '../../eval/data';
import { FRAME_STEPS, type Footage } from '../../src/core/detection/footage';
import { STEP_MS } from '../../src/core/detection/types';
import type { Area } from '../../src/core/project';
import {
  ballsInPicture,
  createScenario,
  namesOfSide,
  peopleInPicture,
  simulateMatch,
} from '../../src/sim';
import { Dice } from '../../src/sim/dice';
import { detect } from './detector';
import { withDistractors } from './distractors';
import { editOf, type Edit } from './editing';
import { drawFraming } from './framing';
import { motionIn } from './motion';
import type { LabelledRally, Performance } from './scene';

/** What the finder would see of a recording, with its true rallies. */
export interface Recording {
  readonly footage: Footage;
  /** The frame that its user drew, if any. */
  readonly court?: Area | null;
  readonly warmUpMs: number;
  readonly rallies: readonly LabelledRally[];
}

/** The evaluation's simulated matches have small seeds, so none is ever trained on. */
const FIRST_SEED = 100_000;
/** The script ends a rally as the ball lands. People mark the end a moment later, at the whistle. */
const DEAD_BALL_LAG_MS = { played: 300, ace: 700, fault: 700 };
const NO_PLAY_SHARE = 0.2;
/** Without motion, people only hide the ball and lend it their heads, and may move in jumps. */
const STEPS_A_POSE = { withMotion: FRAME_STEPS, without: 8 };

/** A third of the recordings are filmed with care, and in the rest much may go wrong. */
const drawHardness = (dice: Dice): number => dice.pick([0, 1, 1]);

function film(
  performance: Performance,
  { timesMs, rallies }: Edit,
  { hardness, hasMotion }: { hardness: number; hasMotion: boolean },
  dice: Dice,
): Omit<Recording, 'warmUpMs'> {
  const stepsAPose = hasMotion ? STEPS_A_POSE.withMotion : STEPS_A_POSE.without;
  let people: readonly Area[] = [];
  const scenes = timesMs.map((timeMs, step) => {
    if (step % stepsAPose === 0) people = performance.peopleAt(timeMs);
    return { balls: performance.ballsAt(timeMs), people };
  });
  const framing = drawFraming(scenes, hardness, dice);
  const cluttered = withDistractors(scenes, rallies.length > 0, dice);
  return {
    footage: footageFrom(
      detect(cluttered, rallies, framing, hardness, dice),
      hasMotion ? motionIn(scenes, rallies, framing, dice) : null,
    ),
    rallies: rallies.map((rally) =>
      rally.isLeft === undefined ? rally : { ...rally, isLeft: rally.isLeft !== framing.mirrored },
    ),
  };
}

export function simulatedRecording(index: number, lengthMs: number, hasMotion: boolean): Recording {
  const dice = new Dice(FIRST_SEED + index, 'training');
  const hardness = drawHardness(dice);
  const showsPlay = !dice.chance(NO_PLAY_SHARE);
  const isClose = dice.chance(0.25 * hardness);
  const fromMs = dice.between(0, dice.chance(0.6) ? 5000 : 14_000);
  const match = simulateMatch(
    createScenario(FIRST_SEED + index, {
      durationMs: fromMs + lengthMs * 1.2 + 10_000,
      ...(dice.chance(0.6) && { neighbour: false }),
      ...((lengthMs < 100_000 || dice.chance(0.7)) && { warmUpMs: 0 }),
      ...(!showsPlay && { neighbour: false, warmUpMs: 0 }),
      ...(!showsPlay && dice.chance(0.15) && { activity: 'walking' }),
      ...(isClose && {
        closeness: dice.between(0.4, 1),
        cameraHeightM: dice.between(0.2, 1.7),
        aimAlongM: dice.within(5),
      }),
      // The framing moves the camera.
      handheld: false,
      rallyMedianMs: dice.between(5000, 13_000),
      shortRallyShare: dice.between(0.02, 0.28),
      scrappiness: dice.next(),
      playfulness: dice.next() ** 2,
      bounciness: dice.between(0.8, 1.35),
      gapMedianMs: dice.between(9000, 19_000),
    }),
  );
  const { view } = match.scenario;
  const performance: Performance = {
    durationMs: match.truth.durationMs,
    rallies: match.truth.rallies.map(({ startMs, endMs, kind, serveSide }) => ({
      startMs,
      endMs: endMs + DEAD_BALL_LAG_MS[kind],
      ...(view !== 'side' && { isNear: serveSide === 'near' }),
      ...(view !== 'end' && { isLeft: namesOfSide(view, serveSide).includes('left') }),
    })),
    ballsAt: (timeMs) => ballsInPicture(match, timeMs),
    peopleAt: (timeMs) => peopleInPicture(match, timeMs),
  };
  const edit = editOf(performance, { fromMs, lengthMs, showsPlay }, dice);
  return {
    ...film(performance, edit, { hardness, hasMotion }, dice),
    warmUpMs: STEP_MS * edit.timesMs.filter((timeMs) => timeMs < match.scenario.warmUpMs).length,
  };
}

/** A part of a real set, filmed anew. */
export function realRecording(set: DetectedSet, variant: number): Recording {
  const dice = new Dice(variant, set.id);
  const performance: Performance = { ...set, ballsAt: set.boxesAt, peopleAt: () => [] };
  const lengthMs = 1000 * dice.pick([60, 120, 240, 400]);
  const fromMs = dice.between(0, set.durationMs - lengthMs - 60_000);
  const showsPlay = !dice.chance(NO_PLAY_SHARE);
  const edit = editOf(performance, { fromMs, lengthMs, showsPlay }, dice);
  const filming = { hardness: drawHardness(dice), hasMotion: false };
  return { ...film(performance, edit, filming, dice), warmUpMs: 0 };
}
