import { MAX_REORDERED } from '../recording/frame-index';
import type { OpenFile } from '../recording/host';
import type { TrackHeader } from './movie-header';
import { chunkOf, sampleTicks, type SampleTables } from './tables';

/** The end of a track that its index lists but the file does not hold. */
export interface LostEnd {
  readonly firstSample: number;
  /** Where the loss begins, on the track's own clock. */
  readonly fromS: number;
  readonly lengthS: number;
}

const TESTED_BYTES = 8;

/** Whether a sample runs past the file's end, or has zeros at one of its ends. */
async function isLost(
  file: OpenFile,
  { kind, format }: TrackHeader,
  tables: SampleTables,
  sample: number,
  side: 'start' | 'end',
): Promise<boolean> {
  const { chunk, firstSample } = chunkOf(tables, sample);
  let start = tables.chunkOffset(chunk);
  // QuickTime's old way with sound lists a size of 1, whatever the true one.
  if (kind === 'soun' && tables.sampleSize(sample) === 1) return start >= file.size;
  for (let before = firstSample; before < sample; before++) start += tables.sampleSize(before);
  const end = start + tables.sampleSize(sample);
  if (end > file.size) return true;
  // In any sound but AAC, zeros may be silence.
  if (kind === 'soun' && format !== 'mp4a') return false;
  const from = side === 'end' ? Math.max(start, end - TESTED_BYTES) : start;
  const bytes = await file.read(from, Math.min(end, from + TESTED_BYTES));
  return bytes.length > 0 && bytes.every((byte) => byte === 0);
}

/** Null for a track that is whole. An unfinished copy stops early, or ends in zeros. */
export async function findLostEnd(
  file: OpenFile,
  track: TrackHeader,
  tables: SampleTables,
): Promise<LostEnd | null> {
  const { sampleCount } = tables;
  const lost = (sample: number, side: 'start' | 'end' = 'start'): Promise<boolean> =>
    isLost(file, track, tables, sample, side);
  if (sampleCount === 0 || !(await lost(sampleCount - 1))) return null;

  let [low, high] = [0, sampleCount - 1];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (await lost(middle)) high = middle;
    else low = middle + 1;
  }
  // Zeros at a frame's end prove nothing alone, since some phones pad their frames with them.
  if (low > 0 && (await lost(low - 1, 'end'))) low--;
  const following = Array.from({ length: Math.min(MAX_REORDERED, sampleCount - low) }, (_, n) =>
    sampleTicks(tables, low + n),
  );
  const fromS = Math.min(...following) / track.ticksPerSecond;
  const endS =
    sampleTicks({ ...tables, compositionOffsets: null }, sampleCount) / track.ticksPerSecond;
  return {
    firstSample: low,
    fromS,
    lengthS: endS + sampleTicks(tables, 0) / track.ticksPerSecond - fromS,
  };
}
