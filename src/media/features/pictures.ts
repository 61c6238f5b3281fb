import type { EncodedPacket } from 'mediabunny';
import { ReelError, throwIfCancelled } from '../../core/errors';
import { stretchAt, type Recording, type Stretch } from '../recording/recording';
import { neededPackets, planDecoding, type DecodingPlan } from './plan';
import type { Scaler } from './scale';

export interface DecodedLuma {
  readonly timeUs: number;
  /** As the scaler returns it. */
  readonly luma: Uint8Array;
}

export interface DecodingJob {
  readonly stretch: Stretch;
  /** From a key frame, in decoding order. */
  readonly packets: AsyncIterable<EncodedPacket>;
  /** Timestamps in microseconds. The pixels of other frames are never touched. */
  readonly wanted: ReadonlySet<number>;
  readonly scaler: Scaler;
  /** Set for a second try, since a failure may be the hardware's and not the file's. */
  readonly softwareOnly: boolean;
}

/** A host's decoder: yields the wanted frames in order of time, and throws on meeting damage. */
export type LumaDecoder = (job: DecodingJob) => AsyncIterable<DecodedLuma>;

export interface PictureTools {
  readonly decode: LumaDecoder;
  readonly scaler: Scaler;
  readonly signal: AbortSignal | undefined;
}

async function* untilCancelled<T>(
  items: AsyncIterable<T>,
  signal: AbortSignal | undefined,
): AsyncGenerator<T> {
  for await (const item of items) {
    throwIfCancelled(signal);
    yield item;
  }
}

/** The plan's frames in order. After damage, decoding starts afresh at the next key frame. */
async function* survivingFrames(
  stretch: Stretch,
  plan: DecodingPlan,
  { decode, scaler, signal }: PictureTools,
): AsyncGenerator<DecodedLuma> {
  const wanted = new Set(plan.frames);
  const lastUs = plan.frames[plan.frames.length - 1]!;
  let { groups } = plan;
  let reachedUs = -Infinity;
  for (
    let softwareOnly = false;
    groups.length > 0 && reachedUs < lastUs;
    softwareOnly = !softwareOnly
  ) {
    const packets = untilCancelled(neededPackets(stretch, groups, wanted), signal);
    try {
      for await (const frame of decode({ stretch, packets, wanted, scaler, softwareOnly })) {
        if (frame.timeUs <= reachedUs) continue;
        reachedUs = frame.timeUs;
        yield frame;
      }
    } catch (error) {
      if (error instanceof ReelError) throw error;
    }
    const failedIn = Math.max(
      0,
      groups.findLastIndex(({ startUs }) => startUs <= reachedUs),
    );
    groups = groups.slice(softwareOnly ? failedIn + 1 : failedIn);
  }
}

/**
 * For each of the ascending moments, the nearest frame, or null where that is damaged. Moments
 * that share a frame get the same array.
 */
export async function* picturesAt(
  recording: Recording,
  timesMs: readonly number[],
  tools: PictureTools,
): AsyncGenerator<Uint8Array | null> {
  for (const stretch of new Set(timesMs.map((timeMs) => stretchAt(recording, timeMs)))) {
    const own = timesMs.filter((timeMs) => stretchAt(recording, timeMs) === stretch);
    const plan = await planDecoding(stretch, own);
    let next = 0;
    for await (const { timeUs, luma } of survivingFrames(stretch, plan, tools)) {
      for (; plan.frames[next]! <= timeUs; next++) yield plan.frames[next] === timeUs ? luma : null;
    }
    for (; next < own.length; next++) yield null;
  }
}
