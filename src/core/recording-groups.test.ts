import { describe, expect, it } from 'vitest';
import { sourceFile } from '../../test/support/projects';
import { groupRecordings } from './recording-groups';
import type { SourceFile } from './source';

const MINUTE = 60_000;
const MORNING = Date.UTC(2026, 4, 9, 9);

/** A file that was begun so many minutes into the day, and is dated by its start. */
const filmed = (startMin: number, lengthMin: number, rest?: Partial<SourceFile>): SourceFile =>
  sourceFile({ recordedAt: MORNING + startMin * MINUTE, durationMs: lengthMin * MINUTE, ...rest });
const byEnd = (start: number, length: number) => filmed(start + length, length);
const undated = (lengthMin: number, modifiedAt = MORNING) =>
  filmed(0, lengthMin, { recordedAt: null, modifiedAt });
const goPro = (name: string, startMin: number) => filmed(startMin, 17, { name: `${name}.MP4` });

describe.each<[string, SourceFile[], boolean, string]>([
  ['three matches of a day', [filmed(0, 50), filmed(120, 45), filmed(185, 60)], false, '111'],
  ['a file for each set', [filmed(0, 22), filmed(25, 24), filmed(53, 14)], true, '111'],
  ['one recording in chapters', [filmed(0, 17), filmed(17, 17), filmed(34, 5)], true, '111'],
  [
    'two matches, by sets',
    [filmed(0, 22), filmed(25, 24), filmed(90, 20), filmed(113, 20)],
    false,
    '1010',
  ],
  [
    'chapters dated by their ends',
    [byEnd(0, 30), byEnd(30, 4), byEnd(100, 30), byEnd(130, 12)],
    false,
    '1010',
  ],
  [
    'chapters that share a date',
    [goPro('GX010007', 0), goPro('GX020007', 0), goPro('GX010008', 90)],
    false,
    '101',
  ],
  ['short games back to back', [0, 1, 2, 3, 4, 5].map((n) => filmed(n * 18, 15)), false, '111111'],
  ['undated sets, copied together', [undated(22), undated(24)], true, '11'],
  ['undated matches, copied together', [undated(55), undated(62)], false, '11'],
  [
    'undated files straight from the card',
    [undated(30), undated(9, MORNING + 9 * MINUTE), undated(20, MORNING + 200 * MINUTE)],
    false,
    '101',
  ],
])('%s', (_name, files, isOneMatch, begins) => {
  it(isOneMatch ? 'are one match, and can be separated' : 'are separate matches', () => {
    const grouping = groupRecordings(files);
    expect([grouping.isOneMatch, grouping.begins.map(Number).join('')]).toEqual([
      isOneMatch,
      begins,
    ]);
  });
});
