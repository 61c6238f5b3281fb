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

/**
 * A clip's edge, moved by `count` frames. An edge between two frames already cuts at the later one,
 * so they are counted from there. Beyond the frames that are known, `fps` says how far it goes.
 */
export function stepEdge(frames: FrameTimes, edgeMs: number, count: number, fps: number): number {
  const cutsAt = firstIndex(frames, (time) => time >= edgeMs);
  return frames[cutsAt + count] ?? edgeMs + Math.round((count * 1000) / fps);
}

const NUDGE_MS = 100;

/** A nudge of 0.1 s in whole frames: the same number either way, so that each undoes the other. */
export const framesInNudge = (fps: number): number =>
  Math.max(1, Math.round((NUDGE_MS * fps) / 1000));
