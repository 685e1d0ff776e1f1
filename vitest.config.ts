import { defineConfig } from 'vitest/config';

const otherEngine = process.env.TEST_ENGINE === 'postgres' ? 'sqlite' : 'postgres';
/** A module can be mocked only before it is loaded. */
const WITH_MOCKS = ['server/test/accounts/sessions.test.ts'];
// By default a machine with two cores would run one file at a time.
const PACE = { maxWorkers: '100%', testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    globalSetup: ['server/test/support/globalSetup.ts'],
    projects: [
      {
        test: {
          ...PACE,
          name: 'shared',
          include: ['{core,server}/test/**/*.test.ts'],
          exclude: [`**/*.${otherEngine}.test.ts`, ...WITH_MOCKS],
          // Loading and warming up the server anew for each file takes a fifth of the time.
          isolate: false,
        },
      },
      { test: { ...PACE, name: 'alone', include: WITH_MOCKS } },
    ],
  },
});
