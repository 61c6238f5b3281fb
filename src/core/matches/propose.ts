import type { Project } from '../project';
import { intersect, lengthOf, overlapping, totalLength, union, type Span } from '../span';
import { playSpan, rawSpan } from '../timeline/clip';
import { gameSpan, MIN_GAME_MS, playableSpans } from '../timeline/range';
import { exchangesOf, SHORTEST_BREAK_MS, tellFromWarmUp, type Exchange } from './warm-up';

/** From just before a match's first serve to just after its last point. */
export interface ProposedMatch extends Span {
  readonly rallyCount: number;
}

export interface MatchProposal {
  /** In order. */
  readonly matches: readonly ProposedMatch[];
  /** The stretches outside the matches in which balls were flying. */
  readonly warmUps: readonly Span[];
}

/** Rallies with no break between them: a set, as a rule. */
type Block = readonly Exchange[];

/** Fewer rallies than these, with a break on either side, are people knocking a ball about. */
const FEWEST_RALLIES = 4;
/** A set to 15 has about this many at the least. */
const FEWEST_IN_A_SET = 20;
const MOST_SETS = 5;
/**
 * How long a break must be to end a match. Breaks between sets take two to five and a half minutes,
 * and substitutes often play about in them. Anywhere else, a warm-up is a sign of new teams.
 */
const MATCH_BREAK_MS = {
  afterOneSet: 450_000,
  afterMoreSets: 360_000,
  afterLastSet: SHORTEST_BREAK_MS,
  withinSet: 450_000,
  withinSetWithWarmUp: SHORTEST_BREAK_MS,
};
const SHORTEST_WARM_UP_MS = 45_000;
/** Room for the longest padding. */
const MARGIN_MS = 10_000;

const spanOf = (block: Block): Span => ({ startMs: block[0]!.startMs, endMs: block.at(-1)!.endMs });

function blocksOf(rallies: readonly Exchange[]): Block[] {
  const blocks: Exchange[][] = [];
  for (const rally of rallies) {
    const block = blocks.at(-1);
    if (block && rally.startMs - spanOf(block).endMs < SHORTEST_BREAK_MS) block.push(rally);
    else blocks.push([rally]);
  }
  return blocks.filter(({ length }) => length >= FEWEST_RALLIES);
}

function breakThatEnds(match: readonly Block[], hasWarmUp: boolean): number {
  const sets = match.filter(({ length }) => length >= FEWEST_IN_A_SET).length;
  if (sets >= MOST_SETS) return MATCH_BREAK_MS.afterLastSet;
  if (sets > 0) return sets > 1 ? MATCH_BREAK_MS.afterMoreSets : MATCH_BREAK_MS.afterOneSet;
  return hasWarmUp ? MATCH_BREAK_MS.withinSetWithWarmUp : MATCH_BREAK_MS.withinSet;
}

/** `activity` is the time of every clip, in order and disjoint. */
function matchesOf(blocks: readonly Block[], activity: readonly Span[]): Block[] {
  const matches: Block[][] = [];
  for (const block of blocks) {
    const match = matches.at(-1);
    const pause = { startMs: match?.at(-1)?.at(-1)?.endMs ?? 0, endMs: block[0]!.startMs };
    const hasWarmUp = totalLength(overlapping(activity, pause)) >= SHORTEST_WARM_UP_MS;
    if (match && lengthOf(pause) < breakThatEnds(match, hasWarmUp)) match.push(block);
    else matches.push([block]);
  }
  return matches.map((match) => match.flat());
}

/** A match's play with a margin, which stops short of the warm-up on either side. */
function withMargin(play: Span, activity: readonly Span[]): Span {
  const ends = activity.map(({ endMs }) => endMs).filter((endMs) => endMs <= play.startMs);
  const starts = activity.map(({ startMs }) => startMs).filter((startMs) => startMs >= play.endMs);
  return {
    startMs: Math.max(play.startMs - MARGIN_MS, ends.at(-1) ?? -Infinity),
    endMs: Math.min(play.endMs + MARGIN_MS, starts[0] ?? Infinity),
  };
}

/** Where the matches of a game range begin and end, by its pauses and its serves. It changes nothing. */
export function proposeMatches(project: Project): MatchProposal {
  const [game, playable] = [gameSpan(project), playableSpans(project)];
  const clips = project.clips.filter((clip) => overlapping(playable, rawSpan(clip)).length);
  const exchanges = exchangesOf(clips);
  const isRally = tellFromWarmUp(exchanges);
  const blocks = blocksOf(exchanges.filter((_, index) => isRally[index]));
  const plays = clips.map(playSpan);

  const matches = matchesOf(blocks, union(plays)).flatMap((rallies) => {
    const span = intersect(withMargin(spanOf(rallies), plays), game);
    if (!span || lengthOf(span) < MIN_GAME_MS) return [];
    const kept = clips.filter((clip) => clip.kept && intersect(rawSpan(clip), span));
    return { ...span, rallyCount: kept.length };
  });

  const between = [game.startMs, ...matches.map(({ endMs }) => endMs)].map((startMs, index) => ({
    startMs,
    endMs: matches[index]?.startMs ?? game.endMs,
  }));
  const warmUps = between.flatMap((pause) => {
    const busy = union(plays.flatMap((play) => intersect(play, pause) ?? []));
    if (totalLength(busy) < SHORTEST_WARM_UP_MS) return [];
    return { startMs: busy[0]!.startMs, endMs: busy.at(-1)!.endMs };
  });
  return { matches, warmUps };
}

/** Whether there is anything to ask the user: several matches, or a warm-up beside the only one. */
export const isWorthOffering = ({ matches, warmUps }: MatchProposal): boolean =>
  matches.length > 1 || (matches.length === 1 && warmUps.length > 0);

/** The proposal with the match that starts at `startMs` and the one before it taken as one, as when a long stoppage parted them. */
export function joinWithPrevious(
  { matches, warmUps }: MatchProposal,
  startMs: number,
): MatchProposal {
  const index = matches.findIndex((match) => match.startMs === startMs) - 1;
  const [first, second] = [matches[index], matches[index + 1]];
  if (!first || !second) return { matches, warmUps };
  const rallyCount = first.rallyCount + second.rallyCount;
  const joined = { startMs: first.startMs, endMs: second.endMs, rallyCount };
  return {
    matches: [...matches.slice(0, index), joined, ...matches.slice(index + 2)],
    warmUps: warmUps.filter((span) => !intersect(span, joined)),
  };
}
