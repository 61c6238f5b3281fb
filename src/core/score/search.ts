import { pauseJudge, type Breaks, type PauseOdds } from './pauses';
import {
  changeEnds,
  endChance,
  openSet,
  playOn,
  proposedTimeMs,
  settleEnds,
  straySwitchChance,
  type Proposal,
  type Reading,
} from './reading';
import type { Standing } from './standing';
import { opponentOf, type MarkKind, type Rules, type Team } from './state';
import { counts, type Turn, type Turns } from './turns';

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
/** The log odds against a clip being a stray ball, which cuts a break into two shorter pauses. */
const STRAY_IN_BREAK = -2;
/** The log odds of a set's end where one file ends: many stop the camera between sets. */
const NEW_FILE = 3;

/** A set end that the search has to keep. */
export type FixedEnd = Pick<Proposal, 'timeMs' | 'doubtful'>;

/** Where sets end, beyond the user's marks. Both go by the index of the turn before the end. */
export interface Ends {
  readonly fixed: ReadonlyMap<number, FixedEnd>;
  isOpen(index: number): boolean;
}

interface Step {
  readonly turn: Turn;
  readonly index: number;
  readonly pause: PauseOdds;
  readonly rules: Rules;
  readonly mayEnd: boolean;
  readonly fixed: FixedEnd | undefined;
  /** The pause looks like a changeover, and those on either side of it do not. */
  readonly standsOut: boolean;
}

export const marked = (turn: Turn, kind: MarkKind): number =>
  turn.marks.length && turn.marks.filter((mark) => mark.kind === kind).length;

const hasSettledEnds = (turn: Turn): boolean =>
  marked(turn, 'sideSwitch') > 0 || turn.vetoes.includes('sideSwitch');

const nearAfterMarks = (turn: Turn, near: Team): Team =>
  marked(turn, 'sideSwitch') % 2 ? opponentOf(near) : near;

const mustEnd = ({ turn, fixed }: Step): boolean => !!fixed || marked(turn, 'newSet') > 0;

function endSet(reading: Reading, step: Step, least: number): Reading | null {
  const { turn, index, pause, rules, fixed } = step;
  // A side switch that the user puts in must not pass for a sign that the set is over.
  const stray = hasSettledEnds(turn) && !mustEnd(step) ? straySwitchChance(reading) : 1;
  const odds = reading.odds + pause.setBreak + Math.log(stray * endChance(reading, turn));
  if (odds < least) return null;
  let { proposals } = reading;
  let left = nearAfterMarks(turn, reading.near);
  const given = marked(turn, 'newSet');
  const timeMs = proposedTimeMs(turn, fixed?.timeMs);
  if (!given) {
    const doubtful = fixed?.doubtful ?? pause.setBreak < 0;
    proposals = { turn, kind: 'newSet', timeMs, doubtful, previous: proposals };
  }
  if (rules.sides !== 'never' && !hasSettledEnds(turn)) {
    proposals = { turn, kind: 'sideSwitch', timeMs, doubtful: false, previous: proposals };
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
  if (mustEnd(step)) {
    // One reading goes on, so that nothing in a later set can change how this one is read.
    const ended = readings.flatMap((reading) => endSet(reading, step, -Infinity) ?? []);
    return likeliest(ended).slice(0, 1);
  }
  const settled = hasSettledEnds(turn);
  const next = readings.map((reading) =>
    settled ? settleEnds(reading, turn, nearAfterMarks(turn, reading.near)) : playOn(reading, turn),
  );
  const least = (next[0]?.odds ?? -Infinity) - BEAM.margin;
  for (const reading of readings) {
    const ended = mayEnd && endSet(reading, step, least);
    const changed = !settled && changeEnds(reading, turn, pause, step.standsOut, least);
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

/** What each turn's pause speaks for. A break may take in the next turn or this one, as a stray ball. */
function judgePauses({ turns, usualPauseS }: Turns, rules: Rules, breaks: Breaks): PauseOdds[] {
  const judge = pauseJudge(usualPauseS, rules, breaks);
  return turns.map(({ pauseMs, changesFile }, index) => {
    const own = judge(pauseMs ?? 0);
    if (changesFile) return { ...own, setBreak: Math.max(own.setBreak, NEW_FILE) };
    const beside = Math.max(turns[index - 1]?.pauseMs ?? 0, turns[index + 1]?.pauseMs ?? 0);
    if (beside > (pauseMs ?? 0)) return own;
    const joined = judge((pauseMs ?? 0) + beside).setBreak + STRAY_IN_BREAK;
    return { ...own, setBreak: Math.max(own.setBreak, joined) };
  });
}

/** Clips at the very end that count for nobody do not keep the last set open. */
function lastIndexOf(turns: readonly Turn[], { fixed }: Ends): number {
  const beginsSomething = (index: number): boolean =>
    fixed.has(index - 1) || !!turns[index - 1]?.marks.length;
  return turns.reduce(
    (last, turn, index) => (counts(turn) || beginsSomething(index) ? index : last),
    -1,
  );
}

/**
 * A beam search over set ends and side switches. It weighs the pauses' lengths against a count that
 * is itself uncertain, and decides nothing before a set has to end, so one miscounted point moves
 * neither a set's end nor the sides of all that follows.
 */
export function searchStructure(
  match: Turns,
  opening: Standing,
  rules: Rules,
  breaks: Breaks,
  ends: Ends,
): Structure {
  const { turns } = match;
  const pauses = judgePauses(match, rules, breaks);
  const isLong = (index: number): boolean => (pauses[index]?.changeover ?? 0) > 0;
  const last = lastIndexOf(turns, ends);
  let readings = [openSet(opening, 0, rules, { odds: 0, proposals: null })];
  for (let index = 0; index < last; index++) {
    const [turn, pause] = [turns[index], pauses[index]];
    if (!turn || !pause) break;
    if (turn.vetoes.includes('newSet')) {
      readings = readings.map((reading) => ({
        ...reading,
        set: { ...reading.set, endless: true },
      }));
    }
    const standsOut = isLong(index) && !isLong(index - 1) && !isLong(index + 1);
    const [mayEnd, fixed] = [ends.isOpen(index), ends.fixed.get(index)];
    readings = afterTurn(readings, { turn, index, pause, rules, mayEnd, fixed, standsOut });
  }

  const turn = turns[last];
  if (!turn) return { proposals: [], finished: false, lastSet: opening.setNumber, odds: 0 };
  const outcomes = readings.map((reading): Structure => {
    const ended = reading.odds + STOPS_AT_SET_END + Math.log(endChance(reading, turn));
    const odds = Math.max(ended, playOn(reading, turn).odds);
    const proposals = inOrder(reading.proposals);
    return { odds, finished: odds === ended, lastSet: reading.set.number, proposals };
  });
  return outcomes.reduce((best, outcome) => (outcome.odds > best.odds ? outcome : best));
}
