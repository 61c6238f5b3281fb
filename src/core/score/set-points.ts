import type { Project } from '../project';
import { canFit, fitResult, missingFrom } from './fit';
import { placesOfExtra, placesOfMissing, type Place } from './places';
import { chanceOfA } from './reading';
import { isFinal, isSetPoint } from './rules';
import { plusOne } from './standing';
import type { Pair, Side, Team } from './state';
import { setPointChances, tallyOf, withPoint } from './tally';
import type { Turn } from './turns';

/** `undecided` counts for nobody until the user, or a typed result, says who won. */
export type Certainty = 'sure' | 'doubtful' | 'undecided';

export interface Verdict {
  readonly side: Side;
  readonly certainty: Certainty;
}

/** Why a set's points and its typed result are at odds. */
export type Misfit =
  | {
      readonly kind: 'missing' | 'extra';
      readonly count: number;
      readonly places: readonly Place[];
    }
  /** The user's own points rule the result out. */
  | { readonly kind: 'contradiction' }
  /** The serves give much the same result the other way round. */
  | { readonly kind: 'reversed' };

export interface PlayedTurn {
  readonly turn: Turn;
  /** The team at the near end during it. */
  readonly near: Team;
}

export interface PlayedSet {
  readonly turns: readonly PlayedTurn[];
  readonly from: Pair;
  readonly target: number | null;
  readonly finished: boolean;
  readonly result: Pair | null;
}

const LEAST_CHANCE = { sure: 0.8, doubtful: 0.6 };
/** What a set point's chance must outweigh before it says who won the set's last rally. */
const ANY_SCORE = 0.01;
const AT_SET_POINT = 0.7;
/** The last rally that was found may not be the last that was played. */
const WINNER_TAKES_LAST = 0.97;
/** A result that needs this many points flipped, where its reverse needs few, is questioned. */
const MANY_FLIPS = 3;

function verdictOf(chanceA: number | null): Verdict {
  if (chanceA === null) return { side: 'none', certainty: 'sure' };
  const chance = Math.max(chanceA, 1 - chanceA);
  if (chance < LEAST_CHANCE.doubtful) return { side: 'none', certainty: 'undecided' };
  return {
    side: chanceA > 0.5 ? 'A' : 'B',
    certainty: chance < LEAST_CHANCE.sure ? 'doubtful' : 'sure',
  };
}

const pointsAfter = (from: Pair, verdicts: readonly Verdict[]): Pair =>
  verdicts.reduce((points, { side }) => plusOne(points, side), from);

/** Each point goes to the team that serves next. The last rally has no next serve. */
function chancesFromServes({ turns }: PlayedSet): (number | null)[] {
  let nextNear: Team | null = null;
  const backwards = [...turns].reverse().map(({ turn, near }) => {
    const chance = nextNear || turn.given ? chanceOfA(turn, nextNear ?? near) : 0.5;
    if (turn.clip) nextNear = near;
    return chance;
  });
  return backwards.reverse();
}

function lastPointChance(set: PlayedSet, earlier: readonly (number | null)[]): number {
  const { from, target, finished, result } = set;
  if (result && result[0] !== result[1]) {
    return result[0] > result[1] ? WINNER_TAKES_LAST : 1 - WINNER_TAKES_LAST;
  }
  if (!finished || target === null) return 0.5;
  const tally = set.turns
    .slice(0, -1)
    .reduce(
      (sum, { turn }, n) => withPoint(sum, earlier[n] ?? null, turn.hidesRally),
      tallyOf(from),
    );
  const [a, b] = setPointChances(tally, target);
  const chance = (a + ANY_SCORE / 2) / (a + b + ANY_SCORE);
  // A team that the list shows at set point takes it, however unsure the count may be.
  const shown = pointsAfter(from, earlier.map(verdictOf));
  if (!isSetPoint(shown, target)) return chance;
  return shown[0] > shown[1] ? Math.max(chance, AT_SET_POINT) : Math.min(chance, 1 - AT_SET_POINT);
}

function isReversed([a, b]: Pair, result: Pair): boolean {
  const flipsTo = (lead: number): number => Math.abs(a - b - lead) / 2;
  const lead = result[0] - result[1];
  return flipsTo(lead) - flipsTo(-lead) >= MANY_FLIPS;
}

/** Who won each turn of a set. */
export function judgeSet(
  project: Project,
  set: PlayedSet,
): { verdicts: Verdict[]; misfit: Misfit | null } {
  const { from, result, target } = set;
  const turns = set.turns.map(({ turn }) => turn);
  const chances = chancesFromServes(set);
  if (turns.at(-1)?.given === null) {
    chances[chances.length - 1] = lastPointChance(set, chances.slice(0, -1));
  }
  const unfitted = chances.map(verdictOf);
  if (!result) return { verdicts: unfitted, misfit: null };

  const toFit = { chances: chances.filter((chance) => chance !== null), from, result, target };
  const fitted = canFit(toFit) ? fitResult(toFit) : undefined;
  if (fitted === null) return { verdicts: unfitted, misfit: { kind: 'contradiction' } };
  let next = 0;
  const verdicts = unfitted.map((verdict, index): Verdict => {
    const point = chances[index] === null ? undefined : fitted?.[next++];
    if (!point) return verdict;
    const overruled = verdict.side !== 'none' && verdict.side !== point.winner;
    const sure = point.chance >= LEAST_CHANCE.sure && !overruled;
    return { side: point.winner, certainty: sure ? 'sure' : 'doubtful' };
  });

  const missing = missingFrom(toFit);
  const count = Math.abs(missing);
  if (fitted && isReversed(pointsAfter(from, unfitted.slice(0, -1)), result))
    return { verdicts, misfit: { kind: 'reversed' } };
  if (missing > 0) {
    const places = placesOfMissing(project, turns, count);
    return { verdicts, misfit: { kind: 'missing', count, places } };
  }
  const places = missing < 0 && placesOfExtra(turns, count);
  return { verdicts, misfit: places ? { kind: 'extra', count, places } : null };
}

/** A set that is over, on a score that no set can end on. */
export const endsOddly = ({ finished, target, result }: PlayedSet, points: Pair): boolean =>
  finished && !result && target !== null && !isFinal(points, target);
