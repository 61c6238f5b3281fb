import type { Project } from '../project';
import { hasScore, scoreOf, type SetScore } from './score';
import { namesOf, ofTeam, opponentOf, TEAMS, type Pair, type Team } from './state';

export interface SetStats {
  /** Counts from 1, after any sets of the starting score. */
  readonly number: number;
  /** The typed result, or else the count of the rallies. */
  readonly points: Pair;
  /** What the rallies count up to, where false or missed ones keep that from the typed result. */
  readonly counted?: Pair;
  /** How many rallies have no winner yet, if any. They count for neither team. */
  readonly undecided?: number;
}

export interface TeamStats {
  readonly name: string;
  /** The rallies that it won. A starting score is not among them. */
  readonly points: number;
  /** The share of the rallies that it received which it won; null if it received none. */
  readonly sideOutShare: number | null;
}

export interface MatchStats {
  readonly sets: readonly SetStats[];
  /** Team A first. */
  readonly teams: readonly TeamStats[];
}

/** The sets in which something has been scored. */
export const playedSets = (project: Project): SetScore[] =>
  hasScore(project) ? scoreOf(project).sets.filter(({ outcome }) => outcome.some(Boolean)) : [];

function setStatsOf({ number, points, outcome, events }: SetScore): SetStats {
  const undecided = events.filter(({ certainty }) => certainty === 'undecided').length;
  return {
    number,
    points: outcome,
    ...(points.join() !== outcome.join() && { counted: points }),
    ...(undecided > 0 && { undecided }),
  };
}

function teamStatsOf(team: Team, name: string, sets: readonly SetScore[]): TeamStats {
  const wonIn = ({ outcome, events: [first] }: SetScore): number =>
    Math.max(0, ofTeam(outcome, team) - ofTeam(first?.before.points ?? outcome, team));
  const received = sets
    .flatMap(({ events }) => events)
    .filter(({ side, serveSide }) => side !== 'none' && serveSide === opponentOf(team));
  const sideOuts = received.filter(({ side }) => side === team);
  return {
    name,
    points: sets.reduce((sum, set) => sum + wonIn(set), 0),
    sideOutShare: received.length ? sideOuts.length / received.length : null,
  };
}

/** A match's figures, from its project alone. It has no sets until there is a score. */
export function statsOf(project: Project): MatchStats {
  const sets = playedSets(project);
  const names = namesOf(project.score);
  return {
    sets: sets.map(setStatsOf),
    teams: TEAMS.map((team) => teamStatsOf(team, ofTeam(names, team), sets)),
  };
}
