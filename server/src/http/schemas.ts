import { serializerCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import type { Api } from './api';

/** Checks each request, and trims each reply, with the route's zod schemas. */
export function checkWithSchemas(api: Api): void {
  api.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const result = schema.safeParse(input ?? {});
    return result.success ? { value: result.data } : { error: result.error };
  });
  api.setSerializerCompiler(serializerCompiler);

  // Many clients label every request as JSON, even one with no body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      void parseJson(request, body || '{}', done);
    },
  );
}
