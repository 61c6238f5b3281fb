import type { Project } from '../project';
import { rallyNumbers } from '../reel/entries';
import { piecesOf, type SourceFile } from '../source';
import { makeCut } from '../timeline/cut';

/** Frames a second as an exact fraction: 29.97 in its place drifts by a frame in nine hours. */
export interface Rate {
  readonly frames: number;
  readonly seconds: number;
}

const EDITING_RATES: Rate[] = [
  ...[24, 25, 30, 48, 50, 60, 100, 120, 240].map((frames) => ({ frames, seconds: 1 })),
  ...[24, 30, 60, 120, 240].map((frames) => ({ frames: frames * 1000, seconds: 1001 })),
];

/** The standard rate nearest to a recording's average, since editors work in no others. */
export function editingRate(fps: number): Rate {
  const distance = ({ frames, seconds }: Rate): number => Math.abs(frames / seconds - fps);
  return EDITING_RATES.reduce((best, rate) => (distance(rate) < distance(best) ? rate : best));
}

/** How many frames begin before a moment. */
export const framesBefore = (timeMs: number, { frames, seconds }: Rate): number =>
  Math.ceil((timeMs * frames) / (seconds * 1000));

export interface FrameClip {
  readonly name: string;
  readonly file: SourceFile;
  /** In frames of its file, whose first is numbered `firstFrameOf` it. */
  readonly start: number;
  readonly duration: number;
  /** In frames of the timeline. */
  readonly offset: number;
}

/** Gives the address under which an editing program will find a recording. */
export type Locate = (file: SourceFile) => string;

/** Where apps cannot learn a file's path: the editor looks beside the timeline, or asks. */
export const byName: Locate = (file) => encodeURIComponent(file.name);

function nameOf(rallies: readonly number[]): string {
  const [first, last] = [Math.min(...rallies), Math.max(...rallies)];
  if (!rallies.length) return 'Clip';
  return first === last ? `Rally ${first}` : `Rallies ${first}-${last}`;
}

/** The cut in whole frames, as editing programs count. */
export function frameTimeline(project: Project): { rate: Rate; clips: FrameClip[] } {
  const rate = editingRate(project.sources[0].fps);
  const clips: FrameClip[] = [];
  let offset = 0;
  const numbers = rallyNumbers(project);
  for (const segment of makeCut(project).segments) {
    const name = nameOf(segment.clipIds.flatMap((id) => numbers.get(id) ?? []));
    for (const { file, startMs, endMs } of piecesOf(project.sources, segment)) {
      const start = framesBefore(startMs, rate);
      const duration = Math.min(framesBefore(endMs, rate), framesIn(file, rate)) - start;
      if (duration <= 0) continue;
      clips.push({
        name,
        file,
        start: firstFrameOf(file, rate) + start,
        duration,
        offset,
      });
      offset += duration;
    }
  }
  return { rate, clips };
}

/** Editing programs number a file's frames from its timecode, and reject a clip that lies outside. */
export function firstFrameOf({ timecode, fps }: SourceFile, rate: Rate): number {
  if (!timecode) return 0;
  // At 29.97 fps a timecode second is 30 frames, so it lasts 1.001 seconds.
  const own = editingRate(fps);
  const secondLength = Math.round(own.frames / own.seconds) / (own.frames / own.seconds);
  const seconds = (timecode.frames / timecode.framesPerSecond) * secondLength;
  return Math.round((seconds * rate.frames) / rate.seconds);
}

/** A file's length is rounded to a millisecond, either way. */
export const framesIn = (file: SourceFile, { frames, seconds }: Rate): number =>
  Math.round((file.durationMs * frames) / (seconds * 1000));
