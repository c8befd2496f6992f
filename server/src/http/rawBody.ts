/// <reference lib="es2024.arraybuffer" />
// Worker threads load this module too, so it holds nothing of the server's.
import { readSync } from 'node:fs';
import { MAX_TRACK_FIXES } from '@sentier/core/activity/track';
import secureJson from 'secure-json-parse';
import type { z } from 'zod';
import { invalid, Refusal } from './refusal';

/** What the event loop may hold and parse for one request. Anything larger goes through a file and a worker. */
export const MAX_SMALL_BYTES = 256 * 1024;

/** A JSON body that has not been parsed. It can be passed to a worker, and is good until its handler returns. */
export type RawBody = { sizeBytes: number } & (
  { isLarge: false; bytes: Uint8Array } | { isLarge: true; fd: number }
);

/** A parsed value takes up to twenty times the bytes that spell it. These are a little over what a full track holds. */
const STRUCTURE_LIMITS = [
  { marks: '{[', most: MAX_TRACK_FIXES * 1.25, what: 'objects and lists' },
  { marks: ',', most: MAX_TRACK_FIXES * 10, what: 'values' },
];
/** As `z.validate` does: a long list of wrong items costs one issue, not one each. */
const AT_FIRST_ISSUE = { abortEarly: true } as z.core.ParseContext<z.core.$ZodIssue>;

function checkStructure(json: string): void {
  for (const { marks, most, what } of STRUCTURE_LIMITS) {
    let count = 0;
    for (const mark of marks) {
      for (let at = json.indexOf(mark); at >= 0; at = json.indexOf(mark, at + 1)) {
        if (++count > most) throw new Refusal(413, 'too_large', `The body holds more than ${most} ${what}`);
      }
    }
  }
}

/** Parses within bounded memory. No text gives undefined: many clients name JSON on a call that has no body. */
export function parseJson(json: string): unknown {
  if (json === '') return undefined;
  checkStructure(json);
  try {
    return secureJson.parse(json);
  } catch {
    throw new Refusal(400, 'invalid', 'The body is not valid JSON');
  }
}

/** Refuses what the schema does not accept, by naming the first wrong field. */
export function validate<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  part: string,
): z.output<Schema> {
  const result = schema.safeParse(input, AT_FIRST_ISSUE);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw invalid(path.join('.') || part, message);
}

function textOf(body: RawBody): string {
  if (!body.isLarge) return Buffer.from(body.bytes).toString();
  // Shrinking it gives its memory back at once. A plain buffer's would wait for the collector, then stay with the allocator.
  const memory = new ArrayBuffer(body.sizeBytes, { maxByteLength: body.sizeBytes });
  const bytes = Buffer.from(memory, 0, body.sizeBytes);
  const text = bytes.toString('utf8', 0, readSync(body.fd, bytes, { position: 0 }));
  memory.resize(0);
  return text;
}

/** For a worker: it takes a second for the largest body. */
export function parseBody<Schema extends z.ZodType>(body: RawBody, schema: Schema): z.output<Schema> {
  return validate(schema, parseJson(textOf(body)), 'body');
}
