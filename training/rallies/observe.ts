import {
  pixelSize,
  type Candidate,
  type Sightings,
} from '../../src/core/detection/ball-candidates';
import { BEAT_STEPS, type Stretch } from '../../src/core/detection/footage';
import { GRID_CELLS, GRID_COLUMNS, GRID_ROWS } from '../../src/core/detection/rows';
import { STEP_MS } from '../../src/core/detection/types';
import type { Area } from '../../src/core/project';
import { clamp } from '../../src/core/span';
import { sceneAt, type Scene, type SimulatedMatch } from '../../src/sim';
import { ASPECT } from '../../src/sim/camera';
import type { Dice } from '../../src/sim/dice';

/**
 * Painting a match and running the graphs on it is a thousand times slower than scripting it. So
 * training reads the script through a made-up detector, whose faults are drawn anew for each match.
 */
interface Detector {
  /** A tighter or wider lens, aimed a little off. */
  readonly zoom: number;
  readonly aimX: number;
  readonly aimY: number;
  readonly mirrored: boolean;
  readonly noisePixels: number;
  readonly radiusGain: number;
  /** How much of a change in the ball's size the detector reports. */
  readonly radiusResponse: number;
  /** The share of a step's travel by which a moving ball looks larger. */
  readonly blur: number;
  readonly missShare: number;
  /** The chance of missing a ball in front of, or behind, a person. */
  readonly missAtPeople: number;
  /** The chance of missing a ball below the players' heads, where the background is busy. */
  readonly missLow: number;
  /** Balls of a larger radius in pixels, or faster in pixels a step, are mostly missed. */
  readonly largestRadius: number;
  readonly fastest: number;
  readonly blackoutsPerSecond: number;
  readonly headsPerSecond: number;
  readonly specksPerStep: number;
}

function drawDetector(dice: Dice, mirrored: boolean): Detector {
  const fault = (most: number): number => most * dice.next() ** 2;
  return {
    zoom: dice.between(0.7, 1.2),
    aimX: dice.within(0.06),
    aimY: dice.within(0.08),
    mirrored,
    noisePixels: dice.between(0.2, 0.9),
    radiusGain: dice.logNormal(1.05, 0.15),
    radiusResponse: dice.between(0.4, 1),
    blur: fault(0.08),
    missShare: 0.01 + fault(0.15),
    missAtPeople: dice.between(0.2, 0.9),
    missLow: fault(0.9),
    largestRadius: dice.between(6, 14),
    fastest: dice.between(30, 80),
    blackoutsPerSecond: fault(0.1),
    headsPerSecond: fault(1.2),
    specksPerStep: fault(1.5),
  };
}

function throughLens({ balls, people }: Scene, { zoom, aimX, aimY, mirrored }: Detector): Scene {
  const across = (x: number): number => 0.5 + (x - 0.5 + aimX) * zoom * (mirrored ? -1 : 1);
  const down = (y: number): number => 0.4 + (y - 0.4 + aimY) * zoom;
  return {
    balls: balls.map((ball) => {
      const [x, y] = [across(ball.x), down(ball.y)];
      return {
        ...ball,
        x,
        y,
        radius: ball.radius * zoom,
        visible: x > 0 && x < 1 && y > 0 && y < 1,
      };
    }),
    people: people.map(({ x, y, width, height, court }) => ({
      x: across(mirrored ? x + width : x),
      y: down(y),
      width: width * zoom,
      height: height * zoom,
      court,
    })),
  };
}

/** Another game, further off or at the side: the same ball at another time, smaller and elsewhere. */
function withStrayBall(scenes: readonly Scene[], dice: Dice): Scene[] {
  const [scale, x, y] = [dice.between(0.25, 0.65), dice.between(0.1, 0.9), dice.between(0.1, 0.5)];
  const lag = Math.floor(scenes.length * dice.between(0.3, 0.7));
  return scenes.map((scene, step) => {
    const ball = scenes[(step + lag) % scenes.length]!.balls[0];
    if (!ball) return scene;
    const place = { x: x + (ball.x - 0.5) * scale, y: y + (ball.y - 0.45) * scale };
    return {
      ...scene,
      balls: [...scene.balls, { ...ball, ...place, radius: ball.radius * scale }],
    };
  });
}

const holds = (box: Area, x: number, y: number): boolean =>
  x > box.x && x < box.x + box.width && y > box.y && y < box.y + box.height;

const USUAL_RADIUS = 0.006;
const PIXELS = pixelSize(ASPECT);

