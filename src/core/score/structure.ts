import { pauseJudge, type PauseOdds } from './pauses';
import {
  changeEnds,
  endChance,
  openSet,
  playOn,
  settleEnds,
  straySwitchChance,
  type Proposal,
  type Reading,
} from './reading';
import type { Standing } from './standing';
import { opponentOf, type MarkKind, type Rules, type Team } from './state';
import type { Turn } from './turns';

/** Where the sets end and the teams change ends, beyond what the user has marked. */
export interface Structure {
  /** In order. */
  readonly proposals: readonly Proposal[];
  /** The last turn ends a set. */
  readonly finished: boolean;
  /** The number of the set that it is in. */
  readonly lastSet: number;
  /** How well the rules explain the match, in log odds. */
  readonly odds: number;
}

/** How many readings are kept, and how far behind the best one they may be, in log odds. */
const BEAM = { width: 8, margin: 11 };
/** The log odds that a recording stops at the end of a set, and not after some other rally. */
const STOPS_AT_SET_END = 4;
/** A deleted set end does not come back within this many turns, unless there is a break there. */
const VETO_REACH = 3;
const TWO_RESULTS = -6;

interface Step {
  readonly turn: Turn;
  readonly index: number;
  readonly pause: PauseOdds;
  readonly rules: Rules;
  readonly mayEnd: boolean;
  /** The pause looks like a changeover, and those on either side of it do not. */
  readonly standsOut: boolean;
}

const marked = (turn: Turn, kind: MarkKind): number =>
  turn.marks.length && turn.marks.filter((mark) => mark.kind === kind).length;

const hasSettledEnds = (turn: Turn): boolean =>
  marked(turn, 'sideSwitch') > 0 || turn.vetoes.includes('sideSwitch');

const nearAfterMarks = (turn: Turn, near: Team): Team =>
  marked(turn, 'sideSwitch') % 2 ? opponentOf(near) : near;

/** Takes in what the user has said at this turn about the whole set. */
function informed(reading: Reading, { result, vetoes }: Turn): Reading {
  const endless = vetoes.includes('newSet');
  if (!result && !endless) return reading;
  const { set } = reading;
  return {
    ...reading,
    odds: reading.odds + (result && set.result ? TWO_RESULTS : 0),
    set: { ...set, result: result ?? set.result, endless: endless || set.endless },
  };
}

function endSet(reading: Reading, step: Step, least: number): Reading | null {
  const { turn, index, pause, rules } = step;
  // A side switch that the user puts in must not pass for a sign that the set is over.
  const stray = hasSettledEnds(turn) ? straySwitchChance(reading) : 1;
  const odds = reading.odds + pause.setBreak + Math.log(stray * endChance(reading, turn));
  if (odds < least) return null;
  let { proposals } = reading;
  let left = nearAfterMarks(turn, reading.near);
  const given = marked(turn, 'newSet');
  if (!given)
    proposals = { turn, kind: 'newSet', doubtful: pause.setBreak < 0, previous: proposals };
  if (rules.sides !== 'never' && !hasSettledEnds(turn)) {
    proposals = { turn, kind: 'sideSwitch', doubtful: false, previous: proposals };
    left = opponentOf(left);
  }
  const setNumber = reading.set.number + Math.max(1, given);
  return openSet({ points: [0, 0], setNumber, left }, index + 1, rules, { odds, proposals });
}

const sameFuture = (one: Reading, other: Reading): boolean =>
  one.set.first === other.set.first &&
  one.set.number === other.set.number &&
  one.near === other.near &&
  one.changedAt === other.changedAt &&
  (one.set.changeover.when !== 'leaderReaches' || one.tally.a === other.tally.a);

function likeliest(readings: Reading[]): Reading[] {
  const kept: Reading[] = [];
  for (const reading of readings.sort((a, b) => b.odds - a.odds)) {
    if (kept.length === BEAM.width || reading.odds < (kept[0]?.odds ?? -Infinity) - BEAM.margin)
      break;
    if (!kept.some((better) => sameFuture(better, reading))) kept.push(reading);
  }
  return kept;
}

function afterTurn(readings: readonly Reading[], step: Step): Reading[] {
  const { turn, pause, mayEnd } = step;
  const mustEnd = marked(turn, 'newSet') > 0;
  const settled = hasSettledEnds(turn);
  const next = mustEnd
    ? []
    : readings.map((reading) =>
        settled
          ? settleEnds(reading, turn, nearAfterMarks(turn, reading.near))
          : playOn(reading, turn),
      );
  const least = (next[0]?.odds ?? -Infinity) - BEAM.margin;
  for (const reading of readings) {
    const ended = (mustEnd || mayEnd) && endSet(reading, step, least);
    const changed = !mustEnd && !settled && changeEnds(reading, turn, pause, step.standsOut, least);
    if (ended) next.push(ended);
    if (changed) next.push(changed);
  }
  return likeliest(next);
}

function inOrder(last: Proposal | null): Proposal[] {
  const proposals: Proposal[] = [];
  for (let proposal = last; proposal; proposal = proposal.previous) proposals.push(proposal);
  return proposals.reverse();
}

/**
 * A beam search over set ends and side switches. It weighs the pauses' lengths against a count that
 * is itself uncertain, and decides nothing before the last rally, so one miscounted point moves
 * neither a set's end nor the sides of all that follows.
 */
export function decodeStructure(
  turns: readonly Turn[],
  opening: Standing,
  rules: Rules,
): Structure {
  const judge = pauseJudge(turns, rules);
  const pauses = turns.map(({ pauseMs }) => (pauseMs === null ? null : judge(pauseMs)));
  const isLong = (index: number): boolean => (pauses[index]?.changeover ?? 0) > 0;
  const vetoed = turns.flatMap(({ vetoes }, index) => (vetoes.includes('newSet') ? index : []));
  let readings = [openSet(opening, 0, rules, { odds: 0, proposals: null })];
  let best = {
    odds: -Infinity,
    finished: false,
    lastSet: opening.setNumber,
    proposals: null as Proposal | null,
  };
  turns.forEach((turn, index) => {
    readings = readings.map((reading) => informed(reading, turn));
    const pause = pauses[index];
    if (pause) {
      const standsOut = isLong(index) && !isLong(index - 1) && !isLong(index + 1);
      const reach = pause.setBreak > 0 ? 0 : VETO_REACH;
      const mayEnd = !vetoed.some((at) => Math.abs(at - index) <= reach);
      readings = afterTurn(readings, { turn, index, pause, rules, mayEnd, standsOut });
      return;
    }
    for (const reading of readings) {
      const ended = reading.odds + STOPS_AT_SET_END + Math.log(endChance(reading, turn));
      const odds = Math.max(ended, playOn(reading, turn).odds);
      if (odds > best.odds)
        best = {
          odds,
          finished: odds === ended,
          lastSet: reading.set.number,
          proposals: reading.proposals,
        };
    }
  });
  return { ...best, proposals: inOrder(best.proposals) };
}
