import { expect, it } from 'vitest';
import { ffprobe } from '../support/media';
import { judge, PICTURE_CASES } from './export-pictures';
import { exportBench } from './export-support';
import { colourError, coloursAt, makeChart, QUARTERS } from './export-witness';

const { at, runMixed, runWhole } = exportBench();

it.each(PICTURE_CASES)('shows $name rightly', async (pictureCase) => {
  const reel = await runWhole(pictureCase.make(at('chart.mp4')), pictureCase.change);
  const { stream, wantedStream, error, within } = judge(reel.path, pictureCase);
  expect(stream).toMatchObject({ ...wantedStream, sample_aspect_ratio: '1:1' });
  expect(stream.side_data_list).toBeUndefined();
  expect(error).toBeLessThanOrEqual(within);
});

it('renders several projects out of order, with stills and overlays', runMixed);

it('leaves an untagged picture for players to judge as they did the source', async () => {
  const source = makeChart(at('untagged.mp4'), 'format=yuv420p,setparams=colorspace=unknown');
  const { path } = await runWhole(source);
  expect(ffprobe(path).streams[0]!.color_space).toBeUndefined();
  expect(colourError(coloursAt(path, QUARTERS), coloursAt(source, QUARTERS))).toBeLessThanOrEqual(
    3,
  );
});

it('refuses an overlay that reaches outside the picture', async () => {
  const box = { x: 300, y: 0, width: 40, height: 20 };
  const overlays = [{ startMs: 0, endMs: 500, box, png: new Uint8Array() }];
  const reel = runWhole(makeChart(at('chart.mp4'), 'format=yuv420p'), { overlays });
  await expect(reel).rejects.toMatchObject({ code: 'invalid' });
});
