import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/programs.js';

export default defineConfig({
  testDir: 'e2e',
  // With TEST_ENGINE=postgres, this starts the cluster that the tests' servers use.
  globalSetup: process.env.TEST_ENGINE === 'postgres' ? './server/test/support/globalSetup.ts' : undefined,
  fullyParallel: true,
  workers: availableParallelism() >= 4 ? 3 : 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});
