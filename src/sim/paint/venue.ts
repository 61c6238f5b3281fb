import { cornersOf, courtsOf } from '../court';
import { Dice } from '../dice';
import type { Scenario } from '../scenario';
import { atHeight, floorDistance, plus, towards, vector, type Vector } from '../vector';
import { css, shade } from './colour';
import type { Easel } from './easel';
import { paintLines } from './markings';
import { CLOTHES, HAIRS, SKINS, type Palette } from './palette';

const WALL_HEIGHT = 9;
const ROWS = 4;
/** The stands are out of the court's light, so that players show against them. */
const STAND_LIGHT = 0.62;
const [ROW_DEPTH, ROW_RISE] = [0.75, 0.42];

interface Job {
  readonly easel: Easel;
  readonly scenario: Scenario;
  readonly palette: Palette;
  readonly dice: Dice;
}

/** One edge of the grounds. */
interface Edge {
  readonly from: Vector;
  readonly along: Vector;
  /** One metre towards the courts. */
  readonly inward: Vector;
  readonly length: number;
}

const up = (metres: number): Vector => vector(0, 0, metres);
const pointOn = (edge: Edge, metres: number): Vector =>
  plus(edge.from, edge.along, metres / edge.length);

function edgeBetween(from: Vector, to: Vector): Edge {
  const [along, length] = [plus(to, from, -1), floorDistance(from, to)];
  return { from, along, length, inward: vector(-along.y / length, along.x / length) };
}

/** Everything that lies behind the players: floor, lines, walls or trees, and spectators. */
export function paintVenue(easel: Easel, scenario: Scenario, palette: Palette): void {
  const job = { easel, scenario, palette, dice: new Dice(scenario.seed, 'venue') };
  const courts = courtsOf(scenario);
  const { eye } = easel.camera;
  const low = vector(Math.min(-17, eye.x - 1), Math.min(-12, eye.y - 1));
  const high = vector(17, courts[courts.length - 1]!.centreY + 12);
  const corners = [low, vector(high.x, low.y), high, vector(low.x, high.y)];
  const edges = corners.map((corner, index) => edgeBetween(corner, corners[(index + 1) % 4]!));
  const indoors = scenario.venue === 'hall';

  if (indoors) {
    easel.wash(css(shade(palette.wall, 0.35)), css(shade(palette.wall, 0.6)));
    easel.polygon(corners, palette.floor);
  } else {
    easel.wash(css(shade(palette.wall, 0.9)), css(shade(palette.wall, 1.5)));
    easel.panel(vector(-200, -200), vector(400, 0), vector(0, 400), palette.floor);
  }
  for (const court of courts) easel.polygon(cornersOf(court), palette.court);
  (indoors ? paintHallFloor : paintGround)(job, low, high);
  for (const court of courts) paintLines(easel, court, scenario, palette);
  for (const edge of edges) (indoors ? paintWall : paintTreeLine)(job, edge);
  if (indoors) paintLamps(job, low, high);
  if (indoors || scenario.crowd) for (const edge of [edges[1]!, edges[2]!]) paintStand(job, edge);
}

function paintHallFloor({ easel, palette, dice }: Job, low: Vector, high: Vector): void {
  const plank = 0.25;
  for (let y = low.y; palette.wooden && y < high.y; y += plank) {
    for (let x = low.x; x < high.x;) {
      const length = Math.min(high.x - x, dice.between(1.5, 4));
      const tone = dice.pick([0x6b3d12, 0xfff0d0]);
      easel.panel(vector(x, y), vector(length, 0), vector(0, plank), tone, dice.between(0, 0.13));
      x += length;
    }
  }
  for (const x of [-7, 0, 7]) {
    for (const y of [-5.5, 0, 5.5]) easel.blot(vector(x, y), 3.2, 0.3, 0xfff6e0, 0.15);
  }
}

function paintGround({ easel, palette, dice }: Job, low: Vector, high: Vector): void {
  for (let count = 0; count < 7000; count++) {
    const place = vector(dice.between(low.x, high.x), dice.between(low.y, high.y));
    easel.blot(place, dice.between(0.06, 0.22), 0.2, shade(palette.floor, dice.between(0.8, 1.1)));
  }
}

