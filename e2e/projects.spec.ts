import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { readFrameNumbers } from '../test/support/ffmpeg';
import {
  detected,
  expect,
  framesIn,
  numbered,
  scratch,
  SLOW,
  test,
  testInNewProfile,
} from './support';

testInNewProfile(
  'check 1: a fresh install has no projects, and offers a new one or the sample',
  async ({ app, page }) => {
    await expect(app.heading('No projects yet')).toBeVisible();
    await expect(app.button('New project')).toBeVisible();
    await app.checkAccessibility();

    await app.button('Try a sample match').click();
    await expect(app.text('Simulated · Sample match')).toBeVisible();
    await app.checkAccessibility();
    await page.goBack();
    await expect(app.project('Sample match')).toContainText(
      /Simulated recording.*Draft.*0 rallies/,
    );
    await page.emulateMedia({ colorScheme: 'dark' });
    await app.checkAccessibility();
  },
);

test('settings are kept, and a project can be renamed and deleted', async ({ app, page }) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('slider', { name: 'Padding before' }).press('End');
  await app.checkAccessibility();
  await page.reload();
  await app.createProject('Semi-final', numbered('match.mp4', 70));
  await app.button('Back').click();

  await app.project('Semi-final').click({ delay: 1000 });
  await app.button('Rename').click();
  const name = page.getByRole('textbox', { name: 'Project name' });
  await name.fill('x'.repeat(61));
  await expect(app.text('at most 60 characters')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await app.checkAccessibility();
  await name.fill('Final');
  await name.press('Enter');
  await expect(app.project('Final')).toContainText(/match\.mp4.*Draft.*Edited today.*1:10/);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('slider', { name: 'Padding before' })).toHaveAttribute(
    'aria-valuenow',
    '10000',
  );
  await page.getByRole('tab', { name: 'Projects' }).click();

  await app.project('Final').click();
  await expect(app.heading('Game range')).toBeVisible();
  await page.goBack();
  await app.button('More for Final').click();
  await app.button('Delete').dblclick();
  await expect(app.heading('Delete this project?')).toBeVisible();
  await app.button('Delete project').dblclick();
  await expect(app.heading('No projects yet')).toBeVisible();

  // The browser still has the deleted project's screen in its history.
  await page.goForward();
  await expect(page).not.toHaveURL(/GameRange/);
  await expect(app.heading('No projects yet')).toBeVisible();
  expect(await app.disk.list()).toEqual(['match.mp4']);
});

test('New project says why a file will not do, and puts several in order', async ({ app }) => {
  writeFileSync(scratch('notes.mp4'), 'Serve to the libero.');
  await app.button('New project').click();
  await app.disk.offer(scratch('notes.mp4'));
  await app.button('Choose a video').click();
  await expect(app.page.getByRole('alert')).toContainText('notes.mp4');

  // No browser decodes ProRes, while many decode HEVC.
  const proRes = ['-c:v', 'prores', '-pix_fmt', 'yuv422p10le'];
  await app.disk.offer(numbered('camera.mov', 1, { videoArgs: proRes }));
  await app.button('Choose a video').click();
  await expect(app.page.getByRole('alert')).toContainText(/cannot decode.*ProRes/i);

  await app.disk.offer(numbered('short.mp4', 20));
  await app.button('Choose a video').click();
  await expect(app.text('0:20 · 160 × 90 · 5 fps')).toBeVisible();
  await expect(app.text('needs at least 60 seconds')).toBeVisible();
  await expect(app.button('Continue')).toBeDisabled();
  await app.checkAccessibility();

  await app.button('Take out short.mp4').click();
  await app.disk.offer(
    numbered('part 10.mp4', 30),
    scratch('notes.mp4'),
    numbered('part 9.mp4', 40),
  );
  await app.button('Choose a video').click();
  await expect(app.page.getByRole('alert')).toContainText('notes.mp4');
  await expect(app.text(/^part \d+\.mp4$/)).toHaveText(['part 9.mp4', 'part 10.mp4']);
  await app.button('Move part 10.mp4 up').click();
  await app.button('Continue').click();
  await expect(app.button('Go to the end, 1:10')).toBeVisible();
  await app.button('Back').click();
  await expect(app.project('part 10')).toContainText('part 10.mp4 + 1 more');
});

test('check 12: a deleted recording shows as missing, and only a copy relinks', async ({ app }) => {
  const video = numbered('match.mp4', 70);
  await app.seed(video, { clips: [detected('c1', 10, 20)] });
  await app.disk.remove('match.mp4');
  const tab = await app.restart();
  await expect(tab.project('Test match')).toContainText('Source missing');
  await tab.project('Test match').click();
  await expect(tab.heading('Source missing')).toBeVisible();
  await tab.checkAccessibility();

  await tab.disk.offer(numbered('match.mp4', 71));
  await tab.button('Relink').click();
  await expect(tab.text("is not this project's recording")).toBeVisible();

  // The other video now lies under the old name, and must not pass for the recording.
  await tab.button('Back').click();
  await tab.project('Test match').click();
  await expect(tab.heading('Source missing')).toBeVisible();

  copyFileSync(numbered('match.mp4', 70), scratch('backup.mp4'));
  await tab.disk.offer(scratch('backup.mp4'));
  await tab.button('Relink').click();
  await expect(tab.page.getByTestId('clip')).toHaveCount(1);
  await tab.button('Back').click();
  await expect(tab.project('Test match')).toContainText(/backup\.mp4.*In review/);
});

test(
  'a project file moves all the edits, and its parts relink one by one',
  SLOW,
  async ({ app, page }) => {
    const parts = [numbered('a.mp4', 40), numbered('b.mp4', 30)];
    const clips = [
      detected('c1', 38, 43, { starred: true }),
      detected('c2', 55, 60, { kept: false, reviewed: true }),
    ];
    const seeded = await app.seed(parts, { clips, ignored: [{ startMs: 0, endMs: 37_000 }] });
    const save = async () => {
      await app.button('Export').click();
      await app.button('For other tools').click();
      return app.saveDocument(app.button(/^Save project file/));
    };
    const file = await save();
    const { project } = JSON.parse(readFileSync(file, 'utf8'));
    expect(project).toMatchObject({
      clips,
      ignored: seeded.ignored,
      sources: [{ uri: '' }, { uri: '' }],
    });

    await page.reload();
    await app.choose(app.button('Open a project file'), file);
    await app.disk.offer(parts[1]!);
    await app.button('Choose the video').click();
    await expect(app.text(/^(Found|To choose) · /)).toHaveText([/^To choose/, /^Found/]);
    await app.disk.offer(parts[0]!);
    await app.button('Choose the video').click();

    const again = JSON.parse(readFileSync(await save(), 'utf8')).project;
    expect({ ...again, id: project.id, updatedAt: project.updatedAt }).toEqual(project);
    expect(readFrameNumbers(await app.exportReel())).toEqual(framesIn([37, 40], [0, 6]));
  },
);

test('a recording that is swapped while its project is open is not analysed', async ({ app }) => {
  await app.createProject('Final', numbered('match.mp4', 70));
  await app.disk.remove('match.mp4');
  await app.disk.offer(numbered('match.mp4', 71));
  await app.button('Analyse').click();
  await expect(app.heading('Source missing')).toBeVisible();
  await expect(app.button('Relink')).toBeVisible();
});
