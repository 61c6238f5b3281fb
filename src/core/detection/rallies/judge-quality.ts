import type { Quality, QualityCause } from '../../quality';
import { FRAME_STEPS } from '../footage';
import { meanOver, quantile, sumOver } from '../../maths';
import { mapPausing, type Sliced } from '../../slices';
import { brightness, isAnalysed, shake } from '../features/rows';
import type { JudgedProposal } from './judge-proposals';
import type { ScoredStretch } from './logits';

/** A recording is poor when its own chances promise a lower event F1 than this. */
const LEAST_EXPECTED_F1 = 0.7;
/** In pixels a step, a quarter of the time. A tripod stays under 0.5. */
const MOVING_CAMERA = 1.5;
/** A picture is dark when its mean luma, which runs from 16 to 235, is usually under this. */
const DARK = 80;
/** The share of the kept rallies' time in which the ball is seen in flight, on usual footage. */
const LEAST_BALL_SHARE = 0.5;

/** The event F1 that the chances add up to, counting what was not kept as missed. */
function expectedF1(proposals: readonly JudgedProposal[]): number {
  const kept = proposals.filter((proposal) => proposal.kept);
  const right = sumOver(kept.map(({ isRight }) => isRight));
  const rallies = sumOver(
    proposals.filter(({ origin }) => origin !== 'remainder').map(({ isRally }) => isRally),
  );
  return kept.length ? (2 * right) / (kept.length + rallies) : 0;
}

export function* judgeQuality(
  picture: Uint8Array,
  parts: readonly ScoredStretch[],
  proposals: readonly JudgedProposal[],
): Sliced<Quality> {
  if (expectedF1(proposals) >= LEAST_EXPECTED_F1) return { grade: 'good', causes: [] };

  const steps = parts
    .flatMap(({ stretch: { firstStep, frameCount } }) =>
      Array.from({ length: frameCount }, (_, frame) => firstStep + frame * FRAME_STEPS),
    )
    .filter((step) => isAnalysed(picture, step));
  const shakes = yield* mapPausing(steps, (step) => shake(picture, step));
  const lumas = yield* mapPausing(steps, (step) => brightness(picture, step));
  const kept = proposals.filter((proposal) => proposal.kept);
  const ballShares = kept.map(({ airtime, from, to }) => airtime / (to - from));

  const applies: Record<QualityCause, boolean> = {
    cameraMoving: quantile(shakes, 0.75) > MOVING_CAMERA,
    ballRarelySeen: meanOver(ballShares, 0, kept.length) < LEAST_BALL_SHARE,
    tooDark: lumas.length > 0 && quantile(lumas, 0.5) < DARK,
  };
  const causes = (Object.keys(applies) as QualityCause[]).filter((cause) => applies[cause]);
  return { grade: 'poor', causes };
}
