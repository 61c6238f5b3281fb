import { BALL_RADIUS, facingNet, NET_HEIGHT, placeIn } from '../court';
import {
  atHeight,
  floorDistance,
  heading,
  mix,
  plus,
  towards,
  vector,
  type Vector,
} from '../vector';
import type { Actor } from './actor';
import {
  homeOf,
  nearest,
  opponentOf,
  scatter,
  serverOf,
  strike,
  type RallyKind,
  type Side,
  type Stage,
} from './stage';

/** Of the logarithm of rally lengths, alike in 1,518 indoor and 576 beach rallies. */
const LENGTH_SPREAD = 0.42;
const SERVE_S = 2.2;
const POSSESSION_S = 3.6;
const RUNNING_SPEED = 3.2;

/** The ball's height, and how far it is in front of the player, at each kind of touch. */
export const TOUCHES = {
  bump: { height: 1, ahead: 0.5 },
  set: { height: 2.1, ahead: 0.15 },
  spike: { height: 2.85, ahead: 0.25 },
  block: { height: 2.65, ahead: 0.25 },
} as const;

/** Plays from the toss, with the ball in the server's hands, until the ball is dead. */
export function playRally(stage: Stage, serving: Side): { kind: RallyKind; winner: Side } {
  const { scenario, dice, ball, sides } = stage;
  const startS = ball.timeS;
  const isShort = dice.chance(scenario.shortRallyShare);
  const kind = isShort ? dice.pick(['ace', 'fault'] as const) : 'played';
  const receiving = opponentOf(stage, serving);

  const isUnderhand = slips(stage, 0.3);
  (isUnderhand ? drop : toss)(stage, serverOf(serving));
  const flightS =
    isUnderhand || slips(stage, 0.3) ? dice.between(1.4, 2.4) : dice.between(0.9, 1.5);
  const winner =
    kind === 'played'
      ? exchange(stage, receiving, flightS)
      : (kind === 'ace' ? score : err)(stage, serving, flightS);
  for (const player of sides.flatMap(({ players }) => players)) {
    const isServer = player === serverOf(serving);
    player.perform('ready', startS + (isServer ? 2 : dice.between(-1.5, 0.3)), ball.timeS);
  }
  return { kind, winner };
}

/** Whether something happens that beginners do `share` of the time, and drilled teams never. */
const slips = ({ scenario, dice }: Stage, share: number): boolean =>
  scenario.scrappiness > 0 && dice.chance(share * scenario.scrappiness);

/** An underhand serve has next to no toss. */
function drop(stage: Stage, server: Actor): void {
  const { ball } = stage;
  ball.fly(atHeight(ball.place, TOUCHES.bump.height), 0.45);
  server.perform('bump', ball.timeS);
  strike(stage, 'hit', 0.6);
}

function toss(stage: Stage, server: Actor): void {
  const { ball, dice } = stage;
  const jumps = dice.chance(0.35);
  const durationS = jumps ? dice.between(1.1, 1.4) : dice.between(0.75, 0.95);
  const { place, facing } = server.at(ball.timeS);
  const stand = plus(place, heading(facing), jumps ? 1.1 : 0.3);
  server.perform('toss', ball.timeS + 0.25);
  server.run(stand, ball.timeS + 0.2, ball.timeS + durationS, facing);
  ball.fly(atHeight(plus(stand, heading(facing), 0.25), jumps ? 2.85 : 2.25), durationS);
  server.perform(jumps ? 'spike' : 'serve', ball.timeS);
  strike(stage, 'hit', jumps ? 1 : 0.8);
}

/** Pass, set and attack, by one side after the other. Returns the winner. */
function exchange(stage: Stage, receiving: Side, serveFlightS: number): Side {
  const { scenario, dice, court } = stage;
  const lengthS = dice.logNormal(scenario.rallyMedianMs / 1000, LENGTH_SPREAD);
  let possessions = Math.max(1, Math.round((lengthS - SERVE_S) / POSSESSION_S));
  let [side, flightS] = [receiving, serveFlightS];
  for (;;) {
    const others = (player: Actor): Actor[] => side.players.filter((other) => other !== player);
    const passer = send(stage, side, side.players, 'bump', backCourt(stage, side), flightS);
    if (slips(stage, 0.7)) {
      scramble(stage, side, passer);
      flightS = dice.between(1, 2);
      if (--possessions === 0) return (dice.chance(0.4) ? score : err)(stage, side, flightS);
      side = opponentOf(stage, side);
      continue;
    }
    const setAt = placeIn(court, side.half, dice.between(0.12, 0.35), dice.within(0.4));
    const setter = send(stage, side, others(passer), 'set', setAt, dice.between(1.3, 1.95));
    const hitAt = placeIn(court, side.half, dice.between(0.09, 0.18), dice.within(0.85));
    send(stage, side, others(setter), 'spike', hitAt, dice.between(0.95, 1.6));

    const defending = opponentOf(stage, side);
    const blockAt = jumpToBlock(stage, defending);
    flightS = dice.chance(0.55) ? dice.between(0.4, 0.6) : dice.between(0.9, 1.4);
    if (--possessions === 0) {
      if (blockAt && dice.chance(0.2)) return block(stage, defending, blockAt);
      return (dice.chance(0.7) ? score : err)(stage, side, flightS);
    }
    side = defending;
  }
}

/** After a poor pass, up to two more touches anywhere keep the ball up until it can be sent over. */
function scramble(stage: Stage, side: Side, passer: Actor): void {
  const { dice, court } = stage;
  let last = passer;
  for (let left = dice.pick([0, 1, 2, 2]); left > 0; left--) {
    const aim = placeIn(court, side.half, dice.between(0.1, 1), dice.within(1.3));
    const others = side.players.filter((player) => player !== last);
    last = send(stage, side, others, dice.pick(['bump', 'set']), aim, dice.between(0.6, 2.2));
  }
}

