import { clamp } from '../../core/maths';
import { BALL_RADIUS, facingNet, otherHalf, placeIn } from '../court';
import { atHeight, bearing, floorDistance, heading, plus, vector, type Vector } from '../vector';
import type { Actor } from './actor';
import { GRAVITY, handsOf } from './ball';
import {
  homeOf,
  nearest,
  scatter,
  serverOf,
  strike,
  whistle,
  type Side,
  type Stage,
} from './stage';

/** Of the logarithm of gaps under 45 s: 0.29 in 1,405 indoor gaps and 0.39 in 514 on the beach. */
const GAP_SPREAD = 0.33;
/** The share of its speed that a ball keeps in a bounce. */
const BOUNCINESS = { hall: 0.58, grass: 0.4, sand: 0.18 };
const STILL_S = 1.2;

/** Everything from a dead ball until `winner`'s server is about to toss. */
export function playGap(stage: Stage, winner: Side, changeEnds: boolean): void {
  const { scenario, dice, ball, cues, court, sides } = stage;
  const deadS = ball.timeS;
  let tossS = deadS + dice.logNormal(scenario.gapMedianMs / 1000, GAP_SPREAD);
  whistle(stage, deadS + dice.between(0.15, 0.5), dice.between(0.2, 0.6));
  cues.push({ kind: 'cheer', timeS: deadS + 0.2, strength: dice.between(0.3, 1) });
  for (const player of winner.players) {
    if (dice.chance(0.5)) player.perform('cheer', deadS + 0.8, deadS + dice.between(0.9, 1.6));
  }
  bounceAway(stage);

  let freeS = deadS + 0.5;
  for (const side of sides) {
    if (!dice.chance(side === winner ? 0.9 : 0.55)) continue;
    huddle(stage, side, placeIn(court, side.half, 0.45, dice.within(0.2)), deadS + 0.4);
    freeS = deadS + 3.8;
  }
  if (dice.chance(scenario.timeOutShare)) {
    whistle(stage, freeS + 2, 1);
    for (const side of sides)
      huddle(stage, side, placeIn(court, side.half, 0.6, side.half * 1.4), freeS + 2);
    const breakS = dice.between(35, 60);
    ball.rest(freeS + breakS);
    freeS += breakS;
    tossS += breakS;
  }
  if (changeEnds) for (const side of sides) side.half = otherHalf(side.half);
  prepareServe(stage, winner, freeS, tossS);
}

/** From `freeS`, players take their places and the ball goes to the server, by `tossS` if it can. */
export function prepareServe(stage: Stage, serving: Side, freeS: number, tossS: number): void {
  const { dice, ball, court } = stage;
  const server = serverOf(serving);
  const everyone = stage.sides.flatMap(({ players }) => players);
  let fetcher = ball.place.z > 1 ? server : nearest(everyone, ball.place, ball.timeS);
  let pickedUpS = ball.place.z > 1 ? freeS : fetch(stage, fetcher);
  while (fetcher !== server && isPlayful(stage, 0.6)) {
    fetcher = toyWithBall(stage, fetcher, pickedUpS + dice.between(0.5, 2));
    pickedUpS = ball.timeS;
  }
  const spot = placeIn(court, serving.half, dice.between(1.1, 1.17), dice.within(0.75));
  const leavesS = fetcher === server ? pickedUpS + 0.4 : freeS;
  const atSpotS = server.walk(spot, leavesS, facingNet(serving.half), 1.9);
  if (fetcher !== server)
    throwBack(stage, fetcher, server, Math.max(pickedUpS + 0.7, atSpotS - 2.5));

  let readyS = Math.max(atSpotS, ball.timeS + 0.4);
  for (const side of stage.sides) {
    for (const player of side.players.filter((other) => other !== server)) {
      const startS = player === fetcher ? ball.timeS - 0.6 : freeS + dice.between(0, 1.2);
      const home = scatter(stage, homeOf(stage, side, player), 0.45);
      const speed = player === fetcher ? 2.6 : dice.between(1.2, 1.7);
      readyS = Math.max(readyS, player.walk(home, startS, facingNet(side.half), speed) - STILL_S);
    }
  }
  dribble(stage, server, readyS, tossS - STILL_S);
  ball.carry(server, Math.max(tossS, ball.timeS + STILL_S));
  whistle(stage, ball.timeS - dice.between(0.8, 3), dice.between(0.4, 0.9));
}

const isPlayful = ({ scenario, dice }: Stage, share: number): boolean =>
  scenario.playfulness > 0 && dice.chance(share * scenario.playfulness);

/** Bounces the ball, tosses it up, or throws it to someone else. Returns who then holds it. */
function toyWithBall(stage: Stage, holder: Actor, startS: number): Actor {
  const { ball, dice, sides } = stage;
  const game = dice.pick(['dribble', 'toss', 'throw', 'throw'] as const);
  if (game === 'throw') {
    const others = sides.flatMap(({ players }) => players).filter((player) => player !== holder);
    const catcher = dice.pick(others);
    throwBack(stage, holder, catcher, startS);
    return catcher;
  }
  ball.carry(holder, startS);
  if (game === 'dribble') {
    dribble(stage, holder, startS, startS + dice.between(1.5, 4));
    return holder;
  }
  for (let left = dice.pick([1, 1, 2, 3]); left > 0; left--) {
    const flightS = dice.between(0.5, 1.1);
    ball.fly(handsOf(holder, ball.timeS + flightS), flightS);
    ball.carry(holder, ball.timeS + dice.between(0.1, 1));
  }
  return holder;
}

