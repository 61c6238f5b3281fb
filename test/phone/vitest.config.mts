import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/phone/*.build.ts', 'test/phone/agreement.test.ts'],
    hookTimeout: 900_000,
    testTimeout: 300_000,
  },
});
