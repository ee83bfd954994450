import type { RouteName } from '@batente/domain';
import type { FastifySchema, FastifySerializerCompiler } from 'fastify';
import { ResponseSerializationError, serializerCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Long answers whose schemas have no codec, so that parsing one gives the same as encoding it. */
const LONG_ANSWERS: RouteName[] = ['listDays', 'listCandidates'];

/** Zod compiles a schema only for parsing, which is then several times faster than encoding. */
const compiledSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema, method, url }) => {
  const compiled = z.compile(schema);
  return (answer) => {
    const { data, error } = compiled.safeParse(answer);
    if (error) throw new ResponseSerializationError(method, url, { cause: error });
    return JSON.stringify(data);
  };
};

/** Either one checks an answer and drops the fields that its schema does not name. */
export function serializerFor(name: RouteName): FastifySerializerCompiler<FastifySchema> {
  const compiler = LONG_ANSWERS.includes(name) ? compiledSerializer : serializerCompiler;
  // A route's option is typed with its whole schema, though it is called with each answer's.
  return compiler as FastifySerializerCompiler<unknown>;
}
