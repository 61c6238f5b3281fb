import { readMovieHeader } from '../../mp4/movie-header';
import { readSampleTables, type SampleTables, type Table } from '../../mp4/tables';
import type { OpenFile } from '../../recording/host';
import type { PhoneFile } from '../host';

/** A frame, or a packet of sound. */
export interface Sample {
  /** Where its bytes lie in its part. */
  readonly offset: number;
  readonly size: number;
  /** When it is shown, on its part's own clock. */
  readonly timeS: number;
  readonly isKey: boolean;
}

/** The one track of an encoded part. */
export interface PartTrack {
  /** The whole box that tells a decoder its format, such as `avc1` or `mp4a`. */
  readonly description: Uint8Array;
  /** In the order of decoding. */
  readonly samples: readonly Sample[];
  /** How much of its start players leave out. */
  readonly hiddenS: number;
}

/** The value of each sample, from a table of runs. */
function unrolled(runs: Table | null, count: number): Int32Array {
  const values = new Int32Array(count);
  for (let run = 0, at = 0; runs && run < runs.length; run++) {
    values.fill(runs.int32(run, 1), at, (at += runs.int32(run, 0)));
  }
  return values;
}

function samplesOf(tables: SampleTables, ticksPerSecond: number): Sample[] {
  const { chunks, keyFrames, sampleCount } = tables;
  const durations = unrolled(tables.durations, sampleCount);
  const delays = unrolled(tables.compositionOffsets, sampleCount);
  const keys =
    keyFrames && new Set(Array.from({ length: keyFrames.length }, (_, n) => keyFrames.int32(n, 0)));
  const samples: Sample[] = [];
  for (let chunk = 0, run = 0, ticks = 0; chunk < tables.chunkCount; chunk++) {
    while (run + 1 < chunks.length && chunks.int32(run + 1, 0) <= chunk + 1) run++;
    let offset = tables.chunkOffset(chunk);
    for (let left = chunks.int32(run, 1); left > 0; left--) {
      const n = samples.length;
      const size = tables.sampleSize(n);
      const timeS = (ticks + delays[n]!) / ticksPerSecond;
      samples.push({ offset, size, timeS, isKey: keys?.has(n + 1) ?? true });
      offset += size;
      ticks += durations[n]!;
    }
  }
  return samples;
}

export async function readPart(part: PhoneFile): Promise<PartTrack> {
  const file: OpenFile = { ...part, name: 'part', modifiedAt: 0, release: () => undefined };
  const [track, other] = (await readMovieHeader(file))?.tracks ?? [];
  const [description, otherDescription] = track?.descriptions ?? [];
  if (!track || !description || other || otherDescription) {
    throw new Error('A part of the reel does not have exactly one track in one format.');
  }
  const samples = samplesOf(await readSampleTables(file, track.box), track.ticksPerSecond);
  if (!samples[0]?.isKey) throw new Error('A part of the reel does not begin with a key frame.');
  return {
    description: await file.read(description.headerStart, description.end),
    samples,
    hiddenS: track.zeroS,
  };
}
