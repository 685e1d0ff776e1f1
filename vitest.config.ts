import { defineConfig } from 'vitest/config';

const otherEngine = process.env.TEST_ENGINE === 'postgres' ? 'sqlite' : 'postgres';

export default defineConfig({
  test: {
    include: ['{core,server}/test/**/*.test.ts'],
    exclude: [`**/*.${otherEngine}.test.ts`],
    globalSetup: ['server/test/support/globalSetup.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
