import type { Page } from '@playwright/test';
import { filmFrames, frameShown } from './review-frames';
import { numberedMatch, numberedVideo, selectedRow, shown, slide } from './review-steps';
import { detected, expect, test, type App } from './support';

const NO_PADDING = { paddingBeforeMs: 0, paddingAfterMs: 0 };

/** Opens Preview, and gives the frames that reach the screen from its start to its end. */
async function watchReel(app: App, page: Page, firstFrame: number): Promise<number[]> {
  await app.button('Preview').click();
  await app.button('Pause').click();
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
  expect((await watchReel(app, page, 300)).filter(inGap).length).toBeGreaterThan(0);
  await expect(app.text('2 clips in 1 segment')).toBeVisible();
  await expect(shown(page, 'reel-length')).toHaveText('0:05');
  await app.checkAccessibility();

  await app.button('Back').click();
  await app.button('Length').click();
  await slide(page, 'Join gaps up to', 2);
  expect((await watchReel(app, page, 300)).filter(inGap)).toEqual([]);
  await expect(app.text('2 clips in 2 segments')).toBeVisible();
  await expect(shown(page, 'reel-length')).toHaveText('0:02');
});

test('only frames of the cut reach the screen, across joins and files', async ({ app, page }) => {
  // The second file's frames are numbered on from the first's.
  const parts = [
    numberedVideo('part-1.mp4', { seconds: 40 }),
    numberedVideo('part-2.mp4', {
      seconds: 80,
      filter: 'trim=start=40,setpts=PTS-STARTPTS',
      sound: null,
    }),
  ];
  // Each begins between two frames, and away from a key frame.
  const spans = [5.51, 12.71, 39.21, 60.91].map((startS) => [startS, startS + 1.5] as const);
  const clips = spans.map(([startS], n) => ({
    ...detected(`c${n}`, 0, 1),
    rawStartMs: Math.round(startS * 1000),
    rawEndMs: Math.round(startS * 1000) + 1500,
  }));
  await app.seed(parts, { clips, ...NO_PADDING });
  const frames = await watchReel(app, page, 166);

  // A busy machine may stop a deck late, but never shows what lies before a clip, or out of order.
  const lateS = 1;
  const clipOf = (frame: number) =>
    spans.findIndex(([startS, endS]) => frame / 30 >= startS && frame / 30 < endS + lateS);
  expect([...new Set(frames.map(clipOf))]).toEqual([0, 1, 2, 3]);
  expect(frames).toEqual([...frames].sort((a, b) => a - b));
  await expect.poll(() => frameShown(page)).toBe(1872);

  await app.button('Previous clip').click();
  await expect.poll(() => frameShown(page)).toBe(1177);
  await app.button('Previous clip').click();
  await app.button('Next clip').click();
  await expect(selectedRow(page)).toContainText('From 0:39.2');
  await shown(page, 'stop').filter({ hasText: 'From 0:12.7' }).click();
  await expect(app.button('Pause')).toBeVisible();

  await app.button('Export').click();
  await expect(page.locator('video')).toHaveCount(0);
});
