import { defineConfig } from 'vitest/config';
import { SlowFilesFirst } from './test/support/slow-files-first.ts';
import { WORKERS } from './test/support/workers.js';

export default defineConfig({
  test: {
    include: ['{backend,frontend,packages,test}/**/*.test.ts'],
    globalSetup: ['test/support/template-database.ts', 'test/support/bundled-server.ts'],
    setupFiles: ['test/support/seed-properties.ts'],
    maxWorkers: WORKERS,
    sequence: { sequencer: SlowFilesFirst },
    // Importing the server again for each file would take a third of the run.
    isolate: false,
    // Later runs compile only the files that changed.
    experimental: { fsModuleCache: true },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
