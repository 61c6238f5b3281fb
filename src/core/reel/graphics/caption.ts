import type { Box, Size } from '../../geometry';
import type { Corner } from '../options';
import { boardRoom, isAtTop, marginsOf } from './scoreboard';
import { block, COLOURS, even, words, type Drawing, type Measure } from './shapes';
import { wrap } from './wrap';

export interface Caption {
  readonly text: string;
  /** Where the scoreboard is, if there is one to keep clear of. */
  readonly board: Corner | null;
}

/** As a share of the picture's shorter side. */
const FONT_SIZE = 0.046;
/** A line's height, and the plate's margins round the text, in font sizes. */
const [LEADING, PAD_X, PAD_Y] = [1.32, 0.6, 0.3];
/** The room at full size. More lines are set smaller. */
const LINES = { landscape: 3, portrait: 5 };
/** Longer lines are hard to read at a glance. In font sizes. */
const MAX_LINE = 28;

const fontSizeIn = ({ width, height }: Size): number => FONT_SIZE * Math.min(width, height);

/** The most that a caption takes: the bottom centre, above a scoreboard that is down there too. */
export function captionRoom(picture: Size, board: Corner | null): Box {
  const [{ side, bottom }, fontSize] = [marginsOf(picture), fontSizeIn(picture)];
  const lines = picture.height > picture.width ? LINES.portrait : LINES.landscape;
  const width = even(Math.min(picture.width - 2 * side, MAX_LINE * fontSize));
  const height = even((lines * LEADING + 2 * PAD_Y) * fontSize + 4);
  const end =
    board && !isAtTop(board) ? boardRoom(picture, board).y - side / 2 : picture.height - bottom;
  return {
    x: even((picture.width - width) / 2),
    y: Math.max(0, even(end) - height),
    width,
    height,
  };
}

/** Light lines on a dark plate that is just large enough. */
export function layOutCaption({ text, board }: Caption, picture: Size, measure: Measure): Drawing {
  const [room, fullSize] = [captionRoom(picture, board), fontSizeIn(picture)];
  const [padX, padY] = [PAD_X * fullSize, PAD_Y * fullSize];
  const space = { width: room.width - 2 * padX, height: room.height - 2 * padY, leading: LEADING };
  const { lines, fontSize, width: textWidth } = wrap(text, space, fullSize, measure);
  const lineHeight = LEADING * fontSize;
  const width = Math.min(room.width, even(textWidth + 2 * padX + 2));
  const height = Math.min(room.height, even(lines.length * lineHeight + 2 * padY + 2));
  const plate = { x: 0, y: 0, width, height };
  const top = (height - lines.length * lineHeight) / 2;
  const rows = lines.map((line, n) =>
    words({ ...plate, y: top + n * lineHeight, height: lineHeight }, line, fontSize, COLOURS.light),
  );
  return {
    box: { ...plate, x: even((picture.width - width) / 2), y: room.y + room.height - height },
    shapes: [block(plate, COLOURS.shade), ...rows],
  };
}
