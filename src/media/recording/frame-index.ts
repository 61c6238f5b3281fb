import { EncodedPacketSink, type EncodedPacket } from 'mediabunny';
import { contains, intersect, type Span } from '../../core/span';
import { fileTimeMs, periodsIn, trackTime, type Recording, type Period } from './recording';

/** No decoder holds back more than 16 frames, so none comes later than that after its successors. */
export const MAX_REORDERED = 16;

/** The packets, without their data, in decoding order from `first` until all up to `untilS` are in. */
export async function listPackets(
  { video }: Period,
  first: EncodedPacket | null,
  untilS: number,
): Promise<EncodedPacket[]> {
  const sink = new EncodedPacketSink(video);
  const packets: EncodedPacket[] = [];
  for (let packet = first, later = 0; packet && later <= MAX_REORDERED;) {
    packets.push(packet);
    if (packet.timestamp > untilS) later++;
    packet = await sink.getNextPacket(packet, { metadataOnly: true });
  }
  return packets;
}

/** Every packet, without its data, that has to be decoded to see a span of a period. */
export async function packetsAround(period: Period, span: Span): Promise<EncodedPacket[]> {
  const [sink, options] = [new EncodedPacketSink(period.video), { metadataOnly: true }];
  const first =
    (await sink.getKeyPacket(trackTime(period, span.startMs), options)) ??
    (await sink.getFirstPacket(options));
  return listPackets(period, first, trackTime(period, span.endMs));
}

/** The timestamps of the frames in a span, ascending, each rounded down. */
export async function frameTimes(recording: Recording, span: Span): Promise<number[]> {
  const times = new Set<number>();
  for (const { period } of periodsIn(recording, span)) {
    const shown = intersect(period, span);
    if (!shown) continue;
    for (const { timestamp } of await packetsAround(period, shown)) {
      const timeMs = fileTimeMs(period, timestamp);
      if (contains(shown, timeMs)) times.add(timeMs);
    }
  }
  return [...times].sort((a, b) => a - b);
}
