import type { Chapter } from '../../../core/reel/chapters';
import { inBatches, type Sliced } from '../../../core/slices';
import { HEADER_BYTES, viewOf, writeBox } from '../../mp4/boxes';
import { chapterBox } from '../../mp4/chapters';
import type { Chunk, Track } from './tracks';

// The boxes and their fields are those of ISO 14496-12, section 8.

const BATCH = 4096;
const ONE = 0x10000;
const UNTURNED = [ONE, 0, 0, 0, ONE, 0, 0, 0, 0x40000000];
const UNKNOWN_LANGUAGE = 0x55c4;
/** Where the width and the height lie in an `avc1` box. */
const SIZE_AT = HEADER_BYTES + 24;

function putWords(view: DataView, values: readonly number[], from: number, to: number): void {
  for (let n = from; n < to; n++) view.setUint32(4 * n, values[n]!);
}

export function words(...values: number[]): Uint8Array {
  const bytes = new Uint8Array(4 * values.length);
  putWords(viewOf(bytes), values, 0, values.length);
  return bytes;
}

export const letters = (text: string): Uint8Array =>
  Uint8Array.from(text, (letter) => letter.charCodeAt(0));

/** A box of a few fields and a long list. */
function* table(type: string, fields: number[], list: readonly number[]): Sliced<Uint8Array> {
  const bytes = new Uint8Array(4 * list.length);
  const view = viewOf(bytes);
  yield* inBatches(list.length, BATCH, (from, to) => putWords(view, list, from, to));
  return writeBox(type, [words(...fields), bytes]);
}

/** A box of runs, each a count and a value. */
function* runTable(
  type: string,
  version: number,
  count: number,
  valueOf: (sample: number) => number,
): Sliced<Uint8Array> {
  const runs: number[] = [];
  yield* inBatches(count, BATCH, (from, to) => {
    for (let n = from; n < to; n++) {
      const value = valueOf(n);
      if (n > 0 && runs[runs.length - 1] === value) runs[runs.length - 2]!++;
      else runs.push(1, value);
    }
  });
  return yield* table(type, [version << 24, runs.length / 2], runs);
}

function* sampleTables(
  track: Track,
  endTicks: number,
  offsetOf: (chunk: Chunk) => number,
): Sliced<Uint8Array> {
  const { ticks, delays, sizes, keyFrames, chunks, descriptions } = track;
  const durationOf = (n: number): number => Math.max(1, (ticks[n + 1] ?? endTicks) - ticks[n]!);
  const [groups, offsets]: [number[], number[]] = [[], []];
  yield* inBatches(chunks.length, BATCH / 8, (from, to) => {
    for (let n = from; n < to; n++) {
      const [chunk, offset] = [chunks[n]!, offsetOf(chunks[n]!)];
      groups.push(n + 1, chunk.sampleCount, chunk.description + 1);
      offsets.push(Math.floor(offset / 2 ** 32), offset % 2 ** 32);
    }
  });
  const boxes = [
    writeBox('stsd', [words(0, descriptions.length), ...descriptions]),
    yield* runTable('stts', 0, ticks.length, durationOf),
    yield* table('stsc', [0, chunks.length], groups),
    yield* table('stsz', [0, 0, sizes.length], sizes),
    // Always of 64 bits, so that the index has one size wherever the media lies.
    yield* table('co64', [0, chunks.length], offsets),
  ];
  if (track.kind === 'video') {
    boxes.push(yield* table('stss', [0, keyFrames.length], keyFrames));
    if (delays.some(Boolean))
      boxes.push(yield* runTable('ctts', 1, delays.length, (n) => delays[n]!));
  } else {
    // A packet needs the one before it. Where that is not said, Apple's players hide a delay of their own.
    const roll = letters('roll');
    boxes.push(
      writeBox('sgpd', [words(1 << 24), roll, words(2, 1), Uint8Array.of(0xff, 0xff)]),
      writeBox('sbgp', [words(0), roll, words(1, sizes.length, 1)]),
    );
  }
  return writeBox('stbl', boxes);
}

function* trackBox(
  track: Track,
  id: number,
  durationMs: number,
  offsetOf: (chunk: Chunk) => number,
): Sliced<Uint8Array> {
  const { ticksAMs, hiddenTicks } = track;
  const isVideo = track.kind === 'video';
  const endTicks = hiddenTicks + durationMs * ticksAMs;
  const sideOf = (at: number): number =>
    isVideo ? viewOf(track.descriptions[0]!).getUint16(at) * ONE : 0;
  const [isShown, volume, isInThisFile] = [3, isVideo ? 0 : 1 << 24, 1];
  const header = [isShown, 0, 0, id, 0, durationMs, 0, 0, 0, volume, ...UNTURNED];
  const place = writeBox('dref', [words(0, 1), writeBox('url ', [words(isInThisFile)])]);
  return writeBox('trak', [
    writeBox('tkhd', [words(...header, sideOf(SIZE_AT), sideOf(SIZE_AT + 2))]),
    ...(hiddenTicks
      ? [writeBox('edts', [writeBox('elst', [words(0, 1, durationMs, hiddenTicks, ONE)])])]
      : []),
    writeBox('mdia', [
      writeBox('mdhd', [words(0, 0, 0, 1000 * ticksAMs, endTicks, UNKNOWN_LANGUAGE << 16)]),
      writeBox('hdlr', [words(0, 0), letters(isVideo ? 'vide' : 'soun'), new Uint8Array(13)]),
      writeBox('minf', [
        isVideo ? writeBox('vmhd', [words(1, 0, 0)]) : writeBox('smhd', [words(0, 0)]),
        writeBox('dinf', [place]),
        yield* sampleTables(track, endTicks, offsetOf),
      ]),
    ]),
  ]);
}

/** The reel's `moov` box. It holds no date, place or device's name. */
export function* indexOf(
  tracks: readonly Track[],
  durationMs: number,
  chapters: readonly Chapter[],
  offsetOf: (chunk: Chunk) => number,
): Sliced<Uint8Array> {
  const header = [0, 0, 0, 1000, durationMs, ONE, 1 << 24, 0, 0, ...UNTURNED];
  const boxes = [
    writeBox('mvhd', [words(...header), new Uint8Array(24), words(tracks.length + 1)]),
  ];
  for (const [n, track] of tracks.entries()) {
    boxes.push(yield* trackBox(track, n + 1, durationMs, offsetOf));
  }
  const starts = chapters.map(({ startMs, title }) => ({ startS: startMs / 1000, title }));
  if (starts.length) boxes.push(writeBox('udta', [writeBox('chpl', [chapterBox(starts)])]));
  return writeBox('moov', boxes);
}
