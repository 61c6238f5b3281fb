import { frameShown } from './review-frames';
import {
  clipRow,
  numberedMatch,
  numberedVideo,
  pressKeys,
  selectedRow,
  shown,
  showView,
  slide,
  times,
} from './review-steps';
import { detected, expect, LAPTOP, SLOW, test } from './support';

const NO_PADDING = { paddingBeforeMs: 0, paddingAfterMs: 0 };

test('more padding starts untrimmed clips earlier, as one step to undo', async ({ app, page }) => {
  await app.seed(numberedMatch(), {
    clips: [
      detected('c1', 10, 20),
      detected('c2', 40, 50, { manualTrim: true, reviewed: true }),
      detected('c3', 70, 80),
    ],
  });
  await expect(shown(page, 'total')).toHaveText('Reel 0:40');
  await app.button('More').click();
  await app.button(/^Time around rallies/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.checkAccessibility();
  await slide(page, 'Padding before', 5);
  await expect(shown(page, 'total')).toHaveText('Reel 0:46');
  await app.button('Done').click();
  await expect(clipRow(page, 1)).toContainText('0:05 · 18 s');
  await expect(clipRow(page, 2)).toContainText('0:40 · 10 s');
  await expect(clipRow(page, 3)).toContainText('1:05 · 18 s');

  await app.button('Undo').click();
  await expect(clipRow(page, 1)).toContainText('0:08 · 15 s');
  await expect(app.button('Undo')).toBeDisabled();
  await app.button('More').click();
  await app.button('Redo').click();
  await expect(shown(page, 'total')).toHaveText('Reel 0:46');
});

test('a clip splits at the playhead, but not within a second of its end', async ({ app, page }) => {
  await app.seed(numberedMatch(), { clips: [detected('c1', 10, 20)], ...NO_PADDING });
  await app.button('Edit').click();
  await app.checkAccessibility();
  await pressKeys(page, ...times(15, '.'));
  await expect(shown(page, 'playhead-time')).toHaveText('0:10.50');
  await app.button('Split').click();
  await expect(page.getByRole('alert')).toContainText('at least 1 second');
  await expect(app.button('Undo')).toBeDisabled();

  await pressKeys(page, ...times(15, ','));
  await expect(shown(page, 'playhead-time')).toHaveText('0:10.00');
  await pressKeys(page, ...times(5, 'ArrowRight'));
  await app.button('Split').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(page.getByTestId('splits')).toHaveAttribute('d', /^M[\d.]+ 0V\d+$/);
  await app.button('Edit').click();
  await expect(clipRow(page, 1)).toContainText('0:10 · 5 s · Split');
  await expect(clipRow(page, 2)).toContainText('0:15 · 5 s · Split');
});

test('doubtful clips say why, and one tap leads from each to the next', async ({ app, page }) => {
  const doubts = new Map([
    [3, { audioScore: 0.9, videoScore: 0.3 }],
    [12, { audioScore: 0.5, videoScore: 0.5 }],
    [18, { kept: false, audioScore: 0.2, videoScore: 0.2 }],
    [19, { kept: false, audioScore: 0.4, videoScore: 0.4 }],
  ]);
  const clips = Array.from({ length: 20 }, (_, n) =>
    detected(`c${n + 1}`, 6 * n + 1, 6 * n + 4, doubts.get(n + 1)),
  );
  await app.seed(numberedMatch(), {
    clips,
    ...NO_PADDING,
    quality: { grade: 'poor', causes: ['cameraMoving'] },
    analysed: { spans: [{ startMs: 0, endMs: 118_000 }], court: null },
  });
  await app.button('Rallies may be missing').click();
  await expect(page.getByRole('status')).toHaveText(/1:58-2:00.*Analyse$/);
  await expect(app.text(/use a tripod/)).toBeInViewport();
  await app.button('Close').click();

  await expect(selectedRow(page)).toContainText('May not be a rally');
  await app.button('Flagged 2').click();
  await expect(shown(page, 'clip')).toHaveCount(2);
  await expect(clipRow(page, 3)).toContainText('Sound and picture disagree');

  await app.button('Clear the filter: Flagged, 2 clips').click();
  await app.button('Looks right, next flagged').dblclick();
  await expect(selectedRow(page)).toContainText('disagree');
  await expect(selectedRow(page)).toBeInViewport({ ratio: 0.9 });
  // It plays by itself, and waits for the verdict on its last frame.
  await expect(app.button('Play')).toBeVisible();
  await expect.poll(() => frameShown(page)).toBe(16 * 30 - 1);

  await app.button('Undo').click();
  await expect(selectedRow(page)).toContainText('May not be a rally');
  await app.button('Looks right, next flagged').click();
  await app.button('Remove').click();
  await app.button('Dismiss').click();
  await showView(page, 'Removed');
  await expect(shown(page, 'clip')).toHaveText([/^RemovedNot a rally · 0:13/]);
  await app.button('Go on, next possible').click();
  await expect(selectedRow(page)).toContainText('Possible rally40% likely');
  await app.checkAccessibility();

  // The other possible rally moves up under the second tap.
  await app.button('Accept the possible rally at 1:49').dblclick();
  await expect(shown(page, 'clip')).toHaveText([/20% likely/]);
  await app.button('Dismiss the possible rally at 1:43').click();
  await showView(page, 'Flagged');
  await expect(app.text(/Nothing is flagged/)).toBeVisible();
  await app.button('See the reel (16 unchecked)').click();
  await expect(app.heading('Preview')).toBeVisible();
});

test('steps and trims land on real frames, however uneven', async ({ app, page }) => {
  // 29.97 frames a second, of which every third is missing.
  const video = numberedVideo('uneven.mp4', {
    seconds: 61,
    fps: '30000/1001',
    filter: `select='mod(n+1,3)'`,
    outputArgs: ['-vsync', 'passthrough'],
  });
  const expectFrame = (frame: number) => expect.poll(() => frameShown(page)).toBe(frame);
  await app.seed(video, { clips: [detected('c1', 12, 20)] });
  await expectFrame(298);
  await app.button('Edit').click();
  for (const frame of [300, 301, 303]) {
    await app.button('One frame on').click();
    await expectFrame(frame);
  }
  await app.button('One frame back').click();
  await expectFrame(301);

  await app.button('Start +1 frame').click();
  await expect(shown(page, 'start-time')).toHaveText('0:10.04');
  await app.button('Start +0.1 second').click();
  await expectFrame(304);
  await expect(shown(page, 'end-time')).toHaveText('0:23.00');
  await app.button('End −1 frame').click();
  await expectFrame(687);

  // While a handle is held, the picture is the frame under it.
  const handle = (await shown(page, 'start-handle').boundingBox())!;
  await page.mouse.move(handle.x + 25, handle.y + 20);
  await page.mouse.down();
  await page.mouse.move(handle.x + 105, handle.y + 20, { steps: 10 });
  const startS = async () => Number((await shown(page, 'start-time').innerText()).slice(2));
  // The timeline shows 23 s across the page. The edge goes all of the 80 points with the mouse.
  await expect.poll(startS).toBeCloseTo(10.14 + (80 * 23) / page.viewportSize()!.width, 1);
  await expect
    .poll(async () => Math.abs((await frameShown(page)) / 29.97 - (await startS())))
    .toBeLessThan(0.011);
  await page.mouse.move(page.viewportSize()!.width - 1, handle.y + 20, { steps: 10 });
  await page.mouse.up();
  await expect(shown(page, 'start-time')).toHaveText('0:21.95');
  await app.button('Undo').click();
  await expect(shown(page, 'start-time')).toHaveText('0:10.14');
});

test('a missed rally is added, and the timeline zooms and scrubs', SLOW, async ({ app, page }) => {
  await app.seed(numberedMatch(), { clips: [], ...NO_PADDING });
  await expect(app.heading('No rallies found')).toBeVisible();
  await pressKeys(page, ...times(5, 'Shift+ArrowRight'), 'a', 'k');
  await expect(clipRow(page, 1)).toContainText('0:45 · 10 s · Added');

  await app.button('Edit').click();
  const strip = page.getByRole('img', { name: /^Timeline/ });
  await expect(strip).toHaveAccessibleName('Timeline from 0:40 to 1:00');
  await expect(strip.locator('img').first()).toBeAttached();
  // A tap puts the playhead, which the buttons zoom about, on a known moment.
  await strip.click({ position: { x: 195, y: 72 } });
  await expect(shown(page, 'playhead-time')).toHaveText('0:50.00');
  await app.button('Zoom out').dblclick();
  await app.button('Zoom in').click();
  await expect(strip).toHaveAccessibleName('Timeline from 0:30 to 1:10');

  const box = (await strip.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height - 10];
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, -240);
  await expect(strip).toHaveAccessibleName('Timeline from 0:40 to 1:00');

  await page.mouse.down();
  await page.mouse.move(box.width * 0.75, y, { steps: 5 });
  await page.mouse.up();
  await expect.poll(async () => Math.abs((await frameShown(page)) - 55 * 30)).toBeLessThan(3);

  const touch = await page.context().newCDPSession(page);
  const fingers = (apart: number) => [-1, 1].map((side) => ({ x: x + side * apart, y }));
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(20) });
  for (let apart = 30; apart <= 160; apart += 10) {
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: fingers(apart),
    });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(strip).toHaveAccessibleName(/from 0:4[6-8] to 0:5[1-3]/);
  await app.button('Edit').click();
  await expect(clipRow(page, 1)).toContainText('0:45 · 10 s');
});

