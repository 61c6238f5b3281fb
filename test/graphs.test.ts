import { describe, expect, it } from 'vitest';
import { ballSightings } from '../src/core/detection/tracking/ball-candidates';
import type { Size } from '../src/core/geometry';
import { analysisSize, GRAPHS } from '../src/core/detection/features/graphs';
import * as rows from '../src/core/detection/features/rows';
import { trackBall } from '../src/core/detection/tracking/tracker';
import { findWhistles } from '../src/core/detection/features/whistle';
import { seededRandom } from '../src/core/random';
import { clamp } from '../src/core/maths';
import { loadNodeGraphs } from '../src/media/node/graphs';

const WIDE = analysisSize({ width: 1920, height: 1080 });
const STEPS = 14;
const RADIUS = 3;

interface Shot {
  readonly size?: Size;
  readonly exposure?: (step: number) => number;
  readonly camera?: (step: number) => readonly [number, number];
  readonly isEmpty?: boolean;
}

const ballAt = (step: number): [number, number] => [
  40 + 14.3 * step,
  130 - 1.4 * step * (STEPS - step),
];

/** A panelled wall with a ball flying over it, and a block of a player running along the floor. */
function frame(step: number, { size = WIDE, exposure, camera, isEmpty }: Shot): Uint8Array {
  const [[ballX, ballY], [left, top]] = [ballAt(step), camera?.(step) ?? [0, 0]];
  const [light, noise] = [exposure?.(step) ?? 1, seededRandom(step)];
  return Uint8Array.from({ length: size.width * size.height }, (_, at) => {
    const [x, y] = [(at % size.width) + 0.5 - left, Math.floor(at / size.width) + 0.5 - top];
    let luma = 80 + 45 * Math.sin(Math.floor(x / 23) ** 2 + Math.floor(y / 17) ** 3);
    if (!isEmpty) {
      if (Math.abs(x - 60 - 5 * step) < 8 && Math.abs(y - 240) < 15) luma = 190;
      luma += (200 - luma) * clamp(RADIUS + 0.5 - Math.hypot(x - ballX, y - ballY), 0, 1);
    }
    return 16 + luma * light + noise() * 3;
  });
}

async function film(shot: Shot, stepCount = STEPS): Promise<Uint8Array> {
  const graphs = await loadNodeGraphs();
  const frames = Array.from({ length: stepCount + 2 }, (_, n) => frame(n - 1, shot));
  const picture: number[] = [];
  for (let step = 0; step < stepCount; step++) {
    const three = Buffer.concat(frames.slice(step, step + 3));
    picture.push(...(await graphs.pictureRow(three, shot.size ?? WIDE)));
  }
  return Uint8Array.from(picture);
}

const movingCells = (picture: Uint8Array, step: number): number[] =>
  Array.from({ length: rows.GRID_CELLS }, (_, cell) => cell).filter(
    (cell) => rows.motion(picture, step, cell) > 0.25,
  );

const shaking = (step: number): [number, number] => [
  Math.round(6 * Math.sin(step * 2)),
  Math.round(4 * Math.cos(step * 3)),
];

