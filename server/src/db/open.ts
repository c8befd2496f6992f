import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { Kysely, Migrator } from 'kysely';
import type { Config } from '../config';
import { MIGRATIONS } from './migrations';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

/** Opens the database and brings it to the latest schema. */
export async function openDatabase({ DATA_DIR, DATABASE_URL }: Config): Promise<Db> {
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  const dialect = DATABASE_URL
    ? (await import('./postgres')).postgresDialect(DATABASE_URL)
    : sqliteDialect(path.join(DATA_DIR, 'sentier.sqlite'));
  const db = new Kysely<Tables>({ dialect });
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return db;
  await db.destroy();
  const { message, code } = error as NodeJS.ErrnoException;
  throw new Error(
    `The database ${DATABASE_URL ? 'at DATABASE_URL' : `in ${DATA_DIR}`} cannot be opened: ${message || code}`,
  );
}
