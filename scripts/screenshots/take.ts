// Takes the pictures in docs/images, or pictures of every screen in a language, from the built web app.
import type { Page } from '@playwright/test';
import { LAPTOP, PHONE, testInNewProfile as test } from '../../e2e/support';
import { translator } from '../../e2e/support/languages';
import { LANGUAGE_NAMES, languageSchema } from '../../src/core/languages';
import { writeSheet } from './sheet';
import { tour } from './tour';

/** Time for the picture and the thumbnails to come in. */
const SETTLE_MS = 1200;
const NARROW = { width: 360, height: 700 };
const LARGE_TEXT = 1.3;
const [COLUMNS, SCREENS_A_SHEET] = [5, 10];

/** The screens in each picture of the docs. */
const PICTURES = {
  phone: ['review', 'watch', 'statistics', 'reel'],
  'first-reel': ['game range', 'review', 'edit', 'export'],
  'one-player': ['watch', 'pick', 'reel', 'finished'],
  score: ['score, sides', 'score', 'statistics', 'filter'],
};

async function shoot(page: Page): Promise<Buffer> {
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot();
}

/** A browser has no setting for the size of an app's text, so this enlarges each piece of it. */
function enlargeText(scale: number): void {
  const seen = new WeakSet<Element>();
  new MutationObserver(() => {
    for (const text of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
      // Words within a picture, such as the scoreboard's, keep their size.
      if (seen.has(text) || text.closest('[role=img]')) continue;
      seen.add(text);
      const { fontSize, lineHeight } = getComputedStyle(text);
      text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document.body, { childList: true, subtree: true });
}

test.describe(() => {
  test.use({ deviceScaleFactor: 1.5 });

  test('docs', async ({ app, page }) => {
    const shots = new Map<string, Buffer>();
    await tour(app, translator('en'), async (screen) => {
      shots.set(screen, await shoot(page));
      if (screen !== 'review') return;
      await page.setViewportSize(LAPTOP);
      await writeSheet('docs/images/laptop.webp', [await shoot(page)]);
      await page.setViewportSize(PHONE);
    });
    for (const [name, screens] of Object.entries(PICTURES)) {
      const row = screens.flatMap((screen) => shots.get(screen) ?? []);
      await writeSheet(`docs/images/${name}.webp`, row);
    }
  });
});

for (const language of languageSchema.options) {
  test(`@${language}`, async ({ app, page }) => {
    const t = translator(language);
    await page.setViewportSize(NARROW);
    await page.evaluate(enlargeText, LARGE_TEXT);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await app.button(/^Language/).click();
    await app.button(LANGUAGE_NAMES[language]).click();
    await page.getByRole('tab', { name: t('Projects') }).click();

    const shots: Buffer[] = [];
    await tour(app, t, async () => void shots.push(await shoot(page)));
    for (let sheet = 1; shots.length; sheet++) {
      const path = `.cache/screens/${language}-${sheet}.webp`;
      await writeSheet(path, shots.splice(0, SCREENS_A_SHEET), COLUMNS);
    }
  });
}
