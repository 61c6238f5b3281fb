import { describe, expect, it } from 'vitest';
import { everywhere } from '../../eval/features';
import { compareRallies, poolComparisons } from '../../src/core/detection/compare';
import { findRallies } from '../../src/core/detection/find-rallies';
import { STEP_MS, type MatchFeatures } from '../../src/core/detection/types';
import { seededRandom } from '../../src/core/random';
import { contains, lengthOf } from '../../src/core/span';
import type { Scenario, Truth } from '../../src/sim';
import { scriptedFeatures, type Filming } from './scripted-features';

const find = (features: MatchFeatures) => findRallies(features, everywhere(features));
const rallyAt = (timeMs: number, { rallies }: Truth) =>
  rallies.find((rally) => contains(rally, timeMs));
const intoRally = (timeMs: number, truth: Truth) =>
  timeMs - (rallyAt(timeMs, truth)?.startMs ?? NaN);
const crowd: Filming['stands'] = (timeMs, truth) => (rallyAt(timeMs, truth) ? 0 : 0.8);

function filmed(filming: Filming, overrides: Partial<Scenario> = {}) {
  const results = (['end', 'corner', 'side'] as const).map((view, index) => {
    const scenario = { view, durationMs: 240_000, ...overrides };
    const { features, truth } = scriptedFeatures(21 + index, scenario, filming);
    const { rallies, quality } = find(features);
    return { quality, comparison: compareRallies(rallies, truth.rallies) };
  });
  return {
    ...poolComparisons(results.map(({ comparison }) => comparison)),
    qualities: results.map(({ quality }) => quality),
  };
}

const FORMS: Record<string, Filming> = {
  'a crowd that moves between points': { stands: crowd },
  'somebody in front of the lens in each rally': {
    stands: () => 0,
    hides: ({ x }, timeMs, truth) =>
      Math.abs(x - 0.5) < 0.2 && Math.abs(intoRally(timeMs, truth) - 3000) < 1000,
  },
  'a swinging camera': { stands: () => 0, pan: (timeMs) => 0.17 * Math.sin(timeMs / 800) },
  'the top of each pass out of the picture': { hides: ({ y }) => y < 0.2 },
  'the toss out of the picture': { hides: (_, timeMs, truth) => intoRally(timeMs, truth) < 1000 },
};

it.each(Object.entries(FORMS))('finds the rallies with %s', (_, filming) => {
  const { trueCount, eventF1, lost } = filmed(filming);
  expect(trueCount).toBeGreaterThan(20);
  expect(eventF1).toBeGreaterThanOrEqual(0.9);
  // Of a serve into the net, one second without its toss may be all that there is to see.
  expect(lost.filter(({ kind }) => kind !== 'fault')).toEqual([]);
});

it('calls a well-filmed match good, and doubts little of it', () => {
  const { qualities, matches, removedCount } = filmed({ stands: () => 0 });
  const doubted = matches.filter(({ found }) => found.videoScore < 0.6).length + removedCount;
  expect(qualities.map(({ grade }) => grade)).toEqual(['good', 'good', 'good']);
  expect(doubted / (matches.length + removedCount)).toBeLessThan(0.2);
});

it('lets no motion erase a rally that the ball shows, even one that moves as the gaps do', () => {
  const odd = (truth: Truth) => truth.rallies.filter((rally) => lengthOf(rally) > 6000)[2];
  const { missed } = filmed(
    {
      stands: (timeMs, truth) =>
        rallyAt(timeMs, truth) === odd(truth) ? 0.8 : crowd(timeMs, truth),
    },
    { shortRallyShare: 0 },
  );
  expect(missed).toEqual([]);
});

describe('a rally whose ball is never seen', () => {
  const hides: Filming['hides'] = (_, timeMs, { rallies }) =>
    rallies.some(
      ({ startMs, endMs }, index) =>
        index % 4 === 2 && timeMs > startMs - 500 && timeMs < endMs + 2000,
    );

  it('is listed by the motion that went with the other rallies', () => {
    expect(filmed({ hides, stands: crowd }, { shortRallyShare: 0 }).lost).toEqual([]);
  });

  it('is not made up where motion tells nothing', () => {
    expect(filmed({ hides }, { shortRallyShare: 0 }).lost.length).toBeGreaterThan(3);
  });
});

describe('a recording in which the ball is rarely seen', () => {
  const glimpses = (): Filming['hides'] => {
    const random = seededRandom(3);
    const isSeen = Array.from({ length: 400 }, () => random() < 0.15);
    return (_, timeMs) => !isSeen[Math.floor(timeMs / 1200)];
  };

  it('is called poor, lists what it saw, and doubts most of what it gets wrong', () => {
    const { qualities, keptCount, removedCount, trueCount, wrong } = filmed({ hides: glimpses() });
    expect(qualities).toEqual(Array(3).fill({ grade: 'poor', causes: ['ballRarelySeen'] }));
    expect(keptCount + removedCount).toBeGreaterThan(trueCount / 2);
    expect(wrong.length).toBeGreaterThan(2);
    const doubted = wrong.filter(({ videoScore }) => videoScore < 0.6);
    expect(doubted.length / wrong.length).toBeGreaterThanOrEqual(0.8);
  });

  it('also blames a moving camera and the dark, when they are there', () => {
    const pan = (timeMs: number) => 0.1 * Math.sin(timeMs / 800);
    const { qualities } = filmed({ hides: glimpses(), pan, brightness: 35 });
    expect(qualities[0]!.causes).toEqual(['cameraMoving', 'ballRarelySeen', 'tooDark']);
  });
});

it('finds the same rallies in each minute of a long recording as of a short one', () => {
  const { features } = scriptedFeatures(24, { durationMs: 60_000, view: 'end' });
  const secondMinuteOf = (minutes: number) => {
    const picture = new Uint8Array(minutes * features.picture.length);
    for (let at = 0; at < picture.length; at += features.picture.length) {
      picture.set(features.picture, at);
    }
    const stepCount = (minutes * 60_000) / STEP_MS;
    return find({ ...features, picture, stepCount }).rallies.filter(
      ({ startMs, kept }) => kept && startMs >= 60_000 && startMs < 120_000,
    );
  };
  const { eventF1, trueCount, boundaryErrorMs } = compareRallies(
    secondMinuteOf(120),
    secondMinuteOf(20),
  );
  expect(trueCount).toBeGreaterThan(1);
  expect([eventF1, boundaryErrorMs]).toEqual([1, 0]);
});
