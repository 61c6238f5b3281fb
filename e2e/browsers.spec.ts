import { type Locator, type Page } from '@playwright/test';
import { ffmpeg, ffprobe, readFrameNumbers, readLuma } from '../test/support/ffmpeg';
import { App, detected, expect, framesIn, LONG, numbered, scratch } from './support';
import * as ability from './support/lacking';
import { downloadsOf, levelsOf } from './support/reels';

const { test } = ability;

const RALLIES = {
  clips: [detected('c1', 1, 3), detected('c2', 5, 7)],
  paddingBeforeMs: 0,
  paddingAfterMs: 0,
  mergeGapMs: 0,
};

const role = (page: Page, kind: 'switch' | 'tab' | 'radio', name: string | RegExp): Locator =>
  page.getByRole(kind, { name, exact: true });

const withSound = (): string => numbered('match.mp4', 8, { sound: 'sine' });

/** Of the files in a folder of the app's own storage. */
const sizesIn = (page: Page, name: string): Promise<number[]> =>
  page.evaluate(async (name) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(name);
    const files = (await Array.fromAsync(folder.values())) as FileSystemFileHandle[];
    return Promise.all(files.map(async (file) => (await file.getFile()).size));
  }, name);

async function seed(app: App, video: string): Promise<void> {
  await app.openProjectFile([video], RALLIES);
  await app.choose(app.button('Choose the video'), video);
}

function expectReel(path: string, ...spans: [number, number][]): void {
  const frames = framesIn(...spans);
  expect(readFrameNumbers(path).slice(-frames.length)).toEqual(frames);
  // The tone's level is 0.088.
  const heard = levelsOf(path).filter((level) => level > 0.07);
  expect(heard.length).toBeGreaterThanOrEqual(2 * spans.length - 1);
}

test('without what Safari lacks, every kind of export is whole and has its sound', async ({
  takeAway,
  page,
}) => {
  await takeAway(
    ability.handlesThatCanBePosted,
    ability.writableStreams,
    ability.pickers,
    ability.audioEncoder,
    ability.chromiumsName,
    ability.politeRefusals,
  );
  const [video, nextDownload] = [withSound(), downloadsOf(page)];
  const app = new App(page, scratch('files'));
  await app.open();
  await seed(app, video);
  // As on GitHub Pages, which cannot send the headers for it.
  expect(await page.evaluate(() => typeof SharedArrayBuffer)).toBe('undefined');

  await test.step('the queue after a restart', async () => {
    await app.button('Export').click();
    await page.evaluate(
      () => void navigator.locks.request('held encoding', () => new Promise(() => undefined)),
    );
    await app.button('Export MP4').click();
    await expect.poll(() => sizesIn(page, 'reels')).toHaveLength(1);
    page.on('dialog', (question) => question.accept());
    await page.reload();
    await app.choose(app.button('Choose the videos'), video);
    expectReel(await nextDownload(), [1, 3], [5, 7]);
  });

  await test.step('a saved reel, which plays and can be downloaded again', async () => {
    await role(page, 'tab', 'Reels').click();
    await app.button('New reel').click();
    await app.button('Add all 2').click();
    await app.button('Export MP4').click();
    await nextDownload();
    const player = page.getByTestId('finished-reel').locator('video');
    await expect
      .poll(() => player.evaluate((it: HTMLVideoElement) => it.currentTime))
      .toBeGreaterThan(0);
    await app.button('Save').click();
    expectReel(await nextDownload(), [1, 3], [5, 7]);
    await app.button('Done').click();
  });

  await test.step('one clip', async () => {
    await role(page, 'tab', 'Projects').click();
    await app.project('Test match').click();
    await app.button('More exports').click();
    await app.button('Back').click();
    await page.getByTestId('clip').last().click();
    await app.button(/^Share/).click();
    await app.button('Save').click(LONG);
    expectReel(await nextDownload(), [5, 7]);
    await app.button('Close').click();
  });

  await test.step('a file each', async () => {
    await app.button('Export').click();
    await role(page, 'switch', 'A file for each rally').click();
    await app.button('Export MP4').click();
    expectReel(await nextDownload(), [1, 3]);
    expectReel(await nextDownload(), [5, 7]);
  });

  await test.step('an analysis, which is cached', async () => {
    await app.button('Done').click();
    await app.button('New project').click();
    await app.choose(app.button('Choose a video'), numbered('other.mp4', 60, { fps: '1/5' }));
    await app.button('Continue').click();
    await app.button('Analyse').click();
    await expect(app.heading('No rallies found')).toBeVisible(LONG);
    const sizes = await sizesIn(page, 'features');
    expect(sizes.length).toBeGreaterThan(0);
    expect(sizes).not.toContain(0);
  });
});

test('on Android, hardware that crops or refuses a size still gives the whole picture', async ({
  takeAway,
  page,
}) => {
  await takeAway(ability.computersName, ability.softwareEncoder, () => {
    Reflect.deleteProperty(globalThis, 'showOpenFilePicker');
    const share = () => Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
    Object.assign(navigator, { canShare: () => true, share });
  });
  const [video, nextDownload] = [withSound(), downloadsOf(page)];
  const app = new App(page, scratch('files'));
  await app.open();
  await seed(app, video);
  await app.button('Export').click();
  await app.button('Export MP4').click();

  const reel = await nextDownload();
  const size = { width: 160, height: 90 };
  expect(ffprobe(reel).streams[0]).toMatchObject(size);
  expectReel(reel, [1, 3], [5, 7]);
  const [made, filmed] = [readLuma(reel, size)[0]!, readLuma(video, size)[5]!];
  const error = made.reduce((sum, value, n) => sum + Math.abs(value - filmed[n]!), 0);
  expect(error / made.length).toBeLessThan(3);
  await app.button('Share').click();
  await expect(app.text(/will not share so large a file/)).toBeVisible();
  await app.button('Dismiss').click();

  await app.button('More exports').click();
  await role(page, 'radio', /Vertical/).click();
  await app.button('Export MP4').click();
  const upright = await nextDownload();
  const facts = await app.text(/ · \d+ × \d+$/).innerText();
  const { width, height } = ffprobe(upright).streams[0]!;
  expect(facts).toContain(`${width} × ${height}`);
  expect(width! % 16).toBeGreaterThan(0);
  expect(width).toBeLessThan(height!);
  ffmpeg(['-xerror', '-i', upright, '-f', 'null', '-']);
});

test('a browser that cannot do the job says so at the start, and never makes a silent reel', async ({
  takeAway,
  page,
}) => {
  const app = new App(page, scratch('files'));
  const expectWarning = async (words: string): Promise<void> => {
    await page.goto('./');
    await expect(page.getByRole('dialog')).toContainText(words);
    await expect(page.getByRole('dialog')).toContainText(
      'Safari 26 or later. On Android, use Chrome',
    );
  };

  await takeAway(ability.pickers, ability.videoEncoder, ability.workingAudioDecoder);
  await expectWarning('can find rallies, but it cannot write a reel');
  await app.button('Look around anyway').click();
  const video = withSound();
  await seed(app, video);
  await app.button('Export').click();
  await app.button('Export MP4').click();
  await expect(page.getByRole('alert')).toContainText('so the reel would be silent');

  await takeAway(ability.audioDecoder);
  await expectWarning('cannot decode sound');
  await app.button('Look around anyway').click();
  await app.button('New project').click();
  await app.choose(app.button('Choose a video'), video);
  await expect(app.text('cannot use a recording that has any')).toBeVisible();

  await takeAway(ability.videoDecoder);
  await expectWarning('cannot decode video');
});
