import type { PauseOdds } from './pauses';
import { changeoverOf, targetOf, type Changeover } from './rules';
import type { Standing } from './standing';
import { opponentOf, type MarkKind, type Pair, type Rules, type Team } from './state';
import {
  countChance,
  countOfTally,
  missedChance,
  overdueBy,
  reachingChances,
  setPointChances,
  tallyOf,
  withPoint,
  type Tally,
} from './tally';
import type { Turn } from './turns';

/** A set end or a side switch that a reading puts in the pause after a turn. */
export interface Proposal {
  readonly turn: Turn;
  readonly kind: MarkKind;
  /** Its pause does not stand out, so only the count speaks for it. */
  readonly doubtful: boolean;
  readonly previous: Proposal | null;
}

/** One way to read the match so far: where its sets ended, and where the teams changed ends. */
export interface Reading {
  /** Log odds. Only the differences between readings of the same turns mean anything. */
  readonly odds: number;
  readonly proposals: Proposal | null;
  readonly near: Team;
  readonly tally: Tally;
  readonly set: SetReading;
  /** Points played in the set when the teams last changed ends; null once no change is to come. */
  readonly changedAt: number | null;
  /** What has been taken off the odds so far for playing on past the set's end, and a changeover. */
  readonly pastEnd: number;
  readonly pastChangeover: number;
}

export interface SetReading {
  readonly number: number;
  /** The index of its first turn. */
  readonly first: number;
  readonly target: number;
  readonly changeover: Changeover;
  readonly result: Pair | null;
  /** The user has deleted its end, so it may run to any score. */
  readonly endless: boolean;
}

/** The chances that a set ends on any score at all; the first is often recorded only in part. */
const ANY_END = { first: 1e-2, later: 1e-3 };
const ANY_CHANGEOVER = 1e-3;
/** A typed result may be wrong, and may be right about the total while the serves are not. */
const [MISTYPED, ANY_SPLIT] = [0.01, 0.02];
/** Teams do forget to change ends. */
const MOST_PAST_CHANGEOVER = 6;

type Opening = Pick<Standing, 'points' | 'setNumber' | 'left'>;

export function openSet(
  { points, setNumber, left }: Opening,
  first: number,
  rules: Rules,
  { odds, proposals }: Pick<Reading, 'odds' | 'proposals'>,
): Reading {
  const changeover = changeoverOf(rules, setNumber);
  const played = points[0] + points[1];
  const changedAt =
    changeover.when === 'every'
      ? played - (played % changeover.points)
      : changeover.when === 'leaderReaches' && Math.max(...points) < changeover.points
        ? 0
        : null;
  const target = targetOf(rules, setNumber);
  return {
    odds,
    proposals,
    near: left,
    tally: tallyOf(points),
    set: { number: setNumber, first, target, changeover, result: null, endless: false },
    changedAt,
    pastEnd: 0,
    pastChangeover: 0,
  };
}

/** The chance that A won a turn, if `near` is at the near end for the next serve. */
export function chanceOfA({ given, clip, nextServedNear }: Turn, near: Team): number | null {
  if (given) return given === 'none' ? null : Number(given === 'A');
  if (!clip) return 0.5;
  return near === 'A' ? nextServedNear : 1 - nextServedNear;
}

/** The chance that the count lets the set end with this turn. */
export function endChance({ tally, set }: Reading, turn: Turn): number {
  const seen = countOfTally(tally);
  const progress = Math.min(1, (seen + 1) / set.target);
  const anyEnd = (set.first ? ANY_END.later : ANY_END.first) * progress * progress;
  const byA = turn.given ? chanceOfA(turn, 'A') : 0.5;
  if (byA === null) return anyEnd;
  const [a, b] = setPointChances(tally, set.target);
  const byRules = anyEnd + byA * a + (1 - byA) * b;
  if (!set.result) return byRules;
  const final = withPoint(tally, turn.given ? byA : Number(set.result[0] > set.result[1]));
  const missed = set.result[0] + set.result[1] - seen - 1;
  const split = ANY_SPLIT + countChance(final, final.a, set.result[0], missed);
  return MISTYPED * byRules + missedChance(missed, tally) * split;
}

