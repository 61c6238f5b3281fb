import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { everywhere } from '../../eval/features';
import { compareRallies, poolComparisons } from '../../src/core/detection/compare';
import { findingRallies, findRallies } from '../../src/core/detection/find-rallies';
import { findingServes } from '../../src/core/detection/serves/find-serves';
import { atOnce, inSlices } from '../../src/core/slices';
import { GRAPHS } from '../../src/core/detection/features/graphs';
import { STEP_MS, type MatchFeatures } from '../../src/core/detection/types';
import { seededRandom } from '../../src/core/random';
import { contains, union } from '../../src/core/span';
import { hasDisagreement } from '../../src/core/timeline/clip';
import { namesOfSide } from '../../src/sim';
import { scriptedFeatures, whistleRows } from './scripted-features';

const find = (features: MatchFeatures) => findRallies(features, everywhere(features));

describe.each(['end', 'corner', 'side'] as const)('seen from the %s', (view) => {
  const result = poolComparisons(
    [11, 12, 13, 14].map((seed) => {
      const { features, truth } = scriptedFeatures(seed, { view });
      return compareRallies(find(features).rallies, truth.rallies);
    }),
  );

  it('finds the rallies from toss to dead ball', () => {
    expect(result.trueCount).toBeGreaterThan(30);
    expect(result.eventF1).toBeGreaterThanOrEqual(0.95);
    expect(result.boundaryErrorMs).toBeLessThanOrEqual(500);
  });

  it('tells which side serves', () => {
    const right = result.matches.filter(({ found, truth }) =>
      namesOfSide(view, truth.serveSide).includes(found.serve!.side),
    );
    expect(right.length / result.matches.length).toBeGreaterThanOrEqual(0.95);
  });
});

it('finds aces and service faults among balls that are thrown back', () => {
  const { matches, missed, lost, precision } = poolComparisons(
    [15, 31, 32].map((seed) => {
      const scenario = { durationMs: 900_000, shortRallyShare: 0.5 };
      const { features, truth } = scriptedFeatures(seed, scenario);
      return compareRallies(find(features).rallies, truth.rallies);
    }),
  );
  const found = matches.filter(({ truth }) => truth.kind !== 'played').length;
  const notKept = missed.filter(({ kind }) => kind !== 'played').length;
  expect(found / (found + notKept)).toBeGreaterThanOrEqual(0.9);
  expect(lost).toEqual([]);
  expect(precision).toBeGreaterThanOrEqual(0.95);
});

describe('a recording with no play', () => {
  it.each(['walking', 'empty'] as const)('gives no rallies when %s', (activity) => {
    expect(find(scriptedFeatures(1, { activity, durationMs: 60_000 }).features).rallies).toEqual(
      [],
    );
  });

  it('keeps none when the ball is only fetched, thrown back and bounced', () => {
    const { features, truth } = scriptedFeatures(16, { venue: 'hall' });
    for (const { startMs, endMs } of truth.rallies) {
      const rowAt = (timeMs: number) => Math.round(timeMs / STEP_MS) * GRAPHS.picture.rowBytes;
      features.picture.fill(0, rowAt(startMs - 200), rowAt(endMs + 200));
    }
    expect(find(features).rallies.filter(({ kept }) => kept)).toEqual([]);
  });
});

describe('with a neighbouring court', () => {
  const { features, truth } = scriptedFeatures(17, { view: 'end', neighbour: true });

  it('favours the court that the camera is aimed at', () => {
    expect(compareRallies(find(features).rallies, truth.rallies).eventF1).toBeGreaterThanOrEqual(
      0.9,
    );
  });

  it('follows a drawn court instead', () => {
    const score = (court: typeof truth.court) =>
      compareRallies(
        findRallies(features, { ...everywhere(features), court }).rallies,
        truth.rallies,
      );
    expect(score(truth.court).eventF1).toBeGreaterThanOrEqual(0.9);
    const nextDoor = score({ x: 0, y: 0.3, width: 0.15, height: 0.5 });
    expect(nextDoor.keptCount).toBeGreaterThan(2);
    expect(nextDoor.eventF1).toBeLessThan(0.4);
  });
});

