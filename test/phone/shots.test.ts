import { expect, test } from 'vitest';
import { piecesOf } from '../../src/core/source';
import { audioParts } from '../../src/media/phone/stretches';
import { requestFor } from '../media/export-witness';
import { FILE, TARGET, videoOf, withCuts } from './support/reels';

test('a part opens on a frame, and stretches without frames are marked', () => {
  const cuts = withCuts([
    [1000, 2000],
    [3000, 4000],
    [5000, 6000],
    [8000, 10_000],
  ]);
  const { shots } = videoOf(cuts, [[1020], [3020], [], [9000]]);
  expect(shots.map((shot) => [shot.reelMs, shot.startMs, shot.endMs, shot.hasFrames])).toEqual([
    [0, 1020, 2000, true],
    [980, 3000, 4000, true],
    [1980, 5000, 6000, false],
    [2980, 8000, 9000, false],
    [3980, 9000, 10_000, true],
  ]);
});

test('a seam between files has no fade, and a file of another shape is fitted on black', () => {
  const portrait = { ...FILE, uri: 'file:///second.mp4', width: 1080, height: 1920 };
  const pieces = piecesOf([FILE, portrait], { startMs: 599_000, endMs: 601_000 });
  const overlays = [0, 1400].map((startMs, n) => ({
    ...{ startMs, endMs: n ? 2000 : 1400 },
    ...{ box: { x: 4, y: 6, width: 2, height: 2 }, png: Uint8Array.of(n) },
  }));
  const request = requestFor(pieces, TARGET, { overlays });
  const { shots, boards } = videoOf(request);
  expect(shots).toMatchObject([
    { uri: FILE.uri, left: 0, top: 0, width: 1920, height: 1080, cropWidth: 1, cropLefts: [0] },
    { uri: portrait.uri, left: 656, top: 0, width: 608, height: 1080, cropWidth: 1 },
  ]);
  expect(boards).toEqual([
    { reelMs: 0, left: 4, top: 6, png: 'AA==' },
    { reelMs: 1400, left: 4, top: 6, png: 'AQ==' },
  ]);
  const uris = new Map([FILE, portrait].map(({ uri }) => [uri, uri]));
  expect(audioParts(request.items, uris)[0]!.stretches).toMatchObject([
    { uri: FILE.uri, fadeInMs: 5, fadeOutMs: 0 },
    { uri: portrait.uri, fadeInMs: 0, fadeOutMs: 5 },
    { uri: '' },
  ]);
});

test('a zoomed crop moves both ways, and never shows past the picture', () => {
  const centreAt = (matchMs: number) => ({ x: matchMs / 100, y: 1 - matchMs / 100 });
  const { shots } = videoOf(withCuts([[0, 100]], { crop: { fills: true, zoom: 2, centreAt } }));
  expect(shots).toMatchObject([
    { cropWidth: 0.5, cropHeight: 0.5, cropLefts: [0, 0.25, 0.5], cropTops: [0.5, 0.25, 0] },
  ]);
});
