import { describe, expect, it } from 'vitest';
import { scriptedFeatures } from '../../../test/detection/scripted-features';
import { matchOf, scriptOf } from '../../../test/support/matches';
import { holdsForEditedProjects, planOf, projectWith } from '../../../test/support/projects';
import { GRAPHS } from '../detection/features/graphs';
import { STEP_MS, type MatchFeatures } from '../detection/types';
import { itemAt, windowAt } from '../reel/items';
import { atOnce } from '../slices';
import { makeCut, toReelTime } from '../timeline/cut';
import { addClip, leaveOutClip, restoreClip, splitClip, starClip } from '../timeline/edits';
import { chooseHighlights, showEveryRally } from './choose';
import { measuringAction, trackingWithin } from './measure';
import { rankRallies } from './rank';

/** Ten minutes in which nothing is seen or heard. */
const BLANK: MatchFeatures = {
  stepCount: 6000,
  picture: new Uint8Array(6000 * GRAPHS.picture.rowBytes),
  sound: null,
  aspect: 16 / 9,
};
const best = (project: Parameters<typeof makeCut>[0], targetMs: number) =>
  chooseHighlights(project, rankRallies(project, BLANK), targetMs);
const idsOf = ({ chosen }: ReturnType<typeof best>) => chosen.map(({ clipId }) => clipId);

describe('the best minutes', () => {
  const project = projectWith([10, 14], [40, 60], [90, 95], [120, 150], [180, 183]);

  it('are the longest rallies that fit, in match order, and say so', () => {
    const highlights = best(project, 60_000);
    expect(idsOf(highlights)).toEqual(['c2', 'c4']);
    expect(highlights.chosen[1]!.reasons).toEqual(['a long rally (30 s)']);
    expect(makeCut(highlights.project).durationMs).toBe(60_000);
    expect(makeCut(showEveryRally(highlights.project))).toEqual(makeCut(project));
  });

  it('always hold a starred rally', () => {
    expect(idsOf(best(starClip(project, 'c5', true), 60_000))).toEqual(['c3', 'c4', 'c5']);
    expect(idsOf(best(starClip(project, 'c4', true), 10_000))).toEqual(['c4']);
  });

  it('tell by how much the stars run over', () => {
    const starred = starClip(project, 'c4', true);
    expect([10_000, 60_000].map((ms) => best(starred, ms).overrunMs)).toEqual([25_000, 0]);
  });

  it('change no clip, and bring back no rally that was left out by hand', () => {
    const edited = leaveOutClip(project, 'c4');
    const highlights = best(edited, 40_000);
    expect(idsOf(highlights)).toEqual(['c2', 'c3']);
    expect(highlights.project.clips).toEqual(edited.clips);
    expect(showEveryRally(highlights.project)).toEqual(edited);
  });

  it('take in what the user then adds, puts back, stars or splits off', () => {
    let edited = addClip(best(project, 60_000).project, 300_000);
    edited = splitClip(starClip(restoreClip(edited, 'c1'), 'c5', true), 'c2', 50_000);
    edited = splitClip(edited, 'c3', 92_000);
    const inReel = makeCut(edited).segments.flatMap(({ clipIds }) => clipIds);
    expect(inReel).toEqual(['c1', 'c2', 'c7', 'c4', 'c5', 'c6']);
  });

  it('are refused where no rally fits', () => {
    expect(() => best(project, 5000)).toThrow('No whole rally fits in 0:05');
  });

  it('favour a set point, and leave the score as it was', () => {
    const match = matchOf('BBA|BA', { start: { points: [24, 3], sets: [0, 0] } });
    const highlights = best(match, 15_000);
    expect(highlights.chosen.map(({ reasons }) => reasons)).toEqual([['set point']]);
    expect(scriptOf(highlights.project)).toBe(scriptOf(match));
  });

  it('never run over, and change no clip, after any edits', () => {
    let checked = 0;
    holdsForEditedProjects((edited) => {
      if (!rankRallies(edited, BLANK).some(({ startMs, endMs }) => endMs - startMs < 15_000))
        return;
      const { project: after } = best(edited, 60_000);
      expect(makeCut(after).durationMs).toBeLessThanOrEqual(60_000);
      expect(after.clips).toEqual(edited.clips);
      checked++;
    });
    expect(checked).toBeGreaterThan(100);
  });
});

describe.each([1, 2, 3])('on simulated match %i', (seed) => {
  const { features, truth } = scriptedFeatures(seed);
  const spans = truth.rallies.map(({ startMs, endMs }): [number, number] => [
    startMs / 1000,
    endMs / 1000,
  ]);

  it('the longest rally has more ball flights than the shortest', () => {
    const flights = truth.rallies
      .toSorted((a, b) => a.endMs - a.startMs - (b.endMs - b.startMs))
      .map((rally) => atOnce(measuringAction(features, rally, null)).flights);
    expect(flights.at(-1)).toBeGreaterThan(flights[0]! + 2);
  });

  it.each([
    [{ shape: 'vertical' }, 1],
    [{ shape: 'vertical', zoom: true }, 0.75],
    [{ zoom: true }, 0.8],
  ] as const)('a crop stays in the picture, and holds the ball: %o', (options, mostHeight) => {
    const plan = planOf(projectWith(...spans), options, features);
    const sightings = truth.rallies.flatMap((rally) => {
      const track = atOnce(trackingWithin(features, rally, null));
      return Array.from(track.x, (x, step) => {
        const reelMs = toReelTime(plan, rally.startMs + step * STEP_MS);
        return { x, y: track.y[step]!, window: windowAt(itemAt(plan.items, reelMs)!, reelMs) };
      }).filter(({ x }) => !Number.isNaN(x));
    });
    for (const { x, y, width, height } of sightings.map(({ window }) => window)) {
      expect(Math.min(x, y, 1 - x - width, 1 - y - height, mostHeight - height)).toBeGreaterThan(
        -1e-9,
      );
    }
    const held = sightings.filter(
      ({ x, y, window }) =>
        x >= window.x &&
        x <= window.x + window.width &&
        y >= window.y &&
        y <= window.y + window.height,
    );
    expect(held.length / sightings.length).toBeGreaterThan(0.95);
  });
});
