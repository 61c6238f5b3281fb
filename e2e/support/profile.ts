import { test as base, type BrowserContext } from '@playwright/test';

/** All that the app stores, but for its own files and their service worker. */
const USER_DATA = 'file_systems,indexeddb,local_storage';

/**
 * Runs tests in one browser profile that has the app installed, with the network off. That spares
 * each a new browser window, and the download and compiling of the app. User data is erased between.
 */
export const inWarmProfile = base.extend<object, { profile: BrowserContext }>({
  profile: [
    async ({ playwright }, provide, { project }) => {
      const { launchOptions, baseURL, locale, actionTimeout = 0 } = project.use;
      const options = { ...launchOptions, baseURL, locale };
      const profile = await playwright.chromium.launchPersistentContext('', options);
      profile.setDefaultTimeout(actionTimeout);
      const page = await profile.newPage();
      await page.goto('./');
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await page.close();
      await profile.setOffline(true);
      await provide(profile);
      await profile.close();
    },
    { scope: 'worker' },
  ],

  context: async ({ profile, baseURL }, provide) => {
    // The profile's first tab stays blank, and keeps the browser open.
    const browser = await profile.newCDPSession(profile.pages()[0]!);
    const { origin } = new URL(baseURL!);
    await browser.send('Storage.clearDataForOrigin', { origin, storageTypes: USER_DATA });
    await browser.detach();
    await provide(profile);
    for (const page of profile.pages().slice(1)) await page.close();
    await profile.clearPermissions();
  },

  page: async ({ context, viewport, colorScheme }, provide) => {
    const page = await context.newPage();
    await page.setViewportSize(viewport!);
    await page.emulateMedia({ colorScheme });
    await provide(page);
  },
});
