/** The packets of an MPEG transport stream (ISO 13818-1, 2.4.3), read a block of bytes at a time. */
import type { OpenFile } from '../recording/host';

const PACKET_BYTES = 188;
export const TICKS_PER_SECOND = 90_000;
/** Timestamps have 33 bits, and start again from zero every 26.5 hours. */
export const CLOCK_TICKS = 2 ** 33;

const SYNC = 0x47;
const SYNCS_TO_TRUST = 8;
/** Camcorders put 4 bytes before each packet, and broadcasts 16 after it. */
const STRIDES = [PACKET_BYTES, 192, 204];
const SNIFFED_BYTES = 64 * 1024;
/** How far past a block its last units' first bytes are looked for. */
const OVERLAP_BYTES = 8 * 1024;

export interface TransportStream {
  readonly file: OpenFile;
  /** Bytes from one packet to the next. */
  readonly stride: number;
}

/** The start of a table, or of a PES packet: a frame, or some sound. */
export interface PayloadUnit {
  readonly position: number;
  readonly pid: number;
  readonly kind: 'table' | 'picture' | 'sound';
  /** When it is shown and decoded, in ticks. Zero for a table. */
  readonly pts: number;
  readonly dts: number;
  /** Whether the muxer says that decoding can start here. */
  readonly isRandomAccess: boolean;
  /** Its first bytes, from this many packets. */
  head(packets: number): Uint8Array;
}

/** How much later `to` is than `from`, allowing for the clock starting again between them. */
export const ticksBetween = (from: number, to: number): number =>
  to - from - CLOCK_TICKS * Math.round((to - from) / CLOCK_TICKS);

function startsPackets(bytes: Uint8Array, at: number, stride: number): boolean {
  const end = Math.min(bytes.length, at + SYNCS_TO_TRUST * stride);
  for (let next = at; next < end; next += stride) if (bytes[next] !== SYNC) return false;
  return true;
}

/** Where the next packet starts; past the end if none does. */
function nextPacket(bytes: Uint8Array, from: number, stride: number): number {
  for (let at = bytes.indexOf(SYNC, from); at >= 0; at = bytes.indexOf(SYNC, at + 1)) {
    if (!startsPackets(bytes, at, stride)) continue;
    // The arrival time before a camcorder's packet can look like a sync byte for a while.
    const shifts = stride === 192 ? [4, 3, 2] : [];
    return at + (shifts.find((shift) => startsPackets(bytes, at + shift, stride)) ?? 0);
  }
  return bytes.length;
}

/** Visits each whole packet until `visit` returns false, resynchronising after damage. */
function eachPacket(
  bytes: Uint8Array,
  { from, stride }: { from: number; stride: number },
  visit: (at: number) => boolean,
): void {
  for (let at = from; at + PACKET_BYTES <= bytes.length && visit(at);) {
    at = bytes[at + stride] === SYNC ? at + stride : nextPacket(bytes, at + 1, stride);
  }
}

const pidAt = (bytes: Uint8Array, at: number): number =>
  ((bytes[at + 1]! & 0x1f) << 8) | bytes[at + 2]!;
const startsUnit = (bytes: Uint8Array, at: number): boolean => (bytes[at + 1]! & 0x40) !== 0;

/** Where a packet's payload starts: at the packet's end if it has none. */
function payloadAt(bytes: Uint8Array, at: number): number {
  const flags = bytes[at + 3]!;
  const skipped = flags & 0x10 ? (flags & 0x20 ? 5 + bytes[at + 4]! : 4) : PACKET_BYTES;
  return at + Math.min(skipped, PACKET_BYTES);
}

const isPes = (bytes: Uint8Array, at: number): boolean =>
  bytes[at] === 0 && bytes[at + 1] === 0 && bytes[at + 2] === 1;

const timestampAt = (bytes: Uint8Array, at: number): number =>
  ((bytes[at]! >> 1) & 7) * 2 ** 30 +
  ((bytes[at + 1]! << 22) | ((bytes[at + 2]! >> 1) << 15)) +
  ((bytes[at + 3]! << 7) | (bytes[at + 4]! >> 1));

/** The payload of one stream in bytes that start with a packet, without PES headers. Overwrites them. */
export function gatherPayload(bytes: Uint8Array, stride: number, pid: number): Uint8Array {
  let length = 0;
  eachPacket(bytes, { from: 0, stride }, (at) => {
    if (pidAt(bytes, at) !== pid) return true;
    const end = at + PACKET_BYTES;
    let from = payloadAt(bytes, at);
    if (startsUnit(bytes, at) && isPes(bytes, from)) from += 9 + (bytes[from + 8] ?? 0);
    if (from < end) bytes.copyWithin(length, from, end);
    length += Math.max(0, end - from);
    return true;
  });
  return bytes.subarray(0, length);
}

/** Null for a PES packet with no time of its own, which continues the one before. */
function unitAt(bytes: Uint8Array, at: number, stride: number, offset: number): PayloadUnit | null {
  const [pid, from] = [pidAt(bytes, at), payloadAt(bytes, at)];
  const common = {
    position: offset + at,
    pid,
    isRandomAccess: from > at + 5 && (bytes[at + 5]! & 0x40) !== 0,
    head: (packets: number) => gatherPayload(bytes.slice(at, at + packets * stride), stride, pid),
  };
  if (!isPes(bytes, from)) return { ...common, kind: 'table', pts: 0, dts: 0 };
  const [streamId, times] = [bytes[from + 3]!, bytes[from + 7]! >> 6];
  if (times < 2 || from + (times === 3 ? 19 : 14) > at + PACKET_BYTES) return null;
  const pts = timestampAt(bytes, from + 9);
  const dts = times === 3 ? timestampAt(bytes, from + 14) : pts;
  return { ...common, kind: streamId >> 4 === 0xe ? 'picture' : 'sound', pts, dts };
}

/** The units that start in the bytes `[start, end)`. */
export async function unitsIn(
  { file, stride }: TransportStream,
  start: number,
  end: number,
): Promise<PayloadUnit[]> {
  // Starting a little early keeps a packet at the block's edge from being taken for its neighbour.
  const offset = Math.max(0, start - stride);
  const bytes = await file.read(offset, Math.min(file.size, end + OVERLAP_BYTES));
  const units: PayloadUnit[] = [];
  eachPacket(bytes, { from: nextPacket(bytes, 0, stride), stride }, (at) => {
    if (offset + at >= end) return false;
    const unit = offset + at >= start && startsUnit(bytes, at) && unitAt(bytes, at, stride, offset);
    if (unit) units.push(unit);
    return true;
  });
  return units;
}

export async function openTransportStream(file: OpenFile): Promise<TransportStream> {
  const bytes = await file.read(0, Math.min(file.size, SNIFFED_BYTES));
  const firsts = STRIDES.map((stride) => nextPacket(bytes, 0, stride));
  return { file, stride: STRIDES[firsts.indexOf(Math.min(...firsts))]! };
}
