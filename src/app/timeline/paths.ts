import { STEP_MS } from '../../core/detection/types';
import { clamp } from '../../core/maths';
import { overlaps, type Span } from '../../core/span';
import { timeAt, xOf, type Scale } from './window';

// However many clips are in view, each kind of thing on the timeline is one SVG path.

/** A band across the strip, in points from its top. */
export interface Lane {
  readonly top: number;
  readonly height: number;
}

/** Zoomed far out, a clip would be too thin to see. */
const MIN_WIDTH = 1;
const HATCH = 6;
const CURVE_COLUMN = 2;

const n = (value: number): number => Math.round(value * 10) / 10;

/** The left and right of each span in view, cut off just outside the strip. */
function extents(scale: Scale, spans: readonly Span[]): [number, number][] {
  const inStrip = (timeMs: number): number =>
    clamp(xOf(scale, timeMs), -HATCH, scale.width + HATCH);
  return spans
    .filter((span) => overlaps(span, scale.window))
    .map(({ startMs, endMs }) => [
      inStrip(startMs),
      Math.max(inStrip(endMs), inStrip(startMs) + MIN_WIDTH),
    ]);
}

export const blocksPath = (scale: Scale, spans: readonly Span[], { top, height }: Lane): string =>
  extents(scale, spans)
    .map(([left, right]) => `M${n(left)} ${top}H${n(right)}v${height}H${n(left)}z`)
    .join('');

/** Slanting lines that fill the spans, to be stroked. */
export function hatchPath(scale: Scale, spans: readonly Span[], { top, height }: Lane): string {
  let path = '';
  for (const [left, right] of extents(scale, spans)) {
    for (let foot = left - height + HATCH / 2; foot < right; foot += HATCH) {
      const [from, to] = [Math.max(left, foot), Math.min(right, foot + height)];
      path += `M${n(from)} ${n(top + height - (from - foot))}l${n(to - from)} ${n(from - to)}`;
    }
  }
  return path;
}

/** The area under the rally score. A column shows its highest step, so no short rally hides. */
export function curvePath(scale: Scale, curve: Uint8Array, { top, height }: Lane): string {
  const bottom = top + height;
  let path = `M0 ${bottom}`;
  for (let x = 0; x < scale.width + CURVE_COLUMN; x += CURVE_COLUMN) {
    const first = Math.round(timeAt(scale, x - CURVE_COLUMN / 2) / STEP_MS);
    const last = Math.round(timeAt(scale, x + CURVE_COLUMN / 2) / STEP_MS);
    let highest = 0;
    for (let step = first; step <= last; step++) highest = Math.max(highest, curve[step] ?? 0);
    path += `L${x} ${n(bottom - (highest / 255) * height)}`;
  }
  return `${path}V${bottom}z`;
}
