import { EncodedPacketSink, type EncodedPacket } from 'mediabunny';
import { throwIfCancelled } from '../../core/errors';
import { clamp, sumOver } from '../../core/maths';
import { frameStep } from '../../core/reel/budget';
import type { ReelItem } from '../../core/reel/items';
import { contains, firstIndex, intersect, lengthOf, type Span } from '../../core/span';
import { packetsAround } from '../recording/frame-index';
import {
  fileTimeMs,
  periodsIn,
  trackTime,
  type Recording,
  type Period,
} from '../recording/recording';
import { splitByLengths, isIdr } from '../h264/avc';
import { factsOf, type PeriodFacts, type Recordings } from './recordings';

/** What an item has of one period, moved onto its frames. `startS` and `endS` are on its track's clock. */
export interface Part {
  readonly item: ReelItem;
  readonly period: PeriodFacts;
  /** Which of its recording's periods that is. */
  readonly periodIndex: number;
  /** Where it starts on the plan's clock, on which no cut has moved. */
  readonly plannedMs: number;
  readonly startS: number;
  readonly endS: number;
  readonly reelStartS: number;
  /** One frame in so many is kept. */
  readonly step: number;
}

/** Consecutive frames of a part that need no others: the unit of work. */
export interface Run {
  readonly part: Part;
  /** The timestamps of its frames, ascending, and at least one. Only the first of a still's is real. */
  readonly times: readonly number[];
  /** Whether its frames go into the reel as they are. The first is then a key frame. */
  readonly isCopied: boolean;
  /** The size of its frames, if they are copied. */
  readonly copiedBytes?: number;
  /** When it shows. It lasts until the next run, through any gap that has no frames. */
  readonly reelStartS: number;
}

/** A plan moved onto its files' frames, and divided into work. */
export interface Schedule {
  readonly parts: readonly Part[];
  readonly runs: readonly Run[];
  /** Of every file's sound tracks. */
  readonly sounds: readonly { readonly channels: number; readonly sampleRate: number }[];
  readonly durationS: number;
  /** The usual frame rate, whatever gaps there are. */
  readonly fps: number;
}

/** A cut moves at most this far to reach a frame. Further off, the recording has a gap there. */
const MAX_SNAP_S = 0.125;
/** Each run costs a key frame and an encoder's start, but the last must be short to share out evenly. */
const RUN_S = { least: 2, most: 12 };
/** A run waits in memory for its turn, so it ends here even where no key frame follows. */
const MAX_RUN_S = 60;

/** A span's packets in decoding order, without their data. */
interface Packets {
  readonly packets: readonly EncodedPacket[];
  /** Each one's place in that order, counting those outside the span too. */
  readonly places: readonly number[];
  /** When the last of them ends. */
  readonly untilS: number;
}

async function packetsOf(period: Period, span: Span): Promise<Packets> {
  const [packets, places] = [[] as EncodedPacket[], [] as number[]];
  const shown = intersect(period, span);
  let [nextS, ownEndS] = [Infinity, Infinity];
  let latestS = -Infinity;
  for (const [place, packet] of (shown ? await packetsAround(period, shown) : []).entries()) {
    const { timestamp, duration } = packet;
    const timeMs = fileTimeMs(period, timestamp);
    if (timeMs >= shown!.endMs) nextS = Math.min(nextS, timestamp);
    if (!contains(shown!, timeMs)) continue;
    packets.push(packet);
    places.push(place);
    if (timestamp > latestS) [latestS, ownEndS] = [timestamp, timestamp + (duration || Infinity)];
  }
  return { packets, places, untilS: nextS < Infinity ? nextS : ownEndS };
}

/**
 * The longest row of a part's packets that can be copied: from a picture that starts afresh
 * to the last place where what has been decoded is just what has been shown.
 */
