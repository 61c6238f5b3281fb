import { i18n } from '../i18n';
import type { Project } from '../project';
import { ralliesTitle } from '../reel/chapters';
import type { ReelItem } from '../reel/items';
import type { ReelPlan } from '../reel/plan';
import type { SourceFile } from '../source';
import { contains, firstIndex, overlaps } from '../span';
import { shownLabelOf } from '../tags';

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
function editingRate(fps: number): Rate {
  const distance = ({ frames, seconds }: Rate): number => Math.abs(frames / seconds - fps);
  return EDITING_RATES.reduce((best, rate) => (distance(rate) < distance(best) ? rate : best));
}

/** How many frames begin before a moment. */
const framesBefore = (timeMs: number, { frames, seconds }: Rate): number =>
  Math.ceil((timeMs * frames) / (seconds * 1000));

/** Where a rally with tags or a note begins. */
export interface Marker {
  /** The rally and its tags. */
  readonly name: string;
  readonly note: string;
  /** In frames of its clip's file. */
  readonly start: number;
}

export interface FrameClip {
  readonly name: string;
  readonly file: SourceFile;
  /** In frames of its file, whose first is numbered `firstFrameOf` it. */
  readonly start: number;
  readonly duration: number;
  /** In frames of the timeline. */
  readonly offset: number;
  readonly markers: readonly Marker[];
}

/** Gives the address under which an editing program will find a recording. */
export type Locate = (file: SourceFile) => string;

/** Where apps cannot learn a file's path: the editor looks beside the timeline, or asks. */
export const byName: Locate = (file) => encodeURIComponent(file.name);

/** After the rallies of the item's whole segment. */
function nameOf({ segments, entries }: ReelPlan, { reel, projectId }: ReelItem): string {
  const segment = segments[firstIndex(segments, (it) => it.reelStartMs > reel.startMs) - 1];
  const numbers = entries
    .filter((entry) => entry.projectId === projectId && segment?.clipIds.includes(entry.clipId))
    .map(({ number }) => number);
  return numbers.length
    ? ralliesTitle(Math.min(...numbers), Math.max(...numbers))
    : i18n.t({ id: 'Clip (a piece of video)', message: 'Clip' });
}

function markersIn({ entries }: ReelPlan, item: ReelItem, rate: Rate): Marker[] {
  return entries
    .filter(({ projectId, tags, note }) => projectId === item.projectId && (tags.length || note))
    .filter(
      ({ matchMs, reel }) => overlaps(reel, item.reel) && contains(item, matchMs - item.offsetMs),
    )
    .map(({ number, tags, note, matchMs }) => ({
      name: [ralliesTitle(number, number), ...tags.map(shownLabelOf)].join('; '),
      note,
      start: firstFrameOf(item.file, rate) + framesBefore(matchMs - item.offsetMs, rate),
    }));
}

/**
 * The reel's footage in whole frames at the project's rate, as editing programs count. Cards and
 * freezes are left out, and footage that a freeze or a change of crop has divided is one clip again.
 */
export function frameTimeline(
  { sources }: Project,
  plan: ReelPlan,
): { rate: Rate; files: SourceFile[]; clips: FrameClip[] } {
  const rate = editingRate(sources[0].fps);
  const clips: FrameClip[] = [];
  let offset = 0;
  for (const item of plan.items.filter(({ kind }) => kind === 'footage')) {
    const { file, startMs, endMs } = item;
    const first = framesBefore(startMs, rate);
    const duration = Math.min(framesBefore(endMs, rate), framesIn(file, rate)) - first;
    if (duration <= 0) continue;
    const start = firstFrameOf(file, rate) + first;
    const [name, markers, last] = [nameOf(plan, item), markersIn(plan, item, rate), clips.at(-1)];
    if (last?.file === file && last.name === name && last.start + last.duration === start) {
      const joined = { duration: last.duration + duration, markers: [...last.markers, ...markers] };
      clips[clips.length - 1] = { ...last, ...joined };
    } else {
      clips.push({ name, file, start, duration, offset, markers });
    }
    offset += duration;
  }
  return { rate, files: [...new Set([...sources, ...clips.map(({ file }) => file)])], clips };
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
