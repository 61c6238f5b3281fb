import { readFileSync } from 'node:fs';
import { NO_SCORE } from '../src/core/score/state';
import { ffprobe } from '../test/support/ffmpeg';
import { detected, expect, LONG, numbered, test } from './support';
import { translator } from './support/languages';

test('the app speaks the system’s language or the chosen one, offline, and so does its reel', async ({
  app,
  page,
}) => {
  const [es, ja] = [translator('es'), translator('ja')];
  const serve = { side: 'near', confidence: 0.95 } as const;
  const kill = { kind: 'play', name: 'Kill' } as const;
  await app.seed(numbered('match.mp4', 60), {
    clips: [detected('c1', 5, 6, { serve, tags: [kill] }), detected('c2', 30, 31, { serve })],
    score: { ...NO_SCORE, enabled: true, nearTeam: 'A' },
    paddingBeforeMs: 0,
    paddingAfterMs: 0,
  });

  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'languages', { value: ['fr-FR', 'es-MX', 'en'] }),
  );
  await page.reload();
  await expect(app.heading('Proyectos')).toBeVisible();
  await expect(app.project('Test match')).toContainText('2 jugadas');

  await page.getByRole('tab', { name: es('Settings') }).click();
  await page.getByRole('button', { name: es('Language') }).click();
  await app.button('日本語').click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
  await page.reload();
  await app.project('Test match').click();
  await app.button(ja('Export')).click();
  await app.button(ja('For other tools')).click();
  await page.getByRole('button', { name: ja('Spreadsheet of rallies') }).click();
  await app.button(ja('Dismiss (a message)')).click();
  expect(readFileSync(await app.disk.lastSaved(), 'utf8')).toMatch(/^\W?Rally,.*\bKill\b/s);

  await app.button(ja('Export MP4')).click();
  await expect(app.heading(ja('Your reel is ready'))).toBeVisible(LONG);
  const [chapter] = ffprobe(await app.disk.lastSaved()).chapters;
  expect(chapter!.tags.title).toContain('ラリー');
  expect(chapter!.tags.title).not.toMatch(/[a-z]/i);
});
