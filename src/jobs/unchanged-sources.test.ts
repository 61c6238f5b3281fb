import { expect, it, vi } from 'vitest';
import { sourceFile } from '../../test/support/projects';
import type { MediaEngine } from '../media/engine';
import { readChunk, writeChunk, type BlobStore } from '../store/feature-cache';
import { withUnchangedSources } from './unchanged-sources';

const FILE = sourceFile();
const CHUNK = { picture: Uint8Array.of(1, 2, 3), sound: null, damaged: [] };

function setUp() {
  const blobs = new Map<string, Uint8Array>();
  const cache: BlobStore = {
    read: async (key) => blobs.get(key) ?? null,
    write: async (key, bytes) => void blobs.set(key, bytes),
  };
  let onDisk = FILE;
  const engine = { probe: async () => onDisk } as unknown as MediaEngine;
  const swap = () => void (onDisk = sourceFile({ headHash: 'another video' }));
  return { tools: { engine, cache }, swap, cached: () => readChunk(cache, FILE, 0) };
}

it('caches the features of a recording that stays the same', async () => {
  const { tools, cached } = setUp();
  await withUnchangedSources([FILE], tools, ({ cache }) => writeChunk(cache, FILE, 0, CHUNK));
  expect(await cached()).toEqual(CHUNK);
});

it('keeps what was cached when the recording can no longer be read', async () => {
  const { tools, cached } = setUp();
  await withUnchangedSources([FILE], tools, async ({ cache }) => {
    await writeChunk(cache, FILE, 0, CHUNK);
    tools.engine.probe = () => Promise.reject(new Error('Unplugged.'));
  });
  expect(await cached()).toEqual(CHUNK);
});

it('does no work on another video under the old name', async () => {
  const { tools, swap } = setUp();
  const work = vi.fn();
  swap();
  await expect(withUnchangedSources([FILE], tools, work)).rejects.toMatchObject({
    code: 'sourceMissing',
  });
  expect(work).not.toHaveBeenCalled();
});

it.each(['finishes', 'fails'])(
  'caches nothing of one swapped in before the work %s',
  async (end) => {
    const { tools, swap, cached } = setUp();
    const working = withUnchangedSources([FILE], tools, async ({ cache }) => {
      swap();
      await writeChunk(cache, FILE, 0, CHUNK);
      if (end === 'fails') throw new Error('Stopped.');
    });
    await expect(working).rejects.toMatchObject({ code: 'sourceMissing' });
    expect(await cached()).toBeNull();
  },
);
