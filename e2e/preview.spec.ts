import type { Page } from '@playwright/test';
import { ffmpeg } from '../test/support/ffmpeg';
import { filmFrames, frameShown } from './review-frames';
import {
  numberedMatch,
  numberedVideo,
  pressKeys,
  selectedRow,
  shown,
  slide,
  times,
} from './review-steps';
import { detected, expect, LONG, SAMPLE, test, type App } from './support';

const NO_PADDING = { paddingBeforeMs: 0, paddingAfterMs: 0 };

async function openPreview(app: App): Promise<void> {
  await app.button('Preview').click();
  await app.button('Pause').click();
}

/** Gives the frames that reach the screen from Preview's start to its end. */
async function watchReel(app: App, page: Page, firstFrame: number): Promise<number[]> {
  await page.getByRole('slider', { name: 'Position in the reel' }).press('Home');
  await expect.poll(() => frameShown(page)).toBe(firstFrame);
  const seen = await filmFrames(page, async () => {
    await app.button('Play').click();
    await expect(app.button('Pause')).toBeVisible();
    await expect(app.button('Play')).toBeVisible();
  });
  return seen.map(({ frame }) => frame);
}

test('clips within the gap play as one segment, and beyond it as two', async ({ app, page }) => {
  const clips = [detected('c1', 10, 11), detected('c2', 14, 15)];
  const inGap = (frame: number) => frame > 12 * 30 && frame < 14 * 30;
  await app.seed(numberedMatch(), { clips, ...NO_PADDING, mergeGapMs: 4000 });
  await openPreview(app);
  expect((await watchReel(app, page, 300)).filter(inGap).length).toBeGreaterThan(0);
  await expect(shown(page, 'stop').filter({ hasText: 'No cut before it' })).toBeVisible();
  await expect(shown(page, 'reel-length')).toHaveText('0:05');
  await app.checkAccessibility();

  await app.button('Back').click();
  await app.button('More').click();
  await app.button(/^Time around rallies/).click();
  await slide(page, 'Join gaps up to', 2);
  await openPreview(app);
  expect((await watchReel(app, page, 300)).filter(inGap)).toEqual([]);
  await expect(app.text('No cut before it')).toHaveCount(0);
  await expect(shown(page, 'reel-length')).toHaveText('0:02');
});

test('only frames of the cut reach the screen, across joins and files', async ({ app, page }) => {
  // At ten frames a second, the film of the screen catches even one frame too many.
  const fps = 10;
  // The second file's frames are numbered on from the first's.
  const parts = [
    numberedVideo('part-1.mp4', { seconds: 40, fps }),
    numberedVideo('part-2.mp4', {
      seconds: 80,
      fps,
      filter: 'trim=start=40,setpts=PTS-STARTPTS',
      sound: null,
    }),
  ];
  // Each begins between two frames, and away from a key frame.
  const startsMs = [5510, 12_710, 39_210, 60_910];
  const clips = startsMs.map((startMs, n) => ({
    ...detected(`c${n}`, 0, 1),
    rawStartMs: startMs,
    rawEndMs: startMs + 1500,
  }));
  const cut = [56, 128, 393, 610].flatMap((first) =>
    Array.from({ length: 15 }, (_, n) => first + n),
  );
  await app.seed(parts, { clips, ...NO_PADDING });
  await openPreview(app);

  // A machine that stalls the page drops frames or ends a clip late, so it may take another play.
  // A fault in the player shows in every play.
  await expect(async () => {
    expect(await watchReel(app, page, cut[0]!)).toEqual(cut);
  }).toPass({ timeout: 120_000 });
  await expect.poll(() => frameShown(page)).toBe(cut.at(-1));

  await app.button('Previous clip').click();
  await expect.poll(() => frameShown(page)).toBe(393);
  await app.button('Previous clip').click();
  await app.button('Next clip').click();
  await expect(selectedRow(page)).toContainText('From 0:39.2');
  await shown(page, 'stop').filter({ hasText: 'From 0:12.7' }).click();
  await expect(app.button('Pause')).toBeVisible();

  await app.button('Back').click();
  await app.button('Back').click();
  await expect(page.locator('video')).toHaveCount(0);
});

