import { describe, expect, it } from 'vitest';
import { seededRandom } from '../../random';
import { pixelSize, type Candidate, type Sightings } from './ball-candidates';
import { trackBall } from './tracker';

const RADIUS = 3;
/** In pixels a step squared, for a ball of 105 mm that looks `RADIUS` pixels large. */
const FALL = (9.81 / 100 / 0.105) * RADIUS;

interface Place {
  step: number;
  x: number;
  y: number;
  score?: number;
}

/** A ball that leaves `from`, and is back at the same height after `steps`. */
const lob = (from: Place, steps: number, pace: number): Place[] =>
  Array.from({ length: steps + 1 }, (_, n) => ({
    ...from,
    step: from.step + n,
    x: from.x + pace * n,
    y: from.y - (FALL * n * (steps - n)) / 2,
  }));

function sightingsOf(places: Place[], stepCount = 100, aspect = 16 / 9): Sightings {
  const { width, height } = pixelSize(aspect);
  const candidates = places.map(({ step, x, y, score = 0.8 }): Candidate => {
    return { step, x: x / width, y: y / height, score, radius: RADIUS / width };
  });
  return { stepCount, aspect, candidates: candidates.sort((a, b) => a.step - b.step) };
}

function clutter(stepCount: number, perStep: number, score: number): Place[] {
  const random = seededRandom(5);
  return Array.from({ length: stepCount * perStep }, (_, n) => {
    return { step: n % stepCount, x: random() * 512, y: random() * 288, score: random() * score };
  });
}

const worstError = (sightings: Sightings, truth: Place[]): number => {
  const track = trackBall(sightings);
  const { width, height } = pixelSize(sightings.aspect);
  return Math.max(
    ...truth.map(({ step, x, y }) =>
      Math.hypot(track.x[step]! * width - x, track.y[step]! * height - y),
    ),
  );
};

const pass = lob({ step: 10, x: 100, y: 200 }, 16, 8);
const set = lob(pass[16]!, 14, -5).slice(1);

describe('trackBall', () => {
  it.each([16 / 9, 9 / 16])('measures a flight in shares of a picture of aspect %f', (aspect) => {
    const { width, height } = pixelSize(aspect);
    const { flights, x } = trackBall(sightingsOf(pass, 100, aspect));
    expect(flights).toMatchObject([{ firstStep: 10, lastStep: 26 }]);
    expect(flights[0]!.vx[8]).toBeCloseTo(80 / width);
    expect(flights[0]!.vy[8]).toBeCloseTo(0);
    expect(flights[0]!.gravity).toBeCloseTo((FALL * 100) / height);
    expect([x[9], x[27]]).toEqual([NaN, NaN]);
  });

  it('starts a new flight at each touch', () => {
    const [first, second, ...rest] = trackBall(sightingsOf([...pass, ...set])).flights;
    expect([first!.firstStep, second!.lastStep, rest]).toEqual([10, 40, []]);
    expect([25, 26]).toContain(first!.lastStep);
    expect(second!.firstStep).toBe(first!.lastStep + 1);
  });

  it('fills in where the ball was hidden, in flight and at a touch', () => {
    const hidden = [15, 16, 25, 26, 27, 33];
    const seen = [...pass, ...set].filter(({ step }) => !hidden.includes(step));
    expect(worstError(sightingsOf(seen), [...pass, ...set])).toBeLessThan(1);
  });

  it('finds the ball among six false candidates a step', () => {
    const sightings = sightingsOf([...pass, ...set, ...clutter(100, 6, 0.3)]);
    expect(worstError(sightings, [...pass, ...set])).toBeLessThan(0.1);
  });

  it('makes no flight of clutter', () => {
    expect(trackBall(sightingsOf(clutter(600, 4, 0.3), 600)).flights).toEqual([]);
  });

  it('prefers a faint flight to a sure candidate that stays in one place', () => {
    const lamp = Array.from({ length: 100 }, (_, step) => {
      return { step, x: 302 + Math.sin(step), y: 50 + Math.cos(step * 2), score: 0.99 };
    });
    const sightings = sightingsOf([...lamp, ...pass.map((place) => ({ ...place, score: 0.5 }))]);
    expect(trackBall(sightings).flights).toHaveLength(1);
    expect(worstError(sightings, pass)).toBeLessThan(0.1);
  });

  it('lists the flights of two balls at once, and follows the more evident', () => {
    const other = lob({ step: 12, x: 480, y: 150, score: 0.55 }, 12, -6);
    const sightings = sightingsOf([...pass, ...other]);
    expect(trackBall(sightings).flights).toMatchObject([
      { firstStep: 10, lastStep: 26 },
      { firstStep: 12, lastStep: 24 },
    ]);
    expect(worstError(sightings, pass)).toBeLessThan(0.1);
  });

  it("keeps a shaking camera in the ball's position, and out of its velocity", () => {
    const jolt = (_: unknown, step: number): number => 9 * Math.sin(step * 2.4);
    const camera = { x: Float64Array.from({ length: 100 }, jolt), y: new Float64Array(100) };
    const shaken = pass.map((place) => ({ ...place, x: place.x + camera.x[place.step]! }));
    const sightings = { ...sightingsOf(shaken), camera };
    const { flights } = trackBall(sightings);
    expect(flights).toHaveLength(1);
    for (const vx of flights[0]!.vx) expect(vx).toBeCloseTo(80 / 512);
    expect(worstError(sightings, shaken)).toBeLessThan(0.1);
  });

  it('keeps one flight whole when frames come at 25 a second', () => {
    const uneven = Array.from({ length: 13 }, (_, step) => {
      const moment = Math.floor(step * 2.5) / 2.5;
      return { step, x: 40 + 30 * moment, y: 200 - (FALL * moment * (12 - moment)) / 2 };
    });
    expect(trackBall(sightingsOf(uneven)).flights).toMatchObject([{ firstStep: 0, lastStep: 12 }]);
  });

  it('takes an empty recording', () => {
    expect(trackBall(sightingsOf([], 0))).toMatchObject({ flights: [], x: { length: 0 } });
  });
});
