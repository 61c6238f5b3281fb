import { describe, expect, it } from 'vitest';
import { film, type Filmed } from '../../../eval/scoresheets';
import { matchOf, setOf, setScoresOf } from '../../../test/support/matches';
import { playSet } from '../../../test/support/scoresheets';
import type { Project } from '../project';
import { seededRandom, type Random } from '../random';
import { removeClip } from '../timeline/edits';
import * as edits from './edits';
import { scoreOf, type ScoreEvent, type SetScore } from './score';
import { BEACH, INDOOR, type Rules } from './state';

const MATCHES = 15;
const NOISE = {
  wrongServes: 0.1,
  missedRallies: 0.04,
  falseClips: 0.1,
  confidence: 'calibrated',
} as const;

const pick = <T>(items: readonly T[], random: Random): T =>
  items[Math.floor(random() * items.length)]!;
const pointsOf = (set: SetScore) => set.events.filter(({ kind }) => kind === 'point');
const ralliesIn = (set: SetScore) => set.events.flatMap(({ clipId }) => clipId ?? []);

/** All that a set's rows show, but for the sets won before it. */
const shown = (set: SetScore) => ({
  number: set.number,
  result: set.result,
  problem: set.problem?.kind,
  points: pointsOf(set).map(({ id, side, certainty, after }) =>
    [id, side, certainty, after.left].join(),
  ),
});
const otherSets = (project: Project, ...numbers: number[]) =>
  scoreOf(project)
    .sets.filter(({ number }) => !numbers.includes(number))
    .map(shown);

/** Runs `check` on seeded matches of three to five sets, with false clips and missed rallies. */
function onMatches(
  check: (filmed: Filmed, random: Random) => void,
  { skipsBreaks = false, rules = INDOOR } = {},
) {
  for (let seed = 1; seed <= MATCHES; seed++) {
    const random = seededRandom(seed);
    const targets = [25, 25, 25, 25, 15].slice(0, 3 + (seed % 3));
    const sets = targets.map((target) => playSet(target, random));
    const filmed = film({ sets }, random, { ...NOISE, skipsBreaks });
    check({ ...filmed, project: edits.changeScore(filmed.project, { rules }) }, random);
  }
}

type Correction = (project: Project, set: SetScore, point: ScoreEvent, random: Random) => Project;

const RESULTS: Record<string, Correction> = {
  'a typed result': (project, { number }, _, random) => {
    const lost = Math.floor(random() * 24);
    return edits.setResult(project, number, random() < 0.5 ? [25, lost] : [lost, 25]);
  },
  'a mistyped result': (project, { number }, _, random) =>
    edits.setResult(project, number, [Math.floor(random() * 100), Math.floor(random() * 30)]),
  'a forgotten result': (project, { number }) => edits.setResult(project, number, null),
};
const POINTS: Record<string, Correction> = {
  'a flip': (project, _, { id }) => edits.flipPoint(project, id),
  'a confirmed point': (project, _, { id }) => edits.confirmEvent(project, id),
  'no point': (project, _, { id }) => edits.deleteEvent(project, id),
  'an added point': (project, _, { timeMs }, random) =>
    edits.addPoint(project, timeMs - 1, pick(['A', 'B'] as const, random)),
};

function staysInItsSet(corrections: Record<string, Correction>) {
  return ({ project: start }: Filmed, random: Random) => {
    let project = start;
    for (let step = 0; step < 12; step++) {
      const [name, correct] = pick(Object.entries(corrections), random);
      const set = pick(
        scoreOf(project).sets.filter((some) => pointsOf(some).length),
        random,
      );
      const corrected = correct(project, set, pick(pointsOf(set), random), random);
      expect(otherSets(corrected, set.number), name).toEqual(otherSets(project, set.number));
      expect(scoreOf(corrected).sets.map(ralliesIn), name).toEqual(
        scoreOf(project).sets.map(ralliesIn),
      );
      project = corrected;
    }
  };
}

