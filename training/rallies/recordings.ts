import { footageFrom, type DetectedSet } from '../../eval/data';
import type { Sightings } from '../../src/core/detection/ball-candidates';
import { cuesOf, type CuedStretch } from '../../src/core/detection/cues';
import type { Footage } from '../../src/core/detection/footage';
import { STEP_MS } from '../../src/core/detection/types';
import type { CourtSide } from '../../src/core/project';
import { type Span } from '../../src/core/span';
import { createScenario, simulateMatch, type Truth } from '../../src/sim';
import { Dice } from '../../src/sim/dice';
import { observe } from './observe';

/** A recording as the networks read it, with its true rallies. */
export interface Recording {
  readonly cued: CuedStretch;
  readonly warmUpMs: number;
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

/** A stretch of the match to show, backwards if it ends before it starts. */
type Passage = readonly [fromMs: number, toMs: number];

/**
 * The script's gaps are all alike: one throw back, then the serve. So some recordings are paused
 * between points, and some run a part of the gap to and fro, as a ball is handled when play waits.
 */
function gapPassages({ startMs, endMs }: Span, style: string, dice: Dice): Passage[] {
  const [first, last] = [startMs + dice.between(1000, 3000), endMs - dice.between(300, 2500)];
  if (style === 'whole' || last - first < 4000 || dice.chance(0.3)) return [[startMs, endMs]];
  const from = dice.between(first, (first + last) / 2);
  const to = Math.min(last, from + dice.between(2000, 12_000));
  if (style === 'paused')
    return [
      [startMs, from],
      [last, endMs],
    ];
  const turns = Math.ceil(dice.between(0, 6000) / (to - from));
  const loops = Array.from({ length: turns }, (): Passage[] => [
    [to, from],
    [from, to],
  ]).flat();
  return [[startMs, to], ...loops, [dice.pick([to, last]), endMs]];
}

function passagesOf({ rallies, durationMs }: Truth, showsRallies: boolean, dice: Dice): Passage[] {
  const style = dice.pick(['whole', 'whole', 'whole', 'paused', 'looped']);
  const passages = rallies.flatMap(({ startMs, endMs }, index): Passage[] => {
    const gap = { startMs: rallies[index - 1]?.endMs ?? 0, endMs: startMs };
    return showsRallies
      ? [...gapPassages(gap, style, dice), [startMs, endMs]]
      : gapPassages({ startMs: gap.startMs + 600, endMs: gap.endMs - 200 }, 'looped', dice);
  });
  return [
    ...passages,
    [(rallies[rallies.length - 1]?.endMs ?? 0) + 600 * Number(!showsRallies), durationMs],
  ];
}

/** The moment of the match that each step shows. Real play varies more in pace than the script. */
function stepTimes(truth: Truth, showsRallies: boolean, dice: Dice): number[] {
  const stepMs = STEP_MS * dice.between(0.85, 1.2);
  let ahead = 0;
  const timesMs = passagesOf(truth, showsRallies, dice).flatMap(([fromMs, toMs]) => {
    const shown: number[] = [];
    for (; ahead < Math.abs(toMs - fromMs); ahead += stepMs) {
      shown.push(fromMs + Math.sign(toMs - fromMs) * ahead + dice.within(4));
    }
    ahead -= Math.abs(toMs - fromMs);
    return shown;
  });
  return timesMs.slice(
    Math.floor(dice.between(0, dice.chance(0.75) ? 50 : Math.min(120, timesMs.length / 2))),
  );
}

export function simulatedRecording(index: number, durationMs: number): Recording {
  const dice = new Dice(FIRST_SEED + index, 'training');
  const showsRallies = dice.chance(0.94);
  const match = simulateMatch(
    createScenario(FIRST_SEED + index, {
      durationMs,
      ...(!showsRallies && { neighbour: false, warmUpMs: 0 }),
      ...(dice.chance(0.03) && { activity: 'walking', neighbour: false }),
      // The tracker takes the camera's movement out before anything here is measured.
      handheld: false,
      rallyMedianMs: dice.between(6000, 13_000),
      shortRallyShare: dice.between(0.1, 0.28),
      scrappiness: dice.next(),
      gapMedianMs: dice.between(9000, 19_000),
      ...((durationMs < 100_000 || dice.chance(0.4)) && { warmUpMs: 0 }),
    }),
  );
  const timesMs = stepTimes(match.truth, showsRallies, dice);
  const mirrored = dice.chance(0.5);
  const { sightings, motionAt } = observe(match, timesMs, mirrored, dice);
  const shownAt = (timeMs: number): number => {
    const step = timesMs.findIndex((shown) => shown >= timeMs - STEP_MS / 2);
    return STEP_MS * (step < 0 ? timesMs.length : step);
  };
  return {
    cued: cuedFrom(footageFrom(sightings, dice.chance(0.8) ? motionAt : null)),
    warmUpMs: shownAt(match.scenario.warmUpMs),
    rallies: match.truth.rallies
      .map(({ startMs, endMs, serveSide }) => ({
        startMs: shownAt(startMs),
        endMs: shownAt(endMs + DEAD_BALL_LAG_MS),
        serveSide: mirrored ? MIRRORED[serveSide] : serveSide,
      }))
      .filter(({ startMs, endMs }) => endMs - startMs > 2 * DEAD_BALL_LAG_MS),
  };
}

/** A real set as it is for variant 0, and otherwise at another pace, cropped and with boxes lost. */
export function realRecording(set: DetectedSet, variant: number): Recording {
  if (variant === 0)
    return { cued: cuedFrom(footageFrom(set.sightings())), warmUpMs: 0, rallies: set.rallies };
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
    warmUpMs: 0,
    rallies: set.rallies.map(({ startMs, endMs }) => ({
      startMs: startMs / pace,
      endMs: endMs / pace,
    })),
  };
}
