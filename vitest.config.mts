import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test,eval}/**/*.test.ts'],
    maxWorkers: '100%',
    // Guards against hangs only: tests that encode real video take long on a small, busy machine.
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
