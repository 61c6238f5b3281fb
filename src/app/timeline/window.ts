import { clamp } from '../../core/maths';
import { lengthOf, type Span } from '../../core/span';

// The window is the span of the match that the timeline shows.

export const MIN_WINDOW_MS = 2000;
/** Around a framed clip: enough to see whether play goes on past either end. */
const CONTEXT_SHARE = 0.35;
const MIN_CONTEXT_MS = 5000;

const windowAt = (startMs: number, lengthMs: number): Span => ({
  startMs,
  endMs: startMs + lengthMs,
});

/** The nearest window that lies inside the recording. */
export function fitted(window: Span, durationMs: number): Span {
  const lengthMs = Math.min(durationMs, Math.max(MIN_WINDOW_MS, lengthOf(window)));
  return windowAt(clamp(window.startMs, 0, durationMs - lengthMs), lengthMs);
}

export function framing(span: Span, durationMs: number): Span {
  const contextMs = Math.max(MIN_CONTEXT_MS, lengthOf(span) * CONTEXT_SHARE);
  return fitted({ startMs: span.startMs - contextMs, endMs: span.endMs + contextMs }, durationMs);
}

export function zoomed(window: Span, factor: number, aboutMs: number, durationMs: number): Span {
  const pivotMs = clamp(aboutMs, window.startMs, window.endMs);
  const lengthMs = clamp(lengthOf(window) / factor, MIN_WINDOW_MS, durationMs);
  return windowAt(pivotMs - ((pivotMs - window.startMs) * lengthMs) / lengthOf(window), lengthMs);
}

/** Turns the page when playback runs off its end. After a jump, centres the moment. */
export const revealing = (window: Span, timeMs: number, playing: boolean): Span =>
  windowAt(timeMs - lengthOf(window) * (playing ? 0.1 : 0.5), lengthOf(window));

/** A window laid along a strip of the screen. */
export interface Scale {
  readonly window: Span;
  readonly width: number;
}

export function xOf({ window, width }: Scale, timeMs: number): number {
  'worklet';
  return ((timeMs - window.startMs) * width) / (window.endMs - window.startMs);
}

export const timeAt = ({ window, width }: Scale, x: number): number =>
  window.startMs + (x * lengthOf(window)) / width;

/** The multiples of `stepMs` from the last before the window to the last inside it. */
export function gridOf({ startMs, endMs }: Span, stepMs: number): number[] {
  const first = Math.floor(startMs / stepMs);
  return Array.from({ length: Math.ceil(endMs / stepMs) - first }, (_, n) => (first + n) * stepMs);
}
