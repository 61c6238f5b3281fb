import type { Project } from '../project';
import { figuresOf, leadOf, type Figures, type TeamFigures } from './figures';
import { hasScore, scoreOf, type SetScore } from './score';
import { namesOf, ofTeam, TEAMS, type Pair, type Team } from './state';

// The figures as `volleyreel stats --json` prints them. docs/score.md describes each field.

export interface TeamCounts {
  readonly ralliesWon: number;
  readonly received: number;
  readonly sideOuts: number;
  /** The share of the rallies that it received which it won; null if it received none. */
  readonly sideOutShare: number | null;
  readonly served: number;
  readonly breakPoints: number;
  /** The same of the rallies that it served. */
  readonly breakPointShare: number | null;
  readonly longestRun: number;
}

export interface SetStats {
  /** Counts from 1, after any sets of the starting score. */
  readonly number: number;
  /** The typed result, or else the count of the rallies. */
  readonly points: Pair;
  /** What the rallies count up to, where false or missed ones keep that from the typed result. */
  readonly counted?: Pair;
  /** How many rallies have no winner yet, if any. They count for neither team. */
  readonly undecided?: number;
  /** How many points have a winner who is in doubt, if any. They count for that team. */
  readonly doubtful?: number;
  readonly teams: readonly TeamCounts[];
  readonly lead: readonly number[];
}

export interface TeamStats extends TeamCounts {
  readonly name: string;
  /** The rallies that it won, going by the typed results. A starting score is not among them. */
  readonly points: number;
}

export interface MatchStats {
  readonly sets: readonly SetStats[];
  /** Team A first. */
  readonly teams: readonly TeamStats[];
  readonly runs: readonly { team: Team; set: number; points: number; from: Pair; to: Pair }[];
  readonly rallyLengths: {
    readonly meanMs: number;
    readonly longestMs: number;
    readonly bands: readonly { fromS: number; toS: number | null; rallies: number; won: Pair }[];
  } | null;
}

/** The sets in which something has been scored. */
export const playedSets = (project: Project): SetScore[] =>
  hasScore(project) ? scoreOf(project).sets.filter(({ outcome }) => outcome.some(Boolean)) : [];

const countsOf = ({ won, sideOut, breakPoint, longestRun }: TeamFigures): TeamCounts => ({
  ralliesWon: won.count,
  received: sideOut.won.count + sideOut.lost.count,
  sideOuts: sideOut.won.count,
  sideOutShare: sideOut.share,
  served: breakPoint.won.count + breakPoint.lost.count,
  breakPoints: breakPoint.won.count,
  breakPointShare: breakPoint.share,
  longestRun: longestRun?.count ?? 0,
});

function setStatsOf(project: Project, set: SetScore): SetStats {
  const { number, points, outcome } = set;
  const { teams, undecided, doubtful } = figuresOf(project, [set]);
  return {
    number,
    points: outcome,
    ...(points.join() !== outcome.join() && { counted: points }),
    ...(undecided > 0 && { undecided }),
    ...(doubtful > 0 && { doubtful }),
    teams: teams.map(countsOf),
    lead: leadOf(set).margins,
  };
}

function pointsWon(team: Team, sets: readonly SetScore[]): number {
  const wonIn = ({ outcome, events: [first] }: SetScore): number =>
    Math.max(0, ofTeam(outcome, team) - ofTeam(first?.before.points ?? outcome, team));
  return sets.reduce((sum, set) => sum + wonIn(set), 0);
}

const lengthStatsOf = (lengths: Figures['lengths']): MatchStats['rallyLengths'] =>
  lengths && {
    meanMs: lengths.meanMs,
    longestMs: lengths.longestMs,
    bands: lengths.bands.map(({ fromS, toS, all, won: [a, b] }) => ({
      fromS,
      toS,
      rallies: all.count,
      won: [a.count, b.count],
    })),
  };

/** A match's figures, from its project alone. It has no sets until there is a score. */
export function statsOf(project: Project): MatchStats {
  const sets = playedSets(project);
  const names = namesOf(project.score);
  const { teams, runs, lengths } = figuresOf(project, sets);
  return {
    sets: sets.map((set) => setStatsOf(project, set)),
    teams: TEAMS.map((team) => ({
      name: ofTeam(names, team),
      points: pointsWon(team, sets),
      ...countsOf(ofTeam(teams, team)),
    })),
    runs: runs.map(({ team, setNumber, count, from, to }) => ({
      team,
      set: setNumber,
      points: count,
      from,
      to,
    })),
    rallyLengths: lengthStatsOf(lengths),
  };
}
