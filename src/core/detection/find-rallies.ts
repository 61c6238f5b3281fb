import type { Area } from '../project';
import type { Span } from '../span';
import { assembleRallies } from './assemble';
import { cuesOf, type CuedStretch } from './cues';
import { BEAT_STEPS, beatAt, footageOf, type Footage } from './footage';
import { judgeQuality } from './judge-quality';
import { sigmoid } from './maths';
import { SHIPPED_MODEL, type RallyModel } from './model';
import { runNetwork } from './network';
import { likeliestToss, oddsOf, type Odds } from './play';
import { isSideView, serveFrom, serveOddsAt } from './serve';
import type { FinderOptions, Findings, MatchFeatures, Rally } from './types';

export function curveOf(
  stepCount: number,
  cued: readonly CuedStretch[],
  odds: readonly Odds[],
): Uint8Array {
  const curve = new Uint8Array(stepCount);
  cued.forEach(({ stretch }, index) =>
    odds[index]!.play.forEach((value, beat) => {
      const step = stretch.firstStep + beat * BEAT_STEPS;
      curve.fill(Math.round(255 * sigmoid(value)), step, step + BEAT_STEPS);
    }),
  );
  return curve;
}

export function findRallies(features: MatchFeatures, options: FinderOptions): Findings {
  const cued = cuesOf(footageOf(features, options.spans), options.court);
  const odds = cued.map(({ play }) => oddsOf(runNetwork(SHIPPED_MODEL.play, play)));
  const rallies = assembleRallies(cued, odds, features.sound, SHIPPED_MODEL);
  return {
    rallies,
    quality: judgeQuality(rallies),
    curve: curveOf(features.stepCount, cued, odds),
  };
}

/** The same finder for footage that another ball detector saw. */
export function ralliesIn(
  footage: Footage,
  court: Area | null = null,
  model: RallyModel = SHIPPED_MODEL,
): Rally[] {
  const cued = cuesOf(footage, court);
  const odds = cued.map(({ play }) => oddsOf(runNetwork(model.play, play)));
  return assembleRallies(cued, odds, null, model);
}

/**
 * Tells who serves in any span, such as a clip that the user has added or split. Making the
 * function reads the whole match, as `findRallies` does; each call of it is then instant.
 */
export function serveFinder(
  features: MatchFeatures,
  options: FinderOptions,
): (span: Span) => Rally['serve'] {
  const cued = cuesOf(footageOf(features, options.spans), options.court);
  const odds = cued.map(({ play }) => oddsOf(runNetwork(SHIPPED_MODEL.play, play)));
  const rallies = assembleRallies(cued, odds, null, SHIPPED_MODEL);
  const known = rallies.find(({ kept, serve }) => kept && serve)?.serve?.side;
  return (span) => {
    const index = cued.findIndex(
      ({ stretch }) => beatAt(stretch, span.startMs) < stretch.beatCount,
    );
    const part = cued[index];
    if (!part) return null;
    const toss = likeliestToss(
      odds[index]!,
      beatAt(part.stretch, span.startMs),
      beatAt(part.stretch, span.endMs),
    );
    const serveOdds = toss === null ? null : serveOddsAt(SHIPPED_MODEL.serve, part, toss);
    return serveFrom(
      serveOdds,
      known ? known === 'left' || known === 'right' : isSideView([serveOdds]),
    );
  };
}
