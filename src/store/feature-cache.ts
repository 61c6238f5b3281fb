import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { GRAPHS } from '../core/detection/features/graphs';
import type { MediaInfo } from '../core/source';
import type { Span } from '../core/span';

/** Where cached features live on this platform. Keys are plain file names. */
export interface BlobStore {
  /** Null when there is nothing under the key. */
  read(key: string): Promise<Uint8Array | null>;
  write(key: string, bytes: Uint8Array): Promise<void>;
}

/** Thirty seconds: little is lost to an interruption, or to decoding from the key frame before. */
export const CHUNK_STEPS = 300;

export interface FeatureChunk {
  readonly picture: Uint8Array;
  readonly sound: Uint8Array | null;
  readonly damaged: readonly Span[];
}

export function fingerprintOf({
  size,
  modifiedAt,
  durationMs,
  headHash,
  notes,
}: MediaInfo): string {
  // Features of one sound track must not pass for those of another.
  const track = notes?.flatMap((note) => (note.code === 'otherSoundTrack' ? note.track : [])) ?? [];
  const facts = utf8ToBytes([size, modifiedAt, durationMs, headHash, ...track].join());
  return bytesToHex(sha256(facts)).slice(0, 32);
}

const keyOf = (file: MediaInfo, chunk: number): string =>
  `${fingerprintOf(file)}-${GRAPHS.version}-${chunk}.features`;

// A chunk is 32-bit words (checksum, picture bytes, sound bytes, damaged count, then each damaged
// span's start and end), the picture rows, the sound rows, and zeros up to a whole word.
const HEADER_WORDS = 4;

/** Catches torn writes and bit rot. A cryptographic hash would take seconds a match on Hermes. */
function checksum(words: Int32Array): number {
  let sum = words.length;
  for (let index = 1; index < words.length; index++) {
    sum = Math.imul(((sum << 5) | (sum >>> 27)) ^ (words[index] as number), 0x01000193);
  }
  return sum;
}

export async function writeChunk(
  store: BlobStore,
  file: MediaInfo,
  index: number,
  { picture, sound, damaged }: FeatureChunk,
): Promise<void> {
  const rows = sound ? concatBytes(picture, sound) : picture;
  const header = [0, picture.length, rows.length - picture.length, damaged.length];
  header.push(...damaged.flatMap((span) => [span.startMs, span.endMs]));
  const words = new Int32Array(header.length + Math.ceil(rows.length / 4));
  const bytes = new Uint8Array(words.buffer);
  words.set(header);
  bytes.set(rows, header.length * 4);
  words[0] = checksum(words);
  await store.write(keyOf(file, index), bytes);
}

/** Null when the chunk is absent or damaged: either way it is to be made again. */
export async function readChunk(
  store: BlobStore,
  file: MediaInfo,
  index: number,
): Promise<FeatureChunk | null> {
  const stored = await store.read(keyOf(file, index));
  if (!stored || stored.length % 4 || stored.length < HEADER_WORDS * 4) return null;
  const bytes = new Uint8Array(stored);
  const words = new Int32Array(bytes.buffer);
  const [sum, pictureBytes = 0, soundBytes = 0, damagedCount = 0] = words;
  if (sum !== checksum(words)) return null;

  const pictureAt = (HEADER_WORDS + 2 * damagedCount) * 4;
  const soundAt = pictureAt + pictureBytes;
  return {
    picture: bytes.subarray(pictureAt, soundAt),
    sound: soundBytes ? bytes.subarray(soundAt, soundAt + soundBytes) : null,
    damaged: Array.from({ length: damagedCount }, (_, span) => {
      const [startMs = 0, endMs = 0] = words.subarray(HEADER_WORDS + 2 * span);
      return { startMs, endMs };
    }),
  };
}