test.describe('at a laptop', () => {
  test.use({ viewport: LAPTOP, colorScheme: 'dark' });

  test('a review needs only the keyboard', SLOW, async ({ app, page }) => {
    const clips = [detected('c1', 10, 20), detected('c2', 40, 50), detected('c3', 70, 80)];
    await app.seed(numberedMatch(), { clips });
    await app.checkAccessibility();
    await app.button('Edit').click();
    await pressKeys(page, 'ArrowRight', 'i');
    await expect(shown(page, 'start-time')).toHaveText('0:09.00');
    await pressKeys(page, 'Shift+ArrowRight', 'o');
    await expect(shown(page, 'end-time')).toHaveText('0:19.03');
    await app.button('Edit').click();
    await pressKeys(page, ...times(4, 'ArrowLeft'), 's');
    await expect(clipRow(page, 2)).toContainText('0:15 · 4 s');
    await pressKeys(page, 'Delete');
    await expect(selectedRow(page)).toContainText('Removed');
    await pressKeys(page, 'Control+z');
    await expect(clipRow(page, 2)).toContainText('Split');
    await pressKeys(page, 'Control+Shift+z', 'ArrowDown', 'x', 'Enter', 'f', 'k');
    await expect(clipRow(page, 2)).toContainText('Not in the reel');
    await expect(app.button('Unstar rally 3')).toBeVisible();
    await expect(shown(page, 'total')).toHaveText('Reel 0:21');

    await pressKeys(page, 'l', 'l', 'l');
    await expect(app.button('Speed, 4×')).toBeVisible();
    await expect.poll(() => frameShown(page)).toBeGreaterThan(72 * 30);
    await pressKeys(page, 'j', 'j');
    await expect.poll(() => frameShown(page)).toBeLessThan(69 * 30);
    await pressKeys(page, 'k', ...times(5, '['));
    await expect(app.button('Speed, 0.25×')).toBeVisible();

    // Space is the player's after a click, and a button's own after Tab.
    await app.button('Zoom in').click();
    await pressKeys(page, 'Space');
    await expect(app.button('Pause')).toBeVisible();
    await pressKeys(page, 'Space', 'Tab');
    await app.button('Undo').focus();
    await pressKeys(page, 'Space');
    await expect(app.button('Star rally 3')).toBeVisible();
    await expect(app.button('Play')).toBeVisible();
    // A button that does not repeat hands them back once it has been pressed, and so does any shortcut.
    await pressKeys(page, 'ArrowDown', 'k', 'Space');
    await expect(app.button('Pause')).toBeVisible();
    await pressKeys(page, 'k', 'ArrowRight', 'Tab');
    await app.button('Star').focus();
    await pressKeys(page, 'Enter', 'Space');
    await expect(app.button('Pause')).toBeVisible();
    await expect(app.button('Unstar rally 3')).toBeVisible();

    await pressKeys(page, '?');
    await expect(page.getByRole('dialog')).toContainText('Split at the playhead');
    await app.checkAccessibility();
    await pressKeys(page, 'Delete', 'Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(app.button('Unstar rally 3')).toBeVisible();
  });
});
