import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { detected, editedProject, projectWith, rally } from '../../../test/support/projects';
import type { Project } from '../project';
import { intersect, lengthOf, subtract, totalLength, union } from '../span';
import { playSpan, rawSpan } from './clip';
import { addClip, applyRallies, markReviewed, removeClip, trimClip } from './edits';

const listed = ({ clips }: Project) =>
  clips.map((clip) => `${clip.id} ${clip.rawStartMs / 1000}-${clip.rawEndMs / 1000} ${clip.kept}`);

describe('analysing again', () => {
  it.each([
    ['overlaps by 0.9 s', 24_100],
    ['overlaps by a third', 20_000],
  ])('keeps a rally that an added one %s', (_, playheadMs) => {
    const project = addClip(projectWith([5, 20]), playheadMs);
    expect(applyRallies(project, [rally(5, 20)]).clips).toEqual(project.clips);
  });

  it('keeps a rally over which one was added by mistake, and removed', () => {
    const project = removeClip(addClip(projectWith([12, 18]), 15_000), 'c2');
    expect(applyRallies(project, [rally(12, 18)]).clips).toEqual(project.clips);
  });

  it('drops a rally that the user has added themselves, or has trimmed to a part', () => {
    const project = trimClip(addClip(projectWith([10, 30]), 65_000), 'c1', 'end', 14_000, []);
    expect(applyRallies(project, [rally(10, 30), rally(61, 72)]).clips).toEqual(project.clips);
  });

  it('offers as a possible rally a finding that holds a checked clip and much more', () => {
    const project = markReviewed(projectWith([10, 14]), 'c1');
    expect(listed(applyRallies(project, [rally(11, 25)]))).toEqual([
      'c1 10-14 true',
      'c2 11-25 false',
    ]);
  });

  it('keeps the id of a rally that is found again, and its place in the best minutes', () => {
    const project = { ...projectWith([10, 30], [50, 60]), highlights: ['c1'] };
    const again = applyRallies(project, [rally(2, 6), rally(11, 18), rally(22, 30), rally(51, 60)]);
    expect(again.clips.map(({ id }) => id)).toEqual(['c3', 'c1', 'c4', 'c2']);
    expect(again.highlights).toEqual(['c1', 'c4']);
  });

  it("changes none of the user's clips, and loses no rally that they have not judged", () => {
    const holds = fc.property(editedProject, detected, (project, rallies) => {
      const own = project.clips.filter((clip) => clip.reviewed);
      const { clips } = applyRallies(project, rallies);
      expect(clips.filter((clip) => clip.reviewed)).toEqual(own);

      const judged = union(own.flatMap((clip) => [rawSpan(clip), clip.play ?? playSpan(clip)]));
      for (const found of rallies) {
        const unjudgedMs = totalLength(subtract(found, judged));
        if (2 * unjudgedMs < lengthOf(found)) continue;
        const clip = clips.find((one) => !one.reviewed && intersect(rawSpan(one), found));
        expect(clip).toMatchObject({ rawStartMs: found.startMs, rawEndMs: found.endMs });
        if (unjudgedMs === lengthOf(found)) expect(clip!.kept).toBe(found.kept);
      }
    });
    fc.assert(holds, { seed: 1, numRuns: 200 });
  });
});
