/**
 * Just enough H.264 to move pictures between containers, and to join those of different encoders.
 * A "unit" is a NAL unit, a "set" a parameter set (SPS or PPS), and a "record" an `avcC` box's content.
 */

const [SLICE, KEY_SLICE, SEI, SPS, PPS] = [1, 5, 6, 7, 8];
const UNREGISTERED_DATA = 5;
const HIGH_PROFILE = 100;

export interface ParameterSets {
  readonly sps: readonly Uint8Array[];
  readonly pps: readonly Uint8Array[];
}

const typeOf = (unit: Uint8Array): number => unit[0]! & 0x1f;

export const isSlice = (unit: Uint8Array): boolean =>
  typeOf(unit) === SLICE || typeOf(unit) === KEY_SLICE;

/** Whether a picture refers to nothing before it, and nothing after it refers past it. */
export const isIdr = (units: readonly Uint8Array[]): boolean =>
  units.some((unit) => typeOf(unit) === KEY_SLICE);

/** An SEI message of the maker's own. Some cameras write their location there. */
export const isPrivateData = (unit: Uint8Array): boolean =>
  typeOf(unit) === SEI && unit[1] === UNREGISTERED_DATA;

export const parameterSetsIn = (units: readonly Uint8Array[]): ParameterSets => ({
  sps: units.filter((unit) => typeOf(unit) === SPS),
  pps: units.filter((unit) => typeOf(unit) === PPS),
});

export const unitsOf = ({ sps, pps }: ParameterSets): Uint8Array[] => [...sps, ...pps];

export const areSame = (a: ParameterSets, b: ParameterSets): boolean =>
  unitsOf(a).join('/') === unitsOf(b).join('/');

/** The units of a picture as encoders write it, with 00 00 01 before each. */
export function splitAtStartCodes(data: Uint8Array): Uint8Array[] {
  const starts: number[] = [];
  for (let at = data.indexOf(1, 2); at >= 0; at = data.indexOf(1, at + 3)) {
    if (data[at - 1] === 0 && data[at - 2] === 0) starts.push(at + 1);
  }
  return starts.map((start, n) => {
    let end = n + 1 < starts.length ? starts[n + 1]! - 3 : data.length;
    while (end > start && data[end - 1] === 0) end--;
    return data.subarray(start, end);
  });
}

/** The units of a picture as MP4 holds it, with 4 bytes of length before each. Null if damaged. */
export function splitByLengths(data: Uint8Array): Uint8Array[] | null {
  const view = new DataView(data.buffer, data.byteOffset, data.byteLength);
  const units: Uint8Array[] = [];
  for (let at = 4; at < data.length; at += 4) {
    const length = view.getUint32(at - 4);
    if (at + length > data.length) return null;
    if (length > 0) units.push(data.subarray(at, (at += length)));
  }
  return units.some(isSlice) ? units : null;
}

export function joinWithLengths(units: readonly Uint8Array[]): Uint8Array {
  const data = new Uint8Array(units.reduce((sum, unit) => sum + 4 + unit.length, 0));
  const view = new DataView(data.buffer);
  let at = 0;
  for (const unit of units) {
    view.setUint32(at, unit.length);
    data.set(unit, at + 4);
    at += 4 + unit.length;
  }
  return data;
}

/** The sets in an `avcC` box. Null if it has none, or is damaged. */
export function recordedSets(record: Uint8Array): ParameterSets | null {
  let at = 5;
  const readSets = (countMask: number): Uint8Array[] =>
    Array.from({ length: record[at++]! & countMask }, () => {
      const length = record[at]! * 256 + record[at + 1]!;
      return record.subarray(at + 2, (at += 2 + length));
    });
  const sets = { sps: readSets(0x1f), pps: readSets(0xff) };
  return sets.sps.length > 0 && sets.pps.length > 0 && at <= record.length ? sets : null;
}

/** The same, but null unless the picture is of the common kind: 8-bit 4:2:0 with 4-byte lengths. */
export const readRecord = (record: Uint8Array): ParameterSets | null =>
  record[1]! <= HIGH_PROFILE && (record[4]! & 3) === 3 ? recordedSets(record) : null;

