import { firstIndex } from '../span';

/**
 * Real frame timestamps around the moment in question: ascending, each rounded down to a whole
 * millisecond. A cut at one of them falls just before its frame, whatever the frame rate.
 */
export type FrameTimes = readonly number[];

/** The nearest frame boundary, or `timeMs` itself where no frames are known. */
export function snapToFrame(frames: FrameTimes, timeMs: number): number {
  const next = firstIndex(frames, (time) => time >= timeMs);
  const [before, after] = [frames[next - 1], frames[next]];
  if (before === undefined || after === undefined) return before ?? after ?? Math.round(timeMs);
  return timeMs - before <= after - timeMs ? before : after;
}

/** The frame `count` frames on from the one showing at `timeMs`, or back if `count` is negative. */
export function stepFrames(frames: FrameTimes, timeMs: number, count: number): number {
  const showing = firstIndex(frames, (time) => time > timeMs) - 1;
  return frames[Math.min(frames.length - 1, Math.max(0, showing + count))] ?? timeMs;
}
