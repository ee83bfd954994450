import type { FastifyInstance } from 'fastify';

/** Finishes the requests in flight. Their connections would then idle for over a minute, so they are closed. */
export async function closeGracefully(http: FastifyInstance): Promise<void> {
  const sweep = setInterval(() => http.server.closeIdleConnections(), 50);
  await http.close().finally(() => clearInterval(sweep));
}
