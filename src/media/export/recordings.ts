import { throwIfCancelled } from '../../core/errors';
import type { ReelItem } from '../../core/reel/items';
import { contains, union } from '../../core/span';
import type { Host } from '../recording/host';
import { openRecording } from '../recording/open/open';
import type { Recording } from '../recording/recording';
import { correctRange } from './true-range';

/** Items of one file that are closer than twice this share a reading of its index. */
const NEAR_MS = 90_000;
/** Decoders read a little before and after what is wanted of them. */
const MARGIN_MS = 5000;

export type Recordings = ReadonlyMap<ReelItem, Recording>;

/**
 * Opens each item's file for the length of `work`. A whole match's index takes up to 100 MB, and a
 * reel may draw on twenty matches, so only the part around the items is read in.
 */
export async function withRecordings<T>(
  items: readonly ReelItem[],
  host: Host,
  signal: AbortSignal,
  work: (recordings: Recordings) => Promise<T>,
): Promise<T> {
  const recordings = new Map<ReelItem, Recording>();
  try {
    for (const uri of new Set(items.map(({ file }) => file.uri))) {
      const own = items.filter(({ file }) => file.uri === uri);
      const reaches = own.map(({ startMs, endMs }) => ({
        startMs: startMs - NEAR_MS,
        endMs: endMs + NEAR_MS,
      }));
      for (const reach of union(reaches)) {
        throwIfCancelled(signal);
        const recording = await openRecording(host, uri, {
          startMs: Math.max(0, reach.startMs + NEAR_MS - MARGIN_MS),
          endMs: reach.endMs - NEAR_MS + MARGIN_MS,
        });
        for (const item of own) if (contains(reach, item.startMs)) recordings.set(item, recording);
        for (const period of recording.periods) await correctRange(period);
      }
    }
    return await work(recordings);
  } finally {
    for (const recording of new Set(recordings.values())) recording.close();
  }
}
