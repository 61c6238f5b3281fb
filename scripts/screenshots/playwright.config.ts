import { defineConfig } from '@playwright/test';
import tests from '../../playwright.config';

export default defineConfig({
  ...tests,
  testDir: '.',
  testMatch: 'take.ts',
  use: { ...tests.use, deviceScaleFactor: 1.5 },
  webServer: [tests.webServer ?? []].flat().map((server) => ({ ...server, cwd: '../..' })),
});
