import { expect, test } from 'vitest';
import { AREAS } from '.';

test('no two areas use one id, where the later would replace the earlier', () => {
  const ids = AREAS.flatMap((area) => Object.keys(area));
  expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
});
