import { describe, expect, it } from 'vitest';
import { projectWith, rally } from '../../../test/support/projects';
import { confidenceOf, flagsOf, needsReview, playSpan } from './clip';
import { effectiveSpans, makeCut, toMatchTime, toReelTime } from './cut';
import {
  addClip,
  applyRallies,
  findClip,
  leaveOutClip,
  markReviewed,
  removeClip,
  restoreClip,
  splitClip,
  trimClip,
} from './edits';
import { framesInNudge, snapToFrame, stepEdge, stepFrames } from './frames';
import { addIgnored, removeIgnored, setCutOptions, setGameRange } from './range';
import type { Project } from '../project';

const seconds = (project: Project) =>
  makeCut(project).segments.map(({ startMs, endMs }) => [startMs / 1000, endMs / 1000].join('-'));
const span = (start: number, end: number) => ({ startMs: start * 1000, endMs: end * 1000 });
const unpadded = { paddingBeforeMs: 0, paddingAfterMs: 0 };
const ntscFrames = Array.from({ length: 6000 }, (_, frame) => Math.floor((frame * 1001) / 30));

describe('the game range', () => {
  it.each([
    [span(10, 69.999), /at least 60 seconds/],
    [span(100, 100), /start before it ends/],
    [span(0, 600.001), /inside the recording, which is 10:00 long/],
  ])('refuses %o', (range, message) => {
    expect(() => setGameRange(projectWith(), range)).toThrow(message);
  });

  it('keeps ignored ranges whole wherever it moves, and merges those that overlap', () => {
    let project = setGameRange(projectWith(), span(60, 300));
    for (const range of [span(0, 70), span(100, 120), span(110, 130), span(400, 500)]) {
      project = addIgnored(project, range);
    }
    const whole = [span(0, 70), span(100, 130), span(400, 500)];
    expect(project.ignored).toEqual(whole);
    expect(setGameRange(project, span(120, 300)).ignored).toEqual(whole);
    expect(removeIgnored(project, span(0, 70)).ignored).toEqual(whole.slice(1));
  });
});

describe('the cut', () => {
  it('pads by 2 and 3 seconds, within the game range', () => {
    expect(seconds(projectWith([1, 10], [50, 60], [590, 599]))).toEqual([
      '0-13',
      '48-63',
      '588-600',
    ]);
  });

  it('refuses padding and gaps beyond their ranges', () => {
    expect(() => setCutOptions(projectWith(), { paddingAfterMs: 10_001 })).toThrow(/0 and 10 s/);
    expect(() => setCutOptions(projectWith(), { mergeGapMs: -1 })).toThrow(/0 and 15 s/);
  });

  it('joins clips whose gap is at most the merge gap', () => {
    const project = projectWith([10, 20], [28, 40]);
    expect(makeCut(setCutOptions(project, { mergeGapMs: 3000 })).segments).toMatchObject([
      { ...span(8, 43), clipIds: ['c1', 'c2'] },
    ]);
    expect(seconds(setCutOptions(project, { mergeGapMs: 2999 }))).toEqual(['8-23', '26-43']);
  });

  it('cuts ignored ranges out, and leaves no padding of a wholly ignored rally', () => {
    const project = projectWith([10, 30], [100, 110]);
    expect(seconds(addIgnored(addIgnored(project, span(15, 18)), span(99, 111)))).toEqual([
      '8-15',
      '18-33',
    ]);
  });

  it.each([removeClip, leaveOutClip])('never brings back a clip after %o', (takeOut) => {
    const options = { paddingBeforeMs: 10_000, paddingAfterMs: 10_000, mergeGapMs: 15_000 };
    const project = takeOut(
      setCutOptions(projectWith([20, 30], [31, 39], [41, 50]), options),
      'c2',
    );
    expect(seconds(project)).toEqual(['10-31', '39-60']);
    expect(seconds(restoreClip(project, 'c2'))).toEqual(['10-60']);
  });

  it('pads over a possible rally', () => {
    const project = applyRallies(projectWith(), [rally(10, 20), rally(21, 22.5, { kept: false })]);
    expect(seconds(project)).toEqual(['8-23']);
  });

  it('maps between the match clock and the reel clock', () => {
    const cut = makeCut(setCutOptions(projectWith([10, 20], [50, 55]), unpadded));
    expect([0, 12_000, 30_000, 52_000, 99_000].map((ms) => toReelTime(cut, ms))).toEqual([
      0, 2000, 10_000, 12_000, 15_000,
    ]);
    expect([0, 10_000, 99_000].map((ms) => toMatchTime(cut, ms))).toEqual([10_000, 50_000, 55_000]);
  });
});

