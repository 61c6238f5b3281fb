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

/** Japanese and Chinese have no spaces, and a line may end between any two of their letters. */
const UNSPACED = /[\u3001-\u30ff\u3400-\u9fff\uff01-\uff60]/;
/** But not after an opening bracket, nor before a stop, a closing bracket or a small kana. */
const OPENING = /[「『（【〈《([“]/;
const CLOSING =
  /[ 、。，．・：；！？」』）】〉》ー〜々ぁぃぅぇぉっゃゅょァィゥェォッャュョ)\]”,.:;!?…]/;

const mayBreakBetween = (before: string, after: string): boolean =>
  before === ' ' ||
  (UNSPACED.test(before + after) && !OPENING.test(before) && !CLOSING.test(after));

/** Typed text in the pieces that are kept on one line. Each has its following space, if it has one. */
export function wordsOf(text: string): string[] {
  const words: string[] = [];
  let before = ' ';
  for (const letter of lettersOf(plainText(text))) {
    if (mayBreakBetween(before, letter)) words.push(letter);
    else words[words.length - 1] += letter;
    before = letter;
  }
  return words;
}

/** What a line may end after, with its width: a word, or a letter of a word too long for any line. */
function unitsOf(
  words: readonly string[],
  room: number,
  widthOf: (text: string) => number,
): [string, number][] {
  const space = widthOf('n n') - widthOf('nn'); // eslint-disable-line lingui/no-unlocalized-strings -- Only measured.
  return words
    .flatMap((word) => (widthOf(word.trim()) <= room ? word : lettersOf(word)))
    .map((unit) => [unit, widthOf(unit.trim()) + (unit.endsWith(' ') ? space : 0)]);
}

function breakLines(units: readonly [string, number][], room: number): string[] {
  const lines: string[] = [];
  let used = Infinity;
  for (const [text, width] of units) {
    if (used + width > room && text !== ' ') [lines[lines.length], used] = ['', 0];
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
  const words = wordsOf(text);
  // A long name is made smaller rather than broken, up to a point.
  const longest = Math.max(...words.map((word) => widthOf(word.trim())));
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
