import type { Span } from '../../core/span';
import { viewOf } from './boxes';
import type { TrackHeader } from './movie-header';
import type { SampleTables, Table } from './tables';

/** Bytes to read in place of the file's own, from `start`. */
export interface Patch {
  readonly start: number;
  readonly bytes: Uint8Array;
}

/** A run-length encoded sample table: each run is a count of entries that share a value. */
interface Runs {
  readonly length: number;
  count(run: number): number;
  value(run: number): number;
}

type Run = readonly [count: number, value: number];
type Range = readonly [from: number, to: number];

/** Kept beside the focus, and at each end for what probing reads: more than any reordering. */
const SPARE = 64;

/** The runs, with those outside the focus merged into a few of the same total count and sum. */
function merged(runs: Runs, [from, to]: Range): Run[] {
  const result: Run[] = [];
  let [count, sum] = [0, 0];
  for (let run = 0; run < runs.length; run++) {
    const isKept = run < SPARE || (run >= from && run <= to) || run >= runs.length - SPARE;
    if (!isKept) {
      count += runs.count(run);
      sum += runs.count(run) * runs.value(run);
      continue;
    }
    if (count > 0) {
      const low = Math.floor(sum / count);
      const highs = sum - low * count;
      result.push([count - highs, low]);
      if (highs > 0) result.push([highs, low + 1]);
      [count, sum] = [0, 0];
    }
    result.push([runs.count(run), runs.value(run)]);
  }
  return result;
}

/** The runs in which a range falls, where each run takes up `sizeOf(run)`. */
function runsAt(runs: Runs, [from, to]: Range, sizeOf: (run: number) => number): Range {
  let [first, last] = [0, 0];
  for (let run = 0, reached = 0; run < runs.length && reached <= to; reached += sizeOf(run++)) {
    if (reached <= from) first = run;
    last = run;
  }
  return [first, last];
}

/** The number of the frame that is decoded at a time, in the track's own ticks. */
function frameAt(durations: Runs, ticks: number): number {
  let frame = 0;
  for (let run = 0; run < durations.length; run++) {
    const [count, duration] = [durations.count(run), durations.value(run)];
    if (ticks < count * duration) return frame + Math.max(0, Math.floor(ticks / duration));
    ticks -= count * duration;
    frame += count;
  }
  return frame;
}

function rewritten({ box }: Table, entries: readonly (readonly number[])[]): Patch {
  const words = [entries.length, ...entries.flat()];
  const bytes = new Uint8Array(4 * words.length);
  const view = viewOf(bytes);
  words.forEach((word, n) => view.setInt32(4 * n, word));
  return { start: box.start + 4, bytes };
}

const runsOf = ({ length, int32 }: Table): Runs => ({
  length,
  count: (run) => int32(run, 0) >>> 0,
  value: (run) => int32(run, 1),
});

/** This table gives each run's first chunk in place of its length, and frames a chunk as its value. */
function focusChunks(table: Table, frames: Range): Patch {
  const { length, int32 } = table;
  const runs: Runs = {
    length,
    count: (run) => (run + 1 < length ? int32(run + 1, 0) - int32(run, 0) : 1),
    value: (run) => int32(run, 1),
  };
  const kept = runsAt(runs, frames, (run) => runs.count(run) * runs.value(run));
  let nextChunk = int32(0, 0);
  const entries = merged(runs, kept).map(([count, value]) => [
    (nextChunk += count) - count,
    value,
    1,
  ]);
  return rewritten(table, entries);
}

/** Decoding starts at a key frame, and in an open group may look to the one before. */
function startOfDecoding(keyFrames: Table | null, frame: number): number {
  if (!keyFrames) return frame;
  let passed = 0;
  while (passed < keyFrames.length && keyFrames.int32(passed, 0) - 1 <= frame) passed++;
  return passed < 2 ? 0 : keyFrames.int32(passed - 2, 0) - 1;
}

/**
 * Patches that make a track's index exact only around `focus`, and short and rough elsewhere.
 *
 * Mediabunny makes an object of every entry. For a match that is up to 100 MB, and each worker of an
 * analysis would hold it all, though it reads a few minutes. We found no report of it.
 */
export function focusTrack(
  track: TrackHeader,
  { durations, compositionOffsets, keyFrames, chunks }: SampleTables,
  focus: Span,
): Patch[] {
  const [first, last] = [focus.startMs, focus.endMs].map((timeMs) =>
    frameAt(runsOf(durations), (timeMs / 1000 + track.zeroS) * track.ticksPerSecond),
  );
  const frames: Range = [startOfDecoding(keyFrames, first! - SPARE), last! + SPARE];

  const patches: Patch[] = [];
  for (const timing of [durations, compositionOffsets]) {
    if (!timing) continue;
    const runs = runsOf(timing);
    patches.push(rewritten(timing, merged(runs, runsAt(runs, frames, runs.count))));
  }
  // A track that changes its format midway tells so in this table, which must then stay as it is.
  const hasOneFormat = Array.from({ length: chunks.length }, (_, n) => chunks.int32(n, 2)).every(
    (id) => id === 1,
  );
  return hasOneFormat && chunks.length > 0 ? [...patches, focusChunks(chunks, frames)] : patches;
}

/** Lays patches over bytes that were read from `start`. */
export function applyPatches(
  bytes: Uint8Array,
  start: number,
  patches: readonly Patch[],
): Uint8Array {
  for (const patch of patches) {
    const from = Math.max(start, patch.start);
    const to = Math.min(start + bytes.length, patch.start + patch.bytes.length);
    if (from < to)
      bytes.set(patch.bytes.subarray(from - patch.start, to - patch.start), from - start);
  }
  return bytes;
}
