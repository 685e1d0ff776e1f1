import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/test/**/*.test.ts'],
    globalSetup: ['server/test/support/globalSetup.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
