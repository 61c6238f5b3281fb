import { expect, it } from 'vitest';
import { holdsForEditedProjects, planOf, projectWith } from '../../../test/support/projects';
import { rallyRows } from '../formats/rally-rows';
import { contains, totalLength } from '../span';
import { makeCut } from '../timeline/cut';
import { leaveOutClip, removeClip, trimClip } from '../timeline/edits';
import { rallyNumbers } from './entries';

it('never starts a clip inside the rally before it, where their padding overlaps', () => {
  const project = projectWith([10, 20], [21, 30], [60, 70]);
  expect(planOf(project).entries).toMatchObject([
    { number: 1, matchMs: 8000, joined: false },
    { number: 2, matchMs: 20_000, joined: true },
    { number: 3, matchMs: 58_000, joined: false, reel: { startMs: 25_000, endMs: 40_000 } },
  ]);
});

it('gives every clip of any cut one entry inside the reel, and the entries fill the reel', () => {
  holdsForEditedProjects((project) => {
    const cut = makeCut(project);
    const { entries } = planOf(project);
    const ids = new Set(cut.segments.flatMap(({ clipIds }) => clipIds));
    expect(entries.map(({ clipId }) => clipId).sort()).toEqual([...ids].sort());
    for (const { matchMs } of entries) {
      expect(cut.segments.some((segment) => contains(segment, matchMs))).toBe(true);
    }
    expect(totalLength(entries.map(({ reel }) => reel))).toBe(cut.durationMs);
  });
});

it('numbers the rallies alone, and a rally that is left out keeps its number', () => {
  const five = projectWith([10, 20], [40, 50], [70, 80], [100, 110], [130, 140]);
  const project = leaveOutClip(removeClip(five, 'c2'), 'c4');
  expect(Object.fromEntries(rallyNumbers(project))).toEqual({ c1: 1, c3: 2, c4: 3, c5: 4 });
  expect(planOf(project).entries.map(({ number }) => number)).toEqual([1, 2, 4]);
});

it('starts a trimmed rally at the same moment in Preview and in the chapters', () => {
  const project = trimClip(projectWith([10, 20], [24, 30]), 'c1', 'start', 9000, []);
  const starts = planOf(project).entries.map(({ reel }) => reel.startMs);
  expect(starts).toEqual([0, 13_000]);
  expect(planOf(project).chapters.map(({ startMs }) => startMs)).toEqual(starts);
});

it("gives the lists for other tools the reel's own numbers and times, after any edits", () => {
  holdsForEditedProjects((project) => {
    const listed = rallyRows(project, planOf(project))
      .filter(({ reelStartMs }) => reelStartMs !== null)
      .map(({ number, reelStartMs }) => [number, reelStartMs]);
    const entries = planOf(project).entries.toSorted((a, b) => a.number - b.number);
    expect(listed).toEqual(entries.map(({ number, reel }) => [number, reel.startMs]));
  });
});
