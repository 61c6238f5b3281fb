/** Like FFmpeg's players, we take a longer leap of the clock for a join, and not for a pause. */
const LEAP_S = 10;
const BACKWARD_S = 0.1;

/** Puts the packets of broadcast formats, whose clock starts again at each join, on one clock. */
export class JoinedClock {
  joins = 0;
  private latestS = -Infinity;
  private offsetS = 0;
  private readonly streams = new Map<number, { offsetS: number; lastS: number }>();

  /** What to add to the timestamps of a packet that is decoded at `timeS`. */
  offsetFor(stream: number, timeS: number, durationS: number): number {
    const own = this.streams.get(stream);
    let offsetS = own?.offsetS ?? this.offsetS;
    if (
      own &&
      (timeS + offsetS < own.lastS - BACKWARD_S || timeS + offsetS > this.latestS + LEAP_S)
    ) {
      // The first stream to meet a join sets the offset, and the other follows, so they stay in step.
      const follows =
        offsetS !== this.offsetS && Math.abs(timeS + this.offsetS - this.latestS) < LEAP_S;
      if (!follows) [this.offsetS, this.joins] = [this.latestS - timeS, this.joins + 1];
      offsetS = this.offsetS;
    }
    this.streams.set(stream, { offsetS, lastS: timeS + offsetS });
    this.latestS = Math.max(this.latestS, timeS + offsetS + durationS);
    return offsetS;
  }
}