describe('editing', () => {
  it('keeps the padded start when the end is trimmed, and then stops padding', () => {
    const trimmed = trimClip(projectWith([10, 20]), 'c1', 'end', 21_010, ntscFrames);
    expect(seconds(trimmed)).toEqual(['8-21.021']);
    expect(seconds(setCutOptions(trimmed, { paddingBeforeMs: 5000 }))).toEqual(['8-21.021']);
    expect(playSpan(findClip(trimmed, 'c1'))).toEqual(span(10, 20));
  });

  it('stops a trim on the last frame that leaves one second', () => {
    expect(seconds(trimClip(projectWith([10, 20]), 'c1', 'start', 40_000, ntscFrames))).toEqual([
      '21.988-23',
    ]);
  });

  it('splits only where both halves last a second', () => {
    const project = projectWith([10, 20]);
    expect(splitClip(project, 'c1', 15_000).clips).toMatchObject([
      { id: 'c1', rawStartMs: 10_000, rawEndMs: 15_000, origin: 'split', reviewed: true },
      { id: 'c2', rawStartMs: 15_000, rawEndMs: 20_000, origin: 'split', reviewed: true },
    ]);
    expect(seconds(removeClip(splitClip(project, 'c1', 15_000), 'c2'))).toEqual(['8-15']);
    for (const at of [10_500, 19_001])
      expect(() => splitClip(project, 'c1', at)).toThrow(/1 second/);
  });

  it('pads neither side of a split, so that the cut stays where it was made', () => {
    const halves = splitClip(projectWith([10, 20]), 'c1', 15_000);
    expect([...effectiveSpans(halves).values()]).toEqual([span(8, 15), span(15, 23)]);
    const firstTrimmed = trimClip(halves, 'c1', 'start', 9000, []);
    expect(seconds(removeClip(firstTrimmed, 'c2'))).toEqual(['9-15']);
    const secondTrimmed = trimClip(halves, 'c2', 'start', 19_500, []);
    expect(seconds(secondTrimmed)).toEqual(['8-15', '19.5-23']);
  });

  it('takes no part of a neighbouring rally into a trim, unless the edge is put there', () => {
    const project = projectWith([10, 20], [21, 30]);
    const without = (edge: 'start' | 'end', toMs: number) =>
      seconds(removeClip(trimClip(project, 'c1', edge, toMs, []), 'c2'));
    expect(without('start', 9000)).toEqual(['9-21']);
    expect(without('end', 31_000)).toEqual(['8-31']);
  });

  it('takes a possible rally for a rally once it is trimmed or split', () => {
    const project = applyRallies(projectWith(), [rally(10, 20, { kept: false })]);
    expect(seconds(trimClip(project, 'c1', 'end', 21_000, []))).toEqual(['8-21']);
    expect(seconds(splitClip(project, 'c1', 15_000))).toEqual(['8-23']);
  });

  it.each([24, 25, 29.97, 30, 50, 59.94])('takes back a nudge exactly at %d fps', (fps) => {
    const frames = Array.from({ length: 200 }, (_, frame) => Math.floor((frame * 1000) / fps));
    const count = framesInNudge(fps);
    for (const edgeMs of frames.slice(10, 190)) {
      const nudged = stepEdge(frames, edgeMs, count, fps);
      expect(Math.abs(nudged - edgeMs - 100)).toBeLessThanOrEqual(500 / fps + 1);
      expect(stepEdge(frames, nudged, -count, fps)).toBe(edgeMs);
    }
  });

  it('lets an end step back from the end of the recording, and return to it', () => {
    const frames = [599_880, 599_920, 599_960];
    const step = (project: Project, fromMs: number, count: number) =>
      trimClip(project, 'c1', 'end', stepEdge(frames, fromMs, count, 25), frames);
    const back = step(projectWith([590, 599]), 600_000, -1);
    expect(seconds(back)).toEqual(['588-599.96']);
    expect(seconds(step(back, 599_960, 1))).toEqual(['588-600']);
  });

  it('adds a certain clip five seconds either side of the playhead', () => {
    const [clip] = addClip(projectWith([100, 110]), 3000).clips;
    expect(clip).toMatchObject({ id: 'c2', rawStartMs: 0, rawEndMs: 8000, origin: 'manual' });
    expect(confidenceOf(clip!)).toBe(1);
  });

  it('keeps touched clips through re-analysis, and drops their doubles', () => {
    let project = projectWith([10, 20], [50, 60], [100, 110]);
    project = addClip(removeClip(markReviewed(project, 'c1'), 'c2'), 200_000);
    const again = [rally(11, 21), rally(49, 59), rally(102, 112), rally(198, 208), rally(300, 310)];
    expect(applyRallies(project, again).clips.map((clip) => [clip.rawStartMs, clip.kept])).toEqual([
      [10_000, true],
      [50_000, false],
      [102_000, true],
      [195_000, true],
      [300_000, true],
    ]);
  });

  it('steps and snaps on real frame times, however uneven', () => {
    const frames = [0, 33, 100, 116, 500];
    expect([60, 70, 900].map((ms) => snapToFrame(frames, ms))).toEqual([33, 100, 500]);
    expect([1, -1, -9].map((count) => stepFrames(frames, 120, count))).toEqual([500, 100, 0]);
  });
});

describe('flags', () => {
  const clipScoring = (audioScore: number, videoScore: number) =>
    applyRallies(projectWith(), [rally(10, 20, { audioScore, videoScore })]);

  it.each([
    [0.9, 0.3, ['disagreement']],
    [0.9, 0.5, []],
    [0.5, 0.7, []],
    [0.5, 0.6, ['lowConfidence']],
    [0.1, 0.6, ['disagreement', 'lowConfidence']],
  ])('for sound %d and picture %d are %j', (audio, video, flags) => {
    expect(flagsOf(clipScoring(audio, video).clips[0]!, 0.6)).toEqual(flags);
  });

  it('stop asking for review once the clip is reviewed', () => {
    const project = clipScoring(0.9, 0.3);
    expect(needsReview(project.clips[0]!, 0.6)).toBe(true);
    expect(needsReview(markReviewed(project, 'c1').clips[0]!, 0.6)).toBe(false);
  });
});
