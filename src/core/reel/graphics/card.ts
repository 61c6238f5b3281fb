import type { Size } from '../../geometry';
import type { Title } from '../title';
import { block, COLOURS, words, type Drawing, type Measure, type Shape } from './shapes';
import { plainText, wrap } from './wrap';

/** Font sizes and heights, as shares of the picture's shorter side. */
const HEADING = { size: 0.125, leading: 1.18, room: 0.32 };
const LINE = { size: 0.055, leading: 1.45, room: 0.26 };
const BADGE = { size: 0.2, figures: 0.1 };
const RULE = { width: 0.12, height: 0.008 };
const GAP = 0.04;
/** The most of the picture's width that text takes. */
const WIDTH_SHARE = 0.84;

/** Something of a known height, which can be drawn from any top. */
interface Row {
  readonly height: number;
  readonly shapesAt: (y: number) => Shape[];
}

/** Covers the whole picture. In its middle: the number in a badge, the heading, a rule, the lines. */
export function layOutCard(title: Title, picture: Size, measure: Measure): Drawing {
  const { width, height } = picture;
  const unit = Math.min(width, height);
  const gap: Row = { height: GAP * unit, shapesAt: () => [] };

  function paragraph(text: string, style: typeof LINE, colour: string, sharedBy = 1): Row[] {
    const { size, leading, room } = style;
    const space = { width: WIDTH_SHARE * width, height: (room * height) / sharedBy, leading };
    const { lines, fontSize } = wrap(text, space, size * unit, measure);
    const row = { x: 0, width, height: leading * fontSize };
    return lines.map((line) => ({
      height: row.height,
      shapesAt: (y) => [words({ ...row, y }, line, fontSize, colour)],
    }));
  }

  function badge(number: string): Row {
    const [side, wanted] = [BADGE.size * unit, BADGE.figures * unit];
    const fontSize = wanted * Math.min(1, (0.7 * side) / measure(number, wanted));
    const box = { x: (width - side) / 2, width: side, height: side };
    return {
      height: side,
      shapesAt: (y) => [
        { kind: 'disc', ...box, y, colour: COLOURS.ball },
        words({ ...box, y }, number, fontSize, COLOURS.dark),
      ],
    };
  }

  const bar = { width: RULE.width * unit, height: Math.ceil(RULE.height * unit) };
  const rule: Row = {
    height: bar.height,
    shapesAt: (y) => [
      block({ ...bar, x: (width - bar.width) / 2, y: Math.round(y) }, COLOURS.ball),
    ],
  };
  const [number, heading] = [plainText(title.number), plainText(title.heading)];
  const lines = title.lines.map(plainText).filter(Boolean);
  const rows = [
    number ? [badge(number)] : [],
    heading ? paragraph(heading, HEADING, COLOURS.light) : [],
    number ? [] : [rule],
    lines.flatMap((line) => paragraph(line, LINE, COLOURS.muted, lines.length)),
  ]
    .filter((group) => group.length > 0)
    .flatMap((group, n) => (n > 0 ? [gap, ...group] : group));

  let top = (height - rows.reduce((sum, row) => sum + row.height, 0)) / 2;
  const box = { x: 0, y: 0, width, height };
  const shapes = rows.flatMap((row) => row.shapesAt((top += row.height) - row.height));
  return { box, shapes: [block(box, COLOURS.dark), ...shapes] };
}