function paintWall({ easel, palette, dice }: Job, edge: Edge): void {
  const { wall, trim, kits } = palette;
  const light = edge.inward.x === 0 ? 0.86 : 1;
  easel.panel(edge.from, edge.along, up(WALL_HEIGHT), shade(wall, light));
  easel.panel(edge.from, edge.along, up(2), shade(trim, 0.8 * light));
  easel.panel(atHeight(edge.from, 3.5), edge.along, up(0.14), shade(trim, light));
  const across = (metres: number): Vector => plus(vector(0, 0), edge.along, metres / edge.length);
  const bay = edge.length / Math.round(edge.length / 4);
  for (let metres = 0; metres < edge.length - 1; metres += bay) {
    const at = (offset: number, height: number): Vector =>
      atHeight(pointOn(edge, metres + offset), height);
    easel.panel(at(0, 2), across(0.3), up(WALL_HEIGHT - 2), shade(wall, 0.78 * light));
    for (let pane = 0; pane < 4; pane++) {
      easel.panel(at(0.7 + pane * 0.74, 7.1), across(0.66), up(1.2), 0xcfe0ec, 0.75);
    }
    const [left, right] = [bay / 2 - 0.4, bay / 2 + 0.7];
    const tip = at((left + right) / 2, 4.4);
    const pennant = [at(left, 6.5), at(right, 6.5), at(right, 4.9), tip, at(left, 4.9)];
    easel.polygon(pennant, shade(dice.pick([trim, kits.B.shirt, 0xd8b060]), 0.8 * light));
    for (const height of [6.2, 5.2])
      easel.panel(at(left, height), across(1.1), up(0.09), 0xf1ddb8, 0.7);
  }
}

function paintLamps({ easel }: Job, low: Vector, high: Vector): void {
  for (let x = low.x + 3; x < high.x; x += 5) {
    for (let y = low.y + 3; y < high.y; y += 6) {
      easel.blot(vector(x, y, WALL_HEIGHT - 0.3), 0.9, 0.8, 0xffffff, 0.4);
      easel.blot(vector(x, y, WALL_HEIGHT - 0.3), 0.2, 0.6, 0xffffff);
    }
  }
}

function paintTreeLine({ easel, palette, dice }: Job, edge: Edge): void {
  const leaf = shade(0x35572f, 0.25 + (palette.wall & 255) / 255);
  for (let count = 0; count < edge.length * 12; count++) {
    const metres = dice.between(-8, edge.length + 8);
    const top = 3.5 + 2.5 * Math.sin(metres / 2.3) * Math.sin(metres / 5.1);
    const place = atHeight(plus(pointOn(edge, metres), edge.inward, -8), dice.between(0.4, top));
    easel.blot(place, dice.between(0.3, 0.9), 0.9, shade(leaf, dice.between(0.6, 1.25)));
  }
  easel.panel(edge.from, edge.along, up(1), palette.trim);
}

/** Bleachers, painted from the back row to the front. */
function paintStand(job: Job, edge: Edge): void {
  const { easel, scenario, dice } = job;
  const clear = ROWS * ROW_DEPTH + 0.5;
  const [first, last] = [pointOn(edge, clear), pointOn(edge, edge.length - clear)];
  const along = plus(last, first, -1);
  const seats = Math.floor((edge.length - 2 * clear) / 0.62);
  for (let row = ROWS; row >= 1; row--) {
    const front = plus(first, edge.inward, (ROWS + 1 - row) * ROW_DEPTH);
    const bench = atHeight(front, row * ROW_RISE);
    const depth = plus(vector(0, 0), edge.inward, -ROW_DEPTH);
    for (const end of [front, plus(front, along)]) easel.panel(end, depth, up(bench.z), 0x3a2a1c);
    easel.panel(bench, along, depth, 0x5e452a);
    easel.panel(front, along, up(bench.z), 0x4a3522);
    easel.panel(bench, along, up(-0.07), 0x6b5030);
    if (!scenario.crowd || scenario.activity === 'empty') continue;
    for (let seat = 0; seat < seats; seat++) {
      const place = towards(bench, plus(bench, along), (seat + 0.5 + dice.within(0.2)) / seats);
      if (dice.chance(0.55)) paintSpectator(job, plus(place, edge.inward, -0.2), edge.inward);
    }
  }
}

function paintSpectator({ easel, dice }: Job, seat: Vector, ahead: Vector): void {
  const [shirt, skin] = [
    shade(dice.pick(CLOTHES), STAND_LIGHT),
    shade(dice.pick(SKINS), STAND_LIGHT),
  ];
  const chest = plus(plus(seat, up(dice.between(0.36, 0.46))), ahead, dice.between(0, 0.15));
  const sideways = vector(ahead.y, -ahead.x);
  easel.line(plus(seat, up(0.16)), chest, 0.34, shirt, 'round');
  for (const side of [-1, 1]) {
    const hip = plus(plus(seat, up(0.06)), sideways, side * 0.1);
    const knee = plus(hip, ahead, 0.38);
    easel.line(hip, knee, 0.16, 0x333c50, 'round');
    easel.line(knee, plus(knee, up(-0.42)), 0.12, 0x303748, 'round');
    const elbow = plus(plus(seat, up(0.2)), sideways, side * 0.22);
    easel.line(
      plus(plus(chest, up(0.06)), sideways, side * 0.17),
      elbow,
      0.1,
      shade(shirt, 0.85),
      'round',
    );
    easel.line(elbow, plus(knee, up(0.08)), 0.07, skin, 'round');
  }
  easel.blot(plus(chest, up(0.31)), 0.11, 1.05, dice.pick(HAIRS));
  easel.blot(plus(plus(chest, up(0.27)), ahead, 0.03), 0.088, 1.1, skin);
}
