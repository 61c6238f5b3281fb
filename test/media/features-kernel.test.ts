import { expect, test } from 'vitest';
import { assembleKernel } from '../../scripts/build-kernel.mjs';
import { createScaler } from '../../src/media/features/scale';
import assembled from '../../src/media/features/scale-kernel.json';

test('the committed scaling kernel is what its source assembles to', async () => {
  expect(assembled.base64).toBe(await assembleKernel());
});

test.each([
  [8192, 8192, 384, 384],
  [8192, 2, 24_576, 64],
  [2, 8192, 64, 24_576],
  [2, 2, 384, 384],
])('a white %ix%i picture stays white at %ix%i', (width, height, toWidth, toHeight) => {
  const scaler = createScaler({ width: toWidth, height: toHeight }, { rotation: 0, flip: false });
  scaler.inputBuffer(width * height).fill(255);
  const scaled = scaler.scale({ width, height, stride: width, bits: 8, fullRange: true });
  expect(new Set(scaled)).toEqual(new Set([235]));
});
