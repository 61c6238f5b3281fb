import { createHash } from 'node:crypto';

/** A whole number below `limit`. */
export type Random = (limit: number) => number;

export function randomFrom(seed: number): Random {
  let count = 0;
  return (limit) => createHash('md5').update(`${seed} ${count++}`).digest().readUInt32BE() % limit;
}

/** Counts and sizes at which arithmetic tends to go wrong. */
const EDGES = [
  0, 1, 2, 7, 8, 0xff, 0xffff, 0x10000, 0xffffff, 0x7fffffff, 0x80000000, 0xfffffffe, 0xffffffff,
];
/** What parsers read follows these: the types of boxes, and the start codes of streams. */
const LANDMARKS =
  /moov|mvhd|trak|tkhd|elst|mdhd|hdlr|stsd|avcC|esds|tmcd|stts|ctts|stss|stsc|stsz|stco|mdat|\0\0\x01|\x47[\x40-\x5f]/g;

/** A copy with a few bits flipped, words replaced, or stretches wiped, dropped or repeated. */
export function mutate(original: Uint8Array, random: Random): Uint8Array {
  let bytes = Buffer.from(original);
  const landmarks = [...bytes.toString('latin1').matchAll(LANDMARKS)].map(({ index }) => index);
  for (let left = 1 + random(3); left > 0 && bytes.length > 8; left--) {
    const near =
      landmarks.length > 0 && random(4) > 0
        ? landmarks[random(landmarks.length)]!
        : random(bytes.length);
    const inside = (at: number): number => Math.max(0, Math.min(bytes.length - 4, at));
    const [at, wordAt] = [inside(near - 4 + random(40)), inside(near - 4 + 4 * random(10))];
    const end = Math.min(bytes.length, at + 1 + random(400));
    const kind = random(12);
    if (kind < 4) bytes[at]! ^= 1 << random(8);
    else if (kind < 7) bytes.writeUInt32BE(EDGES[random(EDGES.length)]!, wordAt);
    else if (kind === 7) bytes[at] = random(256);
    else if (kind === 8) bytes.fill(random(2) * 0xff, at, end);
    else if (kind === 9) bytes = bytes.subarray(0, at);
    else if (kind === 10) bytes = Buffer.concat([bytes.subarray(0, at), bytes.subarray(end)]);
    else bytes = Buffer.concat([bytes.subarray(0, end), bytes.subarray(at)]);
  }
  return new Uint8Array(bytes);
}
