import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
  type SqliteDatabase,
} from 'kysely';
import { LRUCache } from 'lru-cache';

const LOCK_WAIT_MS = 10_000;
const LOCK_RETRY_MS = 2;
const PREPARED_SQL_CHARS = 200_000;

/** SQLite's own busy timeout would block the event loop while another process writes, so the wait is done here. */
function waitingForLocks(connection: DatabaseConnection): DatabaseConnection {
  return {
    streamQuery: (query, chunkSize) => connection.streamQuery(query, chunkSize),
    async executeQuery<R>(query: CompiledQuery): Promise<QueryResult<R>> {
      const deadline = performance.now() + LOCK_WAIT_MS;
      for (;;) {
        try {
          return await connection.executeQuery<R>(query);
        } catch (error) {
          const busy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
          if (!busy || performance.now() > deadline) throw error;
          await sleep(LOCK_RETRY_MS);
        }
      }
    },
  };
}

class SharedFileDriver extends SqliteDriver {
  override async acquireConnection(): Promise<DatabaseConnection> {
    return waitingForLocks(await super.acquireConnection());
  }

  /** A deferred transaction that reads and then writes fails for good if another process wrote in between. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Kysely would compile each statement again, which takes longer than running most of them. */
function cachingStatements(file: Sqlite.Database): SqliteDatabase {
  const prepared = new LRUCache<string, Sqlite.Statement<unknown[]>>({
    maxSize: PREPARED_SQL_CHARS,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: (sql) => file.prepare(sql),
  });
  return { prepare: (sql) => prepared.memo(sql), close: () => file.close() };
}

/** One SQLite file that several processes can share, with every commit on disk before it is acknowledged. */
export function sqliteDialect(file: string): Dialect {
  const opened = new Sqlite(file, { timeout: LOCK_WAIT_MS });
  for (const pragma of [
    'journal_mode = WAL',
    'synchronous = FULL',
    'foreign_keys = ON',
    'secure_delete = ON',
    'busy_timeout = 0',
  ]) {
    opened.pragma(pragma);
  }
  const database = cachingStatements(opened);
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new SharedFileDriver({ database }),
    // SQLite can roll back schema changes, so a migration that is interrupted leaves nothing behind.
    createAdapter: () => ({
      supportsCreateIfNotExists: true,
      supportsTransactionalDdl: true,
      supportsReturning: true,
      acquireMigrationLock: () => Promise.resolve(),
      releaseMigrationLock: () => Promise.resolve(),
    }),
  });
}
