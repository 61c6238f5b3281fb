import { expect, test } from 'vitest';
import type { OpenFile } from '../../src/media/phone/host';
import { putIndexFirst } from '../../src/media/phone/index-first';

const words = (...values: number[]): Buffer =>
  Buffer.from(Uint32Array.from(values).buffer).swap32();

const box = (type: string, ...parts: Buffer[]): Buffer =>
  Buffer.concat([words(8 + Buffer.concat(parts).length), Buffer.from(type), ...parts]);

test('an offset that the move takes past 4 GiB stays right', async () => {
  const lastOffset = 2 ** 32 - 8;
  const mediaEnd = 2 ** 32 + 100;
  const kind = box('ftyp', words(0, 0));
  const head = Buffer.concat([kind, words(1), Buffer.from('mdat'), words(1, 100 - kind.length)]);
  const table = box('stco', words(0, 2, head.length, lastOffset));
  const index = ['stbl', 'minf', 'mdia', 'trak', 'moov'].reduce(
    (inner, type) => box(type, inner),
    table,
  );

  // Only the file's two ends are real.
  const written = new Map<number, Uint8Array>();
  const file: OpenFile = {
    size: mediaEnd + index.length,
    read: async (at, length) =>
      (at >= mediaEnd ? index.subarray(at - mediaEnd) : head.subarray(at)).subarray(0, length),
    write: async (at, bytes) => void written.set(at, bytes),
    close: () => undefined,
  };
  await putIndexFirst(file, [], {});

  const movedTo = [...written].find(([, bytes]) => Buffer.from(bytes).includes('mdat'))![0];
  const shift = movedTo - kind.length;
  const newIndex = Buffer.from(written.get(kind.length)!);
  const offsets = [16, 8].map((back) => Number(newIndex.readBigUInt64BE(newIndex.length - back)));
  expect(offsets).toEqual([head.length + shift, lastOffset + shift]);
  expect(offsets[1]).toBeGreaterThan(2 ** 32);
});
