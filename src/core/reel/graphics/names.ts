import { lettersOf, shortNames } from '../../score/short-names';
import type { Pair } from '../../score/state';
import type { Measure } from './shapes';

export interface FittedName {
  readonly lines: readonly string[];
  readonly fontSize: number;
}

/** The least size on one line, and the sizes on two, as shares of the full size. */
const SMALLEST = 0.8;
const ON_TWO_LINES = [0.76, 0.66];
/** Scripts that put spaces between their words, and so must not be broken inside one. */
const SPACED_SCRIPT = /^[\0-\u0dff…]*$/;

/** The ways to put a name on two lines: at its spaces and hyphens, or anywhere if it has none. */
function breaksOf(name: string): [string, string][] {
  const words = name.match(/[^ -]*[ -]|[^ -]+/g) ?? [];
  const parts = words.length > 1 || SPACED_SCRIPT.test(name) ? words : lettersOf(name);
  return parts.slice(1).map((_, n) => [
    parts
      .slice(0, n + 1)
      .join('')
      .trim(),
    parts.slice(n + 1).join(''),
  ]);
}

/** Fits both names into `room`: smaller first, then on two lines, and cut short only after that. */
export function fitNames(
  names: Pair<string>,
  room: number,
  fullSize: number,
  measure: Measure,
): Pair<FittedName> {
  const onOneLine = (name: string): FittedName => ({
    lines: [name],
    fontSize: fullSize * Math.min(1, room / measure(name, fullSize)),
  });
  function fitWhole(name: string): FittedName | null {
    const single = onOneLine(name);
    if (single.fontSize >= SMALLEST * fullSize) return single;
    const [narrowest] = [[name], ...breaksOf(name)]
      .map((lines) => ({ lines, width: Math.max(...lines.map((line) => measure(line, fullSize))) }))
      .sort((a, b) => a.width - b.width);
    const share = narrowest && ON_TWO_LINES.find((tried) => narrowest.width * tried <= room);
    return share ? { lines: narrowest.lines, fontSize: fullSize * share } : null;
  }
  const [a, b] = shortNames(names, (text) => fitWhole(text) !== null);
  return [fitWhole(a) ?? onOneLine(a), fitWhole(b) ?? onOneLine(b)];
}
