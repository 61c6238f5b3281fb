import { writeFileSync } from 'node:fs';
import { expect, LONG, numbered, scratch, SLOW, stallingAt, test } from './support';

/** A minute of a camera's recording, begun at this time of one day. */
const filmed = (name: string, time: string): string =>
  numbered(name, 60, {
    fps: '1/5',
    videoArgs: ['-g', '1'],
    outputArgs: ['-metadata', `creation_time=2026-05-09T${time}:00Z`],
  });

test('a day’s recordings become a queue that can be rearranged, and outlasts a restart and a lost file', async ({
  app,
  page,
}) => {
  writeFileSync(scratch('notes.mp4'), 'Serve to the libero.');
  const times = ['09:00', '09:01', '10:30', '12:00', '13:30', '15:00'];
  await app.disk.offer(
    scratch('notes.mp4'),
    ...times.map((time, n) => filmed(`MVI_000${n + 1}.mp4`, time)),
  );
  const midway = await stallingAt(page, 35);
  await midway.hold();

  await app.button('New project').click();
  await app.button('Choose a video').click();
  await expect(page.getByRole('radio', { name: 'Separate matches' })).toBeChecked();
  await expect(page.getByRole('alert')).toContainText('notes.mp4');
  await app.checkAccessibility();
  await app.button('Analyse 5 matches').dblclick();
  await expect(app.project('Match 1,')).toContainText(/MVI_0001\.mp4 \+ 1 more.*Analysing \d+%/);
  await expect(app.project('Match 2,')).toContainText('Waiting to analyse');
  await app.checkAccessibility();

  const day = '9 May 2026';
  await app.button('Queue: 5 to go').click();
  await app.button(`Pause Match 2, ${day}`).click();
  await app.button(`More for Match 4, ${day}`).filter({ visible: true }).click();
  await app.button('Move up').click();
  await app.button(`More for Match 3, ${day}`).filter({ visible: true }).click();
  await app.button(/^Cancel the analysis/).click();
  await expect(page.getByRole('listitem')).toHaveText([
    /Match 1.*Analysing/,
    /Match 2.*paused/,
    /Match 4.*Waiting/,
    /Match 5.*Waiting/,
  ]);
  await app.checkAccessibility();
  await app.disk.remove('MVI_0005.mp4');

  const tab = await app.restart();
  await tab.button(/^Queue/).click();
  await expect(tab.page.getByRole('listitem')).toHaveText(
    [/Match 4.*failed.*MVI_0005\.mp4/, /Match 2.*paused/, /Match 1.*Analysed/, /Match 5.*Analysed/],
    LONG,
  );
  await tab.button('Resume all').click();
  await expect(tab.heading('To do')).toBeHidden(LONG);
  await tab.button('Back').click();
  await expect(tab.project('Match 2,')).toContainText('In review');
  await expect(tab.project('Match 3,')).toContainText('Draft');

  await tab.button(`More for Match 2, ${day}`).click();
  await tab.button(/^Duplicate/).click();
  await tab.page.getByRole('textbox', { name: 'Search projects' }).fill('mvi_0003');
  await expect(tab.page.getByRole('listitem')).toHaveCount(2);
  const leftEdgeOf = async (name: string) =>
    (await tab.button(`More for ${name}`).boundingBox())!.x;
  const isCopyFirst = async () =>
    (await leftEdgeOf(`Match 2, ${day}, copy`)) < (await leftEdgeOf(`Match 2, ${day}`));
  expect(await isCopyFirst()).toBe(true);
  await tab.button('Sort').click();
  await tab.button('Name').click();
  await expect.poll(isCopyFirst).toBe(false);
});

test.describe('in a browser without file handles', () => {
  test.use({ dialogs: 'plain' });

  test(
    'the queue asks once for all its recordings after a restart',
    SLOW,
    async ({ app, page }) => {
      const videos = [filmed('Owls.mp4', '09:00'), filmed('Elks.mp4', '11:00')];
      await (await stallingAt(page, 0)).hold();
      await app.button('New project').click();
      await app.choose(app.button('Choose a video'), ...videos);
      await app.button('Analyse 2 matches').click();
      await expect(app.project('Elks')).toContainText('Waiting to analyse');

      const tab = await app.restart();
      await expect(tab.project('Owls')).toContainText('Needs your OK');
      await tab.choose(tab.button('Choose the videos'), ...videos);
      for (const name of ['Owls', 'Elks'])
        await expect(tab.project(name)).toContainText('In review', LONG);
    },
  );
});
