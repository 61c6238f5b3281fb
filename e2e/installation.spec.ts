import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { App, detected, expect, numbered, scratch, SLOW, test, testInNewProfile } from './support';

/** Runs `visit` with the address of a server on this computer. */
async function serving(listener: RequestListener, visit: (url: string) => Promise<void>) {
  const server = createServer(listener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  try {
    await visit(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  } finally {
    server.close().closeAllConnections();
  }
}

test('a second tab says so, and takes over when the first closes', async ({ app }) => {
  await app.button('Try a sample match').click();
  await expect(app.heading('Game range')).toBeVisible();
  const second = await app.newTab();
  await expect(second.heading('VolleyReel is open in another tab')).toBeVisible();
  await second.checkAccessibility();
  await app.page.close();
  await expect(second.project('Sample match')).toBeVisible();
});

testInNewProfile(
  'it starts after a first start that was cut short, or with a damaged database',
  SLOW,
  async ({ page }) => {
    /** From a page of the same site that does not hold the database open. */
    const tamper = async (work: () => Promise<void>) => {
      await page.goto('./manifest.json');
      await expect(() => page.evaluate(work)).toPass();
      await page.goto('./');
    };
    const app = new App(page, scratch('files'));
    await tamper(async () => {
      const root = await navigator.storage.getDirectory();
      const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
      await pool.getFileHandle('only', { create: true });
    });
    await expect(app.heading('No projects yet')).toBeVisible();

    await tamper(async () => {
      const root = await navigator.storage.getDirectory();
      for await (const entry of (await root.getDirectoryHandle('expo-sqlite')).values()) {
        const file = await (entry as FileSystemFileHandle).createWritable({
          keepExistingData: true,
        });
        // The database begins after the pool's own header.
        await file.write({ type: 'write', position: 4096, data: 'Not what SQLite wrote.' });
        await file.close();
      }
    });
    await expect(app.text('The file that holds your projects is damaged.')).toBeVisible();
    await app.button('Try again').click();
    await app.button('Start afresh').click();
    await app.button('Erase and start').click();
    await expect(app.heading('No projects yet')).toBeVisible();
  },
);

test('an edit that was shown survives a crash before the database has it', async ({
  app,
  page,
}) => {
  await app.seed(numbered('match.mp4', 60), {
    clips: [detected('c1', 5, 9), detected('c2', 30, 39)],
  });
  await page.getByTestId('clip').first().click();
  // The worst moment for a crash: nothing more reaches the database's worker.
  await page.evaluate(() => void (Worker.prototype.postMessage = () => undefined));
  await page.keyboard.press('Delete');
  await expect(page.getByTestId('clip').filter({ hasText: 'Removed' })).toHaveCount(1);
  const tab = await app.restart();
  await expect(tab.project('Test match')).toContainText('1 rally ');
});

testInNewProfile(
  'a save that fails is shown, and goes through once there is room',
  SLOW,
  async ({ app, page, context }) => {
    const browser = await context.newCDPSession(page);
    const { origin } = new URL(page.url());
    const padding = page.getByRole('slider', { name: 'Padding before' });
    await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
    // An open file keeps the room that it was granted before.
    await page.reload();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await padding.press('End');
    await expect(page.getByRole('alert')).toContainText(
      /not saved.*Free some space, and try again\.Save again$/,
    );
    await app.checkAccessibility();

    await browser.send('Storage.overrideQuotaForOrigin', { origin });
    await app.button('Save again').click();
    await expect(page.getByRole('alert')).toBeHidden();
    await page.reload();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(padding).toHaveAttribute('aria-valuenow', '10000');
  },
);

testInNewProfile(
  'it runs from a folder of a plain host, can reach no other, and updates',
  SLOW,
  async ({ page, baseURL }) => {
    const FOLDER = '/club/reels/';
    const strays: string[] = [];
    let newer = false;
    const host: RequestListener = async ({ url = '' }, response) => {
      if (!url.startsWith(FOLDER)) return void (strays.push(url), response.writeHead(404).end());
      const file = await fetch(baseURL + url.slice(FOLDER.length));
      const body = Buffer.from(await file.arrayBuffer());
      const isWorker = url.endsWith('service-worker.js');
      response.writeHead(file.status, { 'content-type': file.headers.get('content-type') ?? '' });
      response.end(
        isWorker && newer ? String(body).replace('"version":"', '"version":"next-') : body,
      );
    };

    await serving(host, async (origin) => {
      const app = new App(page, scratch('files'));
      await page.goto(origin + FOLDER);
      await app.button('Try a sample match').click();
      await expect(app.heading('Game range')).toBeVisible();
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      const browser = await page.context().newCDPSession(page);
      const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
      expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

      await serving(
        ({ url }, response) => void (strays.push(`other host: ${url}`), response.end()),
        (other) =>
          expect(page.evaluate((url) => fetch(url, { mode: 'no-cors' }), other)).rejects.toThrow(),
      );

      newer = true;
      await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
      await app.button('Restart').click();
      await expect(app.project('Sample match')).toBeVisible();
      await expect
        .poll(() => page.evaluate(() => caches.keys()))
        .toEqual([expect.stringContaining('next-')]);
      expect(strays).toEqual([]);
    });
  },
);
