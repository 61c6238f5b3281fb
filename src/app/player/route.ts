import { clamp } from '../../core/maths';
import { piecesOf, type Sources } from '../../core/source';
import { firstIndex, type Span } from '../../core/span';
import type { Leg } from './slot';

/** What the player may show, and the way that playing takes through it. */
interface Route {
  readonly legs: readonly Leg[];
  /** Playing jumps over what lies between these. Empty for no jumps. */
  readonly playlist: readonly Span[];
  readonly stopAtMs: number;
}

interface Place {
  readonly leg: Leg;
  readonly timeMs: number;
}

/** Where the deck that plays must stop, and where the other one takes over. */
export interface Join {
  readonly endMs: number;
  readonly next: Place | undefined;
  /** False at the very end, and at the end of the one span that was asked for. */
  readonly goesOn: boolean;
}

/** The legs of some spans. One that is among the `earlier` stays the same object, so its deck stays cued. */
export function legsOf(sources: Sources, spans: readonly Span[], earlier: readonly Leg[]): Leg[] {
  const known = new Map(earlier.map((leg) => [leg.startMs, leg]));
  return spans
    .flatMap((span) => piecesOf(sources, span))
    .map((piece) => {
      const [startMs, endMs] = [piece.startMs + piece.offsetMs, piece.endMs + piece.offsetMs];
      const old = known.get(startMs);
      return old?.file === piece.file && old.endMs === endMs ? old : { ...piece, startMs, endMs };
    });
}

/** A moment between two legs leads to the start of the later one. */
export function placeIn(legs: readonly Leg[], toMs: number): Place | undefined {
  const leg = legs[firstIndex(legs, ({ endMs }) => endMs > toMs)] ?? legs.at(-1);
  return leg && { leg, timeMs: clamp(Math.floor(toMs), leg.startMs, leg.endMs - 1) };
}

export function joinAfter({ leg, timeMs }: Place, { legs, playlist, stopAtMs }: Route): Join {
  const at = firstIndex(playlist, ({ endMs }) => endMs > timeMs);
  const listEndMs = playlist[at]?.endMs ?? Infinity;
  const onwardMs = listEndMs <= leg.endMs ? (playlist[at + 1]?.startMs ?? Infinity) : leg.endMs;
  const place = placeIn(legs, onwardMs);
  const next = place && place.timeMs >= onwardMs ? place : undefined;
  return {
    endMs: Math.min(leg.endMs, listEndMs, stopAtMs),
    next,
    goesOn: !!next && next.timeMs < stopAtMs,
  };
}
