import type { FastifyInstance } from 'fastify';

/** The dev app's page, which shows the companion at this address. */
export function serveCompanionPage(http: FastifyInstance, metroUrl: string): void {
  for (const path of ['/companion', '/companion/'])
    http.get(path, async (_request, reply) =>
      reply.type('text/html').send(await (await fetch(metroUrl)).text()),
    );
}
