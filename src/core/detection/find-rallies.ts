import type { Area } from '../project';
import { footageOf, FRAME_STEPS, type Footage } from './footage';
import { sigmoid } from '../maths';
import { atOnce, type Sliced } from '../slices';
import { SHIPPED_MODEL, type RallyModel } from './model';
import { judgeProposals } from './rallies/judge-proposals';
import { listRallies } from './rallies/list-rallies';
import { judgeQuality } from './rallies/judge-quality';
import { scoreFrames, type ScoredStretch } from './rallies/logits';
import { measureBall } from './rallies/measure';
import type { FinderOptions, Findings, MatchFeatures, Rally } from './types';

export function* scoreFootage(
  footage: Footage,
  court: Area | null,
  model: RallyModel,
): Sliced<ScoredStretch[]> {
  return yield* scoreFrames(yield* measureBall(footage, court), court, model);
}

function curveOf(stepCount: number, parts: readonly ScoredStretch[]): Uint8Array {
  const curve = new Uint8Array(stepCount);
  for (const { stretch, logits } of parts) {
    logits.play.forEach((logit, frame) => {
      const step = stretch.firstStep + frame * FRAME_STEPS;
      curve.fill(Math.round(255 * sigmoid(logit)), step, step + FRAME_STEPS);
    });
  }
  return curve;
}

export function* findingRallies(features: MatchFeatures, options: FinderOptions): Sliced<Findings> {
  const footage = yield* footageOf(features, options.spans);
  const parts = yield* scoreFootage(footage, options.court, SHIPPED_MODEL);
  const proposals = yield* judgeProposals(parts, features.sound, SHIPPED_MODEL);
  return {
    rallies: yield* listRallies(proposals, SHIPPED_MODEL),
    curve: curveOf(features.stepCount, parts),
    quality: yield* judgeQuality(features.picture, parts, proposals),
  };
}

export const findRallies = (features: MatchFeatures, options: FinderOptions): Findings =>
  atOnce(findingRallies(features, options));

/** The same finder for footage that another ball detector saw. */
export function ralliesIn(footage: Footage, model: RallyModel = SHIPPED_MODEL): Rally[] {
  const parts = atOnce(scoreFootage(footage, null, model));
  return atOnce(listRallies(atOnce(judgeProposals(parts, null, model)), model));
}
