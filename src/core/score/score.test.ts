import { describe, expect, it } from 'vitest';
import {
  matchOf,
  ralliesOfScript,
  scriptOf,
  setOf,
  setScoresOf,
} from '../../../test/support/matches';
import { rally, sourceFile } from '../../../test/support/projects';
import { playSet } from '../../../test/support/scoresheets';
import { seededRandom } from '../random';
import type { Project } from '../project';
import { contains } from '../span';
import * as clips from '../timeline/edits';
import {
  addMark,
  addPoint,
  changeScore,
  deleteEvent,
  countClip,
  flipPoint,
  lastPointByResult,
  setResult,
  setWinner,
} from './edits';
import { likeliestRules } from './structure';
import { scoreOf, setPointClips } from './score';
import { BEACH, INDOOR } from './state';

const first = (project: Project) => scoreOf(project).sets[0]!;
const idOf = (project: Project, kind: string) =>
  scoreOf(project).events.find((event) => event.kind === kind)!.id;
const during = (project: Project, id: string) => clips.findClip(project, id).rawStartMs + 5000;
const DECIDER = { start: { points: [0, 0], sets: [2, 2] } } as const;

describe('points', () => {
  it('go to the team that serves next, at the end of the rally', () => {
    const project = matchOf('ABBAAB');
    expect(scriptOf(project)).toBe('ABBAA-');
    expect(scoreOf(project).events[1]).toMatchObject({
      timeMs: 45_000,
      serveSide: 'A',
      inferred: true,
    });
    expect(scriptOf(changeScore(project, { nearTeam: 'B' }))).toBe('BAABB-');
    expect(scriptOf(changeScore(project, { nearTeam: null }))).toBe('------');
  });

  it('are doubtful or undecided where the next serve was unclear', () => {
    const project = matchOf('AAAAA');
    const confidences = [1, 0.7, 0.55, null, 0.9];
    const unclear = project.clips.map((clip, n) => ({
      ...clip,
      serve: confidences[n] ? { side: 'near' as const, confidence: confidences[n] } : null,
    }));
    const { events } = scoreOf({ ...project, clips: unclear });
    expect(events.map(({ certainty }) => certainty[0]).join('')).toBe('duusu');
  });

  it('can be flipped, added and given to nobody', () => {
    const project = matchOf('ABBAAB');
    expect(scriptOf(flipPoint(project, 'c2'))).toBe('AABAA-');
    expect(scriptOf(deleteEvent(project, 'c3'))).toBe('AB0AA-');
    const added = addPoint(project, 50_000, 'A');
    expect(scriptOf(added)).toBe('A-ABAA-');
    expect(scriptOf(deleteEvent(added, 'e1'))).toBe('ABBAA-');
  });

  it('look past a clip that counts for nobody to the next real serve', () => {
    const stray = matchOf('ABxBBA');
    expect(scriptOf(stray)).toBe('AABB-');
    expect(scriptOf(deleteEvent(stray, 'c3'))).toBe('AB0B-');
  });

  it('are added after the rally that the playhead is in, and after its padding', () => {
    const project = matchOf('ABBAAB');
    const { events } = scoreOf(addPoint(project, during(project, 'c2'), 'A'));
    expect(events[2]).toMatchObject({ id: 'e1', timeMs: 45_000 + project.paddingAfterMs });
  });

  it('start from any score', () => {
    const project = matchOf('BAA|BB', { start: { points: [23, 20], sets: [1, 0] } });
    expect(setScoresOf(project)).toEqual(['25-21', '0-1']);
    expect(scoreOf(project).events.at(-1)!.after).toMatchObject({ sets: [2, 0], setNumber: 3 });
  });
});

