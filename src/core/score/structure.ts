import type { Project } from '../project';
import { kindsOfBreaks, type Breaks } from './pauses';
import type { Proposal } from './reading';
import { marked, searchStructure, type Ends, type Structure } from './search';
import { advance, openingOf, type Standing } from './standing';
import type { Rules } from './state';
import { turnIndexAt, turnsOf, type Turns } from './turns';

/** A deleted set end does not come back within this many turns, unless there is a break there. */
const VETO_REACH = 3;
/** The user's new set replaces a proposed one this near, in turns for each point of a set's target. */
const MARK_REACH = { atBreak: 0.6, byCount: 1 };
const ANYWHERE: Ends = { fixed: new Map(), isOpen: () => true };

export const openingFor = ({ score }: Project): Standing =>
  openingOf(score.start, score.nearTeam ?? 'A', 'none');

const afterMarks = (project: Project, { marks }: Turns): Standing =>
  marks.reduce(advance, openingFor(project));

/** The rallies as the camera saw them, without anything that the user has said of them. */
const uncorrected = (project: Project): Turns =>
  turnsOf({
    ...project,
    score: { ...project.score, calls: [], added: [], vetoes: [], results: [] },
  });

/** The likeliest structure under any kind of breaks, with that kind. */
function searchFreely(
  match: Turns,
  opening: Standing,
  rules: Rules,
): Structure & { breaks: Breaks } {
  const searched = kindsOfBreaks(rules).map((breaks) => {
    const structure = searchStructure(match, opening, rules, breaks, ANYWHERE);
    return { ...structure, breaks, odds: structure.odds + breaks.odds };
  });
  return searched.reduce((best, tried) => (tried.odds > best.odds ? tried : best));
}

let lastSearch: { key: string; found: ReturnType<typeof searchFreely> } | null = null;

/** The search over the uncorrected rallies is most of the work, and no correction changes it. */
function searchOnce(seen: Turns, opening: Standing, rules: Rules): ReturnType<typeof searchFreely> {
  const facts = seen.turns.map((turn) => [
    turn.startMs,
    turn.timeMs,
    turn.servedNear,
    turn.changesFile,
  ]);
  const key = JSON.stringify([facts, opening, rules]);
  if (lastSearch?.key !== key) lastSearch = { key, found: searchFreely(seen, opening, rules) };
  return lastSearch.found;
}

/** Those of the proposed ends that the user has neither deleted nor put somewhere else. */
function endsLeft(proposed: readonly Proposal[], { turns }: Turns, rules: Rules): Ends {
  const ends = new Map(proposed.map((end) => [turnIndexAt(turns, end.timeMs), end]));
  const places = [...ends.keys()];
  const vetoed = turns.flatMap(({ vetoes }, index) => (vetoes.includes('newSet') ? index : []));
  const isVetoed = (index: number, reach: number): boolean =>
    vetoed.some((at) => Math.abs(at - index) <= reach);

  for (const [index, { doubtful }] of ends) {
    if (isVetoed(index, doubtful ? VETO_REACH : 0)) ends.delete(index);
  }
  turns.forEach((turn, index) => {
    if (!marked(turn, 'newSet')) return;
    const [nearest = NaN] = [...places].sort((a, b) => Math.abs(a - index) - Math.abs(b - index));
    const reach = ends.get(nearest)?.doubtful ? MARK_REACH.byCount : MARK_REACH.atBreak;
    if (Math.abs(nearest - index) <= reach * rules.setPoints) ends.delete(nearest);
  });
  return { fixed: ends, isOpen: (index) => !isVetoed(index, VETO_REACH) };
}

/**
 * Where the sets end and the teams change ends. The set ends come from the recording alone, so no
 * point and no typed result can move one; side switches within a set follow its corrected points.
 * Only where the serves were not seen are the user's points the count that ends a set.
 */
export function structureOf(project: Project, match: Turns, rules: Rules): Structure {
  const seen = uncorrected(project);
  const opening = afterMarks(project, match);
  const hasServes =
    2 * seen.turns.filter((turn) => turn.servedNear !== 0.5).length >= seen.turns.length;
  const { proposals, breaks } = searchOnce(seen, opening, rules);
  const proposed = proposals.filter(
    ({ kind, doubtful }) => kind === 'newSet' && (hasServes || !doubtful),
  );
  const ends = endsLeft(proposed, match, rules);
  return searchStructure(
    match,
    opening,
    rules,
    breaks,
    hasServes ? { ...ends, isOpen: () => false } : ends,
  );
}

/** The usual lengths of sets and matches, each with the log odds that it starts with. */
const FORMATS = [
  { setPoints: 25, bestOf: 5, odds: 0 },
  { setPoints: 25, bestOf: 3, odds: -0.5 },
  { setPoints: 21, bestOf: 5, odds: -2 },
  { setPoints: 21, bestOf: 3, odds: -1.5 },
  { setPoints: 15, bestOf: 5, odds: -4 },
  { setPoints: 15, bestOf: 3, odds: -3.5 },
];
const SET_AFTER_DECIDER = -6;

/** `rules`, with the length of the sets and of the match that best explain the rallies. */
export function likeliestRules(project: Project, rules: Rules): Rules {
  const match = turnsOf(project);
  const rated = FORMATS.map(({ odds, ...format }) => {
    const tried = { ...rules, ...format };
    const structure = searchFreely(match, afterMarks(project, match), tried);
    const surplus = Math.max(0, structure.lastSet - tried.bestOf);
    return { rules: tried, odds: odds + structure.odds + surplus * SET_AFTER_DECIDER };
  });
  return rated.reduce((best, tried) => (tried.odds > best.odds ? tried : best)).rules;
}