/** The first picture in a file, or in `bytes`, as a few pixels of grey. */
function greyOf(input: string[], filter = '', bytes?: Uint8Array): Buffer {
  const shrink = `${filter}scale=18:32:flags=area,format=gray`;
  return ffmpeg([...input, '-vf', shrink, '-frames:v', '1', '-f', 'rawvideo', '-'], bytes);
}

const distance = (a: Buffer, b: Buffer): number =>
  a.reduce((sum, value, n) => sum + Math.abs(value - b[n]!), 0) / a.length;

test('the best rallies say why, and Preview shows their crop, aim and spotlight as exported', async ({
  app,
  page,
}) => {
  await app.seed(SAMPLE, {
    gameEndMs: 60_000,
    ...NO_PADDING,
    clips: [
      detected('c1', 6, 17),
      detected('c2', 27, 33),
      detected('c3', 45, 48, { starred: true }),
    ],
  });
  await app.button('Export').click();
  await page.getByRole('radio', { name: 'Best' }).click();
  await app.button('15 seconds shorter').click();
  await expect(shown(page, 'reel-length')).toHaveText('0:14', LONG);
  const rows = shown(page, 'stop');
  await expect(rows).toHaveCount(2);
  await expect(rows.filter({ hasText: 'Rally 1' })).toContainText(/long rally/i);
  await app.checkAccessibility();

  // An unticked rally can still be played, and the project's own cut stays whole.
  await page.getByRole('checkbox', { name: 'Rally 1 of Test match' }).click();
  await expect(shown(page, 'reel-length')).toHaveText('0:03');
  await rows.filter({ hasText: 'Rally 1' }).getByRole('button').click();
  await expect(app.text('Not in the reel')).toBeVisible();
  await app.button('Back').click();
  await expect(shown(page, 'total')).toContainText('0:20');

  await openPreview(app);
  await page.getByRole('radio', { name: 'Vertical' }).click();
  const picture = shown(page, 'picture');
  await expect(app.button('Aim')).toBeEnabled();
  await expect(page.getByRole('progressbar')).toHaveCount(0, LONG);
  const previewedAt = async (seconds: number): Promise<Buffer> => {
    await page.getByRole('slider', { name: 'Position in the reel' }).press('Home');
    await picture.evaluate(() => (document.activeElement as HTMLElement).blur());
    await pressKeys(page, ...times(seconds, 'ArrowRight'));
    await expect(shown(page, 'playhead-time')).toHaveText(`0:0${seconds}.00`);
    await page.waitForFunction(() =>
      [...document.querySelectorAll('video')].every((video) => !video.seeking),
    );
    return greyOf(['-i', '-'], '', await picture.screenshot());
  };

  const followed = await previewedAt(1);
  const { x, y, width, height } = (await picture.boundingBox())!;
  await app.button('Aim').click();
  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 5 });
  await page.mouse.up();
  await expect(app.button('Follow the play')).toBeVisible();
  await app.button('Done').click();
  await app.button('Spotlight').click();
  await app.button('Place the spotlight').click();
  await expect(shown(page, 'spotlight')).toBeVisible();
  await expect(shown(page, 'reel-length')).toHaveText('0:04');
  const previewed = [await previewedAt(1), await previewedAt(3)];
  // It plays on through the still.
  await previewedAt(0);
  await app.button('Play').click();
  await expect(shown(page, 'playhead-time')).toHaveText('0:03.99');

  await app.button('Export').click();
  const reel = await app.exportReel();
  const [frozen, moving] = ['1.5', '3'].map((seconds) => greyOf(['-ss', seconds, '-i', reel]));
  const unaimed = distance(followed, frozen!);
  expect(distance(previewed[0]!, frozen!)).toBeLessThan(unaimed / 3);
  expect(distance(previewed[1]!, moving!)).toBeLessThan(unaimed / 3);
});
