import { defineConfig } from '@playwright/test';
import tests from '../../playwright.config';

export default defineConfig({
  ...tests,
  testDir: '.',
  testMatch: 'take.ts',
  webServer: [tests.webServer ?? []].flat().map((server) => ({ ...server, cwd: '../..' })),
});
