import type { Locator, Page } from '@playwright/test';
import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { makeVideo, type VideoOptions } from '../test/support/ffmpeg';
import { expect, test } from './support';

/** A recording whose frames show their numbers, made once a run. */
export function numberedVideo(name: string, options: VideoOptions): string {
  const { outputDir } = test.info().project;
  const path = join(outputDir, name);
  mkdirSync(outputDir, { recursive: true });
  return existsSync(path) ? path : makeVideo(path, options);
}

export const numberedMatch = (): string => numberedVideo('match.mp4', { seconds: 120, fps: 30 });

export const shown = (page: Page, testId: string): Locator =>
  page.getByTestId(testId).filter({ visible: true });

/** A clip's row in Review. The list recycles its rows, so their order in the page means nothing. */
export const clipRow = (page: Page, number: number): Locator =>
  shown(page, 'clip').filter({ has: page.getByText(new RegExp(`^(Rally )?${number}$`)) });

export const selectedRow = (page: Page): Locator => page.locator('[aria-current="true"]:visible');

/** Shows one of the views that the Filter button holds, and folds them away again. */
export async function showView(page: Page, name: string): Promise<void> {
  const filter = page.getByRole('button', { name: 'Filter', exact: true });
  await filter.click();
  await page.getByRole('radio', { name }).click();
  await filter.click();
}

export async function pressKeys(page: Page, ...keys: string[]): Promise<void> {
  for (const key of keys) await page.keyboard.press(key);
}

export const times = (count: number, key: string): string[] => Array<string>(count).fill(key);

/** Drags a slider of half-second steps to a value. */
export async function slide(page: Page, name: string, seconds: number): Promise<void> {
  const slider = page.getByRole('slider', { name });
  const { x, y, width, height } = (await slider.boundingBox())!;
  const share = (seconds * 1000) / Number(await slider.getAttribute('aria-valuemax'));
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 10 + share * (width - 20), y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuenow', String(seconds * 1000));
}
