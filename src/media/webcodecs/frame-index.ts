import { EncodedPacketSink, type EncodedPacket } from 'mediabunny';
import type { Span } from '../../core/span';
import { fileTimeMs, trackTime, type Recording } from './recording';

/** No decoder holds back more than 16 frames, so none comes later than that after its successors. */
const MAX_REORDERED = 16;

/** The packets, without their data, in decoding order from `first` until all up to `untilS` are in. */
export async function listPackets(
  { video }: Recording,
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

/** The timestamps of the frames in a span, ascending, each rounded down. */
export async function frameTimes(recording: Recording, span: Span): Promise<number[]> {
  const [startMs, endMs] = [Math.max(0, span.startMs), Math.min(span.endMs, recording.durationMs)];
  if (startMs >= endMs) return [];
  const sink = new EncodedPacketSink(recording.video);
  const first =
    (await sink.getKeyPacket(trackTime(recording, startMs), { metadataOnly: true })) ??
    (await sink.getFirstPacket({ metadataOnly: true }));
  const packets = await listPackets(recording, first, trackTime(recording, endMs));
  const times = new Set(packets.map(({ timestamp }) => fileTimeMs(recording, timestamp)));
  return [...times].filter((time) => time >= startMs && time < endMs).sort((a, b) => a - b);
}
