import { clamp } from '../maths';
import type { PauseLogits } from './pauses';
import { sideSwitchRuleOf, targetOf, type SideSwitchRule } from './rules';
import type { Standing } from './standing';
import { opponentOf, type MarkKind, type Rules, type Team } from './state';
import {
  pointsPlayed,
  miscountChance,
  overrunCost,
  reachingChances,
  setPointChances,
  expectedScoreOf,
  withPoint,
  type ExpectedScore,
} from './expected-score';
import { midPauseMs, type MatchRally } from './sequence';

/** A set end or a side switch that a hypothesis puts in the pause after a rally. */
export interface Proposal {
  readonly rally: MatchRally;
  readonly kind: MarkKind;
  readonly timeMs: number;
  /** Its pause does not stand out, so only the count speaks for it. */
  readonly doubtful: boolean;
  readonly previous: Proposal | null;
}

/** A state of the beam search: one account of where the sets so far ended and the teams switched sides. */
export interface Hypothesis {
  /** Log odds. Only the differences between hypotheses of the same rallies mean anything. */
  readonly logit: number;
  readonly proposals: Proposal | null;
  /** The team at the near or left end. */
  readonly near: Team;
  readonly expected: ExpectedScore;
  readonly set: OpenSet;
  /** Points played in the set when the teams last switched sides; null once no switch is to come. */
  readonly switchedAt: number | null;
  /** What `logit` has lost so far because play went on when a set end, or a side switch, was due. */
  readonly setEndCost: number;
  readonly sideSwitchCost: number;
}

export interface OpenSet {
  readonly number: number;
  /** The index of its first rally. */
  readonly first: number;
  readonly target: number;
  readonly sideSwitch: SideSwitchRule;
  /** The user has deleted its end, so it may run to any score. */
  readonly endless: boolean;
}

/**
 * The chance that a set ends on a rally although its counted score does not end it. `first` and
 * `later` apply before the set can have been won; the first set's is higher, as its start is often
 * not recorded. `longEnough` is added once it has enough rallies, as some of them may be false.
 */
const END_PRIOR = { first: 1e-2, later: 3e-4, longEnough: 0.03 };
/** A set's rallies over its target. `END_PRIOR.longEnough` is phased in between these two. */
const RALLIES_PER_TARGET = { short: 1, longEnough: 1.6 };
/** The log odds against each rally past a set's end: at most, and at least once it is in deuce. */
const OVERRUN_COST = { most: 0.33, inDeuce: 0.28 };
const UNCALLED_SWITCH_CHANCE = 1e-3;
/** Teams do forget to switch sides. */
const MAX_SIDE_SWITCH_COST = 6;

/** A proposal in a pause where the user has marked something is made at the same moment. */
export const proposedTimeMs = (rally: MatchRally, otherwiseMs = midPauseMs(rally)): number =>
  rally.marks.at(-1)?.timeMs ?? otherwiseMs;

type Opening = Pick<Standing, 'points' | 'setNumber' | 'left'>;

export function openSet(
  { points, setNumber, left }: Opening,
  first: number,
  rules: Rules,
  { logit, proposals }: Pick<Hypothesis, 'logit' | 'proposals'>,
): Hypothesis {
  const sideSwitch = sideSwitchRuleOf(rules, setNumber);
  const played = points[0] + points[1];
  const switchedAt =
    sideSwitch.when === 'every'
      ? played - (played % sideSwitch.points)
      : sideSwitch.when === 'leaderReaches' && Math.max(...points) < sideSwitch.points
        ? 0
        : null;
  const target = targetOf(rules, setNumber);
  return {
    logit,
    proposals,
    near: left,
    expected: expectedScoreOf(points),
    set: { number: setNumber, first, target, sideSwitch, endless: false },
    switchedAt,
    setEndCost: 0,
    sideSwitchCost: 0,
  };
}

/** The chance that A won a rally, if `near` is at the near end for the next serve. */
export function chanceOfA(
  { userWinner, clip, nextServedNear }: MatchRally,
  near: Team,
): number | null {
  if (userWinner) return userWinner === 'none' ? null : Number(userWinner === 'A');
  if (!clip) return 0.5;
  return near === 'A' ? nextServedNear : 1 - nextServedNear;
}

function endPrior(rallies: number, { first, target }: OpenSet): number {
  const { short, longEnough } = RALLIES_PER_TARGET;
  const early = (first ? END_PRIOR.later : END_PRIOR.first) * Math.min(1, rallies / target) ** 2;
  const progress = clamp((rallies / target - short) / (longEnough - short), 0, 1);
  return early + END_PRIOR.longEnough * progress ** 2;
}

/** The chance that the count lets the set end with this rally. */
export function endChance({ expected, set }: Hypothesis, rally: MatchRally): number {
  const prior = endPrior(pointsPlayed(expected) + 1, set);
  const byA = rally.userWinner ? chanceOfA(rally, 'A') : 0.5;
  if (byA === null) return prior;
  const [a, b] = setPointChances(expected, set.target);
  return Math.max(prior, byA * a + (1 - byA) * b);
}

