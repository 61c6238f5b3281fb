import type { Locator, Page } from '@playwright/test';
import { statSync } from 'node:fs';
import type { Clip } from '../src/core/project';
import { NO_SCORE } from '../src/core/score/state';
import type { Tag } from '../src/core/tags';
import { ffprobe, readFrameNumbers, readLuma, type VideoOptions } from '../test/support/ffmpeg';
import { shown } from './review-steps';
import { detected, expect, framesIn, LONG, numbered, test, type App } from './support';

const MAYA: Tag = { kind: 'player', name: 'Maya', number: '12' };
const ZOE: Tag = { kind: 'player', name: 'Zoë', number: '7' };
const NO_PADDING = { paddingBeforeMs: 0, paddingAfterMs: 0, mergeGapMs: 0 };

/** Counts the taps of a journey, as the page receives them. */
async function countTaps(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    addEventListener('pointerdown', () => taps.count++, { capture: true });
    return taps;
  });
  return () => counter.evaluate(({ count }) => count);
}

/** A minute whose frames are numbered on from `fromS`, so that each tells its match too. */
const recording = (name: string, fromS: number, options?: VideoOptions): string =>
  numbered(name, fromS + 60, { filter: `trim=start=${fromS},setpts=PTS-STARTPTS`, ...options });

const role = (page: Page, kind: 'checkbox' | 'switch' | 'tab' | 'radio', name: string): Locator =>
  page.getByRole(kind, { name, exact: true });

async function seedMatch(app: App, video: string, name: string, clips: Clip[]): Promise<void> {
  await app.seed(video, { name, clips, createdAt: Date.now(), ...NO_PADDING });
  await app.button('Back').click();
}

test('a parent gets 90 seconds of one player from three matches, and comes back to them', async ({
  app,
  page,
}) => {
  const hers = (id: string, startS: number, endS: number, starred = false): Clip =>
    detected(id, startS, endS, { tags: [MAYA], starred });
  await seedMatch(app, recording('first.mp4', 0), 'Pool play', [
    hers('c1', 2, 17),
    detected('c2', 20, 35, { tags: [ZOE], starred: true }),
    hers('c3', 40, 54),
  ]);
  await seedMatch(app, recording('second.mp4', 100, { width: 320, height: 180 }), 'Semi-final', [
    hers('c1', 5, 21),
    hers('c2', 25, 29),
    hers('c3', 35, 52),
  ]);
  await seedMatch(app, recording('third.mp4', 200, { sound: 'sine' }), 'Final', [
    hers('c1', 3, 23),
    hers('c2', 30, 35, true),
    hers('c3', 45, 52),
  ]);

  const taps = await countTaps(page);
  await role(page, 'tab', 'Reels').click();
  await app.button('New reel').click();
  await role(page, 'checkbox', 'Maya, 12').click();
  await app.button('Add all 8').click();
  await app.button('Length').click();
  await app.button('1:30').click();
  await expect(shown(page, 'reel-length')).toHaveText('1:30');
  await role(page, 'tab', 'Options').click();
  await role(page, 'switch', 'Small, for chat').click();
  await expect(shown(page, 'card')).toHaveAccessibleName('12. Maya');
  const reel = await app.exportReel();
  await app.button('Share').click();
  expect(await taps()).toBeLessThanOrEqual(10);

  // The card, and then her starred rally and her longest, as they were played.
  const rallies = framesIn([2, 17], [40, 54], [105, 121], [135, 152], [203, 223], [230, 235]);
  const frames = readFrameNumbers(reel);
  expect(frames.slice(-rallies.length)).toEqual(rallies);
  expect(Number(ffprobe(reel).streams[0]!.duration)).toBeCloseTo(90, 0);
  const cards = readLuma(reel, { width: 160, height: 90 }).slice(0, -rallies.length);
  expect(cards.length).toBeGreaterThan(0);
  for (const card of cards) {
    // A recording's top line has light bars. The card's is plain, with its words further down.
    expect(Math.max(...card.subarray(0, 160))).toBeLessThan(80);
    expect(Math.max(...card)).toBeGreaterThan(160);
  }
  await expect
    .poll(() => app.disk.shared())
    .toEqual([{ name: 'Maya, 12.mp4', type: 'video/mp4', size: statSync(reel).size }]);
  const video = shown(page, 'finished-reel').locator('video');
  await expect
    .poll(() => video.evaluate((it: HTMLVideoElement) => it.currentTime))
    .toBeGreaterThan(0);

  // She drags the last match's rallies into another order, and loses the other two matches.
  await app.button('More exports').click();
  await app.button('Order').click();
  await app.button(/^Best first/).click();
  await app.button('Dismiss').click();
  const handle = app.button('Move or remove: Rally 1 of Final');
  const { x, y, height } = (await handle.boundingBox())!;
  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(x + 20, y - height / 2, { steps: 6 });
  await page.mouse.up();
  await expect(shown(page, 'stop').first()).toContainText('Rally 1');
  await app.checkAccessibility();
  await app.button('Back').click();
  await role(page, 'tab', 'Projects').click();
  await app.button('More for Pool play').click();
  await app.button('Delete').click();
  await app.button('Delete project').click();
  await expect(app.project('Pool play')).toHaveCount(0);
  await app.disk.remove('second.mp4');

  await page.reload();
  await role(page, 'tab', 'Reels').click();
  await app.project('Maya, 12').click();
  await expect(app.text('The recording of “Semi-final” is missing')).toBeVisible();
  await expect(app.text('The project “Pool play” has been deleted')).toBeVisible();
  await role(page, 'tab', 'Options').click();
  await expect(role(page, 'switch', 'Small, for chat')).toBeChecked();
  await role(page, 'switch', 'Title card').click();
  await role(page, 'switch', 'Mute').click();
  const rest = await app.exportReel();
  expect(readFrameNumbers(rest)).toEqual(framesIn([203, 223], [230, 235]));
  expect(ffprobe(rest).streams).toHaveLength(1);
});

