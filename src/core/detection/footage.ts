import type { Span } from '../span';
import { ballSightings } from './ball-candidates';
import { motion } from './rows';
import { trackBall, type Flight } from './tracker';
import { STEP_MS, type MatchFeatures } from './types';

/** Rallies are judged in beats of two steps, which is as fine as their bounds can be told. */
export const BEAT_STEPS = 2;
export const BEAT_MS = BEAT_STEPS * STEP_MS;

export const beatsIn = (seconds: number): number => Math.round((seconds * 1000) / BEAT_MS);

/** What was seen in one unbroken part of a recording. Its own steps count from `firstStep`. */
export interface Stretch {
  readonly firstStep: number;
  readonly beatCount: number;
  readonly flights: readonly Flight[];
  /** The motion grid, as `rows.motion` gives it; null when only the ball was recorded. */
  readonly motionAt: ((step: number, cell: number) => number) | null;
}

/** All that the rally finder knows of the picture, whichever detector saw it. */
export interface Footage {
  readonly aspect: number;
  readonly stretches: readonly Stretch[];
}

/** Tracks the ball in each span apart, so that nothing outside the spans is read. */
export function footageOf(features: MatchFeatures, spans: readonly Span[]): Footage {
  const stretches = spans.flatMap((span): Stretch[] => {
    const firstStep = Math.ceil(span.startMs / STEP_MS);
    const endStep = Math.min(features.stepCount, Math.floor(span.endMs / STEP_MS));
    const beatCount = Math.floor((endStep - firstStep) / BEAT_STEPS);
    if (beatCount <= 0) return [];
    const sightings = ballSightings(features, firstStep, firstStep + beatCount * BEAT_STEPS);
    const motionAt = (step: number, cell: number): number =>
      motion(features.picture, firstStep + step, cell);
    return [{ firstStep, beatCount, flights: trackBall(sightings).flights, motionAt }];
  });
  return { aspect: features.aspect, stretches };
}

/** When a stretch's beat begins, on the match's clock. */
export const timeOfBeat = (stretch: Stretch, beat: number): number =>
  stretch.firstStep * STEP_MS + beat * BEAT_MS;

/** The nearest bound between beats. It may lie outside the stretch. */
export const beatAt = (stretch: Stretch, timeMs: number): number =>
  Math.round((timeMs - stretch.firstStep * STEP_MS) / BEAT_MS);
