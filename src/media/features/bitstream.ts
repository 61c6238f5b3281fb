import { bytesOf } from '../bytes';
import type { Period } from '../recording/recording';

/** What a packet means to the frames around it. */
export type PacketRole =
  /** An IDR frame: nothing from here on refers to anything earlier. */
  | 'idr'
  /** No other frame refers to it. */
  | 'disposable'
  /** Its NAL units do not add up to its length. */
  | 'broken'
  | 'ordinary';

/** Judges a NAL unit by its first two bytes; null for one that holds no picture. */
type UnitReader = (first: number, second: number) => PacketRole | null;

/** ITU-T H.264, table 7-1. */
const readAvcUnit: UnitReader = (first) => {
  const type = first & 0x1f;
  if (type === 5) return 'idr';
  if (type >= 1 && type <= 4) return (first & 0x60) === 0 ? 'disposable' : 'ordinary';
  // Later frames may depend on a parameter set, whichever frame brings it.
  return type === 7 || type === 8 ? 'ordinary' : null;
};

/** ITU-T H.265, table 7-1. A "non-reference" picture may still serve a higher temporal layer. */
const hevcUnitReader =
  (temporalLayers: number): UnitReader =>
  (first, second) => {
    const type = (first >> 1) & 0x3f;
    if (type === 19 || type === 20) return 'idr';
    if (type <= 14 && type % 2 === 0 && (second & 7) === temporalLayers) return 'disposable';
    return type <= 34 ? 'ordinary' : null;
  };

function roleOf(data: Uint8Array, lengthBytes: number, readUnit: UnitReader): PacketRole {
  const roles = new Set<PacketRole | null>();
  let at = 0;
  while (at + lengthBytes < data.length) {
    let length = 0;
    for (let n = 0; n < lengthBytes; n++) length = length * 256 + data[at++]!;
    if (length > 0) roles.add(readUnit(data[at]!, data[at + 1] ?? 0));
    at += length;
  }
  if (at > data.length || roles.size === 0) return 'broken';
  if (roles.has('idr')) return 'idr';
  return roles.has('disposable') && !roles.has('ordinary') ? 'disposable' : 'ordinary';
}

/** Reads the headers of H.264 and HEVC packets as MP4 and Matroska store them. */
export function roleReader({
  codec,
  config,
}: Pick<Period, 'codec' | 'config'>): (data: Uint8Array) => PacketRole {
  const record = config.description && bytesOf(config.description);
  if (record && codec === 'avc') return (data) => roleOf(data, (record[4]! & 3) + 1, readAvcUnit);
  if (record && codec === 'hevc') {
    const readUnit = hevcUnitReader((record[21]! >> 3) & 7);
    return (data) => roleOf(data, (record[21]! & 3) + 1, readUnit);
  }
  return () => 'ordinary';
}
