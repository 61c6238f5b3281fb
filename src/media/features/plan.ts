import { EncodedPacketSink, type EncodedPacket } from 'mediabunny';
import { clamp } from '../../core/maths';
import { contains, firstIndex } from '../../core/span';
import { listPackets } from '../recording/frame-index';
import { fileTimeMs, trackTime, type Period } from '../recording/recording';
import { roleReader } from './bitstream';

/** The least that must be decoded to see the frames nearest to some moments. */
export interface DecodingPlan {
  /** For each moment, its frame's timestamp in microseconds. */
  readonly frames: readonly number[];
  /** Groups of pictures in decoding order, each from its key frame. */
  readonly groups: readonly Group[];
}

export interface Group {
  /** Its key frame's timestamp in microseconds. */
  readonly startUs: number;
  readonly packets: readonly PlannedPacket[];
}

interface PlannedPacket {
  readonly timeUs: number;
  load(): Promise<EncodedPacket | null>;
}

function nearest(ascending: readonly number[], time: number): number {
  const next = firstIndex(ascending, (other) => other >= time);
  const [before, after] = [ascending[next - 1], ascending[next]];
  if (before === undefined || after === undefined) return before ?? after ?? NaN;
  // At 25 fps every other step falls midway, and rounding must not tip it now this way, now that.
  return time - before <= after - time + 100 ? before : after;
}

/** `timesMs` is ascending. */
export async function planDecoding(
  period: Period,
  timesMs: readonly number[],
): Promise<DecodingPlan> {
  const sink = new EncodedPacketSink(period.video);
  const timesS = timesMs.map((time) =>
    trackTime(period, clamp(time, period.startMs, period.endMs - 1)),
  );
  const first =
    (await sink.getKeyPacket(timesS[0]!, { verifyKeyPackets: true })) ??
    (await sink.getFirstPacket());
  const listed = await listPackets(period, first, timesS[timesS.length - 1]!);

  const groups: { startUs: number; packets: PlannedPacket[] }[] = [];
  listed.forEach(({ type, microsecondTimestamp: timeUs }, n) => {
    if (type === 'key') groups.push({ startUs: timeUs, packets: [] });
    const load = async () => (n === 0 ? first : sink.getNextPacket(listed[n - 1]!));
    groups[groups.length - 1]?.packets.push({ timeUs, load });
  });

  const decodable = groups
    .flatMap(({ packets }) => packets.map(({ timeUs }) => timeUs))
    .filter((timeUs) => timeUs >= groups[0]!.startUs)
    .sort((a, b) => a - b);
  const shown = decodable.filter((timeUs) =>
    contains(period, fileTimeMs(period, (timeUs + 1) / 1e6)),
  );
  const candidates = shown.length > 0 ? shown : decodable;
  return { frames: timesS.map((time) => nearest(candidates, time * 1e6)), groups };
}

/**
 * The packets to give a fresh decoder for it to put out the wanted frames. Left out are frames to
 * which none refers, and the end of a group when nothing after it refers back. It ends early at a
 * packet that is plainly damaged.
 */
export async function* neededPackets(
  period: Period,
  groups: readonly Group[],
  wanted: ReadonlySet<number>,
): AsyncGenerator<EncodedPacket> {
  const roleOf = roleReader(period);
  const isWanted = ({ timeUs }: PlannedPacket): boolean => wanted.has(timeUs);
  const lastGroup = groups.findLastIndex(({ packets }) => packets.some(isWanted));

  for (const [index, { packets }] of groups.slice(0, lastGroup + 1).entries()) {
    const nextKey = index < lastGroup && (await groups[index + 1]!.packets[0]!.load());
    const servesNext = nextKey && roleOf(nextKey.data) !== 'idr';
    const needed = servesNext ? packets : packets.slice(0, packets.findLastIndex(isWanted) + 1);
    for (const planned of needed) {
      // Frames shown before the first key frame refer to a group that the decoder has not seen.
      if (planned.timeUs < groups[0]!.startUs) continue;
      const packet = await planned.load();
      const role = packet && roleOf(packet.data);
      if (!packet || role === 'broken') return;
      if (role !== 'disposable' || isWanted(planned)) yield packet;
    }
  }
}
