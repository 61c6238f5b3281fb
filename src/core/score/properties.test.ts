import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { film } from '../../../eval/scoresheets';
import { editedProject, projectWith, written } from '../../../test/support/projects';
import { playSet } from '../../../test/support/scoresheets';
import { hasCode } from '../errors';
import { readEditList, writeEditList } from '../formats/edit-list';
import { importEditList } from '../formats/import-edit-list';
import { projectSchema, type Project } from '../project';
import { seededRandom } from '../random';
import { ralliesOf } from '../reel/entries';
import { leaveOutClip } from '../timeline/edits';
import { standingsOf } from './board';
import * as edits from './edits';
import { fitResult } from './fit';
import { isWon } from './rules';
import { hasScore, scoreOf } from './score';
import { BEACH, INDOOR, type Team } from './state';

type Edit = (project: Project) => Project;
const RUNS = { seed: 1, numRuns: 120 };
const team = fc.constantFrom<Team>('A', 'B');
const moment = fc.nat(400_000);
const small = fc.tuple(fc.nat(7), fc.nat(7));

const onEvent = (change: (project: Project, id: string) => Project) =>
  fc.nat().map((pick): Edit => (project) => {
    const { events } = scoreOf(project);
    return events.length ? change(project, events[pick % events.length]!.id) : project;
  });

const scoreEdit = fc.oneof(
  onEvent(edits.flipPoint),
  onEvent(edits.deleteEvent),
  onEvent(edits.confirmEvent),
  fc.tuple(moment, team).map(
    ([at, side]): Edit =>
      (project) =>
        edits.addPoint(project, at, side),
  ),
  fc.tuple(moment, fc.constantFrom('newSet', 'sideSwitch')).map(
    ([at, kind]): Edit =>
      (project) =>
        edits.addMark(project, at, kind),
  ),
  fc.tuple(fc.integer({ min: 1, max: 3 }), small).map(
    ([set, points]): Edit =>
      (project) =>
        edits.setResult(project, set, points),
  ),
);

const setUp = fc.record({
  enabled: fc.constant(true),
  nearTeam: team,
  start: fc.record({ points: small, sets: fc.tuple(fc.nat(1), fc.nat(1)) }),
  rules: fc.constantFrom(
    null,
    INDOOR,
    { ...BEACH, setPoints: 6 },
    { ...INDOOR, setPoints: 5, bestOf: 2 },
  ),
});

/** Clips as users leave them, with serves of any quality, and then any run of corrections. */
const scoredProject = fc
  .tuple(editedProject, setUp, fc.nat(), fc.array(scoreEdit, { maxLength: 8 }))
  .map(([project, score, seed, run]) => {
    const random = seededRandom(seed);
    const clips = project.clips.map((clip) => ({
      ...clip,
      serve: {
        side: random() < 0.5 ? ('near' as const) : ('far' as const),
        confidence: 1 - random() ** 3 / 2,
      },
    }));
    return run.reduce(
      (edited, edit) => {
        try {
          return edit(edited);
        } catch (error) {
          if (hasCode(error, 'invalid')) return edited;
          throw error;
        }
      },
      edits.changeScore({ ...project, clips }, score),
    );
  });
const holds = (check: (project: Project) => void) =>
  fc.assert(fc.property(scoredProject, check), RUNS);

describe('any score', () => {
  it('has one event for each rally, in order, and can be stored', () => {
    holds((project) => {
      const { events } = scoreOf(project);
      const times = events.map(({ timeMs }) => timeMs);
      expect(times).toEqual([...times].sort((a, b) => a - b));
      expect(new Set(events.map(({ id }) => id)).size).toBe(events.length);
      const ids = ralliesOf(project).map(({ id }) => id);
      expect(events.flatMap(({ clipId }) => clipId ?? []).sort()).toEqual(ids.sort());
      expect(projectSchema.parse(JSON.parse(JSON.stringify(project)))).toEqual(project);
    });
  });

  it('is the same on the board after a trip through an edit list', () => {
    holds((project) => {
      fc.pre(hasScore(project));
      const list = readEditList(
        'list.json',
        new TextEncoder().encode(written(writeEditList, project)),
        project.sources,
      );
      expect(standingsOf(importEditList(projectWith(), list))).toEqual(standingsOf(project));
    });
  });

  it('is unmoved by leaving rallies out, and keeps what the user says', () => {
    holds((project) => {
      const rallies = ralliesOf(project);
      const without = rallies.reduce((edited, { id }) => leaveOutClip(edited, id), project);
      const sides = (of: Project) =>
        Object.fromEntries(scoreOf(of).events.map(({ id, side }) => [id, side]));
      // Clips that end together have no order.
      fc.pre(
        new Set(scoreOf(project).events.flatMap((event) => (event.clipId ? event.timeMs : [])))
          .size === rallies.length,
      );
      expect(sides(without)).toEqual(sides(project));
      const allB = rallies.reduce((edited, { id }) => edits.setWinner(edited, id, 'B'), project);
      expect(rallies.map(({ id }) => sides(allB)[id])).toEqual(rallies.map(() => 'B'));
    });
  });
});

describe('any match played to the rules', () => {
  // A time-out next to the decider's switch can give two readings that both fit every serve.
  it('is rebuilt exactly from clear serves, or has its switch at 8 marked as doubtful', () => {
    const check = (seed: number) => {
      const random = seededRandom(seed);
      const sets = [25, 25, 25, 25, 15].map((target) => playSet(target, random));
      const score = scoreOf(film({ sets }, random).project);
      const winners = score.sets.map(({ events }) =>
        events.flatMap(({ kind, side }) => (kind === 'point' ? side : [])),
      );
      const truth = sets.map(({ rallies }) => rallies.map(({ winner }) => winner));
      const doubted = score.sets[4]!.events.some(
        ({ kind, inferred, certainty }, n) =>
          n > 0 && kind === 'sideSwitch' && inferred && certainty === 'doubtful',
      );
      expect(winners.slice(0, doubted ? 4 : 5)).toEqual(truth.slice(0, doubted ? 4 : 5));
    };
    fc.assert(fc.property(fc.nat(), check), RUNS);
  });

  it("is fitted to its result from any serves, keeping the user's points and never ending early", () => {
    const check = (seed: number) => {
      const random = seededRandom(seed);
      const { rallies, result } = playSet(25, random);
      const chances = rallies.map(({ winner }) =>
        random() < 0.2 ? Number(winner === 'A') : 0.01 + 0.98 * random(),
      );
      const points = { A: 0, B: 0 };
      fitResult({ chances, from: [0, 0], result, target: 25 })!.forEach(({ winner, chance }, n) => {
        expect(isWon(points.A, points.B, 25)).toBe(false);
        if (Number.isInteger(chances[n]))
          expect([winner, chance]).toEqual([rallies[n]!.winner, expect.closeTo(1)]);
        points[winner]++;
      });
      expect([points.A, points.B]).toEqual(result);
    };
    fc.assert(fc.property(fc.nat(), check), RUNS);
  });
});
