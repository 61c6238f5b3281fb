import {
  test as base,
  expect,
  type ConsoleMessage,
  type Request,
  type WebError,
} from '@playwright/test';
import { App } from './app';
import { inWarmProfile } from './profile';
import { installDialogs, type Dialogs } from './system';

export { App, LONG } from './app';
export { LAPTOP, PHONE } from './browser';
export { stallingAt } from './stalling';
export { detected, SAMPLE } from './projects';
export { framesIn, numbered, scratch } from './videos';
export { expect };

/** Leaves a test out of `npm test`, for `npm run test:all`. */
export const SLOW = { tag: '@slow' };

/**
 * `app` is open at Projects, with no project and the network off. Its test fails if any page logs
 * an error, or asks for anything but the app's own files.
 */
const withApp = (browser: typeof base) =>
  browser.extend<{ app: App; dialogs: Dialogs; faults: string[] }>({
    dialogs: ['handles', { option: true }],

    faults: async ({ context, baseURL }, provide) => {
      const faults: string[] = [];
      const onError = (failure: WebError) =>
        faults.push(failure.error().stack ?? 'An error was thrown.');
      // A request that the content security policy blocks shows up here.
      const onMessage = (message: ConsoleMessage) =>
        message.type() === 'error' && faults.push(message.text());
      const onRequest = (request: Request) => {
        const url = request.url();
        if (/^(http|ws)/.test(url) && !url.startsWith(baseURL!)) faults.push(`Requested ${url}`);
      };
      context.on('weberror', onError).on('console', onMessage).on('request', onRequest);
      await provide(faults);
      context.off('weberror', onError).off('console', onMessage).off('request', onRequest);
      expect(faults).toEqual([]);
    },

    app: async ({ context, page, dialogs, faults: _watched }, provide, testInfo) => {
      const standIns = await installDialogs(context, dialogs);
      const app = new App(page, testInfo.outputPath('files'));
      await app.open();
      await expect(app.heading('No projects yet')).toBeVisible();
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await context.setOffline(true);

      await provide(app);
      await standIns.dispose();
    },
  });

export const test = withApp(inWarmProfile);

/** For what happens on a first visit, and for tests that change the browser itself. */
export const testInNewProfile = withApp(base);
