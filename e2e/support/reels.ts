import type { Download, Page } from '@playwright/test';
import { readSamples } from '../../test/support/ffmpeg';

/** The sound's level in each whole second, as a share of full scale. */
export function levelsOf(path: string): number[] {
  const sampleRate = 8000;
  const samples = readSamples(path, { sampleRate });
  return Array.from({ length: Math.floor(samples.length / sampleRate) }, (_, second) => {
    const own = samples.subarray(second * sampleRate, (second + 1) * sampleRate);
    return Math.sqrt(own.reduce((sum, sample) => sum + sample ** 2, 0) / sampleRate);
  });
}

/** Gathers a page's downloads. Each call of the result waits for the next, and gives its path. */
export function downloadsOf(page: Page): () => Promise<string> {
  const waiting: Download[] = [];
  page.on('download', (download) => waiting.push(download));
  return async () => {
    if (!waiting.length) await page.waitForEvent('download', { timeout: 120_000 });
    return waiting.shift()!.path();
  };
}
