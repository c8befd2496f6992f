import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { Kysely, Migrator } from 'kysely';
import type { Config } from '../config';
import { MIGRATIONS } from './migrations';
import type { ConnectionOptions } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export const sqliteFileIn = (folder: string): string => path.join(folder, 'sentier.sqlite');
export const connectToFile = (file: string): Db => new Kysely<Tables>({ dialect: sqliteDialect(file) });

/** The database as it is, whatever its schema. */
export async function connect(
  { DATA_DIR, DATABASE_URL }: Config,
  options: ConnectionOptions = {},
): Promise<Db> {
  if (!DATABASE_URL) return connectToFile(sqliteFileIn(DATA_DIR));
  const { postgresDialect } = await import('./postgres');
  return new Kysely<Tables>({ dialect: postgresDialect(DATABASE_URL, options) });
}

/** Brings the schema to the latest migration, or to the one named. */
export async function migrate(db: Db, upTo?: string): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error;
}

export const databasePlace = ({ DATA_DIR, DATABASE_URL }: Config): string =>
  DATABASE_URL ? 'at DATABASE_URL' : `in ${DATA_DIR}`;

/** Opens the database and brings it to the latest schema. */
export async function openDatabase(config: Config): Promise<Db> {
  try {
    mkdirSync(config.DATA_DIR, { recursive: true, mode: 0o700 });
    const untimed = await connect(config, { isUntimed: true });
    await migrate(untimed).finally(() => untimed.destroy());
    return await connect(config);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`The database ${databasePlace(config)} cannot be opened: ${message || code}`);
  }
}
