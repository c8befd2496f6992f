import type { z } from 'zod';
import { readValue, storeValue } from '../storage/keyValueStore';
import { ApiFailure } from './failure';

/** The server's answer, which is stored; or, while the server cannot be reached or fails, the last one stored. */
export async function networkFirst<T>(
  key: string,
  fetchFresh: () => Promise<T>,
  schema?: z.ZodType<T>,
): Promise<T> {
  try {
    const fresh = await fetchFresh();
    // A full disk costs the copy, not the answer.
    await storeValue(key, fresh).catch(() => undefined);
    return fresh;
  } catch (error) {
    const isOutage = error instanceof ApiFailure && (error.status ?? 500) >= 500;
    const stored = isOutage ? await readValue(key, schema) : null;
    if (stored === null) throw error;
    return stored;
  }
}
