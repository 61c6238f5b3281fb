import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { NO_SCORE } from '../src/core/score/state';
import { parseTime } from '../src/core/parse-time';
import { ffprobe, readFrameNumbers } from '../test/support/ffmpeg';
import {
  detected,
  expect,
  framesIn,
  LONG,
  numbered,
  scratch,
  SLOW,
  stallingAt,
  test,
} from './support';

test('checks 6 and 11: the reel holds nothing of an ignored range, and is shared', async ({
  app,
  page,
}) => {
  const clips = [detected('c1', 295, 305), detected('c2', 400, 410), detected('c3', 475, 485)];
  await app.seed(numbered('match.mp4', 500, { sound: 'sine=sample_rate=8000' }), { clips });
  await app.button('More').click();
  await app.button(/^Change the game range/).click();
  await app.button('Add ignored section').click();
  await app.seek(300);
  await app.button('Mark start').click();
  await app.seek(480);
  await app.button('Mark end').click();
  await app.button('Ignore this section').click();
  await expect(app.button('Stop ignoring 5:00 to 8:00')).toBeVisible();

  // At once, to show that what the screen lists is stored.
  await page.reload();
  await app.project('Test match').click();
  await app.button('Export').click();
  await app.checkAccessibility();
  const reel = await app.exportReel();
  expect(readFrameNumbers(reel)).toEqual(framesIn([293, 300], [480, 488]));
  expect(ffprobe(reel).streams.map((stream) => stream.codec_name)).toEqual(
    expect.arrayContaining(['h264', 'aac']),
  );

  await app.checkAccessibility();
  await app.button('Share').click();
  await expect
    .poll(() => app.disk.shared())
    .toEqual([{ name: 'Test match reel.mp4', type: 'video/mp4', size: statSync(reel).size }]);
  await page.reload();
  await expect(app.project('Test match')).toContainText('Exported');
});

test('check 10: the edit list has the times of Preview, and can be imported', async ({
  app,
  page,
}) => {
  await app.seed(numbered('match.mp4', 90), {
    clips: [detected('c1', 10.2, 20), detected('c2', 50, 61.4)],
  });
  await app.button('Preview').click();
  await expect(page.getByTestId('stop')).toHaveCount(2);
  const shown = (await page.getByTestId('stop').allInnerTexts()).map((text) => {
    const startMs = parseTime(/From (\S+) in/.exec(text)![1]!);
    return { startMs, endMs: startMs + parseTime(/([\d.]+) s\b/.exec(text)![1]!) };
  });
  await app.button('Export').click();
  const list = JSON.parse(
    readFileSync(await app.saveDocument(app.button(/^Save edit list/)), 'utf8'),
  );
  expect(list.segments).toMatchObject(shown.sort((a, b) => a.startMs - b.startMs));
  expect(list).toMatchObject({ version: 1, source: { name: 'match.mp4', durationMs: 90_000 } });
  await expect(app.text(/^Exported today/)).toBeVisible();

  await app.button('For other tools').click();
  const saved = async (label: RegExp) =>
    readFileSync(await app.saveDocument(app.button(label)), 'utf8');
  expect((await saved(/^Spreadsheet/)).trim().split('\n')).toHaveLength(3);
  expect(await saved(/^OpenTimelineIO/)).toContain('match.mp4');
  expect(await saved(/^Final Cut/)).toContain('<fcpxml');
  await app.button(/^YouTube/).click();
  await expect(page.getByRole('alert')).toContainText('YouTube');

  const importing = async (change: object) => {
    writeFileSync(
      scratch('other.json'),
      JSON.stringify({ ...list, rallies: undefined, ...change }),
    );
    await app.choose(app.button(/^Import an edit list/), scratch('other.json'));
  };
  await importing({ source: { ...list.source, durationMs: 5_000_000 } });
  await expect(page.getByRole('alert')).toContainText('is for another recording');
  await importing({ segments: [] });
  await expect(app.button('Export MP4')).toBeDisabled();
  await app.button('Undo').click();
  await expect(app.button('Export MP4')).toBeEnabled();
  await importing({
    segments: [
      { startMs: 70_000, endMs: 73_000 },
      { startMs: 2000, endMs: 4000 },
    ],
  });
  await expect(app.text('The reel is now the 2 segments')).toBeVisible();
  await page.getByRole('switch', { name: 'Fast export' }).click();
  expect(readFrameNumbers(await app.exportReel())).toEqual(framesIn([2, 4], [70, 73]));
});

