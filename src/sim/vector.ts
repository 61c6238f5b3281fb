import { clamp } from '../core/maths';

/** Metres from the middle of the main court: `x` along it, `y` along the net, `z` up. */
export interface Vector {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

export const vector = (x: number, y: number, z = 0): Vector => ({ x, y, z });

export const plus = (a: Vector, b: Vector, times = 1): Vector =>
  vector(a.x + b.x * times, a.y + b.y * times, a.z + b.z * times);

export const dot = (a: Vector, b: Vector): number => a.x * b.x + a.y * b.y + a.z * b.z;

export const atHeight = ({ x, y }: Vector, z: number): Vector => vector(x, y, z);

export const mix = (a: number, b: number, share: number): number => a + (b - a) * share;

export const towards = (a: Vector, b: Vector, share: number): Vector =>
  vector(mix(a.x, b.x, share), mix(a.y, b.y, share), mix(a.z, b.z, share));

export const floorDistance = (a: Vector, b: Vector): number => Math.hypot(a.x - b.x, a.y - b.y);

/** The angle on the floor from `a` to `b`, anticlockwise from the `x` axis. */
export const bearing = (a: Vector, b: Vector): number => Math.atan2(b.y - a.y, b.x - a.x);

export const heading = (angle: number): Vector => vector(Math.cos(angle), Math.sin(angle));

/** Rises smoothly from 0 to 1 as `share` does, and is level outside that range. */
export function ease(share: number): number {
  const inside = clamp(share, 0, 1);
  return inside * inside * (3 - 2 * inside);
}