test('a coach gets the rallies lost on receive in four taps, and sends one clip in two', async ({
  app,
  page,
}) => {
  // Our team is near. It receives, and loses, the second, third and sixth rally.
  const clips = [...'nfffnff'].map((end, n) =>
    detected(`c${n + 1}`, 8 * n + 2, 8 * n + 4, {
      serve: { side: end === 'n' ? 'near' : 'far', confidence: 0.95 },
    }),
  );
  const calls = [{ clipId: 'c7', timeMs: 52_000, side: 'A', keepsTime: false }] as const;
  await app.seed(numbered('match.mp4', 60), {
    clips,
    score: { ...NO_SCORE, enabled: true, overlayEnabled: false, nearTeam: 'A', calls },
    ...NO_PADDING,
  });

  let taps = await countTaps(page);
  await app.button('Filter').click();
  await role(page, 'checkbox', 'Lost on receive').click();
  await app.button('Export').click();
  const reel = await app.exportReel();
  expect(await taps()).toBeLessThanOrEqual(4);
  expect(readFrameNumbers(reel)).toEqual(framesIn([10, 12], [18, 20], [42, 44]));
  expect(reel).toMatch(/Test match Lost on receive\.mp4$/);

  // The same rallies less one, as a file each, with one dialog.
  await page.evaluate(() => {
    const showDirectoryPicker = () => (system.saved.push('folder'), system.disk());
    Object.assign(globalThis, { showDirectoryPicker });
    system.saved = [];
  });
  await app.button('More exports').click();
  await role(page, 'switch', 'A file for each rally').click();
  await role(page, 'tab', 'Rallies').click();
  await role(page, 'checkbox', 'Rally 3 of Test match').click();
  await app.button('Export MP4').click();
  await expect(app.heading('Your clips are ready')).toBeVisible(LONG);
  expect(await page.evaluate(() => system.saved)).toEqual(['folder']);
  for (const [number, span] of [
    ['02', [10, 12]],
    ['06', [42, 44]],
  ] as const) {
    await page.evaluate((name) => system.saved.push(name), `Test match rally ${number}.mp4`);
    expect(readFrameNumbers(await app.disk.lastSaved())).toEqual(framesIn([...span]));
  }

  await app.button('Back').click();
  await shown(page, 'clip')
    .filter({ has: page.getByText('6', { exact: true }) })
    .click();
  // The stand-in for the share sheet puts what it is given on the disk, to be looked at.
  await page.evaluate(() => {
    navigator.share = async (data) => {
      const file = data?.files?.[0];
      const handle = await (await system.disk()).getFileHandle(file!.name, { create: true });
      await file!.stream().pipeTo(await handle.createWritable());
      system.saved.push(file!.name);
    };
  });
  taps = await countTaps(page);
  await app.button(/^Share/).click();
  await app.button('Send').click(LONG);
  await expect.poll(() => page.evaluate(() => system.saved.at(-1))).toBe('Test match rally 6.mp4');
  expect(await taps()).toBe(2);
  expect(readFrameNumbers(await app.disk.lastSaved())).toEqual(framesIn([42, 44]));

  // None of it was an edit.
  await app.button('Close').click();
  await expect(app.button('Undo')).toBeDisabled();
});
