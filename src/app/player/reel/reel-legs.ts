import type { ReelItem } from '../../../core/reel/items';
import type { SourceFile } from '../../../core/source';
import { firstIndex, lengthOf } from '../../../core/span';
import type { Leg } from '../slot';

/**
 * A reel's decks count on the reel's clock, plus this. Were the two the same, the player would take
 * the reel's start for the start of a file, where it has no need to look up the first frame.
 */
export const DECK_LEAD_MS = 1;

/** What one deck shows without a break, on the reel's clock. */
export interface ReelLeg extends Leg {
  /** The moment of its file at which it begins. */
  readonly fileStartMs: number;
  readonly isStill: boolean;
}

const goesOnInto = (leg: ReelLeg, item: ReelItem): boolean =>
  !leg.isStill &&
  item.kind === 'footage' &&
  leg.file.uri === item.file.uri &&
  leg.fileStartMs + lengthOf(leg) === item.startMs;

const keyOf = ({ file, startMs, endMs, fileStartMs, isStill }: ReelLeg): string =>
  [file.uri, startMs, endMs, fileStartMs, isStill].join();

/**
 * The legs that show these items. The player knows legs and files by identity, so those that were
 * among the legs `before` are handed back as they are, and play on unbroken.
 */
export function legsOf(
  items: readonly ReelItem[],
  before: readonly ReelLeg[],
  files: Map<string, SourceFile>,
): ReelLeg[] {
  const legs: ReelLeg[] = [];
  for (const item of items) {
    const last = legs.at(-1);
    if (last && goesOnInto(last, item)) {
      legs[legs.length - 1] = { ...last, endMs: item.reel.endMs };
      continue;
    }
    const file = files.get(item.file.uri) ?? item.file;
    files.set(file.uri, file);
    const isStill = item.kind === 'still';
    legs.push({ ...item.reel, file, offsetMs: -DECK_LEAD_MS, fileStartMs: item.startMs, isStill });
  }
  const known = new Map(before.map((leg) => [keyOf(leg), leg]));
  return legs.map((leg) => known.get(keyOf(leg)) ?? leg);
}

export const legAt = (legs: readonly ReelLeg[], reelMs: number): ReelLeg | undefined =>
  legs[firstIndex(legs, ({ endMs }) => endMs > reelMs)] ?? legs.at(-1);
