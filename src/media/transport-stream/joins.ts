import type { ByteRange } from '../recording/host';
import {
  ticksBetween,
  TICKS_PER_SECOND,
  unitsIn,
  type TransportStream,
  type PayloadUnit,
} from './packets';

type Stamp = Pick<PayloadUnit, 'position' | 'pid' | 'dts'>;

const BLOCK_BYTES = 2 * 2 ** 20;
const GLANCE_BYTES = 64 * 1024;
/** Like FFmpeg's players, we take a longer leap of the clock for a join, and not for a pause. */
const LEAP_TICKS = 10 * TICKS_PER_SECOND;

const follows = (before: number, after: number): boolean => {
  const ticks = ticksBetween(before, after);
  return ticks >= 0 && ticks <= LEAP_TICKS;
};

const isNear = (a: number, b: number): boolean => Math.abs(ticksBetween(a, b)) <= LEAP_TICKS;

/** The first frame of a stream within one block from `start`. */
async function peekFrame(stream: TransportStream, start: number, pid: number) {
  for (let at = start; at < start + BLOCK_BYTES; at += GLANCE_BYTES) {
    const units = await unitsIn(stream, at, at + GLANCE_BYTES);
    const frame = units.find((unit) => unit.kind === 'picture' && unit.pid === pid);
    if (frame) return frame;
  }
  return undefined;
}

/** Follows the picture's clock through a file, and collects the places where it breaks. */
class JoinFinder {
  readonly joins: number[] = [];
  frame: Stamp | undefined;
  /** The time since the last join. */
  steadyTicks = 0;
  private tablePosition = -1;
  private soundDts: number | undefined;
  private soundLeapt = false;

  take(units: readonly PayloadUnit[]): void {
    const frames = units.filter(({ kind }) => kind === 'picture');
    for (const unit of units) {
      if (unit.position <= (this.frame?.position ?? -1)) continue;
      if (unit.kind === 'sound') {
        this.soundLeapt ||= !isNear(this.soundDts ?? this.frame?.dts ?? unit.dts, unit.dts);
        this.soundDts = unit.dts;
      } else if (unit.kind === 'table') {
        if (unit.pid === 0) this.tablePosition = unit.position;
      } else if (!this.frame || unit.pid === this.frame.pid) this.takeFrame(unit);
      // Another camera numbers its streams otherwise. A second picture runs beside the first.
      else if (this.replacesStream(unit, frames)) this.takeFrame(unit);
    }
  }

  takeFrame({ position, pid, dts }: Stamp): void {
    const before = this.frame;
    if (
      before &&
      (pid !== before.pid || !(follows(before.dts, dts) || this.isPause(before, dts)))
    ) {
      // A recording begins with the table that lists its streams.
      this.joins.push(this.tablePosition > before.position ? this.tablePosition : position);
      this.steadyTicks = 0;
    } else if (before) this.steadyTicks += ticksBetween(before.dts, dts);
    this.frame = { position, pid, dts };
    [this.soundDts, this.soundLeapt] = [undefined, false];
  }

  /** Whether the sound ran on through a gap between frames. */
  private isPause(before: Stamp, dts: number): boolean {
    const { soundDts, soundLeapt } = this;
    const isLater = ticksBetween(before.dts, dts) > 0;
    return isLater && soundDts !== undefined && !soundLeapt && isNear(soundDts, dts);
  }

  private replacesStream(unit: PayloadUnit, frames: readonly PayloadUnit[]): boolean {
    const { pid, position } = this.frame!;
    const isListedAnew = this.tablePosition > position;
    const isRepeated = frames.some((other) => other.pid === pid && other.position > unit.position);
    const isAlongside = Math.abs(ticksBetween(this.frame!.dts, unit.dts)) < TICKS_PER_SECOND / 2;
    return isListedAnew && !isRepeated && !isAlongside;
  }
}

/**
 * The recordings in a transport stream, each with a clock of its own: one, unless files were joined
 * end to end. Where the clock runs steadily, the first frame of each block is enough to tell.
 */
export async function findRecordings(stream: TransportStream): Promise<ByteRange[]> {
  const { size } = stream.file;
  const finder = new JoinFinder();
  let blockTicks = Infinity;
  for (let start = 0; start < size; start += BLOCK_BYTES) {
    const [end, { frame, steadyTicks }] = [start + BLOCK_BYTES, finder];
    // Soon after a join, or in a block that lasts long, a clock that started again could catch up.
    const maySkip = steadyTicks > 2 * LEAP_TICKS && blockTicks <= LEAP_TICKS;
    const next =
      frame && maySkip && end + BLOCK_BYTES < size && (await peekFrame(stream, end, frame.pid));
    if (next && follows(frame.dts, next.dts)) finder.takeFrame(next);
    else finder.take(await unitsIn(stream, start, end));
    blockTicks = finder.steadyTicks - steadyTicks;
  }
  return [0, ...finder.joins].map((start, n) => ({ start, end: finder.joins[n] ?? size }));
}
