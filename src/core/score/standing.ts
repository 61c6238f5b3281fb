import { leaderOf } from './rules';
import {
  ofTeam,
  opponentOf,
  withTeam,
  type EventKind,
  type Pair,
  type ScoreState,
  type Side,
  type Team,
} from './state';

/** All that a scoreboard shows at one moment, but for the names. */
export interface Standing {
  readonly points: Pair;
  readonly sets: Pair;
  /** Counts from 1. */
  readonly setNumber: number;
  /** The team on the board's left, which is the one near the camera or on its left. */
  readonly left: Team;
  readonly serving: Side;
  /** The set has been won, and `sets` already counts it. */
  readonly setOver?: boolean;
}

export const openingOf = (start: ScoreState['start'], left: Team, serving: Side): Standing => ({
  ...start,
  setNumber: start.sets[0] + start.sets[1] + 1,
  left,
  serving,
});

export const plusOne = (pair: Pair, side: Side): Pair =>
  side === 'none' ? pair : withTeam(pair, side, ofTeam(pair, side) + 1);

export const withSetWon = (standing: Standing, winner: Team): Standing => ({
  ...standing,
  sets: plusOne(standing.sets, winner),
  serving: 'none',
  setOver: true,
});

/** The standing after an event. A new set gives the last one to its leader, if nobody has won it. */
export function advance(
  standing: Standing,
  { kind, side }: { readonly kind: EventKind; readonly side: Side },
): Standing {
  const { points, sets, setNumber, left } = standing;
  switch (kind) {
    case 'point':
      return { points: plusOne(points, side), sets, setNumber, left, serving: side };
    case 'sideSwitch':
      return { ...standing, left: opponentOf(left) };
    case 'newSet':
      return {
        points: [0, 0],
        sets: standing.setOver ? sets : plusOne(sets, leaderOf(points)),
        setNumber: setNumber + 1,
        left,
        serving: 'none',
      };
  }
}