const backCourt = ({ court, dice }: Stage, { half }: Side): Vector =>
  placeIn(court, half, dice.between(0.45, 0.9), dice.within(0.85));

/** Flies the ball to the nearest of `players`, as close to `aim` as they can get in time. */
function send(
  stage: Stage,
  side: Side,
  players: readonly Actor[],
  touch: keyof typeof TOUCHES,
  aim: Vector,
  wantedS: number,
): Actor {
  const { ball } = stage;
  const startS = ball.timeS;
  const player = nearest(players, aim, startS);
  const from = player.at(startS).place;
  const stand = towards(
    from,
    aim,
    Math.min(1, (RUNNING_SPEED * wantedS) / floorDistance(from, aim)),
  );
  const facing = facingNet(side.half);
  const { height, ahead } = TOUCHES[touch];
  const contact = atHeight(plus(stand, heading(facing), ahead), height);
  const flightS = ball.timeToClear(contact, wantedS);

  followBall(stage, contact, flightS, player);
  player.run(stand, startS, startS + flightS, facing);
  ball.fly(contact, flightS);
  player.perform(touch, ball.timeS - 0.05, ball.timeS + 0.05);
  strike(stage, 'hit', { bump: 0.55, set: 0.2, spike: 1, block: 0.8 }[touch]);
  return player;
}

/** Everyone but `busy` shifts from their place in the formation towards where the ball will be. */
function followBall(stage: Stage, target: Vector, flightS: number, busy?: Actor): void {
  const { dice, ball, cues } = stage;
  for (const side of stage.sides) {
    for (const player of side.players.filter((other) => other !== busy)) {
      const home = homeOf(stage, side, player);
      const depth = mix(Math.abs(home.x), Math.abs(target.x), 0.15) + dice.within(0.6);
      const across = mix(home.y, target.y, 0.2) + dice.within(0.6);
      const wanted = vector(side.half * Math.max(0.7, depth), across);
      const startS = ball.timeS + dice.between(0.1, 0.3);
      const durationS = Math.max(0.6, flightS * dice.between(0.7, 1));
      const from = player.at(startS).place;
      const share = Math.min(1, (RUNNING_SPEED * durationS) / floorDistance(from, wanted));
      player.run(towards(from, wanted, share), startS, startS + durationS, facingNet(side.half));
      if (stage.scenario.venue === 'hall' && dice.chance(0.06)) {
        cues.push({ kind: 'squeak', timeS: startS, strength: dice.next() });
      }
    }
  }
}

/** Sends a defender up opposite the attack, if one is near enough. Returns where the hands are. */
function jumpToBlock({ ball }: Stage, { players, half }: Side): Vector | null {
  const stand = vector(half * 0.45, ball.place.y);
  const startS = ball.timeS - 0.9;
  const blocker = nearest(players, stand, startS);
  if (floorDistance(blocker.at(startS).place, stand) > 2.8) return null;
  blocker.run(stand, startS, ball.timeS - 0.05, facingNet(half));
  blocker.perform('block', ball.timeS, ball.timeS + 0.1);
  return vector(half * (0.45 - TOUCHES.block.ahead), stand.y, TOUCHES.block.height);
}

function block(stage: Stage, blocking: Side, hands: Vector): Side {
  const { ball, dice } = stage;
  ball.fly(hands, 0.1);
  strike(stage, 'hit', 0.8);
  const floor = vector(-blocking.half * dice.between(1.5, 3), hands.y + dice.within(1));
  ball.fly(atHeight(floor, BALL_RADIUS), dice.between(0.5, 0.7));
  return blocking;
}

/** The ball that `side` has just hit lands in, or flies off a defender's arms. */
function score(stage: Stage, side: Side, flightS: number): Side {
  const { ball, dice } = stage;
  const defending = opponentOf(stage, side);
  if (dice.chance(0.35)) {
    send(stage, defending, defending.players, 'bump', backCourt(stage, defending), flightS);
    const astray = plus(ball.place, vector(defending.half * 2.5, 0));
    land(stage, scatter(stage, astray, 2.4), dice.between(0.7, 1.3));
  } else {
    land(stage, backCourt(stage, defending), flightS);
  }
  return side;
}

/** The ball that `side` has just hit goes long, or into the net. */
function err(stage: Stage, side: Side, flightS: number): Side {
  const { ball, dice, court } = stage;
  const winner = opponentOf(stage, side);
  if (dice.chance(0.5)) {
    const long = placeIn(court, winner.half, dice.between(1.03, 1.2), dice.within(0.9));
    land(stage, long, flightS + 0.15);
    return winner;
  }
  const net = vector(side.half * BALL_RADIUS, ball.place.y, NET_HEIGHT - dice.between(0.1, 0.5));
  const toNetS = Math.max(0.12, floorDistance(ball.place, net) / dice.between(12, 16));
  followBall(stage, net, toNetS);
  ball.fly(net, toNetS);
  strike(stage, 'bounce', 0.3);
  ball.fly(vector(side.half * 0.7, net.y + dice.within(0.4), BALL_RADIUS), 0.62);
  return winner;
}

function land(stage: Stage, place: Vector, wantedS: number): void {
  const floor = atHeight(place, BALL_RADIUS);
  const flightS = stage.ball.timeToClear(floor, wantedS);
  followBall(stage, floor, flightS);
  stage.ball.fly(floor, flightS);
}
