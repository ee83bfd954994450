import { defineConfig } from 'vitest/config';

// The recorder runs in Vitest, which loads the apps' code and the server's together. tsx takes the apps' for CommonJS.
export default defineConfig({
  test: { include: ['test/releases/record-database.ts'], testTimeout: 300_000 },
});
