import { clamp, sumOver } from '../../core/maths';
import type { EncodedRun } from './pictures';
import type { PictureFormat } from './platform';
import type { Run, Schedule } from './schedule';

/** A still costs about as much as this many seconds of footage, however long it stays up. */
const STILL_S = 0.4;
/** How far a run's rate may stray from the average, as a factor, to make up for the runs before. */
const MOST_CORRECTION = 2;

export const bytesIn = (pictures: EncodedRun['pictures']): number =>
  sumOver(pictures.flatMap(({ units }) => units.map(({ length }) => length + 4)));

/**
 * Keeps a whole reel to an average bit rate, though each run has an encoder of its own. What one
 * run saves or overspends is shared among those that have not begun.
 */
export class RateKeeper {
  private readonly shares: ReadonlyMap<Run, number>;
  private readonly totalShare: number;
  private readonly totalBits: number;
  private shareLeft: number;
  private bitsLeft: number;
  /** Of the finished runs of footage. Their ratio is the encoder's bias on this reel. */
  private readonly done: { asked: number; spent: number };

  constructor(
    { runs, durationS }: Schedule,
    private readonly format: PictureFormat,
  ) {
    const shareOf = (run: Run, n: number): number =>
      run.part.item.kind === 'still'
        ? STILL_S
        : (runs[n + 1]?.reelStartS ?? durationS) - run.reelStartS;
    this.shares = new Map(runs.map((run, n) => [run, shareOf(run, n)]));
    this.shareLeft = this.totalShare = sumOver([...this.shares.values()]);
    this.bitsLeft = this.totalBits = format.bitrate * durationS;
    // As if two seconds had come out just right, so that one short run cannot sway it.
    this.done = { asked: 2 * format.bitrate, spent: 2 * format.bitrate };
  }

  async encode(
    run: Run,
    work: (format: PictureFormat) => Promise<EncodedRun>,
  ): Promise<EncodedRun> {
    const { format, done } = this;
    const share = this.shares.get(run)!;
    const usual = this.totalBits / this.totalShare;
    const within = (factor: number): number => clamp(factor, 1 / MOST_CORRECTION, MOST_CORRECTION);
    const allowed = share * usual * within(this.bitsLeft / this.shareLeft / usual || 1);
    const asked = allowed * within(done.asked / done.spent);
    this.bitsLeft -= allowed;
    this.shareLeft -= share;

    // An encoder spends all of a still on its first frame, and sizes that by the rate alone.
    const isStill = run.part.item.kind === 'still';
    const bitrate = isStill ? asked / share : (asked * format.fps) / run.times.length;
    const encoded = await work({ ...format, bitrate: Math.max(1000, Math.round(bitrate)) });
    const spent = 8 * bytesIn(encoded.pictures);
    this.bitsLeft += allowed - spent;
    if (!isStill && spent > 0) [done.asked, done.spent] = [done.asked + asked, done.spent + spent];
    return encoded;
  }
}
