import type { Size } from '../../core/geometry';

/** What we need of an H.264 sequence parameter set (ITU-T H.264, 7.3.2.1.1). */
export interface Sequence extends Size {
  /** Whether its pictures may be coded as fields. */
  readonly isInterlaced: boolean;
  /** The bits of a slice header between its parameter set's id and its field flags. */
  readonly bitsBeforeFieldFlag: number;
  /** The size before cropping. */
  readonly coded: Size;
  /** Where the set describes its cropping, in bits from its start, escapes not counted. */
  readonly cropBits: { readonly start: number; readonly end: number };
}

export interface SliceHeader {
  readonly isIntra: boolean;
  /** Null for a slice of a whole frame. */
  readonly field: 'top' | 'bottom' | null;
}

const PROFILES_WITH_CHROMA_FORMAT = [100, 110, 122, 244, 44, 83, 86, 118, 128, 138, 139, 134, 135];

/** Reads a NAL unit's bits, without emulation-prevention bytes. Reading past the end throws a `RangeError`. */
class BitReader {
  private at = 8;
  /** How many bits have been passed, escapes not counted. */
  position = 8;

  constructor(private readonly unit: Uint8Array) {}

  bits(count: number): number {
    const { unit } = this;
    let value = 0;
    this.position += count;
    for (let left = count; left > 0; left--, this.at++) {
      const n = this.at >> 3;
      if (this.at % 8 === 0 && unit[n] === 3 && unit[n - 1] === 0 && unit[n - 2] === 0)
        this.at += 8;
      const byte = unit[this.at >> 3];
      if (byte === undefined) throw new RangeError('The header is cut off.');
      value = 2 * value + ((byte >> (7 - (this.at % 8))) & 1);
    }
    return value;
  }

  flag(): boolean {
    return this.bits(1) === 1;
  }

  /** An Exp-Golomb code. */
  number(): number {
    let zeros = 0;
    while (!this.flag()) zeros++;
    return 2 ** zeros - 1 + this.bits(zeros);
  }

  signed(): number {
    const code = this.number();
    return code % 2 ? (code + 1) / 2 : -code / 2;
  }
}

function reading<T>(unit: Uint8Array, read: (reader: BitReader) => T): T | null {
  try {
    return read(new BitReader(unit));
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

function skipScalingLists(reader: BitReader, count: number): void {
  for (let list = 0; list < count; list++) {
    if (!reader.flag()) continue;
    for (let n = 0, scale = 8; n < (list < 6 ? 16 : 64) && scale !== 0; n++) {
      scale = (scale + reader.signed() + 256) % 256;
    }
  }
}

function skipPictureOrder(reader: BitReader): void {
  const type = reader.number();
  if (type === 0) reader.number();
  if (type !== 1) return;
  reader.flag();
  reader.signed();
  reader.signed();
  for (let left = reader.number(); left > 0; left--) reader.signed();
}

/** Null if it is damaged. */
export const readSequence = (sps: Uint8Array): Sequence | null =>
  reading(sps, (reader) => {
    const profile = reader.bits(8);
    reader.bits(16); // Constraints and level.
    reader.number(); // Its id.
    let [chromaFormat, planeBits] = [1, 0];
    if (PROFILES_WITH_CHROMA_FORMAT.includes(profile)) {
      chromaFormat = reader.number();
      if (chromaFormat === 3 && reader.flag()) planeBits = 2;
      reader.number(); // The depth of luma,
      reader.number(); // and of chroma.
      reader.flag(); // Lossless coding.
      if (reader.flag()) skipScalingLists(reader, chromaFormat === 3 ? 12 : 8);
    }
    const frameNumberBits = reader.number() + 4;
    skipPictureOrder(reader);
    reader.number(); // Reference frames,
    reader.flag(); // and gaps in their numbers.
    const [blocksAcross, blocksDown] = [reader.number() + 1, reader.number() + 1];
    const isInterlaced = !reader.flag();
    reader.bits(isInterlaced ? 2 : 1);
    const start = reader.position;
    const isCropped = reader.flag();
    const cropped = (): number => (isCropped ? reader.number() + reader.number() : 0);
    const [columnStep, rowStep] = [chromaFormat % 3 ? 2 : 1, chromaFormat === 1 ? 2 : 1];
    return {
      width: 16 * blocksAcross - columnStep * cropped(),
      height: (16 * blocksDown - rowStep * cropped()) * (isInterlaced ? 2 : 1),
      isInterlaced,
      bitsBeforeFieldFlag: planeBits + frameNumberBits,
      coded: { width: 16 * blocksAcross, height: 16 * blocksDown * (isInterlaced ? 2 : 1) },
      cropBits: { start, end: reader.position },
    };
  });

/** The start of a slice header (7.3.3). Null if it is damaged. */
export const readSliceHeader = (slice: Uint8Array, sequence: Sequence | null): SliceHeader | null =>
  reading(slice, (reader) => {
    reader.number(); // Its first block.
    const isIntra = [2, 4].includes(reader.number() % 5);
    if (!sequence?.isInterlaced) return { isIntra, field: null };
    reader.number(); // Its picture parameter set.
    reader.bits(sequence.bitsBeforeFieldFlag);
    return { isIntra, field: !reader.flag() ? null : reader.flag() ? 'bottom' : 'top' };
  });
