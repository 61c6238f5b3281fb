import type { Scenario } from './scenario';
import { vector, type Vector } from './vector';

export const BALL_RADIUS = 0.105;
export const NET_HEIGHT = 2.35;

/** A half of the court, as the sign of its `x`. */
export type Half = -1 | 1;

export const otherHalf = (half: Half): Half => (half === 1 ? -1 : 1);

/** All courts lie side by side, so their nets share the plane `x = 0`. */
export interface Court {
  readonly centreY: number;
  readonly halfLength: number;
  readonly halfWidth: number;
}

/** The main court, then its neighbour if there is one. */
export function courtsOf({ venue, neighbour }: Scenario): [Court, ...Court[]] {
  const halfWidth = venue === 'sand' ? 4 : 4.5;
  const main = { centreY: 0, halfLength: 2 * halfWidth, halfWidth };
  return neighbour ? [main, { ...main, centreY: 2 * halfWidth + 4 }] : [main];
}

/** A place in one half: `depth` is 0 at the net and 1 at the end line, `across` -1 to 1. */
export const placeIn = (court: Court, half: Half, depth: number, across: number): Vector =>
  vector(half * depth * court.halfLength, court.centreY + half * across * court.halfWidth);

export const cornersOf = (court: Court): Vector[] => [
  placeIn(court, -1, 1, 1),
  placeIn(court, 1, 1, -1),
  placeIn(court, 1, 1, 1),
  placeIn(court, -1, 1, -1),
];

export const facingNet = (half: Half): number => (half === 1 ? Math.PI : 0);

/** Where the referee stands, behind the post that is further from the camera. */
export const refereeStand = (court: Court): Vector =>
  vector(0, court.centreY + court.halfWidth + 1.15, 1.1);
