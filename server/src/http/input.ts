import type { FastifyInstance, FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { parseJson, validate } from './rawBody';

export const validatorOf: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart = 'body' }) =>
  (input) => {
    try {
      return { value: validate(schema, input, httpPart) };
    } catch (error) {
      return { error: error as Error };
    }
  };

/** Reads JSON bodies, and checks each part of a request against `core`'s schemas. */
export function checkInput(app: FastifyInstance): void {
  app.addContentTypeParser('application/json', { parseAs: 'string' }, async (_: unknown, json: string) =>
    parseJson(json),
  );
  app.setValidatorCompiler(validatorOf);
}
