import { pauseScorer, type BreakModel, type PauseLogits } from './pauses';
import {
  proposeSideSwitch,
  endChance,
  openSet,
  playOn,
  proposedTimeMs,
  settleSideSwitch,
  uncalledSwitchChance,
  type Proposal,
  type Hypothesis,
} from './hypothesis';
import type { Standing } from './standing';
import { opponentOf, type MarkKind, type Rules, type Team } from './state';
import { counts, type MatchRally, type RallySequence } from './sequence';

/** Where the sets end and the teams switch sides, beyond what the user has marked. */
export interface Structure {
  /** In order. */
  readonly proposals: readonly Proposal[];
  /** The last rally ends a set. */
  readonly finished: boolean;
  /** The number of the set that it is in. */
  readonly lastSet: number;
  /** How well the rules explain the match, in log odds. */
  readonly logit: number;
}

/** How many hypotheses are kept, and how far behind the best one they may be, in log odds. */
const BEAM = { width: 8, margin: 11 };
/** The log odds that a recording stops at the end of a set, and not after some other rally. */
const STOPS_AT_SET_END = 4;
/** The log odds against a clip being a stray ball, which cuts a break into two shorter pauses. */
const STRAY_IN_BREAK = -2;
/** The log odds of a set's end where one file ends: many stop the camera between sets. */
const NEW_FILE = 3;

/** A set end that the search has to keep. */
export type FixedEnd = Pick<Proposal, 'timeMs' | 'doubtful'>;

/** Where sets end, beyond the user's marks. Both are keyed by the index of the rally before the end. */
export interface SetEnds {
  readonly fixed: ReadonlyMap<number, FixedEnd>;
  isOpen(index: number): boolean;
}

interface Step {
  readonly rally: MatchRally;
  readonly index: number;
  readonly pause: PauseLogits;
  readonly rules: Rules;
  readonly mayEnd: boolean;
  readonly fixed: FixedEnd | undefined;
  /** The pause looks like a side switch, and those on either side of it do not. */
  readonly standsOut: boolean;
}

/** How many marks of a kind the user has put in the pause after a rally. */
export const marked = (rally: MatchRally, kind: MarkKind): number =>
  rally.marks.length && rally.marks.filter((mark) => mark.kind === kind).length;

const hasSettledSides = (rally: MatchRally): boolean =>
  marked(rally, 'sideSwitch') > 0 || rally.vetoes.includes('sideSwitch');

const nearAfterMarks = (rally: MatchRally, near: Team): Team =>
  marked(rally, 'sideSwitch') % 2 ? opponentOf(near) : near;

const mustEnd = ({ rally, fixed }: Step): boolean => !!fixed || marked(rally, 'newSet') > 0;

function endSet(hypothesis: Hypothesis, step: Step, least: number): Hypothesis | null {
  const { rally, index, pause, rules, fixed } = step;
  // Most ends fail on the pause alone, which is much quicker to weigh than the count.
  if (hypothesis.logit + pause.setBreak < least) return null;
  // A side switch that the user puts in must not pass for a sign that the set is over.
  const stray = hasSettledSides(rally) && !mustEnd(step) ? uncalledSwitchChance(hypothesis) : 1;
  const logit = hypothesis.logit + pause.setBreak + Math.log(stray * endChance(hypothesis, rally));
  if (logit < least) return null;
  let { proposals } = hypothesis;
  let left = nearAfterMarks(rally, hypothesis.near);
  const markedSets = marked(rally, 'newSet');
  const timeMs = proposedTimeMs(rally, fixed?.timeMs);
  if (!markedSets) {
    const doubtful = fixed?.doubtful ?? pause.setBreak < 0;
    proposals = { rally, kind: 'newSet', timeMs, doubtful, previous: proposals };
  }
  if (rules.sides !== 'never' && !hasSettledSides(rally)) {
    proposals = { rally, kind: 'sideSwitch', timeMs, doubtful: false, previous: proposals };
    left = opponentOf(left);
  }
  const setNumber = hypothesis.set.number + Math.max(1, markedSets);
  return openSet({ points: [0, 0], setNumber, left }, index + 1, rules, { logit, proposals });
}

/** Two hypotheses in one state score every later rally alike, so only the likelier is kept. */
const sameState = (one: Hypothesis, other: Hypothesis): boolean =>
  one.set.first === other.set.first &&
  one.set.number === other.set.number &&
  one.near === other.near &&
  one.switchedAt === other.switchedAt &&
  (one.set.sideSwitch.when !== 'leaderReaches' || one.expected.a === other.expected.a);

function likeliest(hypotheses: Hypothesis[]): Hypothesis[] {
  const kept: Hypothesis[] = [];
  for (const hypothesis of hypotheses.sort((a, b) => b.logit - a.logit)) {
    if (
      kept.length === BEAM.width ||
      hypothesis.logit < (kept[0]?.logit ?? -Infinity) - BEAM.margin
    )
      break;
    if (!kept.some((better) => sameState(better, hypothesis))) kept.push(hypothesis);
  }
  return kept;
}