describe('sound', () => {
  const { features, truth, whistlesS } = scriptedFeatures(18, {
    referee: true,
    durationMs: 600_000,
  });
  const hear = (timesS: number[]) =>
    find({ ...features, sound: whistleRows(features.stepCount, timesS) }).rallies;

  it('changes nothing when it is silent or unrelated to the play', () => {
    const silent = find(features).rallies;
    const random = seededRandom(1);
    expect(silent.every((rally) => rally.audioScore === rally.videoScore)).toBe(true);
    expect(hear([])).toEqual(silent);
    expect(hear(whistlesS.map(() => 600 * random()))).toEqual(silent);
  });

  it('disagrees about the one rally that the referee did not whistle', () => {
    const unheard = truth.rallies.filter(({ kind }) => kind === 'played')[5]!;
    const around = { startMs: unheard.startMs - 6000, endMs: unheard.endMs + 2000 };
    const rallies = hear(whistlesS.filter((timeS) => !contains(around, timeS * 1000)));
    const doubted = rallies.filter(
      (rally) => rally.kept && rally.audioScore < rally.videoScore && hasDisagreement(rally),
    );
    expect(compareRallies(doubted, [unheard]).eventF1).toBe(1);
  });
});

it('tells the serve of a span drawn roughly around a rally', () => {
  const { features, truth } = scriptedFeatures(19, { view: 'side' });
  const rallies = truth.rallies.map(({ startMs, endMs }) => ({ startMs: startMs - 3000, endMs }));
  rallies.push({ startMs: 400_000, endMs: 410_000 });
  const serves = atOnce(findingServes(features, { ...everywhere(features), rallies, known: null }));
  expect(serves.pop()).toBeNull();
  expect(serves.map((serve) => serve?.side)).toEqual(
    truth.rallies.map(({ serveSide }) => serveSide),
  );
});

it('finds the same in slices, and stops between two when it is cancelled', async () => {
  const { features } = scriptedFeatures(19, { view: 'side' });
  const finding = () => findingRallies(features, everywhere(features));
  expect(await inSlices(finding())).toEqual(findRallies(features, everywhere(features)));

  const stop = new AbortController();
  const cancelled = inSlices(finding(), stop.signal);
  stop.abort();
  await expect(cancelled).rejects.toMatchObject({ code: 'cancelled' });
});

it('keeps to its spans, and reads no row outside them', () => {
  const { features, whistlesS } = scriptedFeatures(20, { referee: true, durationMs: 180_000 });
  const sound = whistleRows(features.stepCount, whistlesS);
  const spanList = fc
    .array(fc.tuple(fc.nat(180_000), fc.nat(120_000)), { maxLength: 4 })
    .map((pairs) =>
      union(pairs.map(([startMs, length]) => ({ startMs, endMs: startMs + length }))),
    );
  const property = fc.property(spanList, (spans) => {
    const scrambled = (rows: Uint8Array) => {
      const [random, rowBytes] = [seededRandom(2), rows.length / features.stepCount];
      const isInside = (at: number) =>
        spans.some((span) => contains(span, Math.floor(at / rowBytes) * STEP_MS));
      return rows.map((byte, at) => (isInside(at) ? byte : 256 * random()));
    };
    const options = { spans, court: null };
    const { rallies, curve } = findRallies({ ...features, sound }, options);
    const other = findRallies(
      { ...features, picture: scrambled(features.picture), sound: scrambled(sound) },
      options,
    );
    expect(other.rallies).toEqual(rallies);
    expect(curve.every((value, step) => value === other.curve[step])).toBe(true);
    rallies.forEach(({ startMs, endMs, audioScore, videoScore }, index) => {
      expect(spans.some((span) => span.startMs <= startMs && endMs <= span.endMs)).toBe(true);
      expect(startMs).toBeGreaterThanOrEqual(rallies[index - 1]?.endMs ?? 0);
      expect([audioScore, videoScore].every((score) => score >= 0 && score <= 1)).toBe(true);
    });
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});
