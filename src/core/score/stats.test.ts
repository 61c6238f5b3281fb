import { describe, expect, it } from 'vitest';
import { film, type Noise } from '../../../eval/scoresheets';
import { countsOnSheet, leadOnSheet } from '../../../eval/sheet-stats';
import { matchOf, setOf } from '../../../test/support/matches';
import { playSet } from '../../../test/support/scoresheets';
import { filterRallies, type RallyFilter } from '../filter';
import { seededRandom } from '../random';
import { addIgnored } from '../timeline/range';
import { addPoint, setResult, setWinner } from './edits';
import { figuresOf } from './figures';
import { ofTeam, opponentOf, TEAMS, withTeam } from './state';
import { playedSets, statsOf } from './stats';

function playedMatch(seed: number, noise?: Noise) {
  const random = seededRandom(seed);
  const sets = [25, 25, 25].map((target) => playSet(target, random));
  return { sets, project: film({ sets }, random, noise).project };
}

describe("a match's figures", () => {
  it("are its scoresheet's, with or without typed results", () => {
    for (let seed = 1; seed <= 10; seed++) {
      const { sets, project } = playedMatch(seed);
      const typed = sets.reduce((so, { result }, n) => setResult(so, n + 1, result), project);
      const all = sets.map(({ rallies }) => rallies);
      for (const stats of [statsOf(project), statsOf(typed)]) {
        expect(stats.sets).toMatchObject(
          sets.map(({ result, rallies }, n) => ({
            number: n + 1,
            points: result,
            teams: TEAMS.map((team) => countsOnSheet([rallies], team)),
            lead: leadOnSheet(rallies),
          })),
        );
        expect(stats.teams).toEqual(
          TEAMS.map((team, n) => {
            const counts = countsOnSheet(all, team);
            return { name: ['Home', 'Away'][n], points: counts.ralliesWon, ...counts };
          }),
        );
      }
    }
  });

  it("are its scoresheet's once a missed rally is added", () => {
    for (let seed = 1; seed <= 10; seed++) {
      const { sets, project } = playedMatch(seed);
      const [{ rallies }, at] = [sets[0]!, 5 + seed];
      const [before, missed] = [project.clips[at - 1]!, project.clips[at]!];
      const without = { ...project, clips: project.clips.filter((clip) => clip !== missed) };
      const added = addPoint(without, missed.rawEndMs, rallies[at]!.winner);
      const { teams } = statsOf(setWinner(added, before.id, rallies[at - 1]!.winner)).sets[0]!;
      expect(teams).toEqual(TEAMS.map((team) => countsOnSheet([rallies], team)));
    }
  });

  it('hold the side-outs of the rallies in view, when others are ignored', () => {
    for (let seed = 1; seed <= 20; seed++) {
      const { sets, project } = playedMatch(seed);
      const [at, hidden] = [3 + seed, 1 + (seed % 3)];
      const [first, last] = [project.clips[at]!, project.clips[at + hidden - 1]!];
      const ignoring = addIgnored(project, { startMs: first.rawStartMs, endMs: last.rawEndMs });
      const inView = sets[0]!.rallies.filter((_, n) => n < at || n >= at + hidden);
      const { teams } = statsOf(
        setWinner(ignoring, project.clips[sets[0]!.rallies.length - 1]!.id, inView.at(-1)!.winner),
      ).sets[0]!;
      expect(teams).toEqual(
        TEAMS.map((team) => ({ ...countsOnSheet([inView], team), longestRun: expect.any(Number) })),
      );
    }
  });

  it('list the runs, the lead from the starting score, and the lengths', () => {
    const project = matchOf('ABBBBBAAAAB', { start: { points: [3, 1], sets: [0, 0] } });
    const { runs, sets, rallyLengths } = statsOf(setWinner(project, 'c11', 'B'));
    expect(runs).toEqual([
      { team: 'B', set: 1, points: 5, from: [4, 1], to: [4, 6] },
      { team: 'A', set: 1, points: 4, from: [4, 6], to: [8, 6] },
    ]);
    expect(sets[0]!.lead).toEqual([2, 3, 2, 1, 0, -1, -2, -1, 0, 1, 2, 1]);
    expect(rallyLengths).toMatchObject({ meanMs: 10_000, longestMs: 10_000 });
    expect(rallyLengths!.bands.filter(({ rallies }) => rallies)).toEqual([
      { fromS: 10, toS: 20, rallies: 11, won: [5, 6] },
    ]);
  });

  it('each open the very rallies that the filters find, however noisy the recording', () => {
    const noise = {
      wrongServes: 0.1,
      missedRallies: 0.03,
      falseClips: 0.05,
      confidence: 'calibrated',
    } as const;
    for (let seed = 1; seed <= 10; seed++) {
      const { sets, project: seen } = playedMatch(seed, noise);
      const project = addPoint(setResult(seen, 2, sets[1]!.result), seen.clips[9]!.rawEndMs, 'A');
      const idsOf = (filter: RallyFilter) => filterRallies(project, filter).map(({ id }) => id);
      for (const set of playedSets(project)) {
        const { teams, runs, lengths, doubtful } = figuresOf(project, [set]);
        const sets = [set.number];
        for (const team of TEAMS) {
          const [{ won, sideOut, breakPoint }, other] = [ofTeam(teams, team), opponentOf(team)];
          expect(won.clipIds).toEqual(idsOf({ sets, wonBy: team }));
          expect(won.count).toBe(ofTeam(set.points, team));
          expect(sideOut.won.clipIds).toEqual(idsOf({ sets, servedBy: other, wonBy: team }));
          expect(sideOut.lost.clipIds).toEqual(idsOf({ sets, servedBy: other, wonBy: other }));
          expect(breakPoint.won.clipIds).toEqual(idsOf({ sets, servedBy: team, wonBy: team }));
        }
        expect(teams[0].won.unchecked + teams[1].won.unchecked).toBe(doubtful);
        for (const { team, from, to, count } of runs) {
          expect(to).toEqual(withTeam(from, team, ofTeam(from, team) + count));
        }
        expect(lengths!.bands.flatMap(({ all }) => all.clipIds).sort()).toEqual(
          idsOf({ sets }).sort(),
        );
      }
    }
  });

  it('say which of them hold a doubtful point', () => {
    const project = matchOf('ABBAB');
    const clips = project.clips.map((clip) =>
      clip.id === 'c3' ? { ...clip, serve: { ...clip.serve!, confidence: 0.7 } } : clip,
    );
    const doubted = { ...project, clips };
    const {
      teams: [a, b],
      doubtful,
    } = figuresOf(doubted, playedSets(doubted));
    expect([doubtful, a.won.unchecked, b.won.unchecked]).toEqual([1, 0, 1]);
    expect([b.sideOut.won.unchecked, b.breakPoint.won.unchecked, a.sideOut.won.unchecked]).toEqual([
      1, 0, 0,
    ]);
  });

  it('count an added point, but no starting score, replay or undecided rally', () => {
    const project = matchOf('ABBBAA', { start: { points: [10, 7], sets: [1, 0] } });
    const corrected = addPoint(setWinner(setWinner(project, 'c3', 'none'), 'c1', 'A'), 25_000, 'B');
    expect(statsOf(corrected)).toMatchObject({
      sets: [{ number: 2, points: [12, 10], undecided: 1 }],
      teams: [
        { name: 'Home', points: 2, sideOutShare: 1 / 3 },
        { name: 'Away', points: 3, sideOutShare: 1 / 2 },
      ],
    });
  });

  it('take a typed result over the count, unless it is a slip', () => {
    const project = matchOf(`AB${setOf(25, 20)}|AB`);
    const { sets, teams } = statsOf(setResult(project, 1, [25, 20]));
    expect(sets[0]).toMatchObject({ number: 1, points: [25, 20], counted: [26, 21] });
    expect(teams.map(({ points }) => points)).toEqual([26, 20]);
    for (const slip of [
      [47, 0],
      [2, 20],
    ] as const) {
      expect(statsOf(setResult(project, 1, slip)).sets[0]!.points).toEqual([26, 21]);
    }
  });

  it('are empty without a score', () => {
    for (const score of [{ enabled: false }, { nearTeam: null }]) {
      expect(statsOf(matchOf('ABAB', score))).toMatchObject({
        sets: [],
        teams: TEAMS.map(() => ({ points: 0, sideOutShare: null })),
      });
    }
  });
});
