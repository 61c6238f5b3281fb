import { placeIn, type Court, type Half } from '../court';
import type { Dice } from '../dice';
import type { Scenario } from '../scenario';
import { floorDistance, plus, vector, type Vector } from '../vector';
import type { Actor } from './actor';
import type { Ball } from './ball';

export type Team = 'A' | 'B';
export type RallyKind = 'played' | 'ace' | 'fault';

export interface SoundCue {
  readonly kind: 'whistle' | 'hit' | 'bounce' | 'squeak' | 'cheer';
  readonly timeS: number;
  /** From 0 to 1. A stronger whistle is a longer one. */
  readonly strength: number;
}

export interface Side {
  readonly team: Team;
  half: Half;
  /** In the order of the formation, whose last player serves. */
  readonly players: Actor[];
}

/** What the parts of one court's script share while it is being written. */
export interface Stage {
  readonly scenario: Scenario;
  readonly dice: Dice;
  readonly court: Court;
  readonly sides: readonly [Side, Side];
  readonly referee: Actor | null;
  readonly ball: Ball;
  readonly cues: SoundCue[];
}

/** Each player's depth and place across the court, as `placeIn` takes them. */
// prettier-ignore
export const FORMATIONS: Record<Scenario['venue'], readonly (readonly [number, number])[]> = {
  hall: [[0.15, 0.68], [0.12, 0], [0.15, -0.68], [0.66, -0.66], [0.84, 0], [0.66, 0.66]],
  grass: [[0.14, 0], [0.52, -0.6], [0.78, 0], [0.52, 0.6]],
  sand: [[0.5, -0.45], [0.62, 0.45]],
};

export const opponentOf = ({ sides }: Stage, side: Side): Side =>
  sides[0] === side ? sides[1] : sides[0];

export const serverOf = ({ players }: Side): Actor => players[players.length - 1]!;

export const scatter = ({ dice }: Stage, place: Vector, reach: number): Vector =>
  plus(place, vector(dice.within(reach), dice.within(reach)));

export function homeOf({ scenario, court }: Stage, side: Side, player: Actor): Vector {
  const [depth, across] = FORMATIONS[scenario.venue][side.players.indexOf(player)]!;
  return placeIn(court, side.half, depth, across);
}

export function nearest(players: readonly Actor[], place: Vector, timeS: number): Actor {
  const distance = (player: Actor): number => floorDistance(player.at(timeS).place, place);
  return players.reduce((best, player) => (distance(player) < distance(best) ? player : best));
}

/** The ball makes a sound where its path now ends. */
export function strike({ ball, cues }: Stage, kind: 'hit' | 'bounce', strength: number): void {
  cues.push({ kind, timeS: ball.timeS, strength });
}

export function whistle({ referee, cues }: Stage, timeS: number, strength: number): void {
  if (!referee) return;
  referee.perform('signal', timeS + 0.3, timeS + 1.2);
  cues.push({ kind: 'whistle', timeS, strength });
}
