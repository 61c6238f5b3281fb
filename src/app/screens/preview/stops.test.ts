import { expect, it } from 'vitest';
import { holdsForEditedProjects, projectWith } from '../../../../test/support/projects';
import { contains, totalLength } from '../../../core/span';
import { makeCut } from '../../../core/timeline/cut';
import { stopsOf } from './stops';

it('never starts a clip inside the rally before it, where their padding overlaps', () => {
  const project = projectWith([10, 20], [21, 30], [60, 70]);
  expect(stopsOf(project, makeCut(project))).toMatchObject([
    { number: 1, matchMs: 8000, joined: false },
    { number: 2, matchMs: 20_000, joined: true },
    { number: 3, matchMs: 58_000, joined: false, reel: { startMs: 25_000, endMs: 40_000 } },
  ]);
});

it('gives every clip of any cut one stop inside the reel, and the stops fill the reel', () => {
  holdsForEditedProjects((project) => {
    const cut = makeCut(project);
    const stops = stopsOf(project, cut);
    const ids = new Set(cut.segments.flatMap(({ clipIds }) => clipIds));
    expect(stops.map(({ clipId }) => clipId).sort()).toEqual([...ids].sort());
    for (const { matchMs } of stops) {
      expect(cut.segments.some((segment) => contains(segment, matchMs))).toBe(true);
    }
    expect(totalLength(stops.map(({ reel }) => reel))).toBe(cut.durationMs);
  });
});
