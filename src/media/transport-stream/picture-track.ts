import { concatBytes } from '@noble/hashes/utils.js';
import {
  EncodedPacket,
  EncodedPacketSink,
  type InputVideoTrack,
  type PacketRetrievalOptions,
} from 'mediabunny';
import {
  joinWithLengths,
  parameterSetsIn,
  splitAtStartCodes,
  writeRecord,
  type ParameterSets,
} from '../h264/avc';
import { readSequence } from '../h264/avc-headers';
import { MAX_REORDERED } from '../recording/frame-index';
import { idInFile, withPackets } from '../recording/packet-source';
import { FrameIndex, frameStartIn, type IndexedFrame } from './frames';
import { gatherPayload, TICKS_PER_SECOND, type TransportStream } from './packets';

/** No frame is larger. A longer gap between two is damage, or sound alone. */
const MAX_FRAME_BYTES = 32 * 2 ** 20;
const NO_DATA = new Uint8Array(0);

/** The H.264 parameter sets of the first frame that brings any. */
async function firstSets(track: InputVideoTrack): Promise<ParameterSets | null> {
  const sink = new EncodedPacketSink(track);
  for (
    let packet = await sink.getFirstPacket();
    packet;
    packet = await sink.getNextPacket(packet)
  ) {
    const sets = parameterSetsIn(splitAtStartCodes(packet.data));
    if (sets.sps.length > 0) return sets.pps.length > 0 ? sets : null;
  }
  return null;
}

/** The usual time from one frame to the next. The stream gives no frame a length. */
async function frameTicks(index: FrameIndex, first: IndexedFrame): Promise<number> {
  const steps: number[] = [];
  for (let frame = first; steps.length < MAX_REORDERED;) {
    const next = await index.after(frame.position);
    if (!next) break;
    steps.push(Math.max(0, next.dts - frame.dts));
    frame = next;
  }
  return steps.sort((a, b) => a - b)[steps.length >> 1] ?? 0;
}

/**
 * A transport stream's picture, read in large blocks and handed over as an MP4 would hold it, so
 * that it can be skimmed and copied like one. Mediabunny's own reader waits for every 188 bytes.
 * Null if there is no key frame.
 */
export async function fastPictureTrack(
  track: InputVideoTrack,
  stream: TransportStream,
): Promise<InputVideoTrack | null> {
  const { file, stride } = stream;
  const pid = idInFile(track)!;
  const codec = (await track.getCodec()) === 'avc' ? 'avc' : 'hevc';
  const sets = codec === 'avc' ? await firstSets(track) : null;
  const sequence = sets && readSequence(sets.sps[0]!);
  const own = await track.getDecoderConfig();
  const config = own && sets ? { ...own, description: writeRecord(sets).description } : own;

  const index = new FrameIndex({ ...stream, pid, codec, sequence });
  const isKey = (frame: IndexedFrame): boolean => frame.isKey;
  const first = await index.after(-1, isKey);
  if (!first) return null;
  const durationS = (await frameTicks(index, first)) / TICKS_PER_SECOND;

  async function payloadOf({ position }: IndexedFrame): Promise<Uint8Array> {
    const end = (await index.after(position))?.position ?? file.size;
    const bytes = await file.read(position, Math.min(end, position + MAX_FRAME_BYTES));
    return gatherPayload(bytes, stride, pid);
  }

  async function load(frame: IndexedFrame): Promise<Uint8Array> {
    let data = await payloadOf(frame);
    if (!frame.isAligned) data = data.subarray(frameStartIn(data, codec));
    const next = await index.after(frame.position);
    if (next && !next.isAligned) {
      const following = await payloadOf(next);
      data = concatBytes(data, following.subarray(0, frameStartIn(following, codec)));
    }
    return sets ? joinWithLengths(splitAtStartCodes(data)) : data;
  }

  async function packetOf(frame: IndexedFrame | undefined, options: PacketRetrievalOptions) {
    if (!frame || frame.position < first!.position) return null;
    const data = options.metadataOnly ? NO_DATA : await load(frame);
    const timeS = frame.pts / TICKS_PER_SECOND;
    return new EncodedPacket(data, frame.isKey ? 'key' : 'delta', timeS, durationS, frame.position);
  }

  // Rounding keeps a packet's own timestamp, which went through a division, from missing it.
  const backFrom = (timeS: number) => index.backFrom(Math.floor(timeS * TICKS_PER_SECOND + 0.01));

  return withPackets(track, {
    getDecoderConfig: async () => config,
    getFirstPacket: (options) => packetOf(first, options),
    async getPacket(timeS, options) {
      const latest: IndexedFrame[] = [];
      for await (const frame of backFrom(timeS)) if (latest.push(frame) > MAX_REORDERED) break;
      return packetOf(latest.sort((a, b) => b.pts - a.pts)[0], options);
    },
    async getKeyPacket(timeS, options) {
      for await (const frame of backFrom(timeS)) if (frame.isKey) return packetOf(frame, options);
      return null;
    },
    getNextPacket: async (packet, options) =>
      packetOf(await index.after(packet.sequenceNumber), options),
    getNextKeyPacket: async (packet, options) =>
      packetOf(await index.after(packet.sequenceNumber, isKey), options),
  });
}
