import type { Page } from '@playwright/test';
import { readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { readDetectionReport } from '../src/core/formats/detection-report';
import { damageFrames } from '../test/support/damage';
import { ffmpeg } from '../test/support/ffmpeg';
import { expect, LONG, numbered, SAMPLE, scratch, SLOW, stallingAt, test } from './support';

/** When each whole chunk in the feature cache was written, by name. */
const cachedChunks = (page: Page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const chunks: Record<string, number> = {};
    for await (const entry of (
      await root.getDirectoryHandle('features', { create: true })
    ).values()) {
      const file = await (entry as FileSystemFileHandle).getFile().catch(() => null);
      if (file?.size && file.name.endsWith('.features')) chunks[file.name] = file.lastModified;
    }
    return chunks;
  });

/**
 * The sample played again and again for 21 minutes. Its sound runs throughout, but its picture
 * moves only for the first rally of three plays: early, midway and last. Elsewhere one frame is
 * held, which is analysed at a tenth of the cost.
 */
function longMatch(): string {
  const playS = 115;
  const stretches = [
    { movesS: 2, lastsS: playS },
    { movesS: 20, lastsS: 4 * playS },
    { movesS: 20, lastsS: 5 * playS },
    { movesS: 20, lastsS: 108 },
    { movesS: 4, lastsS: 4 },
  ].map(
    ({ movesS, lastsS }) => `file '${resolve(SAMPLE)}'\noutpoint ${movesS}\nduration ${lastsS}`,
  );
  const [list, path] = [scratch('stretches.txt'), scratch('match.mp4')];
  writeFileSync(list, stretches.join('\n'));
  ffmpeg([
    ...['-f', 'concat', '-safe', '0', '-i', list, '-stream_loop', '10', '-i', SAMPLE],
    ...['-map', '0:v', '-map', '1:a', '-t', '1260', '-c', 'copy', path],
  ]);
  return path;
}

