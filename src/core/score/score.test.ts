import { describe, expect, it } from 'vitest';
import {
  matchOf,
  ralliesOfScript,
  scriptOf,
  setOf,
  setScoresOf,
} from '../../../test/support/matches';
import { sourceFile } from '../../../test/support/projects';
import type { Project } from '../project';
import * as clips from '../timeline/edits';
import { addMark, addPoint, changeScore, deleteEvent, flipPoint } from './edits';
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
