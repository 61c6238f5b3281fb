import { footageOf } from '../../src/core/detection/footage';
import { STEP_MS } from '../../src/core/detection/types';
import type { DetectionReport } from '../../src/core/formats/detection-report';
import { atOnce } from '../../src/core/slices';
import { lengthOf, overlaps, subtract, union, type Span } from '../../src/core/span';
import type { Recording } from './recordings';

/** Anything shorter says too little of its court. */
const SHORTEST_MS = 60_000;

/** A user's match as recordings to learn from. It is cut wherever a possible rally is undecided. */
export function recordingsOf({
  features,
  spans,
  court,
  rallies,
  undecided,
}: DetectionReport): Recording[] {
  const known = spans.flatMap((span) => subtract(span, union(undecided)));
  const long = known.filter((span) => lengthOf(span) >= SHORTEST_MS);
  const { aspect, stretches } = atOnce(footageOf(features, long));
  return stretches.map((stretch, index) => {
    const firstMs = stretch.firstStep * STEP_MS;
    const onOwnClock = ({ startMs, endMs }: Span): Span => ({
      startMs: startMs - firstMs,
      endMs: endMs - firstMs,
    });
    return {
      footage: { aspect, stretches: [{ ...stretch, firstStep: 0 }] },
      court,
      warmUpMs: 0,
      rallies: rallies.filter((rally) => overlaps(rally, long[index]!)).map(onOwnClock),
    };
  });
}
