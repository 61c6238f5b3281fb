import { expect, it } from 'vitest';
import { readSequence } from '../h264/avc-headers';
import { FrameIndex } from './frames';

// Camcorders code each field as a picture of its own. x264 cannot, so these headers are written out.
const unit = (type: number, bits: string): number[] => [
  type,
  ...bits
    .replaceAll(' ', '')
    .padEnd(64, '1')
    .match(/.{8}/g)!
    .map((byte) => parseInt(byte, 2)),
];
/** Main profile, 4 bits of frame number, 2 by 2 pairs of blocks, fields allowed, no cropping. */
const SPS = unit(0x67, '01001101 00000001 00011110 1 1 011 010 0 010 010 0 0 1 0');
const field = (kind: 'I' | 'P', side: 'top' | 'bottom'): number[] =>
  unit(0x41, `1 ${kind === 'I' ? '011' : '1'} 1 0001 1 ${side === 'top' ? 0 : 1}`);

function packet(ticks: number, units: number[][]): number[] {
  const pts = [0x21, 0, 1, ticks >> 7, ((ticks & 127) << 1) | 1];
  const pes = [
    0,
    0,
    1,
    0xe0,
    0,
    0,
    0x80,
    0x80,
    5,
    ...pts,
    ...units.flatMap((one) => [0, 0, 1, ...one]),
  ];
  return [0x47, 0x41, 0, 0x10, ...pes, ...Array<number>(184 - pes.length).fill(0xff)];
}

it.each([
  ['top', 'bottom'],
  ['bottom', 'top'],
] as const)('takes a %s field and the %s field after it for one frame', async (first, second) => {
  const bytes = Uint8Array.from([
    ...packet(0, [SPS, field('I', first)]),
    ...packet(1800, [field('P', second)]),
    ...packet(3600, [field('P', first)]),
    ...packet(5400, [field('P', second)]),
  ]);
  const read = async (start: number, end: number): Promise<Uint8Array> => bytes.slice(start, end);
  const file = { name: '', size: bytes.length, modifiedAt: 0, read, release: () => undefined };
  const sequence = readSequence(Uint8Array.from(SPS));
  expect(sequence).toMatchObject({ width: 32, height: 64, isInterlaced: true });

  const index = new FrameIndex({ file, stride: 188, pid: 0x100, codec: 'avc', sequence });
  const frames = [await index.after(-1), await index.after(0), await index.after(376)];
  expect(frames).toMatchObject([{ pts: 0, isKey: true }, { pts: 3600, isKey: false }, undefined]);
});
