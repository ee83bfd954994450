import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{backend,frontend,packages,test}/**/*.test.ts'],
    setupFiles: ['test/support/seed-properties.ts'],
    // Each worker runs servers of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
