import type { Size } from '../../geometry';
import { block, COLOURS, even, words, type Drawing, type Measure } from './shapes';

/** Font sizes, as shares of the picture's shorter side. */
const SIZE = { heading: 0.11, line: 0.06, caption: 0.05 };
/** A line's height, in font sizes. */
const LEADING = 1.6;
/** The most of the picture's width that text takes. */
const WIDTH_SHARE = 0.84;

/** The wanted size, or the largest at which the text stays on one line. */
function fontSizeFor(text: string, share: number, picture: Size, measure: Measure): number {
  const wanted = share * Math.min(picture.width, picture.height);
  return wanted * Math.min(1, (WIDTH_SHARE * picture.width) / measure(text, wanted));
}

/** Covers the whole picture, with the lines in its middle. */
export function layOutCard(lines: readonly string[], picture: Size, measure: Measure): Drawing {
  const { width, height } = picture;
  const sizes = lines.map((line, n) =>
    fontSizeFor(line, n ? SIZE.line : SIZE.heading, picture, measure),
  );
  const above = (count: number): number =>
    LEADING * sizes.slice(0, count).reduce((sum, size) => sum + size, 0);
  const top = (height - above(lines.length)) / 2;
  const box = { x: 0, y: 0, width, height };
  const shapes = sizes.map((size, n) => {
    const row = { ...box, y: top + above(n), height: LEADING * size };
    return words(row, lines[n] ?? '', size, n ? COLOURS.muted : COLOURS.light);
  });
  return { box, shapes: [block(box, COLOURS.dark), ...shapes] };
}

/** One line on a dark bar, at the bottom centre. */
export function layOutCaption(text: string, picture: Size, measure: Measure): Drawing {
  const fontSize = fontSizeFor(text, SIZE.caption, picture, measure);
  const width = Math.min(picture.width, even(measure(text, fontSize) + fontSize + 2));
  const height = even(LEADING * fontSize + 2);
  const own = { x: 0, y: 0, width, height };
  const [x, y] = [even((picture.width - width) / 2), Math.max(0, picture.height - 2 * height)];
  return {
    box: { ...own, x, y },
    shapes: [block(own, COLOURS.dark), words(own, text, fontSize, COLOURS.light)],
  };
}
