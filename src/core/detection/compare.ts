import { byStart, intersect, lengthOf, totalLength, union, type Span } from '../span';
import { quantile } from '../maths';

/** A found rally is a true one when they share at least this much of their joint time. */
const MIN_OVERLAP = 0.5;

type Found = Span & { readonly kept: boolean };

export interface Match<T extends Found = Found, U extends Span = Span> {
  readonly found: T;
  readonly truth: U;
}

/** How found rallies measure against the true ones. Shares run from 0 to 1. */
export interface Comparison<T extends Found = Found, U extends Span = Span> {
  readonly trueCount: number;
  readonly keptCount: number;
  /** Possible rallies, which are listed as removed. They keep a rally from being lost, and count for nothing else. */
  readonly removedCount: number;
  readonly precision: number;
  readonly recall: number;
  readonly eventF1: number;
  readonly lostShare: number;
  /** The median distance between found and true bounds of matched rallies; null with no match. */
  readonly boundaryErrorMs: number | null;
  readonly matches: readonly Match<T, U>[];
  /** Kept, but matching no true rally. */
  readonly wrong: readonly T[];
  /** True rallies that no kept one matches. */
  readonly missed: readonly U[];
  /** True rallies of which the listed ones, kept or not, cover less than half. */
  readonly lost: readonly U[];
}

export function overlapOverUnion(a: Span, b: Span): number {
  const shared = intersect(a, b);
  return shared ? lengthOf(shared) / (lengthOf(a) + lengthOf(b) - lengthOf(shared)) : 0;
}

const coveredLength = (span: Span, cover: readonly Span[]): number =>
  totalLength(union(cover.flatMap((other) => intersect(span, other) ?? [])));

/** Matches kept rallies to true ones, one to one, unpadded. */
export function compareRallies<T extends Found, U extends Span>(
  found: readonly T[],
  truth: readonly U[],
): Comparison<T, U> {
  const kept = found.filter((rally) => rally.kept);
  const pairs = kept
    .flatMap((rally) =>
      truth
        .filter((span) => overlapOverUnion(rally, span) >= MIN_OVERLAP)
        .map((span) => ({ found: rally, truth: span })),
    )
    .sort((a, b) => overlapOverUnion(b.found, b.truth) - overlapOverUnion(a.found, a.truth));
  const [wrong, missed] = [new Set(kept), new Set(truth)];
  const matches: Match<T, U>[] = [];
  for (const pair of pairs) {
    if (!wrong.has(pair.found) || !missed.has(pair.truth)) continue;
    wrong.delete(pair.found);
    missed.delete(pair.truth);
    matches.push(pair);
  }
  return summarise(
    matches.sort((a, b) => byStart(a.truth, b.truth)),
    [...wrong],
    [...missed],
    truth.filter((span) => 2 * coveredLength(span, found) < lengthOf(span)),
    found.length - kept.length,
  );
}

/** Several recordings as one, in which every rally weighs the same. */
export function poolComparisons<T extends Found, U extends Span>(
  parts: readonly Comparison<T, U>[],
): Comparison<T, U> {
  return summarise(
    parts.flatMap((part) => part.matches),
    parts.flatMap((part) => part.wrong),
    parts.flatMap((part) => part.missed),
    parts.flatMap((part) => part.lost),
    parts.reduce((sum, part) => sum + part.removedCount, 0),
  );
}

function summarise<T extends Found, U extends Span>(
  matches: readonly Match<T, U>[],
  wrong: readonly T[],
  missed: readonly U[],
  lost: readonly U[],
  removedCount: number,
): Comparison<T, U> {
  const keptCount = matches.length + wrong.length;
  const trueCount = matches.length + missed.length;
  const errors = matches.flatMap(({ found, truth }) => [
    Math.abs(found.startMs - truth.startMs),
    Math.abs(found.endMs - truth.endMs),
  ]);
  return {
    trueCount,
    keptCount,
    removedCount,
    precision: keptCount ? matches.length / keptCount : 1,
    recall: trueCount ? matches.length / trueCount : 1,
    eventF1: keptCount + trueCount ? (2 * matches.length) / (keptCount + trueCount) : 1,
    lostShare: trueCount ? lost.length / trueCount : 0,
    boundaryErrorMs: errors.length ? quantile(errors, 0.5) : null,
    matches,
    wrong,
    missed,
    lost,
  };
}
