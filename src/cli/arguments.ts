import { InvalidArgumentError, type Command } from 'commander';
import { messageOf } from '../core/errors';
import { FORMATS } from '../core/formats';
import { areaSchema, type Area } from '../core/project';
import type { Span } from '../core/span';
import { parseTime } from '../core/parse-time';

export const TIME_HELP =
  '\nT is seconds, m:ss or h:mm:ss. Several files are the parts of one match, in recording order.';

export function time(text: string): number {
  try {
    return parseTime(text);
  } catch (error) {
    throw new InvalidArgumentError(messageOf(error));
  }
}

export function wholeNumber(min: number, max: number): (text: string) => number {
  return (text) => {
    if (/^\d+$/.test(text) && min <= Number(text) && Number(text) <= max) return Number(text);
    throw new InvalidArgumentError(`Write a whole number from ${min} to ${max}.`);
  };
}

function addRange(text: string, earlier: Span[] = []): Span[] {
  const [start, end, ...extra] = text.split(/[-–]/);
  if (!start || !end || extra.length) {
    throw new InvalidArgumentError('Write two times with a dash between them, such as 5:00-8:00.');
  }
  return [...earlier, { startMs: time(start), endMs: time(end) }];
}

function area(text: string): Area {
  const [x, y, width, height, ...extra] = text.split(',').map((part) => Number(part || NaN));
  const { data } = areaSchema.safeParse({ x, y, width, height });
  const fits = data && Math.max(data.x + data.width, data.y + data.height) <= 1.001;
  if (fits && data.width && data.height && !extra.length) return data;
  throw new InvalidArgumentError(
    'Write left,top,width,height as shares of the picture; 0,0,0.5,1 is its left half.',
  );
}

export interface MatchOptions {
  readonly keepOrder?: boolean;
}

export const withFileArguments = (command: Command, files = '<FILE...>'): Command =>
  command
    .argument(files, 'the recording; several files are the parts of one match')
    .option('--keep-order', 'use the files in the order given, not in recording order');

export const FORCE_OPTION = [
  '--force',
  'replace files that VolleyReel did not write, or that were changed since',
] as const;

export interface AnalysisOptions extends MatchOptions {
  readonly from?: number;
  readonly to?: number;
  readonly ignore?: Span[];
  readonly court?: Area;
  readonly cache: boolean;
  readonly saveProject?: string;
  readonly each?: boolean;
  readonly force?: boolean;
}

export const withAnalysisOptions = (command: Command): Command =>
  command
    .optionsGroup('Finding rallies:')
    .option('--from <T>', 'where the game starts', time)
    .option('--to <T>', 'where the game ends', time)
    .option('--ignore <T-T>', 'a section to pass over; may be repeated', addRange)
    .option('--court <X,Y,W,H>', 'your court among several, in shares of the picture', area)
    .option('--no-cache', 'neither read nor keep analysed features')
    .option('--save-project <FILE>', 'write a project file, to review in the app');

export const withFormatOptions = (command: Command): Command =>
  command
    .optionsGroup('Also write, for other tools:')
    .option('--csv <FILE>', FORMATS.csv.label)
    .option('--youtube <FILE>', FORMATS.youtube.label)
    .option('--otio <FILE>', FORMATS.otio.label)
    .option('--fcpxml <FILE>', FORMATS.fcpxml.label);
