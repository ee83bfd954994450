import { constants as zlib } from 'node:zlib';
import { ApiError, type Route, type RouteName, routes } from '@batente/domain';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import type { Context } from '../context.ts';
import { controllers } from '../controllers/index.ts';
import type { OutgoingFile } from '../files.ts';
import { authorize } from './authorize.ts';
import { fileReceiver, sendFile } from './files.ts';
import { handleOnce } from './idempotency.ts';
import { schemaOf, serveOpenApi } from './openapi.ts';
import { serializerFor } from './serializers.ts';
import { admit, discardUnreadBody, keepTurnDuring } from './transfers.ts';

function serveRoute(http: FastifyInstance, context: Context, name: RouteName): void {
  const route: Route = routes[name];
  const handle = controllers[name] as (request: object) => unknown;
  http.route({
    method: route.method,
    url: `/api${route.path}`,
    schema: schemaOf(name),
    serializerCompiler: serializerFor(name),
    bodyLimit: route.maxBodyBytes,
    // Access comes first: a stranger's body is never read.
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      await admit(route, reply, async () =>
        request.setDecorator('actor', await authorize(context, route.access, request.headers.authorization)),
      );
      // Many clients name a content type on every request, even on one with no body.
      if (!route.body && !Number(request.headers['content-length'])) delete request.headers['content-type'];
    },
    async handler(request, reply) {
      const { params, query, ip } = request;
      const body = route.body === 'file' ? fileReceiver(request) : request.body;
      const call = { context, actor: request.getDecorator('actor'), ip, params, query, body };
      const answer = await keepTurnDuring(
        request,
        handleOnce(context, route, request, () => handle(call)),
      );
      if (route.response === 'file') return sendFile(reply, answer as OutgoingFile);
      return route.response ? reply.code(route.status ?? 200).send(answer) : reply.code(204).send();
    },
  });
}

/** Parsing and checking megabytes of JSON can take seconds, so the controller gets the bytes and does both elsewhere. */
function leaveBodiesUnparsed(http: FastifyInstance): void {
  http.removeAllContentTypeParsers();
  http.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );
  const bytesOrNone = (body: Buffer | null): { value: Buffer } => ({ value: body ?? Buffer.alloc(0) });
  http.setValidatorCompiler<ZodType>((part) =>
    part.httpPart === 'body' ? bytesOrNone : validatorCompiler(part),
  );
}

async function refuseUnknown(): Promise<never> {
  throw new ApiError('not_found');
}

export async function serveApi(
  http: FastifyInstance,
  contextFor: (route: RouteName) => Context,
): Promise<void> {
  // A scope of its own keeps compression away from the web apps, whose files are compressed by the build.
  await http.register(async (api) => {
    api.setValidatorCompiler(validatorCompiler);
    api.decorateRequest('actor', null);
    api.addHook('onError', async (request) => discardUnreadBody(request.raw));
    await api.register(multipart, { limits: { files: 1, fields: 10 } });
    await api.register(compress, {
      encodings: ['gzip'],
      zlibOptions: { level: zlib.Z_BEST_SPEED },
      // A page of a list takes less time to compress at once than to hand to another thread.
      syncThreshold: 64 * 1024,
      globalDecompression: false,
    });
    await serveOpenApi(api);
    const names = Object.keys(routes) as RouteName[];
    const withLargeBody = names.filter((name) => 'maxBodyBytes' in routes[name]);
    for (const name of names) if (!withLargeBody.includes(name)) serveRoute(api, contextFor(name), name);
    await api.register(async (scope) => {
      leaveBodiesUnparsed(scope);
      for (const name of withLargeBody) serveRoute(scope, contextFor(name), name);
    });
    for (const url of ['/api', '/api/*']) api.all(url, { onRequest: refuseUnknown }, refuseUnknown);
  });
}
