import { type Route, type RouteName, routes } from '@batente/domain';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { controllers } from '../controllers/index.ts';
import { authorize } from './authorize.ts';
import type { OutgoingFile } from './controller.ts';
import { fileReceiver, sendFile } from './files.ts';

const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

function schemaOf(name: string, route: Route): FastifySchema {
  const { access, params, query, body, response } = route;
  const success = response === 'file' ? z.file() : (response ?? z.null());
  return {
    operationId: name,
    summary: route.summary,
    description: `Access: ${[access].flat().join(', ')}.${body === 'file' ? ' The body is multipart, with one part named `file`.' : ''}`,
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && body !== 'file' && { body }),
    response: { [route.status ?? (response ? 200 : 204)]: success, default: errorBody },
  };
}

function serveRoute(http: FastifyInstance, context: Context, name: RouteName): void {
  const route: Route = routes[name];
  const handle = controllers[name] as (request: object) => unknown;
  http.route({
    method: route.method,
    url: `/api${route.path}`,
    schema: schemaOf(name, route),
    // Access comes first: a stranger's body is never read.
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      request.setDecorator('actor', await authorize(context, route.access, request.headers.authorization));
      // Many clients name a content type on every request, even on one with no body.
      if (!route.body && !Number(request.headers['content-length'])) delete request.headers['content-type'];
    },
    async handler(request, reply) {
      const { params, query } = request;
      const body = route.body === 'file' ? fileReceiver(request) : request.body;
      const answer = await handle({ context, actor: request.getDecorator('actor'), params, query, body });
      if (route.response === 'file') return sendFile(reply, answer as OutgoingFile);
      return route.response ? reply.code(route.status ?? 200).send(answer) : reply.code(204).send();
    },
  });
}

export async function serveApi(http: FastifyInstance, context: Context): Promise<void> {
  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(serializerCompiler);
  http.decorateRequest('actor', null);
  await http.register(multipart, { limits: { files: 1, fields: 10 } });
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Batente', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  http.get('/api/openapi.json', { schema: { hide: true } }, () => http.swagger());
  for (const name of Object.keys(routes) as RouteName[]) serveRoute(http, context, name);
}
