import { expect, test } from 'vitest';
import { piecesOf } from '../../src/core/source';
import { nativeReel } from '../../src/media/phone/shots';
import { requestFor } from '../media/export-witness';
import { FILE, plan, TARGET } from './support/reels';

test('the reel opens on a frame, and stretches without frames are marked', () => {
  const { shots } = plan([
    [1000, 2000, 1020],
    [3000, 4000, 3020],
    [5000, 6000, 9000],
    [8000, 10_000, 9000],
  ]);
  expect(shots.map((shot) => [shot.reelMs, shot.startMs, shot.endMs, shot.hasFrames])).toEqual([
    [0, 1020, 2000, true],
    [980, 3000, 4000, true],
    [1980, 5000, 6000, false],
    [2980, 8000, 9000, false],
    [3980, 9000, 10_000, true],
  ]);
});

test('a seam between files has no fade, and a part of another shape is fitted on black', () => {
  const portrait = { ...FILE, uri: 'file:///second.mp4', width: 1080, height: 1920 };
  const pieces = piecesOf([FILE, portrait], { startMs: 599_000, endMs: 601_000 });
  const overlays = [0, 1400].map((startMs, n) => ({
    ...{ startMs, endMs: n ? 2000 : 1400 },
    ...{ box: { x: 4, y: 6, width: 2, height: 2 }, png: Uint8Array.of(n) },
  }));
  const request = requestFor(pieces, TARGET, { overlays });
  const located = request.items.map((item) => ({
    ...item,
    uri: item.file.uri,
    frameMs: item.startMs,
  }));
  const { shots, boards } = nativeReel(request, located).request;
  expect(shots).toMatchObject([
    { uri: FILE.uri, fadeInMs: 5, fadeOutMs: 0, width: 1920, height: 1080, lefts: [0] },
    { uri: portrait.uri, fadeInMs: 0, fadeOutMs: 5, width: 608, height: 1080, lefts: [656] },
  ]);
  expect(boards).toEqual([
    { reelMs: 0, left: 4, top: 6, png: 'AA==' },
    { reelMs: 1400, left: 4, top: 6, png: 'AQ==' },
  ]);
});

test('a pan fills the height and never shows past the picture', () => {
  const pan = (matchMs: number) => matchMs / 100;
  const { shots } = plan([[0, 100]], { width: 404, height: 720, pan });
  expect(shots).toMatchObject([{ width: 1280, height: 720, lefts: [0, -438, -876] }]);
});
