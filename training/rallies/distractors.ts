import { STEP_MS } from '../../src/core/detection/types';
import { ASPECT } from '../../src/sim/camera';
import type { Dice } from '../../src/sim/dice';
import type { Ball, Scene } from './scene';

/** Other things that fly, or seem to. Each gives its balls at every step. */
type Distractor = (scenes: readonly Scene[], dice: Dice) => (Ball | undefined)[];

const STEP_S = STEP_MS / 1000;
/** A ball falls by this many of its radii a second squared. */
const FALL_IN_RADII = 93;

/** Another game, further off: the same ball at another time, smaller and elsewhere. */
const otherGame: Distractor = (scenes, dice) => {
  const [scale, x, y] = [dice.between(0.2, 0.6), dice.between(0.1, 0.9), dice.between(0.05, 0.5)];
  const lag = Math.floor(scenes.length * dice.between(0.2, 0.8));
  return scenes.map((_, step) => {
    const ball = scenes[(step + lag) % scenes.length]!.balls[0];
    return (
      ball && {
        x: x + (ball.x - 0.5) * scale,
        y: y + (ball.y - 0.45) * scale,
        radius: ball.radius * scale,
      }
    );
  });
};

/** Somebody beside the court bounces or juggles a spare ball, on and off. */
const spareBall: Distractor = (scenes, dice) => {
  const radius = dice.logNormal(0.0035, 0.4);
  const home = { x: dice.between(0.05, 0.95), y: dice.between(0.25, 0.75) };
  const [usualS, restS] = [dice.between(0.5, 1.1), dice.between(3, 30)];
  const balls = new Array<Ball | undefined>(scenes.length).fill(undefined);
  let x = home.x;
  for (let timeS = dice.between(0, restS); timeS < scenes.length * STEP_S;) {
    const flightS = dice.logNormal(usualS, 0.15);
    const drift = 8 * radius * dice.normal() - 0.3 * (x - home.x);
    for (let step = Math.ceil(timeS / STEP_S); step * STEP_S < timeS + flightS; step++) {
      const elapsedS = step * STEP_S - timeS;
      const height = (FALL_IN_RADII * radius * ASPECT * elapsedS * (flightS - elapsedS)) / 2;
      balls[step] = { x: x + (drift * elapsedS) / flightS, y: home.y - height, radius };
    }
    x += drift;
    timeS += flightS + (dice.chance(0.15) ? dice.between(0, 2 * restS) : 0);
  }
  return balls;
};

/** The ball's shadow or its reflection in the floor, seen now and then. */
const shadow: Distractor = (scenes, dice) => {
  const [floor, squash] = [dice.between(0.5, 0.8), dice.between(-0.3, 0.5)];
  let isSeen = false;
  return scenes.map(({ balls: [ball] }) => {
    if (dice.chance(isSeen ? 0.1 : 0.03)) isSeen = !isSeen;
    if (!ball || !isSeen) return undefined;
    return { x: ball.x + 0.02, y: floor + squash * (ball.y - floor), radius: 0.6 * ball.radius };
  });
};

/** Lamps, hands and heads that pass for a ball for a moment, and drift or bob as they do. */
const phantoms: Distractor = (scenes, dice) => {
  const balls = new Array<Ball | undefined>(scenes.length).fill(undefined);
  const haunts = [0, 1, 2].map(() => ({ x: dice.next(), y: dice.between(0.05, 0.8) }));
  const perSecond = 0.02 + 0.5 * dice.next() ** 2;
  for (let step = 0; step < scenes.length; step++) {
    if (!dice.chance(perSecond * STEP_S)) continue;
    const { x, y } = dice.chance(0.6) ? dice.pick(haunts) : { x: dice.next(), y: dice.next() };
    const lengthS = Math.min(4, dice.logNormal(0.7, 0.6));
    const [vx, vy] = [dice.logNormal(0.03, 0.9), dice.logNormal(0.04, 1)].map(
      (speed) => speed * dice.normal(),
    );
    const fall = (dice.between(-0.3, 1) * dice.next() * 0.6) / Math.max(0.5, lengthS) ** 1.5;
    const [radius, score] = [dice.logNormal(0.0048, 0.3), dice.between(0.2, 0.95)];
    const wobble = 0.01 * dice.next() ** 2;
    for (let timeS = -lengthS / 2; timeS < lengthS / 2; timeS += STEP_S) {
      const down = vy! * timeS + (fall * timeS * timeS) / 2 + wobble * dice.normal();
      balls[step++] = { x: x + vx! * timeS, y: y + down, radius, score };
    }
  }
  return balls;
};

/** Each kind, and the share of recordings that have it. */
const KINDS: readonly (readonly [Distractor, number])[] = [
  [spareBall, 0.3],
  [spareBall, 0.08],
  [shadow, 0.15],
  [phantoms, 0.7],
  [phantoms, 0.2],
];

/** A recording with no play gets no other game, which nothing could tell from its own. */
export function withDistractors(scenes: readonly Scene[], hasPlay: boolean, dice: Dice): Scene[] {
  const games = hasPlay && dice.chance(0.22) ? dice.pick([1, 1, 2, 3]) : 0;
  const others = [
    ...Array.from({ length: games }, () => otherGame),
    ...KINDS.filter(([, share]) => dice.chance(share)).map(([kind]) => kind),
  ].map((kind) => kind(scenes, dice));
  return scenes.map(({ balls, people }, step) => ({
    people,
    balls: [...balls, ...others.flatMap((other) => other[step] ?? [])],
  }));
}
