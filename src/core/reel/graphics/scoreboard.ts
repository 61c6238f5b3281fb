import type { Box, Size } from '../../geometry';
import type { Standing } from '../../score/standing';
import { namesOf, ofTeam, opponentOf, type Pair, type Team } from '../../score/state';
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

/**
 * One bar, mirrored about the points: colour, name, serve, sets, points. It sits at the top left,
 * clear of the court and of the ball's highest flights; on an upright picture, at the top centre.
 */
export function layOutBoard(picture: Size, look: BoardTeams, measure: Measure): Board {
  const portrait = picture.height > picture.width;
  const shortSide = Math.min(picture.width, picture.height);
  const inset = even(shortSide * INSET);
  const halfRoom = Math.floor(picture.width / 2) - inset;
  const wanted = Math.max(BAR.least, shortSide * (portrait ? BAR.portrait : BAR.landscape));
  const most = Math.min(halfRoom / (BESIDE_NAME + NAME.least), picture.height / 4);
  const bar = Math.max(2, even(Math.min(wanted, most)));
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
  const tabHeight = even(px(TAB.height));
  const [width, height] = [2 * half, Math.min(bar + tabHeight, even(picture.height))];
  const x = portrait
    ? even((picture.width - width) / 2)
    : Math.min(inset, even(picture.width - width));
  const y = Math.min(
    portrait ? even(picture.height * PORTRAIT_TOP) : inset,
    even(picture.height - height),
  );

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

  const tab = { x: pointsX, y: bar, width: width - 2 * pointsX, height: tabHeight };
  return {
    box: { x, y, width, height },
    shapesOf: (standing) => [
      block({ x: 0, y: 0, width, height: bar }, COLOURS.dark),
      ...halfOf(standing.left, standing),
      ...halfOf(opponentOf(standing.left), standing),
      block(tab, COLOURS.dark),
      words(tab, `SET ${standing.setNumber}`, TAB.size * bar, COLOURS.muted),
    ],
  };
}
