import { defineConfig } from 'vitest/config';

/** These work on video, or run the built command, ffmpeg, Chromium or Python. */
const ON_VIDEO = [
  'test/{cli,media}/**/*.test.ts',
  'test/{graphs,install,timelines}.test.ts',
  'test/phone/{device-check,export}.test.ts',
  'src/sim/recording.test.ts',
  'eval/index.test.ts',
];

export default defineConfig({
  test: {
    maxWorkers: '100%',
    // Guards against hangs only: tests that encode real video take long on a small, busy machine.
    testTimeout: 300_000,
    hookTimeout: 300_000,
    tags: [{ name: 'slow', description: 'Left out of `npm test`, and run by `npm run test:all`.' }],
    projects: [
      {
        extends: true,
        test: {
          name: 'rules',
          pool: 'threads',
          include: ['{src,test,eval}/**/*.test.ts'],
          exclude: ON_VIDEO,
        },
      },
      {
        extends: true,
        test: { name: 'video', include: ON_VIDEO },
      },
    ],
  },
});
