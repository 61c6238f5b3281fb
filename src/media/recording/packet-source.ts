import type {
  EncodedPacket,
  InputTrack,
  InputVideoTrack,
  PacketRetrievalOptions,
} from 'mediabunny';

type Found = Promise<EncodedPacket | null>;

/**
 * Where a Mediabunny track gets its packets: a part of its private `InputTrackBacking`. It has no
 * public way to decode packets that it did not find itself. The tests notice if this moves.
 */
export interface PacketSource {
  getDecoderConfig(): Promise<VideoDecoderConfig | null>;
  getFirstPacket(options: PacketRetrievalOptions): Found;
  /** The last to be shown at or before a time. */
  getPacket(timeS: number, options: PacketRetrievalOptions): Found;
  getKeyPacket(timeS: number, options: PacketRetrievalOptions): Found;
  /** In decoding order. */
  getNextPacket(packet: EncodedPacket, options: PacketRetrievalOptions): Found;
  getNextKeyPacket(packet: EncodedPacket, options: PacketRetrievalOptions): Found;
}

const sourceOf = (track: InputVideoTrack): PacketSource =>
  (track as unknown as { _backing: PacketSource })._backing;

/** What the file calls a track: its id in an MP4, its PID in a transport stream. Private too. */
export function idInFile(track: InputTrack): number | undefined {
  type Ids = { internalTrack?: { id: number }; elementaryStream?: { pid: number } };
  const { _backing: backing } = track as unknown as { _backing: Ids };
  return backing.internalTrack?.id ?? backing.elementaryStream?.pid;
}

/** The same track, with its packets from elsewhere. */
export function withPackets(track: InputVideoTrack, source: PacketSource): InputVideoTrack {
  const backing: unknown = Object.assign(Object.create(sourceOf(track)), source);
  return Object.create(track, { _backing: { value: backing } }) as InputVideoTrack;
}

/** The same track, with each packet changed. It ends where `change` gives null. */
export function mapPackets(
  track: InputVideoTrack,
  change: (packet: EncodedPacket) => EncodedPacket | null,
): InputVideoTrack {
  const own = sourceOf(track);
  const originals = new WeakMap<EncodedPacket, EncodedPacket>();
  const changed = async (found: Found): Found => {
    const original = await found;
    const packet = original && change(original);
    if (packet) originals.set(packet, original);
    return packet;
  };
  return withPackets(track, {
    getDecoderConfig: () => own.getDecoderConfig(),
    getFirstPacket: (options) => changed(own.getFirstPacket(options)),
    getPacket: (timeS, options) => changed(own.getPacket(timeS, options)),
    getKeyPacket: (timeS, options) => changed(own.getKeyPacket(timeS, options)),
    getNextPacket: (packet, options) => changed(own.getNextPacket(originals.get(packet)!, options)),
    getNextKeyPacket: (packet, options) =>
      changed(own.getNextKeyPacket(originals.get(packet)!, options)),
  });
}
