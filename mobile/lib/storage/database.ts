import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';
import { claimStorage } from './claim';
import { PHONE_MIGRATIONS } from './migrations';

export type PhoneDb = Pick<SQLiteDatabase, 'runAsync' | 'getAllAsync' | 'getFirstAsync' | 'prepareAsync'>;

let opened: SQLiteDatabase | undefined;
const oneAtATime = pLimit(1);

async function open(): Promise<SQLiteDatabase> {
  await claimStorage();
  const db = await openDatabaseAsync('sentier.db');
  await db.execAsync('pragma journal_mode = wal; pragma foreign_keys = on;');
  const stored = await db.getFirstAsync<{ user_version: number }>('pragma user_version');
  for (let version = stored?.user_version ?? 0; version < PHONE_MIGRATIONS.length; version++) {
    await db.withTransactionAsync(() =>
      db.execAsync(`${PHONE_MIGRATIONS[version]}\npragma user_version = ${version + 1};`),
    );
  }
  return db;
}

/**
 * Calls run one at a time, because expo-sqlite would let any query slip into a transaction that is open.
 * So `work` must not itself call `withDb` or `inTransaction`, nor wait for the network.
 */
export function withDb<T>(work: (db: PhoneDb) => Promise<T>): Promise<T> {
  return oneAtATime(async () => work((opened ??= await open())));
}

export function inTransaction<T>(work: (db: PhoneDb) => Promise<T>): Promise<T> {
  return withDb(async (db) => {
    let result!: T;
    await opened?.withTransactionAsync(async () => void (result = await work(db)));
    return result;
  });
}
