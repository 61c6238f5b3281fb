import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const PHONE = { width: 390, height: 844 };
export const LAPTOP = { width: 1280, height: 800 };

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => NAMES.map((name) => join(folder, name)))
  .find((path) => existsSync(path));

/** A system's own Chromium or Chrome comes first, because Playwright's build may lack H.264. */
export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM ?? onPath,
};
