import type { Span } from '../../../core/span';
import { joinWithLengths, recordedSets, unitsOf } from '../../h264/avc';
import { HEADER_BYTES, parseBox } from '../../mp4/boxes';
import type { PartTrack, Sample } from './read-part';

export const VIDEO_TICKS_A_MS = 90;
export const AUDIO_TICKS_A_MS = 48;
const PACKET_TICKS = 1024;
/**
 * The silence that an AAC encoder puts first, where its file does not say: Apple's, which is within
 * 2 ms of that of the encoder before Android 10.
 */
const USUAL_DELAY_TICKS = 2112;
/** Picture and sound alternate in the file at least this often, so that it plays while it loads. */
const CHUNK_MS = 1000;
const CHUNK_BYTES = 2 ** 21;
/** The fields of an `avc1` box that come before the boxes in it. */
const VISUAL_FIELDS_BYTES = 78;
const NOTHING = new Uint8Array(0);

export interface EncodedPart {
  readonly uri: string;
  /** What it gives to the reel. */
  readonly reel: Span;
}

/** Samples that lie together, in their part and in the reel. */
export interface Chunk {
  readonly uri: string;
  readonly start: number;
  end: number;
  /** Goes in front of the first sample, and counts as part of it. */
  readonly prefix: Uint8Array;
  sampleCount: number;
  /** Its index in the track's `descriptions`. */
  readonly description: number;
  readonly timeMs: number;
}

/** One track of the reel, which grows by a part at a time. Its lists are in the order of decoding. */
export class Track {
  readonly descriptions: Uint8Array[] = [];
  readonly chunks: Chunk[] = [];
  readonly sizes: number[] = [];
  /** When each sample is decoded, and how much later (or earlier) it is shown. */
  readonly ticks: number[] = [];
  readonly delays: number[] = [];
  /** Counted from 1. */
  readonly keyFrames: number[] = [];
  /** How much of its start players are to leave out. */
  hiddenTicks = 0;

  constructor(
    readonly kind: 'video' | 'audio',
    readonly ticksAMs: number,
  ) {}

  add(
    uri: string,
    description: number,
    sample: Sample,
    ticks: number,
    prefix: Uint8Array = NOTHING,
  ): void {
    const timeMs = ticks / this.ticksAMs;
    const last = this.chunks[this.chunks.length - 1];
    const follows = last?.uri === uri && last.end === sample.offset && prefix.length === 0;
    if (follows && timeMs - last.timeMs < CHUNK_MS && last.end - last.start < CHUNK_BYTES) {
      last.end += sample.size;
      last.sampleCount++;
    } else {
      const [start, end] = [sample.offset, sample.offset + sample.size];
      this.chunks.push({ uri, start, end, prefix, sampleCount: 1, description, timeMs });
    }
    this.sizes.push(prefix.length + sample.size);
    this.ticks.push(ticks);
  }
}

/** The parameter sets in an `avc1` box, as they are written in front of a frame. */
function parameterSetsOf(description: Uint8Array): Uint8Array {
  for (let at = HEADER_BYTES + VISUAL_FIELDS_BYTES; ;) {
    const box = parseBox(description.subarray(at), at, description.length);
    if (!box) throw new Error('A part of the reel is not H.264.');
    const sets = box.type === 'avcC' && recordedSets(description.subarray(box.start, box.end));
    if (sets) return joinWithLengths(unitsOf(sets));
    at = box.end;
  }
}

/**
 * The index of a part's format in its track, where it is added if it decodes differently from the
 * others. Parts may also differ in the bit rate that they note. That must not count, because some
 * players refuse a track of several formats.
 */
function describeVideo({ descriptions }: Track, description: Uint8Array): number {
  const sets = parameterSetsOf(description).join();
  const known = descriptions.findIndex((other) => parameterSetsOf(other).join() === sets);
  return known >= 0 ? known : descriptions.push(description) - 1;
}

/**
 * Puts a part's first frame at the part's start. An encoder may set itself up differently for
 * another recording, and some players read only one of a track's formats, so each key frame also
 * carries its own parameter sets.
 */
export function addVideo(track: Track, { uri, reel }: EncodedPart, part: PartTrack): void {
  const description = describeVideo(track, part.description);
  const sets = parameterSetsOf(part.description);
  const { samples } = part;
  const shownOrder = samples.map((_, n) => n).sort((a, b) => samples[a]!.timeS - samples[b]!.timeS);
  const firstS = samples[shownOrder[0]!]!.timeS;

  // The nth frame to be decoded is decoded when the nth frame is shown.
  const shownAt: number[] = [];
  const passed = track.ticks.length;
  samples.forEach((sample, n) => {
    const timeMs = reel.startMs + 1000 * (samples[shownOrder[n]!]!.timeS - firstS);
    const before = track.ticks[passed + n - 1];
    // The reel's first frame is shown from its very start.
    const ticks =
      before === undefined ? 0 : Math.max(before + 1, Math.round(timeMs * VIDEO_TICKS_A_MS));
    shownAt[shownOrder[n]!] = ticks;
    track.add(uri, description, sample, ticks, sample.isKey ? sets : NOTHING);
    if (sample.isKey) track.keyFrames.push(passed + n + 1);
  });
  shownAt.forEach((ticks, n) => track.delays.push(ticks - track.ticks[passed + n]!));
}

/** Takes the packets of a part that lie between its margins. `stretches.ts` tells why they line up. */
export function addAudio(
  track: Track,
  { uri, reel, fromMs }: EncodedPart & { readonly fromMs: number },
  part: PartTrack,
  isLast: boolean,
): void {
  if (track.descriptions.length === 0) {
    // Later parts differ from the first at most in the bit rate that they note.
    track.descriptions.push(part.description);
    track.hiddenTicks = Math.round(1000 * part.hiddenS * AUDIO_TICKS_A_MS) || USUAL_DELAY_TICKS;
  }
  const packetAt = (ticks: number): number => Math.ceil(ticks / PACKET_TICKS);
  const first = packetAt(fromMs * AUDIO_TICKS_A_MS);
  const end = packetAt(reel.endMs * AUDIO_TICKS_A_MS + (isLast ? track.hiddenTicks : 0));
  for (let packet = track.ticks.length; packet < end; packet++) {
    const sample = part.samples[packet - first];
    if (!sample) throw new Error("A part of the reel's sound is too short.");
    track.add(uri, 0, sample, packet * PACKET_TICKS);
  }
}
