import type { Box, Size } from '../../geometry';
import { i18n } from '../../i18n';
import { clamp } from '../../maths';
import type { Standing } from '../../score/standing';
import { namesOf, ofTeam, opponentOf, type Pair, type Team } from '../../score/state';
import type { Corner } from '../options';
import { fitNames } from './names';
import { block, COLOURS, even, words, type Measure, type Shape, type Words } from './shapes';

export interface BoardTeams {
  readonly teams: Pair<string>;
  readonly colours: Pair<string>;
}

/** The scoreboard for one picture. Nothing in it moves or changes size as the score goes on. */
export interface Board {
  /** Its place in the picture, all even. */
  readonly box: Box;
  /** From the box's own top left. */
  shapesOf(standing: Standing): Shape[];
}

/** Widths, heights and font sizes, in heights of the bar. */
const CELL = { colour: 0.2, margin: 0.28, serve: 0.56, sets: 0.66, points: 1.2, seam: 0.03 };
const NAME = { least: 1.7, most: 4.4, size: 0.42, leading: 1.16 };
const TAB = { height: 0.42, size: 0.26 };
const FIGURES = { points: 0.66, sets: 0.42 };
const BALL = 0.22;
const BESIDE_NAME = CELL.colour + CELL.margin + CELL.serve + CELL.sets + CELL.points + CELL.seam;

/** The bar's height as a share of the picture's shorter side, and in pixels where that is tiny. */
const BAR = { landscape: 0.072, portrait: 0.08, least: 22 };
const INSET = 0.04;
/** Chat and social apps put their own buttons over the top of an upright video. */
const PORTRAIT_TOP = 0.09;
/** The same along the bottom, where they put the caption and the reply box. */
const PORTRAIT_BOTTOM = 0.14;

export const setLabelOf = ({ setNumber }: Standing): string =>
  i18n.t({ id: 'SET {setNumber} (on the scoreboard)', message: 'SET {setNumber}' }, { setNumber });

export const isAtTop = (corner: Corner): boolean => corner === 'topLeft' || corner === 'topRight';
const isAtLeft = (corner: Corner): boolean => corner === 'topLeft' || corner === 'bottomLeft';

/** How far graphics keep from the picture's edges. */
export function marginsOf({ width, height }: Size): { side: number; top: number; bottom: number } {
  const side = even(Math.min(width, height) * INSET);
  return height > width
    ? { side, top: even(height * PORTRAIT_TOP), bottom: even(height * PORTRAIT_BOTTOM) }
    : { side, top: side, bottom: side };
}

/** The bar's height, and the most that half of it may be wide. */
function barOf(picture: Size): { bar: number; halfRoom: number } {
  const halfRoom = Math.floor(picture.width / 2) - marginsOf(picture).side;
  const share = picture.height > picture.width ? BAR.portrait : BAR.landscape;
  const wanted = Math.max(BAR.least, Math.min(picture.width, picture.height) * share);
  const most = Math.min(halfRoom / (BESIDE_NAME + NAME.least), picture.height / 4);
  return { bar: Math.max(2, even(Math.min(wanted, most))), halfRoom };
}

const tabHeightOf = (bar: number): number => even(Math.max(1, Math.round(TAB.height * bar)));

function boxIn(picture: Size, corner: Corner, width: number, bar: number): Box {
  const height = Math.min(bar + tabHeightOf(bar), even(picture.height));
  const [roomX, roomY] = [even(picture.width - width), even(picture.height - height)];
  const { side, top, bottom } = marginsOf(picture);
  const x = clamp(isAtLeft(corner) ? side : roomX - side, 0, roomX);
  return { x, y: clamp(isAtTop(corner) ? top : roomY - bottom, 0, roomY), width, height };
}

/** The board's box with the longest names, for other graphics to keep clear of. */
export function boardRoom(picture: Size, corner: Corner): Box {
  const { bar, halfRoom } = barOf(picture);
  const half = Math.min(halfRoom, Math.ceil((BESIDE_NAME + NAME.most) * bar));
  return boxIn(picture, corner, 2 * half, bar);
}

/** One bar, mirrored about the points: colour, name, serve, sets, points. The set hangs below it. */
export function layOutBoard(
  picture: Size,
  look: BoardTeams,
  measure: Measure,
  corner: Corner = 'topLeft',
): Board {
  const { bar, halfRoom } = barOf(picture);
  const px = (bars: number): number => Math.max(1, Math.round(bars * bar));

  const names = namesOf(look);
  const nameSize = NAME.size * bar;
  const beside = Object.values(CELL).reduce((sum, cell) => sum + px(cell), 0);
  const mostRoom = Math.max(1, Math.min(px(NAME.most), halfRoom - beside));
  const fitted = fitNames(names, mostRoom, nameSize, measure);
  const widths = fitted.flatMap(({ lines, fontSize }) =>
    lines.map((line) => measure(line, fontSize)),
  );
  const room = Math.min(mostRoom, 2 * Math.ceil(Math.max(px(NAME.least), ...widths) / 2));

  const half = Math.min(beside + room, Math.floor(picture.width / 2));
  const width = 2 * half;

  const nameX = px(CELL.colour) + px(CELL.margin);
  const setsX = nameX + room + px(CELL.serve);
  const pointsX = setsX + px(CELL.sets);

  function halfOf(team: Team, standing: Standing): Shape[] {
    const onLeft = team === standing.left;
    const cell = (from: number, span: number, top = 0, tall = bar): Box => ({
      x: onLeft ? from : width - from - span,
      y: top,
      width: span,
      height: tall,
    });
    const { lines, fontSize } = ofTeam(fitted, team);
    const leading = fontSize * NAME.leading;
    const name = lines.map((line, n): Words => {
      const box = cell(nameX, room, bar / 2 + (n - lines.length / 2) * leading, leading);
      return { ...words(box, line, fontSize, COLOURS.light), align: onLeft ? 'left' : 'right' };
    });
    const ball = px(BALL);
    const ballBox = cell(setsX - (px(CELL.serve) + ball) / 2, ball, (bar - ball) / 2, ball);
    const [sets, points] = [cell(setsX, px(CELL.sets)), cell(pointsX, px(CELL.points))];
    const scored = String(ofTeam(standing.points, team));
    return [
      block(cell(0, px(CELL.colour)), ofTeam(look.colours, team)),
      ...name,
      ...(standing.serving === team
        ? [{ kind: 'disc', ...ballBox, colour: COLOURS.ball } as const]
        : []),
      block(sets, COLOURS.sets),
      words(sets, String(ofTeam(standing.sets, team)), FIGURES.sets * bar, COLOURS.muted),
      block(points, COLOURS.light),
      words(points, scored, FIGURES.points * bar * Math.min(1, 2.3 / scored.length), COLOURS.dark),
    ];
  }

  const tab = { x: pointsX, y: bar, width: width - 2 * pointsX, height: tabHeightOf(bar) };
  return {
    box: boxIn(picture, corner, width, bar),
    shapesOf: (standing) => [
      block({ x: 0, y: 0, width, height: bar }, COLOURS.dark),
      ...halfOf(standing.left, standing),
      ...halfOf(opponentOf(standing.left), standing),
      block(tab, COLOURS.dark),
      words(tab, setLabelOf(standing), TAB.size * bar, COLOURS.muted),
    ],
  };
}