describe('sets and sides', () => {
  it('follow a five-set match, with its deuce and the switch at 8', () => {
    const sets = [setOf(25, 20), setOf(28, 30), setOf(25, 23), setOf(9, 25)];
    const decider = `${'AB'.repeat(7)}A~${'BA'.repeat(6)}A`;
    expect(scriptOf(matchOf([...sets, decider].join('|')))).toBe([...sets, decider].join('|~'));
  });

  it('need no longer pause where the count is clear', () => {
    const script = `${setOf(25, 10)}/xA${setOf(9, 25)}/${'AB'.repeat(9)}`;
    expect(setScoresOf(matchOf(script))).toEqual(['25-10', '10-25', '9-8']);
  });

  it('end at the break, not at a time-out, though points are miscounted', () => {
    const wrong = `${'AB'.repeat(19)}AxB?AxBAA.AA`;
    const project = matchOf(`${wrong}|${setOf(18, 25)}|${setOf(25, 22)}`);
    expect(setScoresOf(project).slice(1)).toEqual(['18-25', '25-22']);
    expect(first(project).problem).toEqual({ kind: 'oddEnd' });
  });

  it('end where the camera was stopped, though the count is out', () => {
    const project = matchOf(`ABABA${setOf(25, 20)}/${setOf(18, 25)}`);
    const firstMs = 50 * 25_000 + 2000;
    const sources = [sourceFile({ durationMs: firstMs }), sourceFile({ durationMs: 5e6 })] as const;
    expect(setScoresOf({ ...project, sources })[1]).toBe('18-25');
  });

  it('are not ended by a long stoppage early on', () => {
    expect(setScoresOf(matchOf(`${'AB'.repeat(5)}.....${setOf(20, 12)}|ABA`))).toEqual([
      '25-17',
      '1-1',
    ]);
  });

  it('change every seven points on the beach, and never where the rules say so', () => {
    const beach = 'AABABAA~BBAABAA~AABBAAA~BAAAAAA~A';
    expect(scriptOf(matchOf(beach, { rules: BEACH }))).toBe(beach);
    const school = matchOf(`${setOf(25, 3)}|/ABB`, { rules: { ...INDOOR, sides: 'never' } });
    expect(scriptOf(school)).toBe(`${setOf(25, 3)}|AB-`);
  });

  it('tell the length of the sets and of the match', () => {
    const project = matchOf(
      [setOf(21, 17), setOf(15, 21), `${'AB'.repeat(4)}AAAA~BAAAAAAA`].join('|'),
    );
    expect(likeliestRules(project, INDOOR)).toEqual({ ...INDOOR, setPoints: 21, bestOf: 3 });
  });

  it("take the user's switch in place of the proposed one", () => {
    const project = matchOf('AAAAAAAAB/BBAB', DECIDER);
    expect(scriptOf(project)).not.toBe('AAAAAAAAB~BBA-');
    expect(scriptOf(addMark(project, during(project, 'c9'), 'sideSwitch'))).toBe('AAAAAAAAB~BBA-');
  });

  it('take a switch in the middle of a set for no more than that', () => {
    const project = matchOf(`ABA/${setOf(23, 20)}`);
    expect(scriptOf(addMark(project, during(project, 'c3'), 'sideSwitch'))).toBe(
      `ABA~${setOf(23, 20)}`,
    );
  });

  it('do not come back once deleted, and begin where the user says', () => {
    const stayed = matchOf(`${setOf(25, 3)}|/ABBA`);
    expect(scriptOf(deleteEvent(stayed, idOf(stayed, 'sideSwitch')))).toBe(`${setOf(25, 3)}|ABB-`);
    const long = matchOf(`${setOf(25, 3)}....${setOf(5, 3)}`);
    expect(setScoresOf(deleteEvent(long, idOf(long, 'newSet')))).toHaveLength(1);
    const short = matchOf('AAB/ABB');
    const restarted = addMark(short, during(short, 'c3'), 'newSet');
    expect(scriptOf(restarted)).toBe('AA-|~AB-');
    expect(() => addMark(restarted, during(short, 'c3'), 'newSet')).toThrow(/already/);
  });

  it('mark the rallies in which a set could be won', () => {
    const project = matchOf('ABAB|A', { start: { points: [23, 23], sets: [0, 0] } });
    expect([...setPointClips(matchOf('ABAA|A', project.score))]).toEqual(['c2', 'c4']);
    expect(setPointClips(changeScore(project, { enabled: false })).size).toBe(0);
  });
});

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
      expect(named).toEqual(expect.arrayContaining(strays.map(({ startMs }) => startMs)));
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

describe('a correction', () => {
  const corrected = flipPoint(matchOf('ABBAAB'), 'c3');

  it('survives re-analysis, a trim and leaving out', () => {
    expect(scriptOf(corrected)).toBe('ABAAA-');
    const later = ralliesOfScript('ABBAAB').map((found) => ({
      ...found,
      endMs: found.endMs + 700,
    }));
    expect(scriptOf(clips.applyRallies(corrected, later))).toBe('ABAAA-');
    expect(scriptOf(clips.trimClip(corrected, 'c3', 'end', 64_000, []))).toBe('ABAAA-');
    expect(scriptOf(clips.leaveOutClip(corrected, 'c3'))).toBe('ABAAA-');
  });

  it('goes with the second half of a split, and away with a removed clip', () => {
    expect(scriptOf(clips.splitClip(corrected, 'c3', 65_000))).toBe('AB-AAA-');
    const removed = clips.removeClip(corrected, 'c3');
    expect(scriptOf(removed)).toBe('ABAA-');
    expect(scriptOf(clips.restoreClip(removed, 'c3'))).toBe('ABAAA-');
  });

  it('waits for the end of a rally that the user has lengthened', () => {
    const longer = clips.trimClip(corrected, 'c3', 'end', 79_000, []);
    expect(scoreOf(longer).events[2]!.timeMs).toBe(76_000);
  });
});
