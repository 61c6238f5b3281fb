import { readingSightings } from '../detection/tracking/ball-candidates';
import { quantile } from '../maths';
import { crowdBandDb, SILENCE_DB } from '../detection/features/rows';
import { trackingBall, type BallTrack } from '../detection/tracking/tracker';
import { STEP_MS, type MatchFeatures } from '../detection/types';
import type { Area } from '../project';
import type { Sliced } from '../slices';
import type { Span } from '../span';

/** A cheer starts at the dead ball, and has peaked within this time. */
const REACTION_MS = 3000;

/** What makes a rally worth watching, as far as the features tell. */
export interface Action {
  /** Arcs of the ball between two touches. */
  readonly flights: number;
  /** How fast the ball goes at its quickest, in picture widths a second. */
  readonly pace: number;
  /** How much louder voices are after the rally than during it, in decibels. */
  readonly cheerDb: number;
}

export function stepsOf(features: MatchFeatures, span: Span): [first: number, end: number] {
  const step = (ms: number): number => Math.min(features.stepCount, Math.round(ms / STEP_MS));
  return [step(span.startMs), step(span.endMs)];
}

/** The ball's track within a span. Its steps count from the span's first. */
export function* trackingWithin(
  features: MatchFeatures,
  span: Span,
  court: Area | null,
): Sliced<BallTrack> {
  const sightings = yield* readingSightings(features, ...stepsOf(features, span));
  // Only the sides count: the ball flies far above any area drawn around a court.
  const candidates = sightings.candidates.filter(
    ({ x }) => !court || (court.x <= x && x <= court.x + court.width),
  );
  return yield* trackingBall({ ...sightings, candidates });
}

function crowdLevel(features: MatchFeatures, span: Span, share: number): number | null {
  const [first, end] = stepsOf(features, span);
  const levels: number[] = [];
  for (let step = first; features.sound && step < end; step++) {
    const level = crowdBandDb(features.sound, step);
    if (level > SILENCE_DB) levels.push(level);
  }
  return levels.length ? quantile(levels, share) : null;
}

export function* measuringAction(
  features: MatchFeatures,
  play: Span,
  court: Area | null,
): Sliced<Action> {
  const { flights, vx, vy, x } = yield* trackingWithin(features, play, court);
  const speeds = Array.from(x.keys())
    .filter((step) => !Number.isNaN(x[step]))
    .map((step) => Math.hypot(vx[step] ?? 0, (vy[step] ?? 0) / features.aspect));

  // One ball makes one flight at a time; those that overlap it are other balls.
  let [count, freeFrom] = [0, 0];
  for (const flight of flights) {
    if (flight.firstStep < freeFrom) continue;
    count++;
    freeFrom = flight.lastStep - 1;
  }

  const during = crowdLevel(features, play, 0.5);
  const after = crowdLevel(features, { startMs: play.endMs, endMs: play.endMs + REACTION_MS }, 0.7);
  return {
    flights: count,
    pace: speeds.length ? quantile(speeds, 0.9) : 0,
    cheerDb: during === null || after === null ? 0 : Math.max(0, after - during),
  };
}
