import { afterAll, afterEach, inject } from 'vitest';
import { startTestServer } from '../support/server.ts';

/** One server for a test file: `const server = await useServer()`. A test that writes makes its own company. */
export async function useServer(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer({ template: inject('templateDatabase'), ...options });
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop());
  return server;
}
