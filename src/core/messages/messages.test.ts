import { expect, test } from 'vitest';
import { AREAS, wordStored } from '.';
import { conversionCommandLine } from './recording-notes';

test('no two areas use one id, where the later would replace the earlier', () => {
  const ids = AREAS.flatMap((area) => Object.keys(area));
  expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
});

test('a stored message is worded, unless it is unknown or lacks its values', () => {
  expect(wordStored(JSON.parse('{"id":"notATime","text":"1:75"}'))).toMatch('"1:75" is not a time');
  for (const json of [null, 'text', { id: 'retired' }, { id: 'notAnalysedYet' }]) {
    expect(wordStored(json)).toBeNull();
  }
});

test.each([
  ['IMG_0412.MOV', 'IMG_0412.MOV -o IMG_0412-converted.mp4'],
  ['set.2.avi', 'set.2.avi -o set-2-converted.mp4'],
  ['-final; São Paulo $(1).avi', 'FILE -o final-São-Paulo-1-converted.mp4'],
  ['', 'FILE -o FILE-converted.mp4'],
])('the advice to convert "%s" names the copy after it, safely for a shell', (name, ending) => {
  expect(conversionCommandLine(name)).toBe(`volleyreel convert ${ending}`);
});
