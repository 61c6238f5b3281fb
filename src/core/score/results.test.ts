import { describe, expect, it } from 'vitest';
import {
  matchOf,
  ralliesOfScript,
  scriptOf,
  setOf,
  setScoresOf,
} from '../../../test/support/matches';
import { rally } from '../../../test/support/projects';
import { playSet } from '../../../test/support/scoresheets';
import { seededRandom } from '../random';
import type { Project } from '../project';
import { contains } from '../span';
import * as clips from '../timeline/edits';
import { addPoint, countClip, lastPointByResult, setResult, setWinner } from './edits';
import { scoreOf } from './score';

const first = (project: Project) => scoreOf(project).sets[0]!;

describe('a typed result', () => {
  const truth = setOf(25, 21);

  it('flips the least certain point, and marks it', () => {
    const seen = matchOf(`${truth.slice(0, 10)}x${truth.slice(10)}`);
    const unsure = seen.clips.map((clip) =>
      clip.id === 'c11' ? { ...clip, serve: { ...clip.serve!, confidence: 0.85 } } : clip,
    );
    const fitted = setResult({ ...seen, clips: unsure }, 1, [25, 21]);
    expect(scriptOf(fitted)).toBe(truth);
    expect(first(fitted).events.filter(({ certainty }) => certainty !== 'sure')).toMatchObject([
      { id: 'c10' },
    ]);
    expect(scriptOf(setResult(fitted, 1, null))).not.toBe(truth);
  });

  it('says how many rallies are missing, and where', () => {
    const { problem } = first(
      setResult(matchOf(`${truth.slice(0, 10)}?${truth.slice(10)}`), 1, [25, 21]),
    );
    expect(problem).toMatchObject({ kind: 'missing', count: 1 });
    const places = problem?.kind === 'missing' ? problem.places : [];
    expect(places.filter((place) => contains(place, 265_000))).toMatchObject([
      { reason: 'longPause' },
    ]);
  });

  it('says how many are extra, and fits once the replay counts for nobody', () => {
    const project = setResult(matchOf(`AA${truth.slice(1)}`), 1, [25, 21]);
    expect(first(project).problem).toMatchObject({ kind: 'extra', count: 1 });
    expect(first(setWinner(project, 'c2', 'none'))).toMatchObject({
      problem: null,
      points: [25, 21],
    });
  });

  it('names possible rallies first, however ordinary the pause that they lie in', () => {
    const seen = matchOf(`${truth.slice(0, 10)}?${truth.slice(10)}`);
    const possible = [rally(47, 51, { kept: false }), rally(53, 58, { kept: false })];
    const rallies = [...ralliesOfScript(`${truth.slice(0, 10)}?${truth.slice(10)}`), ...possible];
    const { problem } = first(setResult(clips.applyRallies(seen, rallies), 1, [25, 21]));
    const places = problem?.kind === 'missing' ? problem.places : [];
    expect(places.map(({ reason }) => reason)).toEqual([
      'possibleRally',
      'possibleRally',
      'longPause',
    ]);
  });

  it('is borne out point for point once a missed rally is added, with or without it', () => {
    const played = playSet(25, seededRandom(3));
    const script = played.rallies.map(({ winner }) => winner).join('');
    for (let missed = 1; missed < script.length - 1; missed++) {
      const seen = matchOf(`${script.slice(0, missed)}?${script.slice(missed)}|AB`);
      const add = (project: Project) =>
        addPoint(project, 15_000 + 25_000 * missed, played.rallies[missed]!.winner);
      expect(scriptOf(add(setResult(seen, 1, played.result)))).toBe(`${script}|~A-`);
      expect(scriptOf(add(seen))).toBe(`${script}|~A-`);
    }
  });

  describe('in a match of 25-20, 18-25 and 25-21', () => {
    const script = [setOf(25, 20), setOf(18, 25), setOf(25, 21)].join('|');

    it('finds six false clips too many, and names them', () => {
      const strays = [2, 9, 17, 24, 30, 38].map((after) =>
        rally(25 * after + 1, 25 * after + 5, { serve: { side: 'far', confidence: 0.95 } }),
      );
      const seen = clips.applyRallies(matchOf(script), [...ralliesOfScript(script), ...strays]);
      const typed = setResult(seen, 1, [25, 20]);
      expect(setScoresOf(typed).slice(1)).toEqual(['18-25', '25-21']);
      const { problem } = first(typed);
      expect(problem).toMatchObject({ kind: 'extra', count: 6 });
      const named = problem?.kind === 'extra' ? problem.places.map(({ startMs }) => startMs) : [];
      expect(new Set(named.slice(0, 6))).toEqual(new Set(strays.map(({ startMs }) => startMs)));
    });

    it('stays on its own set when it is put right', () => {
      const mistyped = setResult(matchOf(script), 1, [25, 14]);
      expect(setScoresOf(mistyped).slice(1)).toEqual(['18-25', '25-21']);
      const { sets } = scoreOf(setResult(mistyped, 1, [25, 20]));
      expect(sets.map(({ result }) => result)).toEqual([[25, 20], null, null]);
    });

    it('is questioned, and changes no point, when the rallies are nothing like it', () => {
      const typed = setResult(matchOf(script), 1, [45, 0]);
      expect(first(typed)).toMatchObject({ problem: { kind: 'unlikely' }, points: [25, 20] });
    });

    it('gives the set to its winner while rallies are missing', () => {
      const partial = matchOf(`${'B'.repeat(20)}${'A'.repeat(15)}|AB`);
      const { events } = scoreOf(setResult(partial, 1, [25, 20]));
      expect(events.at(-1)!.after.sets).toEqual([1, 0]);
    });
  });

  it('offers to move an end that was only guessed, and does not move it unasked', () => {
    const seen = matchOf(`${setOf(25, 10)}/${setOf(9, 25)}`);
    const typed = setResult(seen, 1, [25, 12]);
    expect(setScoresOf(typed)[1]).toBe('9-25');
    expect(lastPointByResult(scoreOf(typed), first(typed))?.id).toBe('c37');
    const atBreak = setResult(matchOf(`${setOf(25, 10)}|${setOf(9, 25)}`), 1, [25, 12]);
    expect(lastPointByResult(scoreOf(atBreak), first(atBreak))).toBeUndefined();
  });

  it('fits again once a clip that was removed or given no point is counted', () => {
    const typed = setResult(matchOf(truth), 1, [25, 21]);
    for (const without of [clips.removeClip(typed, 'c5'), setWinner(typed, 'c5', 'none')]) {
      expect(first(without).problem).toMatchObject({
        places: expect.arrayContaining([expect.objectContaining({ clipId: 'c5' })]),
      });
      expect(scriptOf(countClip(without, 'c5'))).toBe(truth);
    }
  });

  it('may end a set that was stopped by the clock', () => {
    expect(first(setResult(matchOf(setOf(19, 17)), 1, [19, 17])).problem).toBeNull();
  });

  it('does not move the sets when it is mistyped', () => {
    const project = setResult(matchOf(`${truth}|${setOf(25, 10)}`), 1, [2, 21]);
    expect(setScoresOf(project).slice(1)).toEqual(['25-10']);
    expect(first(project).problem).toMatchObject({ kind: 'extra', count: 23 });
  });

  it("is questioned when it is the wrong way round, or against the user's own points", () => {
    expect(first(setResult(matchOf(truth), 1, [21, 25])).problem).toEqual({ kind: 'reversed' });
    const own = setWinner(setResult(matchOf(truth), 1, [25, 21]), 'c46', 'B');
    expect(first(own).problem).toEqual({ kind: 'contradiction' });
  });
});
