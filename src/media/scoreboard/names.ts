import type { Measure } from './painter';

export interface FittedName {
  readonly lines: readonly string[];
  readonly fontSize: number;
}

/** The least size on one line, and the sizes on two, as shares of the full size. */
const SMALLEST = 0.8;
const ON_TWO_LINES = [0.76, 0.66];

/** Characters with their accents, vowel signs and joiners, which must stay together. */
const lettersOf = (text: string): string[] => text.match(/.(?:\p{M}|\u200D.)*/gu) ?? [];

function shorten(text: string, fits: (text: string) => boolean): string {
  const letters = lettersOf(text);
  let short = text;
  while (!fits(short) && letters.pop()) short = `${letters.join('').trimEnd()}…`;
  return short;
}

/** The ways to put a name on two lines: at its spaces and hyphens, or anywhere if it has none. */
function breaksOf(name: string): [string, string][] {
  const words = name.match(/[^ -]*[ -]|[^ -]+/g) ?? [];
  const parts = words.length > 1 || /^[\0-\u0dff]*$/.test(name) ? words : lettersOf(name);
  return parts.slice(1).map((_, n) => [
    parts
      .slice(0, n + 1)
      .join('')
      .trim(),
    parts.slice(n + 1).join(''),
  ]);
}

/** Fits a name into `room`: smaller first, then on two lines, and cut short only after that. */
export function fitName(
  name: string,
  room: number,
  fullSize: number,
  measure: Measure,
): FittedName {
  const scale = Math.min(1, room / measure(name, fullSize));
  if (scale >= SMALLEST) return { lines: [name], fontSize: fullSize * scale };

  const widthOf = (lines: readonly string[]): number =>
    Math.max(...lines.map((line) => measure(line, fullSize)));
  const breaks = breaksOf(name);
  const [even = [name]] = [...breaks].sort((a, b) => widthOf(a) - widthOf(b));
  const share = ON_TWO_LINES.find((tried) => widthOf(even) * tried <= room);
  if (share) return { lines: even, fontSize: fullSize * share };

  const fontSize = fullSize * Math.min(...ON_TWO_LINES);
  const fits = (text: string): boolean => measure(text, fontSize) <= room;
  const fullest = breaks.filter(([first]) => fits(first)).at(-1) ?? breaks[0] ?? [name];
  return { lines: fullest.map((line) => shorten(line, fits)), fontSize };
}
