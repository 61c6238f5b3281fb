import type { Locator } from '@playwright/test';
import { PALETTES } from '../src/app/palettes';
import type { Clip } from '../src/core/project';
import { NO_SCORE } from '../src/core/score/state';
import { readLuma } from '../test/support/ffmpeg';
import { detected, expect, LAPTOP, LONG, SAMPLE, SLOW, test, type App } from './support';

/** Two-second rallies, ten seconds apart, served from the near (n) or the far (f) end. */
const served = (ends: string): Clip[] =>
  [...ends].map((end, n) =>
    detected(`c${n + 1}`, 10 * n + 4, 10 * n + 6, {
      serve: { side: end === 'n' ? 'near' : 'far', confidence: 0.95 },
    }),
  );
const ON = { ...NO_SCORE, enabled: true, nearTeam: 'A' } as const;
const board = ({ page }: App) => page.getByTestId('scoreboard').filter({ visible: true });

test("check 8: changing the last point to B makes 3-2 into 2-3, on Preview's overlay too", async ({
  app,
  page,
}) => {
  await app.seed(SAMPLE, { clips: served('nnfnfn') });
  await app.button('Score').click();
  await page.getByRole('switch', { name: 'Score tracking' }).click();
  await page.getByRole('textbox', { name: 'Team A' }).fill('Owls');
  await app.checkAccessibility();
  await app.button('Back').click();
  await app.button('Preview').click();
  await app.button('Pause').click();
  await expect(board(app)).toHaveCount(0);
  await app.button('Back').click();
  await app.button('Score').click();
  await app.button('Owls starts near the camera').click();
  await expect(app.heading('Set 1 · 3–2')).toBeVisible();
  await app.checkAccessibility();

  await page.getByTestId('event').filter({ hasText: '0:46' }).getByRole('button').first().click();
  await app.button('Flip to Away').click();
  await page.getByTestId('event').filter({ hasText: '0:46 · set by you' }).waitFor();
  await expect(page.getByTestId('set')).toContainText('Set 1 · 2–3');

  await app.button('Preview').click();
  await app.button('Pause').click();
  await page.getByTestId('stop').nth(4).click();
  await expect(board(app)).toHaveAccessibleName(/Owls 2, Away 2/);
  await page.getByTestId('stop').nth(5).click();
  await expect(board(app)).toHaveAccessibleName('Set 1: Owls 2, Away 3. Sets 0 to 0.');
  await expect(board(app)).toHaveText(/^Owls02Away03SET 1$/);
  await app.checkAccessibility();

  const again = await app.restart();
  await again.project('Test match').click();
  await again.button('Score').click();
  await expect(again.heading('Set 1 · 2–3')).toBeVisible();
});

test.describe('on a laptop', () => {
  test.use({ viewport: LAPTOP, colorScheme: 'dark' });

  test('every correction has a key', SLOW, async ({ app, page }) => {
    await app.seed(SAMPLE, { clips: served('nnfnfn'), score: ON });
    await app.button('Score').click();
    const expectAfter = async (keys: string[], ...sets: string[]) => {
      for (const key of keys) await page.keyboard.press(key);
      for (const set of sets) await expect(app.heading(set)).toBeVisible();
    };
    await expectAfter([], 'Set 1 · 3–2');
    await expectAfter(['f'], 'Set 1 · 2–3');
    await expectAfter(['Delete'], 'Set 1 · 2–2');
    await expectAfter(['1', 'Enter', '2'], 'Set 1 · 3–3');
    await expectAfter(['ArrowUp', 'ArrowUp', 'n'], 'Set 1 · 2–1', 'Set 2 · 0–2');
    await expectAfter(['Control+z', 'ArrowUp', 'a'], 'Set 1 · 3–3');
    await app.button('Point for Home').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expectAfter(['r'], 'Set 1 ended');

    await page.getByRole('dialog').getByRole('textbox', { name: 'Home' }).fill('5');
    await app.button('Fit the points').click();
    await expect(app.text('Write a whole number from 0 to 99.')).toBeVisible();
    await page.getByRole('textbox', { name: 'Away' }).fill('3');
    await app.checkAccessibility();
    await app.button('Fit the points').dblclick();
    await expect(app.text(/1 rally is missing for 5–3/)).toBeVisible();
    await app.button('Undo').click();
    await expect(app.text(/Undone: Typing the result of set 1/)).toBeVisible();
    await app.button('Redo').click();
    await app.checkAccessibility();

    await app.button('Teams and rules').click();
    await page.getByRole('dialog').getByRole('textbox', { name: 'Away points' }).fill('12');
    await app.checkAccessibility();
    await app.button('Close').click();
    await expect(board(app)).toHaveAccessibleName(/Away 1[2-5]/);
  });

  test('"Ends only" passes over all but the ends of rallies', SLOW, async ({ app, page }) => {
    await app.seed(SAMPLE, { clips: served('nnfnfn'), score: ON });
    await app.button('Score').click();
    await app.button('Ends only').click();
    await app.button('Pause').click();
    const position = page.getByRole('slider', { name: 'Position in the match' });
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('k');
    for (let second = 0; second < 4; second++) await page.keyboard.press('ArrowRight');
    await expect(position).toHaveAttribute('aria-valuenow', /^2[4-6]$/);
  });
});

