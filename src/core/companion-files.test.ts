import { expect, it } from 'vitest';
import { sourceFile } from '../../test/support/projects';
import { skippedAsProxy, skippedByName } from './companion-files';
import { wordIfAny } from './messages';
import type { SourceFile } from './source';

const keptByName = (names: string) => {
  const all = names.split(' ').map((name) => ({ name }));
  return all.flatMap((file) => (skippedByName(file, all) ? [] : file.name)).join(' ');
};

it.each([
  ['DJI_0001.LRF DJI_0001.MP4 DJI_0001.SRT DJI_0001.SCR', 'DJI_0001.MP4'],
  ['GL010001.LRV GX010001.MP4 GX010001.THM GX010001.WAV', 'GX010001.MP4'],
  ['LRV_20260314_101500_11_004.lrv VID_20260314_101500_00_004.mp4', /^VID_\S+$/],
  ['._C0001.MP4 C0001.MP4 C0001M01.XML C0001T01.JPG', 'C0001.MP4'],
  ['DJI_0001.MP4 DJI_0002.LRF', 'DJI_0001.MP4 DJI_0002.LRF'],
  ['team.jpg', 'team.jpg'],
])('of %s, the names leave %s', (names, kept) => {
  expect(keptByName(names)).toMatch(typeof kept === 'string' ? new RegExp(`^${kept}$`) : kept);
});

const large = sourceFile({ name: 'C0001.MP4', width: 1920, height: 1080, recordedAt: 50_000 });
const verdict = (facts: Partial<SourceFile>) => {
  const small = { ...large, width: 640, height: 360, recordedAt: null, ...facts };
  expect(skippedAsProxy(large, [large, small])).toBeNull();
  return wordIfAny(skippedAsProxy(small, [large, small]));
};

it.each([
  { name: 'C0001S03.MP4' },
  { name: 'C0001_Proxy.mov', recordedAt: 900_000 },
  { name: 'C0001.MOV' },
  { name: 'renamed.mp4', recordedAt: 51_000 },
])('a smaller picture of the same minutes is a proxy: %o', (facts) => {
  expect(verdict(facts)).toBe(`Skipped "${facts.name}": it is a small copy of "C0001.MP4".`);
});

it.each([
  { name: 'C0002.MP4' },
  { name: 'C0001.MP4', recordedAt: 900_000 },
  { name: 'C0001S03.MP4', durationMs: large.durationMs + 60_000 },
  { name: 'C0002.MP4', recordedAt: 50_000, width: 1920, height: 1080 },
])('other footage is not: %o', (facts) => {
  expect(verdict(facts)).toBeNull();
});