/** The chance that the count calls for a change of ends after this turn. */
function changeoverChance({ tally, set, changedAt }: Reading, turn: Turn, near: Team): number {
  const byA = chanceOfA(turn, near);
  if (changedAt === null || set.changeover.when === 'never' || byA === null) return 0;
  const { when, points } = set.changeover;
  const since = countOfTally(tally) + 1 - changedAt;
  if (when === 'every') {
    const share = since / (countOfTally(tally) + 1);
    return missedChance(points - since, { ...tallyOf([since, 0]), unseen: share * tally.unseen });
  }
  const [a, b] = reachingChances(tally, points);
  return byA * a + (1 - byA) * b;
}

function pastEndOf(tally: Tally, { result, target, endless }: SetReading): number {
  if (endless) return 0;
  const { a, b } = tally;
  // One wrong serve moves the lead by two, so the lead is halved to match the tally's variance.
  const byRules = overdueBy(
    tally,
    Math.min(Math.max(a, b) - target, (Math.abs(a - b) - 1.5) / 2 - 0.5),
  );
  if (!result) return byRules;
  return Math.min(overdueBy(tally, a + b - result[0] - result[1]), byRules - Math.log(MISTYPED));
}

function pastChangeoverOf(
  tally: Tally,
  { changeover }: SetReading,
  changedAt: number | null,
): number {
  if (changedAt === null || changeover.when === 'never') return 0;
  const { a, b } = tally;
  const reached = changeover.when === 'every' ? a + b - changedAt : Math.max(a, b);
  return Math.min(MOST_PAST_CHANGEOVER, overdueBy(tally, reached - changeover.points));
}

/** Scores the turn and stays in the set. */
export function playOn(reading: Reading, turn: Turn): Reading {
  const { near, set, changedAt } = reading;
  const tally = withPoint(reading.tally, chanceOfA(turn, near), turn.hidesRally);
  const pastEnd = Math.max(reading.pastEnd, pastEndOf(tally, set));
  const pastChangeover = Math.max(reading.pastChangeover, pastChangeoverOf(tally, set, changedAt));
  const odds = reading.odds + reading.pastEnd - pastEnd + reading.pastChangeover - pastChangeover;
  return {
    odds,
    proposals: reading.proposals,
    near,
    tally,
    set,
    changedAt,
    pastEnd,
    pastChangeover,
  };
}

/** Scores the turn, and counts the changeover that was to come as made, with `near` near after it. */
function afterChangeover(reading: Reading, turn: Turn, near: Team, odds: number): Reading {
  const played = countOfTally(reading.tally) + Number(turn.given !== 'none');
  const changedAt = reading.set.changeover.when === 'every' ? played : null;
  return playOn({ ...reading, odds, near, changedAt, pastChangeover: 0 }, turn);
}

/** Proposes a change of ends after the turn. Null if that would leave the odds below `least`. */
export function changeEnds(
  reading: Reading,
  turn: Turn,
  pause: PauseOdds,
  standsOut: boolean,
  least: number,
): Reading | null {
  if (reading.changedAt === null) return null;
  const near = opponentOf(reading.near);
  const odds = reading.odds + pause.changeover + Math.log(changeoverChance(reading, turn, near));
  if (odds < least) return null;
  const proposals = {
    turn,
    kind: 'sideSwitch',
    doubtful: !standsOut,
    previous: reading.proposals,
  } as const;
  return afterChangeover({ ...reading, proposals }, turn, near, odds);
}

/** The chance of a side switch that the rules do not call for. A second in a decider is rarest. */
export const straySwitchChance = ({ set, changedAt }: Reading): number =>
  changedAt === null && set.changeover.when !== 'never' ? ANY_CHANGEOVER ** 2 : ANY_CHANGEOVER;

/** The user has put a side switch after the turn, or deleted one. Either settles the one to come. */
export function settleEnds(reading: Reading, turn: Turn, near: Team): Reading {
  const due = changeoverChance(reading, turn, opponentOf(reading.near));
  const odds = reading.odds + Math.log(due + straySwitchChance(reading));
  return afterChangeover(reading, turn, near, odds);
}
