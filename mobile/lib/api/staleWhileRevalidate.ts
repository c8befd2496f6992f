import type { QueryFunction } from '@tanstack/react-query';
import type { z } from 'zod';
import { readValue, storeValue } from '../storage/keyValueStore';

/**
 * A query that shows its last stored answer at once, while it asks the server and stores the new one. When the call
 * fails, the query has both an error and that data.
 */
export function staleWhileRevalidate<T>(
  key: string,
  fetchFresh: () => Promise<T>,
  schema: z.ZodType<T>,
): QueryFunction<T> {
  return async ({ client, queryKey }) => {
    if (client.getQueryData(queryKey) === undefined) {
      const stored = await readValue(key, schema);
      if (stored !== null) client.setQueryData(queryKey, stored, { updatedAt: 0 });
    }
    const fresh = await fetchFresh();
    // A full disk costs the copy, not the answer.
    await storeValue(key, fresh).catch(() => undefined);
    return fresh;
  };
}
