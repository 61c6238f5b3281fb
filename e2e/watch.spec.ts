import type { Locator, Page } from '@playwright/test';
import { NO_SCORE } from '../src/core/score/state';
import { frameShown } from './review-frames';
import { numberedMatch, pressKeys, selectedRow, shown } from './review-steps';
import { detected, expect, LAPTOP, PHONE, SLOW, test, type App } from './support';
import { Fingers } from './watch-touch';

const SIDEWAYS = { width: PHONE.height, height: PHONE.width };

/** The middle ones are long, so that they do not end in the midst of a step. */
const MATCH = {
  clips: [
    [2, 3],
    [5, 40],
    [42, 78],
    [80, 116],
    [118, 119],
  ].map(([start, end], n) =>
    detected(`c${n + 1}`, start!, end!, { serve: { side: 'near', confidence: 0.95 } }),
  ),
  paddingBeforeMs: 0,
  paddingAfterMs: 0,
  score: { ...NO_SCORE, enabled: true, nearTeam: 'A', teams: ['Owls', 'Hawks'] },
} as const;

const mark = (page: Page, name: string): Locator =>
  page.getByRole('checkbox', { name, exact: true });
const at = (app: App, position: string) => expect(app.heading(position)).toBeVisible();
const secondShown = async (page: Page): Promise<number> => (await frameShown(page)) / 30;
const pictureBox = async (page: Page) => (await shown(page, 'picture').boundingBox())!;
const isFullScreen = (page: Page) => page.evaluate(() => document.fullscreenElement !== null);

async function middleOf(control: Locator): Promise<[number, number]> {
  const { x, y, width, height } = (await control.boundingBox())!;
  return [x + width / 2, y + height / 2];
}

test('by thumb: plays on, swipes, zooms, tags and rings a player, all kept over a restart', async ({
  app,
  page,
}) => {
  await app.seed(numberedMatch(), MATCH);
  const fingers = await Fingers.on(page);
  const swipe = (by: number, y = 300) =>
    fingers.drag([
      [195, y],
      [195 + by, y],
    ]);
  await app.button('Watch in full screen').click();
  await at(app, '2 of 5');
  await expect(page.getByRole('img', { name: 'Set 1: Owls 1, Hawks 0.' })).toBeVisible();
  // A window in full screen cannot be turned by the test.
  await app.button('Leave full screen').click();

  await swipe(-120);
  await swipe(-120);
  await swipe(120);
  await at(app, '3 of 5');
  await fingers.tap([195, 300]);
  await expect(app.button('Play')).toBeVisible();
  await expect.poll(() => secondShown(page)).toBeLessThan(78);
  expect(await secondShown(page)).toBeGreaterThanOrEqual(42);

  await fingers.tap(await middleOf(mark(page, 'Star')));
  await app.button('Add a player').click();
  await app.button('Add').click();
  await expect(app.text('Give the player a name or a number.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name and number' }).fill('#12 Maia');
  await page.keyboard.press('Enter');
  await expect(mark(page, 'Maia, 12')).toBeChecked();
  await mark(page, 'Kill').click();
  await app.button('Slow').click();
  await expect(app.button('Speed, 0.5×')).toBeVisible();
  await app.checkAccessibility();

  // Zoomed in, a drag moves the picture and keeps the rally. The ring lands under the finger.
  await fingers.drag(
    [
      [165, 300],
      [75, 300],
    ],
    [
      [225, 300],
      [315, 300],
    ],
  );
  await expect.poll(async () => (await pictureBox(page)).width).toBeGreaterThan(1.5 * PHONE.width);
  const zoomed = await pictureBox(page);
  await swipe(-90);
  await expect.poll(async () => (await pictureBox(page)).x).toBeLessThan(zoomed.x - 40);
  await app.button('Spotlight').click();
  await expect(mark(page, 'Maia, 12')).toBeChecked();
  await fingers.tap([120, 320]);
  const ring = shown(page, 'ring');
  await expect
    .poll(() => middleOf(ring))
    .toEqual([expect.closeTo(120, -1), expect.closeTo(320, -1)]);
  await app.checkAccessibility();
  await app.button('Done').click();
  await app.button('Fit').click();
  await at(app, '3 of 5');
  await expect(ring).toBeVisible();

  // Sideways the picture has the whole height, and only the Star and one tag stay on it.
  await page.setViewportSize(SIDEWAYS);
  await expect.poll(async () => (await pictureBox(page)).height).toBeCloseTo(SIDEWAYS.height, 0);
  await swipe(-120, 120);
  await at(app, '4 of 5');
  const fading = page.getByTestId('fading').last().locator('..');
  await expect(fading).toHaveCSS('opacity', '0');
  await fingers.tap(await middleOf(page.getByTestId('quick-tag')));
  await expect(mark(page, 'Maia, 12')).toBeChecked();
  // A finger on a faded button only brings the controls back.
  await fingers.tap(await middleOf(app.button('Next rally')));
  await expect(app.button('Pause')).toBeVisible();
  await at(app, '4 of 5');
  await page.keyboard.press('k');
  await expect(fading).toHaveCSS('opacity', '1');
  await app.checkAccessibility();

  await app.button('Note').click();
  await page.keyboard.type('Call it <b>early</b>');
  const again = await app.restart();
  await again.page.getByRole('tab', { name: 'Settings' }).click();
  await again.button('Correct or forget Maia, 12').click();
  await again.page.getByRole('textbox', { name: 'Name and number' }).fill('Maya 12');
  await again.button('Save').click();
  await expect(again.text(/is now “Maya, 12” in every project/)).toBeVisible();
  await again.page.getByRole('tab', { name: 'Projects' }).click();
  await again.project('Test match').click();
  await again.button('Watch in full screen').click();
  await at(again, '2 of 5');
  await again.button('Next rally').click();
  for (const name of ['Star', 'Maya, 12', 'Kill'])
    await expect(mark(again.page, name)).toBeChecked();
  await again.button('Next rally').click();
  await expect(shown(again.page, 'note')).toHaveText('Call it <b>early</b>');
});

