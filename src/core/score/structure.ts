import type { Project } from '../project';
import { atOnce, mapSliced, type Sliced } from '../slices';
import { breakModels, type BreakModel } from './pauses';
import type { Proposal } from './hypothesis';
import { marked, searchSteps, searchStructure, type SetEnds, type Structure } from './search';
import { advance, openingOf, type Standing } from './standing';
import type { Rules } from './state';
import { rallyIndexAt, sequenceOf, type RallySequence } from './sequence';

/** A deleted set end does not come back within this many rallies, unless there is a break there. */
const VETO_REACH = 3;
/** The user's new set replaces a proposed one this near, in rallies for each point of a set's target. */
const MARK_REACH = { atBreak: 0.6, byCount: 1 };
/** A break model that is this far behind the best, in log odds, is given up. */
const MODEL_MARGIN = 11;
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

type FreeStructure = Structure & { readonly breaks: BreakModel };

/**
 * The likeliest structure under any break model, with that model. The models' searches go rally by
 * rally together, so that one which falls far behind can be given up.
 */
function* searchFreely(
  match: RallySequence,
  opening: Standing,
  rules: Rules,
): Sliced<FreeStructure> {
  let searches = breakModels(rules).map((breaks) => ({
    breaks,
    steps: searchSteps(match, opening, rules, breaks, ANYWHERE),
    logit: 0,
  }));
  const found: FreeStructure[] = [];
  while (!found.length) {
    let best = -Infinity;
    for (const search of searches) {
      const { breaks, steps } = search;
      const step = steps.next();
      if (step.done) found.push({ ...step.value, breaks, logit: step.value.logit + breaks.logit });
      else search.logit = step.value + breaks.logit;
      best = Math.max(best, search.logit);
    }
    searches = searches.filter(({ logit }) => logit >= best - MODEL_MARGIN);
    yield;
  }
  return found.reduce((best, tried) => (tried.logit > best.logit ? tried : best));
}

let lastSearch: { key: string; found: FreeStructure } | null = null;

/** The search over the uncorrected rallies is most of the work, and no correction changes it. */
function searchOnce(seen: RallySequence, opening: Standing, rules: Rules): FreeStructure {
  const facts = seen.rallies.map((rally) => [
    rally.startMs,
    rally.timeMs,
    rally.servedNear,
    rally.nextServedNear,
    rally.changesFile,
  ]);
  const key = JSON.stringify([facts, opening, rules]);
  if (lastSearch?.key !== key)
    lastSearch = { key, found: atOnce(searchFreely(seen, opening, rules)) };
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
export function* findLikeliestRules(project: Project, rules: Rules): Sliced<Rules> {
  const match = sequenceOf(project);
  const rated = yield* mapSliced(FORMATS, function* ({ logit, ...format }) {
    const tried = { ...rules, ...format };
    const structure = yield* searchFreely(match, afterMarks(project, match), tried);
    const surplus = Math.max(0, structure.lastSet - tried.bestOf);
    return { rules: tried, logit: logit + structure.logit + surplus * SET_AFTER_DECIDER };
  });
  return rated.reduce((best, tried) => (tried.logit > best.logit ? tried : best)).rules;
}

export const likeliestRules = (project: Project, rules: Rules): Rules =>
  atOnce(findLikeliestRules(project, rules));
