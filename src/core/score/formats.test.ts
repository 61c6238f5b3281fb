import { describe, expect, it } from 'vitest';
import { matchOf, scriptOf } from '../../../test/support/matches';
import { projectWith } from '../../../test/support/projects';
import { chaptersOf, writeYouTubeChapters } from '../formats/chapters';
import { writeRallyCsv } from '../formats/csv';
import { adoptScore, listedScoreSchema, listScore, standingsOf } from './edit-list';
import { changeScore } from './edits';

describe('the score for other tools', () => {
  it('is listed in the specified shape, with what the board needs beside it', () => {
    const project = matchOf('A|BA', { start: { points: [24, 3], sets: [0, 0] } });
    expect(listScore(project)).toEqual({
      teams: ['Home', 'Away'],
      events: [
        { timeMs: 20_000, kind: 'point', side: 'A' },
        { timeMs: 127_500, kind: 'newSet', side: 'none' },
        { timeMs: 127_500, kind: 'sideSwitch', side: 'none' },
        { timeMs: 245_000, kind: 'point', side: 'B' },
        { timeMs: 270_000, kind: 'point', side: 'none' },
      ],
      start: { points: [24, 3], sets: [0, 0] },
      firstServes: ['A', 'A'],
    });
  });

  it('is taken from a hand-written list exactly, whatever its order and times', () => {
    const point = (timeMs: number, side: string) => ({ timeMs, kind: 'point', side });
    const events = [
      point(41_500, 'B'),
      point(0, 'A'),
      { timeMs: 0, kind: 'newSet' },
      point(0, 'B'),
      point(15_000, 'A'),
    ];
    const listed = listedScoreSchema.parse({ teams: ['X', 'Y'], events });
    const project = adoptScore(projectWith([10, 20], [30, 40], [50, 60]), listed);
    expect(scriptOf(project)).toBe('A|BAB0');
    expect(standingsOf(listScore(project))).toMatchObject([
      { fromMs: 0, standing: { points: [0, 1], sets: [1, 0], left: 'A' } },
      { fromMs: 15_000, standing: { points: [1, 1], serving: 'A' } },
      { fromMs: 41_500, standing: { points: [1, 2], serving: 'B' } },
    ]);
  });

  it('has a column for each figure, and no name that a spreadsheet would run', () => {
    const project = matchOf('ABB', { teams: ['=SUM(A1), "x"', '\t@Away'] });
    const [heads, ...rows] = writeRallyCsv(project).trimEnd().split('\r\n');
    expect(heads).toMatch(
      /,Set,Point to,"'=SUM\(A1\), ""x"" points",'@Away points,"'=SUM.* sets",'@Away sets$/,
    );
    expect(rows.map((row) => row.split(',,')[1])).toEqual([
      `1,"'=SUM(A1), ""x""",1,0,0,0`,
      `1,'@Away,1,1,0,0`,
      '1,undecided,1,1,0,0',
    ]);
    expect(writeRallyCsv(changeScore(project, { enabled: false }))).not.toContain('Point to');
  });

  it('names chapters by the score before the rally, with no angle brackets for YouTube', () => {
    const project = matchOf('ABBA', { teams: ['<Owls>', 'Away\nteam'] });
    expect(chaptersOf(project)[1]!.title).toBe('Rally 2, set 1: <Owls> 1-0 Away team');
    expect(writeYouTubeChapters(project).split('\n').slice(0, 2)).toEqual([
      '0:00 Rally 1, set 1: Owls 0-0 Away team',
      '0:15 Rally 2, set 1: Owls 1-0 Away team',
    ]);
  });
});
