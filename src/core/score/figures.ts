import type { Project } from '../project';
import { playSpan } from '../timeline/clip';
import type { ScoreEvent, SetScore } from './score';
import { opponentOf, type Pair, type Team } from './state';

/** The points behind a figure, so that it can open its rallies and tell how far to trust it. */
export interface Tally {
  readonly count: number;
  /** Fewer than `count` where the user has added points that were not filmed. */
  readonly clipIds: readonly string[];
  /** How many of them have a winner who is doubtful or unknown. */
  readonly unchecked: number;
}

/** The rallies that a team served, or those that it received. */
export interface Share {
  readonly won: Tally;
  readonly lost: Tally;
  /** Null where there are none. */
  readonly share: number | null;
}

/** Points that one team won in a row. */
export interface Run extends Tally {
  readonly team: Team;
  readonly setNumber: number;
  readonly from: Pair;
  readonly to: Pair;
}

export interface TeamFigures {
  readonly won: Tally;
  readonly sideOut: Share;
  readonly breakPoint: Share;
  /** The earliest, if several are as long. */
  readonly longestRun: Run | null;
}

export interface LengthBand {
  readonly fromS: number;
  /** Not included. Null for the last band. */
  readonly toS: number | null;
  readonly all: Tally;
  readonly won: Pair<Tally>;
}

export interface Figures {
  readonly teams: Pair<TeamFigures>;
  /** Those of at least `SHORTEST_RUN` points, in order. */
  readonly runs: readonly Run[];
  /** Of the filmed rallies, from the toss to the dead ball. Null where none was filmed. */
  readonly lengths: {
    readonly meanMs: number;
    readonly longestMs: number;
    readonly longest: Tally;
    readonly all: Tally;
    readonly bands: readonly LengthBand[];
  } | null;
  /** Rallies with no winner yet. They are in the lengths, and in no other figure. */
  readonly undecided: number;
  /** Points whose winner is doubtful. */
  readonly doubtful: number;
}

export const SHORTEST_RUN = 4;
const BAND_STARTS_S = [0, 5, 10, 20];

const forEachTeam = <T>(of: (team: Team) => T): Pair<T> => [of('A'), of('B')];

/** The rallies that count, whether or not their winners are known. */
const pointsOf = ({ events }: SetScore): ScoreEvent[] =>
  events.filter(
    ({ kind, side, certainty }) =>
      kind === 'point' && (side !== 'none' || certainty === 'undecided'),
  );

const tallyOf = (points: readonly ScoreEvent[]): Tally => ({
  count: points.length,
  clipIds: points.flatMap(({ clipId }) => clipId ?? []),
  unchecked: points.filter(({ certainty }) => certainty !== 'sure').length,
});

const wonBy = (points: readonly ScoreEvent[], team: Team): ScoreEvent[] =>
  points.filter(({ side }) => side === team);

function shareOf(points: readonly ScoreEvent[], team: Team, server: Team): Share {
  const served = points.filter(({ serveSide }) => serveSide === server);
  const [won, lost] = [tallyOf(wonBy(served, team)), tallyOf(wonBy(served, opponentOf(team)))];
  const played = won.count + lost.count;
  return { won, lost, share: played ? won.count / played : null };
}

/**
 * Every run of one set, however short. An undecided rally ends one. So does a serve by the other
 * team, which shows that it won a rally in an ignored section.
 */
function runsOf(points: readonly ScoreEvent[]): Run[] {
  const runs: Run[] = [];
  let start = 0;
  points.forEach(({ side: team, before, after }, index) => {
    const next = points[index + 1];
    if (next?.side === team && next.serveSide === team) return;
    const run = points.slice(start, index + 1);
    start = index + 1;
    if (team === 'none') return;
    const from = run[0]?.before.points ?? before.points;
    runs.push({ ...tallyOf(run), team, setNumber: before.setNumber, from, to: after.points });
  });
  return runs;
}

function lengthsOf(project: Project, points: readonly ScoreEvent[]): Figures['lengths'] {
  const spans = new Map(project.clips.map((clip) => [clip.id, playSpan(clip)]));
  const filmed = points.flatMap((point) => {
    const span = point.clipId === null ? undefined : spans.get(point.clipId);
    return span ? { ...point, lengthMs: span.endMs - span.startMs } : [];
  });
  if (!filmed.length) return null;
  const longest = filmed.reduce((best, point) => (point.lengthMs > best.lengthMs ? point : best));
  // A rally's length does not depend on who won it.
  const sure = (some: readonly ScoreEvent[]): Tally => ({ ...tallyOf(some), unchecked: 0 });
  const bands = BAND_STARTS_S.map((fromS, index): LengthBand => {
    const toS = BAND_STARTS_S[index + 1] ?? null;
    const within = filmed.filter(
      ({ lengthMs }) => lengthMs >= 1000 * fromS && lengthMs < 1000 * (toS ?? Infinity),
    );
    return {
      fromS,
      toS,
      all: sure(within),
      won: forEachTeam((team) => tallyOf(wonBy(within, team))),
    };
  });
  return {
    meanMs: Math.round(filmed.reduce((sum, { lengthMs }) => sum + lengthMs, 0) / filmed.length),
    longestMs: longest.lengthMs,
    longest: sure([longest]),
    all: sure(filmed),
    bands,
  };
}

/** The figures of some of a project's sets: one, or the whole match. */
export function figuresOf(project: Project, sets: readonly SetScore[]): Figures {
  const bySet = sets.map(pointsOf);
  const [points, runs] = [bySet.flat(), bySet.flatMap(runsOf)];
  return {
    teams: forEachTeam((team) => ({
      won: tallyOf(wonBy(points, team)),
      sideOut: shareOf(points, team, opponentOf(team)),
      breakPoint: shareOf(points, team, team),
      longestRun: runs
        .filter((run) => run.team === team)
        .reduce<Run | null>((best, run) => (best && best.count >= run.count ? best : run), null),
    })),
    runs: runs.filter(({ count }) => count >= SHORTEST_RUN),
    lengths: lengthsOf(project, points),
    undecided: points.filter(({ certainty }) => certainty === 'undecided').length,
    doubtful: points.filter(({ certainty }) => certainty === 'doubtful').length,
  };
}

export interface Lead {
  /** A's points less B's: at the set's start, and then after each point that has a winner. */
  readonly margins: readonly number[];
  /** Those points, and the undecided rallies among them. */
  readonly rallies: Tally;
}

export function leadOf(set: SetScore): Lead {
  const points = pointsOf(set);
  const decided = points.filter(({ side }) => side !== 'none');
  const scores = [
    points[0]?.before.points ?? set.points,
    ...decided.map(({ after }) => after.points),
  ];
  return { margins: scores.map(([a, b]) => a - b), rallies: tallyOf(points) };
}