test('checks 2 and 9: all 20 minutes of a match are analysed offline, once, and reviewed meanwhile', async ({
  app,
  page,
}) => {
  await app.createProject('Final', longMatch());

  await app.seek(60);
  await app.button('Mark start').click();
  await app.seek(110);
  await app.button('Mark end').click();
  await expect(page.getByRole('alert')).toContainText('at least 60 seconds');
  await app.button('Ten seconds on').click();
  await page.keyboard.press('o');
  await expect(app.button('Go to the end, 2:00')).toBeVisible();
  await page.getByRole('slider', { name: 'Position in the recording' }).press('End');
  await app.button('Mark end').click();
  await expect(app.button('Go to the end, 21:00')).toBeVisible();

  // The first rally is starred while most of the match is still to be read.
  const fifthMinute = await stallingAt(page, 275);
  await fifthMinute.hold();
  await app.button('Analyse').click();
  await expect(page.getByRole('progressbar')).toHaveCount(3);
  await app.button(/^Review \d+ rall(y|ies) now$/).click(LONG);
  const clipAt = (start: RegExp) => page.getByTestId('clip').filter({ hasText: start });
  await expect(app.button(/^Finding rallies, \d+%/)).toBeVisible();
  await app.button('Star rally 1').click();
  await expect(clipAt(/9:3\d ·/)).toHaveCount(0);
  await fifthMinute.release();

  await expect(app.text(/^“Final” is analysed/)).toBeVisible(LONG);
  await expect(app.heading('Review')).toBeVisible();
  await app.button('Undo').click();
  await expect(app.text(/^Undone: Starring the clip/)).toBeVisible();
  await expect(app.button('Undo')).toBeDisabled();
  for (const start of [/1:5\d ·/, /9:3\d ·/, /19:1\d ·/])
    await expect(clipAt(start)).toHaveCount(1);
  const clips = (await page.getByTestId('clip').allTextContents()).sort();
  const chunks = await cachedChunks(page);
  expect(Object.keys(chunks).length, 'a chunk for each half minute').toBeGreaterThanOrEqual(40);

  const tab = await app.restart();
  await tab.page.evaluate(() => {
    const seen = (): void => {
      if (document.querySelector('[role=progressbar]')) console.error('Analysis was shown.');
    };
    new MutationObserver(seen).observe(document.body, { childList: true, subtree: true });
  });
  await tab.project('Final').click();
  await expect(tab.heading('Review')).toBeVisible();
  await expect
    .poll(async () => (await tab.page.getByTestId('clip').allTextContents()).sort())
    .toEqual(clips);

  await tab.page.reload();
  await tab.project('Final').click();
  await tab.button('More').click();
  await tab.button(/^Change the game range/).click();
  await tab.button('Draw my court').click();
  const picture = (await tab.page.getByTestId('court-frame').boundingBox())!;
  await tab.page.mouse.move(picture.x + 10, picture.y + 10);
  await tab.page.mouse.down();
  await tab.page.mouse.move(picture.x + picture.width - 10, picture.y + picture.height, {
    steps: 4,
  });
  await tab.page.mouse.up();
  await tab.checkAccessibility();
  await tab.button('Done').click();
  await expect(tab.button('Change my court')).toBeVisible();
  await tab.button('Analyse').click();
  await expect(tab.heading('Review')).toBeVisible(LONG);
  expect(await cachedChunks(tab.page), 'a new court decodes nothing').toEqual(chunks);

  await tab.button('Export').click();
  await tab.button('For other tools').click();
  await tab.button(/^Save a detection report/).click();
  const report = readFileSync(await tab.saveDocument(tab.button('Save the report')));
  expect(readDetectionReport('report', report).rallies.length).toBeGreaterThanOrEqual(3);
  expect(report.toString('latin1')).not.toMatch(/Final|match\.mp4/);
  await tab.button('Back').click();

  await tab.button('Back').click();
  await tab.page.getByRole('tab', { name: 'Settings' }).click();
  await tab.button(/^Clear analysis cache \([1-9][\d.]* MB\)/).click();
  await expect(tab.button('Clear analysis cache (0 kB)')).toBeDisabled();
  expect(await cachedChunks(tab.page)).toEqual({});
});

test(
  'analysis can be cancelled, resumes after a crash, and says what it could not find',
  SLOW,
  async ({ app, page }) => {
    const stills = { fps: 1, filter: 'lutyuv=y=128', videoArgs: ['-g', '1'] };
    const whole = numbered('whole.mp4', 60, stills);
    await app.createProject(
      'Empty hall',
      damageFrames(whole, scratch('hall.mp4'), { startMs: 42_000, endMs: 48_000 }, 'wiped'),
    );

    // The second of the two chunks cannot be finished while it is held.
    const secondChunk = await stallingAt(page, 35);
    await secondChunk.hold();
    await app.button('Analyse').dblclick();
    await app.button('Cancel').dblclick();
    await secondChunk.release();
    await app.button('Back').click();
    await expect(app.project('Empty hall')).toContainText('Draft');

    await secondChunk.hold();
    await app.project('Empty hall').click();
    await app.button('Analyse').click();
    const firstChunk = async () => Object.keys(await cachedChunks(page)).length;
    await expect.poll(firstChunk, LONG).toBe(1);
    const before = await cachedChunks(page);
    const tab = await app.restart();

    // It carries on by itself, and what it has to tell waits until the project is opened.
    await expect(tab.project('Empty hall')).toContainText('In review', LONG);
    await tab.project('Empty hall').click();
    await expect(tab.heading('No rallies found')).toBeVisible();
    await expect(tab.text(/damaged at 0:4\d\.\d.+0:4\d\.\d/)).toBeVisible();
    await tab.checkAccessibility();
    const after = await cachedChunks(tab.page);
    expect(Object.keys(after)).toHaveLength(2);
    expect(after).toMatchObject(before);
  },
);
