import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { claimStorage } from './claim';
import { PHONE_MIGRATIONS } from './migrations';

export type PhoneDb = Pick<SQLiteDatabase, 'runAsync' | 'getAllAsync' | 'getFirstAsync'>;

let opened: SQLiteDatabase | undefined;
let lastInLine: Promise<unknown> = Promise.resolve();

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
 * Callers take turns, because expo-sqlite would let any query slip into a transaction that is open.
 * So `work` must not itself call `withDb` or `inTransaction`, nor wait for the network.
 */
function inTurn<T>(work: (db: SQLiteDatabase) => Promise<T>): Promise<T> {
  const result = lastInLine.then(async () => work((opened ??= await open())));
  lastInLine = result.catch(() => undefined);
  return result;
}

export const withDb: <T>(work: (db: PhoneDb) => Promise<T>) => Promise<T> = inTurn;

export function inTransaction<T>(work: (db: PhoneDb) => Promise<T>): Promise<T> {
  return inTurn(async (db) => {
    let result!: T;
    await db.withTransactionAsync(async () => {
      result = await work(db);
    });
    return result;
  });
}
