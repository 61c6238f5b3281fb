import { expect, it, vi } from 'vitest';
import { sourceFile } from '../../test/support/projects';
import type { EditList } from '../core/formats/edit-list';
import { asMatch } from '../jobs/sources';
import { orderParts } from './order';

vi.spyOn(console, 'error').mockImplementation(() => undefined);
const [A1, A2, B1] = ['GX010001.MP4', 'GX020001.MP4', 'GX010002.MP4'];

function orderFor(given: string[], source: { name: string; files?: string[] }, rallyCount = 0) {
  const list: EditList = {
    version: 1,
    source: { durationMs: 1, fps: 30, ...source },
    segments: [],
    rallies: Array.from({ length: rallyCount }, () => ({ id: 'c', startMs: 0, endMs: 1 })),
  };
  const parts = asMatch(given.map((name) => sourceFile({ name, headHash: name })));
  return orderParts(parts, list).map(({ name }) => name);
}

it('an edit list gets the order of files that it was made with', () => {
  expect(orderFor([A1, A2, B1], { name: B1, files: [B1, A1, A2] })).toEqual([B1, A1, A2]);
  expect(orderFor([B1, A1, A2], { name: B1 })).toEqual([B1, A1, A2]);
  expect(orderFor([A1, B1, A2], { name: A1 }, 1)).toEqual([A1, B1, A2]);
});

it('and recording order where it does not tell', () => {
  expect(orderFor([A1, B1, A2], { name: A1 })).toEqual([A1, A2, B1]);
  expect(orderFor([A1, B1, A2], { name: 'x', files: ['x', 'y', 'z'] }, 1)).toEqual([A1, A2, B1]);
});
