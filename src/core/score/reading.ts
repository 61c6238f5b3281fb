import { clamp } from '../maths';
import type { PauseOdds } from './pauses';
import { changeoverOf, targetOf, type Changeover } from './rules';
import type { Standing } from './standing';
import { opponentOf, type MarkKind, type Rules, type Team } from './state';
import {
  countOfTally,
  missedChance,
  overdueBy,
  reachingChances,
  setPointChances,
  tallyOf,
  withPoint,
  type Tally,
} from './tally';
import { midPauseMs, type Turn } from './turns';

/** A set end or a side switch that a reading puts in the pause after a turn. */
export interface Proposal {
  readonly turn: Turn;
  readonly kind: MarkKind;
  readonly timeMs: number;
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
  /** The user has deleted its end, so it may run to any score. */
  readonly endless: boolean;
}

/**
 * The chances that a set ends whatever the count says: before it can have been won, where the first
 * is often recorded only in part, and once it has rallies enough, since any of them may be false.
 */
const ANY_END = { first: 1e-2, later: 3e-4, longEnough: 0.03 };
/** How many times its target a set's rallies are when it is short, and when it is long enough. */
const RALLIES_PER_TARGET = { short: 1, longEnough: 1.6 };
/** The log odds against each rally past a set's end: at most, and at least once it is in deuce. */
const PER_RALLY = { most: 0.33, inDeuce: 0.28 };
const ANY_CHANGEOVER = 1e-3;
/** Teams do forget to change ends. */
const MOST_PAST_CHANGEOVER = 6;

/** A proposal in a pause where the user has marked something is made at the same moment. */
export const proposedTimeMs = (turn: Turn, otherwiseMs = midPauseMs(turn)): number =>
  turn.marks.at(-1)?.timeMs ?? otherwiseMs;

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
    set: { number: setNumber, first, target, changeover, endless: false },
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

function anyEndChance(rallies: number, { first, target }: SetReading): number {
  const { short, longEnough } = RALLIES_PER_TARGET;
  const early = (first ? ANY_END.later : ANY_END.first) * Math.min(1, rallies / target) ** 2;
  const ripeness = clamp((rallies / target - short) / (longEnough - short), 0, 1);
  return early + ANY_END.longEnough * ripeness ** 2;
}

/** The chance that the count lets the set end with this turn. */
export function endChance({ tally, set }: Reading, turn: Turn): number {
  const anyEnd = anyEndChance(countOfTally(tally) + 1, set);
  const byA = turn.given ? chanceOfA(turn, 'A') : 0.5;
  if (byA === null) return anyEnd;
  const [a, b] = setPointChances(tally, set.target);
  return Math.max(anyEnd, byA * a + (1 - byA) * b);
}

/** The chance that the count calls for a change of ends after this turn. */
function changeoverChance({ tally, set, changedAt }: Reading, turn: Turn, near: Team): number {
  const byA = chanceOfA(turn, near);
  if (changedAt === null || set.changeover.when === 'never' || byA === null) return 0;
  const { when, points } = set.changeover;
  const since = countOfTally(tally) + 1 - changedAt;
  if (when === 'every') {
    const share = since / (countOfTally(tally) + 1);
    return missedChance(points - since, {
      ...tallyOf([since, 0]),
      unseen: share * tally.unseen,
      madeUp: share * tally.madeUp,
    });
  }
  const [a, b] = reachingChances(tally, points);
  return byA * a + (1 - byA) * b;
}

function pastEndOf(tally: Tally, { set, pastEnd }: Reading): number {
  if (set.endless) return pastEnd;
  const { a, b } = tally;
  // One wrong serve moves the lead by two, so the lead is halved to match the tally's variance.
  const overdue = overdueBy(
    tally,
    Math.min(Math.max(a, b) - set.target, (Math.abs(a - b) - 1.5) / 2 - 0.5),
  );
  const least = a + b - tally.madeUp > 2 * set.target ? PER_RALLY.inDeuce : 0;
  return pastEnd + clamp(overdue - pastEnd, least, PER_RALLY.most);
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
  const tally = withPoint(reading.tally, chanceOfA(turn, near), turn);
  const pastEnd = pastEndOf(tally, reading);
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
    timeMs: proposedTimeMs(turn),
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
