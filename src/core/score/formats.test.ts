import { describe, expect, it } from 'vitest';
import { matchOf, scriptOf, setOf } from '../../../test/support/matches';
import { planOf, projectWith, written } from '../../../test/support/projects';
import { writeYouTubeChapters } from '../formats/chapters';
import { writeRallyCsv } from '../formats/csv';
import { showsScoreboard, standingsOf } from './board';
import { adoptScore, listedScoreSchema, listScore } from './edit-list';
import { changeScore, setResult, setWinner } from './edits';
import { hasScore } from './score';
import { INDOOR, NO_SCORE } from './state';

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
      tracking: project.score,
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
    expect(standingsOf(project)).toMatchObject([
      { fromMs: 0, standing: { points: [0, 1], sets: [1, 0], left: 'A' } },
      { fromMs: 15_000, standing: { points: [1, 1], serving: 'A' } },
      { fromMs: 41_500, standing: { points: [1, 2], serving: 'B' } },
    ]);
  });

  it('has a column for each figure, and no name that a spreadsheet would run', () => {
    const project = matchOf('ABB', { teams: ['=SUM(A1), "x"', '\t@Away'] });
    const [heads, ...rows] = written(writeRallyCsv, project).trimEnd().split('\r\n');
    expect(heads).toMatch(
      /,Set,Point to,"'=SUM\(A1\), ""x"" points",'@Away points,"'=SUM.* sets",'@Away sets$/,
    );
    expect(rows.map((row) => row.split(',,')[1])).toEqual([
      `1,"'=SUM(A1), ""x""",1,0,0,0`,
      `1,'@Away,1,1,0,0`,
      '1,undecided,1,1,0,0',
    ]);
    expect(written(writeRallyCsv, changeScore(project, { enabled: false }))).not.toContain(
      'Point to',
    );
  });

  it('counts a set from its last point, on the board and in the CSV', () => {
    const project = matchOf([setOf(25, 20), setOf(18, 25), setOf(25, 21)].join('|'));
    const rows = written(writeRallyCsv, project).trimEnd().split('\r\n');
    expect([44, 45, 46, 134].map((n) => rows[n]!.split(',').slice(-4).join())).toEqual([
      '24,20,0,0',
      '25,20,1,0',
      '1,0,1,0',
      '25,21,2,1',
    ]);
    const { teams, events } = listScore(project);
    for (const shown of [project, adoptScore({ ...project, score: NO_SCORE }, { teams, events })]) {
      expect(standingsOf(shown).at(-1)!.standing).toMatchObject({ sets: [2, 1], setNumber: 3 });
    }
  });

  it('is left out of every format until some point has a winner', () => {
    const project = matchOf('ABBA', { nearTeam: null });
    expect([hasScore(project), showsScoreboard(project)]).toEqual([false, false]);
    expect(listScore(project).events).toEqual([]);
    expect(planOf(project).chapters[1]!.title).toBe('Rally 2');
    expect(written(writeRallyCsv, project)).not.toContain('Point to');
    expect(showsScoreboard(setWinner(project, 'c1', 'A'))).toBe(true);
  });

  it('comes back from its list with its doubts, its results and its switches as they were', () => {
    const seen = matchOf(`${setOf(25, 20)}|ABxAB`, {
      overlayEnabled: false,
      rules: { ...INDOOR, bestOf: 3 },
    });
    const project = setResult(setWinner(seen, 'c2', 'A'), 1, [25, 20]);
    const listed = listedScoreSchema.parse(JSON.parse(JSON.stringify(listScore(project))));
    const blank = { ...project, score: NO_SCORE };
    expect(adoptScore(blank, listed).score).toEqual(project.score);

    const events = listed.events.map((event, n) =>
      n === 46 + 1 ? { ...event, side: 'B' as const } : event,
    );
    const edited = adoptScore(blank, { ...listed, events });
    expect(listScore(edited).events).toEqual(events);
    expect(edited.score).toMatchObject({ overlayEnabled: false, results: project.score.results });
  });

  it('names chapters by the score before the rally, with no angle brackets for YouTube', () => {
    const project = matchOf('ABBA', { teams: ['<Owls>', 'Away\nteam'] });
    expect(planOf(project).chapters[1]!.title).toBe('Rally 2, set 1: <Owls> 1-0 Away team');
    expect(writeYouTubeChapters(planOf(project)).split('\n').slice(0, 2)).toEqual([
      '0:00 Rally 1, set 1: Owls 0-0 Away team',
      '0:15 Rally 2, set 1: Owls 1-0 Away team',
    ]);
  });
});
