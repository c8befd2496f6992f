import { MAX_TRACK_FIXES } from '@sentier/core/activity/track';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import { invalid, Refusal } from './refusal';

/** A little over what the largest body, a full track, holds. */
const MAX_CONTAINERS = MAX_TRACK_FIXES * 1.25;
/** As `z.validate` does: a long list of wrong items costs one issue, not one each. */
const AT_FIRST_ISSUE = { abortEarly: true } as z.core.ParseContext<z.core.$ZodIssue>;

/** A parsed object takes twenty times the two bytes that can spell it, so their number is bounded first. */
function hasTooManyContainers(json: string): boolean {
  let count = 0;
  for (const opener of '{[') {
    for (let at = json.indexOf(opener); at >= 0; at = json.indexOf(opener, at + 1)) {
      if (++count > MAX_CONTAINERS) return true;
    }
  }
  return false;
}

/** Reads JSON bodies within bounded memory, and refuses what `core`'s schemas do not accept by naming the field. */
export function checkInput(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, json: string, done) => {
    // Many clients send this content type on a call that has no body.
    if (json === '') return done(null, undefined);
    if (!hasTooManyContainers(json)) return void parseJson(request, json, done);
    done(new Refusal(413, 'too_large', `The body holds more than ${MAX_CONTAINERS} objects and lists`));
  });
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart = 'body' }) => (input) => {
    const result = schema.safeParse(input, AT_FIRST_ISSUE);
    if (result.success) return { value: result.data };
    const [{ path, message }] = result.error.issues;
    return { error: invalid(path.join('.') || httpPart, message) };
  });
}
