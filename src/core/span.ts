/** The interval of time `[startMs, endMs)`. */
export interface Span {
  readonly startMs: number;
  readonly endMs: number;
}

export const lengthOf = (span: Span): number => span.endMs - span.startMs;

export const totalLength = (spans: readonly Span[]): number =>
  spans.reduce((sum, span) => sum + lengthOf(span), 0);

export const byStart = (a: Span, b: Span): number => a.startMs - b.startMs || a.endMs - b.endMs;

export const overlaps = (a: Span, b: Span): boolean => a.startMs < b.endMs && b.startMs < a.endMs;

export const contains = (span: Span, timeMs: number): boolean =>
  span.startMs <= timeMs && timeMs < span.endMs;

/** The time that both spans hold, or null when they share none. */
export function intersect(a: Span, b: Span): Span | null {
  const startMs = Math.max(a.startMs, b.startMs);
  const endMs = Math.min(a.endMs, b.endMs);
  return startMs < endMs ? { startMs, endMs } : null;
}

/** The same time as ordered spans that neither overlap nor touch. Empty spans are dropped. */
export function union(spans: readonly Span[]): Span[] {
  const joined: { startMs: number; endMs: number }[] = [];
  for (const { startMs, endMs } of [...spans].sort(byStart)) {
    if (startMs >= endMs) continue;
    const last = joined[joined.length - 1];
    if (last && startMs <= last.endMs) last.endMs = Math.max(last.endMs, endMs);
    else joined.push({ startMs, endMs });
  }
  return joined;
}

/** The index of the first item that passes `test`, given that all later items pass too. */
export function firstIndex<T>(items: readonly T[], test: (item: T) => boolean): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (test(items[middle] as T)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Those of `ordered`, which are in order and disjoint, that overlap `span`. */
export function overlapping<T extends Span>(ordered: readonly T[], span: Span): T[] {
  return ordered.slice(
    firstIndex(ordered, (item) => item.endMs > span.startMs),
    firstIndex(ordered, (item) => item.startMs >= span.endMs),
  );
}

/** What is left of `span` without `holes`, which are in order and disjoint. */
export function subtract(span: Span, holes: readonly Span[]): Span[] {
  const rest: Span[] = [];
  let startMs = span.startMs;
  for (const hole of overlapping(holes, span)) {
    if (startMs < hole.startMs) rest.push({ startMs, endMs: hole.startMs });
    startMs = hole.endMs;
  }
  if (startMs < span.endMs) rest.push({ startMs, endMs: span.endMs });
  return rest;
}
