import { expect, LONG, SAMPLE, stallingAt, type App } from '../../e2e/support';
import type { Translate } from '../../e2e/support/languages';

/** Takes the simulated sample through every screen, and calls `visit` with the name of each. */
export async function tour(
  app: App,
  t: Translate,
  visit: (screen: string) => Promise<void>,
): Promise<void> {
  const { page } = app;
  const press = (key: string, role: 'button' | 'tab' | 'switch' | 'checkbox' = 'button') =>
    page
      .getByRole(role, { name: t(key), exact: true })
      .last()
      .click();
  // A row's name goes on with its hint.
  const pressRow = (key: string) =>
    page
      .getByRole('button', { name: t(key) })
      .last()
      .click();
  const back = () => press('Back (to the screen before)');
  const tag = (name: string) => page.getByRole('checkbox', { name }).last().click();

  await visit('no projects');
  await press('Help');
  await visit('help');
  await back();
  await press('Settings', 'tab');
  await visit('settings');
  await pressRow('Check this device');
  await visit('device check');
  await back();
  await press('Projects', 'tab');

  await press('New project');
  await app.disk.offer(SAMPLE);
  await press('Choose a video');
  await visit('new project');
  await back();

  await press('Try a sample match');
  await visit('game range');
  const midway = await stallingAt(page, 75);
  await midway.hold();
  await press('Analyse');
  await visit('analysis');
  await back();
  await back();
  await pressRow('Queue');
  await visit('queue');
  await back();
  await page.getByRole('listitem').getByRole('button').first().click();
  await midway.release();
  await expect(app.heading(t('Review (the screen for checking rallies)'))).toBeVisible(LONG);

  await press('Score (of a match)');
  await visit('score, off');
  await press('Keep the score');
  await visit('score, sides');
  await app.button(t('{team} starts near the camera', { team: t('Home (the home team)') })).click();
  await visit('score');
  await press('Teams and rules');
  await visit('teams and rules');
  await press('Close');
  await back();
  await press('Statistics');
  await visit('statistics');
  await back();

  await page.getByTestId('clip').first().click();
  await press('Tag (give a rally tags)');
  await press('Add a player');
  await page.getByRole('textbox').last().fill('Maya, 12');
  await page.keyboard.press('Enter');
  await tag(t('Kill (an attack that scores)'));
  await visit('tag');
  await press('Edit (change a clip)');
  await visit('edit');
  await press('Edit (change a clip)');
  await press('Star (give a rally a star)');
  await page.keyboard.press('k');
  await visit('review');
  await press('Filter');
  await visit('filter');
  await press('Filter');
  await press('More');
  await visit('more');
  await press('Close');
  await press('Watch in full screen');
  await visit('watch');
  for (let more = 0; more < 2; more++) {
    await press('Next rally');
    await tag('Maya, 12');
  }
  await back();

  await press('Export');
  await visit('export');
  await press('Options', 'tab');
  await press('Small, for chat', 'switch');
  await visit('options');
  await press('For other tools');
  await visit('other tools');
  await pressRow('Save a detection report');
  await visit('detection report');
  await press('Close');
  await back();
  await back();
  await visit('projects');

  await press('Reels', 'tab');
  await visit('no reels');
  await press('New reel');
  await tag('Maya, 12');
  await visit('pick');
  await app.button(t('Add all {count}', { count: 3 })).click();
  await visit('reel');
  await press('Export MP4');
  await expect(app.heading(t('Your reel is ready'))).toBeVisible(LONG);
  await visit('finished');
}
