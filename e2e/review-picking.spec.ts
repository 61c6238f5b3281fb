import type { Locator, Page } from '@playwright/test';
import type { Clip } from '../src/core/project';
import { NO_SCORE } from '../src/core/score/state';
import { frameShown } from './review-frames';
import { clipRow, numberedMatch, pressKeys, selectedRow, shown } from './review-steps';
import { detected, expect, LAPTOP, PHONE, test } from './support';

/** Rallies of a second, five seconds apart, served from the near (n) or the far (f) end. */
const served = (ends: string): Clip[] =>
  [...ends].map((end, n) =>
    detected(`c${n + 1}`, 5 * n + 2, 5 * n + 3, {
      serve: { side: end === 'n' ? 'near' : 'far', confidence: 0.95 },
    }),
  );
const BARE = { paddingBeforeMs: 0, paddingAfterMs: 0, mergeGapMs: 0 };

const boxOf = async (what: Locator) => (await what.boundingBox())!;

/** The rows that can be seen whole, between the list's heading and the buttons under it. */
async function wholeRows(page: Page, under: Locator): Promise<number> {
  const heading = await boxOf(page.getByRole('button', { name: 'Filter', exact: true }));
  const foot = await boxOf(under);
  const rows = await Promise.all((await shown(page, 'clip').all()).map(boxOf));
  return rows.filter(({ y, height }) => y >= heading.y + heading.height - 1 && y + height <= foot.y)
    .length;
}

test('the picture comes first at every size, and no message covers it', async ({ app, page }) => {
  await app.seed(numberedMatch(), {
    clips: served('nf'.repeat(10)),
    quality: { grade: 'poor', causes: ['cameraMoving'] },
    analysed: { spans: [{ startMs: 0, endMs: 110_000 }], court: null },
  });
  const picture = shown(page, 'picture');
  const sizes = [
    { size: { width: 360, height: 640 }, rows: 4 },
    { size: PHONE, rows: 7 },
    { size: { width: 844, height: 390 }, rows: 5 },
    { size: LAPTOP, rows: 12 },
    { size: { width: 1440, height: 900 }, rows: 14 },
  ];
  for (const { size, rows } of sizes) {
    await page.setViewportSize(size);
    const upright = size.height > size.width;
    const share = async () => {
      const { width, height } = await boxOf(picture);
      return upright ? width / size.width : (width * height) / (size.width * size.height);
    };
    await expect.poll(share).toBeGreaterThanOrEqual(upright ? 0.999 : 0.45);
    await expect(picture).toBeInViewport({ ratio: 0.999 });
    await expect
      .poll(() => wholeRows(page, app.button(upright ? 'Star' : 'Score')))
      .toBeGreaterThanOrEqual(rows);
    const ways = ['Star', 'Share this rally', 'Watch in full screen', 'Score', 'Statistics'];
    for (const name of [...ways, 'Best minutes', 'Preview', 'Export', 'Rallies may be missing']) {
      await expect(app.button(name)).toBeInViewport({ ratio: 0.99 });
    }

    await pressKeys(page, 'f', 'Control+z');
    const [a, b] = [await boxOf(picture), await boxOf(page.getByRole('status'))];
    const apart = b.y >= a.y + a.height || b.x >= a.x + a.width || b.x + b.width <= a.x;
    expect(apart, 'the message is clear of the picture').toBe(true);
  }
});

test('rallies are tagged, filtered from our side, and played one after another', async ({
  app,
  page,
}) => {
  // Home is near, so it wins rallies 1, 5, 6 and 9.
  await app.seed(numberedMatch(), {
    ...BARE,
    clips: served('nnfffnnffn'),
    score: { ...NO_SCORE, enabled: true, nearTeam: 'A', overlayEnabled: false },
  });
  const chip = (name: string) => page.getByRole('checkbox', { name, exact: true });
  await expect(clipRow(page, 3)).toContainText('1–2Away won');
  await expect(clipRow(page, 3).locator('img')).toBeAttached();

  await app.button('Star rally 2').click();
  await app.button('Tag').click();
  await chip('Kill').click();
  await app.button('Add a note').click();
  await page.getByRole('textbox').fill('Quick <b>set</b>');
  await app.button('Close').click();
  await expect(clipRow(page, 1)).toContainText('Kill');
  await expect(clipRow(page, 1).getByRole('img', { name: 'Has a note' })).toBeVisible();

  await app.button('Filter').click();
  await chip('Starred').click();
  await expect(shown(page, 'clip')).toHaveText([/^21–1Away won/]);
  await app.button('Clear the filter: Starred, 1 rally').click();
  await chip('Serving').click();
  await expect(
    app.button(/^Clear the filter: Serving, 5 rallies, 1 point unchecked/),
  ).toBeVisible();
  await chip('Lost on receive').click();
  await expect(app.button('Clear the filter: Lost on receive, 3 rallies')).toBeVisible();
  await page.getByRole('radio', { name: 'Away' }).click();
  await expect(app.button('Clear the filter: Lost on receive, 2 rallies')).toBeVisible();
  await app.checkAccessibility();
  await page.getByRole('radio', { name: 'Home' }).click();
  await app.button('Filter').click();

  // Rallies 3, 4 and 8 play with no tap between them, and it stops on the last frame of the last.
  await clipRow(page, 3).getByRole('button').first().click();
  await expect(selectedRow(page)).toContainText('3–5');
  await expect(app.button('Play')).toBeVisible();
  await expect.poll(() => frameShown(page)).toBe(38 * 30 - 1);
  await app.button(/^Clear the filter/).click();
  await expect(shown(page, 'total')).toHaveText('Reel 0:10');

  await app.button('Share this rally').click();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect
    .poll(async () => (await boxOf(shown(page, 'picture').first())).x)
    .toBeGreaterThan(200);
  await expect(app.heading('Share rally 8')).toBeVisible();
});
