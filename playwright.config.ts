import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './e2e/support/browser';

// Another port lets two checkouts run their tests at once.
const PORT = Number(process.env.E2E_PORT ?? 4726);

export default defineConfig({
  testDir: 'e2e',
  // The engine already uses every core.
  workers: 1,
  forbidOnly: !!process.env.CI,
  // These guard against hangs only: real video is analysed and encoded, perhaps on a busy machine.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}/`,
    viewport: PHONE,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Without a graphics card, Chromium would emulate one, which costs more than drawing plainly.
    launchOptions: { ...LAUNCH_OPTIONS, args: ['--disable-gpu'] },
  },
  webServer: { command: `node bin/volleyreel.mjs app --port ${PORT} --no-open`, port: PORT },
});
