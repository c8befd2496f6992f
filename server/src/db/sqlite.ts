import { chmodSync, closeSync, existsSync, openSync, statSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDialect,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { removedWhileInUse } from './folders';
import { LOG_BYTES, WriteAheadLog } from './wal';

const LOCK_WAIT_MS = 10_000;
const LOCK_RETRY_MS = 2;
const PREPARED_SQL_CHARS = 200_000;
const LAST_RESORT_CHECKPOINT_PAGES = 50_000;
const PRAGMAS = [
  'journal_mode = WAL',
  // `WriteAheadLog` syncs each commit before it is acknowledged, and makes the checkpoints.
  'synchronous = NORMAL',
  `journal_size_limit = ${LOG_BYTES}`,
  `wal_autocheckpoint = ${LAST_RESORT_CHECKPOINT_PAGES}`,
  'foreign_keys = ON',
  'secure_delete = ON',
  'busy_timeout = 0',
];

/** A deferred transaction that reads and then writes fails for good if another process wrote in between. */
const BEGIN = CompiledQuery.raw('begin immediate');
const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');

/** The database's own file, then those that SQLite keeps beside it. */
export const sqliteFiles = (file: string): string[] => [file, `${file}-wal`, `${file}-shm`];

/** The file holds signing keys and tracks. SQLite gives the files that it adds the mode of the first. */
function makePrivate(file: string): void {
  // Closing a file that SQLite has open in this process would drop its locks.
  if (!existsSync(file)) closeSync(openSync(file, 'a', 0o600));
  for (const one of sqliteFiles(file)) {
    if ((statSync(one, { throwIfNoEntry: false })?.mode ?? 0) & 0o077) chmodSync(one, 0o600);
  }
}

/**
 * Shares one connection between callers. They wait only for a transaction that is open: one that is itself waiting
 * for another process holds nobody up. SQLite's own busy timeout would block the event loop, so that wait is done here.
 */
class SharedFileDriver implements Driver {
  private readonly sqlite: Sqlite.Database;
  private readonly inode: number;
  private readonly log: WriteAheadLog;
  private transaction?: { owner: DatabaseConnection; ended: Promise<void>; end(): void };
  /** Compiling a statement takes longer than running most of them. */
  private readonly statements = new LRUCache<string, Sqlite.Statement<unknown[]>>({
    maxSize: PREPARED_SQL_CHARS,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: (sql) => this.sqlite.prepare(sql),
  });

  constructor(private readonly file: string) {
    makePrivate(file);
    this.sqlite = new Sqlite(file, { timeout: LOCK_WAIT_MS });
    try {
      for (const pragma of PRAGMAS) this.sqlite.pragma(pragma);
    } catch (error) {
      this.sqlite.close();
      throw error;
    }
    this.inode = statSync(file).ino;
    this.log = new WriteAheadLog(file);
  }

  private commits({ sql }: CompiledQuery): boolean {
    if (sql === COMMIT.sql) return true;
    return sql !== BEGIN.sql && !this.sqlite.inTransaction && !this.statements.memo(sql).readonly;
  }

  private run<R>({ sql, parameters }: CompiledQuery): QueryResult<R> {
    const statement = this.statements.memo(sql);
    if (statement.reader) return { rows: statement.all(parameters) as R[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }

  private async execute<R>(caller: DatabaseConnection, query: CompiledQuery): Promise<QueryResult<R>> {
    for (let deadline; ; await sleep(LOCK_RETRY_MS)) {
      while (this.transaction && this.transaction.owner !== caller) await this.transaction.ended;
      try {
        const commits = this.commits(query);
        // SQLite would go on writing to a file that has no name any more.
        if (commits && statSync(this.file, { throwIfNoEntry: false })?.ino !== this.inode)
          throw removedWhileInUse(this.file);
        const result = this.run<R>(query);
        if (query === BEGIN) this.startTransaction(caller);
        if (commits) {
          this.endTransaction();
          await this.log.sync();
        }
        return result;
      } catch (error) {
        deadline ??= performance.now() + LOCK_WAIT_MS;
        const isBusy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
        if (!isBusy || performance.now() > deadline) throw error;
      }
    }
  }

  private startTransaction(owner: DatabaseConnection): void {
    let end!: () => void;
    this.transaction = { owner, ended: new Promise((resolve) => (end = resolve)), end };
  }

  private endTransaction(): void {
    this.transaction?.end();
    this.transaction = undefined;
  }

  async init(): Promise<void> {}

  async acquireConnection(): Promise<DatabaseConnection> {
    const connection: DatabaseConnection = {
      executeQuery: (query) => this.execute(connection, query),
      streamQuery() {
        throw new Error('A stream would hold the one connection: read in batches');
      },
    };
    return connection;
  }

  async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(BEGIN);
  }

  async commitTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(COMMIT);
  }

  async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.transaction?.owner !== connection) return;
    try {
      // On a full disk SQLite has rolled back already, and would answer with an error that hides the cause.
      if (this.sqlite.inTransaction) this.run(ROLLBACK);
    } finally {
      this.endTransaction();
    }
  }

  async releaseConnection(): Promise<void> {}

  async destroy(): Promise<void> {
    await this.log.close();
    this.sqlite.close();
  }
}

/** One SQLite file that several processes can share, with every commit on disk before it is acknowledged. */
export function sqliteDialect(file: string): Dialect {
  // Only its query compiler and its introspector are used.
  const stock = new SqliteDialect({ database: undefined as never });
  return Object.assign(stock, {
    createDriver: () => new SharedFileDriver(file),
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
