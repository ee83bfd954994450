import { existsSync } from 'node:fs';
import { ApiError } from '@batente/domain';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

function serveWebApp(http: FastifyInstance, prefix: string, root: string): PromiseLike<unknown> {
  if (!existsSync(root)) http.log.warn(`No web app is served at ${prefix}/ until "npm run build" has run.`);
  return http.register(
    async (scope) => {
      await scope.register(staticFiles, {
        root,
        suppressWarning: true,
        preCompressed: true,
        cacheControl: false,
        setHeaders: (reply, path) =>
          reply.header(
            'cache-control',
            NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      });
      // Each screen has an address of its own, and the app is one page.
      scope.setNotFoundHandler((request, reply) => {
        const [path = ''] = request.url.split('?');
        const isScreen = ['GET', 'HEAD'].includes(request.method) && !path.includes('.');
        if (!isScreen) throw new ApiError('not_found');
        return reply.sendFile('index.html');
      });
    },
    { prefix },
  );
}

/** Serves the exported web apps from their folders. */
export async function serveWebApps(
  http: FastifyInstance,
  folders: { app: string; companion: string },
): Promise<void> {
  await serveWebApp(http, '', folders.app);
  await serveWebApp(http, '/companion', folders.companion);
  http.get('/companion', (_request, reply) => reply.redirect('/companion/'));
}
