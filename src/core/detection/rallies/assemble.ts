import { framesIn, timeOfFrame } from '../footage';
import { sumOver } from '../../maths';
import type { RallyModel } from '../model';
import { isSideView, serveFrom, serveLogitsAt } from '../serves/serve';
import type { Rally } from '../types';
import { chancesOf, proposalFeatures, type Chances } from './confidence';
import { decode } from './decoder';
import { evidenceOf, priorsOf } from './evidence';
import type { ScoredStretch } from './logits';
import { featureOf, flyingOf } from './measure';
import { proposeRallies, type Proposal } from './proposals';
import { audioScoreOf, judgeSound, withSound } from './sound';

/** The chance of being a rally from which a proposal is sure, kept, or listed as a possible rally. */
const LEAST_CHANCE = { sure: 0.85, kept: 0.5, possible: 0.08, remainder: 0.25 };
/** With less flight than this, a proposal is kept only if it is sure. */
const LEAST_FLIGHT = framesIn(0.6);
/** Anything shorter, from the toss, is only a possible rally. */
const SHORTEST_KEPT = framesIn(2);
/** With this much flight over the main court, a proposal is listed however unlikely it is. */
const SURELY_LISTED_AIRTIME = framesIn(3);

/** A proposal with all that decides how it is listed. */
export interface JudgedProposal extends Proposal, Chances {
  readonly part: ScoredStretch;
  readonly kept: boolean;
  /** Frames of falling flight over the main court. */
  readonly airtime: number;
  /** The chance that what is said of it is right: that it is a well-cut rally if kept, or else a rally. */
  readonly videoScore: number;
  /** The same as `videoScore` when the sound tells nothing. */
  readonly audioScore: number;
}

/** Decodes by the picture, learns from that what the sound is worth, and decodes again with it. */
export function judgeProposals(
  parts: readonly ScoredStretch[],
  sound: Uint8Array | null,
  model: RallyModel,
): JudgedProposal[] {
  const priors = priorsOf(model);
  const seen = parts.map(({ logits }) => evidenceOf(logits));
  const heard =
    sound &&
    judgeSound(
      sound,
      parts.map(({ stretch }) => stretch),
      seen.map((evidence) => decode(evidence, priors)),
    );
  const proposals = parts.map((part, index) =>
    proposeRallies(part, heard ? withSound(seen[index]!, heard[index]!) : seen[index]!, priors),
  );
  const chances = proposalFeatures(parts, proposals).map((features) =>
    chancesOf(model.confidence, features),
  );
  // A throw can pass for an ace, but every match has some rally that is beyond doubt.
  const hasPlay = chances.flat().some(({ isRally }) => isRally >= LEAST_CHANCE.sure);

  return parts.flatMap((part, index) => {
    const [inAir, flying] = [featureOf(part, 'inAir'), flyingOf(part)];
    return proposals[index]!.map((proposal, row) => {
      const { from, to, origin } = proposal;
      const { isRally, isRight } = chances[index]![row]!;
      const hasBall = sumOver(flying, from, to) >= LEAST_FLIGHT;
      const isLikely = isRally >= (hasBall ? LEAST_CHANCE.kept : LEAST_CHANCE.sure);
      const kept = hasPlay && isLikely && to - from >= SHORTEST_KEPT && origin !== 'remainder';
      const videoScore = kept ? isRight : isRally;
      const audioScore = heard ? audioScoreOf(heard[index]!, proposal, videoScore) : videoScore;
      const airtime = sumOver(inAir, from, to);
      return { ...proposal, isRally, isRight, part, kept, airtime, videoScore, audioScore };
    });
  });
}

const rounded = (score: number): number => Math.round(score * 1000) / 1000;

/** The kept and the possible rallies, with their scores and serves. There is no quota of either. */
export function listRallies(proposals: readonly JudgedProposal[], model: RallyModel): Rally[] {
  // When nothing is kept, the finder has probably misread the recording, and everything is offered.
  const isNothingKept = !proposals.some(({ kept }) => kept);
  const listed = proposals.filter(
    ({ origin, isRally, airtime }) =>
      isNothingKept ||
      isRally >= (origin === 'remainder' ? LEAST_CHANCE.remainder : LEAST_CHANCE.possible) ||
      airtime >= SURELY_LISTED_AIRTIME,
  );
  const serves = listed.map(({ part, from }) => serveLogitsAt(model.serve, part.ball, from));
  const sideView = isSideView(serves.filter((_, index) => isNothingKept || listed[index]!.kept));
  return listed.map(({ part, from, to, kept, audioScore, videoScore }, index) => ({
    startMs: timeOfFrame(part.stretch, from),
    endMs: timeOfFrame(part.stretch, to),
    kept,
    audioScore: rounded(audioScore),
    videoScore: rounded(videoScore),
    serve: serveFrom(serves[index] ?? null, sideView),
  }));
}
