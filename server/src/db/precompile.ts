import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './tables';

const KEY = '\0key';

/** A query by one key, built once. For the busiest reads: building a query takes several times as long as running it. */
export function precompile<Row>(
  build: (db: Db, key: string) => Compilable<Row>,
): (db: Db, key: string) => Promise<Row[]> {
  // A transaction has the adapter of its database.
  const byAdapter = new WeakMap<object, CompiledQuery<Row>>();
  return async (db, key) => {
    const { adapter } = db.getExecutor();
    const compiled = byAdapter.get(adapter) ?? build(db, KEY).compile();
    byAdapter.set(adapter, compiled);
    const parameters = compiled.parameters.map((value) => (value === KEY ? key : value));
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