describe('in a match with false clips and missed rallies', () => {
  const ON_SAND: Rules = { ...BEACH, setPoints: 25, bestOf: 5 };

  it.each([
    ['with breaks between its sets', {}],
    ['filmed without its breaks', { skipsBreaks: true }],
    ['under rules that change ends every few points', { rules: ON_SAND }],
  ])('%s, no run of points and results reaches another set', (_, options) => {
    onMatches(staysInItsSet({ ...RESULTS, ...POINTS }), options);
  });

  it('the true results leave the true sets, and count the surplus of each', () => {
    onMatches(({ project, sets, falseIds }) => {
      const typed = sets.reduce(
        (edited, { result }, n) => edits.setResult(edited, n + 1, result),
        project,
      );
      // False clips long after the match's end may form a set of their own.
      const found = scoreOf(typed).sets.filter((set) =>
        ralliesIn(set).some((id) => !falseIds.includes(id)),
      );
      expect(found.map((set) => ralliesIn(set).filter((id) => !falseIds.includes(id)))).toEqual(
        sets.map(({ rallies }) => rallies.flatMap(({ clipId }) => clipId ?? [])),
      );
      found.forEach((set, n) => {
        const surplus = ralliesIn(set).length - sets[n]!.rallies.length;
        expect(set.result).toEqual(sets[n]!.result);
        if (set.problem && 'count' in set.problem)
          expect(set.problem).toMatchObject({
            kind: surplus > 0 ? 'extra' : 'missing',
            count: Math.abs(surplus),
          });
        else if (surplus) expect(set.problem).not.toBeNull();
      });
    });
  });

  it("without a result, a point's correction reaches only the point before and the set's last", () => {
    onMatches(({ project }, random) => {
      const set = scoreOf(project).sets[0]!;
      const points = pointsOf(set);
      for (const correct of Object.values(POINTS)) {
        const point = pick(points.slice(0, -2), random);
        const { events } = scoreOf(correct(project, set, point, random));
        const changed = points.filter(
          ({ id, side }) => events.find((event) => event.id === id)!.side !== side,
        );
        const allowed = [points[points.indexOf(point) - 1], point, points.at(-1)];
        expect(changed.filter((event) => !allowed.includes(event))).toEqual([]);
      }
    });
  });

  it('removing a false clip in Review changes no other set', () => {
    onMatches(({ project, falseIds }, random) => {
      const id = pick(falseIds, random);
      const { number } = scoreOf(project).sets.find((set) => ralliesIn(set).includes(id))!;
      expect(otherSets(removeClip(project, id), number)).toEqual(otherSets(project, number));
    });
  });

  it("moving a set's end changes the two sets that meet there", () => {
    onMatches(({ project }, random) => {
      const { sets } = scoreOf(project);
      const set = pick(sets.slice(0, -1), random);
      const near = [...pointsOf(set).slice(-6, -1), ...pointsOf(sets[set.number]!).slice(0, 5)];
      const last = pick(near, random);
      const moved = edits.addMark(project, last.timeMs - 1, 'newSet');
      expect(ralliesIn(scoreOf(moved).sets[set.number - 1]!).at(-1)).toBe(last.id);
      const pair = [set.number, set.number + 1];
      expect(otherSets(moved, ...pair)).toEqual(otherSets(project, ...pair));
    });
  });

  // The teams' ends, and so the winners, must change from there on: that is what these say.
  it('a side switch, added or deleted, moves no set and changes none before it', () => {
    onMatches(({ project }, random) => {
      const { sets, events } = scoreOf(project);
      const point = pick(pointsOf(pick(sets, random)).slice(1, 6), random);
      const proposed = pick(
        events.filter(({ kind }) => kind === 'sideSwitch'),
        random,
      );
      for (const [{ before }, switched] of [
        [point, edits.addMark(project, point.timeMs - 1, 'sideSwitch')],
        [proposed, edits.deleteEvent(project, proposed.id)],
      ] as const) {
        const after = scoreOf(switched).sets;
        expect(after.map(ralliesIn)).toEqual(sets.map(ralliesIn));
        const earlier = before.setNumber - 1;
        expect(after.slice(0, earlier).map(shown)).toEqual(sets.slice(0, earlier).map(shown));
      }
    });
  });

  it('a new set in the middle of one, or a deleted one, moves no other end', () => {
    onMatches(({ project }, random) => {
      const { sets } = scoreOf(project);
      const rallies = sets.map(ralliesIn);
      const at = Math.floor(random() * (sets.length - 1));
      const [own, next] = [rallies[at]!, rallies[at + 1]!];
      const half = own.length >> 1;
      const split = edits.addMark(project, pointsOf(sets[at]!)[half - 1]!.timeMs - 1, 'newSet');
      expect(scoreOf(split).sets.map(ralliesIn)).toEqual([
        ...rallies.slice(0, at),
        own.slice(0, half),
        own.slice(half),
        ...rallies.slice(at + 1),
      ]);
      const joined = edits.deleteEvent(project, sets[at]!.events.at(-1)!.id);
      expect(scoreOf(joined).sets.map(ralliesIn)).toEqual([
        ...rallies.slice(0, at),
        [...own, ...next],
        ...rallies.slice(at + 2),
      ]);
    });
  });
});

describe('a match in which no serve was seen, and no break', () => {
  it('has its sets ended by the points as they are given', () => {
    const script = [setOf(25, 6), setOf(12, 25), setOf(25, 23)].join('');
    const seen = matchOf(script);
    const blind = { ...seen, clips: seen.clips.map((clip) => ({ ...clip, serve: null })) };
    const scored = [...script].reduce<Project>(
      (project, winner, n) => edits.setWinner(project, `c${n + 1}`, winner === 'A' ? 'A' : 'B'),
      blind,
    );
    expect(setScoresOf(scored)).toEqual(['25-6', '12-25', '25-23']);
  });
});
