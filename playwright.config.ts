import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { launchOptions, phoneContextOptions } from './test/browser/support/chromium';

// The tests run against the production web build: run `npm run build` first.
export default defineConfig({
  testDir: 'test/browser',
  tsconfig: './tsconfig.json',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(availableParallelism(), 4),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...phoneContextOptions,
    launchOptions,
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
