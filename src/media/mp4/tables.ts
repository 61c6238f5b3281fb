import type { IndexFault } from '../../core/messages/recording';
import type { OpenFile } from '../recording/host';
import { boxesIn, findBox, viewOf, type Box } from './boxes';

/** One table of a track's index: `length` entries of a few 32-bit words each. */
export interface Table {
  readonly box: Box;
  readonly length: number;
  int32(entry: number, field: number): number;
}

/** A track's index (ISO 14496-12, 8.6 and 8.7). A sample is a frame, or a packet of sound. */
export interface SampleTables {
  /** `stts`: runs of a count and a duration. */
  readonly durations: Table;
  /** `ctts`: runs of a count, and how long after its decoding a sample is shown. */
  readonly compositionOffsets: Table | null;
  /** `stss`: the key frames, counted from 1. Null where every sample is one. */
  readonly keyFrames: Table | null;
  /** `stsc`: runs of a first chunk, the samples in each chunk, and their format. */
  readonly chunks: Table;
  readonly chunkCount: number;
  chunkOffset(chunk: number): number;
  readonly sampleCount: number;
  sampleSize(sample: number): number;
}

export class BrokenIndex extends Error {
  constructor(readonly fault: IndexFault) {
    super(fault);
  }
}

/** Where the entries of a table begin, after its version and their number. */
const ENTRIES_AT = 8;
/** Some recorders list a duration more or fewer than they have samples. */
const SPARE_DURATIONS = 2;

async function contentOf(file: OpenFile, box: Box, entriesAt: number): Promise<DataView> {
  if (box.isCut || box.end - box.start < entriesAt) throw new BrokenIndex('cutOff');
  return viewOf(await file.read(box.start, box.end));
}

async function readTable(file: OpenFile, box: Box, fields: number): Promise<Table> {
  const view = await contentOf(file, box, ENTRIES_AT);
  const length = view.getUint32(4);
  if (ENTRIES_AT + 4 * fields * length > view.byteLength) throw new BrokenIndex('cutOff');
  return {
    box,
    length,
    int32: (entry, field) => view.getInt32(ENTRIES_AT + 4 * (entry * fields + field)),
  };
}

/** `stsz` has one size for all samples or a word for each; `stz2` has 4, 8 or 16 bits for each. */
async function readSizes(
  file: OpenFile,
  box: Box,
): Promise<Pick<SampleTables, 'sampleCount' | 'sampleSize'>> {
  const view = await contentOf(file, box, 12);
  const [common, sampleCount] = [view.getUint32(4), view.getUint32(8)];
  if (box.type === 'stsz' && common > 0) return { sampleCount, sampleSize: () => common };
  const bits = box.type === 'stsz' ? 32 : common;
  if (![4, 8, 16, 32].includes(bits) || 12 + (sampleCount * bits) / 8 > view.byteLength) {
    throw new BrokenIndex('cutOff');
  }
  const sampleSize = (sample: number): number => {
    const at = 12 + Math.floor((sample * bits) / 8);
    if (bits === 4) return (view.getUint8(at) >> (sample % 2 ? 0 : 4)) & 15;
    return bits === 32 ? view.getUint32(at) : bits === 16 ? view.getUint16(at) : view.getUint8(at);
  };
  return { sampleCount, sampleSize };
}

/** How many chunks a run of the `chunks` table has. */
function chunksIn({ chunks, chunkCount }: SampleTables, run: number): number {
  const next = run + 1 < chunks.length ? chunks.int32(run + 1, 0) : Infinity;
  return Math.min(next, chunkCount + 1) - Math.min(chunks.int32(run, 0), chunkCount + 1);
}

function samplesIn(runs: Table): number {
  let total = 0;
  for (let run = 0; run < runs.length; run++) total += runs.int32(run, 0) >>> 0;
  return total;
}

