import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { assembleKernel, KERNELS } from '../../scripts/build-kernel.mjs';
import { createScaler } from '../../src/media/features/scale';

test('the committed kernels are what their sources assemble to', async () => {
  for (const { text, assembled } of KERNELS) {
    expect(readFileSync(assembled, 'utf8')).toBe(await assembleKernel(text));
  }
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

test.each(['RGB', 'BGR'] as const)('%s pixels become their luma, in video range', (order) => {
  const size = { width: 5, height: 3 };
  const scaler = createScaler(size, { rotation: 0, flip: false });
  const colours = [
    [255, 0, 0],
    [0, 255, 0],
    [0, 0, 255],
    [255, 255, 255],
    [0, 0, 0],
  ];
  const row = colours.flatMap((colour) => [
    ...(order === 'RGB' ? colour : colour.toReversed()),
    99,
  ]);
  scaler.inputBuffer(3 * row.length).set([...row, ...row, ...row]);
  const luma = [62, 172, 32, 235, 16];
  expect([...scaler.scaleColour(size, order)]).toEqual([...luma, ...luma, ...luma]);
});
