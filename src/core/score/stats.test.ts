import { describe, expect, it } from 'vitest';
import { film } from '../../../eval/scoresheets';
import { matchOf, setOf } from '../../../test/support/matches';
import { playSet } from '../../../test/support/scoresheets';
import { seededRandom } from '../random';
import { addPoint, setResult, setWinner } from './edits';
import { TEAMS } from './state';
import { statsOf } from './stats';

describe("a match's figures", () => {
  it("are its scoresheet's", () => {
    for (let seed = 1; seed <= 10; seed++) {
      const random = seededRandom(seed);
      const sets = [25, 25, 25].map((target) => playSet(target, random));
      const rallies = sets.flatMap((set) => set.rallies);
      expect(statsOf(film({ sets }, random).project)).toEqual({
        sets: sets.map(({ result }, n) => ({ number: n + 1, points: result })),
        teams: TEAMS.map((team, n) => {
          const received = rallies.filter(({ servingTeam }) => servingTeam !== team);
          return {
            name: ['Home', 'Away'][n],
            points: rallies.filter(({ winner }) => winner === team).length,
            sideOutShare: received.filter(({ winner }) => winner === team).length / received.length,
          };
        }),
      });
    }
  });

  it('count an added point, but no starting score, replay or undecided rally', () => {
    const project = matchOf('ABBBAA', { start: { points: [10, 7], sets: [1, 0] } });
    const corrected = addPoint(setWinner(setWinner(project, 'c3', 'none'), 'c1', 'A'), 25_000, 'B');
    expect(statsOf(corrected)).toEqual({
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
    expect(sets[0]).toEqual({ number: 1, points: [25, 20], counted: [26, 21] });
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
