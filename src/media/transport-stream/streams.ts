import { unitsIn, type TransportStream } from './packets';

/** Stream types that Mediabunny passes over in silence (ISO 13818-1, table 2-34, and Blu-ray's). */
const PICTURES: Record<number, string> = {
  0x01: 'MPEG-1',
  0x02: 'MPEG-2',
  0x10: 'MPEG-4 Part 2',
  0x33: 'VVC (H.266)',
  0xea: 'VC-1',
};
const SOUNDS: Record<number, string> = { 0x11: 'AAC LATM', 0x80: 'Blu-ray PCM', 0x83: 'TrueHD' };

const SEARCHED_BYTES = 2 ** 19;
const PROGRAM_MAP = 2;
const PRIVATE_DATA = 6;

/** The stream types that a program map table lists. */
function typesIn(payload: Uint8Array): number[] {
  const table = payload.subarray(1 + (payload[0] ?? 0));
  if (table[0] !== PROGRAM_MAP) return [];
  const lengthAt = (at: number): number => (((table[at] ?? 0) & 15) << 8) | (table[at + 1] ?? 0);
  const end = Math.min(table.length, lengthAt(1) - 1);
  const types: number[] = [];
  for (let at = 12 + lengthAt(10); at + 5 <= end; at += 5 + lengthAt(at + 3))
    types.push(table[at]!);
  return types;
}

/** The names of a picture and a sound that the stream holds but Mediabunny does not list. */
export async function unlistedFormats(
  stream: TransportStream,
): Promise<{ picture?: string; sound?: string }> {
  const units = await unitsIn(stream, 0, SEARCHED_BYTES);
  const types = units.flatMap((unit) => (unit.kind === 'table' ? typesIn(unit.head(2)) : []));
  const named = (names: Record<number, string>): string | undefined =>
    types.map((type) => names[type]).find(Boolean);
  const startsAac = ([first, second = 0]: Uint8Array): boolean =>
    first === 0xff && (second & 0xf6) === 0xf0;
  const hidesAac =
    types.includes(PRIVATE_DATA) &&
    units.some((unit) => unit.kind === 'sound' && startsAac(unit.head(2)));
  return {
    picture: named(PICTURES),
    sound: named(SOUNDS) ?? (hidesAac ? 'unmarked AAC' : undefined),
  };
}