/** The `avcC` box and codec string of a track that uses any of these sets. */
export function writeRecord({ sps, pps }: ParameterSets): {
  codec: string;
  description: Uint8Array;
} {
  const profile = Math.max(...sps.map((unit) => unit[1]!));
  const constraints = sps.reduce((common, unit) => common & unit[2]!, 0xff);
  const kind = [profile, constraints, Math.max(...sps.map((unit) => unit[3]!))];
  const listed = (units: readonly Uint8Array[]): number[] =>
    units.flatMap((unit) => [unit.length >> 8, unit.length & 0xff, ...unit]);
  const eightBit420 = profile === HIGH_PROFILE ? [0xfd, 0xf8, 0xf8, 0] : [];
  const lists = [0xe0 | sps.length, ...listed(sps), pps.length, ...listed(pps)];
  return {
    codec: `avc1.${kind.map((byte) => byte.toString(16).padStart(2, '0')).join('')}`,
    description: Uint8Array.from([1, ...kind, 0xff, ...lists, ...eightBit420]),
  };
}

/** Where a unit names a parameter set: after `skip` bytes, these among its first coded numbers. */
function idsIn(unit: Uint8Array): { skip: number; isId: readonly boolean[] } {
  if (typeOf(unit) === SPS) return { skip: 4, isId: [true] };
  return { skip: 1, isId: typeOf(unit) === PPS ? [true, true] : [false, false, true] };
}

/** Every id lies within this many bytes of a unit's start. */
const HEAD_BYTES = 16;

/** A unit's first bytes without emulation-prevention bytes (escapes), as a string of bits, and the rest as it is. */
function splitHead(unit: Uint8Array, headBytes = HEAD_BYTES): { bits: string; rest: Uint8Array } {
  let [bits, at] = ['', 0];
  // Ending on a byte that is not zero leaves the escapes of the rest valid.
  for (; at < unit.length && (at < headBytes || unit[at - 1]! <= 3); at++) {
    const isEscape = unit[at] === 3 && unit[at - 1] === 0 && unit[at - 2] === 0;
    if (!isEscape) bits += unit[at]!.toString(2).padStart(8, '0');
  }
  return { bits, rest: unit.subarray(at) };
}

function joinHead(bits: string, rest: Uint8Array): Uint8Array {
  const head: number[] = [];
  for (let at = 0; at < bits.length; at += 8) {
    const byte = parseInt(bits.slice(at, at + 8), 2);
    if (byte <= 3 && head.at(-1) === 0 && head.at(-2) === 0) head.push(3);
    head.push(byte);
  }
  const unit = new Uint8Array(head.length + rest.length);
  unit.set(head);
  unit.set(rest, head.length);
  return unit;
}

/** All of a short unit, such as a parameter set, as a string of bits without escapes. */
export const bitsOf = (unit: Uint8Array): string => splitHead(unit, unit.length).bits;

export const unitFromBits = (bits: string): Uint8Array => joinHead(bits, new Uint8Array());

/** Calls `change` with the Exp-Golomb code of each id in a slice or a parameter set. */
function mapIds(unit: Uint8Array, change: (code: string) => string): Uint8Array {
  const { skip, isId } = idsIn(unit);
  const { bits, rest } = splitHead(unit);
  let [changed, at] = [bits.slice(0, 8 * skip), 8 * skip];
  for (const wanted of isId) {
    const code = bits.slice(at, (at += 2 * (bits.indexOf('1', at) - at) + 1));
    changed += wanted ? change(code) : code;
  }
  return joinHead(changed + bits.slice(at), rest);
}

/**
 * Moves a slice or a parameter set from id 0 to id 15 (or from 1 to 31). The new code is exactly
 * one byte longer than the old, so nothing after it has to be parsed or realigned.
 */
export const renumbered = (unit: Uint8Array): Uint8Array =>
  mapIds(unit, (code) => `0000${code}0000`);

export function highestId(sets: ParameterSets): number {
  let highest = 0;
  for (const unit of unitsOf(sets)) {
    mapIds(unit, (code) => {
      highest = Math.max(highest, parseInt(code, 2) - 1);
      return code;
    });
  }
  return highest;
}

/** The ids that `renumbered` gives start here, and those of a sequence set may not pass 31. */
export const RENUMBERED_IDS = { lowest: 15, highest: 31 } as const;
