import { goProChapter } from './recording-order';
import type { SourceFile } from './source';

/**
 * How a file follows the one before it. `seam`: the camera split one recording. `pause`: it was
 * stopped for about a break between sets. `break`: for longer. `unknown`: the files do not tell.
 */
type Join = 'seam' | 'pause' | 'break' | 'unknown';

/** Cameras' clocks count whole seconds, and some only even ones. */
const SEAM_MS = 5000;
/** Sets are three minutes apart, while the next match first has its warm-up. */
const LONGEST_PAUSE_MS = 8 * 60_000;
/** Files that do not tell their times are one match if each is a set at most, and there are five at most. */
const SETS = { longestMs: 35 * 60_000, most: 5 };

function joinOver(gapsMs: readonly number[]): Join {
  const possible = gapsMs.filter((gapMs) => gapMs >= -SEAM_MS);
  if (!possible.length) return 'unknown';
  const gapMs = Math.min(...possible);
  return gapMs <= SEAM_MS ? 'seam' : gapMs <= LONGEST_PAUSE_MS ? 'pause' : 'break';
}

function joinByClock(before: SourceFile, after: SourceFile): Join {
  if (before.recordedAt === null || after.recordedAt === null) {
    // A file is last written at its end. Copies made together overlap, and so tell nothing.
    const isDated = before.modifiedAt > 0 && after.modifiedAt > 0;
    return joinOver(isDated ? [after.modifiedAt - before.modifiedAt - after.durationMs] : []);
  }
  // Most cameras date a file by its start, and many Android phones by its end.
  const apartMs = after.recordedAt - before.recordedAt;
  const byStart = joinOver([apartMs - before.durationMs]);
  const byEnd = joinOver([apartMs - after.durationMs]);
  return byEnd === 'seam' || byStart === 'unknown' ? byEnd : byStart;
}

function runsOnInTimecode(before: SourceFile, { timecode }: SourceFile): boolean {
  if (!before.timecode || !timecode) return false;
  const apartMs = (1000 * (timecode.frames - before.timecode.frames)) / before.fps;
  return Math.abs(apartMs - before.durationMs) <= SEAM_MS;
}

function joinOf(before: SourceFile, after: SourceFile): Join {
  const [earlier, later] = [goProChapter(before), goProChapter(after)];
  const isNextChapter =
    earlier && later?.recording === earlier.recording && later.chapter > earlier.chapter;
  if (isNextChapter) return 'seam';
  const join = joinByClock(before, after);
  // Some cameras' timecode stands still between recordings, so it only counts where no clock does.
  return join === 'unknown' && runsOnInTimecode(before, after) ? 'seam' : join;
}

export interface Grouping {
  /** The likely answer to "one match, or separate matches?". */
  readonly isOneMatch: boolean;
  /** If they are separate matches: for each file, whether it begins one. */
  readonly begins: readonly boolean[];
}

/** Guesses where the matches begin among files that are in recording order. */
export function groupRecordings(files: readonly SourceFile[]): Grouping {
  const joins = files.flatMap((file, index) => {
    const next = files[index + 1];
    return next ? joinOf(file, next) : [];
  });
  const beginsAt = (...kinds: Join[]): boolean[] => [
    true,
    ...joins.map((it) => kinds.includes(it)),
  ];
  /** Of each unbroken recording. */
  const lengths: number[] = [];
  files.forEach(({ durationMs }, index) => {
    const earlierMs = joins[index - 1] === 'seam' ? lengths.pop() : 0;
    lengths.push((earlierMs ?? 0) + durationMs);
  });
  const mayBeSets = lengths.length <= SETS.most && Math.max(...lengths) <= SETS.longestMs;
  // No match has more sets than five, however short the pauses.
  const isOneMatch =
    !joins.includes('break') &&
    (joins.includes('unknown') ? mayBeSets : lengths.length <= SETS.most);
  // The user may still say "separate", which must then give more than one.
  const begins = [beginsAt('break', 'unknown'), beginsAt('pause', 'break', 'unknown')].find(
    (some) => some.lastIndexOf(true) > 0,
  );
  return { isOneMatch, begins: begins ?? files.map(() => true) };
}
