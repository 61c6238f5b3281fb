import type { SourceFile } from '../../../core/source';
import { contains, lengthOf, overlapping } from '../../../core/span';
import type { FrameTimes } from '../../../core/timeline/frames';
import type { MediaEngine } from '../../../media/engine';
import { FrameIndex, type FrameLookup } from '../frame-index';
import { STILL_TICK_MS } from './reel-deck';
import type { ReelLeg } from './reel-legs';

/** The legs this near to a moment are looked up with it, so both sides of a join are known. */
const REACH_MS = 500;

/** The real frame times of a reel's files, on the reel's clock. */
export class ReelFrames implements FrameLookup {
  legs: readonly ReelLeg[] = [];
  private readonly indexes = new Map<SourceFile, FrameIndex>();

  constructor(private readonly engine: Pick<MediaEngine, 'frameTimes'>) {}

  async around(reelMs: number): Promise<FrameTimes> {
    const footage = this.near(reelMs).filter(({ isStill }) => !isStill);
    await Promise.all(footage.map((leg) => this.indexOf(leg).around(fileMsOf(leg, reelMs))));
    return this.known(reelMs);
  }

  peek(reelMs: number): FrameTimes {
    return this.gather(reelMs, 'peek');
  }

  known(reelMs: number): FrameTimes {
    return this.gather(reelMs, 'known');
  }

  private near(reelMs: number): readonly ReelLeg[] {
    return overlapping(this.legs, { startMs: reelMs - REACH_MS, endMs: reelMs + REACH_MS });
  }

  private gather(reelMs: number, how: 'peek' | 'known'): FrameTimes {
    return this.near(reelMs).flatMap((leg) => {
      if (leg.isStill) return ticksOf(leg);
      const index = this.indexOf(leg);
      return index[how](fileMsOf(leg, reelMs))
        .map((fileMs) => leg.startMs + fileMs - leg.fileStartMs)
        .filter((time) => contains(leg, time));
    });
  }

  private indexOf({ file }: ReelLeg): FrameIndex {
    const index = this.indexes.get(file) ?? new FrameIndex([file], this.engine);
    this.indexes.set(file, index);
    return index;
  }
}

const fileMsOf = (leg: ReelLeg, reelMs: number): number =>
  Math.max(0, leg.fileStartMs + reelMs - leg.startMs);

const ticksOf = (leg: ReelLeg): number[] =>
  Array.from(
    { length: Math.ceil(lengthOf(leg) / STILL_TICK_MS) },
    (_, n) => leg.startMs + n * STILL_TICK_MS,
  );
