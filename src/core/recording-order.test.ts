import { describe, expect, it } from 'vitest';
import { sourceFile } from '../../test/support/projects';
import { inRecordingOrder, inToldOrder, tellsOrder } from './recording-order';
import type { SourceFile } from './source';

const file = (path: string, facts: Partial<SourceFile> = {}) =>
  sourceFile({ uri: `/${path}.MP4`, name: `${path.replace(/.*\//, '')}.MP4`, ...facts });
const files = (paths: string) => paths.split(' ').map((path) => file(path));
const paths = (sorted: SourceFile[]) => sorted.map(({ uri }) => uri.slice(1, -4)).join(' ');

it('tells an order that the files give from one that is only alphabetical', () => {
  expect(tellsOrder(files('GX010001 GX020001'))).toBe(true);
  expect(tellsOrder(files('first fourth second'))).toBe(false);
});

describe('files are put in recording order', () => {
  it.each([
    ['GX010001 GX010002 GX020001', 'GX010001 GX020001 GX010002'],
    ['GOPR0007 GOPR0008 GP010007 GP020007', 'GOPR0007 GP010007 GP020007 GOPR0008'],
    ['DJI_0002 DJI_0001', 'DJI_0001 DJI_0002'],
    ['00001 00000', '00000 00001'],
    ['part1 part10 part2', 'part1 part2 part10'],
  ])('by their names: %s', (given, expected) => {
    expect(paths(inToldOrder(files(given)))).toBe(expected);
  });

  it("by the camera's clock, before their names", () => {
    const dated = [file('IMG_0001', { recordedAt: 9000 }), file('IMG_9999', { recordedAt: 1000 })];
    expect(paths(inToldOrder(dated))).toBe('IMG_9999 IMG_0001');
  });

  it('by chapter within a GoPro recording, whatever the dates', () => {
    const dates = { GX010001: 2000, GX010002: 9000, GX020001: 1000 };
    const dated = Object.entries(dates).map(([name, recordedAt]) => file(name, { recordedAt }));
    expect(paths(inToldOrder(dated))).toBe('GX010001 GX020001 GX010002');
  });

  it('by timecode, past midnight too', () => {
    const at = (name: string, hours: number) =>
      file(name, { timecode: { frames: hours * 90_000, framesPerSecond: 25, dropFrame: false } });
    expect(paths(inToldOrder([at('a', 0.5), at('b', 23.5), at('c', 23)]))).toBe('c b a');
  });

  it('by name, when a picker gave them', () => {
    expect(paths(inRecordingOrder(files('set10 warmup set9')))).toBe('set9 set10 warmup');
  });
});

it.each([
  'warmup final',
  'part2 part1',
  'one/00007 two/00000',
  'one/GX010001 one/GX020001 two/GX010001',
])('the given order stays where the files tell none: %s', (given) => {
  expect(paths(inToldOrder(files(given)))).toBe(given);
});
