import type { z } from 'zod';
import { withDb } from './database';
import { parseStored } from './parseStored';

// Small JSON values that outlive a restart: choices, and the last answer to a query.

export async function readValue<T>(key: string, stored: z.ZodType<T>): Promise<T | null> {
  const row = await withDb((db) =>
    db.getFirstAsync<{ value: string }>('select value from kept where key = ?', key),
  );
  return parseStored(stored, row?.value);
}

export async function storeValue(key: string, value: unknown): Promise<void> {
  await withDb((db) =>
    db.runAsync('insert or replace into kept (key, value) values (?, ?)', key, JSON.stringify(value)),
  );
}

/** Removes every value whose key starts with `prefix`. */
export async function removeValues(prefix: string): Promise<void> {
  await withDb((db) => db.runAsync('delete from kept where instr(key, ?) = 1', prefix));
}