function huddle(stage: Stage, { players }: Side, centre: Vector, startS: number): void {
  const first = bearing(centre, players[0]!.at(startS).place);
  players.forEach((player, index) => {
    const angle = first + (2 * Math.PI * index) / players.length;
    const place = plus(centre, heading(angle), 0.35 + 0.08 * players.length);
    player.walk(place, startS + stage.dice.between(0, 0.6), angle + Math.PI, 1.6);
  });
}

/** The dead ball bounces lower each time and rolls to a stop in the free zone. */
function bounceAway(stage: Stage): void {
  const { ball, court, scenario } = stage;
  const keeps = BOUNCINESS[scenario.venue] * scenario.bounciness;
  const ahead = (seconds: number): Vector => {
    const { x, y } = plus(ball.place, ball.velocity, seconds);
    const [length, width] = [court.halfLength + 2.5, court.halfWidth + 2];
    const across = clamp(y, court.centreY - width, court.centreY + width);
    return vector(clamp(x, -length, length), across, BALL_RADIUS);
  };
  strike(stage, 'bounce', 1.5 * keeps);
  for (let rise = -ball.velocity.z * keeps; rise > 1.6; rise *= keeps) {
    const flightS = (2 * rise) / GRAVITY;
    ball.fly(ahead(flightS * keeps * 0.6), flightS);
    strike(stage, 'bounce', Math.min(1, rise / 6));
  }
  ball.roll(ahead(keeps * 0.6), 1.5 * keeps);
}

/** Returns the time at which the ball leaves the floor. */
function fetch({ ball }: Stage, fetcher: Actor): number {
  const startS = ball.timeS - 1;
  const facing = bearing(fetcher.at(startS).place, ball.place);
  const stand = atHeight(plus(ball.place, heading(facing), -0.45), 0);
  ball.rest(fetcher.walk(stand, startS, facing, 2.2));
  fetcher.perform('stoop', ball.timeS - 0.1, ball.timeS);
  return ball.timeS;
}

/** Lobbed, bounced or rolled to the catcher. A lob across the net looks much like a serve. */
function throwBack(stage: Stage, thrower: Actor, catcher: Actor, throwS: number): void {
  const { ball, dice } = stage;
  const { place } = thrower.at(ball.timeS);
  const distance = floorDistance(place, catcher.at(throwS + 2).place);
  thrower.run(place, ball.timeS, ball.timeS + 0.6, bearing(place, catcher.at(throwS + 2).place));
  ball.carry(thrower, throwS);
  const style = dice.pick(['lob', 'lob', 'bounce', 'roll'] as const);
  const isFirm = stage.scenario.venue === 'hall' && distance > 4;
  if (style === 'roll' && isFirm) {
    thrower.perform('stoop', throwS + 0.2);
    ball.fly(atHeight(plus(ball.place, heading(thrower.at(throwS).facing)), BALL_RADIUS), 0.35);
    const rollS = 0.6 + distance / 6;
    ball.roll(atHeight(handsOf(catcher, ball.timeS + rollS), BALL_RADIUS), rollS);
    catcher.perform('stoop', ball.timeS);
    return;
  }
  thrower.perform('toss', throwS + 0.15);
  const flatS = 0.7 + distance / 18;
  const overNetS = ball.timeToClear(handsOf(catcher, throwS + 2), flatS);
  // From close to the net, people throw under it.
  const flightS = overNetS < 1.9 ? overNetS : flatS;
  if (style === 'bounce' && isFirm) {
    const hands = handsOf(catcher, throwS + flightS + 0.7);
    const short = plus(hands, heading(bearing(hands, place)), distance / 5);
    ball.fly(atHeight(short, BALL_RADIUS), flightS);
    strike(stage, 'bounce', 0.6);
    ball.fly(hands, 0.7);
  } else {
    ball.fly(handsOf(catcher, throwS + flightS), flightS);
  }
}

/** The server's ritual: bounces on a hard floor, little tosses elsewhere, as many as fit. */
function dribble(stage: Stage, server: Actor, fromS: number, untilS: number): void {
  const { ball, dice, scenario } = stage;
  const eachS = 0.75;
  const count = Math.min(dice.pick([0, 1, 2, 3, 4, 5]), Math.floor((untilS - fromS) / eachS));
  ball.carry(server, Math.max(fromS, untilS - Math.max(0, count) * eachS));
  for (let done = 0; done < count; done++) {
    const hands = ball.place;
    if (scenario.venue === 'hall') {
      ball.fly(atHeight(hands, BALL_RADIUS), 0.24);
      strike(stage, 'bounce', 0.5);
      ball.fly(hands, 0.32);
    } else {
      ball.fly(hands, 0.56);
    }
    ball.carry(server, ball.timeS + eachS - 0.56);
  }
}
