import { framesIn } from '../footage';
import { meanOver, sigmoid, sumOver } from '../../maths';
import { mapPausing, mapSliced, type Sliced } from '../../slices';
import type { RallyModel } from '../model';
import { chancesOf, proposalFeatures, type Chances } from './confidence';
import { decode } from './decoder';
import { evidenceOf, priorsOf } from './evidence';
import type { ScoredStretch } from './logits';
import { featureOf, flyingOf } from './measure';
import { proposeRallies, type Proposal } from './proposals';
import { audioScoreOf, judgeSound, withSound } from './sound';

/** The chance of being a rally from which a proposal is kept, and from which it is beyond doubt. */
const LEAST_CHANCE = { kept: 0.5, sure: 0.85 };
/** With less flight than this, a proposal is without a ball. */
const LEAST_FLIGHT = framesIn(0.6);
/** Anything shorter is only a possible rally. Without a ball, a burst of movement is no ace. */
const SHORTEST_KEPT = { withBall: framesIn(2), without: framesIn(6) };

/** A proposal with all that decides how it is listed. */
export interface JudgedProposal extends Proposal, Chances {
  readonly part: ScoredStretch;
  readonly kept: boolean;
  /** A ball was seen flying in it. Otherwise only the players' motion speaks for it. */
  readonly hasBall: boolean;
  /** Frames of falling flight over the main court. */
  readonly airtime: number;
  /** The chance that what is said of it is right: that it is a well-cut rally if kept, or else a rally. */
  readonly videoScore: number;
  /** The same as `videoScore` when the sound tells nothing. */
  readonly audioScore: number;
}

/** Decodes by the picture, learns from that what the sound is worth, and decodes again with it. */
export function* judgeProposals(
  parts: readonly ScoredStretch[],
  sound: Uint8Array | null,
  model: RallyModel,
): Sliced<JudgedProposal[]> {
  const priors = priorsOf(model);
  const stretches = parts.map(({ stretch }) => stretch);
  const seen = yield* mapPausing(parts, ({ logits }) => evidenceOf(logits));
  const runs = yield* mapSliced(seen, (evidence) => decode(evidence, priors));
  const heard = sound && (yield* judgeSound(sound, stretches, runs));
  const proposals = yield* mapSliced(parts, (part, index) =>
    heard
      ? proposeRallies(part, withSound(seen[index]!, heard[index]!), priors)
      : proposeRallies(part, seen[index]!, priors, runs[index]),
  );
  const features = yield* proposalFeatures(parts, proposals);
  const chances = yield* mapSliced(features, (rows) => chancesOf(model.confidence, rows));
  // A throw can pass for an ace, but in every match the ball alone shows some rally beyond doubt.
  const hasPlay = parts.some(({ byBall }, index) =>
    proposals[index]!.some(
      ({ from, to }, row) =>
        chances[index]![row]!.isRally >= LEAST_CHANCE.sure &&
        sigmoid(meanOver(byBall.play, from, to)) >= LEAST_CHANCE.sure,
    ),
  );

  return parts.flatMap((part, index) => {
    const [inAir, flying] = [featureOf(part, 'inAir'), flyingOf(part)];
    return proposals[index]!.map((proposal, row) => {
      const { from, to, origin } = proposal;
      const { isRally, isRight } = chances[index]![row]!;
      const hasBall = sumOver(flying, from, to) >= LEAST_FLIGHT;
      const isLikely = hasBall
        ? isRally >= LEAST_CHANCE.kept && to - from >= SHORTEST_KEPT.withBall
        : isRally >= LEAST_CHANCE.sure && to - from >= SHORTEST_KEPT.without;
      const kept = hasPlay && isLikely && origin !== 'remainder';
      const videoScore = kept ? isRight : isRally;
      const audioScore = heard ? audioScoreOf(heard[index]!, proposal, videoScore) : videoScore;
      const airtime = sumOver(inAir, from, to);
      return {
        ...proposal,
        isRally,
        isRight,
        part,
        kept,
        hasBall,
        airtime,
        videoScore,
        audioScore,
      };
    });
  });
}
