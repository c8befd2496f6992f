// The part of expo-sqlite that the app uses, on real SQLite. Databases outlive `jest.resetModules()`, as they do a restart.
import Sqlite from 'better-sqlite3';

const bound = (params) => (params.length === 1 && Array.isArray(params[0]) ? params[0] : params);

export async function openDatabaseAsync(name) {
  globalThis.phoneDatabases ??= {};
  const db = (globalThis.phoneDatabases[name] ??= new Sqlite(':memory:'));
  return {
    execAsync: async (sql) => void db.exec(sql),
    getAllAsync: async (sql, ...params) => db.prepare(sql).all(bound(params)),
    getFirstAsync: async (sql, ...params) => db.prepare(sql).get(bound(params)) ?? null,
    async runAsync(sql, ...params) {
      const { changes, lastInsertRowid } = db.prepare(sql).run(bound(params));
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    prepareAsync: async (sql) => ({
      executeAsync: async (...params) => db.prepare(sql).run(bound(params)),
      finalizeAsync: async () => {},
    }),
    async withTransactionAsync(task) {
      db.exec('begin');
      try {
        await task();
        db.exec('commit');
      } catch (error) {
        db.exec('rollback');
        throw error;
      }
    },
  };
}
