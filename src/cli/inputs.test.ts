import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, vi } from 'vitest';
import { tempDir } from '../../test/support/media';
import { listInputs, withoutConvertedOriginals } from './inputs';
import { planOutputs, type OutputKind } from './output/plan';
import { writeText } from './output/target';

const folder = tempDir();
const at = (name: string) => join(folder, name);
vi.stubEnv('VOLLEYREEL_DATA', at('data'));
vi.spyOn(console, 'error').mockImplementation(() => undefined);

function recording(name: string, content = 'a recording'): string {
  writeFileSync(at(name), content);
  return at(name);
}

async function madeFrom(source: string, name: string, kind: OutputKind): Promise<string> {
  const [output] = await planOutputs([{ path: at(name), kind }], { recordings: [source] });
  await writeText(output, 'an output');
  return output.path;
}

it('expands patterns in either case, and takes brackets as a name or a range', async () => {
  mkdirSync(at('[U16]'));
  const [one, two] = [recording('[U16]/GX1.MP4'), recording('[U16]/GX2.MP4')];
  expect(await listInputs([at('[U16]/*.mp4')])).toEqual([one, two]);
  expect(await listInputs([at('[U16]/GX?.MP4')])).toEqual([one, two]);
  expect(await listInputs([at('*/GX[2-9].MP4')])).toEqual([two]);
  expect(await listInputs([two])).toEqual([two]);
});

it('skips its own reels among recordings, even once another part has been added', async () => {
  const [match, other] = [recording('match.mp4'), recording('other.mp4')];
  const reel = await madeFrom(match, 'reel.mp4', 'reel');
  expect(await listInputs([match, reel])).toEqual([match]);
  expect(await listInputs([match, other, reel])).toEqual([match, other]);
  const second = await madeFrom(other, 'second.mp4', 'reel');
  expect(await listInputs([reel, second])).toEqual([reel, second]);
});

it("uses a converted copy in its original's place, until another recording has that name", async () => {
  const original = recording('00001.MTS');
  const copy = await madeFrom(original, 'converted.mp4', 'conversion');
  expect(await withoutConvertedOriginals([original, copy])).toEqual([copy]);
  recording('00001.MTS', "the next card's recording");
  expect(await withoutConvertedOriginals([original, copy])).toEqual([original, copy]);
});
