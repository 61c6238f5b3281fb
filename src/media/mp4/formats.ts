import { concatBytes } from '@noble/hashes/utils.js';
import { EncodedPacket, type InputVideoTrack } from 'mediabunny';
import { joinWithLengths, recordedSets, unitsOf } from '../h264/avc';
import type { OpenFile } from '../recording/host';
import { mapPackets } from '../recording/packet-source';
import { boxesIn, viewOf, type Box } from './boxes';
import type { TrackHeader } from './movie-header';
import { chunkOf, type SampleTables } from './tables';

/** The fields of a picture's description that come before its boxes (ISO 14496-12, 12.1.3). */
const FIELD_BYTES = 78;
const MAX_RECORD_BYTES = 2 ** 16;
/** Where an `hvcC` box says how many lists of units it has (ISO 14496-15, 8.3.3.1). */
const HEVC_LISTS_AT = 22;

function hevcSets(record: Uint8Array): Uint8Array[] {
  const [view, units] = [viewOf(record), [] as Uint8Array[]];
  for (let lists = view.getUint8(HEVC_LISTS_AT), at = HEVC_LISTS_AT + 1; lists > 0; lists--) {
    const count = view.getUint16(at + 1);
    at += 3;
    for (let n = 0; n < count; n++)
      units.push(record.subarray(at + 2, (at += 2 + view.getUint16(at))));
  }
  return units;
}

async function declaredSets(file: OpenFile, { start, end }: Box): Promise<Uint8Array[]> {
  const boxes = await boxesIn(file, { start: start + FIELD_BYTES, end });
  const box = boxes.find(({ type }) => type === 'avcC' || type === 'hvcC');
  if (!box) return [];
  const record = await file.read(box.start, Math.min(box.end, box.start + MAX_RECORD_BYTES));
  const sets = box.type === 'avcC' && recordedSets(record);
  return box.type === 'hvcC' ? hevcSets(record) : sets ? unitsOf(sets) : [];
}

/**
 * A movie put together from several recordings declares a format for each, and Mediabunny reads only
 * the last (we found no report of it). This puts the right parameter sets before each key frame.
 */
export async function withDeclaredFormats(
  file: OpenFile,
  video: InputVideoTrack,
  { header, tables }: { header: TrackHeader; tables: SampleTables },
): Promise<InputVideoTrack> {
  if (header.descriptions.length < 2) return video;
  const prefixes: Uint8Array[] = [];
  for (const box of header.descriptions)
    prefixes.push(joinWithLengths(await declaredSets(file, box)));
  return mapPackets(video, (packet) => {
    const { type, timestamp, duration, sequenceNumber } = packet;
    if (type !== 'key' || packet.isMetadataOnly) return packet;
    const prefix = prefixes[chunkOf(tables, sequenceNumber).format - 1];
    const data = prefix ? concatBytes(prefix, packet.data) : packet.data;
    return new EncodedPacket(data, type, timestamp, duration, sequenceNumber);
  });
}
