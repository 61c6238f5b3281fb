import { expect, it } from 'vitest';
import { sourceFile } from '../../../../test/support/projects';
import { ReelError } from '../../../core/errors';
import type { MediaEngine } from '../../../media/engine';
import { addParts } from './add-parts';

const engine = {
  async probe(uri: string) {
    if (uri === 'notes.mp4') throw new ReelError('badFile', { id: 'phoneEmptyFile' });
    return sourceFile({ headHash: uri.replace('copy of ', '') });
  },
} as unknown as MediaEngine;

const add = async (...names: string[]) => {
  const picked = names.map((name) => ({ uri: name, name }));
  const { files, ...remarks } = await addParts(engine, [], picked, { keepOrder: false });
  return { names: files.map(({ name }) => name), ...remarks };
};

it('keeps the good files of those picked, and names each that it cannot use', async () => {
  expect(await add('a.mp4', 'notes.mp4', 'copy of a.mp4', 'b.mp4')).toEqual({
    names: ['a.mp4', 'b.mp4'],
    problems: [
      '"notes.mp4": The file is empty. Copy it from the camera again.',
      '"a.mp4" and "copy of a.mp4" are the same video. Leave one out.',
    ],
    notes: [],
    orderNote: 'These files do not tell their order. Check it.',
  });
});

it("puts a camera's chapters in order without its proxies, and says both", async () => {
  expect(await add('GX010001.MP4', 'GL010001.LRV', 'GX010002.MP4', 'GX020001.MP4')).toEqual({
    names: ['GX010001.MP4', 'GX020001.MP4', 'GX010002.MP4'],
    problems: [],
    notes: [expect.stringContaining('GL010001.LRV')],
    orderNote: 'The parts were put in recording order.',
  });
});

it('says nothing of the order of one file', async () => {
  expect((await add('a.mp4')).orderNote).toBeNull();
});