/** Readers take the tables on trust, and would hand a decoder the wrong bytes, or none. */
function checkAgreement(tables: SampleTables): void {
  const { chunks, sampleCount } = tables;
  let placed = 0;
  for (let run = 0; run < chunks.length; run++) {
    const first = chunks.int32(run, 0);
    const isInOrder = run === 0 ? first === 1 : first >= chunks.int32(run - 1, 0);
    if (!isInOrder || chunks.int32(run, 1) < 0) throw new BrokenIndex('outOfOrder');
    placed += chunksIn(tables, run) * chunks.int32(run, 1);
  }
  const isTimed = Math.abs(samplesIn(tables.durations) - sampleCount) <= SPARE_DURATIONS;
  const isOverlong =
    tables.compositionOffsets &&
    samplesIn(tables.compositionOffsets) > sampleCount + SPARE_DURATIONS;
  if (placed !== sampleCount || !isTimed || isOverlong) throw new BrokenIndex('inconsistent');
}

/** Throws `BrokenIndex` unless the tables are whole and agree with each other. */
export async function readSampleTables(file: OpenFile, track: Box): Promise<SampleTables> {
  const parent = await findBox(file, track, 'mdia/minf/stbl');
  const boxes = parent ? await boxesIn(file, parent) : [];
  const find = (...types: string[]): Box | undefined =>
    boxes.find(({ type }) => types.includes(type));
  const required = (...types: string[]): Box => {
    const box = find(...types);
    if (!box) throw new BrokenIndex('incomplete');
    return box;
  };
  const [compositionOffsets, keyFrames, offsetBox] = [
    find('ctts'),
    find('stss'),
    required('stco', 'co64'),
  ];
  const isLong = offsetBox.type === 'co64';
  const offsets = await readTable(file, offsetBox, isLong ? 2 : 1);
  const tables: SampleTables = {
    durations: await readTable(file, required('stts'), 2),
    compositionOffsets: compositionOffsets ? await readTable(file, compositionOffsets, 2) : null,
    keyFrames: keyFrames ? await readTable(file, keyFrames, 1) : null,
    chunks: await readTable(file, required('stsc'), 3),
    chunkCount: offsets.length,
    chunkOffset: (chunk) =>
      (offsets.int32(chunk, 0) >>> 0) * (isLong ? 2 ** 32 : 1) +
      (isLong ? offsets.int32(chunk, 1) >>> 0 : 0),
    ...(await readSizes(file, required('stsz', 'stz2'))),
  };
  checkAgreement(tables);
  return tables;
}

/** The chunk that holds a sample, the first sample in that chunk, and their format, counted from 1. */
export function chunkOf(
  tables: SampleTables,
  sample: number,
): { chunk: number; firstSample: number; format: number } {
  const { chunks } = tables;
  for (let run = 0, passed = 0; run < chunks.length; run++) {
    const perChunk = chunks.int32(run, 1);
    const count = chunksIn(tables, run) * perChunk;
    if (sample < passed + count) {
      const into = Math.floor((sample - passed) / perChunk);
      const [chunk, format] = [chunks.int32(run, 0) - 1 + into, chunks.int32(run, 2)];
      return { chunk, firstSample: passed + into * perChunk, format };
    }
    passed += count;
  }
  throw new RangeError(`There is no sample ${sample}.`);
}

/** Calls `visit` with the part of each run that lies before a sample. */
function runsBefore(runs: Table, sample: number, visit: (count: number, value: number) => void) {
  for (let run = 0, left = sample; run < runs.length && left > 0; run++) {
    const count = Math.min(left, runs.int32(run, 0) >>> 0);
    visit(count, runs.int32(run, 1));
    left -= count;
  }
}

/** When a sample is shown, in the track's own ticks. One past the last gives the track's length. */
export function sampleTicks(
  { durations, compositionOffsets }: SampleTables,
  sample: number,
): number {
  let [decodedAt, offset] = [0, 0];
  runsBefore(durations, sample, (count, duration) => (decodedAt += count * duration));
  if (compositionOffsets)
    runsBefore(compositionOffsets, sample + 1, (_, value) => (offset = value));
  return decodedAt + offset;
}
