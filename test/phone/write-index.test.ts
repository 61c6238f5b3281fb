import { expect, test } from 'vitest';
import { atOnce } from '../../src/core/slices';
import { findBox } from '../../src/media/mp4/boxes';
import { readSampleTables } from '../../src/media/mp4/tables';
import { Track } from '../../src/media/phone/join/tracks';
import { indexOf } from '../../src/media/phone/join/write-index';

test('an offset past 4 GiB stays right', async () => {
  const track = new Track('audio', 48);
  const sample = { offset: 0, size: 100, timeS: 0, isKey: true };
  for (const [n, uri] of ['a', 'b'].entries()) track.add(uri, 0, sample, 1024 * n);
  const offsets = [2 ** 32 - 8, 2 ** 32 + 92];
  const index = atOnce(indexOf([track], 40, [], (chunk) => offsets[track.chunks.indexOf(chunk)]!));

  const read = async (start: number, end: number) => index.slice(start, end);
  const file = { name: '', size: index.length, modifiedAt: 0, read, release: () => undefined };
  const box = await findBox(file, { start: 0, end: file.size }, 'moov/trak');
  const tables = await readSampleTables(file, box!);
  expect([0, 1].map(tables.chunkOffset)).toEqual(offsets);
});
