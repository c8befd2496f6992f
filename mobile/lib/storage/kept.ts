import { ApiFailure } from '../api/failure';
import { withDb } from './database';

// Small JSON values that outlive a restart: choices, and the last answer to a query.

export async function readKept<T>(key: string): Promise<T | null> {
  const row = await withDb((db) =>
    db.getFirstAsync<{ value: string }>('select value from kept where key = ?', key),
  );
  return row && JSON.parse(row.value);
}

export async function keep(key: string, value: unknown): Promise<void> {
  await withDb((db) =>
    db.runAsync('insert or replace into kept (key, value) values (?, ?)', key, JSON.stringify(value)),
  );
}

/** Forgets every value whose key starts with `prefix`. */
export async function forgetKept(prefix: string): Promise<void> {
  await withDb((db) => db.runAsync('delete from kept where instr(key, ?) = 1', prefix));
}

/** The server's answer, which is kept; or, while the server cannot be reached or fails, the last one kept. */
export async function freshOrKept<T>(key: string, fetchFresh: () => Promise<T>): Promise<T> {
  try {
    const fresh = await fetchFresh();
    // A full disk costs the copy, not the answer.
    await keep(key, fresh).catch(() => undefined);
    return fresh;
  } catch (error) {
    const kept = error instanceof ApiFailure && (error.status ?? 500) >= 500 ? await readKept<T>(key) : null;
    if (kept === null) throw error;
    return kept;
  }
}
