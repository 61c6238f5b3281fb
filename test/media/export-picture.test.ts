import { expect, it } from 'vitest';
import { createProject } from '../../src/core/project';
import { planReel } from '../../src/core/reel/plan';
import { specOf } from '../../src/core/reel/spec';
import { matchTitle } from '../../src/core/reel/title';
import { plainClip } from '../../src/core/timeline/edits';
import { exportRequestFor } from '../../src/media/export/request';
import { loadNodePainter } from '../../src/media/graphics/node';
import { createNodeEngine } from '../../src/media/node/engine';
import { ffprobe, makeVideo, readFrameNumbers, readLuma } from '../support/media';
import { judge, PICTURE_CASES } from './export-pictures';
import { exportBench } from './export-support';
import { colourError, coloursAt, damage, makeChart, QUARTERS } from './export-witness';

const engine = createNodeEngine();
const { at, open, runLimited, runMixed, runWhole } = exportBench(engine);

it.each(PICTURE_CASES)('shows $name rightly', async (pictureCase) => {
  const reel = await runWhole(pictureCase.make(at('chart.mp4')), pictureCase.change);
  const { stream, wantedStream, error, within } = judge(reel.path, pictureCase);
  expect(stream).toMatchObject({ ...wantedStream, sample_aspect_ratio: '1:1' });
  expect(stream.side_data_list).toBeUndefined();
  expect(error).toBeLessThanOrEqual(within);
});

it('renders several projects out of order, with stills and overlays', runMixed);

it('estimates a size, and keeps within one', runLimited);

it('keeps a card whose first rally opens in damage, and says whose damage it is', async () => {
  const whole = makeVideo(at('whole.mp4'), { seconds: 4, videoArgs: ['-sc_threshold', '0'] });
  const file = await open(damage(whole, 1, 2));
  const blank = createProject({ id: 'away', name: 'Away', sources: [file], now: 0 });
  const clip = { ...plainClip('c1', { startMs: 1200, endMs: 3000 }), manualTrim: true };
  const project = { ...blank, clips: [clip] };
  const plan = planReel([project], specOf(project, {}, matchTitle(project)));
  const { damaged } = await engine.export(
    await exportRequestFor(plan, at('card.mp4'), loadNodePainter),
  );
  expect(damaged).toMatchObject([{ projectId: 'away', startMs: 1200 }]);
  const isCard = readLuma(at('card.mp4'), file).map(
    (luma) => luma[1]! < 40 && luma[15]! < 40 && luma.some((value) => value > 200),
  );
  expect(isCard.slice(0, 90)).toEqual(Array(90).fill(true));
  expect(readFrameNumbers(at('card.mp4')).slice(-30)).toEqual(
    Array.from({ length: 30 }, (_, n) => 60 + n),
  );
});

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
