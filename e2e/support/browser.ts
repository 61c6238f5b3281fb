import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const PHONE = { width: 390, height: 844 };
export const LAPTOP = { width: 1280, height: 800 };

const onPath = (...names: string[]): string | undefined =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find((path) => existsSync(path));

/** A system's own Chromium or Chrome comes first, because Playwright's build may lack H.264. */
export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM ?? onPath('chromium', 'chromium-browser', 'google-chrome'),
};

export const FIREFOX_PATH = process.env.FIREFOX ?? onPath('firefox-esr') ?? 'firefox';