test('a figure of the statistics opens its rallies, and Score puts the picture first', async ({
  app,
  page,
}) => {
  const clips = served('nnfnfn');
  clips[2] = { ...clips[2]!, serve: { side: 'far', confidence: 0.7 } };
  await app.seed(SAMPLE, { clips, score: { ...ON, enabled: false } });
  await app.button('Statistics').click();
  await app.button('Set up the score').click();
  await app.button('Keep the score').click();

  // A phone on its side. A message there covers neither the picture nor the main button.
  await page.setViewportSize({ width: 844, height: 390 });
  await app.button('Flip to Away').click();
  await app.button('Undo').click();
  const boxOf = async (locator: Locator) =>
    (await locator.filter({ visible: true }).boundingBox())!;
  const message = await boxOf(page.getByRole('status').filter({ hasText: 'Undone' }));
  const picture = await boxOf(page.getByTestId('picture'));
  expect((picture.width * picture.height) / (844 * 390)).toBeGreaterThan(0.45);
  expect(message.x).toBeGreaterThanOrEqual(picture.x + picture.width);
  expect(message.y + message.height).toBeLessThan((await boxOf(app.button('Looks right'))).y);
  await expect(page.locator('meta[name=theme-color]').first()).toHaveAttribute(
    'content',
    PALETTES.dark.background,
  );

  await app.button('Statistics').click();
  await expect(app.text(/include 1 unchecked point.*1 rally has no winner yet/)).toBeVisible();
  await expect(app.button('Home won on serve: 33%, 1 of 3, 1 unchecked')).toBeVisible();
  await expect(app.button('Home won on receive: 100%, 2 of 2')).toBeVisible();
  await app.checkAccessibility();
  await page.setViewportSize(LAPTOP);
  await app.button('Away won on receive: 67%, 2 of 3, 1 unchecked').click();
  await expect(page.getByTestId('clip').filter({ visible: true })).toHaveCount(2);
  await expect(app.text('Away won on receive')).toBeVisible();
});

test('the export has the board burned in, and it changes as the rally ends', async ({ app }) => {
  const cut = { paddingBeforeMs: 0, paddingAfterMs: 400 };
  const clips = served('nn').map((clip, n) => ({ ...clip, leftOut: n > 0 }));
  await app.seed(SAMPLE, { ...cut, clips, score: ON });
  await app.button('Export').click();
  await app.button('Export MP4').click();
  await expect(app.button('Share')).toBeVisible(LONG);

  // Team A's points lie in this light cell of the 960x540 picture.
  const cell = (frame: Uint8Array) =>
    Array.from({ length: 30 }, (_, row) => [
      ...frame.subarray((24 + row) * 960 + 153, (24 + row) * 960 + 191),
    ]).flat();
  const cells = readLuma(await app.disk.lastSaved(), { width: 960, height: 540 }).map(cell);
  const changes = cells.flatMap((now, n) =>
    n && now.filter((value, at) => Math.abs(value - cells[n - 1]![at]!) > 100).length > 30 ? n : [],
  );
  expect(cells[0]!.filter((value) => value > 220).length).toBeGreaterThan(cells[0]!.length / 2);
  expect(changes).toEqual([50]);
});
