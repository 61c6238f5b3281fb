import { test as base, expect } from '@playwright/test';
import { App } from './app';
import { installDialogs, type Dialogs } from './system';

export { App, LONG } from './app';
export { LAPTOP, PHONE } from './browser';
export { detected, SAMPLE } from './projects';
export { framesIn, numbered, scratch } from './videos';
export { expect };

/**
 * `app` is a fresh install, open at Projects, with the network off. Its test fails if any page
 * logs an error, or asks for anything but the app's own files.
 */
export const test = base.extend<{ app: App; dialogs: Dialogs; faults: string[] }>({
  dialogs: ['handles', { option: true }],

  faults: async ({ context, baseURL }, provide) => {
    const faults: string[] = [];
    context.on('weberror', (failure) =>
      faults.push(failure.error().stack ?? 'An error was thrown.'),
    );
    // A request that the content security policy blocks shows up here.
    context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    context.on('request', (request) => {
      const url = request.url();
      if (/^(http|ws)/.test(url) && !url.startsWith(baseURL!)) faults.push(`Requested ${url}`);
    });
    await provide(faults);
    expect(faults).toEqual([]);
  },

  app: async ({ context, page, dialogs, faults: _watched }, provide, testInfo) => {
    await installDialogs(context, dialogs);
    const app = new App(page, testInfo.outputPath('files'));
    await app.open();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);

    await provide(app);
  },
});
