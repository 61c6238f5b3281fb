import { clamp } from '../../core/maths';
import { firstIndex } from '../../core/span';
import { bearing, ease, floorDistance, mix, towards, type Vector } from '../vector';

export type Gesture =
  | 'ready'
  | 'hold'
  | 'stoop'
  | 'toss'
  | 'serve'
  | 'bump'
  | 'set'
  | 'spike'
  | 'block'
  | 'cheer'
  | 'signal';

export type Role = 'A' | 'B' | 'referee' | 'bystander';

interface Move {
  readonly startS: number;
  readonly endS: number;
  readonly from: Footing;
  readonly to: Vector;
  readonly facing: number;
  /** Walkers look where they are going; players in a rally keep their eyes on the game. */
  readonly looksAhead: boolean;
}

export interface Footing {
  readonly place: Vector;
  readonly facing: number;
  /** Metres a second along `course`. */
  readonly speed: number;
  readonly course: number;
  /** Metres covered so far, which set the phase of the stride. */
  readonly travelled: number;
}

const TURN_S = 0.45;
const GESTURE_FADE_S = 0.35;

const turn = (from: number, to: number, share: number): number =>
  from + Math.atan2(Math.sin(to - from), Math.cos(to - from)) * ease(share);

/** One person's movements. They are written in order of time, and can be read at any time. */
export class Actor {
  private readonly moves: Move[] = [];
  private readonly gestures = new Map<Gesture, { startS: number; endS: number }[]>();
  private readonly first: Footing;

  constructor(
    readonly role: Role,
    /** Chooses the person's height, skin and hair. */
    readonly identity: number,
    place: Vector,
    facing: number,
    readonly onStage = { startS: -Infinity, endS: Infinity },
  ) {
    this.first = { place, facing, speed: 0, course: facing, travelled: 0 };
  }

  /** Leaves at `startS`, giving up whatever was planned from then on. */
  run(to: Vector, startS: number, endS: number, facing: number): void {
    this.add({ startS, endS, to, facing, looksAhead: false });
  }

  /** Like `run`, at a given speed. Returns the time of arrival. */
  walk(to: Vector, startS: number, facing: number, speed = 1.4): number {
    const distance = floorDistance(this.at(startS).place, to);
    const endS = startS + TURN_S + distance / speed;
    this.add({ startS, endS, to, facing, looksAhead: distance > 1 });
    return endS;
  }

  /** The gesture is complete from `startS` to `endS`, and fades in and out around them. */
  perform(gesture: Gesture, startS: number, endS = startS): void {
    const spans = this.gestures.get(gesture) ?? [];
    spans.push({ startS, endS });
    this.gestures.set(gesture, spans);
  }

  /** How much of a gesture shows, from 0 to 1. */
  showing(gesture: Gesture, timeS: number): number {
    const spans = this.gestures.get(gesture) ?? [];
    const next = firstIndex(spans, ({ startS }) => startS > timeS);
    const awayS = Math.min(
      timeS - (spans[next - 1]?.endS ?? -Infinity),
      (spans[next]?.startS ?? Infinity) - timeS,
    );
    return clamp(1 - awayS / GESTURE_FADE_S, 0, 1);
  }

  at(timeS: number): Footing {
    const move = this.moves[firstIndex(this.moves, ({ startS }) => startS > timeS) - 1];
    if (!move) return this.first;
    const { startS, endS, from, to } = move;
    const share = Math.min(1, (timeS - startS) / (endS - startS));
    // Short dashes speed up and slow down; long walks keep an even pace.
    const softness = Math.min(1, 1.5 / (endS - startS));
    const done = mix(share, ease(share), softness);
    const pace = mix(1, 6 * share * (1 - share), softness) * ease((endS - timeS) / 0.2);
    const distance = floorDistance(from.place, to);
    const course = bearing(from.place, to);
    const outbound = move.looksAhead ? course : move.facing;
    const facing = turn(from.facing, outbound, (timeS - startS) / TURN_S);
    return {
      place: towards(from.place, to, done),
      facing: turn(facing, move.facing, 1 - (endS - timeS) / Math.min(TURN_S, endS - startS)),
      speed: (pace * distance) / (endS - startS),
      course,
      travelled: from.travelled + done * distance,
    };
  }

  private add(move: Omit<Move, 'from'>): void {
    const from = this.at(move.startS);
    this.moves.length = firstIndex(this.moves, ({ startS }) => startS >= move.startS);
    this.moves.push({ ...move, from });
  }
}