function extendBeam(hypotheses: readonly Hypothesis[], step: Step): Hypothesis[] {
  const { rally, pause, mayEnd } = step;
  if (mustEnd(step)) {
    // One hypothesis goes on, so that nothing in a later set can change this one.
    const ended = hypotheses.flatMap((hypothesis) => endSet(hypothesis, step, -Infinity) ?? []);
    return likeliest(ended).slice(0, 1);
  }
  const settled = hasSettledSides(rally);
  const next = hypotheses.map((hypothesis) =>
    settled
      ? settleSideSwitch(hypothesis, rally, nearAfterMarks(rally, hypothesis.near))
      : playOn(hypothesis, rally),
  );
  const least = (next[0]?.logit ?? -Infinity) - BEAM.margin;
  for (const hypothesis of hypotheses) {
    const ended = mayEnd && endSet(hypothesis, step, least);
    const changed = !settled && proposeSideSwitch(hypothesis, rally, pause, step.standsOut, least);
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
 * The logits of the pause after each rally. A false clip may have cut a set break in two, so a pause
 * is also tried together with its longer neighbour, if that is shorter than itself.
 */
function scorePauses(
  { rallies, usualPauseS }: RallySequence,
  rules: Rules,
  breaks: BreakModel,
): PauseLogits[] {
  const judge = pauseScorer(usualPauseS, rules, breaks);
  return rallies.map(({ pauseMs, changesFile }, index) => {
    const own = judge(pauseMs ?? 0);
    if (changesFile) return { ...own, setBreak: Math.max(own.setBreak, NEW_FILE) };
    const beside = Math.max(rallies[index - 1]?.pauseMs ?? 0, rallies[index + 1]?.pauseMs ?? 0);
    if (beside > (pauseMs ?? 0)) return own;
    const joined = judge((pauseMs ?? 0) + beside).setBreak + STRAY_IN_BREAK;
    return { ...own, setBreak: Math.max(own.setBreak, joined) };
  });
}

/** Clips at the very end that count for nobody do not keep the last set open. */
function lastIndexOf(rallies: readonly MatchRally[], { fixed }: SetEnds): number {
  const beginsSomething = (index: number): boolean =>
    fixed.has(index - 1) || !!rallies[index - 1]?.marks.length;
  return rallies.reduce(
    (last, rally, index) => (counts(rally) || beginsSomething(index) ? index : last),
    -1,
  );
}

/**
 * A beam search over set ends and side switches. It weighs the pauses' lengths against a count that
 * is itself uncertain, and decides nothing before a set has to end, so one miscounted point moves
 * neither a set's end nor the sides of all that follows. It yields its best logit after each rally.
 */
export function* searchSteps(
  match: RallySequence,
  opening: Standing,
  rules: Rules,
  breaks: BreakModel,
  ends: SetEnds,
): Generator<number, Structure, void> {
  const { rallies } = match;
  const pauses = scorePauses(match, rules, breaks);
  const isLong = (index: number): boolean => (pauses[index]?.sideSwitch ?? 0) > 0;
  const last = lastIndexOf(rallies, ends);
  let hypotheses = [openSet(opening, 0, rules, { logit: 0, proposals: null })];
  for (let index = 0; index < last; index++) {
    const [rally, pause] = [rallies[index], pauses[index]];
    if (!rally || !pause) break;
    if (rally.vetoes.includes('newSet')) {
      hypotheses = hypotheses.map((hypothesis) => ({
        ...hypothesis,
        set: { ...hypothesis.set, endless: true },
      }));
    }
    const standsOut = isLong(index) && !isLong(index - 1) && !isLong(index + 1);
    const [mayEnd, fixed] = [ends.isOpen(index), ends.fixed.get(index)];
    hypotheses = extendBeam(hypotheses, { rally, index, pause, rules, mayEnd, fixed, standsOut });
    yield hypotheses[0]?.logit ?? -Infinity;
  }

  const rally = rallies[last];
  if (!rally) return { proposals: [], finished: false, lastSet: opening.setNumber, logit: 0 };
  const outcomes = hypotheses.map((hypothesis): Structure => {
    const ended = hypothesis.logit + STOPS_AT_SET_END + Math.log(endChance(hypothesis, rally));
    const logit = Math.max(ended, playOn(hypothesis, rally).logit);
    const proposals = inOrder(hypothesis.proposals);
    return { logit, finished: logit === ended, lastSet: hypothesis.set.number, proposals };
  });
  return outcomes.reduce((best, outcome) => (outcome.logit > best.logit ? outcome : best));
}

export function searchStructure(...search: Parameters<typeof searchSteps>): Structure {
  const steps = searchSteps(...search);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
