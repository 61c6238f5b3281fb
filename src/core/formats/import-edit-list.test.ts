import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { matchOf } from '../../../test/support/matches';
import { editedProject, projectWith, rally, written } from '../../../test/support/projects';
import type { Project } from '../project';
import { planReel } from '../reel/plan';
import { specOfPicks } from '../reel/spec';
import { changeScore } from '../score/edits';
import { overlapping, subtract, union, type Span } from '../span';
import { makeCut } from '../timeline/cut';
import { applyRallies, leaveOutClip, removeClip, starClip } from '../timeline/edits';
import { addIgnored } from '../timeline/range';
import { readEditList, writeEditList, type EditList } from './edit-list';
import { importEditList } from './import-edit-list';

/** The project's edit list, after `change` has been at its text. */
function listOf(project: Project, change: (list: EditList) => object = (list) => list): EditList {
  const text = JSON.stringify(change(JSON.parse(written(writeEditList, project))));
  return readEditList('list.json', new TextEncoder().encode(text), project.sources);
}

/** As earlier releases and other tools write it. */
const bare = ({ version, source, segments, rallies, score }: EditList): object => ({
  ...{ version, source, segments, rallies },
  score: { ...score, tracking: undefined },
});
const reelOf = (project: Project): Span[] => union(makeCut(project).segments);
const OPTIONS = { seed: 1, numRuns: 100 };

describe('saving an edit list and importing it', () => {
  it('changes nothing, and gives another project of the recording the same clips', () => {
    const check = fc.property(editedProject, (project) => {
      expect(importEditList(project, listOf(project))).toEqual(project);
      expect(importEditList(projectWith([5, 15]), listOf(project)).clips).toEqual(project.clips);
      expect(importEditList(project, listOf(project, bare))).toEqual(project);
    });
    fc.assert(check, OPTIONS);
  });

  it.each([undefined, bare])('keeps the overlay off, and the typed results (%#)', (change) => {
    const results = [{ timeMs: 10_000, points: [3, 1] as const }];
    const project = changeScore(matchOf('ABAA'), { overlayEnabled: false, results });
    expect(importEditList(project, listOf(project, change))).toEqual(project);
  });

  it('of a choice of rallies removes none of the others, and keeps their stars', () => {
    const starred = starClip(projectWith([10, 20], [40, 50], [70, 80]), 'c1', true);
    const project = leaveOutClip(starred, 'c3');
    const picks = ['c2', 'c3'].map((clipId) => ({ projectId: project.id, clipId }));
    const text = writeEditList(project, planReel([project], specOfPicks([project], picks)));
    const list = readEditList('list.json', new TextEncoder().encode(text), project.sources);
    expect(list.rallies?.map(({ leftOut }) => !!leftOut)).toEqual([true, false, false]);

    const imported = importEditList(project, list);
    expect(reelOf(imported)).toEqual(union(list.segments));
    expect(imported.clips).toEqual(project.clips.map((clip) => ({ ...clip, leftOut: false })));
  });

  it('leaves a removed clip removed through the next analysis, in another project too', () => {
    const project = removeClip(projectWith([10, 20], [40, 50]), 'c2');
    const imported = importEditList(projectWith(), listOf(project));
    expect(reelOf(applyRallies(imported, [rally(10, 20), rally(40, 50)]))).toEqual(reelOf(project));
  });

  it('never brings back what has been ignored since', () => {
    const project = projectWith([10, 20], [40, 50]);
    const hidden = addIgnored(project, { startMs: 15_000, endMs: 60_000 });
    expect(importEditList(hidden, listOf(project))).toEqual(hidden);
  });
});

describe('an edit list that was changed by hand', () => {
  it('changes only the clips of the segments that differ', () => {
    const project = starClip(projectWith([10, 20], [40, 50], [70, 80]), 'c2', true);
    const list = listOf(project, ({ segments: [first, second], ...rest }) => ({
      ...rest,
      segments: [first, { ...second, endMs: 51_000 }],
    }));
    const { clips, mergeGapMs } = importEditList(project, list);
    expect(clips).toEqual([
      project.clips[0],
      expect.objectContaining({ id: 'c2', starred: true, rawStartMs: 38_000, rawEndMs: 51_000 }),
      expect.objectContaining({ id: 'c3', kept: false, reviewed: true }),
    ]);
    expect(mergeGapMs).toBe(project.mergeGapMs);
  });

  it('keeps the point of a rally whose segment was deleted', () => {
    const project = matchOf('ABAA');
    const list = listOf(project, (it) => ({ ...it, segments: it.segments.slice(1) }));
    const imported = importEditList(project, list);
    expect(imported.clips[0]).toMatchObject({ kept: true, leftOut: true });
    expect(imported.score).toEqual(project.score);
  });

  it('gives any project exactly its segments, less what that project ignores', () => {
    const shift = fc.oneof(fc.constant(0), fc.integer({ min: -9000, max: 9000 }));
    const shifts = fc.array(fc.tuple(shift, shift), { minLength: 1, maxLength: 6 });
    const check = fc.property(
      editedProject,
      editedProject,
      shifts,
      fc.boolean(),
      (from, into, by, isBare) => {
        const list = listOf(from, (saved) => ({
          ...(isBare ? bare(saved) : saved),
          segments: saved.segments.flatMap((segment, index) => {
            const [early, late] = by[index % by.length]!;
            const startMs = Math.max(0, segment.startMs + early);
            const endMs = Math.min(600_000, segment.endMs + late);
            return startMs < endMs ? { ...segment, startMs, endMs } : [];
          }),
        }));
        for (const project of [from, into]) {
          const imported = importEditList(project, list);
          const hidden = union(
            project.ignored.flatMap((span) => overlapping(union(list.segments), span)),
          );
          // Where a segment meets an ignored section, the padding of an ignored rally goes too.
          const apart = (spans: Span[]): Span[] => spans.flatMap((span) => subtract(span, hidden));
          expect(apart(reelOf(imported))).toEqual(apart(union(list.segments)));
          expect(reelOf(imported).flatMap((span) => overlapping(project.ignored, span))).toEqual(
            [],
          );
        }
      },
    );
    fc.assert(check, OPTIONS);
  });
});
