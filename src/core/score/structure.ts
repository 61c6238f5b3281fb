import type { Project } from '../project';
import { breakModels, type BreakModel } from './pauses';
import type { Proposal } from './hypothesis';
import { marked, searchStructure, type SetEnds, type Structure } from './search';
import { advance, openingOf, type Standing } from './standing';
import type { Rules } from './state';
import { rallyIndexAt, sequenceOf, type RallySequence } from './sequence';

/** A deleted set end does not come back within this many rallies, unless there is a break there. */
const VETO_REACH = 3;
/** The user's new set replaces a proposed one this near, in rallies for each point of a set's target. */
const MARK_REACH = { atBreak: 0.6, byCount: 1 };
const ANYWHERE: SetEnds = { fixed: new Map(), isOpen: () => true };

export const openingFor = ({ score }: Project): Standing =>
  openingOf(score.start, score.nearTeam ?? 'A', 'none');

const afterMarks = (project: Project, { marks }: RallySequence): Standing =>
  marks.reduce(advance, openingFor(project));

/** The rallies as the camera saw them, without anything that the user has said of them. */
const uncorrected = (project: Project): RallySequence =>
  sequenceOf({
    ...project,
    score: { ...project.score, calls: [], added: [], vetoes: [], results: [] },
  });

/** The likeliest structure under any break model, with that model. */
function searchFreely(
  match: RallySequence,
  opening: Standing,
  rules: Rules,
): Structure & { breaks: BreakModel } {
  const searched = breakModels(rules).map((breaks) => {
    const structure = searchStructure(match, opening, rules, breaks, ANYWHERE);
    return { ...structure, breaks, logit: structure.logit + breaks.logit };
  });
  return searched.reduce((best, tried) => (tried.logit > best.logit ? tried : best));
}

let lastSearch: { key: string; found: ReturnType<typeof searchFreely> } | null = null;

/** The search over the uncorrected rallies is most of the work, and no correction changes it. */
function searchOnce(
  seen: RallySequence,
  opening: Standing,
  rules: Rules,
): ReturnType<typeof searchFreely> {
  const facts = seen.rallies.map((rally) => [
    rally.startMs,
    rally.timeMs,
    rally.servedNear,
    rally.nextServedNear,
    rally.changesFile,
  ]);
  const key = JSON.stringify([facts, opening, rules]);
  if (lastSearch?.key !== key) lastSearch = { key, found: searchFreely(seen, opening, rules) };
  return lastSearch.found;
}

/** Those of the proposed ends that the user has neither deleted nor put somewhere else. */
function endsLeft(
  proposed: readonly Proposal[],
  { rallies }: RallySequence,
  rules: Rules,
): SetEnds {
  const ends = new Map(proposed.map((end) => [rallyIndexAt(rallies, end.timeMs), end]));
  const places = [...ends.keys()];
  const vetoed = rallies.flatMap(({ vetoes }, index) => (vetoes.includes('newSet') ? index : []));
  const isVetoed = (index: number, reach: number): boolean =>
    vetoed.some((at) => Math.abs(at - index) <= reach);

  for (const [index, { doubtful }] of ends) {
    if (isVetoed(index, doubtful ? VETO_REACH : 0)) ends.delete(index);
  }
  rallies.forEach((rally, index) => {
    if (!marked(rally, 'newSet')) return;
    const [nearest = NaN] = [...places].sort((a, b) => Math.abs(a - index) - Math.abs(b - index));
    const reach = ends.get(nearest)?.doubtful ? MARK_REACH.byCount : MARK_REACH.atBreak;
    if (Math.abs(nearest - index) <= reach * rules.setPoints) ends.delete(nearest);
  });
  return { fixed: ends, isOpen: (index) => !isVetoed(index, VETO_REACH) };
}

/**
 * Where the sets end and the teams switch sides. The set ends come from the recording alone, so no
 * point and no typed result can move one; side switches within a set follow its corrected points.
 * Only where the serves were not seen are sets ended by the user's own points.
 */
export function structureOf(project: Project, match: RallySequence, rules: Rules): Structure {
  const seen = uncorrected(project);
  const opening = afterMarks(project, match);
  const hasServes =
    2 * seen.rallies.filter((rally) => rally.servedNear !== 0.5).length >= seen.rallies.length;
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

/** The usual lengths of sets and matches, each with its prior log odds. */
const FORMATS = [
  { setPoints: 25, bestOf: 5, logit: 0 },
  { setPoints: 25, bestOf: 3, logit: -0.5 },
  { setPoints: 21, bestOf: 5, logit: -2 },
  { setPoints: 21, bestOf: 3, logit: -1.5 },
  { setPoints: 15, bestOf: 5, logit: -4 },
  { setPoints: 15, bestOf: 3, logit: -3.5 },
];
const SET_AFTER_DECIDER = -6;

/** `rules`, with the length of the sets and of the match that best explain the rallies. */
export function likeliestRules(project: Project, rules: Rules): Rules {
  const match = sequenceOf(project);
  const rated = FORMATS.map(({ logit, ...format }) => {
    const tried = { ...rules, ...format };
    const structure = searchFreely(match, afterMarks(project, match), tried);
    const surplus = Math.max(0, structure.lastSet - tried.bestOf);
    return { rules: tried, logit: logit + structure.logit + surplus * SET_AFTER_DECIDER };
  });
  return rated.reduce((best, tried) => (tried.logit > best.logit ? tried : best)).rules;
}
