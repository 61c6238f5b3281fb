import { lettersOf } from '../../score/short-names';
import type { Measure } from './shapes';

export interface Paragraph {
  readonly lines: readonly string[];
  readonly fontSize: number;
  /** Of the longest line. */
  readonly width: number;
}

/** Each try at fitting a paragraph is this much smaller than the one before. */
const SHRINK = 0.9;
/** Marks that would turn the rest of a line round. */
const DIRECTION_MARKS = /[\u202a-\u202e\u2066-\u2069]/g;

/** Typed text as one line of words. Nothing in it has a meaning of its own. */
export const plainText = (text: string): string =>
  text
    .replace(DIRECTION_MARKS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** What a line may end after, with its width: a word, or a letter of a word too long for any line. */
function unitsOf(
  text: string,
  room: number,
  widthOf: (text: string) => number,
): [string, number][] {
  const space = widthOf('n n') - widthOf('nn');
  return text.split(' ').flatMap((word): [string, number][] => {
    const width = widthOf(word);
    const pieces = width <= room ? [word] : lettersOf(word);
    return pieces.map((piece, n) => {
      const own = pieces.length > 1 ? widthOf(piece) : width;
      return n < pieces.length - 1 ? [piece, own] : [`${piece} `, own + space];
    });
  });
}

function breakLines(units: readonly [string, number][], room: number): string[] {
  const lines: string[] = [];
  let used = Infinity;
  for (const [text, width] of units) {
    if (used + width > room) [lines[lines.length], used] = ['', 0];
    lines[lines.length - 1] += text;
    used += width;
  }
  return lines.map((line) => line.trim());
}

/**
 * Wraps text into a space, in lines of about equal length. The type gets smaller than `fullSize`
 * until all of it fits, since nothing that the user wrote may be cut off.
 */
export function wrap(
  text: string,
  space: { width: number; height: number; leading: number },
  fullSize: number,
  measure: Measure,
): Paragraph {
  const widths = new Map<string, number>();
  function widthOf(piece: string): number {
    const width = widths.get(piece) ?? measure(piece, fullSize);
    widths.set(piece, width);
    return width;
  }
  const words = plainText(text);
  // A long name is made smaller rather than broken, up to a point.
  const longest = Math.max(...words.split(' ').map(widthOf));
  const first = longest > space.width && longest < 2 * space.width ? space.width / longest : 1;
  for (let scale = first; ; scale *= SHRINK) {
    const room = space.width / scale;
    const units = unitsOf(words, room * 1.001, widthOf);
    let lines = breakLines(units, room);
    const fontSize = fullSize * scale;
    if (lines.length * fontSize * space.leading > space.height && fontSize > 1) continue;
    for (let narrower = room * 0.95; lines.length > 1 && narrower > room / 3; narrower *= 0.95) {
      const evener = breakLines(units, narrower);
      if (evener.length > lines.length) break;
      lines = evener;
    }
    const width = Math.max(1, ...lines.map((line) => measure(line, fontSize)));
    const squeeze = Math.min(1, space.width / width);
    return { lines, fontSize: fontSize * squeeze, width: width * squeeze };
  }
}
