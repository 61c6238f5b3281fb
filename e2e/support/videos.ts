import { test } from '@playwright/test';
import { makeVideo, type VideoOptions } from '../../test/support/ffmpeg';

/** A path for a file of the running test's own. */
export const scratch = (name: string): string => test.info().outputPath(name);

export const FPS = 5;

/** A small, silent video whose frames show their own numbers. */
export const numbered = (name: string, seconds: number, options?: VideoOptions): string =>
  makeVideo(scratch(name), { seconds, fps: FPS, sound: null, ...options });

/** The numbers of the frames between each pair of seconds. */
export const framesIn = (...spans: [number, number][]): number[] =>
  spans.flatMap(([from, to]) =>
    Array.from({ length: (to - from) * FPS }, (_, n) => from * FPS + n),
  );
