import type { SourceFile } from './source';

/** For each file, what it sorts by. Null where this kind of evidence does not cover every file. */
type SortKeys = readonly (string | number)[] | null;

const HALF_A_DAY_S = 12 * 3600;

/** GX020001 is chapter 2 of recording 0001. Older models write GOPR0001, then GP010001. */
const GOPRO_NAME = /^(?:GOPR|G[HXLSP](\d\d))(\d{4})\./i;
/** The counters and dates by which other cameras and phones name their files. */
const CAMERA_NAME =
  /^(?:DJI_|MVI_|IMG_|VID_|PXL_|DSC[_FN]|MA[HQ]|C|P|S|\d{8}_|\d)\d{4}[\d_]*(?:_[A-Z])?\./i;

const compare = (a: string | number, b: string | number): number => Number(a > b) - Number(a < b);

/** Sorts "part 9" before "part 10". Hermes lacks the numeric option of `localeCompare`. */
export const inNumberOrder = (name: string): string =>
  name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(20, '0'));

const numericName = ({ name }: SourceFile): string => inNumberOrder(name);

export const isNamedByCamera = (name: string): boolean =>
  GOPRO_NAME.test(name) || CAMERA_NAME.test(name);

const allSame = (values: readonly string[]): boolean => new Set(values).size === 1;

const allKnown = <T>(values: readonly (T | null)[]): T[] | null =>
  values.includes(null) ? null : (values as T[]);

export function goProChapter({ name }: SourceFile): { recording: string; chapter: string } | null {
  const [, chapter = '00', recording] = GOPRO_NAME.exec(name) ?? [];
  return recording ? { recording, chapter } : null;
}

/** The chapters of one GoPro recording share its earliest date, so that their numbers decide. */
function byDate(files: readonly SourceFile[]): SortKeys {
  if (files.some((file) => file.recordedAt === null)) return null;
  return files.map((file) => {
    const recording = goProChapter(file)?.recording;
    const chapters =
      recording && hasOwnNames(files)
        ? files.filter((other) => goProChapter(other)?.recording === recording)
        : [file];
    return Math.min(...chapters.map((chapter) => chapter.recordedAt ?? 0));
  });
}

/** Two cards count from the same number, so a name that is there twice tells nothing. */
const hasOwnNames = (files: readonly SourceFile[]): boolean =>
  new Set(files.map(numericName)).size === files.length;

function byNumberInName(files: readonly SourceFile[]): SortKeys {
  if (!hasOwnNames(files)) return null;
  const chapters = allKnown(files.map(goProChapter));
  if (chapters) return chapters.map(({ recording, chapter }) => recording + chapter);

  const isOneSeries =
    allSame(files.map(({ uri }) => uri.replace(/[^\\/]*$/, ''))) &&
    allSame(files.map(({ name }) => name.toLowerCase().replace(/\d+/g, '0')));
  // A shell lists part10 before part2. Any other order of the user's own names is their choice.
  const isFromShell = [(a: string, b: string) => a.localeCompare(b), compare].some((order) =>
    files.every(({ name }, index) => order(files[index - 1]?.name ?? '', name) <= 0),
  );
  const isFromCamera = files.every(({ name }) => CAMERA_NAME.test(name));
  return isOneSeries && (isFromShell || isFromCamera) ? files.map(numericName) : null;
}

function byTimecode(files: readonly SourceFile[]): SortKeys {
  const seconds = allKnown(
    files.map(({ timecode }) => (timecode ? timecode.frames / timecode.framesPerSecond : null)),
  );
  if (!seconds) return null;
  // No match lasts over half a day, so one that seems to has run past midnight.
  const latest = Math.max(...seconds);
  return seconds.map((time) => (latest - time > HALF_A_DAY_S ? time + 2 * HALF_A_DAY_S : time));
}

const evidenceOf = (files: readonly SourceFile[]): SortKeys[] => [
  byDate(files),
  byNumberInName(files),
  byTimecode(files),
];

/** Whether these files, already in order, tell that order themselves, and not just by the alphabet. */
export function tellsOrder(files: readonly SourceFile[]): boolean {
  const evidence = evidenceOf(files);
  return files
    .slice(1)
    .every((_, index) => evidence.some((keys) => keys?.[index] !== keys?.[index + 1]));
}

/**
 * Puts files in recording order as far as they tell it: by the camera's clock, then by the numbers
 * in their names, then by timecode. Where they do not, the given order stays.
 */
export function inToldOrder(files: readonly SourceFile[]): SourceFile[] {
  const evidence = evidenceOf(files);
  const order = (a: number, b: number): number =>
    evidence.reduce((found, keys) => found || compare(keys?.[a] ?? 0, keys?.[b] ?? 0), 0) || a - b;
  return files
    .map((file, index) => ({ file, index }))
    .sort((a, b) => order(a.index, b.index))
    .map(({ file }) => file);
}

/** The same for files from a picker, whose order means nothing: names settle what is left. */
export const inRecordingOrder = (files: readonly SourceFile[]): SourceFile[] =>
  inToldOrder([...files].sort((a, b) => compare(numericName(a), numericName(b))));
