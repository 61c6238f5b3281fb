import { GRAPHS } from '../core/detection/features/graphs';
import { STEP_MS, type MatchFeatures } from '../core/detection/types';
import { messageOf, throwIfCancelled } from '../core/errors';
import { durationOf, piecesOf, type SourceFile, type Sources } from '../core/source';
import { intersect, overlapping, union, type Span } from '../core/span';
import type { Control, FeatureBatch, MediaEngine, StepRange } from '../media/engine';
import {
  CHUNK_STEPS,
  readChunk,
  writeChunk,
  type BlobStore,
  type FeatureChunk,
} from '../store/feature-cache';
import { batchesOf, joinBatches } from './batches';
import { concurrently, type Task } from './concurrently';

export interface FeatureTools {
  readonly engine: MediaEngine;
  /** Null neither reads nor writes cached features. */
  readonly cache: BlobStore | null;
  /** The most workers to use just now, as when video is playing. It may change at any time. */
  readonly concurrency?: () => number;
}

export interface Gathered {
  readonly features: MatchFeatures;
  /** Stretches that could not be decoded, on the match's clock. */
  readonly damaged: readonly Span[];
  /** Nothing had to be decoded. */
  readonly fromCache: boolean;
  /** Why features could not be kept for next time. The result is whole all the same. */
  readonly cacheProblem: string | null;
}

export interface GatherControl extends Control {
  /**
   * Called after the cache has been read, if it lacks anything, and after each chunk that is decoded.
   * `features` go on being filled in, and `read` is where they are whole, on the match's clock.
   */
  readonly onRead?: (features: MatchFeatures, read: readonly Span[]) => void;
}

/** One chunk of one file. Chunks follow the file's own clock, so any project can reuse them. */
interface Chunk {
  readonly file: SourceFile;
  readonly offsetMs: number;
  readonly index: number;
  readonly firstStep: number;
  readonly stepCount: number;
}

const stepsIn = (durationMs: number): number => Math.ceil(durationMs / STEP_MS);

function chunksFor(sources: Sources, spans: readonly Span[]): Chunk[] {
  const chunks = new Map<string, Chunk>();
  for (const { file, offsetMs, ...piece } of spans.flatMap((span) => piecesOf(sources, span))) {
    const first = Math.floor(piece.startMs / (CHUNK_STEPS * STEP_MS));
    for (let index = first; index * CHUNK_STEPS < stepsIn(piece.endMs); index++) {
      const firstStep = index * CHUNK_STEPS;
      const stepCount = Math.min(CHUNK_STEPS, stepsIn(file.durationMs) - firstStep);
      chunks.set(`${offsetMs}:${index}`, { file, offsetMs, index, firstStep, stepCount });
    }
  }
  return [...chunks.values()];
}

/** Collects chunks, which arrive in any order, into rows on the match's clock. */
class Assembly {
  private readonly stepCount: number;
  private readonly picture: Uint8Array;
  private sound: Uint8Array | null = null;
  readonly damaged: Span[] = [];
  readonly read: Span[] = [];

  constructor(private readonly sources: Sources) {
    this.stepCount = stepsIn(durationOf(sources));
    this.picture = new Uint8Array(this.stepCount * GRAPHS.picture.rowBytes);
  }

  add({ file, offsetMs, firstStep, stepCount }: Chunk, rows: FeatureChunk): void {
    const at = Math.round(offsetMs / STEP_MS) + firstStep;
    // A file's last step may fall on the next file's first, which is the one that counts.
    const count = Math.min(stepCount, Math.round((offsetMs + file.durationMs) / STEP_MS) - at);
    const place = (all: Uint8Array, part: Uint8Array, rowBytes: number): void =>
      all.set(part.subarray(0, Math.max(0, count) * rowBytes), at * rowBytes);

    place(this.picture, rows.picture, GRAPHS.picture.rowBytes);
    if (rows.sound) {
      this.sound ??= new Uint8Array(this.stepCount * GRAPHS.sound.rowBytes);
      place(this.sound, rows.sound, GRAPHS.sound.rowBytes);
    }
    this.read.push({
      startMs: offsetMs + firstStep * STEP_MS,
      endMs: offsetMs + Math.min(file.durationMs, (firstStep + stepCount) * STEP_MS),
    });
    for (const { startMs, endMs } of rows.damaged) {
      this.damaged.push({ startMs: startMs + offsetMs, endMs: endMs + offsetMs });
    }
  }

  get features(): MatchFeatures {
    const { stepCount, picture, sound, sources } = this;
    return { stepCount, picture, sound, aspect: sources[0].width / sources[0].height };
  }
}

/**
 * The features of `spans`, decoding only the chunks that the cache lacks. Each chunk is cached as
 * it finishes, so calling this again after an interruption resumes.
 */
export async function gatherFeatures(
  sources: Sources,
  spans: readonly Span[],
  { engine, cache, concurrency }: FeatureTools,
  { signal, onProgress, onRead }: GatherControl = {},
): Promise<Gathered> {
  const assembly = new Assembly(sources);
  const chunks = chunksFor(sources, spans);
  const allSteps = chunks.reduce((sum, chunk) => sum + chunk.stepCount, 0);
  let doneSteps = 0;
  let cacheProblem: string | null = null;

  const missing: Chunk[] = [];
  for (const chunk of chunks) {
    throwIfCancelled(signal);
    const cached = cache && (await readChunk(cache, chunk.file, chunk.index));
    // An earlier version, or another browser, may have been unable to decode the sound.
    if (cached && (cached.sound || !chunk.file.hasSound)) {
      assembly.add(chunk, cached);
      doneSteps += chunk.stepCount;
    } else {
      missing.push(chunk);
    }
  }
  onProgress?.(allSteps ? doneSteps / allSteps : 1);

  const tellRead = (): void => onRead?.(assembly.features, union(assembly.read));
  if (missing.length > 0) tellRead();

  async function keep(chunk: Chunk, rows: FeatureChunk): Promise<void> {
    assembly.add(chunk, rows);
    try {
      if (cache) await writeChunk(cache, chunk.file, chunk.index, rows);
    } catch (error) {
      cacheProblem = messageOf(error);
    }
    tellRead();
  }

  const batchesByChunk = batchesOf(missing, engine.concurrency);
  const tasks = missing.flatMap((chunk, n) => {
    const batches = batchesByChunk[n] ?? [];
    const finished = new Map<StepRange, FeatureBatch>();
    return batches.map((steps): Task => {
      // A batch that is stopped and begun again does not take the progress back.
      let reported = 0;
      const report = (share: number): void => {
        const count = Math.max(reported, Math.round(share * steps.stepCount));
        doneSteps += count - reported;
        reported = count;
        onProgress?.(doneSteps / allSteps);
      };
      return async (batchSignal) => {
        const control = { signal: batchSignal, onProgress: report };
        const rows = await engine.extractFrames(chunk.file.uri, steps, control);
        if (finished.set(steps, rows).size === batches.length) {
          await keep(chunk, joinBatches(chunk, finished));
          finished.clear();
        }
        report(1);
      };
    });
  });
  const workers = (): number => Math.min(engine.concurrency, concurrency?.() ?? Infinity);
  await concurrently(tasks, workers, signal);

  return {
    features: assembly.features,
    damaged: union(assembly.damaged).flatMap((span) =>
      overlapping(spans, span).flatMap((part) => intersect(part, span) ?? []),
    ),
    fromCache: missing.length === 0,
    cacheProblem,
  };
}