async function copiable(
  period: Period,
  { packets, places }: Packets,
  times: readonly number[],
): Promise<{ from: number; count: number; bytes: number } | null> {
  const sink = new EncodedPacketSink(period.video);
  for (const [start, key] of packets.entries()) {
    if (key.type !== 'key') continue;
    const { data } = (await sink.getKeyPacket(key.timestamp)) ?? key;
    if (!isIdr(splitByLengths(data) ?? [])) continue;
    const from = times.indexOf(key.timestamp);
    let [count, latestS] = [0, -Infinity];
    for (let n = start; n < packets.length; n++) {
      const { timestamp } = packets[n]!;
      if (timestamp < key.timestamp || places[n] !== places[start]! + n - start) break;
      latestS = Math.max(latestS, timestamp);
      if (latestS === times[from + n - start]) count = n - start + 1;
    }
    const bytes = sumOver(packets.slice(start, start + count).map(({ byteLength }) => byteLength));
    return { from, count, bytes };
  }
  return null;
}

interface Frames {
  /** A part's timestamps, ascending, and those of its key frames. */
  readonly times: readonly number[];
  readonly keys: ReadonlySet<number>;
  /** How much of the reel comes after the part, and how many encoders share the work. */
  readonly afterS: number;
  readonly concurrency: number;
}

/** Where to start the runs that encode `times[from..to)`: at key frames, so none is decoded twice. */
function runStarts(
  { times, keys, afterS, concurrency }: Frames,
  from: number,
  to: number,
): number[] {
  const starts = from < to ? [from] : [];
  for (let n = from + 1; n < to; n++) {
    const [doneS, leftS] = [times[n]! - times[starts.at(-1)!]!, times[to - 1]! - times[n]!];
    const wantedS = clamp((doneS + leftS + afterS) / concurrency, RUN_S.least, RUN_S.most);
    if (leftS >= wantedS / 2 && doneS >= (keys.has(times[n]!) ? wantedS : MAX_RUN_S))
      starts.push(n);
  }
  return starts;
}

/** A part's picture track, in its open recording. */
export const videoOf = ({ periodIndex }: Part, { periods }: Recording): Period['video'] =>
  periods[periodIndex]!.video;

const reelTimeOf = (part: Part, timestampS: number): number =>
  part.reelStartS + timestampS - part.startS;

/** Timestamps come back from decoders rounded, by far less than this. */
export const SLACK_S = 1e-4;

/** When the reel shows the frame of a run that has this timestamp. */
export const shownAt = (run: Run, timestampS: number): number =>
  timestampS < run.times[0]! + SLACK_S ? run.reelStartS : reelTimeOf(run.part, timestampS);

async function runsOf(
  part: Part,
  period: Period,
  found: Packets,
  times: readonly number[],
  { copies, ...sharing }: { copies: boolean; afterS: number; concurrency: number },
): Promise<Run[]> {
  // Where frames are dropped, the first that is kept after a key frame does as well.
  const keys = new Set(
    found.packets
      .filter(({ type }) => type === 'key')
      .flatMap((key) => times[firstIndex(times, (time) => time >= key.timestamp)] ?? []),
  );
  const frames = { times, keys, ...sharing };
  const copy = copies ? await copiable(period, found, times) : null;
  const starts = copy
    ? [
        ...runStarts(frames, 0, copy.from),
        copy.from,
        ...runStarts(frames, copy.from + copy.count, times.length),
      ]
    : runStarts(frames, 0, times.length);
  return starts.map((start, n) => {
    const end = starts[n + 1] ?? times.length;
    return {
      part,
      times: times.slice(start, end),
      isCopied: start === copy?.from,
      copiedBytes: start === copy?.from ? copy.bytes : undefined,
      reelStartS: start === 0 ? part.reelStartS : reelTimeOf(part, times[start]!),
    };
  });
}

const median = (values: number[]): number | undefined =>
  values.sort((a, b) => a - b)[values.length >> 1];

/** A still repeats its frame at its file's rate, for a whole number of frames. */
async function stillRun(
  known: Omit<Part, 'plannedMs' | 'startS' | 'endS'>,
  period: Period,
): Promise<Run> {
  const { item, step, reelStartS } = known;
  const [sink, options] = [new EncodedPacketSink(period.video), { metadataOnly: true }];
  const frame =
    (await sink.getPacket(trackTime(period, item.endMs) - 1e-6, options)) ??
    (await sink.getFirstPacket(options));
  const [startS, fps] = [frame?.timestamp ?? 0, item.file.fps / step];
  const length = Math.max(1, Math.round((lengthOf(item.reel) * fps) / 1000));
  const [plannedMs, endS] = [item.reel.startMs, startS + length / fps];
  const part = { ...known, plannedMs, startS, endS };
  const times = Array.from({ length }, (_, n) => startS + n / fps);
  return { part, times, isCopied: false, reelStartS };
}

