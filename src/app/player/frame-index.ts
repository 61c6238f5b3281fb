import { piecesOf, type Sources } from '../../core/source';
import type { FrameTimes } from '../../core/timeline/frames';
import type { MediaEngine } from '../../media/engine';

const CHUNK_MS = 20_000;
/** Frames are known at least this far to either side of the moment asked for. */
const REACH_MS = 3000;

/** The real frame times of a match, on its own clock, fetched as they are needed. */
export class FrameIndex {
  private readonly asked = new Map<number, Promise<void>>();
  private readonly chunks = new Map<number, FrameTimes>();

  constructor(
    private readonly sources: Sources,
    private readonly engine: Pick<MediaEngine, 'frameTimes'>,
  ) {}

  /** Empty where the recording has no frames, or cannot be read. */
  async around(timeMs: number): Promise<FrameTimes> {
    await Promise.all(chunksAround(timeMs).map((chunk) => this.fetch(chunk)));
    return this.arrived(timeMs);
  }

  /** For a drag, which cannot wait: empty until the frames have arrived. */
  peek(timeMs: number): FrameTimes {
    for (const chunk of chunksAround(timeMs)) void this.fetch(chunk);
    return this.known(timeMs);
  }

  /** Like `peek`, but it reads nothing from the recording. */
  known(timeMs: number): FrameTimes {
    return this.chunks.has(Math.floor(timeMs / CHUNK_MS)) ? this.arrived(timeMs) : [];
  }

  private arrived(timeMs: number): FrameTimes {
    return chunksAround(timeMs)
      .flatMap((chunk) => this.chunks.get(chunk) ?? [])
      .filter((time) => Math.abs(time - timeMs) <= REACH_MS);
  }

  private fetch(chunk: number): Promise<void> {
    const asked = this.asked.get(chunk) ?? this.read(chunk);
    this.asked.set(chunk, asked);
    return asked;
  }

  private async read(chunk: number): Promise<void> {
    const span = { startMs: chunk * CHUNK_MS, endMs: (chunk + 1) * CHUNK_MS };
    const parts = piecesOf(this.sources, span).map(async ({ file, offsetMs, startMs, endMs }) => {
      const times = await this.engine.frameTimes(file.uri, { startMs, endMs });
      return times.map((time) => time + offsetMs);
    });
    // The player itself reports a file that cannot be read. Here it only means asking again later.
    await Promise.all(parts).then(
      (times) => this.chunks.set(chunk, times.flat()),
      () => this.asked.delete(chunk),
    );
  }
}

export type FrameLookup = Pick<FrameIndex, 'around' | 'peek' | 'known'>;

const chunksAround = (timeMs: number): number[] => [
  ...new Set([-REACH_MS, REACH_MS].map((by) => Math.floor(Math.max(0, timeMs + by) / CHUNK_MS))),
];
