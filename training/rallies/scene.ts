import type { Area } from '../../src/core/project';
import type { Span } from '../../src/core/span';

/** In shares of a steady 16:9 picture. `radius` is a share of its width. */
export interface Ball {
  readonly x: number;
  readonly y: number;
  readonly radius: number;
  /** Only a real detector's box has one. */
  readonly score?: number;
}

/** What is in front of the camera at one step. */
export interface Scene {
  readonly balls: readonly Ball[];
  readonly people: readonly Area[];
}

/** Who serves can be told as near or far from an end, left or right from a side, and both from a corner. */
export type LabelledRally = Span & { readonly isNear?: boolean; readonly isLeft?: boolean };

/** A simulated or a real match, to be filmed in many ways. */
export interface Performance {
  readonly durationMs: number;
  readonly rallies: readonly LabelledRally[];
  readonly ballsAt: (timeMs: number) => readonly Ball[];
  readonly peopleAt: (timeMs: number) => readonly Area[];
}

export const holds = (box: Area, x: number, y: number): boolean =>
  x > box.x && x < box.x + box.width && y > box.y && y < box.y + box.height;
