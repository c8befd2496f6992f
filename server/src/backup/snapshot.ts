import { rmSync, statSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import type { Config } from '../config';
import { connect, sqliteFileIn } from '../db/open';
import type { Db } from '../db/tables';
import { dumpPostgres, hasOtherClients, hasTables } from './postgresRows';

export function withSqlite<T>(file: string, work: (sqlite: Sqlite.Database) => T): T {
  const sqlite = new Sqlite(file, { fileMustExist: true });
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
}

export async function withPostgres<T>(config: Config, work: (postgres: Db) => Promise<T>): Promise<T> {
  const postgres = await connect(config, { isUntimed: true });
  return work(postgres).finally(() => postgres.destroy());
}

export async function hasDatabase(config: Config): Promise<boolean> {
  if (config.DATABASE_URL) return withPostgres(config, hasTables);
  return Boolean(statSync(sqliteFileIn(config.DATA_DIR), { throwIfNoEntry: false })?.size);
}

/** Whether another process has the database open. */
export async function isInUse(config: Config): Promise<boolean> {
  if (config.DATABASE_URL) return withPostgres(config, hasOtherClients);
  try {
    // Every connection to a database in WAL mode holds a shared lock on it for as long as it is open.
    withSqlite(sqliteFileIn(config.DATA_DIR), (sqlite) =>
      sqlite.exec('pragma busy_timeout = 500; pragma locking_mode = exclusive; begin exclusive; commit'),
    );
    return false;
  } catch (error) {
    return error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
  }
}

/**
 * Copies the database as it is at one moment into a SQLite file, with no writer held up, and checks the copy.
 * It migrates nothing, so a new release can back up an older one's database before the upgrade.
 */
export async function takeSnapshot(config: Config, file: string): Promise<void> {
  rmSync(file, { force: true });
  writeFileSync(file, '', { mode: 0o600 });
  if (config.DATABASE_URL) await withPostgres(config, (postgres) => dumpPostgres(postgres, file));
  else withSqlite(sqliteFileIn(config.DATA_DIR), (sqlite) => sqlite.prepare('vacuum into ?').run(file));
  withSqlite(file, (copy) => {
    const integrity = copy.pragma('integrity_check(1)', { simple: true });
    const brokenTable = copy.pragma('foreign_key_check', { simple: true });
    if (integrity !== 'ok') throw new Error(`The copy of the database is damaged: ${String(integrity)}`);
    if (brokenTable) throw new Error(`The table ${String(brokenTable)} refers to rows that are missing`);
  });
}
