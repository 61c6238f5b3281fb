import { create } from 'zustand';

/** A tap this soon after a press, and this near to it, is the second half of a double tap. */
export const DOUBLE_TAP = { withinMs: 400, withinPoints: 32 };

/** Where a finger or the mouse was lifted, in the window, and when. */
export interface Tap {
  readonly x: number;
  readonly y: number;
  readonly atMs: number;
}

/** The tap that `TapShield` covers, while a second one may still follow. */
export const useShieldedTap = create<{ tap: Tap | null }>(() => ({ tap: null }));

let last: Tap | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

const follows = (first: Tap, second: Tap): boolean =>
  second.atMs - first.atMs < DOUBLE_TAP.withinMs &&
  Math.max(Math.abs(second.x - first.x), Math.abs(second.y - first.y)) < DOUBLE_TAP.withinPoints;

/**
 * Whether a tap should act. It goes by the taps' own times, since a busy screen can deliver the
 * second one late, or before the shield is drawn. A tap that `repeats` lets the next one through.
 */
export function admitTap(tap: Tap, repeats: boolean): boolean {
  if (last && follows(last, tap)) return false;
  if (repeats) return true;
  last = tap;
  useShieldedTap.setState({ tap });
  clearTimeout(timer);
  timer = setTimeout(() => useShieldedTap.setState({ tap: null }), DOUBLE_TAP.withinMs);
  return true;
}
