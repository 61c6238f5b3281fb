import { isSlice, parameterSetsIn, splitAtStartCodes, isIdr } from '../h264/avc';
import { readSliceHeader, type Sequence, type SliceHeader } from '../h264/avc-headers';
import { ticksBetween, unitsIn, type TransportStream, type PayloadUnit } from './packets';

/** Its times are in ticks, and do not start again where the stream's clock does. */
export interface IndexedFrame {
  readonly position: number;
  readonly pts: number;
  readonly dts: number;
  readonly isKey: boolean;
  /** Whether its PES packet holds nothing of the frame before. */
  readonly isAligned: boolean;
}

export interface PictureStream extends TransportStream {
  readonly pid: number;
  readonly codec: 'avc' | 'hevc';
  readonly sequence: Sequence | null;
}

const BLOCK_BYTES = 2 ** 19;
/** Enough for the headers that come before a frame's first slice. */
const HEAD_PACKETS = 24;
const START_CODE_BYTES = 3;
const AVC_DELIMITER = 9;
/** Kinds of HEVC unit (H.265, table 7-1). Decoding can start at a key one. */
const HEVC = { lastSlice: 31, firstKey: 16, lastKey: 23, delimiter: 35 };

/**
 * Where a frame begins in its PES packet: at its delimiter, or else at the first start code. Some
 * muxers put the end of the frame before it there, in place of padding.
 */
export function frameStartIn(payload: Uint8Array, codec: PictureStream['codec']): number {
  const units = splitAtStartCodes(payload);
  const isDelimiter = ([first = 0]: Uint8Array): boolean =>
    codec === 'avc' ? (first & 31) === AVC_DELIMITER : first >> 1 === HEVC.delimiter;
  const first = units.find(isDelimiter) ?? units[0];
  return first ? first.byteOffset - payload.byteOffset - START_CODE_BYTES : payload.length;
}

function judge({ codec, sequence }: PictureStream, unit: PayloadUnit) {
  const head = unit.head(HEAD_PACKETS);
  const start = frameStartIn(head, codec);
  const isAligned = head.subarray(0, start).every((byte) => byte === 0);
  const parts = splitAtStartCodes(head.subarray(start));
  if (codec === 'hevc') {
    const type = parts.map(([first = 0]) => (first >> 1) & 63).find((n) => n <= HEVC.lastSlice);
    const isKey =
      type === undefined ? unit.isRandomAccess : type >= HEVC.firstKey && type <= HEVC.lastKey;
    return { isKey, isAligned, field: null };
  }
  // After a small frame's first slice, the head runs on into the next frames.
  const slice = parts.find(isSlice);
  const own = slice ? parts.slice(0, parts.indexOf(slice) + 1) : parts;
  const header = slice && readSliceHeader(slice, sequence);
  // Camcorders seldom write IDR frames, and muxers seldom mark key frames, so two signs of three will do.
  const signs = [unit.isRandomAccess, parameterSetsIn(own).sps.length > 0, header?.isIntra ?? true];
  const isKey = isIdr(own) || signs.filter(Boolean).length >= 2;
  return { isKey, isAligned, field: header?.field ?? null };
}

/** The frames of one recording in decoding order, found a block at a time as they are asked for. */
export class FrameIndex {
  private readonly blocks = new Map<number, Promise<IndexedFrame[]>>();
  private readonly blockCount: number;
  private origin: { dts: number; field: SliceHeader['field'] } | undefined;

  constructor(private readonly stream: PictureStream) {
    this.blockCount = Math.ceil(stream.file.size / BLOCK_BYTES);
  }

  /** The first frame after a position in the file that passes a test. */
  async after(
    position: number,
    test: (frame: IndexedFrame) => boolean = () => true,
  ): Promise<IndexedFrame | undefined> {
    for (let n = Math.floor(Math.max(0, position) / BLOCK_BYTES); n < this.blockCount; n++) {
      const found = (await this.block(n)).find((frame) => frame.position > position && test(frame));
      if (found) return found;
    }
    return undefined;
  }

  /** The frames that are shown at or before a time, last decoded first. */
  async *backFrom(ticks: number): AsyncGenerator<IndexedFrame> {
    let [low, high] = [0, this.blockCount - 1];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      const frame = await this.after(middle * BLOCK_BYTES - 1);
      if (frame && frame.dts <= ticks) low = middle;
      else high = middle - 1;
    }
    for (let n = low; n >= 0; n--) {
      yield* (await this.block(n)).filter(({ pts }) => pts <= ticks).reverse();
    }
  }

  private block(index: number): Promise<IndexedFrame[]> {
    let frames = this.blocks.get(index);
    if (!frames) this.blocks.set(index, (frames = this.scan(index)));
    return frames;
  }

  /** The first call is for the file's start, since opening a track asks for its first frame. */
  private async scan(index: number): Promise<IndexedFrame[]> {
    const units = await unitsIn(this.stream, index * BLOCK_BYTES, (index + 1) * BLOCK_BYTES);
    return units.flatMap((unit) => {
      if (unit.pid !== this.stream.pid || unit.kind === 'table') return [];
      const { field, ...facts } = judge(this.stream, unit);
      const origin = (this.origin ??= { dts: unit.dts, field: null });
      if (facts.isKey) origin.field ??= field;
      // A camcorder sends a frame's two fields apart, and a decoder gives them back as one.
      if (field && field !== (origin.field ?? 'top')) return [];
      const unwrapped = (ticks: number): number => origin.dts + ticksBetween(origin.dts, ticks);
      return {
        position: unit.position,
        pts: unwrapped(unit.pts),
        dts: unwrapped(unit.dts),
        ...facts,
      };
    });
  }
}
