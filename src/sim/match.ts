import type { Area, CourtSide } from '../core/project';
import type { Span } from '../core/span';
import { Camera } from './camera';
import { courtsOf } from './court';
import type { Scenario } from './scenario';
import type { Actor } from './script/actor';
import { scriptGame, type Game } from './script/game';
import { scriptPassersBy } from './script/passers-by';
import type { RallyKind, Team } from './script/stage';

/** From the toss to the dead ball. */
export interface TrueRally extends Span {
  readonly kind: RallyKind;
  readonly serveSide: CourtSide;
  readonly winnerSide: CourtSide;
  /** Team A begins on the near or left side. */
  readonly server: Team;
  readonly winner: Team;
}

export interface Truth {
  readonly durationMs: number;
  /** Those of the main court, in order. */
  readonly rallies: readonly TrueRally[];
  readonly court: Area;
}

/** A scripted recording, ready to be painted, heard or measured at any moment. */
export interface SimulatedMatch {
  readonly scenario: Scenario;
  readonly camera: Camera;
  /** The main court's game, then the neighbour's. */
  readonly games: readonly Game[];
  readonly passersBy: readonly Actor[];
  readonly truth: Truth;
}

export function simulateMatch(scenario: Scenario): SimulatedMatch {
  const { durationMs } = scenario;
  const [main, ...neighbours] = courtsOf(scenario);
  const camera = new Camera(scenario, main);
  const game = scriptGame(scenario, main);
  const nextDoor: Scenario = { ...scenario, activity: 'match', referee: true, warmUpMs: 0 };
  const rallies = game.rallies.map(({ startS, endS, kind, serving, winner }) => ({
    startMs: Math.round(startS * 1000),
    endMs: Math.round(endS * 1000),
    kind,
    serveSide: camera.nameOf(serving.half),
    winnerSide: camera.nameOf(winner.half),
    server: serving.team,
    winner: winner.team,
  }));
  return {
    scenario,
    camera,
    games: [game, ...neighbours.map((court) => scriptGame(nextDoor, court))],
    passersBy: scriptPassersBy(scenario, camera.eye),
    truth: { durationMs, rallies, court: camera.areaOf(main) },
  };
}

/** Everyone present at a moment. `court` is 0 for the main one, and null for a passer-by. */
export function peopleAt(
  { games, passersBy }: SimulatedMatch,
  timeS: number,
): { actor: Actor; court: number | null }[] {
  return [
    ...games.flatMap(({ actors }, court) => actors.map((actor) => ({ actor, court }))),
    ...passersBy
      .filter(({ onStage }) => onStage.startS <= timeS && timeS < onStage.endS)
      .map((actor) => ({ actor, court: null })),
  ];
}
