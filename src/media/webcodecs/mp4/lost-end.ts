import { MAX_REORDERED } from '../frame-index';
import type { OpenFile } from '../host';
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
/** H.264 and HEVC never hold three zeros in a row, so a frame that ends in them is wiped. */
const NEVER_ENDS_IN_ZEROS = /^(avc[13]|hvc1|hev1|dvh[1e])$/;

/** Whether a sample lies past the file's end, or has been replaced with zeros. */
async function isLost(
  file: OpenFile,
  { kind, format }: TrackHeader,
  tables: SampleTables,
  sample: number,
): Promise<boolean> {
  const { chunk, firstSample } = chunkOf(tables, sample);
  let start = tables.chunkOffset(chunk);
  // In other sound, zeros may be silence, and the listed sizes need not be bytes.
  if (kind === 'soun' && format !== 'mp4a') return start >= file.size;
  for (let before = firstSample; before < sample; before++) start += tables.sampleSize(before);
  const end = start + tables.sampleSize(sample);
  if (end > file.size) return true;
  const from = NEVER_ENDS_IN_ZEROS.test(format) ? Math.max(start, end - TESTED_BYTES) : start;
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
  const lost = (sample: number): Promise<boolean> => isLost(file, track, tables, sample);
  if (sampleCount === 0 || !(await lost(sampleCount - 1))) return null;
  // A camera that pads its frames with zeros pads the first one too.
  if ((await lost(0)) && tables.chunkOffset(tables.chunkCount - 1) < file.size) return null;

  let [low, high] = [0, sampleCount - 1];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (await lost(middle)) high = middle;
    else low = middle + 1;
  }
  const following = Array.from({ length: Math.min(MAX_REORDERED, sampleCount - low) }, (_, n) =>
    sampleTicks(tables, low + n),
  );
  const fromS = Math.min(...following) / track.ticksPerSecond;
  const endS = sampleTicks({ ...tables, delays: null }, sampleCount) / track.ticksPerSecond;
  return {
    firstSample: low,
    fromS,
    lengthS: endS + sampleTicks(tables, 0) / track.ticksPerSecond - fromS,
  };
}
