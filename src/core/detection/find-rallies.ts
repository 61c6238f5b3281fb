import type { Area } from '../project';
import type { Span } from '../span';
import { footageOf, FRAME_STEPS, frameAt, type Footage } from './footage';
import { sigmoid } from '../maths';
import { SHIPPED_MODEL, type RallyModel } from './model';
import { judgeProposals } from './rallies/judge-proposals';
import { listRallies } from './rallies/list-rallies';
import { judgeQuality } from './rallies/judge-quality';
import { scoreFrames, type ScoredStretch } from './rallies/logits';
import { measureBall } from './rallies/measure';
import { isSideView, likeliestToss, serveFrom, serveLogitsAt } from './serves/serve';
import type { FinderOptions, Findings, MatchFeatures, Rally } from './types';

const score = (footage: Footage, court: Area | null, model: RallyModel): ScoredStretch[] =>
  scoreFrames(measureBall(footage, court), court, model);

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

export function findRallies(features: MatchFeatures, options: FinderOptions): Findings {
  const parts = score(footageOf(features, options.spans), options.court, SHIPPED_MODEL);
  const proposals = judgeProposals(parts, features.sound, SHIPPED_MODEL);
  return {
    rallies: listRallies(proposals, SHIPPED_MODEL),
    curve: curveOf(features.stepCount, parts),
    quality: judgeQuality(features.picture, parts, proposals),
  };
}

/** The same finder for footage that another ball detector saw. */
export function ralliesIn(footage: Footage, model: RallyModel = SHIPPED_MODEL): Rally[] {
  return listRallies(judgeProposals(score(footage, null, model), null, model), model);
}

/**
 * Tells who serves in any span, such as a clip that the user has added or split. Making the
 * function reads the whole match, as `findRallies` does; each call of it is then instant.
 */
export function serveFinder(
  features: MatchFeatures,
  options: FinderOptions,
): (span: Span) => Rally['serve'] {
  const parts = score(footageOf(features, options.spans), options.court, SHIPPED_MODEL);
  const rallies = listRallies(judgeProposals(parts, null, SHIPPED_MODEL), SHIPPED_MODEL);
  const known = rallies.find(({ serve }) => serve)?.serve?.side;
  return (span) => {
    const part = parts.find(({ stretch }) => frameAt(stretch, span.startMs) < stretch.frameCount);
    if (!part) return null;
    const toss = likeliestToss(
      part.logits.toss,
      frameAt(part.stretch, span.startMs),
      frameAt(part.stretch, span.endMs),
    );
    const logits = toss === null ? null : serveLogitsAt(SHIPPED_MODEL.serve, part.ball, toss);
    return serveFrom(logits, known ? known === 'left' || known === 'right' : isSideView([logits]));
  };
}
