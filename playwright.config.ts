import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/chromium.ts';
import { WORKERS } from './test/support/workers.js';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: WORKERS,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
