import { footageFrom, type DetectedSet } from '../../eval/data';
import type { Sightings } from '../../src/core/detection/ball-candidates';
import { cuesOf, type CuedStretch } from '../../src/core/detection/cues';
import type { Footage } from '../../src/core/detection/footage';
import { STEP_MS } from '../../src/core/detection/types';
import type { CourtSide } from '../../src/core/project';
import { firstIndex, type Span } from '../../src/core/span';
import { createScenario, simulateMatch, type SimulatedMatch } from '../../src/sim';
import { Dice } from '../../src/sim/dice';
import { observe } from './observe';

/** A recording as the networks read it, with its true rallies. */
export interface Recording {
  readonly cued: CuedStretch;
  readonly rallies: readonly (Span & { readonly serveSide?: CourtSide })[];
}

/** The evaluation's simulated matches have small seeds, so none is ever trained on. */
const FIRST_SEED = 100_000;
/** The script ends a rally as the ball lands. People mark the end a moment later, at the whistle. */
const DEAD_BALL_LAG_MS = 300;
const MIRRORED = { near: 'near', far: 'far', left: 'right', right: 'left' } as const;

function cuedFrom(footage: Footage): CuedStretch {
  const { stretch, ball, play } = cuesOf(footage, null)[0]!;
  return { stretch: { ...stretch, flights: [], motionAt: null }, ball, play };
}

/**
 * The moment of the match that each step shows. The pace varies, as real play does more than the
 * script; and some recordings skip part of each gap, as when the camera is paused between points.
 */
function stepTimes({ truth }: SimulatedMatch, dice: Dice): number[] {
  const pace = dice.between(0.85, 1.2);
  const skips = dice.chance(0.25)
    ? truth.rallies.map((rally, index) => ({
        startMs: (truth.rallies[index - 1]?.endMs ?? 0) + dice.between(2000, 7000),
        endMs: rally.startMs - dice.between(300, 4000),
      }))
    : [];
  const timesMs: number[] = [];
  for (let timeMs = dice.between(0, 6000); timeMs < truth.durationMs; timeMs += STEP_MS * pace) {
    if (skips.some(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs)) continue;
    timesMs.push(timeMs + dice.within(4));
  }
  return timesMs;
}

export function simulatedRecording(index: number): Recording {
  const dice = new Dice(FIRST_SEED + index, 'training');
  const match = simulateMatch(
    createScenario(FIRST_SEED + index, {
      durationMs: dice.pick([40, 90, 180, 300, 300]) * 1000,
      activity: dice.chance(0.04) ? 'walking' : 'match',
      // The tracker takes the camera's movement out before anything here is measured.
      handheld: false,
      rallyMedianMs: dice.between(6000, 13_000),
      gapMedianMs: dice.between(9000, 19_000),
      ...(dice.chance(0.5) && { warmUpMs: 0 }),
    }),
  );
  if (match.scenario.activity === 'walking' && match.scenario.neighbour) {
    return simulatedRecording(index + FIRST_SEED);
  }
  const timesMs = stepTimes(match, dice);
  const mirrored = dice.chance(0.5);
  const { sightings, motionAt } = observe(match, timesMs, mirrored, dice);
  const shownAt = (timeMs: number): number =>
    STEP_MS * firstIndex(timesMs, (shown) => shown >= timeMs - STEP_MS / 2);
  return {
    cued: cuedFrom(footageFrom(sightings, dice.chance(0.7) ? motionAt : null)),
    rallies: match.truth.rallies
      .map(({ startMs, endMs, serveSide }) => ({
        startMs: shownAt(startMs),
        endMs: shownAt(endMs + DEAD_BALL_LAG_MS),
        serveSide: mirrored ? MIRRORED[serveSide] : serveSide,
      }))
      .filter(({ startMs, endMs }) => startMs < endMs),
  };
}

/** A real set as it is for variant 0, and otherwise at another pace, cropped and with boxes lost. */
export function realRecording(set: DetectedSet, variant: number): Recording {
  if (variant === 0) return { cued: cuedFrom(footageFrom(set.sightings())), rallies: set.rallies };
  const dice = new Dice(variant, set.id);
  const pace = dice.between(0.9, 1.1);
  const whole = set.sightings(dice.within(STEP_MS / 2), pace);
  const [keeps, top, bottom] = [
    dice.between(0.75, 1),
    dice.between(-0.1, 0.1),
    dice.between(0.45, 1.2),
  ];
  const sightings: Sightings = {
    ...whole,
    candidates: whole.candidates
      .filter(({ y }) => y > top && y < bottom && dice.chance(keeps))
      .map((candidate) => ({ ...candidate, y: candidate.y - top })),
  };
  return {
    cued: cuedFrom(footageFrom(sightings)),
    rallies: set.rallies.map(({ startMs, endMs }) => ({
      startMs: startMs / pace,
      endMs: endMs / pace,
    })),
  };
}
