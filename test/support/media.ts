import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

export { ffmpeg, ffprobe, makeVideo, readFrameNumbers, readLuma, readSamples } from './ffmpeg';

/** A folder that is removed after the file's tests. Call it at the top of a test file. */
export function tempDir(): string {
  const folder = mkdtempSync(join(tmpdir(), 'volleyreel-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
