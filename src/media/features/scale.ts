import type { Size } from '../../core/geometry';
import { clamp } from '../../core/maths';
import { growTo, instantiate } from '../assembled';
import type { Period } from '../recording/recording';
import assembled from './scale-kernel.json';

/** How a frame's luma lies in memory. */
export interface LumaLayout extends Size {
  /** Bytes from one row to the next. */
  readonly stride: number;
  /** The bits in use. With more than eight, a sample takes two bytes, the low one first. */
  readonly bits: number;
  readonly fullRange: boolean;
}

export type Orientation = Pick<Period, 'rotation' | 'flip'>;

export interface Scaler {
  /** The size of the result before it is turned upright. */
  readonly storedSize: Size;
  /** Where to put the next frame's luma, which saves copying it twice. */
  inputBuffer(bytes: number): Uint8Array;
  /** The picture in `inputBuffer`: upright, averaged to the analysis size, and in video range. */
  scale(layout: LumaLayout): Uint8Array;
  /** The same for colour pixels of four bytes, in rows without gaps. Their fourth byte is ignored. */
  scaleColour(size: Size, order: 'RGB' | 'BGR'): Uint8Array;
}

/** See `scale-kernel.wat`. */
interface Kernel {
  readonly memory: WebAssembly.Memory;
  toLuma(...addressesAndCounts: number[]): void;
  blendRows(...addressesAndCounts: number[]): void;
  blendColumns(...addressesAndCounts: number[]): void;
}

const ROW_UNIT = 256;
const COLUMN_UNIT = 16384;
/** What one level of the result amounts to in the kernel's final sum. */
const LEVEL = 2 ** 21;
const BLACK = 16;
/** Each colour's share of the luma in BT.709, of 256. */
const [RED, GREEN, BLUE] = [54, 183, 19];
/** Shapes this alike differ only by padding or rounding. */
const SAME_SHAPE = 0.05;
/** The kernel reads whole vectors, and so a little past the end of a row. */
const SLACK_BYTES = 256;

/** The kernel's memory: tables and a result, with room for the oddest shape, and then the frame. */
const AT = {
  starts: 0,
  row: 2 ** 18,
  rowWeights: 2 ** 19,
  columnWeights: 2 ** 20,
  result: 2 ** 21,
};
const INBOX_AT = 5 * 2 ** 20;

let kernel: Kernel | undefined;

interface Footprint {
  readonly first: number;
  /** Whole numbers that sum to exactly the unit. */
  readonly weights: readonly number[];
}

/** For each of `to` pixels, which of `from` pixels it covers, and how much of it each makes up. */
function footprints(from: number, to: number, unit: number): Footprint[] {
  return Array.from({ length: to }, (_, n) => {
    const [start, end] = [(n * from) / to, ((n + 1) * from) / to];
    const upTo = (edge: number): number =>
      Math.round((unit * (Math.min(end, Math.max(start, edge)) - start)) / (end - start));
    const first = Math.floor(start);
    const length = Math.ceil(end) - first;
    return {
      first,
      weights: Array.from({ length }, (_, k) => upTo(first + k + 1) - upTo(first + k)),
    };
  });
}

/** Where the stored picture's first pixel goes in the upright one, and its neighbours from there. */
function placement(
  { width, height }: Size,
  { rotation, flip }: Orientation,
): { origin: number; across: number; down: number } {
  const [left, right, east] = flip ? [width - 1, 0, -1] : [0, width - 1, 1];
  const bottom = (height - 1) * width;
  return {
    0: { origin: left, across: east, down: width },
    90: { origin: right, across: width, down: -east },
    180: { origin: bottom + right, across: -east, down: -width },
    270: { origin: bottom + left, across: -width, down: east },
  }[rotation];
}

/** Writes the kernel's tables for one shape of frame. */
function prepare(
  { buffer }: WebAssembly.Memory,
  layout: LumaLayout,
  to: Size,
): { rows: Footprint[]; blocks: number } {
  const rows = footprints(layout.height, to.height, ROW_UNIT);
  new Uint16Array(buffer, AT.rowWeights).set(rows.flatMap(({ weights }) => weights));

  const gain = layout.fullRange ? 219 / 255 : 1;
  const columns = footprints(layout.width, to.width, COLUMN_UNIT * gain);
  const blocks = Math.ceil(Math.max(...columns.map(({ weights }) => weights.length)) / 8);
  const table = new Int16Array(buffer, AT.columnWeights, to.width * blocks * 8).fill(0);
  columns.forEach(({ weights }, n) => table.set(weights, n * blocks * 8));
  new Int32Array(buffer, AT.starts).set(columns.map(({ first }) => AT.row + 2 * first));
  return { rows, blocks };
}

/** The room for a frame: all of it, unless the picture has changed its shape midway. */
function boxFor(frame: Size, room: Size, config: VideoDecoderConfig | undefined): Size {
  const { codedWidth = frame.width, codedHeight = frame.height } = config ?? {};
  const aspect = frame.width / frame.height;
  const isLike = (other: number): boolean => Math.abs(aspect / other - 1) < SAME_SHAPE;
  if (isLike(codedWidth / codedHeight) || isLike(room.width / room.height)) return room;
  return {
    width: clamp(Math.round(room.height * aspect), 1, room.width),
    height: clamp(Math.round(room.width / aspect), 1, room.height),
  };
}

/** Scalers share one kernel, so a thread uses one at a time. */
export function createScaler(
  size: Size,
  orientation: Orientation & { readonly config?: VideoDecoderConfig },
): Scaler {
  const { memory, toLuma, blendRows, blendColumns } = (kernel ??= instantiate<Kernel>(assembled));
  const storedSize =
    orientation.rotation % 180 === 0 ? size : { width: size.height, height: size.width };
  const { origin, across, down } = placement(size, orientation);
  let tables: (ReturnType<typeof prepare> & { shape: string; box: Size }) | undefined;

  const scaler: Scaler = {
    storedSize,
    inputBuffer(bytes) {
      growTo(memory, INBOX_AT + bytes + SLACK_BYTES);
      return new Uint8Array(memory.buffer, INBOX_AT, bytes);
    },
    scale(layout) {
      const { width, height, stride, bits, fullRange } = layout;
      const shape = `${width} ${height} ${fullRange}`;
      if (tables?.shape !== shape) {
        const box = boxFor(layout, storedSize, orientation.config);
        tables = { shape, box, ...prepare(memory, layout, box) };
      }
      const { box } = tables;
      const result = new Uint8Array(memory.buffer, AT.result, size.width * size.height);
      if (box !== storedSize) result.fill(BLACK);
      const inset =
        ((storedSize.width - box.width) >> 1) * across +
        ((storedSize.height - box.height) >> 1) * down;
      const bias = (fullRange ? 16.5 : 0.5) * LEVEL;
      let [weightsAt, out] = [AT.rowWeights, AT.result + origin + inset];
      for (const { first, weights } of tables.rows) {
        const from = INBOX_AT + first * stride;
        blendRows(from, stride, width, bits - 8, weightsAt, weights.length, AT.row);
        blendColumns(AT.starts, AT.columnWeights, tables.blocks, bias, out, across, box.width);
        weightsAt += 2 * weights.length;
        out += down;
      }
      return result.slice();
    },
    scaleColour({ width, height }, order) {
      const [first, third] = order === 'RGB' ? [RED, BLUE] : [BLUE, RED];
      toLuma(INBOX_AT, width * height, first | (third << 16), GREEN);
      return scaler.scale({ width, height, stride: width, bits: 8, fullRange: true });
    },
  };
  return scaler;
}