test('the reel takes the resolution and shape that were chosen', async ({ app, page }) => {
  const video = numbered('match.mp4', 3, { width: 1920, height: 1080, fps: 2 });
  await app.seed(video, { clips: [detected('c1', 1, 2)] });
  await app.button('Export').click();
  await page.getByRole('radio', { name: '720p' }).click();
  await expect(page.getByRole('switch', { name: 'Fast export' })).toBeDisabled();
  expect(ffprobe(await app.exportReel()).streams[0]).toMatchObject({ width: 1280, height: 720 });

  await app.button('More exports').click();
  await page.getByRole('radio', { name: 'Vertical' }).click();
  expect(ffprobe(await app.exportReel()).streams[0]).toMatchObject({ width: 608, height: 1080 });
});

test(
  'a cancelled export leaves a record and no file, and an interrupted one is begun again',
  SLOW,
  async ({ app }) => {
    await app.seed(numbered('match.mp4', 70, { sound: 'sine' }), {
      clips: [detected('c1', 2, 60)],
    });
    await app.button('Export').click();
    const fast = app.page.getByRole('switch', { name: 'Fast export' });
    await fast.click();
    await app.exportReel();
    await app.button('More exports').click();
    await fast.click();

    const secondHalf = await stallingAt(app.page, 30);
    const startExport = async () => {
      await secondHalf.hold();
      await app.button('Export MP4').click();
      await expect(app.text(/^[1-9]\d?%$/)).toBeVisible(LONG);
    };
    await app.disk.saveNextAs('Test match reel.mp4');
    await startExport();
    await app.button('Cancel').dblclick();
    await secondHalf.release();
    await expect(app.text(/^Cancelled today/)).toBeVisible();
    await expect(app.text('A later export was saved over it')).toBeVisible();
    await expect(app.text(/^Exported/)).toHaveCount(0);
    expect(await app.disk.list()).toEqual(['match.mp4']);

    await startExport();
    await app.button('Back').click();
    await expect(app.heading('Review')).toBeVisible();
    await app.button('Back').click();
    await expect(app.project('Test match')).toContainText(/Exporting \d+%/);
    await app.project('Test match').click();
    await expect(app.heading('Making your reel')).toBeVisible();
    const tab = await app.restart();
    await expect(tab.project('Test match')).toContainText('Exported', LONG);
    await tab.page.evaluate(() => system.saved.push('Test match reel.mp4'));
    expect(readFrameNumbers(await tab.disk.lastSaved())).toEqual(framesIn([0, 63]));
  },
);

test.describe('in a browser without file handles', () => {
  test.use({ dialogs: 'plain' });

  test('the recording is asked for again, space is checked, and the reel downloads', async ({
    app,
    page,
  }) => {
    const video = numbered('match.mp4', 40);
    await app.openProjectFile([video], { clips: [detected('c1', 12, 27)] });
    await app.choose(app.button('Choose the video'), video);
    await expect(app.heading('Review')).toBeVisible();

    await page.reload();
    await expect(app.project('Test match')).toContainText('In review');
    await app.project('Test match').click();
    await expect(app.heading('Choose the recording again')).toBeVisible();
    await app.choose(app.button('Choose the video'), video);
    await app.button('Export').click();

    // Chromium gives a made-up figure for its storage, whereas those browsers give the true one.
    const haveRoomFor = (bytes: number) =>
      page.evaluate((quota) => {
        navigator.storage.estimate = async () => ({ quota, usage: 0 });
      }, bytes);
    await haveRoomFor(1000);
    await app.button('Export MP4').click();
    await expect(page.getByRole('alert')).toContainText(/needs about .* of free space/);
    await expect(app.text(/^Failed today/)).toBeVisible();

    await haveRoomFor(100_000_000);
    const [download] = await Promise.all([
      page.waitForEvent('download', LONG),
      app.button('Export MP4').click(),
    ]);
    expect(download.suggestedFilename()).toBe('Test match reel.mp4');
    expect(readFrameNumbers(await download.path())).toEqual(framesIn([10, 30]));
  });
});

test('Export tells what the reel will lack, and asks before drawing boxes for a name', async ({
  app,
  page,
}) => {
  const sound = { sound: 'sine', outputArgs: ['-c:a', 'adpcm_ima_qt'] };
  const added = [{ id: 'e1', timeMs: 3000, kind: 'point', side: 'A' }] as const;
  // No font has the letters of this unassigned plane.
  const teams = ['Owls \u{50000}', 'Away'] as const;
  await app.seed(numbered('match.mov', 6, sound), {
    clips: [detected('c1', 2, 3)],
    score: { ...NO_SCORE, enabled: true, teams, added },
  });
  await app.button('Export').click();
  await expect(app.text(/can only be silent.*volleyreel convert/)).toBeVisible();
  await page.getByRole('switch', { name: 'Mute' }).click();
  await app.button('Export MP4').click();
  await expect(page.getByRole('dialog')).toContainText('Owls');
  await app.checkAccessibility();
  await app.button('Export without the score').click();
  await expect(app.heading('Your reel is ready')).toBeVisible(LONG);
});
