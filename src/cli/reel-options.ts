// The options that `cut` and `export` share, and the reel that they describe.
import { InvalidArgumentError, Option, type Command } from 'commander';
import type { FormatName } from '../core/formats';
import type { Project } from '../core/project';
import { CORNERS, type Corner } from '../core/reel/options';
import { fileNameFor } from '../core/reel/separate';
import { specOf, specOfPicks, type ReelSpec } from '../core/reel/spec';
import { MAX_TITLE_LENGTH, MAX_TITLE_LINES, type Title } from '../core/reel/title';
import { resolutionSchema, type Resolution } from '../core/settings';
import { FORCE_OPTION } from './arguments';
import { addTerm, ONLY_FORMS, wordTerm, type Selection, type Term } from './only';

export type ReelFlags = Partial<Record<FormatName, string>> & {
  readonly output: string;
  readonly resolution: Resolution;
  readonly only?: readonly Term[];
  readonly separate?: boolean;
  readonly maxSize?: number;
  readonly mute?: boolean;
  readonly zoom?: boolean;
  /** The heading, and any lines below it. */
  readonly title?: readonly string[];
  readonly fast?: boolean;
  readonly vertical?: boolean;
  readonly overlay?: boolean;
  readonly corner?: Corner;
  readonly captions?: boolean;
  readonly spotlights?: boolean;
  readonly allowMissingLetters?: boolean;
  readonly force?: boolean;
};

/** A number with no unit counts bytes. Below this it was surely meant as megabytes. */
const LEAST_BARE_SIZE = 10_000;

/** "16MB" is 16,000,000 bytes, which is also within a limit that means 16 MiB. */
export function byteSize(text: string): number {
  const [, figure, prefix = '', binary, unit] =
    /^(\d+\.?\d*|\.\d+) ?(?:([kmg])(i)?)?(b)?$/i.exec(text.trim()) ?? [];
  const power = prefix ? 'kmg'.indexOf(prefix.toLowerCase()) + 1 : 0;
  const bytes = Math.round(Number(figure) * (binary ? 1024 : 1000) ** power);
  if (Number.isSafeInteger(bytes) && bytes >= (prefix || unit ? 1 : LEAST_BARE_SIZE)) return bytes;
  throw new InvalidArgumentError('Write a size with its unit, such as 16MB, 500kB or 1.5GB.');
}

function addTitleLine(text: string, earlier: string[] = []): string[] {
  if (!text.trim()) throw new InvalidArgumentError('Write what the title card is to say.');
  if (text.length > MAX_TITLE_LENGTH)
    throw new InvalidArgumentError(`Write at most ${MAX_TITLE_LENGTH} characters.`);
  if (earlier.length > MAX_TITLE_LINES)
    throw new InvalidArgumentError(`A card holds a heading and ${MAX_TITLE_LINES} more lines.`);
  return [...earlier, text];
}

/** "top-left" for `topLeft`. */
const typedCorner = (corner: Corner): string => corner.replace(/[A-Z]/, '-$&').toLowerCase();

export function cornerOption(): Option {
  const all = CORNERS.map(typedCorner).join(', ');
  return new Option('--corner <C>', `the scoreboard's corner: ${all}`)
    .implies({ overlay: true })
    .argParser((text) => {
      const corner = CORNERS.find((known) => typedCorner(known) === text);
      if (!corner) throw new InvalidArgumentError(`Write one of ${all}.`);
      return corner;
    });
}

export const withReelOptions = (command: Command): Command =>
  command
    .optionsGroup('The reel:')
    .requiredOption('-o, --output <FILE>', 'the MP4 to write')
    .option(...FORCE_OPTION)
    .option('--only <WHAT...>', `just these rallies: ${ONLY_FORMS}`, addTerm)
    .addOption(
      new Option('--separate', 'a file for each rally, into the folder -o').conflicts('youtube'),
    )
    .addOption(
      new Option('--resolution <R>', 'the largest size; a reel is never scaled up')
        .choices(resolutionSchema.options)
        .default('source'),
    )
    .option('--max-size <SIZE>', 'the most that a file may take, such as 16MB', byteSize)
    .option('--fast', 'copy the original picture, and encode only around the cuts')
    .option('--vertical', 'crop to 9:16, following the play')
    .option('--zoom', 'crop closer to the play')
    .option('--mute', 'leave out the sound')
    .option('--title <TEXT>', 'open with a title card; repeat it for more lines', addTitleLine)
    .option('--allow-missing-letters', 'even if no font here has all the letters of a text');

export function titleOf({ title: [heading, ...lines] = [] }: ReelFlags): Title | null {
  return heading === undefined ? null : { heading, number: '', lines };
}

/** With no selection, the reel holds the project's own cut. */
export function specFor(project: Project, flags: ReelFlags, selection?: Selection): ReelSpec {
  const { resolution, fast, zoom, mute, corner, captions, spotlights } = flags;
  const options = {
    ...{ resolution, fast, zoom, mute, corner, captions, spotlights },
    shape: flags.vertical ? 'vertical' : 'wide',
    scoreboard: flags.overlay ?? false,
    maxBytes: flags.maxSize,
    player: selection?.player,
  } as const;
  if (!selection) return specOf(project, options, titleOf(flags));
  const picks = selection.clipIds.map((clipId) => ({ projectId: project.id, clipId }));
  return specOfPicks([project], picks, options, titleOf(flags));
}

/** What ends a reel's name under `--each`, so that one kind of reel never takes another's place. */
export function variantOf(flags: ReelFlags, best?: string): string {
  const only = flags.only?.map(wordTerm).join(' ');
  const chosen = [only && fileNameFor(only, '').replaceAll(' ', '-'), best].filter(Boolean);
  const marks = {
    vertical: flags.vertical,
    zoom: flags.zoom,
    mute: flags.mute,
    small: flags.maxSize,
  };
  return [
    ...(chosen.length || flags.separate ? chosen : ['reel']),
    ...(flags.separate ? ['rallies'] : []),
    ...Object.entries(marks).flatMap(([mark, isSet]) => (isSet ? mark : [])),
  ].join('-');
}