describe('the picture graph', () => {
  it.each<[string, Shot]>([
    ['a steady camera', {}],
    ['an upright phone', { size: analysisSize({ width: 1080, height: 1920 }) }],
    ['a dark hall', { exposure: () => 0.3 }],
    ['a shaking camera', { camera: shaking }],
  ])('lets the tracker follow a ball with %s', async (_, shot) => {
    const { width, height } = shot.size ?? WIDE;
    const features = { picture: await film(shot), stepCount: STEPS, aspect: width / height };
    const track = trackBall(ballSightings({ ...features, sound: null }));
    for (let step = 0; step < STEPS; step++) {
      const [[x, y], [left, top]] = [ballAt(step), shot.camera?.(step) ?? [0, 0]];
      const error = Math.hypot(
        track.x[step]! * width - x - left,
        track.y[step]! * height - y - top,
      );
      expect(error).toBeLessThan(2);
    }
    expect(track.flights).toHaveLength(1);
    expect(track.flights[0]!.radius * width).toBeCloseTo(RADIUS, 0);
  });

  it('shows motion where the player is, and nowhere else', async () => {
    const playersCell = 7 * rows.GRID_COLUMNS + 2;
    expect(movingCells(await film({}, 5), 4)).toEqual([playersCell]);
  });

  it('sees neither motion nor a ball in a jolt with a change of exposure', async () => {
    const shot = { isEmpty: true, camera: shaking, exposure: (step: number) => 1 + step / 6 };
    const picture = await film(shot, 1);
    const [before, now, after] = [shaking(-1), shaking(0), shaking(1)];
    expect(rows.sceneBackX(picture, 0)).toBeCloseTo(before[0] - now[0], 0);
    expect(rows.sceneBackY(picture, 0)).toBeCloseTo(before[1] - now[1], 0);
    expect(rows.sceneAheadX(picture, 0)).toBeCloseTo(after[0] - now[0], 0);
    expect(movingCells(picture, 0)).toEqual([]);
    expect(rows.candidateScore(picture, 0, 0)).toBeLessThan(0.5);
  });

  it.each([0, 16, 255])('finds nothing in the smallest picture, blank at %i', async (luma) => {
    const blank = new Uint8Array(3 * 64 * 64).fill(luma);
    const row = await (await loadNodeGraphs()).pictureRow(blank, { width: 64, height: 64 });
    expect(row).toHaveLength(GRAPHS.picture.rowBytes);
    expect(rows.isAnalysed(row, 0)).toBe(true);
    expect([rows.shake(row, 0), rows.contrast(row, 0), movingCells(row, 0)]).toEqual([0, 0, []]);
    expect(rows.candidateScore(row, 0, 0)).toBeLessThan(0.1);
  });
});

describe('the sound graph', () => {
  const { sampleRate, marginSteps, rowBytes } = GRAPHS.sound;
  const perStep = sampleRate / 10;
  const sine = (hertz: number, time: number, wobble = 0): number =>
    Math.sin(2 * Math.PI * hertz * time + wobble);

  async function listen(wave: (time: number) => number, first = 0, count = 40) {
    const samples = Float32Array.from({ length: (count + 2 * marginSteps) * perStep }, (_, n) =>
      wave(((first - marginSteps) * perStep + n) / sampleRate),
    );
    return (await loadNodeGraphs()).soundRows(samples);
  }

  /** A trilling whistle from 1 to 1.5 s, a hit at 2.25 s, and a shout from 3 to 3.6 s. */
  function hall(time: number): number {
    const noise = seededRandom(Math.round(time * sampleRate) * 7919)() - 0.5;
    let sample = noise * 0.02;
    if (time >= 1 && time < 1.5) sample += 0.1 * sine(3800, time, 3 * sine(40, time));
    if (time >= 2.25) sample += noise * Math.exp((2.25 - time) * 80);
    if (time >= 3 && time < 3.6) {
      for (let order = 1; order <= 8; order++) sample += (0.1 / order) * sine(470 * order, time);
    }
    return sample;
  }

  it.each([1, 0.1])('tells a whistle from a hit and a shout, at %f of the level', async (gain) => {
    const sound = await listen((time) => hall(time) * gain);
    const [whistle, ...others] = findWhistles(sound, 0, 40);
    expect(others).toEqual([]);
    expect(whistle!.startMs).toBe(1000);
    expect(Math.abs(whistle!.endMs - 1500)).toBeLessThanOrEqual(200);
    expect(Math.abs(whistle!.pitchHz - 3800)).toBeLessThanOrEqual(150);
    expect(rows.whistleBandDb(sound, 12)).toBeCloseTo(20 * Math.log10(0.1 * gain), 0);
    expect(rows.crowdBandDb(sound, 32) - rows.crowdBandDb(sound, 12)).toBeGreaterThan(20);
    expect(rows.impactRiseDb(sound, 22)).toBeGreaterThan(20);
    expect(rows.impactRiseDb(sound, 21)).toBeLessThan(4);
  });

  it('gives a step the same row in any batch', async () => {
    const [whole, part] = [await listen(hall), await listen(hall, 12, 11)];
    expect(part).toEqual(whole.slice(12 * rowBytes, 23 * rowBytes));
  });

  it('hears nothing in silence', async () => {
    const sound = await listen(() => 0, 0, 1);
    expect([rows.loudnessDb(sound, 0), rows.impactRiseDb(sound, 0)]).toEqual([rows.SILENCE_DB, 0]);
    expect(rows.whistleScore(sound, 0)).toBeLessThan(0.1);
  });
});