/** The chance that the count calls for a side switch after this rally. */
function sideSwitchChance(
  { expected, set, switchedAt }: Hypothesis,
  rally: MatchRally,
  near: Team,
): number {
  const byA = chanceOfA(rally, near);
  if (switchedAt === null || set.sideSwitch.when === 'never' || byA === null) return 0;
  const { when, points } = set.sideSwitch;
  const since = pointsPlayed(expected) + 1 - switchedAt;
  if (when === 'every') {
    const share = since / (pointsPlayed(expected) + 1);
    return miscountChance(points - since, {
      ...expectedScoreOf([since, 0]),
      missed: share * expected.missed,
      spurious: share * expected.spurious,
    });
  }
  const [a, b] = reachingChances(expected, points);
  return byA * a + (1 - byA) * b;
}

function setEndCostOf(expected: ExpectedScore, { set, setEndCost }: Hypothesis): number {
  if (set.endless) return setEndCost;
  const { a, b } = expected;
  // One wrong serve moves the lead by two, so the lead is halved to match the variance of a team's points.
  const overrun = overrunCost(
    expected,
    Math.min(Math.max(a, b) - set.target, (Math.abs(a - b) - 1.5) / 2 - 0.5),
  );
  const least = a + b - expected.spurious > 2 * set.target ? OVERRUN_COST.inDeuce : 0;
  return setEndCost + clamp(overrun - setEndCost, least, OVERRUN_COST.most);
}

function sideSwitchCostOf(
  expected: ExpectedScore,
  { sideSwitch }: OpenSet,
  switchedAt: number | null,
): number {
  if (switchedAt === null || sideSwitch.when === 'never') return 0;
  const { a, b } = expected;
  const reached = sideSwitch.when === 'every' ? a + b - switchedAt : Math.max(a, b);
  return Math.min(MAX_SIDE_SWITCH_COST, overrunCost(expected, reached - sideSwitch.points));
}

/** Scores the rally and stays in the set. */
export function playOn(hypothesis: Hypothesis, rally: MatchRally): Hypothesis {
  const { near, set, switchedAt } = hypothesis;
  const expected = withPoint(hypothesis.expected, chanceOfA(rally, near), rally);
  const setEndCost = setEndCostOf(expected, hypothesis);
  const sideSwitchCost = Math.max(
    hypothesis.sideSwitchCost,
    sideSwitchCostOf(expected, set, switchedAt),
  );
  const added = setEndCost - hypothesis.setEndCost + sideSwitchCost - hypothesis.sideSwitchCost;
  const [logit, proposals] = [hypothesis.logit - added, hypothesis.proposals];
  return { logit, proposals, near, expected, set, switchedAt, setEndCost, sideSwitchCost };
}

/** Scores a rally that is followed by the set's due side switch. `near` is the near team after it. */
function afterSideSwitch(
  hypothesis: Hypothesis,
  rally: MatchRally,
  near: Team,
  logit: number,
): Hypothesis {
  const played = pointsPlayed(hypothesis.expected) + Number(rally.userWinner !== 'none');
  const switchedAt = hypothesis.set.sideSwitch.when === 'every' ? played : null;
  return playOn({ ...hypothesis, logit, near, switchedAt, sideSwitchCost: 0 }, rally);
}

/** Proposes a side switch after the rally. Null if that would leave the logit below `least`. */
export function proposeSideSwitch(
  hypothesis: Hypothesis,
  rally: MatchRally,
  pause: PauseLogits,
  standsOut: boolean,
  least: number,
): Hypothesis | null {
  if (hypothesis.switchedAt === null || hypothesis.logit + pause.sideSwitch < least) return null;
  const near = opponentOf(hypothesis.near);
  const logit =
    hypothesis.logit + pause.sideSwitch + Math.log(sideSwitchChance(hypothesis, rally, near));
  if (logit < least) return null;
  const proposals = {
    rally,
    kind: 'sideSwitch',
    timeMs: proposedTimeMs(rally),
    doubtful: !standsOut,
    previous: hypothesis.proposals,
  } as const;
  return afterSideSwitch({ ...hypothesis, proposals }, rally, near, logit);
}

/** The chance of a side switch that the rules do not call for. A second in a decider is rarest. */
export const uncalledSwitchChance = ({ set, switchedAt }: Hypothesis): number =>
  switchedAt === null && set.sideSwitch.when !== 'never'
    ? UNCALLED_SWITCH_CHANCE ** 2
    : UNCALLED_SWITCH_CHANCE;

/** The user has put a side switch after the rally, or deleted one. Either settles the one to come. */
export function settleSideSwitch(
  hypothesis: Hypothesis,
  rally: MatchRally,
  near: Team,
): Hypothesis {
  const due = sideSwitchChance(hypothesis, rally, opponentOf(hypothesis.near));
  const logit = hypothesis.logit + Math.log(due + uncalledSwitchChance(hypothesis));
  return afterSideSwitch(hypothesis, rally, near, logit);
}
