import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/chromium.ts';
import { WORKERS } from './test/support/workers.js';

// Without this, V8 parses the app's whole script a second time at each load, for the first stack that DevTools notes.
const args = ['--js-flags=--no-enable-lazy-source-positions'];
// The allocator's checks against hostile pages take 4% of Chromium's time, and the tests open only this app.
const disabledFeatures = [
  'PartitionAllocBackupRefPtr',
  'PartitionAllocSchedulerLoopQuarantine',
  'PartitionAllocWithAdvancedChecks',
];

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: WORKERS,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions({ args, disabledFeatures }),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
