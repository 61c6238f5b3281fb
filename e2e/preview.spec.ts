import type { Page } from '@playwright/test';
import { filmFrames, frameShown } from './review-frames';
import { numberedMatch, numberedVideo, selectedRow, shown, slide } from './review-steps';
import { detected, expect, test, type App } from './support';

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
  await expect(app.text('2 clips in 1 segment')).toBeVisible();
  await expect(shown(page, 'reel-length')).toHaveText('0:05');
  await app.checkAccessibility();

  await app.button('Back').click();
  await app.button('Length').click();
  await slide(page, 'Join gaps up to', 2);
  await openPreview(app);
  expect((await watchReel(app, page, 300)).filter(inGap)).toEqual([]);
  await expect(app.text('2 clips in 2 segments')).toBeVisible();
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

  await app.button('Export').click();
  await expect(page.locator('video')).toHaveCount(0);
});
