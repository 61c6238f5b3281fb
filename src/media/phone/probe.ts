import type { Size } from '../../core/geometry';
import { analysisSize } from '../../core/detection/features/graphs';
import type { MediaInfo } from '../../core/source';
import { fileFactsSchema, NativeFailure } from './binding';
import { hasReason } from './failures';
import { framesAround } from './frames';
import type { PhoneHost } from './host';

const RATE_SAMPLE_MS = 5000;

/** Files that hold no date give the start of MP4's calendar, in 1904. */
function parseDate(text: string): number | null {
  const digits = /^(\d{4})-?(\d\d)-?(\d\d)T(\d\d):?(\d\d):?(\d\d)/.exec(text);
  if (!digits) return null;
  const [year, month, ...rest] = digits.slice(1).map(Number);
  const time = Date.UTC(year!, month! - 1, ...rest);
  return time > 0 ? time : null;
}

async function countedRate({ call }: PhoneHost, uri: string, durationMs: number): Promise<number> {
  const times = await framesAround(call, uri, { startMs: 0, endMs: RATE_SAMPLE_MS });
  if (times.length < 2) return 1000 / durationMs;
  return (1000 * (times.length - 1)) / (times[times.length - 1]! - times[0]!);
}

export async function describe(host: PhoneHost, uri: string): Promise<MediaInfo> {
  const facts = fileFactsSchema.parse(JSON.parse(await host.call('describe', { uri })));
  const durationMs = Math.round(facts.durationMs);
  const [width, height] = [Math.round(facts.width), Math.round(facts.height)];
  if (Math.min(durationMs, width, height) <= 0) throw new NativeFailure('unreadable', 'No picture');
  return {
    durationMs,
    fps: Number((facts.fps || (await countedRate(host, uri, durationMs))).toPrecision(5)),
    ...(facts.isSideways ? { width: height, height: width } : { width, height }),
    hasSound: facts.hasSound,
    size: Math.max(0, facts.size),
    modifiedAt: Math.round(facts.modifiedAt),
    recordedAt: parseDate(facts.recordedAt),
    headHash: facts.headHash,
  };
}

async function decodesAt(
  host: PhoneHost,
  uri: string,
  size: Size,
  timeMs: number,
  signal?: AbortSignal,
) {
  const [frame] = await framesAround(host.call, uri, { startMs: timeMs, endMs: timeMs });
  if (frame === undefined) return false;
  const graphUri = await host.graphUri('picture');
  const request = { uri, graphUri, ...analysisSize(size), frameMs: [frame, frame, frame] };
  try {
    await host.call('pictureRows', request, { signal });
    return true;
  } catch (error) {
    if (hasReason(error, 'damaged')) return false;
    throw error;
  }
}

/** Decoders claim more than they can do, so this tries one: at the start, or else in the middle. */
export async function checkDecodable(
  host: PhoneHost,
  uri: string,
  info: MediaInfo,
  signal?: AbortSignal,
): Promise<void> {
  for (const timeMs of [0, info.durationMs / 2]) {
    if (await decodesAt(host, uri, info, timeMs, signal)) return;
  }
  throw new NativeFailure('codec', 'No frame could be decoded');
}
