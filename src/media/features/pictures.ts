import type { EncodedPacket } from 'mediabunny';
import { ReelError, throwIfCancelled } from '../../core/errors';
import { periodAt, type Recording, type Period } from '../recording/recording';
import { neededPackets, planDecoding, type DecodingPlan } from './plan';
import type { Scaler } from './scale';

export interface DecodedLuma {
  readonly timeUs: number;
  /** As the scaler returns it. */
  readonly luma: Uint8Array;
}

export interface DecodingJob {
  readonly period: Period;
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
  period: Period,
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
    const packets = untilCancelled(neededPackets(period, groups, wanted), signal);
    try {
      for await (const frame of decode({ period, packets, wanted, scaler, softwareOnly })) {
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
  for (const period of new Set(timesMs.map((timeMs) => periodAt(recording, timeMs)))) {
    const own = timesMs.filter((timeMs) => periodAt(recording, timeMs) === period);
    const plan = await planDecoding(period, own);
    let next = 0;
    for await (const { timeUs, luma } of survivingFrames(period, plan, tools)) {
      for (; plan.frames[next]! <= timeUs; next++) yield plan.frames[next] === timeUs ? luma : null;
    }
    for (; next < own.length; next++) yield null;
  }
}
