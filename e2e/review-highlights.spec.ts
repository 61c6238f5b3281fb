import { ffmpeg } from '../test/support/ffmpeg';
import { clipRow, pressKeys, shown, times } from './review-steps';
import { detected, expect, LONG, SAMPLE, test } from './support';

/** The first picture in a file, or in `bytes`, as a few pixels of grey. */
const greyOf = (input: string[], filter: string, bytes?: Uint8Array): Buffer =>
  ffmpeg(
    [
      ...input,
      '-vf',
      `${filter}scale=18:32:flags=area,format=gray`,
      '-frames:v',
      '1',
      '-f',
      'rawvideo',
      '-',
    ],
    bytes,
  );

const distance = (a: Buffer, b: Buffer): number =>
  a.reduce((sum, value, n) => sum + Math.abs(value - b[n]!), 0) / a.length;

test('the best minute says why, and its vertical preview is the export', async ({ app, page }) => {
  // The sample's first four rallies, with padding that makes them too long for one minute.
  await app.seed(SAMPLE, {
    gameEndMs: 80_000,
    paddingBeforeMs: 4000,
    paddingAfterMs: 4000,
    mergeGapMs: 0,
    clips: [
      detected('c1', 6, 17),
      detected('c2', 27, 33),
      detected('c3', 45, 55),
      detected('c4', 70, 76, { starred: true }),
    ],
  });
  await expect(shown(page, 'total')).toHaveText('1:55 to 1:05');
  await app.button('More').click();
  await app.button(/^Best minutes/).click();
  const chosen = page.getByRole('list', { name: 'Chosen rallies' }).getByRole('listitem');
  await expect(chosen).toHaveText(
    [/^0:06.*long rally/i, /^0:45.*long rally/i, /^1:10Starred/],
    LONG,
  );
  await app.checkAccessibility();
  // The second tap would land on Review's own buttons, once the dialog has closed.
  await app.button('Keep 3 rallies, 0:51').dblclick();
  await expect(clipRow(page, 2)).toContainText('Not in the best minutes');
  await expect(shown(page, 'total')).toHaveText('1:55 to 0:51');
  await pressKeys(page, 'Control+z');
  await expect(shown(page, 'total')).toHaveText('1:55 to 1:05');

  // One rally is enough to export.
  await pressKeys(page, 'ArrowDown', 'x', 'ArrowDown', 'x', 'ArrowDown', 'x');
  await app.button('Preview').click();
  await app.button('Pause').click();
  await page.getByRole('radio', { name: 'Vertical' }).click();
  const picture = shown(page, 'picture');
  await expect.poll(async () => (await picture.boundingBox())!.width, LONG).toBeLessThan(300);
  await expect(app.button('Dismiss')).toBeHidden();
  await page.getByRole('slider', { name: 'Position in the reel' }).press('Home');
  await pressKeys(page, ...times(5, 'ArrowRight'));
  await expect(shown(page, 'playhead-time')).toHaveText('0:05.00');
  await page.waitForFunction(() =>
    [...document.querySelectorAll('video')].every((v) => !v.seeking),
  );
  const previewed = greyOf(['-i', '-'], '', await picture.screenshot());

  await app.button('Export').click();
  const exported = greyOf(['-ss', '5', '-i', await app.exportReel()], '');
  const centred = greyOf(['-ss', '7', '-i', SAMPLE], 'crop=ih*9/16:ih,');
  expect(distance(previewed, exported)).toBeLessThan(distance(centred, exported) / 3);
});
