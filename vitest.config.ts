import { defineConfig } from 'vitest/config';

const otherEngine = process.env.TEST_ENGINE === 'postgres' ? 'sqlite' : 'postgres';

export default defineConfig({
  test: {
    include: ['{core,server}/test/**/*.test.ts'],
    exclude: [`**/*.${otherEngine}.test.ts`],
    globalSetup: ['server/test/support/globalSetup.ts'],
    // By default a machine with two cores would run one file at a time.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
