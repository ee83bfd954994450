import { type Route, type RouteName, routes } from '@batente/domain';
import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };

const errorBody = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .describe('A refusal. `fields` gives the code of each faulty field by its path.');

const download = { description: 'The file', content: { '*/*': { schema: z.file() } } };

const upload = {
  consumes: ['multipart/form-data'],
  body: { type: 'object', required: ['file'], properties: { file: { type: 'string', format: 'binary' } } },
};

/** What Fastify checks a route's input and answer against, and describes it from. */
export function schemaOf(name: RouteName): FastifySchema {
  const { access, summary, status, params, query, body, response }: Route = routes[name];
  const success = response === 'file' ? download : (response ?? z.undefined()).describe('Done');
  return {
    operationId: name,
    summary,
    description: `Access: ${[access].flat().join(', ')}.`,
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && body !== 'file' && { body }),
    response: { [status ?? (response ? 200 : 204)]: success, default: errorBody },
  };
}

/** Describes the routes that are added after it. */
export async function serveOpenApi(http: FastifyInstance): Promise<void> {
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Batente', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(described) {
      const { schema, url } = jsonSchemaTransform(described);
      const route: Route | undefined = routes[schema?.operationId as RouteName];
      // An upload is read as a stream, so its body is described here and not validated.
      return { url, schema: route ? { ...schema, ...(route.body === 'file' && upload) } : { hide: true } };
    },
  });
  http.get('/api/openapi.json', () => http.swagger());
}