test(
  'by keyboard: full screen, stars under a filter, the end, and back to that rally',
  SLOW,
  async ({ app, page }) => {
    await page.setViewportSize(LAPTOP);
    await app.seed(numberedMatch(), MATCH);
    await page.keyboard.press('w');
    await at(app, '2 of 5');
    expect(await isFullScreen(page)).toBe(true);
    await pressKeys(page, 'r', 'f', 'PageDown', '2', 'ArrowDown', 'f', 'k');
    await at(app, '4 of 5');

    await page.mouse.move(640, 300);
    await page.mouse.wheel(0, -240);
    await expect.poll(async () => (await pictureBox(page)).width).toBeCloseTo(2 * LAPTOP.width, -1);
    await page.keyboard.press('a');
    await expect.poll(async () => (await pictureBox(page)).x).toBeCloseTo(-580, -1);
    await pressKeys(page, '0', 'o', 'ArrowRight', 'Enter', 'Control+z');
    await expect(app.text(/Placing a spotlight/)).toBeVisible();
    await expect(shown(page, 'ring')).toBeHidden();

    await page.keyboard.press('?');
    await expect(app.text('The tag with that number')).toBeVisible();
    await app.button('Close').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await pressKeys(page, 'ArrowUp', 'k');
    await expect(mark(page, 'Ace')).toBeChecked();

    await pressKeys(page, 'ArrowDown', 'ArrowDown');
    await expect(app.button('Make a reel of these')).toBeVisible();
    await app.checkAccessibility();
    await app.button('Watch the starred').click();
    await at(app, '1 of 2');
    await page.keyboard.press('f');
    await expect(mark(page, 'Star')).not.toBeChecked();
    await at(app, '1 of 2');
    await pressKeys(page, 'Control+z', 'ArrowDown', 'k');
    await at(app, '2 of 2');

    await page.keyboard.press('Escape');
    await expect(app.heading('Review')).toBeVisible();
    await expect(selectedRow(page)).toContainText('1:20');
    await expect.poll(() => isFullScreen(page)).toBe(false);
  },
);
