import { defineConfig } from 'vitest/config';
import { WORKERS } from './test/support/workers.js';

export default defineConfig({
  test: {
    include: ['{backend,frontend,packages,test}/**/*.test.ts'],
    setupFiles: ['test/support/seed-properties.ts'],
    maxWorkers: WORKERS,
    // Importing the server again for each file would take a third of the run.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
