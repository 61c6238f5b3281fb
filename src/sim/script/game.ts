import { facingNet, placeIn, refereeStand, type Court, type Half } from '../court';
import { Dice } from '../dice';
import type { Scenario } from '../scenario';
import { Actor } from './actor';
import { Ball, handsOf } from './ball';
import { playGap, prepareServe } from './gap';
import { playRally } from './rally';
import {
  FORMATIONS,
  serverOf,
  type RallyKind,
  type Side,
  type SoundCue,
  type Stage,
  type Team,
} from './stage';
import { warmUp } from './warm-up';

export interface ScriptedRally {
  readonly startS: number;
  readonly endS: number;
  readonly kind: RallyKind;
  readonly serving: { readonly team: Team; readonly half: Half };
  readonly winner: { readonly team: Team; readonly half: Half };
}

/** All that happens on one court. */
export interface Game {
  readonly court: Court;
  readonly actors: readonly Actor[];
  readonly balls: readonly Ball[];
  readonly cues: readonly SoundCue[];
  readonly rallies: readonly ScriptedRally[];
}

const AFTER_LAST_RALLY_S = 1;

export function scriptGame(scenario: Scenario, court: Court): Game {
  // A rehearsal shows how many rallies fit, so that the recording ends between two of them.
  const { rallies } = script(scenario, court, Infinity);
  const lastS = scenario.durationMs / 1000 - AFTER_LAST_RALLY_S;
  return script(scenario, court, rallies.filter(({ endS }) => endS <= lastS).length);
}

function script(scenario: Scenario, court: Court, rallyLimit: number): Game {
  if (scenario.activity === 'empty') return { court, actors: [], balls: [], cues: [], rallies: [] };
  const stage = setStage(scenario, court);
  const { sides, referee, cues } = stage;
  const actors = [...sides.flatMap(({ players }) => players), ...(referee ? [referee] : [])];
  if (scenario.activity === 'walking') {
    wander(stage);
    return { court, actors, balls: [], cues, rallies: [] };
  }
  const warmUpS = scenario.warmUpMs / 1000;
  const balls = warmUpS > 0 ? warmUp(stage, warmUpS) : [stage.ball];
  const freeS = warmUpS > 0 ? Math.max(...balls.map(({ timeS }) => timeS)) : stage.ball.timeS;
  prepareServe(stage, sides[0], freeS, warmUpS + stage.dice.between(4, 7));
  const rallies = playMatch(stage, rallyLimit);
  return { court, actors, balls, rallies, cues: cues.sort((a, b) => a.timeS - b.timeS) };
}

function setStage(scenario: Scenario, court: Court): Stage {
  const dice = new Dice(scenario.seed, `game ${court.centreY}`);
  const sideOf = (team: Team, half: Half): Side => ({
    team,
    half,
    players: FORMATIONS[scenario.venue].map(
      ([depth, across]) =>
        new Actor(team, dice.next(), placeIn(court, half, depth, across), facingNet(half)),
    ),
  });
  const [a, b] = [sideOf('A', -1), sideOf('B', 1)];
  const sides = dice.chance(0.5) ? ([a, b] as const) : ([b, a] as const);
  const referee = new Actor('referee', dice.next(), refereeStand(court), -Math.PI / 2);
  return {
    scenario,
    dice,
    court,
    sides,
    referee: scenario.referee ? referee : null,
    ball: new Ball(handsOf(serverOf(sides[0]), 0), -3),
    cues: [],
  };
}

function playMatch(stage: Stage, rallyLimit: number): ScriptedRally[] {
  const { ball, scenario } = stage;
  const rallies: ScriptedRally[] = [];
  let serving = stage.sides[0];
  const endS = scenario.durationMs / 1000;
  while (ball.timeS < endS && rallies.length < rallyLimit) {
    const startS = ball.timeS;
    const { kind, winner } = playRally(stage, serving);
    rallies.push({
      startS,
      endS: ball.timeS,
      kind,
      serving: { team: serving.team, half: serving.half },
      winner: { team: winner.team, half: winner.half },
    });
    // A team that wins the serve back rotates, so another player serves.
    if (winner !== serving) winner.players.unshift(winner.players.pop()!);
    serving = winner;
    playGap(stage, winner, rallies.length % (scenario.switchEvery ?? Infinity) === 0);
  }
  ball.carry(serverOf(serving), endS + 1);
  return rallies;
}

function wander({ scenario, sides, court, dice }: Stage): void {
  for (const player of sides.flatMap(({ players }) => players)) {
    for (let timeS = dice.between(-5, 3); timeS < scenario.durationMs / 1000;) {
      const place = placeIn(court, dice.pick([-1, 1]), dice.between(0.1, 1.1), dice.within(1.2));
      const arrivalS = player.walk(place, timeS, dice.within(Math.PI), dice.between(1, 1.7));
      timeS = arrivalS + dice.between(0, 8);
    }
  }
}
