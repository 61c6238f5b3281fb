import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { projectWith } from '../../../test/support/projects';
import type { Clip, Project } from '../project';
import { DEFAULT_REEL_OPTIONS } from '../reel/options';
import { planReel } from '../reel/plan';
import { atOnce } from '../slices';
import type { Play } from '../tags';
import { removeClip, splitClip } from '../timeline/edits';
import { arranged, fitting, moved, type Arrangement } from './arrange';
import { isFound, resolvePicks, specOfFound } from './resolve';
import { picksOf, type ReelSetup } from './saved-reel';

const play = (name: string): Play => ({ kind: 'play', name });
const SETUP: ReelSetup = {
  options: DEFAULT_REEL_OPTIONS,
  title: { heading: 'Maya', number: '12', lines: [] },
  showsTitle: true,
  separate: false,
};

const allOf = (project: Project) => picksOf(project, project.clips);
const changed = (project: Project, ...changes: Partial<Clip>[]): Project => ({
  ...project,
  clips: project.clips.map((clip, n) => ({ ...clip, ...changes[n] })),
});

describe('finding a saved pick in its match', () => {
  const match = projectWith([10, 20], [40, 50], [70, 80]);
  const startsIn = (now: Project) =>
    resolvePicks(allOf(match), [now]).map(({ clip }) => clip && clip.rawStartMs / 1000);

  it('follows the rally when re-analysis gives its id to another', () => {
    expect(startsIn(projectWith([2, 6], [11, 21], [39, 49]))).toEqual([11, 39, null]);
  });

  it('keeps the first half of a split, and loses a removed rally', () => {
    expect(startsIn(removeClip(splitClip(match, 'c1', 13_000), 'c2'))).toEqual([10, null, 70]);
  });

  it('shows two rallies that have become one only once', () => {
    expect(startsIn(projectWith([10, 50], [70, 80]))).toEqual([10, null, 70]);
  });

  it('loses a rally that is no longer in the game range', () => {
    expect(startsIn({ ...match, gameEndMs: 65_000 })).toEqual([10, 40, null]);
  });

  it('can still name the rallies of a deleted project', () => {
    expect(resolvePicks(allOf(match), [])[1]).toMatchObject({
      project: null,
      clip: null,
      pick: { projectName: match.name, number: 2 },
    });
  });
});

describe('putting a reel in order', () => {
  const early = changed(
    { ...projectWith([10, 30], [40, 45], [70, 78]), id: 'e', createdAt: 1 },
    {},
    { tags: [play('Dig')] },
    { tags: [play('Set')] },
  );
  const late = changed(
    { ...projectWith([10, 14], [40, 49], [70, 73]), id: 'l', createdAt: 2 },
    { tags: [play('Kill')] },
    { tags: [play('kill')] },
    { starred: true, tags: [play('Dig')] },
  );
  const gone = allOf({ ...projectWith([10, 20]), id: 'g' });
  const resolved = resolvePicks([...gone, ...allOf(late), ...allOf(early)], [early, late]);

  it.each<[Arrangement, string]>([
    ['bestFirst', 'lc3 lc2 ec3 ec2 lc1 ec1 gc1'],
    ['byPlay', 'lc2 lc1 lc3 ec2 ec3 ec1 gc1'],
    ['asPlayed', 'ec1 ec2 ec3 lc1 lc2 lc3 gc1'],
  ])('arranges it %s', (how, order) => {
    const names = arranged(resolved, how).map(({ pick }) => pick.projectId + pick.clipId);
    expect(names.join(' ')).toBe(order);
  });

  it('moves one pick either way', () => {
    expect(moved([...'abcd'], 0, 2).join('')).toBe('bcad');
    expect(moved([...'abcd'], 3, 0).join('')).toBe('dabc');
  });
});

it('fits a length with its card, padding and joined gaps, in any order, and keeps that order', () => {
  const match = projectWith([10, 20], [27, 31], [38, 52], [70, 73], [81, 99]);
  const orders = fc.shuffledSubarray(allOf(match), { minLength: 1 });
  fc.assert(
    fc.property(orders, fc.integer({ min: 5000, max: 90_000 }), (picks, targetMs) => {
      const found = resolvePicks(picks, [match]).filter(isFound);
      const lengthOf = (some: typeof found) =>
        planReel([match], specOfFound(some, SETUP)).durationMs;
      const chosen = atOnce(fitting(found, SETUP, targetMs));
      expect(lengthOf(chosen)).toBeLessThanOrEqual(targetMs);
      expect(chosen).toEqual(found.filter((pick) => chosen.includes(pick)));
      expect(chosen.length > 0).toBe(found.some((pick) => lengthOf([pick]) <= targetMs));
    }),
    { seed: 14, numRuns: 40 },
  );
});
