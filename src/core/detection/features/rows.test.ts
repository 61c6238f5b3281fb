import { describe, expect, it } from 'vitest';
import { ballSightings } from '../tracking/ball-candidates';
import { GRAPHS } from './graphs';
import * as rows from './rows';
import { findWhistles } from './whistle';

const { rowBytes } = GRAPHS.picture;

/** Three rows: one that was not analysed, then two with a candidate and a moving camera. */
function pictureRows(): Uint8Array {
  const picture = new Uint8Array(3 * rowBytes);
  for (const step of [1, 2]) {
    picture.set([204, 64, 192, 128, 0, 48, 108, 132, 148, 128], step * rowBytes);
    picture.set([136, 124, 120, 132, 100, 30], (step + 1) * rowBytes - 6);
  }
  return picture;
}

describe('picture rows', () => {
  it('reads a row of zeros as not analysed, with a still camera', () => {
    const picture = pictureRows();
    expect([rows.isAnalysed(picture, 0), rows.shake(picture, 0)]).toEqual([false, 0]);
    expect([rows.isAnalysed(picture, 1), rows.shake(picture, 1)]).toEqual([true, Math.hypot(2, 1)]);
  });

  it('gives the candidates and camera path of a range, counted from its first step', () => {
    const features = { stepCount: 3, picture: pictureRows(), sound: null, aspect: 16 / 9 };
    const { stepCount, candidates, camera } = ballSightings(features, 1, 3);
    const travel = { backX: -20, backY: 4, aheadX: 20, aheadY: 0 };
    const ball = { x: 64.5 / 256, y: 0.75, score: 0.8, radius: 3 / 512, travel };
    expect(stepCount).toBe(2);
    expect(candidates).toEqual([0, 1].map((step) => ({ ...ball, step })));
    expect([...camera!.x, ...camera!.y]).toEqual([0, -2, 0, 1]);
  });
});

describe('findWhistles', () => {
  const sound = Uint8Array.from(
    [0, 250, 0, 200, 255, 130, 20, 240, 240].flatMap((score) => [0, 160, 0, score, 152, 0, 0]),
  );

  it('joins steps into blasts, and passes over a single step', () => {
    expect(findWhistles(sound, 0, 9)).toMatchObject([
      { startMs: 300, endMs: 600, score: 1, pitchHz: 3800, levelDb: -20 },
      { startMs: 700, endMs: 900 },
    ]);
  });

  it('passes over a very faint one', () => {
    const faint = sound.map((byte) => (byte === 160 ? 90 : byte));
    expect(findWhistles(faint, 0, 9)).toEqual([]);
  });

  it('reads no row outside its range', () => {
    expect(findWhistles(sound, 4, 8)).toMatchObject([{ startMs: 400, endMs: 600 }]);
  });
});