function sight(scenes: readonly Scene[], detector: Detector, dice: Dice): Candidate[] {
  const candidates: Candidate[] = [];
  let [blindUntil, sizeDrift] = [0, 0];
  let mistaken = { person: 0, until: 0, score: 0, depth: 0 };
  const stepsIn = (seconds: number): number => (seconds * 1000) / STEP_MS;
  scenes.forEach(({ balls, people }, step) => {
    const add = (x: number, y: number, radius: number, score: number, noise: number): void => {
      candidates.push({
        step,
        x: x + (dice.normal() * noise) / PIXELS.width,
        y: y + (dice.normal() * noise) / PIXELS.height,
        radius: dice.logNormal(
          USUAL_RADIUS * (radius / USUAL_RADIUS) ** detector.radiusResponse * detector.radiusGain,
          0.15,
        ),
        score,
      });
    };
    if (dice.chance(detector.blackoutsPerSecond / stepsIn(1))) {
      blindUntil = step + stepsIn(dice.logNormal(0.8, 0.6));
    }
    sizeDrift = 0.93 * sizeDrift + 0.37 * dice.normal();
    const headsY = people.reduce((sum, { y }) => sum + clamp(y, 0, 1), 0) / (people.length || 1);
    balls.forEach(({ x, y, radius, visible }, index) => {
      const before = scenes[step - 1]?.balls[index] ?? { x, y };
      const speed = Math.hypot((x - before.x) * PIXELS.width, (y - before.y) * PIXELS.height);
      const size = radius * PIXELS.width;
      const isMissed =
        !visible ||
        step < blindUntil ||
        dice.chance(detector.missShare) ||
        (speed < 1 && dice.chance(0.7)) ||
        ((size < 1 || size > detector.largestRadius || speed > detector.fastest) &&
          dice.chance(0.7)) ||
        (y > headsY && dice.chance(detector.missLow)) ||
        (people.some((box) => holds(box, x, y)) && dice.chance(detector.missAtPeople));
      const blurred =
        (radius + (detector.blur * speed) / PIXELS.width) * Math.exp(0.15 * sizeDrift);
      if (!isMissed) add(x, y, blurred, 1 - 0.7 * dice.next() ** 3, detector.noisePixels);
    });

    if (dice.chance(detector.headsPerSecond / stepsIn(1))) {
      const until = step + stepsIn(dice.logNormal(0.5, 0.6));
      const person = Math.floor(dice.next() * people.length);
      mistaken = {
        person,
        until,
        score: dice.between(0.15, 0.8),
        depth: dice.pick([0.05, 0.05, 0.5, 0.95]),
      };
    }
    const box = step < mistaken.until ? people[mistaken.person] : undefined;
    if (box) {
      const [x, y] = [box.x + box.width / 2, box.y + box.height * mistaken.depth];
      add(x, y, box.width / 6, mistaken.score * dice.between(0.6, 1.2), 1.2);
    }
    for (let left = detector.specksPerStep; dice.chance(left); left--) {
      const near = people.length ? dice.pick(people) : { x: 0, y: 0, width: 1, height: 1 };
      const [x, y] = [near.x + near.width * dice.next(), near.y + near.height * dice.next()];
      add(x, y, 0.005, 0.05 + 0.5 * dice.next() ** 3, 0);
    }
  });
  return candidates.filter(({ x, y }) => x > 0 && x < 1 && y > 0 && y < 1);
}

/** Each person stirs the cells they stand in, by how far they moved since the step before. */
function stir(scenes: readonly Scene[], dice: Dice): Stretch['motionAt'] {
  const grid = new Float32Array(Math.ceil(scenes.length / BEAT_STEPS) * GRID_CELLS);
  const [fidget, crowd] = [dice.between(0.01, 0.12), 0.04 * dice.next() ** 2];
  let unrest = 0;
  for (let step = 0; step < scenes.length; step += BEAT_STEPS) {
    const first = (step / BEAT_STEPS) * GRID_CELLS;
    unrest = 0.93 * unrest + 0.37 * dice.normal();
    grid.fill((crowd * Math.exp(0.5 * unrest)) ** 2, first, first + GRID_CELLS);
    scenes[step]!.people.forEach((box, index) => {
      const was = scenes[step - 1]?.people[index] ?? box;
      const moved = Math.hypot(box.x - was.x, (box.y - was.y) / ASPECT) / box.width;
      const share = Math.min(0.5, moved + fidget * dice.next() * Math.exp(0.5 * unrest));
      const [left, right] = [box.x * GRID_COLUMNS, (box.x + box.width) * GRID_COLUMNS];
      const [top, bottom] = [box.y * GRID_ROWS, (box.y + box.height) * GRID_ROWS];
      for (let row = Math.max(0, Math.floor(top)); row < Math.min(GRID_ROWS, bottom); row++) {
        for (let at = Math.max(0, Math.floor(left)); at < Math.min(GRID_COLUMNS, right); at++) {
          const cover =
            (Math.min(at + 1, right) - Math.max(at, left)) *
            (Math.min(row + 1, bottom) - Math.max(row, top));
          grid[first + row * GRID_COLUMNS + at]! += share * cover;
        }
      }
    });
  }
  return (step, cell) => Math.sqrt(grid[Math.floor(step / BEAT_STEPS) * GRID_CELLS + cell]!);
}

/** What a faulty detector would report of the match at the given moments, one a step. */
export function observe(
  match: SimulatedMatch,
  timesMs: readonly number[],
  mirrored: boolean,
  dice: Dice,
): { sightings: Sightings; motionAt: Stretch['motionAt'] } {
  const detector = drawDetector(dice, mirrored);
  const scripted = timesMs.map((timeMs) => throughLens(sceneAt(match, timeMs), detector));
  const scenes = dice.chance(0.2) ? withStrayBall(scripted, dice) : scripted;
  return {
    sightings: {
      stepCount: scenes.length,
      aspect: ASPECT,
      candidates: sight(scenes, detector, dice),
    },
    motionAt: stir(scenes, dice),
  };
}
