import type { z } from 'zod';

/**
 * Reads JSON that this release or an earlier one stored, or gives null where it is absent or unreadable. A stored type
 * is a schema of its own, annotated with the live type: a new field then fails to compile until old rows get a default.
 */
export function parseStored<T>(schema: z.ZodType<T>, json: string | null | undefined): T | null {
  try {
    return json ? schema.parse(JSON.parse(json)) : null;
  } catch {
    return null;
  }
}
