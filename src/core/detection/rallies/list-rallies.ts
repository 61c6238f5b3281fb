import { mapPausing, type Sliced } from '../../slices';
import { framesIn, timeOfFrame } from '../footage';
import type { RallyModel } from '../model';
import { isSideView, serveFrom, serveLogitsAt } from '../serves/serve';
import type { Rally } from '../types';
import type { Run } from './decoder';
import type { JudgedProposal } from './judge-proposals';
import type { Proposal } from './proposals';

/**
 * The chance of being a rally from which a proposal is listed. Losing a point is worse than one
 * more tap, and a lone flight, which is all that a missed serve shows, always looks unlikely.
 */
const LEAST_CHANCE: Record<Proposal['origin'], number> = {
  decoded: 0.08,
  lenient: 0.08,
  chain: 0.005,
  remainder: 0.25,
};
/** Players also move between points, so a short burst with no ball must be likelier than that. */
const BURST = { frames: framesIn(5), leastChance: 0.5 };
/** With this much flight over the main court, a proposal is listed however unlikely it is. */
const SURELY_LISTED_AIRTIME = framesIn(3);
/** Little was seen of a possible rally, so it is widened to a short rally's length. */
const SHORTEST_POSSIBLE = framesIn(5);

const rounded = (score: number): number => Math.round(score * 1000) / 1000;

function mayBeRally({ origin, from, to, hasBall, isRally, airtime }: JudgedProposal): boolean {
  const isBurst = !hasBall && to - from < BURST.frames;
  const leastChance = isBurst ? BURST.leastChance : LEAST_CHANCE[origin];
  return isRally >= leastChance || airtime >= SURELY_LISTED_AIRTIME;
}

/** Widened evenly, up to half way to a possible neighbour, and up to a kept one. */
function widened(proposal: JudgedProposal, before?: JudgedProposal, after?: JudgedProposal): Run {
  const { from, to, part, kept } = proposal;
  const missing = kept ? 0 : Math.max(0, Math.ceil((SHORTEST_POSSIBLE - (to - from)) / 2));
  const room = (gap: number, neighbour: JudgedProposal): number =>
    neighbour.kept ? gap : Math.floor(gap / 2);
  const roomBefore = before?.part === part ? room(from - before.to, before) : from;
  const roomAfter =
    after?.part === part ? room(after.from - to, after) : part.stretch.frameCount - to;
  return { from: from - Math.min(missing, roomBefore), to: to + Math.min(missing, roomAfter) };
}

/** The kept and the possible rallies, with their scores and serves. There is no quota of either. */
export function* listRallies(
  proposals: readonly JudgedProposal[],
  model: RallyModel,
): Sliced<Rally[]> {
  // When nothing is kept, the finder may have misread the whole recording, so everything is offered.
  const isNothingKept = !proposals.some(({ kept }) => kept);
  const listed = isNothingKept ? proposals : proposals.filter(mayBeRally);
  const serves = yield* mapPausing(listed, ({ part, from }) =>
    serveLogitsAt(model.serve, part.ball, from),
  );
  const sideView = isSideView(serves.filter((_, index) => isNothingKept || listed[index]!.kept));
  return listed.map((proposal, index) => {
    const { from, to } = widened(proposal, listed[index - 1], listed[index + 1]);
    const { part, kept, audioScore, videoScore } = proposal;
    return {
      startMs: timeOfFrame(part.stretch, from),
      endMs: timeOfFrame(part.stretch, to),
      kept,
      audioScore: rounded(audioScore),
      videoScore: rounded(videoScore),
      serve: serveFrom(serves[index] ?? null, sideView),
    };
  });
}