/**
 * Lays the items end to end, from the files' indexes alone. Each lasts from its first frame to the
 * frame after its last, so a steady frame rate stays steady across every cut.
 */
export async function scheduleItems(
  items: readonly ReelItem[],
  recordings: Recordings,
  {
    copies,
    concurrency,
    maxFps,
    signal,
  }: { copies: boolean; concurrency: number; maxFps: number; signal: AbortSignal },
): Promise<Schedule> {
  const [parts, runs, frameLengths] = [[] as Part[], [] as Run[], [] as number[]];
  const totalMs = items.at(-1)?.reel.endMs ?? 0;
  let durationS = 0;
  const sounds: Schedule['sounds'][number][] = [];

  async function add(
    item: ReelItem,
    period: Period,
    periodIndex: number,
    span: Span,
  ): Promise<void> {
    const step = frameStep(item.file.fps, maxFps);
    const known = { item, period: factsOf(period), periodIndex, reelStartS: durationS, step };
    if (item.kind === 'still') {
      const run = await stillRun(known, period);
      parts.push(run.part);
      runs.push(run);
      durationS += run.part.endS - run.part.startS;
      return;
    }
    const plannedMs = item.reel.startMs + span.startMs - item.startMs;
    const found = await packetsOf(period, span);
    const times = found.packets
      .map(({ timestamp }) => timestamp)
      .sort((a, b) => a - b)
      .filter((_, n) => n % step === 0);
    if (!times.length && lengthOf(span) <= MAX_SNAP_S * 1000) return;

    const snap = (timeMs: number, frameS = Infinity): number => {
      const cutS = trackTime(period, timeMs);
      return Math.abs(frameS - cutS) <= MAX_SNAP_S ? frameS : cutS;
    };
    const startS = snap(span.startMs, times[0]);
    // An edit list may end a period within its last frame.
    const isTrimmed = fileTimeMs(period, found.untilS) > period.endMs;
    const endS = snap(span.endMs, isTrimmed ? Infinity : found.untilS);
    const part = { ...known, plannedMs, startS, endS };
    parts.push(part);
    const afterS = (totalMs - plannedMs - lengthOf(span)) / 1000;
    for (const run of await runsOf(part, period, found, times, { copies, afterS, concurrency }))
      runs.push(run);
    frameLengths.push(median(times.slice(1).map((time, n) => time - times[n]!)) ?? endS - startS);
    durationS += endS - startS;
  }

  for (const item of items) {
    throwIfCancelled(signal);
    await recordings.use(item, async (recording) => {
      for (const { track } of recording.sounds)
        sounds.push({ channels: track.channels, sampleRate: track.sampleRate });
      for (const { period, span } of periodsIn(recording, item))
        await add(item, period, recording.periods.indexOf(period), span);
    });
  }
  return { parts, runs, sounds, durationS, fps: 1 / (median(frameLengths) || 1 / 30) };
}

/** Where a part's frame lies on the plan's clock, by which its crop and overlays are timed. */
export const plannedTime = ({ item, period, startS }: Part, timestampS: number): number =>
  item.reel.startMs +
  (item.kind === 'still'
    ? fileTimeMs({ zeroS: startS }, timestampS)
    : fileTimeMs(period, timestampS) - item.startMs);

/** Where a moment of the plan lies in the reel, once the cuts have moved onto frames. */
export function scheduledTime({ parts }: Schedule, plannedMs: number): number {
  const part = parts[Math.max(0, firstIndex(parts, (next) => next.plannedMs > plannedMs) - 1)]!;
  const intoS = Math.max(0, plannedMs - part.plannedMs) / 1000;
  return part.reelStartS + Math.min(intoS, part.endS - part.startS);
}
